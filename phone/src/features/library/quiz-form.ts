import {
  MAX_OPTIONS,
  MIN_OPTIONS,
  type Question,
  questionContentSchema,
} from '@clicker/core/rows/question';
import { quizSchema } from '@clicker/core/rows/quiz';
import { z } from 'zod';

/** The editor always shows four options. The last two may be left empty. */
function withoutEmptyEnd(options: string[]): string[] {
  const lastFilled = options.findLastIndex((option) => option.trim() !== '');
  return options.slice(0, Math.max(MIN_OPTIONS, lastFilled + 1));
}

const questionFormSchema = z
  .object({
    questionId: z.string(),
    stem: z.string(),
    options: z.array(z.string()).transform(withoutEmptyEnd),
    correctIndex: z.int().nullable(),
  })
  .pipe(questionContentSchema.safeExtend({ questionId: z.string() }));

export const quizFormSchema = z.object({
  title: quizSchema.shape.title,
  questions: z.array(questionFormSchema),
});

export type QuestionForm = z.input<typeof questionFormSchema>;
export type QuizForm = z.input<typeof quizFormSchema>;
export type QuizContent = z.output<typeof quizFormSchema>;

export function emptyQuestionForm(questionId: string): QuestionForm {
  return { questionId, stem: '', options: withEmptyEnd([]), correctIndex: null };
}

export function questionFormOf({ id, stem, options, correctIndex }: Question): QuestionForm {
  return { questionId: id, stem, options: withEmptyEnd(options), correctIndex };
}

function withEmptyEnd(options: string[]): string[] {
  return Array.from({ length: MAX_OPTIONS }, (_empty, index) => options[index] ?? '');
}
