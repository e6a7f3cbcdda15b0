import type { Notification } from '@clicker/core/api/inbox';
import type { Attempt } from '@clicker/core/homework/attempt';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from './synced-columns';

export const assignments = sqliteTable('assignments', {
  ...syncedColumns,
  classId: text().notNull(),
  teacherId: text().notNull(),
  quizId: text(),
  title: text().notNull(),
  durationMin: integer(),
  marks: integer(),
  personalised: integer({ mode: 'boolean' }).notNull(),
  assignedAt: integer().notNull(),
  dueAt: integer().notNull(),
  withdrawnAt: integer(),
  questions: text({ mode: 'json' }).$type<AskedQuestion[]>().notNull(),
});

const partColumns = {
  ...syncedColumns,
  assignmentId: text().notNull(),
  classId: text().notNull(),
  enrollmentId: text().notNull(),
};

export const assignmentItems = sqliteTable('assignmentItems', {
  ...partColumns,
  questions: text({ mode: 'json' }).$type<AskedQuestion[]>().notNull(),
});

export const assignmentStarts = sqliteTable('assignmentStarts', {
  ...partColumns,
  startedAt: integer().notNull(),
});

/** Work that has not been handed in. It never syncs, and a trigger ends it if its sheet arrives. */
export const attempts = sqliteTable('attempts', {
  id: text().primaryKey(),
  purpose: text({ mode: 'json' }).$type<Attempt['purpose']>().notNull(),
  title: text().notNull(),
  startedAt: integer().notNull(),
  durationMin: integer(),
  answers: text({ mode: 'json' }).$type<Attempt['answers']>().notNull(),
  questions: text({ mode: 'json' }).$type<AskedQuestion[]>().notNull(),
});

/** A parent's notifications, by the id of their assignment. It is fetched, never synced. */
export const inbox = sqliteTable('inbox', {
  id: text().primaryKey(),
  /** One that the server has stopped listing is kept, so that it could not raise a second alert. */
  listed: integer({ mode: 'boolean' }).notNull(),
  alerted: integer({ mode: 'boolean' }).notNull().default(false),
  opened: integer({ mode: 'boolean' }).notNull().default(false),
  notification: text({ mode: 'json' }).$type<Notification>().notNull(),
});
