import { ROLES, type User } from '@clicker/core/rows/user';
import { eq } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { schools } from './schools';

export const users = pgTable(
  'users',
  {
    ...syncedColumns,
    name: text().notNull(),
    language: text().notNull(),
    secondResponse: boolean().notNull(),
    showIdk: boolean().notNull(),
    role: text({ enum: ROLES }).notNull(),
    schoolId: uuid().references(() => schools.id),
    pro: boolean().notNull(),
    createdAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version)],
);

/** Users read their own row, and change its name and settings. No push makes or deletes a user. */
export const userRules: TableRules<User> = {
  table: users,
  readFilter: (actor) => eq(users.id, actor.id),
  writeCheck(actor) {
    return ({ pushed, stored }) => {
      if (stored?.id !== actor.id) return 'forbidden';
      const { updatedAt, name, language, secondResponse, showIdk } = pushed;
      return { ...stored, updatedAt, name, language, secondResponse, showIdk };
    };
  },
};
