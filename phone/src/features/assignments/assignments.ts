import { isSetFor } from '@clicker/core/homework/status';
import { markAnswers } from '@clicker/core/results/marking';
import { countedSheets } from '@clicker/core/results/merged-sheets';
import type { Tally } from '@clicker/core/results/tally';
import { inRollOrder } from '@clicker/core/roster/order';
import type { Assignment } from '@clicker/core/rows/assignment';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { classSheetId, type Sheet } from '@clicker/core/rows/sheet';
import { desc, eq } from 'drizzle-orm';
import { assignments, assignmentStarts } from '../../store/homework-tables';
import { sheets } from '../../store/result-tables';
import { enrollments } from '../../store/school-tables';
import type { Database, Store } from '../../store/store';
import { summedTally, tallies } from '../../store/tally-tables';
import { answerAt } from '../attempts/attempts';
import { type AssignmentHeading, headingColumns } from '../homework/assigned-work';
import { readAssignment, readSetQuestions } from '../homework/whole-work';

/** The latest due comes first. */
export function readAssignments(db: Database, classId: string): Promise<AssignmentHeading[]> {
  return db
    .select(headingColumns)
    .from(assignments)
    .where(eq(assignments.classId, classId))
    .orderBy(desc(assignments.dueAt), desc(assignments.assignedAt));
}

export interface PupilsWork {
  pupil: Enrollment;
  startedAt: number | null;
  submittedAt: number | null;
  sheet: Sheet | null;
  tally: Tally | null;
}

export interface AssignmentProgress {
  assignment: Assignment;
  /** In roll order: those for whom it was set, and any others who have handed it in. */
  pupils: PupilsWork[];
}

export async function readAssignmentProgress(
  db: Database,
  assignmentId: string,
): Promise<AssignmentProgress> {
  const assignment = await readAssignment(db, assignmentId);
  const entries = await db
    .select()
    .from(enrollments)
    .where(eq(enrollments.classId, assignment.classId));
  const stored = await db.select().from(sheets).where(eq(sheets.activityId, assignmentId));
  const handedIn = new Map(countedSheets(stored, entries).map((each) => [each.enrollmentId, each]));
  const starts = await readStartTimes(db, assignmentId);
  const scores = await readPupilTallies(db, assignmentId);

  const wasSetFor = (pupil: Enrollment): boolean =>
    isSetFor({ ...assignment, withdrawnAt: null }, pupil);
  const pupils = inRollOrder(entries.filter((each) => wasSetFor(each) || handedIn.has(each.id)));
  return {
    assignment,
    pupils: pupils.map((pupil) => ({
      pupil,
      startedAt: starts.get(pupil.id) ?? null,
      submittedAt: handedIn.get(pupil.id)?.submittedAt ?? null,
      sheet: handedIn.get(pupil.id) ?? null,
      tally: scores.get(pupil.id) ?? null,
    })),
  };
}

async function readStartTimes(db: Database, assignmentId: string): Promise<Map<string, number>> {
  const starts = await db
    .select({ entry: enrollments, startedAt: assignmentStarts.startedAt })
    .from(assignmentStarts)
    .innerJoin(enrollments, eq(enrollments.id, assignmentStarts.enrollmentId))
    .where(eq(assignmentStarts.assignmentId, assignmentId));
  return new Map(starts.map(({ entry, startedAt }) => [entry.mergedIntoId ?? entry.id, startedAt]));
}

async function readPupilTallies(db: Database, activityId: string): Promise<Map<string, Tally>> {
  const rows = await db
    .select({ ...summedTally, pupilId: tallies.pupilId })
    .from(tallies)
    .where(eq(tallies.activityId, activityId))
    .groupBy(tallies.pupilId);
  return new Map(rows.map((row) => [row.pupilId, row]));
}

/** After a merge, a pupil's sheet may have been handed in under their other entry. */
export function sheetIdOf(assignmentId: string, { pupil, sheet }: PupilsWork): string {
  return sheet?.id ?? classSheetId(assignmentId, pupil.id);
}

export function changeAssignment(
  store: Store,
  changes: Pick<Assignment, 'id'> & Partial<Pick<Assignment, 'dueAt' | 'withdrawnAt'>>,
): Promise<void> {
  return store.edit(async ({ db, save }) => {
    await save('assignments', [{ ...(await readAssignment(db, changes.id)), ...changes }]);
  });
}

export interface PaperEntry {
  assignmentId: string;
  work: PupilsWork;
  /** By question id. */
  choices: ReadonlyMap<string, number>;
  /** A paper may be entered long after it was handed in. */
  wasLate: boolean;
}

/** An entry from paper dates all its answers to its handing in, which no phone does. */
export function isFromPaper({ answers, submittedAt }: Sheet): boolean {
  return answers.every(({ answeredAt }) => answeredAt === submittedAt);
}

/** Gives false if the pupil's own submission has arrived since the teacher began. */
export function enterFromPaper(store: Store, entry: PaperEntry): Promise<boolean> {
  const { assignmentId: activityId, work, choices, wasLate } = entry;
  return store.edit(async ({ db, save }) => {
    const id = sheetIdOf(activityId, work);
    const { classId, dueAt } = await readAssignment(db, activityId);
    const [stored] = await db.select().from(sheets).where(eq(sheets.id, id));
    if (stored && !work.sheet) return false;

    const submittedAt = wasLate ? store.now() : Math.min(store.now(), dueAt);
    const fresh = { id, activityId, classId, enrollmentId: work.pupil.id, submittedAt };
    const sheet = stored ?? { ...fresh, absent: false, deletedAt: null };
    const given = [...choices].map(([questionId, choice]) =>
      answerAt(sheet.submittedAt, questionId, choice),
    );
    const answers = markAnswers(given, await readSetQuestions(db, activityId, id));
    await save('sheets', [{ ...sheet, answers }]);
    return true;
  });
}
