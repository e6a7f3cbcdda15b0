import { z } from 'zod';
import { id, name, syncedRow, timestamp } from './fields';
import { askedQuestionsSchema } from './question';
import { examSchema } from './quiz';
import { answerSettingsSchema } from './user';

/** A live session that has ended. It holds nothing about any pupil: that is in its sheets. */
export const sessionSchema = syncedRow.extend({
  classId: id,
  teacherId: id,
  /** Null for a poll. */
  quizId: id.nullable(),
  title: name,
  exam: examSchema.nullable(),
  /** Only the questions that were opened. */
  questions: askedQuestionsSchema,
  ...answerSettingsSchema.shape,
  /** Set when this session asks the questions that an interrupted one did not reach. */
  firstSessionId: id.nullable(),
  startedAt: timestamp,
  endedAt: timestamp,
});

export type Session = z.infer<typeof sessionSchema>;
