import { z } from 'zod';
import { grade, id, language, name, syncedRow, timestamp } from './fields';

export const ROLES = ['teacher', 'student', 'principal', 'parent'] as const;
export const STAFF_ROLES = ['teacher', 'principal'] as const;
export type Role = (typeof ROLES)[number];

/** The teacher's two choices about how presses count. */
export const answerSettingsSchema = z.object({
  secondResponse: z.boolean(),
  showIdk: z.boolean(),
});

export type AnswerSettings = z.infer<typeof answerSettingsSchema>;

export const userSchema = syncedRow.extend({
  name,
  language,
  /** A student's own. Null for anyone else. */
  grade: grade.nullable(),
  board: name.nullable(),
  ...answerSettingsSchema.shape,
  // The server alone sets the rest.
  role: z.enum(ROLES),
  schoolId: id.nullable(),
  pro: z.boolean(),
  createdAt: timestamp,
});

export type User = z.infer<typeof userSchema>;
