import { accountEndpoints, exportEndpoint } from '@clicker/core/api/account';
import { authEndpoints } from '@clicker/core/api/auth';
import { MINUTE } from '@clicker/core/durations';
import { GUESS_LIMITS } from '@clicker/server/limits/guessing';
import { limitRate, RATE_LIMITS } from '@clicker/server/limits/rate';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { aSignUp, several } from '../support/rows';
import { startServer } from '../support/server';
import { BEHIND_PROXY, callerOf, outcomesOf } from '../support/server-caller';
import { schoolWithCodes, STUDENT_STEP } from '../support/server-codes';

const server = await startServer(BEHIND_PROXY);
afterAll(server.stop);

const WINDOW = 15 * MINUTE;
const TOO_MANY = { status: 429, code: 'tooManyAttempts' };

beforeEach(() => server.clock.moveBy(WINDOW));

function signIn(caller, { email, password }) {
  return caller.call(authEndpoints.signIn, { email, password });
}

function guessPassword(caller, { email }, times) {
  return several(times, () => signIn(caller, { email, password: 'a guess' }));
}

describe('wrong passwords', () => {
  test('stop at ten, however many are sent at once', async () => {
    const teacher = await callerOf(server).signUp();

    const guesses = guessPassword(callerOf(server), teacher, 40);

    expect(await outcomesOf(guesses)).toEqual({ wrongCredentials: 10, tooManyAttempts: 30 });
  });

  test('past the limit shut out the right one too', async () => {
    const caller = callerOf(server);
    const teacher = await caller.signUp();
    await outcomesOf(guessPassword(caller, teacher, 10));

    await expect(signIn(caller, teacher)).rejects.toMatchObject(TOO_MANY);
  });

  test('are forgotten after a quarter of an hour', async () => {
    const caller = callerOf(server);
    const teacher = await caller.signUp();
    await outcomesOf(guessPassword(caller, teacher, 10));

    server.clock.moveBy(WINDOW);

    expect(await signIn(caller, teacher)).toMatchObject({ user: teacher.user });
  });

  test('from a stranger do not lock the owner out', async () => {
    const home = callerOf(server);
    const teacher = await home.signUp();

    await outcomesOf(guessPassword(callerOf(server), teacher, GUESS_LIMITS.password.perSubject));

    expect(await signIn(home, teacher)).toMatchObject({ user: teacher.user });
  });

  test('stay limited when the sender makes up addresses', async () => {
    const unproxied = await startServer();
    onTestFinished(unproxied.stop);
    const teacher = await callerOf(unproxied).signUp();

    const guesses = several(11, () => guessPassword(callerOf(unproxied), teacher, 1)).flat();

    expect(await outcomesOf(guesses)).toEqual({ wrongCredentials: 10, tooManyAttempts: 1 });
  });

  test.each([accountEndpoints.changePassword, accountEndpoints.delete, exportEndpoint])(
    'are limited at $path',
    async (endpoint) => {
      const teacher = await callerOf(server).signUp();
      const body = { userId: teacher.user.id, password: 'a guess', newPassword: 'a new password' };

      const guesses = several(11, () => teacher.call(endpoint, body));

      expect(await outcomesOf(guesses)).toEqual({ wrongPassword: 10, tooManyAttempts: 1 });
    },
  );
});

test('right passwords use up no attempts', async () => {
  const caller = callerOf(server);
  const teacher = await caller.signUp();
  await Promise.all(several(10, () => signIn(caller, teacher)));

  expect(await outcomesOf(guessPassword(caller, teacher, 10))).toEqual({ wrongCredentials: 10 });
});

describe('sixty pupils at one address', () => {
  test('sign up into their class at once, each after a typo', async () => {
    const school = callerOf(server);
    const { codes } = await schoolWithCodes(server);
    const join = (classCode) => school.signUp({ ...STUDENT_STEP, classCode });

    const joins = several(60, () => join('000000').catch(() => join(codes.classCode)));

    expect(await outcomesOf(joins)).toEqual({ ok: 60 });
  });

  test('sign in at once, each beside two typos', async () => {
    const school = callerOf(server);
    const pupils = await Promise.all(several(60, () => school.signUp(STUDENT_STEP)));

    const tries = pupils.flatMap((pupil) => [
      ...guessPassword(school, pupil, 2),
      signIn(school, pupil),
    ]);

    expect(await outcomesOf(tries)).toEqual({ ok: 60, wrongCredentials: 120 });
  });
});

// These guesses hold letters, so that none can be right by chance.
describe('wrong codes', () => {
  test("for one account's reset stop at two hundred from all addresses", async () => {
    const { email, password } = await callerOf(server).signUp();
    const body = { email, password, code: 'XXXXXXXX' };

    const guesses = several(201, () => callerOf(server).call(authEndpoints.resetPassword, body));

    expect(await outcomesOf(guesses)).toEqual({ wrongCode: 200, tooManyAttempts: 1 });
  });

  test('for a verification stop at ten', async () => {
    const teacher = await callerOf(server).signUp();

    const guesses = several(11, () =>
      teacher.call(accountEndpoints.verifyEmail, { code: 'XXXXXX' }),
    );

    expect(await outcomesOf(guesses)).toEqual({ wrongCode: 10, tooManyAttempts: 1 });
  });
});

describe('in one hour', () => {
  const askForReset = (caller, email) => caller.call(authEndpoints.forgotPassword, { email });

  test('one address can ask for five mails to a recipient', async () => {
    const stranger = callerOf(server);

    const requests = several(6, () => askForReset(stranger, 'meera@example.org'));

    expect(await outcomesOf(requests)).toEqual({ ok: 5, tooManyAttempts: 1 });
  });

  test('all addresses can ask for twenty mails to a recipient', async () => {
    const requests = several(21, () => askForReset(callerOf(server), 'anil@example.org'));

    expect(await outcomesOf(requests)).toEqual({ ok: 20, tooManyAttempts: 1 });
  });

  test('one email can make five accounts', async () => {
    const form = aSignUp();
    for (let made = 0; made < 5; made++) {
      const teacher = await callerOf(server).signUp(form);
      await teacher.call(accountEndpoints.delete, form);
    }

    await expect(callerOf(server).signUp(form)).rejects.toMatchObject(TOO_MANY);
  });

  test("an address's sign-ups run out", async () => {
    const address = '192.0.2.7';
    const services = { db: server.db, clock: server.clock.now };
    await Promise.all(
      several(RATE_LIMITS.signUp.perAddress, () =>
        limitRate(services, { kind: 'signUp', address }),
      ),
    );

    await expect(callerOf(server, address).signUp()).rejects.toMatchObject(TOO_MANY);
  });
});
