import type { AssignmentStart } from '@clicker/core/rows/assignment';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { readRowsById } from '../sync/read-rows';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { assignmentRules, assignments } from './assignments';
import { loadPartRefusals, partColumns, readByTeacherAndPupil } from './pupils-parts';

export const assignmentStarts = pgTable(
  'assignment_starts',
  {
    ...syncedColumns,
    ...partColumns,
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id),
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
    const assignmentIds = batch.map(({ pushed }) => pushed.assignmentId);
    const assignmentsById = await readRowsById(db, assignmentRules, assignmentIds);

    return (change) => {
      const { pushed, stored } = change;
      const refusal = refusalOf(change, pushed.assignmentId);
      if (refusal) return refusal;
      const assignment = assignmentsById.get(pushed.assignmentId);
      if (!assignment) return 'parentMissing';
      if (assignment.classId !== pushed.classId) return 'forbidden';
      return stored ? 'storedStands' : pushed;
    };
  },
};
