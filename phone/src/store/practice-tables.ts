import type { CardSides } from '@clicker/core/rows/flashcard';
import { PRACTICE_KINDS, type PracticeAnswer } from '@clicker/core/rows/practice-sheet';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from './synced-columns';

const ownColumns = { ...syncedColumns, studentId: text().notNull() };

const courseColumns = {
  board: text().notNull(),
  grade: integer().notNull(),
  subject: text().notNull(),
};

export const practiceSheets = sqliteTable('practiceSheets', {
  ...ownColumns,
  ...courseColumns,
  kind: text({ enum: PRACTICE_KINDS }).notNull(),
  title: text().notNull(),
  submittedAt: integer().notNull(),
  bankIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  missed: text({ mode: 'json' }).$type<CardSides[]>().notNull(),
  answers: text({ mode: 'json' }).$type<PracticeAnswer[]>().notNull(),
});

export const flashcards = sqliteTable('flashcards', {
  ...ownColumns,
  stability: real().notNull(),
  difficulty: real().notNull(),
  reviewedAt: integer().notNull(),
  dueAt: integer().notNull(),
  front: text().notNull(),
  back: text().notNull(),
});

export const certificates = sqliteTable('certificates', {
  ...ownColumns,
  ...courseColumns,
  subjectName: text().notNull(),
  issuedAt: integer().notNull(),
});

/** When each of the bank's questions was last drawn for practice on this phone. It never syncs. */
export const lastDrawn = sqliteTable('lastDrawn', {
  id: text().primaryKey(),
  at: integer().notNull(),
});
