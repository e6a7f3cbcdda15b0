import { youtubeIdOf, youtubeLink } from '@clicker/core/import/youtube';
import {
  MAX_OPTIONS,
  MIN_OPTIONS,
  type OwnQuestion,
  questionContentSchema,
  type ShownQuestion,
} from '@clicker/core/rows/question';
import {
  questionCardSchema,
  NO_DETAILS,
  questionDetailsSchema,
} from '@clicker/core/rows/question-details';
import { z } from 'zod';

const pickedDetails = questionDetailsSchema.omit({
  solution: true,
  flashcard: true,
  youtubeId: true,
});

/** A question as it stands in the editor, finished or not. */
export const questionFormSchema = pickedDetails.extend({
  id: z.string(),
  stem: z.string(),
  /** Always four. The last two may be left empty. */
  options: z.array(z.string()),
  correctIndex: z.int().nullable(),
  /** One step to a line. */
  solution: z.string(),
  flashcard: z.object({ front: z.string(), back: z.string() }),
  videoLink: z.string(),
});

export type QuestionForm = z.infer<typeof questionFormSchema>;

/** Turns the form into the question to save, by the same rules as the server's. */
export const finishedQuestionSchema: z.ZodType<OwnQuestion, QuestionForm> = questionFormSchema
  .transform((form) => ({
    ...form,
    options: withoutEmptyEnd(form.options),
    solution: form.solution.split('\n').filter(isFilled),
    flashcard: isFilled(form.flashcard.front + form.flashcard.back) ? form.flashcard : null,
  }))
  .pipe(
    questionContentSchema.safeExtend({
      ...pickedDetails.shape,
      id: z.string(),
      solution: questionDetailsSchema.shape.solution,
      flashcard: questionCardSchema.nullable(),
      videoLink: z.string().refine((link) => !isFilled(link) || youtubeIdOf(link) !== null, {
        params: { problem: 'youtubeLink' },
      }),
    }),
  )
  .transform(({ videoLink, ...question }) => ({ ...question, youtubeId: youtubeIdOf(videoLink) }));

export function questionFormOf(id: string, question: Partial<ShownQuestion> = {}): QuestionForm {
  const {
    stem = '',
    options = [],
    correctIndex = null,
    solution,
    flashcard,
    youtubeId,
    ...details
  } = { ...NO_DETAILS, ...question };
  return {
    ...pickedDetails.parse(details),
    id,
    stem,
    options: Array.from({ length: MAX_OPTIONS }, (_empty, index) => options[index] ?? ''),
    correctIndex,
    solution: solution.join('\n'),
    flashcard: flashcard ?? { front: '', back: '' },
    videoLink: youtubeId === null ? '' : youtubeLink(youtubeId),
  };
}

export type Wording = Partial<Pick<QuestionForm, 'stem' | 'options' | 'correctIndex' | 'figure'>>;

/** Once a question says something else, the bank's solution and mistakes may be untrue. */
export function reworded(form: QuestionForm, wording: Wording): QuestionForm {
  const changed = { ...form, ...wording, mistakes: [] };
  return form.bankId === null ? changed : { ...changed, bankId: null, solution: '' };
}

/** A solution that the teacher has changed makes the question theirs, so rewording keeps it. */
export function withSolution(form: QuestionForm, solution: string): QuestionForm {
  return solution === form.solution ? form : { ...form, solution, bankId: null };
}

export function isBlank({ stem, options, pictureId, solution }: QuestionForm): boolean {
  return pictureId === null && ![stem, solution, ...options].some(isFilled);
}

export function withoutEmptyEnd(options: string[]): string[] {
  return options.slice(0, Math.max(MIN_OPTIONS, options.findLastIndex(isFilled) + 1));
}

function isFilled(text: string): boolean {
  return text.trim() !== '';
}
