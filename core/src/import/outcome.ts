import { MAX_OPTIONS, MIN_OPTIONS, questionContentSchema } from '../rows/question';
import { solutionOf } from './detail-cells';
import type { ImportedQuestion, Place, QuizReading, Skipped, SkipReason } from './quiz-reading';
import { unlessBad } from './row-problem';

/** What became of one question. */
export type Outcome = ImportedQuestion | Skipped;

export const TRUE_FALSE = ['True', 'False'] as const;

/** Counts whole characters, so that no emoji is cut in half. */
const EXCERPT = /^.{0,120}/su;

export function skipped(place: Place, reason: SkipReason, text: string): Skipped {
  const excerpt = EXCERPT.exec(text)?.[0] ?? '';
  return { place, reason, text: excerpt.replace(/\s+/g, ' ').trim() };
}

/** Holds a question from any format to what a quiz can store. Nothing is cut to make it fit. */
export function outcomeOf(question: ImportedQuestion): Outcome {
  const reason = faultOf(question);
  return reason
    ? skipped(question.place, reason, question.stem || question.options.join(', '))
    : question;
}

function faultOf({ stem, options }: ImportedQuestion): SkipReason | undefined {
  if (stem === '') return 'noQuestion';
  if (options.length < MIN_OPTIONS) return 'tooFewOptions';
  if (options.length > MAX_OPTIONS) return 'tooManyOptions';

  const { shape } = questionContentSchema;
  const error = shape.stem.safeParse(stem).error ?? shape.options.safeParse(options).error;
  if (!error) return undefined;
  return error.issues.some(({ code }) => code === 'too_big') ? 'tooLong' : 'unreadable';
}

/** An explanation that is too long to be a solution does not cost the question. */
export function withSolution(question: ImportedQuestion, explanation: string): ImportedQuestion {
  const solution = explanation === '' ? null : unlessBad(() => solutionOf(explanation));
  return solution ? { ...question, solution } : question;
}

export function quizReadingOf(outcomes: readonly Outcome[]): QuizReading {
  return {
    questions: outcomes.filter((outcome) => 'stem' in outcome),
    skipped: outcomes.filter((outcome) => 'reason' in outcome),
  };
}
