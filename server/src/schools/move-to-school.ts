import type { User } from '@clicker/core/rows/user';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { homeScopeOf, takeVersions } from '../sync/scopes';
import { moveRows } from '../sync/write-rows';
import { enrollments } from '../tables/enrollments';
import { practiceSheets } from '../tables/practice-sheets';
import { users } from '../tables/users';
import { OWN_ROWS } from './own-rows';

/**
 * A person has one school at a time, and their own rows are in its scope. The one that they leave
 * needs no lock: it gets no new version, and the caller's lock on the account keeps pushes out.
 */
export async function moveToSchool(
  transaction: Transaction,
  user: User,
  schoolId: User['schoolId'],
): Promise<User> {
  const { id } = user;
  const moved = { ...user, schoolId };
  const scopeId = homeScopeOf(moved);
  if (user.schoolId === schoolId) {
    // New versions are what bring a student's practice to the teacher of a further class.
    await moveRows(transaction, practiceSheets, eq(practiceSheets.studentId, id), scopeId);
    return user;
  }

  const version = await takeVersions(transaction, scopeId, 1);
  await transaction
    .update(users)
    .set({ schoolId, scopeId, version, writerId: null })
    .where(eq(users.id, id));
  for (const { table, ownerId } of OWN_ROWS)
    await moveRows(transaction, table, eq(ownerId, id), scopeId);
  return moved;
}

/** The ids of the schools in which a student has entries. */
export async function findSchoolsOf(transaction: Transaction, student: User): Promise<string[]> {
  const found = await transaction
    .selectDistinct({ scopeId: enrollments.scopeId })
    .from(enrollments)
    .where(eq(enrollments.studentId, student.id));
  return found.map(({ scopeId }) => scopeId);
}
