import type { User } from '@clicker/core/rows/user';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { takeVersions } from '../sync/scopes';
import { users } from '../tables/users';

/**
 * A student has one school at a time, and their own row is in its scope. The scope that they leave
 * needs no lock: it gets no new version, and the caller's lock on the account keeps pushes out.
 */
export async function moveToSchool(
  transaction: Transaction,
  student: User,
  schoolId: string,
): Promise<User> {
  if (student.schoolId === schoolId) return student;

  const version = await takeVersions(transaction, schoolId, 1);
  await transaction
    .update(users)
    .set({ schoolId, scopeId: schoolId, version, writerId: null })
    .where(eq(users.id, student.id));
  return { ...student, schoolId };
}
