import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { markAnswer } from '@clicker/core/results/marking';
import type { CardSides } from '@clicker/core/rows/flashcard';
import {
  PRACTICE_KINDS,
  type PracticeAnswer,
  type PracticeSheet,
} from '@clicker/core/rows/practice-sheet';
import { inArray } from 'drizzle-orm';
import { index, json, pgTable, text } from 'drizzle-orm/pg-core';
import { findQuestions } from '../content/find-questions';
import { epochMilliseconds } from '../database/columns';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { isPupilOf } from './enrollments';
import { courseColumns, loadOwnRowCheck, studentColumns } from './students-own';

const MAX_SHEETS_PER_STUDENT = 50_000;

export const practiceSheets = pgTable(
  'practice_sheets',
  {
    ...syncedColumns,
    ...studentColumns,
    ...courseColumns,
    kind: text({ enum: PRACTICE_KINDS }).notNull(),
    title: text().notNull(),
    bankIds: json().$type<string[]>().notNull(),
    answers: json().$type<PracticeAnswer[]>().notNull(),
    missed: json().$type<CardSides[]>().notNull(),
    submittedAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version), index().on(table.studentId)],
);

/**
 * A student writes their practice, and the server marks it again from the bank. Their parents read
 * it, and so do their teachers, whose phones need it for mastery.
 */
export const practiceSheetRules: TableRules<PracticeSheet> = {
  table: practiceSheets,
  readBy: {
    teacher: (teacher) => isPupilOf(teacher, practiceSheets.studentId),
    family: ({ userIds }) => inArray(practiceSheets.studentId, userIds),
  },
  async writeCheck(actor, batch, db) {
    const quota = { table: practiceSheets, maxRows: MAX_SHEETS_PER_STUDENT };
    const checkOwn = await loadOwnRowCheck(actor, batch, db, quota);
    const bankIds = batch.flatMap(({ pushed }) => pushed.answers.map(({ bankId }) => bankId));
    const questions = await findQuestions(db, bankIds);

    return (change) => {
      const verdict = checkOwn(change);
      return typeof verdict === 'string' ? verdict : marked(verdict, questions);
    };
  },
};

/** An answer to a question that the bank no longer has is kept, with no mark. */
function marked(sheet: PracticeSheet, questions: Map<string, BankQuestion>): PracticeSheet {
  const answers = sheet.answers.map((answer) => markAnswer(answer, questions.get(answer.bankId)));
  return { ...sheet, answers };
}
