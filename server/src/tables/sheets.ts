import { choicesOf, markAnswers } from '@clicker/core/results/marking';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { Session } from '@clicker/core/rows/session';
import { type Answer, classSheetId, type Sheet } from '@clicker/core/rows/sheet';
import { inArray } from 'drizzle-orm';
import { boolean, index, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { readRowsById } from '../sync/read-rows';
import { syncedColumns } from '../sync/synced-table';
import { alters, type TableRules, type Verdict } from '../sync/table-rules';
import { classes, inClassTaughtBy, loadClassRefusals } from './classes';
import { enrollmentRules, enrollments } from './enrollments';
import { sessionRules } from './sessions';

export const sheets = pgTable(
  'sheets',
  {
    ...syncedColumns,
    activityId: uuid().notNull(),
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    enrollmentId: uuid()
      .notNull()
      .references(() => enrollments.id),
    absent: boolean().notNull(),
    /** Answers are only ever read and written whole, which is quicker with json than jsonb. */
    answers: json().$type<Answer[]>().notNull(),
    submittedAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version), index().on(table.enrollmentId)],
);

/**
 * A class's teacher reads and writes its sheets, and the server marks them again. Pupils and their
 * parents read the pupil's own.
 */
export const sheetRules: TableRules<Sheet> = {
  table: sheets,
  readBy: {
    teacher: (teacher) => inClassTaughtBy(teacher, sheets.classId),
    family: ({ enrollmentIds }) => inArray(sheets.enrollmentId, enrollmentIds),
  },
  async writeCheck(actor, batch, db) {
    const sessionIds = batch.map(({ pushed }) => pushed.activityId);
    const enrollmentIds = batch.map(({ pushed }) => pushed.enrollmentId);
    const refusalIn = await loadClassRefusals(actor, batch, db);
    const sessionsById = await readRowsById(db, sessionRules, sessionIds);
    const enrollmentsById = await readRowsById(db, enrollmentRules, enrollmentIds);

    return (change) => {
      const { pushed } = change;
      if (alters(change, 'classId', 'activityId', 'enrollmentId')) return 'forbidden';
      const session = sessionsById.get(pushed.activityId);
      const enrollment = enrollmentsById.get(pushed.enrollmentId);
      return refusalIn(pushed.classId) ?? checkSheet(pushed, session, enrollment);
    };
  },
};

function checkSheet(
  sheet: Sheet,
  session: Session | undefined,
  enrollment: Enrollment | undefined,
): Verdict<Sheet> {
  if (!session || !enrollment) return 'parentMissing';
  if (session.classId !== sheet.classId || enrollment.classId !== sheet.classId) return 'forbidden';
  if (sheet.id !== classSheetId(session.id, enrollment.id)) return 'invalid';
  if (!sheet.answers.every((answer) => couldBeGiven(answer, session))) return 'invalid';
  return { ...sheet, answers: markAnswers(sheet.answers, session.questions) };
}

function couldBeGiven(answer: Answer, session: Session): boolean {
  const question = session.questions.find(({ id }) => id === answer.questionId);
  return question !== undefined && choicesOf(question, session).includes(answer.choice);
}
