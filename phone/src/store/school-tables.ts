import type { KitClicker } from '@clicker/core/rows/kit';
import { ROLES } from '@clicker/core/rows/user';
import { and, isNull } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from './synced-columns';

export const schools = sqliteTable('schools', {
  ...syncedColumns,
  name: text().notNull(),
  board: text().notNull(),
  country: text().notNull(),
});

export const users = sqliteTable('users', {
  ...syncedColumns,
  name: text().notNull(),
  language: text().notNull(),
  grade: integer(),
  board: text(),
  secondResponse: integer({ mode: 'boolean' }).notNull(),
  showIdk: integer({ mode: 'boolean' }).notNull(),
  role: text({ enum: ROLES }).notNull(),
  schoolId: text(),
  pro: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
});

export const parentLinks = sqliteTable('parentLinks', {
  ...syncedColumns,
  parentId: text().notNull(),
  studentId: text().notNull(),
});

export const curriculumEntries = sqliteTable('curriculumEntries', {
  ...syncedColumns,
  schoolId: text().notNull(),
  path: text({ mode: 'json' }).$type<string[]>().notNull(),
  added: integer({ mode: 'boolean' }).notNull(),
  name: text(),
  hidden: integer({ mode: 'boolean' }).notNull(),
  childKeys: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const kits = sqliteTable('kits', {
  ...syncedColumns,
  clickers: text({ mode: 'json' }).$type<KitClicker[]>().notNull(),
});

export const classes = sqliteTable('classes', {
  ...syncedColumns,
  name: text().notNull(),
  grade: integer().notNull(),
  subject: text().notNull(),
  board: text().notNull(),
  schoolId: text().notNull(),
  teacherId: text().notNull(),
  joinCode: text(),
  archivedAt: integer(),
});

export const enrollments = sqliteTable('enrollments', {
  ...syncedColumns,
  rosterName: text().notNull(),
  rollNumber: integer(),
  classId: text().notNull(),
  studentId: text(),
  mergedIntoId: text(),
  clickerId: text(),
  joinedAt: integer().notNull().default(0),
});

/** Neither removed, nor merged into another entry. */
export const isOnRoster = and(isNull(enrollments.deletedAt), isNull(enrollments.mergedIntoId));
