import type { School } from '@clicker/core/rows/school';
import { eq, sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';

export const schools = pgTable(
  'schools',
  {
    ...syncedColumns,
    name: text().notNull(),
    board: text().notNull(),
    country: text().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version)],
);

/** A school's members read it. Only the server writes it. */
export const schoolRules: TableRules<School> = {
  table: schools,
  readFilter: (actor) => (actor.schoolId ? eq(schools.id, actor.schoolId) : sql`false`),
  writeCheck: () => () => 'forbidden',
};
