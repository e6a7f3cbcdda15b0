import { MINUTE } from '@clicker/core/durations';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Services } from '../services';
import { assignmentStarts } from '../tables/assignment-starts';
import { assignments } from '../tables/assignments';
import { enrollments } from '../tables/enrollments';
import { sheets } from '../tables/sheets';

/** The phone that runs a test closes the tutor itself. This closes it on the pupil's other phones. */
export async function isSittingTest({ db, clock }: Services, studentId: string): Promise<boolean> {
  // Unlike `startedAt`, the row's stamp is by the server's clock.
  const { assignmentId, enrollmentId, updatedAt } = assignmentStarts;
  const running = await db
    .select({ assignmentId })
    .from(assignmentStarts)
    .innerJoin(enrollments, eq(enrollments.id, enrollmentId))
    .innerJoin(assignments, eq(assignments.id, assignmentId))
    .leftJoin(
      sheets,
      and(eq(sheets.activityId, assignmentId), eq(sheets.enrollmentId, enrollmentId)),
    )
    .where(
      and(
        eq(enrollments.studentId, studentId),
        isNull(sheets.id),
        isNull(assignments.withdrawnAt),
        sql`${updatedAt} + ${assignments.durationMin} * ${MINUTE} > ${clock()}`,
      ),
    );
  return running.length > 0;
}
