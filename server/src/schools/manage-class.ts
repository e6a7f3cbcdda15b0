import assert from 'node:assert';
import type { Class } from '@clicker/core/rows/class';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { Actor } from '../auth/actor';
import type { Transaction } from '../database/connect';
import type { Services } from '../services';
import { writeRows } from '../sync/write-rows';
import { classes, findTakenCodes } from '../tables/classes';
import { drawJoinCodes } from './join-codes';
import { requireOwnClass, requireOwnEntry } from './own-class';
import { lockRoster, writeEntries } from './roster';

export function changeClassCode({ db }: Services, teacher: Actor, classId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    const ownClass = await requireOwnClass(transaction, teacher, classId);
    const { schoolClass } = await lockRoster(transaction, ownClass);
    await redrawJoinCodes(transaction, schoolClass.schoolId, [schoolClass]);
  });
}

/** The caller has locked the school, and read its classes since. */
export async function redrawJoinCodes(
  transaction: Transaction,
  schoolId: string,
  schoolClasses: Class[],
): Promise<void> {
  const joinCodes = await drawJoinCodes(schoolClasses.length, (codes) =>
    findTakenCodes(transaction, codes),
  );
  const changed = schoolClasses.map((schoolClass, index): Class => {
    assert(joinCodes[index]);
    return { ...schoolClass, joinCode: joinCodes[index] };
  });
  await writeRows(transaction, classes, schoolId, changed);
}

/** Gives `change` all the entries of the class that holds this one, and stores what it returns. */
export function changeRoster(
  { db }: Services,
  teacher: Actor,
  enrollmentId: string,
  change: (entries: Enrollment[]) => Enrollment[],
): Promise<void> {
  return db.transaction(async (transaction) => {
    const { schoolClass } = await requireOwnEntry(transaction, teacher, enrollmentId);
    const roster = await lockRoster(transaction, schoolClass);
    await writeEntries(transaction, roster, change(roster.entries));
  });
}
