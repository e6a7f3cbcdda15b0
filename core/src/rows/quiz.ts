import { z } from 'zod';
import { allDifferent, id, name, syncedRow, timestamp } from './fields';

export const MAX_QUESTIONS = 50;

export const quizSchema = syncedRow.extend({
  ownerId: id,
  title: name,
  questionIds: z.array(id).min(1).max(MAX_QUESTIONS).refine(allDifferent),
  createdAt: timestamp,
});

export type Quiz = z.infer<typeof quizSchema>;
