import { z } from 'zod';
import { grade, id, name, syncedRow, timestamp } from './fields';

/** What a teacher fills in. */
export const classDetailsSchema = z.object({
  name,
  grade,
  subject: name,
  board: name,
});

export type ClassDetails = z.infer<typeof classDetailsSchema>;

export const classSchema = syncedRow.extend({
  ...classDetailsSchema.shape,
  schoolId: id,
  teacherId: id,
  /** Issued by the server, so null until the class has synced. */
  joinCode: z.string().length(6).nullable(),
  archivedAt: timestamp.nullable(),
});

export type Class = z.infer<typeof classSchema>;
