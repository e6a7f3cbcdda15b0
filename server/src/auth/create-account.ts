import { randomUUID } from 'node:crypto';
import type { User } from '@clicker/core/rows/user';
import type { Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import { homeScopeOf } from '../sync/scopes';
import { writeRows } from '../sync/write-rows';
import { accounts } from '../tables/accounts';
import { users } from '../tables/users';

type Profile = Pick<User, 'name' | 'role'> &
  Partial<Pick<User, 'language' | 'schoolId' | 'grade' | 'board'>>;

export type Credentials =
  | { email: string; passwordHash: string }
  | { username: string; passwordHash: string; slipSchoolId: string };

export async function createAccount(
  transaction: Transaction,
  now: number,
  credentials: Credentials,
  { name, role, language = 'en', schoolId = null, grade = null, board = null }: Profile,
): Promise<User> {
  const user: User = {
    id: randomUUID(),
    updatedAt: now,
    deletedAt: null,
    name,
    language,
    grade,
    board,
    secondResponse: false,
    showIdk: false,
    role,
    schoolId,
    pro: false,
    createdAt: now,
  };
  await writeRows(transaction, users, homeScopeOf(user), [user]);

  const [account] = await transaction
    .insert(accounts)
    .values({ ...credentials, userId: user.id })
    .onConflictDoNothing()
    .returning({ userId: accounts.userId });
  if (!account) throw new HttpError('email' in credentials ? 'emailTaken' : 'usernameTaken');
  return user;
}
