import { schoolEndpoints } from '@clicker/core/api/school';
import { DAY, MINUTE } from '@clicker/core/durations';
import { digestOf } from '@clicker/server/database/digest';
import { drawLinkCode } from '@clicker/server/families/link-codes';
import { HttpError } from '@clicker/server/http/errors';
import { limitGuessing } from '@clicker/server/limits/guessing';
import { recentLinkCodes } from '@clicker/server/tables/recent-link-codes';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { several } from '../support/rows';
import { startServer } from '../support/server';
import { BEHIND_PROXY, callerOf, outcomesOf } from '../support/server-caller';
import { STUDENT_STEP } from '../support/server-codes';

const server = await startServer(BEHIND_PROXY);
afterAll(server.stop);

beforeEach(() => server.clock.moveBy(15 * MINUTE));

const SCHOOL = '198.51.100.1';

/** It holds letters, so that it cannot be right by chance. */
const TYPO = 'XXXXXX';

async function childWithCode() {
  const child = await callerOf(server).signUp(STUDENT_STEP);
  const newCode = async () => (await child.call(schoolEndpoints.issueLinkCode)).code;
  return { code: await newCode(), newCode };
}

function link(linkCode, address) {
  return callerOf(server, address).signUp({ role: 'parent', linkCode });
}

/** Counted as a sign-up's would be, but without the cost of hashing a password for each. */
function guessWrongly(address, times) {
  const services = { db: server.db, clock: server.clock.now };
  const miss = () => Promise.reject(new HttpError('wrongCode'));
  return several(times, () => limitGuessing(services, { kind: 'parentLink', address }, miss));
}

function guessFromMany({ addresses, each }) {
  const senders = Array.from({ length: addresses }, (_, index) => `192.0.2.${index}`);
  return outcomesOf(senders.flatMap((address) => guessWrongly(address, each)));
}

/** How a code is refused a second time, at an address that had one guess left. */
async function secondRefusalOf(code) {
  await outcomesOf([...guessWrongly(SCHOOL, 119), link(code, SCHOOL)]);
  return link(code, SCHOOL).catch((refusal) => refusal.code);
}

test('sixty parents at one address link at once, each beside a typo', async () => {
  const children = await Promise.all(several(60, childWithCode));

  const tries = children.flatMap(({ code }) => [link(TYPO, SCHOOL), link(code, SCHOOL)]);

  expect(await outcomesOf(tries)).toEqual({ ok: 60, wrongCode: 60 });
});

describe.each([
  ['has expired', () => server.clock.moveBy(15 * MINUTE)],
  ['was used', ({ code }) => link(code)],
  ['was replaced', ({ newCode }) => newCode()],
])('a code that %s', (_event, end) => {
  test('is not counted as a guess', async () => {
    const child = await childWithCode();

    await end(child);

    expect(await secondRefusalOf(child.code)).toBe('wrongCode');
  });

  test('gets the same reply as a guess', async () => {
    const child = await childWithCode();
    const replyTo = (code) => link(code).catch((refusal) => ({ ...refusal }));

    await end(child);

    expect(await replyTo(child.code)).toEqual(await replyTo(TYPO));
  });
});

describe('a code counts as a guess again', () => {
  test('after a day', async () => {
    const { code } = await childWithCode();

    server.clock.moveBy(DAY);

    expect(await secondRefusalOf(code)).toBe('tooManyAttempts');
  });

  test('after three newer ones', async () => {
    const { code, newCode } = await childWithCode();

    await Promise.all(several(3, newCode));

    expect(await secondRefusalOf(code)).toBe('tooManyAttempts');
  });
});

describe('wrong guesses', () => {
  test('stop at 120 from one address', async () => {
    const guesses = several(121, () => link(TYPO, SCHOOL));

    expect(await outcomesOf(guesses)).toEqual({ wrongCode: 120, tooManyAttempts: 1 });
  });

  test('stop at 4 from one address once the server has had 400', async () => {
    await guessFromMany({ addresses: 4, each: 100 });

    const guesses = several(5, () => link(TYPO, SCHOOL));

    expect(await outcomesOf(guesses)).toEqual({ wrongCode: 4, tooManyAttempts: 1 });
  });

  test('stop at 800 from all addresses', async () => {
    const outcomes = await guessFromMany({ addresses: 201, each: 4 });

    expect(outcomes).toEqual({ wrongCode: 800, tooManyAttempts: 4 });
  });

  test('from ten addresses do not shut out a parent at another', async () => {
    const { code } = await childWithCode();

    await guessFromMany({ addresses: 10, each: 120 });

    expect(await link(code)).toMatchObject({ user: { role: 'parent' } });
  });
});

// One draw in ten begins with 0.
test('a recent code is not drawn again', async () => {
  const now = server.clock.now();
  const hashes = Array.from({ length: 100_000 }, (_, code) =>
    digestOf(String(code).padStart(6, '0')),
  );
  await server.db.execute(sql`
    INSERT INTO ${recentLinkCodes} (hash, student_id, expires_at)
    SELECT unnest(${sql.param(hashes)}::text[]), gen_random_uuid(), ${now + DAY}
    ON CONFLICT DO NOTHING
  `);

  const issued = await Promise.all(
    several(200, () => drawLinkCode(server.db, now, crypto.randomUUID())),
  );

  expect(issued.filter(({ code }) => code.startsWith('0'))).toEqual([]);
});
