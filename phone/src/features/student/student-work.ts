import type { Class } from '@clicker/core/rows/class';
import { and, desc, eq, getTableColumns, isNull, min, sql } from 'drizzle-orm';
import type { Database } from '../../store/store';
import { classes, enrollments, sessions, sheets, users } from '../../store/tables';
import { isOnRoster } from '../roster/roster';

/** A session that a student has a sheet in. */
export interface Attendance {
  sessionId: string;
  /** The roster entry that the student's results are counted under. */
  enrollmentId: string;
}

export interface StudentWork {
  /** Those that the student is in now. */
  classes: Class[];
  /** Newest first, in any class that they have ever been in. */
  attended: Attendance[];
}

export async function readStudentWork(db: Database, studentId: string): Promise<StudentWork> {
  const isTheirs = eq(enrollments.studentId, studentId);
  const sessionId = sql<string>`coalesce(${sessions.firstSessionId}, ${sessions.id})`;
  const enrollmentId = sql<string>`coalesce(${enrollments.mergedIntoId}, ${enrollments.id})`;

  return {
    classes: await db
      .select(getTableColumns(classes))
      .from(enrollments)
      .innerJoin(users, eq(users.id, enrollments.studentId))
      .innerJoin(
        classes,
        and(eq(classes.id, enrollments.classId), eq(classes.schoolId, users.schoolId)),
      )
      .where(and(isTheirs, isOnRoster, isNull(classes.archivedAt)))
      .orderBy(classes.subject),
    attended: await db
      .select({ sessionId, enrollmentId })
      .from(enrollments)
      .innerJoin(sheets, eq(sheets.enrollmentId, enrollments.id))
      .innerJoin(sessions, eq(sessions.id, sheets.activityId))
      .where(and(isTheirs, isNull(sessions.deletedAt)))
      .groupBy(sessionId)
      .orderBy(desc(min(sessions.startedAt))),
  };
}
