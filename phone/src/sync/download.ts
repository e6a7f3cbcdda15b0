import { TABLE_NAMES, type TableName } from '@clicker/core/rows/tables';
import { countRows, type PullReply, type SyncedRow } from '@clicker/core/sync/protocol';
import { and, eq, inArray } from 'drizzle-orm';
import { ApiError, hasProblem } from '../api/api-error';
import type { Database, Store } from '../store/store';
import { pendingSync, syncState } from '../store/sync-tables';
import { syncedTables } from '../store/synced-tables';
import { upsert } from '../store/upsert';
import { forgetFormerPupils } from './former-pupils';
import { requeueChildren } from './settle';
import type { Transfer } from './transfer';
import { markAllUnseen, markSeen, removeUnseen } from './unseen';

/** Pulls pages until the phone has caught up. Each is stored with its cursor, or not at all. */
export async function download(transfer: Transfer, epoch: string): Promise<void> {
  const { store, onProgress } = transfer;

  for (;;) {
    const page = await pullPage(transfer);
    // Restored since this run began. The next run offers it the phone's rows before pulling.
    if (page.epoch !== epoch) throw new ApiError('serverError');

    const changedRows = await store.write((db) => applyPage(db, page, store));
    if (changedRows > 0) await onProgress();
    if (!page.hasMore) return;
  }
}

async function pullPage({ store, server, size, writerId }: Transfer): Promise<PullReply> {
  const [state] = await store.read((db) => db.select().from(syncState));
  const since = state?.cursor ?? undefined;
  const startedAt = store.now();
  try {
    const page = await server.pull({ since, limit: size.rows, writerId });
    size.recordSuccess(countRows(page.rows), store.now() - startedAt);
    return page;
  } catch (error) {
    if (hasProblem(error, 'timeout')) size.recordTooMany(size.rows);
    throw error;
  }
}

/** Gives the number of rows that arrived or left. */
async function applyPage(db: Database, page: PullReply, { userId, now }: Store): Promise<number> {
  if (page.restarted) await markAllUnseen(db);
  for (const tableName of TABLE_NAMES) {
    const rows = page.rows[tableName];
    if (rows) await applyRows(db, tableName, rows);
  }
  await db.update(syncState).set({ cursor: page.cursor });
  if (page.hasMore) return countRows(page.rows);

  await db.update(syncState).set({ lastSyncedAt: now() });
  const removedRows = await removeUnseen(db);
  await forgetFormerPupils(db, userId);
  return countRows(page.rows) + removedRows;
}

async function applyRows(db: Database, tableName: TableName, rows: SyncedRow[]): Promise<void> {
  const arrived = new Map(rows.map((row) => [row.id, row]));
  const ids = [...arrived.keys()];
  await markSeen(db, tableName, ids);

  // An unsent edit stays. The server's copy is kept beside it, in case the edit is discarded.
  const queued = await db
    .select({ id: pendingSync.id, rowId: pendingSync.rowId })
    .from(pendingSync)
    .where(and(eq(pendingSync.tableName, tableName), inArray(pendingSync.rowId, ids)));
  for (const { id, rowId } of queued) {
    const serverRow = arrived.get(rowId);
    await db.update(pendingSync).set({ serverRow }).where(eq(pendingSync.id, id));
    arrived.delete(rowId);
  }

  await upsert(db, syncedTables[tableName], [...arrived.values()]);
  await requeueChildren(db, tableName);
}
