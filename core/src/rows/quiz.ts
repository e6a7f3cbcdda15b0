import { z } from 'zod';
import { allDifferent, id, language, name, syncedRow, timestamp } from './fields';

export const MAX_QUESTIONS = 50;

/** What an exam has that a quiz does not. */
export const examSchema = z.object({
  durationMin: z.int().min(1).max(360),
  marks: z.int().min(1).max(1000),
});

export type Exam = z.infer<typeof examSchema>;

export const quizSchema = syncedRow.extend({
  ownerId: id,
  title: name,
  language,
  exam: examSchema.nullable(),
  questionIds: z.array(id).min(1).max(MAX_QUESTIONS).refine(allDifferent),
  createdAt: timestamp,
});

export type Quiz = z.infer<typeof quizSchema>;

export const quizHeadingSchema = quizSchema.pick({ title: true, exam: true });

export type QuizHeading = z.infer<typeof quizHeadingSchema>;
