import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connect';
import { syncEpoch } from '../tables/sync-epoch';

export async function readEpoch(db: Database): Promise<string> {
  const [row] = await db.select().from(syncEpoch);
  assert(row, 'The sync_epoch table has lost its row.');
  return row.epoch;
}

/** The step after restoring a backup: every phone then sends what it holds and pulls afresh. */
export async function startNewEpoch(db: Database): Promise<void> {
  await db.update(syncEpoch).set({ epoch: randomUUID() });
}
