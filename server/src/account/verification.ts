import { eq } from 'drizzle-orm';
import { redeemCode } from '../codes/codes';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import type { SignedInCall } from '../http/serve';
import { limitGuessing } from '../limits/guessing';
import { limitRate } from '../limits/rate';
import { queueCodeMail } from '../mail/code-mail';
import type { Services } from '../services';
import { accounts } from '../tables/accounts';
import { readDetails } from './details';

export async function sendVerification(
  services: Services,
  { actor, address }: SignedInCall<unknown>,
): Promise<void> {
  const { email, emailVerified } = await readDetails(services.db, actor.id);
  if (email === null) throw new HttpError('forbidden', 'This account has no email');
  if (emailVerified) return;

  await limitRate(services, { kind: 'mail', address, subject: email });
  await queueCodeMail(services.db, { kind: 'verification', userId: actor.id });
}

export function verifyEmail(
  services: Services,
  { actor, body, address }: SignedInCall<{ code: string }>,
): Promise<void> {
  return limitGuessing(services, { kind: 'verification', address, subject: actor.id }, () =>
    services.db.transaction(async (transaction) => {
      const now = services.clock();
      await redeemCode(transaction, now, 'verification', body.code, actor.id);
      await markEmailVerified(transaction, now, actor.id);
    }),
  );
}

export async function markEmailVerified(db: Database, now: number, userId: string): Promise<void> {
  await db.update(accounts).set({ emailVerifiedAt: now }).where(eq(accounts.userId, userId));
}
