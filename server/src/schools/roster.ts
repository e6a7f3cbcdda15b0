import assert from 'node:assert';
import type { Class } from '@clicker/core/rows/class';
import { type Enrollment, isOnRoster, MAX_ROSTER_SIZE } from '@clicker/core/rows/enrollment';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import { noteActivitiesOfPupils } from '../results/changed-activities';
import { lockScopes } from '../sync/locks';
import { readRow, readRows } from '../sync/read-rows';
import { writeRows } from '../sync/write-rows';
import { classRules } from '../tables/classes';
import { enrollmentRules, enrollments } from '../tables/enrollments';
import { passAccountsOn, withoutInheritedAccounts } from './inherited-accounts';

/** A class and its entries, which nobody else can change until the transaction ends. */
export interface Roster {
  schoolClass: Class;
  /** Removed and merged ones too. Inherited accounts are left out: `writeEntries` sees to them. */
  entries: Enrollment[];
}

export function readEntries(db: Database, classId: string): Promise<Enrollment[]> {
  return readRows(db, enrollmentRules, eq(enrollments.classId, classId));
}

/** Reads the class again, since it may have changed while this waited for the lock. */
export async function lockRoster(
  transaction: Transaction,
  { id, schoolId }: Pick<Class, 'id' | 'schoolId'>,
): Promise<Roster> {
  await lockScopes(transaction, [schoolId]);
  const schoolClass = await readRow(transaction, classRules, id);
  assert(schoolClass, 'A class keeps its row for good.');
  const stored = await readEntries(transaction, id);
  return { schoolClass, entries: await withoutInheritedAccounts(transaction, stored) };
}

/** Adds or replaces entries, unless that would overfill the class. */
export async function writeEntries(
  transaction: Transaction,
  { schoolClass, entries }: Roster,
  changed: Enrollment[],
): Promise<void> {
  const unchanged = entries.filter((entry) => !changed.some(({ id }) => id === entry.id));
  const size = [...unchanged, ...changed].filter(isOnRoster).length;
  if (size > MAX_ROSTER_SIZE) throw new HttpError('classFull');

  const inheriting = await passAccountsOn(transaction, changed, unchanged);
  await writeRows(transaction, enrollments, schoolClass.schoolId, [...changed, ...inheriting]);

  const mergedBefore = new Map(entries.map(({ id, mergedIntoId }) => [id, mergedIntoId]));
  const remerged = changed.filter(
    ({ id, mergedIntoId }) => mergedIntoId !== (mergedBefore.get(id) ?? null),
  );
  await noteActivitiesOfPupils(
    transaction,
    remerged.map(({ id }) => id),
  );
}

export function entryOf(entries: Enrollment[], enrollmentId: string): Enrollment {
  const found = entries.find((entry) => entry.id === enrollmentId);
  if (!found) throw new HttpError('forbidden');
  return found;
}

/** The entry by which a student is in the class now. */
export function placeOf({ entries }: Roster, studentId: string): Enrollment | undefined {
  return entries.find((entry) => entry.studentId === studentId && isOnRoster(entry));
}

/** A class has no code once its teacher's account is erased. */
export function takesPupils({ deletedAt, archivedAt, joinCode }: Class): boolean {
  return deletedAt === null && archivedAt === null && joinCode !== null;
}

export function awaitsAccount(entry: Enrollment): boolean {
  return isOnRoster(entry) && entry.studentId === null;
}
