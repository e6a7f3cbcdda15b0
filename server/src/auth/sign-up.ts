import assert from 'node:assert';
import type { CodeKind } from '@clicker/core/accounts/codes';
import type { SignedIn, SignUp } from '@clicker/core/accounts/credentials';
import type { User } from '@clicker/core/rows/user';
import { redeemCode } from '../codes/codes';
import type { Transaction } from '../database/connect';
import { linkChild } from '../families/links';
import type { Call } from '../http/serve';
import { limitGuessing } from '../limits/guessing';
import { limitRate } from '../limits/rate';
import { queueCodeMail } from '../mail/code-mail';
import { createSchool } from '../schools/create-school';
import { joinClass, kindOfJoinCode } from '../schools/join-class';
import type { Services } from '../services';
import { createAccount, type Credentials } from './create-account';
import { withTokens } from './tokens';

/** All or nothing: a wrong code leaves no account behind, and a taken email uses up no code. */
export async function signUp(
  services: Services,
  { body: form, address }: Call<SignUp>,
): Promise<SignedIn> {
  const { db, clock, hashPassword } = services;
  await limitRate(services, { kind: 'signUp', address });
  const credentials = { email: form.email, passwordHash: await hashPassword(form.password) };

  function attempt(): Promise<User> {
    return db.transaction(async (transaction) => {
      await limitRate({ db: transaction, clock }, { kind: 'newAccount', subject: form.email });
      const user = await admit(transaction, clock(), credentials, form);
      await queueCodeMail(transaction, { kind: 'verification', userId: user.id });
      return user;
    });
  }

  const kind = kindOfCodeIn(form);
  const user = await (kind ? limitGuessing(services, { kind, address }, attempt) : attempt());
  return withTokens(services, user);
}

function kindOfCodeIn(form: SignUp): CodeKind | null {
  if (form.role === 'parent') return 'parentLink';
  if (form.role === 'student') return form.classCode ? kindOfJoinCode(form.classCode) : null;
  return 'invitationCode' in form ? 'invitation' : null;
}

/** Makes the account, and gives it its place in a school or a family. */
async function admit(
  transaction: Transaction,
  now: number,
  credentials: Credentials,
  form: SignUp,
): Promise<User> {
  if (form.role === 'student') {
    const student = await createAccount(transaction, now, credentials, form);
    return form.classCode ? joinClass(transaction, now, student, form.classCode) : student;
  }

  if (form.role === 'parent') {
    const parent = await createAccount(transaction, now, credentials, form);
    await linkChild(transaction, now, parent.id, form.linkCode);
    return parent;
  }

  const { name, language } = form;
  if ('invitationCode' in form) {
    const { subjectId, role } = await redeemCode(
      transaction,
      now,
      'invitation',
      form.invitationCode,
    );
    assert(role, 'An invitation names a role.');
    return createAccount(transaction, now, credentials, {
      name,
      language,
      role,
      schoolId: subjectId,
    });
  }

  const { id: schoolId } = await createSchool(transaction, form.school, now);
  return createAccount(transaction, now, credentials, {
    name,
    language,
    role: form.role,
    schoolId,
  });
}
