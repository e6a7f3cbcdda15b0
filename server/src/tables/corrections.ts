import { type Correction, correctionId } from '@clicker/core/rows/correction';
import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { readRowsById } from '../sync/read-rows';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { isActivityIn } from './activity-rules';
import { assignmentRules } from './assignments';
import { classes, inClassTaughtBy, loadClassRefusals } from './classes';
import { sessionRules } from './sessions';

export const corrections = pgTable(
  'corrections',
  {
    ...syncedColumns,
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    activityId: uuid().notNull(),
    questionId: uuid().notNull(),
    correctIndex: integer(),
  },
  (table) => [index().on(table.scopeId, table.version), index().on(table.activityId)],
);

/** A class's teacher writes the corrections to its activities. Whoever reads one reads those too. */
export const correctionRules: TableRules<Correction> = {
  table: corrections,
  readBy: {
    teacher: (teacher) => inClassTaughtBy(teacher, corrections.classId),
    family: (reach) =>
      isActivityIn(reach, { id: corrections.activityId, classId: corrections.classId }),
  },
  async writeCheck(actor, batch, db) {
    const ids = batch.map(({ pushed }) => pushed.activityId);
    const refusalIn = await loadClassRefusals(actor, batch, db);
    const sessions = await readRowsById(db, sessionRules, ids);
    const assignments = await readRowsById(db, assignmentRules, ids);

    return (change) => {
      const { pushed } = change;
      const { id, classId, activityId, questionId } = pushed;
      // It changes stored results, so a former teacher's never counts as begun in time.
      const refusal = refusalIn(change, Infinity);
      if (refusal) return refusal;
      const activity = sessions.get(activityId) ?? assignments.get(activityId);
      if (!activity) return 'parentMissing';
      if (activity.classId !== classId) return 'forbidden';
      return id === correctionId(activityId, questionId) ? pushed : 'invalid';
    };
  },
};
