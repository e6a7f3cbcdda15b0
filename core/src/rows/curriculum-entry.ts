import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { id, name, syncedRow } from './fields';

export const MAX_ITEMS_IN_LIST = 500;

/** A place in a curriculum: as many as apply of board, grade, subject, chapter and topic. */
const pathSchema = z.array(name).min(1).max(5);

export type CurriculumPath = z.infer<typeof pathSchema>;

/** What a school has changed about one board, subject, chapter or topic. */
export const curriculumEntrySchema = syncedRow.extend({
  schoolId: id,
  path: pathSchema,
  /** Whether the school added it. A board that a school adds starts empty. */
  added: z.boolean(),
  /** Null keeps the name it came with. */
  name: name.nullable(),
  hidden: z.boolean(),
  /** The order of what is under it. It is kept here, so reordering undoes no colleague's rename. */
  childKeys: z.array(name).max(MAX_ITEMS_IN_LIST),
});

export type CurriculumEntry = z.infer<typeof curriculumEntrySchema>;

/** The same on every phone, so that two teachers who change one chapter change one row. */
export function curriculumEntryId(schoolId: string, path: CurriculumPath): string {
  return uuidFromName(JSON.stringify(path), schoolId);
}
