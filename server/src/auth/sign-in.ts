import type { SignIn } from '@clicker/core/accounts/credentials';
import type { User } from '@clicker/core/rows/user';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { accounts } from '../tables/accounts';
import { users } from '../tables/users';

export async function signIn({ db }: Services, { email, password }: SignIn): Promise<User> {
  const [account] = await db
    .select({ passwordHash: accounts.passwordHash, user: users })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.userId))
    .where(eq(accounts.email, email));

  if (!account) {
    // Hashing costs what verifying does, so the delay does not tell which of the two was wrong.
    await hash(password);
    throw new HttpError('wrongCredentials');
  }
  if (!(await verify(account.passwordHash, password))) throw new HttpError('wrongCredentials');
  return account.user;
}
