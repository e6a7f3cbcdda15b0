import type { User } from '@clicker/core/rows/user';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { homeScopeOf, takeVersions } from '../sync/scopes';
import { writeRows } from '../sync/write-rows';
import { enrollments } from '../tables/enrollments';
import { questionReports } from '../tables/question-reports';
import { users } from '../tables/users';

/**
 * A student has one school at a time, and their own rows are in its scope. The one that they leave
 * needs no lock: it gets no new version, and the caller's lock on the account keeps pushes out.
 */
export async function moveToSchool(
  transaction: Transaction,
  student: User,
  schoolId: User['schoolId'],
): Promise<User> {
  if (student.schoolId === schoolId) return student;

  const moved = { ...student, schoolId };
  const scopeId = homeScopeOf(moved);
  const version = await takeVersions(transaction, scopeId, 1);
  await transaction
    .update(users)
    .set({ schoolId, scopeId, version, writerId: null })
    .where(eq(users.id, student.id));
  await moveReports(transaction, student, scopeId);
  return moved;
}

/** `writeRows` takes no row from another scope, so they are removed from the old one first. */
async function moveReports(
  transaction: Transaction,
  student: User,
  scopeId: string,
): Promise<void> {
  const isOwn = eq(questionReports.reporterId, student.id);
  const reports = await transaction.delete(questionReports).where(isOwn).returning();
  await writeRows(transaction, questionReports, scopeId, reports);
}

/** The ids of the schools in which a student has entries. */
export async function findSchoolsOf(transaction: Transaction, student: User): Promise<string[]> {
  const found = await transaction
    .selectDistinct({ scopeId: enrollments.scopeId })
    .from(enrollments)
    .where(eq(enrollments.studentId, student.id));
  return found.map(({ scopeId }) => scopeId);
}
