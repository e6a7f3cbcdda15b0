import { TABLE_NAMES, type TableName } from '@clicker/core/rows/tables';
import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { Database } from '../store/store';
import { pendingSync, unseenRows } from '../store/sync-tables';
import { syncedTables } from '../store/synced-tables';
import { isEntryOf } from './queue';

/** Begins a restarted pull. Rows stay usable while it runs, which may be over several days. */
export async function markAllUnseen(db: Database): Promise<void> {
  await db.delete(unseenRows);
  for (const tableName of TABLE_NAMES) {
    await db
      .insert(unseenRows)
      .select(sql`SELECT ${tableName}, id FROM ${syncedTables[tableName]}`);
  }
}

export async function markSeen(db: Database, tableName: TableName, ids: string[]): Promise<void> {
  await db
    .delete(unseenRows)
    .where(and(eq(unseenRows.tableName, tableName), inArray(unseenRows.rowId, ids)));
}

/**
 * Ends a restarted pull: what the server did not send, the user may no longer read. Unsent work
 * stays. Gives the number of rows removed.
 */
export async function removeUnseen(db: Database): Promise<number> {
  const affected = await db.selectDistinct({ tableName: unseenRows.tableName }).from(unseenRows);

  let removedRows = 0;
  for (const { tableName } of affected) {
    const table = syncedTables[tableName];
    const isInTable = eq(unseenRows.tableName, tableName);
    const unseenIds = db.select({ id: unseenRows.rowId }).from(unseenRows).where(isInTable);
    const queueEntry = db.select().from(pendingSync).where(isEntryOf(tableName));

    const removed = await db
      .delete(table)
      .where(and(inArray(table.id, unseenIds), notExists(queueEntry)))
      .returning({ id: table.id });
    removedRows += removed.length;

    // Discarding an edit must not bring such a row back either.
    await db
      .update(pendingSync)
      .set({ serverRow: null })
      .where(and(eq(pendingSync.tableName, tableName), inArray(pendingSync.rowId, unseenIds)));
    await db.delete(unseenRows).where(isInTable);
  }
  return removedRows;
}
