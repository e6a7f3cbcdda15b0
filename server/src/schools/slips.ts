import assert from 'node:assert';
import type { Slip } from '@clicker/core/api/school';
import type { Class } from '@clicker/core/rows/class';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { User } from '@clicker/core/rows/user';
import { eq } from 'drizzle-orm';
import type { Actor } from '../auth/actor';
import { issueCodes, redeemCode } from '../codes/codes';
import type { Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { enrollments } from '../tables/enrollments';
import { merge } from './merges';
import { moveToSchool } from './move-to-school';
import { type EntryInClass, requireOwnClass } from './own-class';
import {
  awaitsAccount,
  entryOf,
  lockRoster,
  placeOf,
  readEntries,
  takesPupils,
  writeEntries,
} from './roster';

/** For one roster name, or for all. A name that has an account, or was removed, gets none. */
export async function issueSlips(
  { db, clock }: Services,
  teacher: Actor,
  { classId, enrollmentId }: { classId: string; enrollmentId?: string },
): Promise<Slip[]> {
  await requireOwnClass(db, teacher, classId);
  const entries = await readEntries(db, classId);
  const asked = enrollmentId === undefined ? entries : [entryOf(entries, enrollmentId)];
  const ids = asked.filter(awaitsAccount).map(({ id }) => id);

  const codes = await issueCodes(db, clock(), 'slip', ids);
  return ids.map((id, index) => {
    assert(codes[index]);
    return { ...codes[index], enrollmentId: id };
  });
}

/** Uses a slip up, and keeps its roster name free until the transaction ends. */
export async function redeemSlip(
  transaction: Transaction,
  now: number,
  code: string,
): Promise<EntryInClass> {
  const { subjectId } = await redeemCode(transaction, now, 'slip', code);
  const [named] = await transaction.select().from(enrollments).where(eq(enrollments.id, subjectId));
  assert(named, 'A roster entry keeps its row for good.');

  const itsClass = { id: named.classId, schoolId: named.scopeId };
  const { schoolClass, entries } = await lockRoster(transaction, itsClass);
  const enrollment = entryOf(entries, subjectId);
  if (!takesPupils(schoolClass) || !awaitsAccount(enrollment)) throw new HttpError('wrongCode');
  return { enrollment, schoolClass };
}

/** Gives a student the roster name of a redeemed slip, and gives the student as they then stand. */
export async function tieAccount(
  transaction: Transaction,
  student: User,
  enrollment: Enrollment,
  schoolClass: Class,
): Promise<User> {
  const roster = await lockRoster(transaction, schoolClass);
  const joined = placeOf(roster, student.id);
  // Someone with a roll number has their name on the roster already: this slip is a classmate's.
  if (joined && joined.rollNumber !== null) throw new HttpError('cannotMerge');

  const changed = joined
    ? merge(roster.entries, joined.id, enrollment.id)
    : [{ ...enrollment, studentId: student.id }];
  await writeEntries(transaction, roster, changed);
  return moveToSchool(transaction, student, schoolClass.schoolId);
}
