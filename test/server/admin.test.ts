import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { AdminError } from '@clicker/server/admin/admin-error';
import { commandFor } from '@clicker/server/admin/commands';
import { readRow } from '@clicker/server/sync/read-rows';
import { classRules } from '@clicker/server/tables/classes';
import { afterAll, expect, test } from 'vitest';
import { syncedPhoneOf } from '../support/phone';
import { aSignUp } from '../support/rows';
import { erase, openClass, outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { callerOf } from '../support/server-caller';
import { signUpStudent, signUpTeacher } from '../support/server-client';
import { schoolWithCodes } from '../support/server-codes';

const server = await startServer();
const { signUp } = callerOf(server);
afterAll(server.stop);

function admin(...words) {
  return commandFor(words).run(server.db, words[1]);
}

async function throughNpm(...words) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  const command = ['run', '--silent', 'admin', '--', ...words];
  return (await promisify(execFile)('npm', command, { env })).stdout;
}

test('granted Pro reaches a phone that has already synced', async () => {
  const teacher = await signUpTeacher(server);
  const { cursor } = await teacher.pull();

  await throughNpm('grant-pro', teacher.credentials.email.toUpperCase());

  const { rows } = await teacher.pull({ since: cursor });
  expect(rows.users).toEqual([{ ...teacher.user, pro: true }]);
});

test('Pro can be ended', async () => {
  const teacher = await signUpTeacher(server);
  await admin('grant-pro', teacher.credentials.email);

  await admin('end-pro', teacher.credentials.email);

  expect(await teacher.rows('users')).toMatchObject([{ pro: false }]);
});

test('a school is found by part of its name', async () => {
  const { user, email } = await signUp({ school: { ...aSignUp().school, name: 'Hill View' } });

  expect(await admin('find-school', 'hill')).toBe(`${user.schoolId}  "Hill View"  ${email}`);
});

test("a school is found by a teacher's email", async () => {
  const { user, email } = await signUp();

  expect(await admin('find-school', email)).toContain(user.schoolId);
});

test('an invited principal signs up into the school', async () => {
  const { schoolId } = (await signUp()).user;

  const [, invitationCode] = (await admin('invite-principal', schoolId)).match(/: (\w+ \w+)$/m);

  const { user } = await signUp({ invitationCode });
  expect(user).toMatchObject({ role: 'principal', schoolId });
});

test("the step after a restore restarts a signed-in phone's sync", async () => {
  const teacher = await signUpTeacher(server);
  const before = await teacher.pull();

  await admin('after-restore');

  const after = await teacher.pull({ since: before.cursor });
  expect(after.epoch).not.toBe(before.epoch);
  expect(after.restarted).toBe(true);
});

test('the step after a restore ends the codes that the backup held', async () => {
  const { invitationCode } = (await schoolWithCodes(server)).codes;

  await admin('after-restore');

  await expect(signUp({ invitationCode })).rejects.toMatchObject({ code: 'wrongCode' });
});

test("the step after a restore ends every school's class codes", async () => {
  const rooms = [await openClass(server), await openClass(server)];

  await admin('after-restore');

  const outcomes = await Promise.all(rooms.map(({ join }) => outcomeOf(join())));
  expect(outcomes).toEqual(['wrongCode', 'wrongCode']);
});

test("the step after a restore sends a teacher's phone a class code that works", async () => {
  const { teacher } = await openClass(server);
  const phone = await syncedPhoneOf(server, teacher);

  await admin('after-restore');
  await phone.sync();

  const [{ joinCode }] = await phone.rows('classes');
  const { user } = await signUpStudent(server, joinCode);
  expect(user.schoolId).toBe(teacher.user.schoolId);
});

test("the step after a restore gives an erased teacher's class no code", async () => {
  const { teacher, schoolClass } = await openClass(server);
  await erase(teacher);

  await admin('after-restore');

  expect(await readRow(server.db, classRules, schoolClass.id)).toMatchObject({ joinCode: null });
});

test('everyone can be signed out', async () => {
  const teacher = await signUpTeacher(server);

  await admin('sign-out-everyone');

  await expect(teacher.pull()).rejects.toMatchObject({ problem: 'signInNeeded' });
});

test.each([[[]], [['grant-pro']], [['after-restore', '--dry-run']]])(
  '%j is no command',
  (words) => {
    expect(commandFor(words)).toBeNull();
  },
);

test.each([
  [['grant-pro', 'nobody@example.org'], /^No account has the email/],
  [['find-school', 'Atlantis'], /^No school's name/],
  [['invite-principal', 'Hill View'], /^No school has the id/],
])('%j is refused with advice', async (words, advice) => {
  const refusal = admin(...words);

  await expect(refusal).rejects.toThrow(AdminError);
  await expect(refusal).rejects.toThrow(advice);
});

test.each([
  [['grant-pro'], /^Usage: /],
  [['find-school', 'Atlantis'], /^No school's name/],
])('%j fails on the command line with its advice', async (words, advice) => {
  await expect(throughNpm(...words)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(advice),
  });
});
