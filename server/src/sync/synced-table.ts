import { bigint, type PgColumn, type PgTable, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';

/** The columns of every synced table. Each also needs an index on `(scopeId, version)`. */
export const syncedColumns = {
  id: uuid().primaryKey(),
  updatedAt: epochMilliseconds().notNull(),
  deletedAt: epochMilliseconds(),
  // The rest never leave the server.
  scopeId: uuid().notNull(),
  /** The place of the row's last write among all the writes to its scope. */
  version: bigint({ mode: 'number' }).notNull(),
  /** Who pushed the row exactly as it stands, and so has no need to pull it. */
  writerId: uuid(),
};

export type SyncedTable<Row> = PgTable &
  Record<keyof typeof syncedColumns, PgColumn> & { $inferSelect: Row };
