import type { ParentLink } from '@clicker/core/rows/parent-link';
import { eq, inArray, or, type SQL } from 'drizzle-orm';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { users } from './users';

/** A link is in its parent's scope, which stays the same when the child changes school. */
export const parentLinks = pgTable(
  'parent_links',
  {
    ...syncedColumns,
    parentId: uuid()
      .notNull()
      .references(() => users.id),
    studentId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [
    index().on(table.scopeId, table.version),
    index().on(table.parentId),
    index().on(table.studentId),
  ],
);

/** A link's parent and student read it for as long as it lasts. Only the server writes it. */
export const parentLinkRules: TableRules<ParentLink> = {
  table: parentLinks,
  readBy: { family: ({ linkIds }) => inArray(parentLinks.id, linkIds) },
  writeCheck: () => () => 'forbidden',
};

export function isLinkOf(userId: string): SQL | undefined {
  return or(eq(parentLinks.parentId, userId), eq(parentLinks.studentId, userId));
}
