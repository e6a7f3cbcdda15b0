import { type Certificate, certificateId } from '@clicker/core/rows/certificate';
import { inArray } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { courseColumns, loadOwnRowCheck, studentColumns } from './students-own';

const MAX_CERTIFICATES_PER_STUDENT = 1000;

export const certificates = pgTable(
  'certificates',
  {
    ...syncedColumns,
    ...studentColumns,
    ...courseColumns,
    subjectName: text().notNull(),
    issuedAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version), index().on(table.studentId)],
);

/** A student's phone issues each certificate once, and no push changes it. Their parents read it. */
export const certificateRules: TableRules<Certificate> = {
  table: certificates,
  readBy: { family: ({ userIds }) => inArray(certificates.studentId, userIds) },
  async writeCheck(actor, batch, db) {
    const quota = { table: certificates, maxRows: MAX_CERTIFICATES_PER_STUDENT };
    const checkOwn = await loadOwnRowCheck(actor, batch, db, quota);

    return (change) => {
      if (change.pushed.id !== certificateId(actor.id, change.pushed)) return 'forbidden';
      return change.stored ? 'storedStands' : checkOwn(change);
    };
  },
};
