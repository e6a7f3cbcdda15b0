import type { AssignmentItem } from '@clicker/core/rows/assignment';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { index, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { loadPartRefusals, partColumns, readByTeacherAndPupil } from './pupils-parts';

export const assignmentItems = pgTable(
  'assignment_items',
  {
    ...syncedColumns,
    ...partColumns,
    /** Not a foreign key, because items upload before their assignment. */
    assignmentId: uuid().notNull(),
    questions: json().$type<AskedQuestion[]>().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version)],
);

/** A class's teacher writes each item once. Pupils and their parents read the pupil's own. */
export const assignmentItemRules: TableRules<AssignmentItem> = {
  table: assignmentItems,
  readBy: readByTeacherAndPupil(assignmentItems),
  async writeCheck(actor, batch, db) {
    if (actor.role !== 'teacher') return () => 'forbidden';
    const refusalOf = await loadPartRefusals(actor, batch, db);

    return (change) =>
      refusalOf(change, change.pushed.assignmentId) ??
      (change.stored ? 'storedStands' : change.pushed);
  },
};
