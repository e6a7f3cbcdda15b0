import type { Enrollment } from '@clicker/core/rows/enrollment';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../sync/synced-table';
import { alters, type TableRules } from '../sync/table-rules';
import { classes, inClassTaughtBy, loadClassRefusals } from './classes';
import { users } from './users';

export const enrollments = pgTable(
  'enrollments',
  {
    ...syncedColumns,
    rosterName: text().notNull(),
    rollNumber: integer(),
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    studentId: uuid().references(() => users.id),
    clickerId: text(),
  },
  (table) => [index().on(table.scopeId, table.version), index().on(table.classId)],
);

/** A class's teacher reads and writes its roster. Only the server ties an entry to an account. */
export const enrollmentRules: TableRules<Enrollment> = {
  table: enrollments,
  readFilter: (actor) => inClassTaughtBy(actor, enrollments.classId),
  async writeCheck(actor, batch, db) {
    const refusalIn = await loadClassRefusals(actor, batch, db);

    return (change) => {
      const { pushed, stored } = change;
      if (alters(change, 'classId')) return 'forbidden';
      return refusalIn(pushed.classId) ?? { ...pushed, studentId: stored?.studentId ?? null };
    };
  },
};
