import { correctedQuestions, markerOf } from '@clicker/core/results/corrections';
import type { Assignment } from '@clicker/core/rows/assignment';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { type Answer, classSheetId } from '@clicker/core/rows/sheet';
import { eq } from 'drizzle-orm';
import { readCorrections } from '../../store/activities';
import { firstRow } from '../../store/first-row';
import { assignmentItems, assignments, attempts } from '../../store/homework-tables';
import { sheets } from '../../store/result-tables';
import { users } from '../../store/school-tables';
import type { Database, Store } from '../../store/store';
import { type AssignedWork, readAssignedWork } from './assigned-work';

interface MarkedWork {
  questions: AskedQuestion[];
  answers: Answer[];
}

export interface WholeWork extends AssignedWork, MarkedWork {
  studentId: string;
  studentName: string;
  /** Its answers so far, if any, are on another phone. */
  isBegunElsewhere: boolean;
}

/** One for each student on this phone who has the assignment: a parent may have two in a class. */
export async function readWholeWork(db: Database, assignmentId: string): Promise<WholeWork[]> {
  const students = await db.select().from(users).where(eq(users.role, 'student'));
  const found: WholeWork[] = [];
  for (const { id: studentId, name: studentName } of students) {
    const [work] = await readAssignedWork(db, studentId, assignmentId);
    if (!work) continue;
    const sheetId = classSheetId(assignmentId, work.enrollmentId);
    const isHere = (await db.$count(attempts, eq(attempts.id, sheetId))) > 0;
    found.push({
      ...work,
      studentId,
      studentName,
      ...(await readMarkedWork(db, assignmentId, sheetId)),
      isBegunElsewhere: work.startedAt !== null && !isHere,
    });
  }
  return found;
}

/** One pupil's questions and answers, with the teacher's corrections made. */
export async function readMarkedWork(
  db: Database,
  assignmentId: string,
  sheetId: string,
): Promise<MarkedWork> {
  const [sheet] = await db.select().from(sheets).where(eq(sheets.id, sheetId));
  const asSet = await readSetQuestions(db, assignmentId, sheetId);
  const questions = correctedQuestions(
    assignmentId,
    asSet,
    await readCorrections(db, [assignmentId]),
  );
  return { questions, answers: markerOf(questions)(sheet?.answers ?? []) };
}

/** The questions that the sheet with this id answers, or will, as they were set and printed. */
export async function readSetQuestions(
  db: Database,
  assignmentId: string,
  sheetId: string,
): Promise<AskedQuestion[]> {
  const [item] = await db.select().from(assignmentItems).where(eq(assignmentItems.id, sheetId));
  return (item ?? (await readAssignment(db, assignmentId))).questions;
}

export async function readAssignment(db: Database, assignmentId: string): Promise<Assignment> {
  return firstRow(await db.select().from(assignments).where(eq(assignments.id, assignmentId)));
}

/** Begins the work, or takes it up again, and gives the attempt's id. */
export function beginWork(store: Store, assignmentId: string): Promise<string> {
  return store.edit(async ({ db, save }) => {
    const work = firstRow(await readAssignedWork(db, store.userId, assignmentId));
    const { classId, title, durationMin } = work.assignment;
    const part = { assignmentId, classId, enrollmentId: work.enrollmentId };
    const id = classSheetId(assignmentId, work.enrollmentId);
    if (work.submittedAt !== null) return id;

    const startedAt = work.startedAt ?? store.now();
    if (work.startedAt === null) {
      await save('assignmentStarts', [{ ...part, id, startedAt, deletedAt: null }]);
    }

    const questions = await readSetQuestions(db, assignmentId, id);
    const purpose = { kind: 'assignment' as const, ...part };
    await db
      .insert(attempts)
      .values({ id, purpose, title, startedAt, durationMin, questions, answers: [] })
      .onConflictDoNothing();
    return id;
  });
}
