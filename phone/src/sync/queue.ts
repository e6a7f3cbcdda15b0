import { TABLE_NAMES, type TableName } from '@clicker/core/rows/tables';
import { maxPushedRowsOf } from '@clicker/core/sync/limits';
import type { SyncedRow } from '@clicker/core/sync/protocol';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../store/store';
import { pendingSync } from '../store/sync-tables';
import { syncedTables } from '../store/synced-tables';

export interface QueuedRow {
  entryId: number;
  row: SyncedRow;
}

/** Joins the queue to one table's rows. */
export function isEntryOf(tableName: TableName): SQL | undefined {
  const table = syncedTables[tableName];
  return and(eq(pendingSync.tableName, tableName), eq(pendingSync.rowId, table.id));
}

/** The next rows to upload. Tables empty in order, so no child gets ahead of its parent. */
export async function nextBatch(db: Database, limit: number): Promise<Map<TableName, QueuedRow[]>> {
  const batch = new Map<TableName, QueuedRow[]>();
  let room = limit;
  for (const tableName of await findWaitingTables(db)) {
    const table = syncedTables[tableName];
    const wanted = Math.min(room, maxPushedRowsOf(tableName));
    const queued = await db
      .select({ entryId: pendingSync.id, row: table })
      .from(pendingSync)
      .innerJoin(table, isEntryOf(tableName))
      .where(isNull(pendingSync.refusal))
      .orderBy(pendingSync.id)
      .limit(wanted);
    if (queued.length > 0) batch.set(tableName, queued);
    if (queued.length === wanted) break;
    room -= queued.length;
  }
  return batch;
}

async function findWaitingTables(db: Database): Promise<TableName[]> {
  const waiting = await db
    .selectDistinct({ tableName: pendingSync.tableName })
    .from(pendingSync)
    .where(isNull(pendingSync.refusal));
  return TABLE_NAMES.filter((name) => waiting.some(({ tableName }) => tableName === name));
}
