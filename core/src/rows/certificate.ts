import { v5 as uuidFromName } from 'uuid';
import type { z } from 'zod';
import { type Course, courseSchema } from './course';
import { id, name, syncedRow, timestamp } from './fields';

/** It is stored, not derived, so that it stays when mastery later falls or a topic is added. */
export const certificateSchema = syncedRow.extend({
  ...courseSchema.shape,
  studentId: id,
  subjectName: name,
  issuedAt: timestamp,
});

export type Certificate = z.infer<typeof certificateSchema>;

/** The same on every phone, so that a course has one certificate. */
export function certificateId(studentId: string, { board, grade, subject }: Course): string {
  return uuidFromName(JSON.stringify([board, grade, subject]), studentId);
}
