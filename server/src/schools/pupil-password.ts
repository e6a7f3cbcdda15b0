import { isOnRoster } from '@clicker/core/rows/enrollment';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../auth/actor';
import { setPassword } from '../auth/passwords';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { accounts } from '../tables/accounts';
import { users } from '../tables/users';
import { requireOwnEntry } from './own-class';
import { takesPupils } from './roster';

/**
 * Whoever sets a password can sign in with it. So the account has to be one that the school made,
 * of a pupil who is still in the school and in this teacher's class. Gives its username.
 */
export async function resetPupilPassword(
  services: Services,
  teacher: Actor,
  { enrollmentId, password }: { enrollmentId: string; password: string },
): Promise<string> {
  const { db } = services;
  const { enrollment, schoolClass } = await requireOwnEntry(db, teacher, enrollmentId);
  const { studentId } = enrollment;
  const isCurrent = isOnRoster(enrollment) && takesPupils(schoolClass);
  if (studentId === null || !isCurrent) throw new HttpError('forbidden');

  const [account] = await db
    .select({ username: accounts.username })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.userId))
    .where(
      and(
        eq(accounts.userId, studentId),
        eq(accounts.slipSchoolId, schoolClass.schoolId),
        eq(users.schoolId, schoolClass.schoolId),
      ),
    );
  if (!account?.username) throw new HttpError('forbidden');

  await setPassword(services, studentId, password);
  return account.username;
}
