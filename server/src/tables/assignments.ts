import type { Assignment } from '@clicker/core/rows/assignment';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { syncedColumns } from '../sync/synced-table';
import type { Change, TableRules } from '../sync/table-rules';
import { isActivityIn, loadActivityRefusals } from './activity-rules';
import { classes, inClassTaughtBy } from './classes';
import { pictureIdsIn } from './sessions';
import { users } from './users';

export const assignments = pgTable(
  'assignments',
  {
    ...syncedColumns,
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    teacherId: uuid()
      .notNull()
      .references(() => users.id),
    /** Not a foreign key, so that the assignment uploads even when its quiz does not. */
    quizId: uuid(),
    title: text().notNull(),
    durationMin: integer(),
    marks: integer(),
    personalised: boolean().notNull(),
    questions: jsonb().$type<AskedQuestion[]>().notNull(),
    assignedAt: epochMilliseconds().notNull(),
    dueAt: epochMilliseconds().notNull(),
    withdrawnAt: epochMilliseconds(),
  },
  (table) => [
    index().on(table.scopeId, table.version),
    index().on(table.classId),
    index('assignments_picture_ids_index').using('gin', pictureIdsIn(table.questions)),
  ],
);

/**
 * A class's teacher reads and changes its assignments, and adds them in their own name. Its pupils and their
 * parents read them, and after a removal keep those that the pupil had begun.
 */
export const assignmentRules: TableRules<Assignment> = {
  table: assignments,
  readBy: {
    teacher: (teacher) => inClassTaughtBy(teacher, assignments.classId),
    family: (reach) => isActivityIn(reach, assignments),
  },
  async writeCheck(actor, batch, db) {
    const refusalOf = await loadActivityRefusals(actor, batch, db);
    return (change) => refusalOf(change) ?? keepWhatWasSet(change);
  },
};

/** Pupils may be working on it offline, so only its due time and its withdrawal can change. */
function keepWhatWasSet({ pushed, stored }: Change<Assignment>): Assignment {
  const { updatedAt, dueAt, withdrawnAt } = pushed;
  return { ...(stored ?? pushed), updatedAt, dueAt, withdrawnAt, deletedAt: null };
}
