import { z } from 'zod';
import { id, syncedRow } from './fields';

/**
 * Where the quiz or folder with the same id stands in a teacher's library. It is a row of its own,
 * so that moving something on one device does not undo an edit that was made on another.
 */
export const placementSchema = syncedRow.extend({
  ownerId: id,
  /** A quiz's folder. If that is missing or deleted, the quiz is listed outside any folder. */
  folderId: id.nullable(),
  /** A folder's place among the others. */
  position: z.int().min(0).max(1_000_000).nullable(),
});

export type Placement = z.infer<typeof placementSchema>;
