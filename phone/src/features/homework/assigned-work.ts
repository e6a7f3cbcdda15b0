import { groupedBy } from '@clicker/core/grouped';
import { isSetFor, statusOf } from '@clicker/core/homework/status';
import type { Tally } from '@clicker/core/results/tally';
import type { Assignment } from '@clicker/core/rows/assignment';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { firstRow } from '../../store/first-row';
import { assignments, assignmentStarts } from '../../store/homework-tables';
import { sheets } from '../../store/result-tables';
import { classes, enrollments, users } from '../../store/school-tables';
import type { Database } from '../../store/store';
import { summedTally, tallies } from '../../store/tally-tables';

export type AssignmentHeading = Omit<Assignment, 'questions'>;

const { questions, ...headingColumns } = getTableColumns(assignments);
export { headingColumns };

/** One assignment as it stands for one student. */
export interface AssignedWork {
  assignment: AssignmentHeading;
  subject: string;
  enrollmentId: string;
  startedAt: number | null;
  submittedAt: number | null;
  /** Whether it is still wanted of them. */
  isToDo: boolean;
  tally: Tally | null;
}

/** What is set for a student, and whatever else they have begun. The latest due comes first. */
export async function readAssignedWork(
  db: Database,
  studentId: string,
  assignmentId?: string,
): Promise<AssignedWork[]> {
  const places = await readPlaces(db, studentId);

  const rows = await db
    .select({
      assignment: headingColumns,
      enrollmentId: enrollments.id,
      startedAt: assignmentStarts.startedAt,
      submittedAt: sheets.submittedAt,
    })
    .from(enrollments)
    .innerJoin(assignments, eq(assignments.classId, enrollments.classId))
    .leftJoin(
      sheets,
      and(eq(sheets.activityId, assignments.id), eq(sheets.enrollmentId, enrollments.id)),
    )
    .leftJoin(
      assignmentStarts,
      and(
        eq(assignmentStarts.assignmentId, assignments.id),
        eq(assignmentStarts.enrollmentId, enrollments.id),
      ),
    )
    .where(
      and(
        eq(enrollments.studentId, studentId),
        assignmentId ? eq(assignments.id, assignmentId) : undefined,
      ),
    )
    // After a merge a student has two entries in a class. The first submitted counts.
    .orderBy(
      desc(assignments.dueAt),
      sql`${sheets.submittedAt} NULLS LAST`,
      sql`${assignmentStarts.startedAt} NULLS LAST`,
    );
  const scores = await readScores(db, [...places.keys()]);

  const work = rows.flatMap((row) => {
    const place = places.get(row.enrollmentId);
    if (!place) return [];
    const { entry } = places.get(place.entry.mergedIntoId ?? '') ?? place;
    const isSet = place.isCurrent && isSetFor(row.assignment, entry);
    if (!isSet && row.startedAt === null && row.submittedAt === null) return [];
    const tally = scores.get(row.assignment.id) ?? null;
    return { ...row, subject: place.subject, isToDo: isSet && row.submittedAt === null, tally };
  });
  return [...groupedBy(work, ({ assignment }) => assignment.id).values()].map(firstRow);
}

interface Place {
  entry: Enrollment;
  subject: string;
  /** False in an archived class, and in a school that the student has left. */
  isCurrent: boolean;
}

async function readPlaces(db: Database, studentId: string): Promise<Map<string, Place>> {
  const rows = await db
    .select({ entry: enrollments, taught: classes, schoolId: users.schoolId })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .leftJoin(classes, eq(classes.id, enrollments.classId))
    .where(eq(users.id, studentId));
  return new Map(
    rows.map(({ entry, taught, schoolId }) => {
      const isCurrent = taught?.schoolId === schoolId && taught.archivedAt === null;
      return [entry.id, { entry, subject: taught?.subject ?? '', isCurrent }];
    }),
  );
}

async function readScores(db: Database, enrollmentIds: string[]): Promise<Map<string, Tally>> {
  const rows = await db
    .select({ ...summedTally, activityId: tallies.activityId })
    .from(tallies)
    .where(and(inArray(tallies.pupilId, enrollmentIds), eq(tallies.kind, 'assignment')))
    .groupBy(tallies.pupilId, tallies.activityId);
  return new Map(rows.map((row) => [row.activityId, row]));
}

/** What can still be on time comes first, soonest first, so that old debts do not bury it. */
export function stillToDo(work: readonly AssignedWork[], now: number): AssignedWork[] {
  const isOverdue = (each: AssignedWork): boolean =>
    statusOf(each.assignment.dueAt, each, now) === 'overdue';
  const toDo = work
    .filter(({ isToDo }) => isToDo)
    .sort((a, b) => a.assignment.dueAt - b.assignment.dueAt);
  return [...toDo.filter((each) => !isOverdue(each)), ...toDo.filter(isOverdue).reverse()];
}
