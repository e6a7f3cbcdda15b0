import { type Rows, TABLE_NAMES, type TableName } from '@clicker/core/rows/tables';
import type { RefusalReason } from '@clicker/core/sync/protocol';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database, Store } from '../store/store';
import { pendingSync, syncState } from '../store/sync-tables';
import { syncedTables } from '../store/synced-tables';
import { upsert } from '../store/upsert';
import { isEntryOf } from './queue';

/** A row that could not be uploaded, as it stands on this phone. `table` narrows `row`. */
export type Refusal = {
  [Table in TableName]: {
    entryId: number;
    table: Table;
    rowId: string;
    reason: RefusalReason;
    row: Rows[Table];
  };
}[TableName];

const isRefused = isNotNull(pendingSync.refusal);

/** Parents come before their children. */
export async function readRefusals(db: Database): Promise<Refusal[]> {
  const refusals: Refusal[] = [];
  for (const table of TABLE_NAMES) {
    const entries = await db
      .select({
        entryId: pendingSync.id,
        rowId: pendingSync.rowId,
        reason: pendingSync.refusal,
        row: syncedTables[table],
      })
      .from(pendingSync)
      .innerJoin(syncedTables[table], isEntryOf(table))
      .where(isRefused)
      .orderBy(pendingSync.id);
    // The types cannot tell that the query ties each row to `table` and leaves no null reason.
    for (const entry of entries) refusals.push({ ...entry, table } as Refusal);
  }
  return refusals;
}

/** Puts every refused row back in the queue. Like any edit, this starts a sync. */
export function retryRefusals(store: Store): Promise<void> {
  return store.edit(async ({ db }) => {
    await db.update(pendingSync).set({ refusal: null }).where(isRefused);
  });
}

/** Gives up a refused edit. The row becomes the server's copy, or goes if there is none. */
export function discardRefusal(store: Store, entryId: number): Promise<void> {
  return store.edit(async ({ db }) => {
    const [entry] = await db
      .delete(pendingSync)
      .where(and(eq(pendingSync.id, entryId), isRefused))
      .returning();
    if (!entry) return;

    const table = syncedTables[entry.tableName];
    if (entry.serverRow) await upsert(db, table, [entry.serverRow]);
    else await db.delete(table).where(eq(table.id, entry.rowId));

    // The server never saw this edit, so only a fresh pull can tell whether it has a copy.
    if (entry.refusal === 'tooLarge') await db.update(syncState).set({ cursor: null });
  });
}
