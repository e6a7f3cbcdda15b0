import { type Flashcard, flashcardId } from '@clicker/core/rows/flashcard';
import { eq } from 'drizzle-orm';
import { doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { loadOwnRowCheck, studentColumns } from './students-own';

const MAX_CARDS_PER_STUDENT = 20_000;

export const flashcards = pgTable(
  'flashcards',
  {
    ...syncedColumns,
    ...studentColumns,
    front: text().notNull(),
    back: text().notNull(),
    stability: doublePrecision().notNull(),
    difficulty: doublePrecision().notNull(),
    reviewedAt: epochMilliseconds().notNull(),
    dueAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version), index().on(table.studentId)],
);

/** Students read and write their own flashcards. */
export const flashcardRules: TableRules<Flashcard> = {
  table: flashcards,
  readBy: { family: (_reach, { id }) => eq(flashcards.studentId, id) },
  async writeCheck(actor, batch, db) {
    const quota = { table: flashcards, maxRows: MAX_CARDS_PER_STUDENT };
    const checkOwn = await loadOwnRowCheck(actor, batch, db, quota);

    return (change) =>
      change.pushed.id === flashcardId(actor.id, change.pushed) ? checkOwn(change) : 'forbidden';
  },
};
