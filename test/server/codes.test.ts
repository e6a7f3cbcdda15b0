import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@clicker/core/durations';
import { issueCodes, redeemCode, revokeCodes } from '@clicker/server/codes/codes';
import { codes } from '@clicker/server/tables/codes';
import { afterAll, describe, expect, test } from 'vitest';
import { several } from '../support/rows';
import { startServer } from '../support/server';
import { outcomesOf } from '../support/server-caller';

const { db, stop } = await startServer();
afterAll(stop);

const NOW = Date.now();
const WRONG_CODE = { code: 'wrongCode' };

async function issue(kind, subjectId = randomUUID()) {
  const [{ code }] = await issueCodes(db, NOW, kind, [subjectId]);
  return { kind, code, subjectId };
}

function redeem({ kind, code, subjectId }, now = NOW) {
  return db.transaction((transaction) => redeemCode(transaction, now, kind, code, subjectId));
}

describe.each([
  ['parentLink', 15 * MINUTE],
  ['passwordReset', 30 * MINUTE],
  ['verification', 60 * MINUTE],
  ['invitation', 7 * DAY],
  ['slip', 30 * DAY],
])('a %s code', (kind, life) => {
  test('works until the end of its life', async () => {
    const issued = await issue(kind);

    expect(await redeem(issued, NOW + life - 1)).toMatchObject({ subjectId: issued.subjectId });
  });

  test('then expires', async () => {
    await expect(redeem(await issue(kind), NOW + life)).rejects.toMatchObject(WRONG_CODE);
  });
});

test('a code fits no other kind', async () => {
  const slip = await issue('slip');

  await expect(redeem({ ...slip, kind: 'invitation' })).rejects.toMatchObject(WRONG_CODE);
});

test("a new code ends its subject's earlier one", async () => {
  const earlier = await issue('slip');

  await issue('slip', earlier.subjectId);

  await expect(redeem(earlier)).rejects.toMatchObject(WRONG_CODE);
});

test('of codes issued to one subject at once, one works', async () => {
  const subjectId = randomUUID();

  const issued = await Promise.all(several(5, () => issue('parentLink', subjectId)));

  expect(await outcomesOf(issued.map((code) => redeem(code)))).toEqual({ ok: 1, wrongCode: 4 });
});

test("a new invitation leaves the school's earlier one open", async () => {
  const earlier = await issue('invitation');

  await issue('invitation', earlier.subjectId);

  expect(await redeem(earlier)).toMatchObject({ subjectId: earlier.subjectId });
});

test('a revoked code is wrong', async () => {
  const slip = await issue('slip');

  await revokeCodes(db, [slip.subjectId]);

  await expect(redeem(slip)).rejects.toMatchObject(WRONG_CODE);
});

// About 12 pairs in 5,000 draws of six digits are equal.
test('codes that clash are drawn again', async () => {
  const issued = await issueCodes(
    db,
    NOW,
    'parentLink',
    several(5000, () => randomUUID()),
  );

  expect(new Set(issued.map(({ code }) => code)).size).toBe(5000);
});

test('the database does not hold the code itself', async () => {
  const { code, subjectId } = await issue('slip');

  const stored = JSON.stringify(await db.select().from(codes));

  expect(stored).toContain(subjectId);
  expect(stored).not.toContain(code);
});
