import { authEndpoints } from '@clicker/core/api/auth';
import { parentLinks } from '@clicker/server/tables/parent-links';
import { schools } from '@clicker/server/tables/schools';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { aSignUp, several } from '../support/rows';
import { startServer } from '../support/server';
import { callerOf, outcomesOf } from '../support/server-caller';
import { signUpTeacher } from '../support/server-client';
import { schoolWithCodes, STUDENT_STEP } from '../support/server-codes';

const server = await startServer();
const { call, signUp } = callerOf(server);
afterAll(server.stop);

describe('with a new school', () => {
  test('makes a teacher of it', async () => {
    const teacher = await signUpTeacher(server);

    expect(teacher.user).toMatchObject({ name: 'Meera Nair', role: 'teacher', pro: false });
    expect(await teacher.rows('schools')).toMatchObject([aSignUp().school]);
  });

  test('can make its principal', async () => {
    const { user } = await signUp(aSignUp({ role: 'principal' }));

    expect(user).toMatchObject({ role: 'principal', schoolId: expect.any(String) });
  });

  test("that has another school's name does not join that school", async () => {
    const first = await signUp();
    const second = await signUp();

    expect(second.user.schoolId).not.toBe(first.user.schoolId);
  });

  test('twice at once with one email makes one school', async () => {
    const form = aSignUp();
    const schoolsBefore = await server.db.$count(schools);

    const outcomes = await outcomesOf([signUp(form), signUp(form)]);

    expect(outcomes).toEqual({ ok: 1, emailTaken: 1 });
    expect(await server.db.$count(schools)).toBe(schoolsBefore + 1);
  });
});

describe('an invitation', () => {
  test('gives the role that it names, whichever was asked for', async () => {
    const { teacher, codes } = await schoolWithCodes(server);

    const { user } = await signUp({ role: 'principal', invitationCode: codes.invitationCode });

    expect(user).toMatchObject({ role: 'teacher', schoolId: teacher.user.schoolId });
  });

  test('admits one of several people who use it at once', async () => {
    const { invitationCode } = (await schoolWithCodes(server)).codes;

    const signUps = several(5, () => signUp({ invitationCode }));

    expect(await outcomesOf(signUps)).toEqual({ ok: 1, wrongCode: 4 });
  });

  test('is not used up by a taken email', async () => {
    const { invitationCode } = (await schoolWithCodes(server)).codes;
    const { email } = await signUp();

    await expect(signUp({ invitationCode, email })).rejects.toMatchObject({ code: 'emailTaken' });

    expect(await signUp({ invitationCode })).toMatchObject({ user: { role: 'teacher' } });
  });
});

describe('a student', () => {
  test('needs no class code', async () => {
    const { user } = await signUp(STUDENT_STEP);

    expect(user).toMatchObject({ ...STUDENT_STEP, schoolId: null });
  });

  test.each(['classCode', 'slipCode'])('joins a class with a %s', async (kind) => {
    const { teacher, codes } = await schoolWithCodes(server);

    const { user } = await signUp({ ...STUDENT_STEP, classCode: codes[kind] });

    expect(user.schoolId).toBe(teacher.user.schoolId);
    expect(await teacher.rows('enrollments')).toContainEqual(
      expect.objectContaining({ studentId: user.id }),
    );
  });

  test('can try again after a wrong class code', async () => {
    const form = { ...STUDENT_STEP, email: 'asha@example.org' };

    const mistyping = signUp({ ...form, classCode: '000000' });

    await expect(mistyping).rejects.toMatchObject({ code: 'wrongCode' });
    expect(await signUp(form)).toMatchObject({ user: STUDENT_STEP });
  });

  test('cannot set what the server alone sets', async () => {
    const { schoolId } = (await signUp()).user;

    const { user } = await signUp({ ...STUDENT_STEP, schoolId, pro: true });

    expect(user).toMatchObject({ schoolId: null, pro: false });
  });
});

test('a parent is linked to the child whose code they give', async () => {
  const { child, codes } = await schoolWithCodes(server);

  const { user } = await signUp({ role: 'parent', linkCode: codes.linkCode });

  const links = await server.db.select().from(parentLinks).where(eq(parentLinks.parentId, user.id));
  expect(links).toMatchObject([{ studentId: child.user.id }]);
});

describe('a slip', () => {
  const password = 'mango season';
  const signUpWithSlip = ({ slipCode }, username) =>
    call(authEndpoints.signUpWithSlip, { slipCode, username, password });

  test('makes an account for its roster name', async () => {
    const { schoolClass, enrollment, codes } = await schoolWithCodes(server);

    const { user } = await signUpWithSlip(codes, 'asha');

    const { schoolId, grade, board } = schoolClass;
    expect(user).toMatchObject({ name: enrollment.rosterName, schoolId, grade, board });
  });

  test('makes an account that signs in by username', async () => {
    const { user } = await signUpWithSlip((await schoolWithCodes(server)).codes, 'रवि.k');

    const signedIn = await call(authEndpoints.signIn, { username: 'रवि.K', password });

    expect(signedIn.user).toEqual(user);
  });

  test('works once', async () => {
    const { codes } = await schoolWithCodes(server);
    await signUpWithSlip(codes, 'first');

    await expect(signUpWithSlip(codes, 'second')).rejects.toMatchObject({ code: 'wrongCode' });
  });

  test('is not used up by a taken username', async () => {
    await signUpWithSlip((await schoolWithCodes(server)).codes, 'imran');
    const { codes } = await schoolWithCodes(server);

    await expect(signUpWithSlip(codes, 'imran')).rejects.toMatchObject({ code: 'usernameTaken' });

    expect(await signUpWithSlip(codes, 'imran2')).toMatchObject({ user: { role: 'student' } });
  });
});

test.each([
  ['password', aSignUp({ password: 'chalk' })],
  ['email', aSignUp({ email: 'meera' })],
  ['name', aSignUp({ name: 'Meera\0' })],
  ['role', aSignUp({ role: 'admin' })],
  ['school.board', { school: { name: 'Model School', country: 'India' } }],
  ['invitationCode', { invitationCode: 'K7M' }],
  ['grade', { role: 'student' }],
  ['linkCode', { role: 'parent' }],
])('a form with a bad %s is refused by that name', async (field, step) => {
  await expect(signUp(step)).rejects.toMatchObject({
    code: 'invalidRequest',
    message: expect.stringMatching(`^body.${field}: `),
  });
});
