import type { Class } from '@clicker/core/rows/class';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { sessions, sheets } from '../../store/result-tables';
import { classes, enrollments, isOnRoster, users } from '../../store/school-tables';
import type { Database } from '../../store/store';
import { type AssignedWork, readAssignedWork } from '../homework/assigned-work';

/** A session that a student has a sheet in. */
export interface Attendance {
  sessionId: string;
  /** The roster entry that the student's results are counted under. */
  enrollmentId: string;
}

export type Result = { id: string; at: number } & (Attendance | { work: AssignedWork });

export interface StudentWork {
  classes: Class[];
  /** Newest first, in any class that they have ever been in. */
  results: Result[];
}

export async function readStudentWork(db: Database, studentId: string): Promise<StudentWork> {
  const handedIn = (await readAssignedWork(db, studentId)).flatMap((work) =>
    work.submittedAt === null ? [] : { id: work.assignment.id, at: work.submittedAt, work },
  );
  const results = [...handedIn, ...(await readAttended(db, studentId))];
  return {
    classes: await readOwnClasses(db, studentId),
    results: results.sort((a, b) => b.at - a.at),
  };
}

/** Those that the student is in now. */
export function readOwnClasses(db: Database, studentId: string): Promise<Class[]> {
  return db
    .select(getTableColumns(classes))
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .innerJoin(
      classes,
      and(eq(classes.id, enrollments.classId), eq(classes.schoolId, users.schoolId)),
    )
    .where(and(eq(enrollments.studentId, studentId), isOnRoster, isNull(classes.archivedAt)))
    .orderBy(classes.subject);
}

function readAttended(db: Database, studentId: string): Promise<Result[]> {
  const sessionId = sql<string>`coalesce(${sessions.firstSessionId}, ${sessions.id})`;
  const enrollmentId = sql<string>`coalesce(${enrollments.mergedIntoId}, ${enrollments.id})`;
  return db
    .select({ id: sessionId, at: sql<number>`min(${sessions.startedAt})`, sessionId, enrollmentId })
    .from(enrollments)
    .innerJoin(sheets, eq(sheets.enrollmentId, enrollments.id))
    .innerJoin(sessions, eq(sessions.id, sheets.activityId))
    .where(and(eq(enrollments.studentId, studentId), isNull(sessions.deletedAt)))
    .groupBy(sessionId);
}
