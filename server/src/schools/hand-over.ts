import type { Class } from '@clicker/core/rows/class';
import type { Actor } from '../auth/actor';
import { restartPulls } from '../auth/restart-pulls';
import type { Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { lockAccounts, lockScopes } from '../sync/locks';
import { readRow } from '../sync/read-rows';
import { writeRows } from '../sync/write-rows';
import { classes, classRules, formerTeachers } from '../tables/classes';
import { userRules } from '../tables/users';
import { redrawJoinCodes } from './manage-class';

export function handOver(
  { db, clock }: Services,
  principal: Actor,
  { classId, teacherId }: { classId: string; teacherId: string },
): Promise<void> {
  return db.transaction(async (transaction) => {
    const seen = await readRow(transaction, classRules, classId);
    if (!seen || seen.schoolId !== principal.schoolId) throw new HttpError('forbidden');
    await lockAccounts(transaction, [seen.teacherId, teacherId]);
    await lockScopes(transaction, [seen.schoolId]);

    const teacher = await readRow(transaction, userRules, teacherId);
    const isOnStaff = teacher?.schoolId === seen.schoolId && teacher.deletedAt === null;
    if (!isOnStaff || teacher.role !== 'teacher') throw new HttpError('forbidden');

    const schoolClass = await readRow(transaction, classRules, classId);
    if (schoolClass?.teacherId === teacherId) return;
    // Another principal handed it on while this waited for the locks.
    if (schoolClass?.teacherId !== seen.teacherId) throw new HttpError('forbidden');

    const given = await giveClass(transaction, clock(), schoolClass, teacherId);
    // A class loses its code when its teacher's account is erased.
    if (given.joinCode === null) await redrawJoinCodes(transaction, given.schoolId, [given]);
    await restartPulls(transaction, [seen.teacherId, teacherId]);
  });
}

/** The caller has locked the school, and restarts the pulls of the teachers. */
export async function giveClass(
  transaction: Transaction,
  now: number,
  schoolClass: Class,
  teacherId: string,
): Promise<Class> {
  await transaction
    .insert(formerTeachers)
    .values({ teacherId: schoolClass.teacherId, classId: schoolClass.id, until: now })
    .onConflictDoUpdate({
      target: [formerTeachers.teacherId, formerTeachers.classId],
      set: { until: now },
    });

  const given = { ...schoolClass, teacherId };
  await writeRows(transaction, classes, given.schoolId, [given]);
  return given;
}
