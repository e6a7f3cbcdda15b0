import { choicesOf, markAnswers } from '@clicker/core/results/marking';
import type { Answer, Sheet } from '@clicker/core/rows/sheet';
import { boolean, index, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { Actor } from '../auth/actor';
import { epochMilliseconds } from '../database/columns';
import { loadPapers, type Paper } from '../results/papers';
import { syncedColumns } from '../sync/synced-table';
import { alters, type Change, type TableRules, type Verdict } from '../sync/table-rules';
import { loadPartRefusals, partColumns, readByTeacherAndPupil } from './pupils-parts';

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
  (table) => [index().on(table.scopeId, table.version), index().on(table.enrollmentId)],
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
    const paperOf = await loadPapers(db, pushedSheets);

    return (change) => {
      const { pushed } = change;
      if (alters(change, 'classId', 'activityId', 'enrollmentId')) return 'forbidden';
      return refusalOf(pushed, pushed.activityId) ?? checkSheet(actor, change, paperOf(pushed));
    };
  },
};

function checkSheet(actor: Actor, change: Change<Sheet>, paper: Paper | undefined): Verdict<Sheet> {
  const { pushed, stored } = change;
  if (!paper) return 'parentMissing';
  if (paper.classId !== pushed.classId) return 'forbidden';
  if (!pushed.answers.every((answer) => couldBeGiven(answer, paper))) return 'invalid';

  const marked = { ...pushed, answers: markAnswers(pushed.answers, paper.questions) };
  if (paper.activity === 'session') return actor.role === 'teacher' ? marked : 'forbidden';

  // The first submission stands. A teacher can still mend a slip in copying it from paper.
  const isMended = actor.role === 'teacher' && !alters(change, 'submittedAt');
  return stored && !isMended ? 'storedStands' : { ...marked, absent: false, deletedAt: null };
}

function couldBeGiven(answer: Answer, paper: Paper): boolean {
  const question = paper.questions.find(({ id }) => id === answer.questionId);
  return question !== undefined && choicesOf(question, paper).includes(answer.choice);
}
