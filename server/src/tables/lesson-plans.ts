import type { LessonPlan, PlanBody } from '@clicker/core/rows/lesson-plan';
import { eq } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../sync/synced-table';
import { checkOwningTeacher, type TableRules } from '../sync/table-rules';
import { users } from './users';

export const lessonPlans = pgTable(
  'lesson_plans',
  {
    ...syncedColumns,
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    topic: text().notNull(),
    grade: integer().notNull(),
    language: text().notNull(),
    body: jsonb().$type<PlanBody>().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version)],
);

/** Teachers read and write their own lesson plans. */
export const lessonPlanRules: TableRules<LessonPlan> = {
  table: lessonPlans,
  readBy: { teacher: ({ id }) => eq(lessonPlans.ownerId, id) },
  writeCheck: checkOwningTeacher,
};
