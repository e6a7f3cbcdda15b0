import { and, eq, isNotNull, isNull, ne, notInArray } from 'drizzle-orm';
import { practiceSheets } from '../store/practice-tables';
import { classes, enrollments, isOnRoster, users } from '../store/school-tables';
import type { Database } from '../store/store';

/**
 * A teacher's pull does not restart when a pupil leaves, so nothing else would take that pupil's
 * practice off the phone. A parent's children are in `users`, and so theirs stays.
 */
export async function forgetFormerPupils(db: Database, userId: string): Promise<void> {
  const { studentId } = enrollments;
  const pupils = db
    .select({ studentId })
    .from(enrollments)
    .innerJoin(classes, and(eq(classes.id, enrollments.classId), isNull(classes.archivedAt)))
    .where(and(isNotNull(studentId), isOnRoster));
  const family = db.select({ id: users.id }).from(users);
  await db
    .delete(practiceSheets)
    .where(
      and(
        ne(practiceSheets.studentId, userId),
        notInArray(practiceSheets.studentId, pupils),
        notInArray(practiceSheets.studentId, family),
      ),
    );
}
