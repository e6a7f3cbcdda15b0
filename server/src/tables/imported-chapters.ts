import type { Chapter } from '@clicker/core/curriculum/chapter';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** The chapters of boards that have a list of their own. Never synced. */
export const importedChapters = pgTable(
  'imported_chapters',
  {
    id: uuid().primaryKey(),
    /** Not the board's name, since each school types that of an unlisted board in its own way. */
    boardKey: text().notNull(),
    grade: integer().notNull(),
    subject: text().notNull(),
    /** Its place in the file that it came from. */
    position: integer().notNull(),
    book: text(),
    name: text().notNull(),
    topics: jsonb().$type<Chapter['topics']>().notNull(),
  },
  (table) => [index().on(table.boardKey)],
);
