import type { BankQuestion } from '@clicker/core/bank/bank-question';
import type { Chapter } from '@clicker/core/curriculum/chapter';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Copies of what the content team has loaded on the server. They are downloaded, never synced.

/** The id is the board's name. */
export const boardChapters = sqliteTable('boardChapters', {
  id: text().primaryKey(),
  chapters: text({ mode: 'json' }).$type<Chapter[]>().notNull(),
});

export const downloadedQuestions = sqliteTable('downloadedQuestions', {
  id: text().primaryKey(),
  topicId: text().notNull(),
  language: text().notNull(),
  difficulty: text().notNull(),
  /** The download that last brought it. */
  downloadId: text().notNull(),
  question: text({ mode: 'json' }).$type<BankQuestion>().notNull(),
});
