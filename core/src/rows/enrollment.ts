import { z } from 'zod';
import { id, name, syncedRow, timestamp } from './fields';
import { clickerId } from './kit';

export const MAX_ROSTER_SIZE = 600;
export const MAX_ROLL_NUMBER = 999_999;

/** What a teacher fills in. */
export const rosterEntrySchema = z.object({
  rosterName: name,
  rollNumber: z.int().min(1).max(MAX_ROLL_NUMBER).nullable(),
});

export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** A pupil's place in one class. Class work belongs to it, since most pupils have no account. */
export const enrollmentSchema = syncedRow.extend({
  ...rosterEntrySchema.shape,
  classId: id,
  /** The pupil's account, if any. The server alone sets it. */
  studentId: id.nullable(),
  /** The entry that this one is counted as, since a merge. The server alone sets it. */
  mergedIntoId: id.nullable(),
  /** Overrides the kit's clicker for this roll number. */
  clickerId: clickerId.nullable(),
  /** Zero when an app that does not know this field made the entry. */
  joinedAt: timestamp.default(0),
});

export type Enrollment = z.infer<typeof enrollmentSchema>;

/** Whether an entry stands for a pupil of its class: it is neither removed nor merged away. */
export function isOnRoster({
  deletedAt,
  mergedIntoId,
}: Pick<Enrollment, 'deletedAt' | 'mergedIntoId'>): boolean {
  return deletedAt === null && mergedIntoId === null;
}
