import type { Class } from '@clicker/core/rows/class';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import { readRow } from '../sync/read-rows';
import { classRules } from '../tables/classes';
import { enrollmentRules } from '../tables/enrollments';

export interface EntryInClass {
  enrollment: Enrollment;
  schoolClass: Class;
}

/** An id that does not exist is refused just as someone else's is. */
export async function requireOwnClass(
  db: Database,
  teacher: Actor,
  classId: string,
): Promise<Class> {
  const schoolClass = await readRow(db, classRules, classId);
  if (schoolClass?.teacherId !== teacher.id) throw new HttpError('forbidden');
  return schoolClass;
}

export async function requireOwnEntry(
  db: Database,
  teacher: Actor,
  enrollmentId: string,
): Promise<EntryInClass> {
  const enrollment = await readRow(db, enrollmentRules, enrollmentId);
  if (!enrollment) throw new HttpError('forbidden');
  return { enrollment, schoolClass: await requireOwnClass(db, teacher, enrollment.classId) };
}
