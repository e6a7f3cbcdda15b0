import type { Kit, KitClicker } from '@clicker/core/rows/kit';
import { eq } from 'drizzle-orm';
import { index, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../sync/synced-table';
import { checkTeachersOwnId, type TableRules } from '../sync/table-rules';

export const kits = pgTable(
  'kits',
  {
    ...syncedColumns,
    clickers: jsonb().$type<KitClicker[]>().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version)],
);

/** Teachers read and write the kit that has their own id. */
export const kitRules: TableRules<Kit> = {
  table: kits,
  readBy: { teacher: ({ id }) => eq(kits.id, id) },
  writeCheck: checkTeachersOwnId,
};
