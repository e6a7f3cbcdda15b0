import type { AccountDetails } from '@clicker/core/api/account';
import { eq } from 'drizzle-orm';
import { confirmPassword, type PasswordClaim } from '../auth/passwords';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { accounts } from '../tables/accounts';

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
  // Deleted, or lost in a restore. No password is left to check, and the phone may hold the only
  // copy of some work, so this answer makes it let its rows out without one.
  const exists = (await services.db.$count(accounts, eq(accounts.userId, claim.userId))) > 0;
  if (!exists) throw new HttpError('accountGone');

  await confirmPassword(services, claim);
  return readDetails(services.db, claim.userId);
}
