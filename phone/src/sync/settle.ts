import { TABLE_NAMES, type TableName } from '@clicker/core/rows/tables';
import type { PushResult, SyncedRow } from '@clicker/core/sync/protocol';
import { and, eq, inArray } from 'drizzle-orm';
import { ApiError } from '../api/api-error';
import type { Database } from '../store/store';
import { pendingSync } from '../store/sync-tables';
import { syncedTables } from '../store/synced-tables';
import { upsert } from '../store/upsert';
import type { QueuedRow } from './queue';

/** Acts on the server's answer for each row that was sent from one table. */
export async function settle(
  db: Database,
  tableName: TableName,
  sent: QueuedRow[],
  results: PushResult[],
): Promise<void> {
  const resultsByEntry = new Map(sent.map(({ entryId }, index) => [entryId, results[index]]));

  // A row edited during the upload has a new entry, which this answer must leave alone.
  const entries = await db
    .select({ id: pendingSync.id, afterRestore: pendingSync.afterRestore })
    .from(pendingSync)
    .where(inArray(pendingSync.id, [...resultsByEntry.keys()]));

  const finishedIds: number[] = [];
  const winners: SyncedRow[] = [];
  for (const { id, afterRestore } of entries) {
    const result = resultsByEntry.get(id);
    if (!result) throw new ApiError('serverError');
    if (result.outcome === 'stale') winners.push(result.serverRow);

    // After a restore the phone offers all it holds. What it may not write was never its work.
    if (result.outcome !== 'refused' || (afterRestore && result.reason === 'forbidden')) {
      finishedIds.push(id);
    } else {
      const { reason, serverRow } = result;
      await db
        .update(pendingSync)
        .set({ refusal: reason, serverRow })
        .where(eq(pendingSync.id, id));
    }
  }

  if (finishedIds.length === 0) return;
  await upsert(db, syncedTables[tableName], winners);
  await db.delete(pendingSync).where(inArray(pendingSync.id, finishedIds));
  await requeueChildren(db, tableName);
}

/** A row that has just reached the server may be the parent that others were refused for. */
export async function requeueChildren(db: Database, parentTable: TableName): Promise<void> {
  const laterTables = TABLE_NAMES.slice(TABLE_NAMES.indexOf(parentTable) + 1);
  await db
    .update(pendingSync)
    .set({ refusal: null })
    .where(
      and(eq(pendingSync.refusal, 'parentMissing'), inArray(pendingSync.tableName, laterTables)),
    );
}
