import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { assignments } from './assignments';
import { users } from './users';

/** Never synced. Its key is what keeps a parent from being told of an assignment twice. */
export const notifications = pgTable(
  'notifications',
  {
    parentId: uuid()
      .notNull()
      .references(() => users.id),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id),
    createdAt: epochMilliseconds().notNull(),
  },
  (table) => [primaryKey({ columns: [table.parentId, table.assignmentId] })],
);
