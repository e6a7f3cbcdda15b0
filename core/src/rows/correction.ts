import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { id, syncedRow } from './fields';
import { MAX_OPTIONS } from './question';

/** A teacher's second thought about a question that has been asked. Deleting it undoes it. */
export const correctionSchema = syncedRow.extend({
  classId: id,
  /** An assignment, or a session with any that continued it. */
  activityId: id,
  questionId: id,
  /** Null drops the question. */
  correctIndex: z
    .int()
    .min(0)
    .max(MAX_OPTIONS - 1)
    .nullable(),
});

export type Correction = z.infer<typeof correctionSchema>;

/** The same on every device, so that a question has one correction. */
export function correctionId(activityId: string, questionId: string): string {
  return uuidFromName(questionId, activityId);
}
