import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { DIFFICULTIES } from '@clicker/core/rows/question-details';
import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** The content team's questions. Never synced: phones download them by chapter. */
export const importedQuestions = pgTable(
  'imported_questions',
  {
    bankId: text().primaryKey(),
    topicId: text().notNull(),
    language: text().notNull(),
    difficulty: text({ enum: DIFFICULTIES }).notNull(),
    stem: text().notNull(),
    options: jsonb().$type<string[]>().notNull(),
    correctIndex: integer().notNull(),
    solution: jsonb().$type<string[]>().notNull(),
    flashcard: jsonb().$type<BankQuestion['flashcard']>(),
  },
  (table) => [index().on(table.topicId, table.bankId)],
);

export function asBankQuestion(row: typeof importedQuestions.$inferSelect): BankQuestion {
  return { ...row, figure: null, mistakes: [] };
}
