import type { AskedQuestion } from '@clicker/core/rows/question';
import type { Exam } from '@clicker/core/rows/quiz';
import type { Answer } from '@clicker/core/rows/sheet';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from './synced-columns';

export const sessions = sqliteTable('sessions', {
  ...syncedColumns,
  classId: text().notNull(),
  teacherId: text().notNull(),
  quizId: text(),
  title: text().notNull(),
  questions: text({ mode: 'json' }).$type<AskedQuestion[]>().notNull(),
  secondResponse: integer({ mode: 'boolean' }).notNull(),
  showIdk: integer({ mode: 'boolean' }).notNull(),
  exam: text({ mode: 'json' }).$type<Exam>(),
  firstSessionId: text(),
  startedAt: integer().notNull(),
  endedAt: integer().notNull(),
});

export const sheets = sqliteTable('sheets', {
  ...syncedColumns,
  activityId: text().notNull(),
  classId: text().notNull(),
  enrollmentId: text().notNull(),
  absent: integer({ mode: 'boolean' }).notNull(),
  submittedAt: integer().notNull(),
  answers: text({ mode: 'json' }).$type<Answer[]>().notNull(),
});

export const corrections = sqliteTable('corrections', {
  ...syncedColumns,
  classId: text().notNull(),
  activityId: text().notNull(),
  questionId: text().notNull(),
  correctIndex: integer(),
});
