import type { SyncTime } from '@clicker/core/rows/class-tally';
import { eq } from 'drizzle-orm';
import { index, pgTable } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { homeScopeOf } from '../sync/scopes';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';

export const syncTimes = pgTable(
  'sync_times',
  { ...syncedColumns, syncedAt: epochMilliseconds().notNull() },
  (table) => [index().on(table.scopeId, table.version)],
);

/** The principal reads when the school's teachers last synced. Only the server writes it. */
export const syncTimeRules: TableRules<SyncTime> = {
  table: syncTimes,
  readBy: { principal: (principal) => eq(syncTimes.scopeId, homeScopeOf(principal)) },
  writeCheck: () => () => 'forbidden',
};
