import assert from 'node:assert';
import { isOnRoster } from '@clicker/core/rows/enrollment';
import type { User } from '@clicker/core/rows/user';
import { desc, eq } from 'drizzle-orm';
import type { Actor } from '../auth/actor';
import type { Transaction } from '../database/connect';
import type { Services } from '../services';
import { lockAccounts, lockScopes } from '../sync/locks';
import { readRow } from '../sync/read-rows';
import { enrollments } from '../tables/enrollments';
import { userRules } from '../tables/users';
import { untie } from './merges';
import { findSchoolsOf, moveToSchool } from './move-to-school';
import { requireOwnEntry } from './own-class';
import { entryOf, lockRoster, writeEntries } from './roster';

/** Also takes back the change of school that came with the entry. */
export function untieAccount(
  { db }: Services,
  teacher: Actor,
  enrollmentId: string,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const { enrollment, schoolClass } = await requireOwnEntry(transaction, teacher, enrollmentId);
    const { studentId } = enrollment;
    if (studentId === null) return;

    await lockAccounts(transaction, [studentId]);
    const student = await readRow(transaction, userRules, studentId);
    assert(student, 'A user keeps their row for good.');
    const schoolIds = await findSchoolsOf(transaction, student);
    await lockScopes(transaction, [studentId, schoolClass.schoolId, ...schoolIds]);

    const roster = await lockRoster(transaction, schoolClass);
    // The account may have lost the entry while this waited for the locks.
    if (entryOf(roster.entries, enrollmentId).studentId !== studentId) return;

    await writeEntries(transaction, roster, untie(roster.entries, enrollmentId));
    await moveToSchool(transaction, student, await findRemainingSchool(transaction, student));
  });
}

/** Nothing records when an entry was tied, so among other schools the latest edit decides. */
async function findRemainingSchool(
  transaction: Transaction,
  student: User,
): Promise<User['schoolId']> {
  const entries = await transaction
    .select()
    .from(enrollments)
    .where(eq(enrollments.studentId, student.id))
    .orderBy(desc(enrollments.updatedAt));
  const places = entries.filter(isOnRoster);
  const place = places.find(({ scopeId }) => scopeId === student.schoolId) ?? places[0];
  return place?.scopeId ?? null;
}
