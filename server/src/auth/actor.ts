import type { User } from '@clicker/core/rows/user';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import { accounts } from '../tables/accounts';
import { users } from '../tables/users';

/** The user behind a request. */
export interface Actor extends Pick<User, 'id' | 'role' | 'schoolId'> {
  accessVersion: number;
}

/** Read for each request rather than kept in the token, so a change of access holds at once. */
export async function loadActor(db: Database, userId: string): Promise<Actor> {
  const [actor] = await db
    .select({
      id: users.id,
      role: users.role,
      schoolId: users.schoolId,
      accessVersion: accounts.accessVersion,
    })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.userId))
    .where(eq(accounts.userId, userId));
  if (!actor) throw new HttpError('signInNeeded');
  return actor;
}
