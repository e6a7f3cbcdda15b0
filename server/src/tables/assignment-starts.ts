import type { AssignmentStart } from '@clicker/core/rows/assignment';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { loadPartRefusals, partColumns, readByTeacherAndPupil } from './pupils-parts';

export const assignmentStarts = pgTable(
  'assignment_starts',
  {
    ...syncedColumns,
    ...partColumns,
    /** Not a foreign key: after a restore, a pupil's phone may sync before the teacher's. */
    assignmentId: uuid().notNull(),
    startedAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version), index().on(table.enrollmentId)],
);

/** A pupil writes their start once, so a second phone gives a test no new time. */
export const assignmentStartRules: TableRules<AssignmentStart> = {
  table: assignmentStarts,
  readBy: readByTeacherAndPupil(assignmentStarts),
  async writeCheck(actor, batch, db) {
    if (actor.role !== 'student') return () => 'forbidden';
    const refusalOf = await loadPartRefusals(actor, batch, db);

    return ({ pushed, stored }) =>
      refusalOf(pushed, pushed.assignmentId) ?? (stored ? 'storedStands' : pushed);
  },
};
