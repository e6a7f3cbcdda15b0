import { type User, userSchema } from '@clicker/core/rows/user';
import { eq, or } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { accounts } from '../tables/accounts';
import { users } from '../tables/users';

export interface FoundAccount {
  user: User;
  passwordHash: string;
}

/** `login` is an email or a username. Only an email has an "@", so at most one account matches. */
export async function findAccount(db: Database, login: string): Promise<FoundAccount | null> {
  const [found] = await db
    .select({ passwordHash: accounts.passwordHash, user: users })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.userId))
    .where(or(eq(accounts.email, login), eq(accounts.username, login)));
  // Parsing drops the columns that never leave the server.
  return found ? { ...found, user: userSchema.parse(found.user) } : null;
}
