import { z } from 'zod';
import { allDifferent, id, name, syncedRow, timestamp } from './fields';
import { askedQuestionSchema } from './question';
import { examSchema, MAX_QUESTIONS } from './quiz';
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
  questions: z
    .array(askedQuestionSchema)
    .max(MAX_QUESTIONS)
    .refine((questions) => allDifferent(questions.map((question) => question.id))),
  ...answerSettingsSchema.shape,
  /** Set when this session asks the questions that an interrupted one did not reach. */
  firstSessionId: id.nullable(),
  startedAt: timestamp,
  endedAt: timestamp,
});

export type Session = z.infer<typeof sessionSchema>;
