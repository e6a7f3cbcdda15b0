import type { Placement } from '@clicker/core/rows/placement';
import { eq } from 'drizzle-orm';
import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../sync/synced-table';
import { checkOwningTeacher, type TableRules } from '../sync/table-rules';
import { users } from './users';

export const placements = pgTable(
  'placements',
  {
    ...syncedColumns,
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** No foreign key, so that the row uploads even when its folder does not. */
    folderId: uuid(),
    position: integer(),
  },
  (table) => [index().on(table.scopeId, table.version)],
);

/** Teachers read and write their own placements. */
export const placementRules: TableRules<Placement> = {
  table: placements,
  readBy: { teacher: ({ id }) => eq(placements.ownerId, id) },
  writeCheck: checkOwningTeacher,
};
