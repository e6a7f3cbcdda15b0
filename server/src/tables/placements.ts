import type { Placement } from '@clicker/core/rows/placement';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../sync/synced-table';
import { checkOwningTeacher, type TableRules } from '../sync/table-rules';
import { quizzes } from './quizzes';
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

/** Teachers read and write their own placements. Nobody can take the id of another's quiz. */
export const placementRules: TableRules<Placement> = {
  table: placements,
  readBy: { teacher: ({ id }) => eq(placements.ownerId, id) },
  async writeCheck(actor, batch, db) {
    const ids = batch.map(({ pushed }) => pushed.id);
    const others = await db
      .select({ id: quizzes.id })
      .from(quizzes)
      .where(and(inArray(quizzes.id, ids), ne(quizzes.ownerId, actor.id)));
    const taken = new Set(others.map(({ id }) => id));
    const checkOwner = checkOwningTeacher<Placement>(actor);
    return (change) => (taken.has(change.pushed.id) ? 'forbidden' : checkOwner(change));
  },
};
