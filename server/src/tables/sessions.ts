import type { AskedQuestion } from '@clicker/core/rows/question';
import type { Exam } from '@clicker/core/rows/quiz';
import type { Session } from '@clicker/core/rows/session';
import { type SQL, sql } from 'drizzle-orm';
import { boolean, index, jsonb, type PgColumn, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { syncedColumns } from '../sync/synced-table';
import type { Change, TableRules } from '../sync/table-rules';
import { isActivityIn, loadActivityRefusals } from './activity-rules';
import { classes, inClassTaughtBy } from './classes';
import { users } from './users';

export const sessions = pgTable(
  'sessions',
  {
    ...syncedColumns,
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    teacherId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    exam: jsonb().$type<Exam>(),
    questions: jsonb().$type<AskedQuestion[]>().notNull(),
    secondResponse: boolean().notNull(),
    showIdk: boolean().notNull(),
    startedAt: epochMilliseconds().notNull(),
    endedAt: epochMilliseconds().notNull(),
    // These two are not foreign keys, so that results upload even when what they name does not.
    quizId: uuid(),
    firstSessionId: uuid(),
  },
  (table) => [
    index().on(table.scopeId, table.version),
    index().on(table.classId),
    index('sessions_picture_ids_index').using('gin', pictureIdsIn(table.questions)),
  ],
);

/** A JSON array of the pictures that a session asked. Queries must use this to get the index. */
export function pictureIdsIn(questions: PgColumn): SQL {
  return sql`jsonb_path_query_array(${questions}, '$[*].pictureId ? (@ != null)')`;
}

/**
 * A class's teacher reads and changes its sessions, and adds them in their own name. Its pupils and their
 * parents read them, and after a removal keep those that the pupil has a sheet in.
 */
export const sessionRules: TableRules<Session> = {
  table: sessions,
  readBy: {
    teacher: (teacher) => inClassTaughtBy(teacher, sessions.classId),
    family: (reach) => isActivityIn(reach, sessions),
  },
  async writeCheck(actor, batch, db) {
    const refusalOf = await loadActivityRefusals(actor, batch, db);
    return (change) => refusalOf(change, startOf(change.pushed)) ?? keepWhatWasAsked(change);
  },
};

/** `startedAt` is by the phone's clock, which may be fast. The stamp is by the server's. */
export function startOf({ startedAt, endedAt, updatedAt }: Session): number {
  return Math.min(startedAt, updatedAt - (endedAt - startedAt));
}

/** Stored sheets were checked and marked against these fields. */
function keepWhatWasAsked({ pushed, stored }: Change<Session>): Session {
  const { questions, exam, secondResponse, showIdk, firstSessionId } = stored ?? pushed;
  return { ...pushed, questions, exam, secondResponse, showIdk, firstSessionId };
}
