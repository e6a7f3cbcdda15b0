import { type Exam, examSchema, quizSchema } from '@clicker/core/rows/quiz';
import { z } from 'zod';
import { typedNumber } from '../../ui/form/typed-number';
import type { QuizContent } from '../library/quizzes';
import { finishedQuestionSchema, questionFormOf, questionFormSchema } from './question-form';

/** A quiz as it stands in the editor. Drafts are stored in this shape, so only ever add to it. */
export const quizFormSchema = z.object({
  id: z.string(),
  /** The folder that a new quiz was begun in. */
  folderId: z.string().nullable(),
  /** The saved quiz as it was when editing began, as JSON. Null for a new one. */
  begunFrom: z.string().nullable(),
  title: z.string(),
  language: z.string(),
  exam: z.object({ durationMin: z.string(), marks: z.string() }).nullable(),
  questions: z.array(questionFormSchema),
});

export type QuizForm = z.infer<typeof quizFormSchema>;

export type FinishedQuiz = QuizContent & Pick<QuizForm, 'begunFrom'>;

export const EMPTY_EXAM = { durationMin: '', marks: '' };

const number = z.string().transform(typedNumber);

export const finishedQuizSchema: z.ZodType<FinishedQuiz, QuizForm> = quizFormSchema.extend({
  title: quizSchema.shape.title,
  language: quizSchema.shape.language,
  exam: z.object({ durationMin: number, marks: number }).pipe(examSchema).nullable(),
  questions: z.array(finishedQuestionSchema),
});

export function quizFormOf({ id, title, language, exam, questions }: QuizContent): QuizForm {
  const fields = {
    title,
    language,
    exam: examFormOf(exam),
    questions: questions.map((question) => questionFormOf(question.id, question)),
  };
  return { id, folderId: null, begunFrom: JSON.stringify(fields), ...fields };
}

export function examFormOf(exam: Exam | null): QuizForm['exam'] {
  return exam && { durationMin: String(exam.durationMin), marks: String(exam.marks) };
}
