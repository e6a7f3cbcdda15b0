import { choicesOf } from '@clicker/core/results/marking';
import type { Session } from '@clicker/core/rows/session';
import type { Answer, Sheet } from '@clicker/core/rows/sheet';
import { boolean, index, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { Actor } from '../auth/actor';
import { epochMilliseconds } from '../database/columns';
import { loadMarkingSchemes, markedBy, type MarkingScheme } from '../results/marking-schemes';
import { syncedColumns } from '../sync/synced-table';
import { alters, type Change, type TableRules, type Verdict } from '../sync/table-rules';
import { loadPartRefusals, partColumns, readByTeacherAndPupil } from './pupils-parts';
import { startOf } from './sessions';

export const sheets = pgTable(
  'sheets',
  {
    ...syncedColumns,
    activityId: uuid().notNull(),
    ...partColumns,
    absent: boolean().notNull(),
    /** Answers are only ever read and written whole, which is quicker with json than jsonb. */
    answers: json().$type<Answer[]>().notNull(),
    submittedAt: epochMilliseconds().notNull(),
  },
  (table) => [
    index().on(table.scopeId, table.version),
    index().on(table.enrollmentId),
    index().on(table.activityId),
  ],
);

/**
 * A class's teacher reads and writes its sheets, and a pupil hands in their own assignments. The
 * server marks them again. Pupils and their parents read the pupil's own.
 */
export const sheetRules: TableRules<Sheet> = {
  table: sheets,
  readBy: readByTeacherAndPupil(sheets),
  async writeCheck(actor, batch, db) {
    const pushedSheets = batch.map(({ pushed }) => pushed);
    const refusalOf = await loadPartRefusals(actor, batch, db);
    const schemeOf = await loadMarkingSchemes(db, pushedSheets);

    return (change) => {
      const { pushed } = change;
      if (alters(change, 'classId', 'activityId', 'enrollmentId')) return 'forbidden';
      const scheme = schemeOf(pushed);
      const refusal = refusalOf(change, pushed.activityId, beginningOf(scheme));
      return refusal ?? checkSheet(actor, change, scheme);
    };
  },
};

/** A lesson's sheets are saved at its end, but were begun with it. */
function beginningOf(scheme: MarkingScheme | undefined): number | undefined {
  return scheme && isSession(scheme.activity) ? startOf(scheme.activity) : undefined;
}

function checkSheet(
  actor: Actor,
  change: Change<Sheet>,
  scheme: MarkingScheme | undefined,
): Verdict<Sheet> {
  const { pushed, stored } = change;
  if (!scheme) return 'parentMissing';
  if (scheme.activity.classId !== pushed.classId) return 'forbidden';
  if (!pushed.answers.every((answer) => couldBeGiven(answer, scheme))) return 'invalid';

  const marked = markedBy(scheme, pushed);
  if (isSession(scheme.activity)) return actor.role === 'teacher' ? marked : 'forbidden';

  // The first submission stands. A teacher can still mend a slip in copying it from paper.
  const isMended = actor.role === 'teacher' && !alters(change, 'submittedAt');
  return stored && !isMended ? 'storedStands' : { ...marked, absent: false, deletedAt: null };
}

function couldBeGiven(answer: Answer, { activity, asked }: MarkingScheme): boolean {
  const question = asked.find(({ id }) => id === answer.questionId);
  const showIdk = isSession(activity) && activity.showIdk;
  return question !== undefined && choicesOf(question, { showIdk }).includes(answer.choice);
}

function isSession(activity: MarkingScheme['activity']): activity is Session {
  return 'endedAt' in activity;
}
