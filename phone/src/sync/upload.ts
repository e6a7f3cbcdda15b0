import type { TableName } from '@clicker/core/rows/tables';
import { MAX_BATCH_ROWS } from '@clicker/core/sync/limits';
import {
  countRows,
  type PerTable,
  type PushResult,
  type SyncedRow,
} from '@clicker/core/sync/protocol';
import { hasProblem } from '../api/api-error';
import { nextBatch, type QueuedRow } from './queue';
import { settle } from './settle';
import { type ClockReading, stampEdits } from './stamp';
import type { Transfer } from './transfer';

type Batch = Map<TableName, QueuedRow[]>;

const TOO_LARGE: PushResult = { outcome: 'refused', reason: 'tooLarge', serverRow: null };

/** Pushes batches until nothing is waiting. */
export async function upload(transfer: Transfer, firstReading: ClockReading): Promise<void> {
  const { store, server, size, writerId } = transfer;
  let clocks = firstReading;

  for (;;) {
    // One transaction, so that no edit can slip into the batch without a stamp.
    const batch = await store.write(async (db) => {
      await stampEdits(db, store.userId, clocks);
      return nextBatch(db, Math.min(size.rows, MAX_BATCH_ROWS));
    });
    if (batch.size === 0) return;

    const rows = rowsOf(batch);
    const startedAt = store.now();
    try {
      const { results, now } = await server.push({ writerId, rows });
      clocks = { serverNow: now, phoneNow: store.now() };
      size.recordSuccess(countRows(rows), clocks.phoneNow - startedAt);
      await settleBatch(transfer, batch, (tableName) => results[tableName] ?? []);
    } catch (error) {
      if (hasProblem(error, 'timeout')) size.recordTooMany(countRows(rows));
      if (!hasProblem(error, 'tooLarge')) throw error;

      if (countRows(rows) > 1) size.recordTooMany(countRows(rows));
      else await settleBatch(transfer, batch, () => [TOO_LARGE]);
    }
  }
}

function rowsOf(batch: Batch): PerTable<SyncedRow> {
  const rows: PerTable<SyncedRow> = {};
  for (const [tableName, queued] of batch) rows[tableName] = queued.map(({ row }) => row);
  return rows;
}

async function settleBatch(
  { store, onProgress }: Transfer,
  batch: Batch,
  resultsOf: (tableName: TableName) => PushResult[],
): Promise<void> {
  await store.write(async (db) => {
    for (const [tableName, sent] of batch) await settle(db, tableName, sent, resultsOf(tableName));
  });
  await onProgress();
}
