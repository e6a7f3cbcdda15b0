import { TABLE_NAMES } from '@clicker/core/rows/tables';
import { sql } from 'drizzle-orm';
import type { Database } from '../store/store';
import { pendingSync, syncState } from '../store/sync-tables';
import { syncedTables } from '../store/tables';

/**
 * Records the server's epoch. A new one means that the server was restored from a backup, and that
 * this phone may hold the only copy of some rows.
 */
export async function adoptEpoch(db: Database, epoch: string): Promise<void> {
  const [state] = await db.select().from(syncState);
  if (state?.epoch === epoch) return;

  if (state?.epoch) await queueEverything(db);
  await db.update(syncState).set({ epoch });
}

/** Rows keep their stamps, so the newest copy wins whichever phone sends first. */
async function queueEverything(db: Database): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    await db.run(sql`
      INSERT OR IGNORE INTO ${pendingSync} (tableName, rowId, afterRestore)
      SELECT ${tableName}, id, TRUE FROM ${syncedTables[tableName]}
    `);
  }
}
