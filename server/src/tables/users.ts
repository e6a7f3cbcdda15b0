import { ROLES, STAFF_ROLES, type User } from '@clicker/core/rows/user';
import { eq, inArray, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { homeScopeOf } from '../sync/scopes';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { schools } from './schools';

export const users = pgTable(
  'users',
  {
    ...syncedColumns,
    name: text().notNull(),
    language: text().notNull(),
    grade: integer(),
    board: text(),
    secondResponse: boolean().notNull(),
    showIdk: boolean().notNull(),
    role: text({ enum: ROLES }).notNull(),
    schoolId: uuid().references(() => schools.id),
    pro: boolean().notNull(),
    createdAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version)],
);

/**
 * Users read their own row, a principal the staff's too, and a linked student and parent each
 * other's. Users change only their own details and settings. No push makes or deletes a user.
 */
export const userRules: TableRules<User> = {
  table: users,
  readBy: {
    teacher: ({ id }) => eq(users.id, id),
    principal: (principal) =>
      sql`${eq(users.scopeId, homeScopeOf(principal))} AND ${inArray(users.role, STAFF_ROLES)}`,
    family: ({ userIds }) => inArray(users.id, userIds),
  },
  writeCheck(actor) {
    return ({ pushed, stored }) => {
      if (stored?.id !== actor.id) return 'forbidden';
      const { updatedAt, name, language, secondResponse, showIdk } = pushed;
      const { grade, board } = actor.role === 'student' ? pushed : stored;
      return { ...stored, updatedAt, name, language, secondResponse, showIdk, grade, board };
    };
  },
};
