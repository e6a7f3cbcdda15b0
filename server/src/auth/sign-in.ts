import type { SignedIn, SignIn } from '@clicker/core/accounts/credentials';
import { verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { HttpError } from '../http/errors';
import type { Call } from '../http/serve';
import { limitGuessing } from '../limits/guessing';
import type { Services } from '../services';
import { accounts } from '../tables/accounts';
import { findAccount, type FoundAccount } from './find-account';
import { withTokens } from './tokens';

export async function signIn(
  services: Services,
  { body, address }: Call<SignIn>,
): Promise<SignedIn> {
  const login = 'email' in body ? body.email : body.username;
  const { user, passwordHash } = await limitGuessing(
    services,
    { kind: 'password', address, subject: login },
    () => checkCredentials(services, login, body.password),
  );

  return services.db.transaction(async (transaction) => {
    // Verifying is slow. A sign-in must not outlive a change of password made meanwhile.
    const [unchanged] = await transaction
      .select({ userId: accounts.userId })
      .from(accounts)
      .where(and(eq(accounts.userId, user.id), eq(accounts.passwordHash, passwordHash)))
      .for('share');
    if (!unchanged) throw new HttpError('wrongCredentials');
    return withTokens({ ...services, db: transaction }, user);
  });
}

async function checkCredentials(
  { db, hashPassword }: Services,
  login: string,
  password: string,
): Promise<FoundAccount> {
  const account = await findAccount(db, login);
  if (!account) {
    // Hashing costs what verifying does, so the delay does not tell which of the two was wrong.
    await hashPassword(password);
    throw new HttpError('wrongCredentials');
  }
  if (!(await verify(account.passwordHash, password))) throw new HttpError('wrongCredentials');
  return account;
}
