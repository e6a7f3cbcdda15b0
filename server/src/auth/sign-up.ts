import { randomUUID } from 'node:crypto';
import type { SignUp } from '@clicker/core/accounts/credentials';
import type { User } from '@clicker/core/rows/user';
import { hash } from '@node-rs/argon2';
import { HttpError } from '../http/errors';
import { createSchool } from '../schools/create-school';
import type { Services } from '../services';
import { homeScopeOf } from '../sync/scopes';
import { writeRows } from '../sync/write-rows';
import { accounts } from '../tables/accounts';
import { users } from '../tables/users';

export async function signUp({ db, clock }: Services, form: SignUp): Promise<User> {
  const passwordHash = await hash(form.password);
  const now = clock();

  return db.transaction(async (transaction) => {
    const school = await createSchool(transaction, form.school, now);
    const user: User = {
      id: randomUUID(),
      updatedAt: now,
      deletedAt: null,
      name: form.name,
      language: 'en',
      secondResponse: false,
      showIdk: false,
      role: form.role,
      schoolId: school.id,
      pro: false,
      createdAt: now,
    };
    await writeRows(transaction, users, homeScopeOf(user), [user]);

    const [account] = await transaction
      .insert(accounts)
      .values({ userId: user.id, email: form.email, passwordHash })
      .onConflictDoNothing({ target: accounts.email })
      .returning({ userId: accounts.userId });
    if (!account) throw new HttpError('emailTaken');
    return user;
  });
}
