import { z } from 'zod';
import { id, syncedRow } from './fields';

export const BUILT_IN_IMAGES = ['shapes', 'rocket', 'hills', 'boat'] as const;

export type BuiltInImage = (typeof BUILT_IN_IMAGES)[number];

/** The picture with which the teacher of the same id opens quizzes and games. */
export const activityImageSchema = syncedRow.extend({
  builtIn: z.enum(BUILT_IN_IMAGES),
  /** The teacher's own, which is shown in its place. */
  pictureId: id.nullable(),
});

export type ActivityImage = z.infer<typeof activityImageSchema>;
