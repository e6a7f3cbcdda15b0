import { STAFF_ROLES } from '@clicker/core/rows/user';
import { and, eq } from 'drizzle-orm';
import { type Actor, loadActor } from '../auth/actor';
import { restartPulls } from '../auth/restart-pulls';
import { redeemCode, revokeCodes } from '../codes/codes';
import type { Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { lockAccounts, lockScopes } from '../sync/locks';
import { readRow, readRows } from '../sync/read-rows';
import { classes, classRules } from '../tables/classes';
import { enrollments } from '../tables/enrollments';
import { syncTimes } from '../tables/sync-times';
import { userRules, users } from '../tables/users';
import { giveClass } from './hand-over';
import { redrawJoinCodes } from './manage-class';
import { moveToSchool } from './move-to-school';

/** They keep their account and their library. The principal holds their classes until a handover. */
export function removeFromStaff(
  { db, clock }: Services,
  principal: Actor,
  userId: string,
): Promise<void> {
  const { schoolId } = principal;
  if (schoolId === null || userId === principal.id) throw new HttpError('forbidden');

  return db.transaction(async (transaction) => {
    // Before any lock, because whoever is redeeming a code will want those next.
    await revokeCodesKnownTo(transaction, schoolId, userId);
    // Each principal's phone holds the row of the person who is leaving.
    const isPrincipal = and(eq(users.scopeId, schoolId), eq(users.role, 'principal'));
    const principals = await readRows(transaction, userRules, isPrincipal);
    const affectedIds = [userId, ...principals.map(({ id }) => id)];
    await lockAccounts(transaction, affectedIds);
    await lockScopes(transaction, [schoolId, userId]);

    const member = await readRow(transaction, userRules, userId);
    const isColleague =
      member?.schoolId === schoolId && STAFF_ROLES.some((role) => role === member.role);
    // Of two principals who remove each other at once, one stays.
    const isStillPrincipal = (await loadActor(transaction, principal.id)).schoolId === schoolId;
    if (!isColleague || !isStillPrincipal) throw new HttpError('forbidden');

    for (const taught of await readRows(transaction, classRules, eq(classes.teacherId, userId))) {
      const held = await giveClass(transaction, clock(), taught, principal.id);
      await redrawJoinCodes(transaction, schoolId, [held]);
    }
    await transaction.delete(syncTimes).where(eq(syncTimes.id, userId));
    await moveToSchool(transaction, member, null);
    await restartPulls(transaction, affectedIds);
  });
}

async function revokeCodesKnownTo(
  transaction: Transaction,
  schoolId: string,
  userId: string,
): Promise<void> {
  const entries = await transaction
    .select({ id: enrollments.id })
    .from(enrollments)
    .innerJoin(classes, eq(classes.id, enrollments.classId))
    .where(and(eq(classes.teacherId, userId), eq(classes.schoolId, schoolId)));
  await revokeCodes(
    transaction,
    entries.map(({ id }) => id),
    'slip',
  );
  await revokeCodes(transaction, [schoolId], 'invitation');
}

export function joinStaff({ db, clock }: Services, { id }: Actor, code: string): Promise<void> {
  return db.transaction(async (transaction) => {
    const { subjectId: schoolId, role } = await redeemCode(
      transaction,
      clock(),
      'invitation',
      code,
    );
    await lockAccounts(transaction, [id]);
    const user = await readRow(transaction, userRules, id);
    if (user?.schoolId !== null) throw new HttpError('forbidden');
    if (user.role !== role) throw new HttpError('wrongCode');

    await moveToSchool(transaction, user, schoolId);
    await restartPulls(transaction, [id]);
  });
}
