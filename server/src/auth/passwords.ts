import { verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { revokeCodes } from '../codes/codes';
import { HttpError } from '../http/errors';
import { limitGuessing } from '../limits/guessing';
import type { Services } from '../services';
import { accounts } from '../tables/accounts';
import { refreshTokens } from '../tables/refresh-tokens';

/** Also closes every other way in: the user's sign-ins, and a reset code still in the mail. */
export async function setPassword(
  { db, hashPassword }: Services,
  userId: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction(async (transaction) => {
    await revokeCodes(transaction, [userId], 'passwordReset');
    await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.userId, userId));
    await transaction.delete(refreshTokens).where(eq(refreshTokens.userId, userId));
  });
}

export interface PasswordClaim {
  userId: string;
  password: string;
  address: string;
}

/** Guards what someone who has merely picked up a signed-in phone must not do. */
export async function confirmPassword(
  services: Services,
  { userId, password, address }: PasswordClaim,
): Promise<void> {
  await limitGuessing(services, { kind: 'password', address, subject: userId }, async () => {
    const [account] = await services.db.select().from(accounts).where(eq(accounts.userId, userId));
    const isRight = account !== undefined && (await verify(account.passwordHash, password));
    if (!isRight) throw new HttpError('wrongPassword');
  });
}
