import { TABLE_NAMES } from '@clicker/core/rows/tables';
import { REFUSAL_REASONS, type SyncedRow } from '@clicker/core/sync/protocol';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The upload queue: one entry for each row with an edit that the server has not taken. */
export const pendingSync = sqliteTable('pendingSync', {
  /** A further edit replaces the entry under a new id, so an upload under way cannot clear it. */
  id: integer().primaryKey({ autoIncrement: true }),
  tableName: text({ enum: TABLE_NAMES }).notNull(),
  rowId: text().notNull(),
  /** By this phone's clock. Null once sync has turned it into the row's `updatedAt`. */
  editedAt: integer(),
  /** A trigger sets it for a sheet, so that counting a week's answers parses none of them. */
  answerCount: integer().notNull().default(0),
  /** Queued by no edit, but because a restored server may have lost the row. */
  afterRestore: integer({ mode: 'boolean' }).notNull().default(false),
  /** Why the server would not take the row. */
  refusal: text({ enum: REFUSAL_REASONS }),
  /** The server's copy of a refused row, if it has one: what discarding the edit goes back to. */
  serverRow: text({ mode: 'json' }).$type<SyncedRow>(),
});

/** Always one row. */
export const syncState = sqliteTable('syncState', {
  cursor: text(),
  /** The server's epoch when it was last reached. */
  epoch: text(),
  /** By this phone's clock. */
  lastSyncedAt: integer(),
});

/** During a restarted pull, the rows on this phone that the server has not sent again so far. */
export const unseenRows = sqliteTable('unseenRows', {
  tableName: text({ enum: TABLE_NAMES }).notNull(),
  rowId: text().notNull(),
});
