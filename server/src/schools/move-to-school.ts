import type { User } from '@clicker/core/rows/user';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { homeScopeOf, takeVersions } from '../sync/scopes';
import { moveRows } from '../sync/write-rows';
import { certificates } from '../tables/certificates';
import { enrollments } from '../tables/enrollments';
import { flashcards } from '../tables/flashcards';
import { practiceSheets } from '../tables/practice-sheets';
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
  const { id } = student;
  const moved = { ...student, schoolId };
  const scopeId = homeScopeOf(moved);
  // Even within one school: new versions are what bring practice to the teacher of a new class.
  await moveRows(transaction, practiceSheets, eq(practiceSheets.studentId, id), scopeId);
  if (student.schoolId === schoolId) return student;

  const version = await takeVersions(transaction, scopeId, 1);
  await transaction
    .update(users)
    .set({ schoolId, scopeId, version, writerId: null })
    .where(eq(users.id, id));
  await moveRows(transaction, questionReports, eq(questionReports.reporterId, id), scopeId);
  await moveRows(transaction, flashcards, eq(flashcards.studentId, id), scopeId);
  await moveRows(transaction, certificates, eq(certificates.studentId, id), scopeId);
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
