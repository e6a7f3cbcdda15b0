import type { School } from '@clicker/core/rows/school';
import { eq, inArray } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { homeScopeOf } from '../sync/scopes';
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

/** A school's staff, its students and their parents read it. Only the server writes it. */
export const schoolRules: TableRules<School> = {
  table: schools,
  readBy: {
    teacher: (teacher) => eq(schools.id, homeScopeOf(teacher)),
    principal: (principal) => eq(schools.id, homeScopeOf(principal)),
    family: ({ schoolIds }) => inArray(schools.id, schoolIds),
  },
  writeCheck: () => () => 'forbidden',
};
