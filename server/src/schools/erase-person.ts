import assert from 'node:assert';
import type { Class } from '@clicker/core/rows/class';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { User } from '@clicker/core/rows/user';
import { eq } from 'drizzle-orm';
import { revokeCodes } from '../codes/codes';
import type { Transaction } from '../database/connect';
import { erasePicturesOf } from '../pictures/remove-pictures';
import { lockAccounts, lockScopes } from '../sync/locks';
import { readRow, readRows } from '../sync/read-rows';
import { homeScopeOf } from '../sync/scopes';
import { writeRows } from '../sync/write-rows';
import { classes, classRules } from '../tables/classes';
import { enrollments } from '../tables/enrollments';
import { notifications } from '../tables/notifications';
import { isLinkOf, parentLinks } from '../tables/parent-links';
import { userRules, users } from '../tables/users';
import { findSchoolsOf } from './move-to-school';
import { OWN_ROWS } from './own-rows';

/** The row itself stays, since classes and sessions name it, and has to remain a valid user. */
const NO_DETAILS = {
  name: '–',
  language: 'und',
  grade: null,
  board: null,
  secondResponse: false,
  showIdk: false,
  pro: false,
} satisfies Partial<User>;

/** Erases what is a person's own. Classes, roster entries and class work stay with the school. */
export async function eraseRowsOf(
  transaction: Transaction,
  now: number,
  userId: string,
): Promise<void> {
  // First, because whoever is redeeming one of these codes will want the account's lock next.
  await revokeCodes(transaction, [userId]);
  await lockAccounts(transaction, [userId]);
  const user = await readRow(transaction, userRules, userId);
  assert(user, 'A user keeps their row for good.');

  // No tombstones: rows leave a relative's phone with its reach, and a teacher's with the roster.
  await transaction.delete(parentLinks).where(isLinkOf(userId));
  for (const { table, ownerId } of OWN_ROWS)
    await transaction.delete(table).where(eq(ownerId, userId));
  await transaction.delete(notifications).where(eq(notifications.parentId, userId));
  await erasePicturesOf(transaction, userId);

  await lockScopes(transaction, [homeScopeOf(user), ...(await findSchoolsOf(transaction, user))]);
  await untieEntries(transaction, user);
  await closeClasses(transaction, user);
  const erased: User = { ...user, ...NO_DETAILS, deletedAt: now };
  await writeRows(transaction, users, homeScopeOf(user), [erased]);
}

async function untieEntries(transaction: Transaction, student: User): Promise<void> {
  const isTied = eq(enrollments.studentId, student.id);
  for (const entry of await transaction.select().from(enrollments).where(isTied)) {
    const untied: Enrollment = { ...entry, studentId: null };
    await writeRows(transaction, enrollments, entry.scopeId, [untied]);
  }
}

async function closeClasses(transaction: Transaction, teacher: User): Promise<void> {
  const taught = await readRows(transaction, classRules, eq(classes.teacherId, teacher.id));
  const closed = taught.map((schoolClass): Class => ({ ...schoolClass, joinCode: null }));
  await writeRows(transaction, classes, homeScopeOf(teacher), closed);
}
