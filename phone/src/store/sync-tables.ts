import { TABLE_NAMES } from '@clicker/core/rows/tables';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The upload queue: one entry for each row with an edit that the server has not taken. */
export const pendingSync = sqliteTable('pendingSync', {
  /** A further edit replaces the entry under a new id, so an upload under way cannot clear it. */
  id: integer().primaryKey({ autoIncrement: true }),
  tableName: text({ enum: TABLE_NAMES }).notNull(),
  rowId: text().notNull(),
  /** By this phone's clock. Null once sync has turned it into the row's `updatedAt`. */
  editedAt: integer(),
  /** Why the server would not take the row. */
  refusal: text(),
});
