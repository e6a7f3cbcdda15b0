import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { allDifferent, id, syncedRow, timestamp } from './fields';
import { MAX_OPTIONS } from './question';
import { topicId } from './question-details';
import { MAX_QUESTIONS } from './quiz';

/** The choice that stands for "I don't know". Any other is an option's index. */
export const IDK = -1;

export const answerSchema = z.object({
  questionId: id,
  choice: z
    .int()
    .min(IDK)
    .max(MAX_OPTIONS - 1),
  attempt: z.literal([1, 2]),
  /** A cache of `markAnswers`. Null when the question has no key. */
  correct: z.boolean().nullable(),
  topicId: topicId.nullable(),
  answeredAt: timestamp,
  /** The calendar day where the pupil was. */
  localDate: z.iso.date(),
});

export type Answer = z.infer<typeof answerSchema>;

/** One pupil's work on one activity of a class. Every figure in the product is computed from sheets. */
export const sheetSchema = syncedRow.extend({
  /** The session or assignment. */
  activityId: id,
  classId: id,
  enrollmentId: id,
  absent: z.boolean(),
  answers: z
    .array(answerSchema)
    .max(MAX_QUESTIONS)
    .refine((answers) => allDifferent(answers.map((answer) => answer.questionId))),
  submittedAt: timestamp,
});

export type Sheet = z.infer<typeof sheetSchema>;

/** The same on every device, so that a pupil can never have two sheets for one activity. */
export function classSheetId(activityId: string, enrollmentId: string): string {
  return uuidFromName(enrollmentId, activityId);
}
