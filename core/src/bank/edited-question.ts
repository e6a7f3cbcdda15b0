import type { Question } from '../rows/question';
import { NO_DETAILS, type QuestionDetails, questionDetailsSchema } from '../rows/question-details';

type Content = Pick<Question, 'stem' | 'options' | 'correctIndex'>;

/** Once a question says something else, the solution and mistakes written for it may be untrue. */
export function detailsAfterEdit(before: Question | undefined, after: Content): QuestionDetails {
  if (!before) return NO_DETAILS;
  const details = questionDetailsSchema.parse(before);
  return wordingOf(before) === wordingOf(after)
    ? details
    : { ...details, bankId: null, solution: [], mistakes: [] };
}

function wordingOf({ stem, options, correctIndex }: Content): string {
  return JSON.stringify([stem, options, correctIndex]);
}
