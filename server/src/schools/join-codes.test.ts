import { expect, test } from 'vitest';
import { drawJoinCodes } from './join-codes';

test('a code is six characters that look like no others', async () => {
  const codes = await drawJoinCodes(500, async () => []);

  expect(codes.filter((code) => /^[^0O1IL]{6}$/.test(code))).toHaveLength(500);
});

test('a code that is taken is drawn again', async () => {
  let taken;

  const codes = await drawJoinCodes(3, async (drawn) => [(taken ??= drawn[0])]);

  expect(codes).toHaveLength(3);
  expect(codes).not.toContain(taken);
});
