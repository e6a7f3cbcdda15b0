import type { SignedIn } from '@clicker/core/accounts/credentials';
import type { authEndpoints } from '@clicker/core/api/auth';
import type { z } from 'zod';
import { markEmailVerified } from '../account/verification';
import { redeemCode } from '../codes/codes';
import { HttpError } from '../http/errors';
import type { Call } from '../http/serve';
import { limitGuessing } from '../limits/guessing';
import { limitRate } from '../limits/rate';
import { queueCodeMail } from '../mail/code-mail';
import type { Services } from '../services';
import { findAccount } from './find-account';
import { setPassword } from './passwords';
import { withTokens } from './tokens';

type PasswordReset = z.infer<typeof authEndpoints.resetPassword.body>;

/** An email with no account is limited and answered like any other. */
export async function sendResetCode(
  services: Services,
  { body: { email }, address }: Call<Pick<PasswordReset, 'email'>>,
): Promise<void> {
  await limitRate(services, { kind: 'mail', address, subject: email });
  const account = await findAccount(services.db, email);
  if (account) await queueCodeMail(services.db, { kind: 'passwordReset', userId: account.user.id });
}

export function resetPassword(
  services: Services,
  { body: { email, code, password }, address }: Call<PasswordReset>,
): Promise<SignedIn> {
  return limitGuessing(services, { kind: 'passwordReset', address, subject: email }, () =>
    services.db.transaction(async (transaction) => {
      const account = await findAccount(transaction, email);
      if (!account) throw new HttpError('wrongCode');

      const { user } = account;
      const now = services.clock();
      await redeemCode(transaction, now, 'passwordReset', code, user.id);
      await setPassword({ ...services, db: transaction }, user.id, password);
      // The code came by mail, which is all that a verification shows.
      await markEmailVerified(transaction, now, user.id);
      return withTokens({ ...services, db: transaction }, user);
    }),
  );
}
