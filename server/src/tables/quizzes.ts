import type { Exam, Quiz } from '@clicker/core/rows/quiz';
import { eq } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { syncedColumns } from '../sync/synced-table';
import { checkOwningTeacher, type TableRules } from '../sync/table-rules';
import { users } from './users';

export const quizzes = pgTable(
  'quizzes',
  {
    ...syncedColumns,
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    language: text().notNull(),
    exam: jsonb().$type<Exam>(),
    /** Naming a question gives no access to it. */
    questionIds: jsonb().$type<string[]>().notNull(),
    createdAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version)],
);

/** Teachers read and write their own quizzes. */
export const quizRules: TableRules<Quiz> = {
  table: quizzes,
  readBy: { teacher: ({ id }) => eq(quizzes.ownerId, id) },
  writeCheck: checkOwningTeacher,
};
