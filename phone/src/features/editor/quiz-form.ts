import { examSchema, quizSchema } from '@clicker/core/rows/quiz';
import { z } from 'zod';
import { typedNumber } from '../../ui/form/typed-number';
import type { QuizContent } from '../library/quizzes';
import { finishedQuestionSchema, questionFormOf, questionFormSchema } from './question-form';

/** A quiz as it stands in the editor. Drafts are stored in this shape, so only ever add to it. */
export const quizFormSchema = z.object({
  id: z.string(),
  folderId: z.string().nullable(),
  title: z.string(),
  language: z.string(),
  exam: z.object({ durationMin: z.string(), marks: z.string() }).nullable(),
  questions: z.array(questionFormSchema),
});

export type QuizForm = z.infer<typeof quizFormSchema>;

export const EMPTY_EXAM = { durationMin: '', marks: '' };

const number = z.string().transform(typedNumber);

export const finishedQuizSchema: z.ZodType<QuizContent, QuizForm> = quizFormSchema.extend({
  title: quizSchema.shape.title,
  language: quizSchema.shape.language,
  exam: z.object({ durationMin: number, marks: number }).pipe(examSchema).nullable(),
  questions: z.array(finishedQuestionSchema),
});

export function quizFormOf({
  id,
  folderId,
  title,
  language,
  exam,
  questions,
}: QuizContent): QuizForm {
  return {
    id,
    folderId,
    title,
    language,
    exam: exam && { durationMin: String(exam.durationMin), marks: String(exam.marks) },
    questions: questions.map((question) => questionFormOf(question.id, question)),
  };
}
