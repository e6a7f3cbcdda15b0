import type { User } from '@clicker/core/rows/user';
import { findAccount } from '../auth/find-account';
import type { Database } from '../database/connect';
import { lockAccounts, lockScopes } from '../sync/locks';
import { homeScopeOf } from '../sync/scopes';
import { writeRows } from '../sync/write-rows';
import { users } from '../tables/users';
import { AdminError } from './admin-error';

export function setPro(db: Database, login: string, pro: boolean): Promise<string> {
  return db.transaction(async (transaction) => {
    // The whole row is written back, so it is read again under each lock: the first stops the user
    // changing schools, and the second stops a push from changing the row.
    const readUser = (): Promise<User> => requireUser(transaction, login);
    await lockAccounts(transaction, [(await readUser()).id]);
    await lockScopes(transaction, [homeScopeOf(await readUser())]);
    const user = await readUser();

    await writeRows(transaction, users, homeScopeOf(user), [{ ...user, pro }]);
    return `${login} (${user.role}) ${pro ? 'has Pro' : 'no longer has Pro'}.`;
  });
}

async function requireUser(db: Database, login: string): Promise<User> {
  const account = await findAccount(db, login.toLowerCase());
  if (!account) throw new AdminError(`No account has the email or username "${login}".`);
  return account.user;
}
