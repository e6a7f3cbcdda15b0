import { z } from 'zod';
import { grade, name } from './fields';

/** The subject is its key in the curriculum, which stays the same when a school renames it. */
export const courseSchema = z.object({ board: name, grade, subject: name });

export type Course = z.infer<typeof courseSchema>;
