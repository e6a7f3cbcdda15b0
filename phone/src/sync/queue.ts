import { TABLE_NAMES, type TableName } from '@clicker/core/rows/tables';
import { MAX_BATCH_SESSIONS } from '@clicker/core/sync/limits';
import type { SyncedRow } from '@clicker/core/sync/protocol';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../store/store';
import { pendingSync } from '../store/sync-tables';
import { syncedTables } from '../store/tables';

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
  for (const tableName of TABLE_NAMES) {
    const table = syncedTables[tableName];
    const wanted = tableName === 'sessions' ? Math.min(room, MAX_BATCH_SESSIONS) : room;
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
