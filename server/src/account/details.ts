import type { AccountDetails } from '@clicker/core/api/account';
import { eq } from 'drizzle-orm';
import { confirmPassword, type PasswordClaim } from '../auth/passwords';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { accounts } from '../tables/accounts';
import { users } from '../tables/users';

export async function readDetails(db: Database, userId: string): Promise<AccountDetails> {
  const [account] = await db.select().from(accounts).where(eq(accounts.userId, userId));
  if (!account) throw new HttpError('signInNeeded');
  const { email, emailVerifiedAt, username } = account;
  return { email, emailVerified: emailVerifiedAt !== null, username };
}

export async function exportDetails(
  services: Services,
  claim: PasswordClaim,
): Promise<AccountDetails> {
  // A phone told "gone" lets its rows out with no password. Deletion leaves an emptied user row,
  // so only an account that a restore has lost gets that answer.
  const isKnown = (await services.db.$count(users, eq(users.id, claim.userId))) > 0;
  if (!isKnown) throw new HttpError('accountGone');

  await confirmPassword(services, claim);
  return readDetails(services.db, claim.userId);
}
