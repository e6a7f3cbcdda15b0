import { randomUUID } from 'node:crypto';
import { CODE_SHAPES } from '@clicker/core/accounts/codes';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { User } from '@clicker/core/rows/user';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import { lockAccounts } from '../sync/locks';
import { readRow, readRows } from '../sync/read-rows';
import { classes, classRules } from '../tables/classes';
import { userRules } from '../tables/users';
import { moveToSchool } from './move-to-school';
import { lockRoster, placeOf, takesPupils, writeEntries } from './roster';
import { redeemSlip, tieAccount } from './slips';

/** A pupil types either kind into the same field. */
export function kindOfJoinCode(code: string): 'class' | 'slip' {
  return code.length === CODE_SHAPES.slip.length ? 'slip' : 'class';
}

/** Joins by a class's code or a slip's, and gives the student as they then stand. */
export async function joinClass(
  transaction: Transaction,
  now: number,
  { id }: Pick<User, 'id'>,
  code: string,
): Promise<User> {
  await lockAccounts(transaction, [id]);
  const student = await readRow(transaction, userRules, id);
  if (student?.deletedAt !== null) throw new HttpError('signInNeeded');

  if (kindOfJoinCode(code) === 'class') return joinByClassCode(transaction, now, student, code);
  const { enrollment, schoolClass } = await redeemSlip(transaction, now, code);
  return tieAccount(transaction, student, enrollment, schoolClass);
}

async function joinByClassCode(
  transaction: Transaction,
  now: number,
  student: User,
  code: string,
): Promise<User> {
  const [found] = await readRows(transaction, classRules, eq(classes.joinCode, code));
  if (!found) throw new HttpError('wrongCode');

  const roster = await lockRoster(transaction, found);
  const { schoolClass } = roster;
  if (schoolClass.joinCode !== code || !takesPupils(schoolClass)) throw new HttpError('wrongCode');

  const isInClass = placeOf(roster, student.id) !== undefined;
  if (isInClass && student.schoolId === schoolClass.schoolId) return student;
  if (!isInClass) {
    const entry: Enrollment = {
      id: randomUUID(),
      updatedAt: now,
      deletedAt: null,
      rosterName: student.name,
      rollNumber: null,
      classId: schoolClass.id,
      studentId: student.id,
      mergedIntoId: null,
      clickerId: null,
      joinedAt: now,
    };
    await writeEntries(transaction, roster, [entry]);
  }
  return moveToSchool(transaction, student, schoolClass.schoolId);
}
