import { z } from 'zod';
import { id, syncedRow, timestamp } from './fields';

export const ACTIVITY_KINDS = ['session', 'assignment'] as const;

const count = z.int().min(0);

/** One activity's counts for a whole class. The server writes it, for the principal to read. */
export const classTallySchema = syncedRow.extend({
  classId: id,
  kind: z.enum(ACTIVITY_KINDS),
  heldAt: timestamp,
  /** Empty once the activity has been deleted. */
  topics: z.array(
    z.object({
      topicId: z.string().nullable(),
      name: z.string().nullable(),
      asked: count,
      answered: count,
      marked: count,
      correct: count,
      present: count,
      absent: count,
    }),
  ),
});

export type ClassTally = z.infer<typeof classTallySchema>;

/** When the teacher with the same id last synced. The server writes it, for the principal to read. */
export const syncTimeSchema = syncedRow.extend({ syncedAt: timestamp });

export type SyncTime = z.infer<typeof syncTimeSchema>;
