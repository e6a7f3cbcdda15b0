import {
  MAX_REPORTS_PER_ACCOUNT,
  type QuestionReport,
  REPORT_REASONS,
} from '@clicker/core/rows/question-report';
import { eq, type SQL } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Actor } from '../auth/actor';
import { syncedColumns } from '../sync/synced-table';
import { alters, newRowsPast, type TableRules } from '../sync/table-rules';
import { users } from './users';

/** A report is in its reporter's scope, and moves with a student who changes school. */
export const questionReports = pgTable(
  'question_reports',
  {
    ...syncedColumns,
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    bankId: text().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text(),
  },
  (table) => [index().on(table.scopeId, table.version), index().on(table.reporterId)],
);

/** Everyone reads and writes their own reports. A parent does not see their child's. */
export const questionReportRules: TableRules<QuestionReport> = {
  table: questionReports,
  readBy: {
    teacher: isReportBy,
    principal: isReportBy,
    family: (_reach, member) => isReportBy(member),
  },
  async writeCheck(actor, batch, db) {
    const room = MAX_REPORTS_PER_ACCOUNT - (await db.$count(questionReports, isReportBy(actor)));
    const pastLimit = newRowsPast(room, batch);

    return (change) => {
      if (pastLimit.has(change)) return 'tooLarge';
      const isOwn = change.pushed.reporterId === actor.id && !alters(change, 'reporterId');
      return isOwn ? change.pushed : 'forbidden';
    };
  },
};

function isReportBy({ id }: Actor): SQL {
  return eq(questionReports.reporterId, id);
}
