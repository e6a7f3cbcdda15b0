import { expect, test } from 'vitest';
import { checkPin, savePin } from './pins';

test('wrong tries lead to a wait though the disk is full', async () => {
  let stored;
  const secrets = { get: async () => stored, set: async (_key, value) => (stored = value) };
  await savePin(secrets, 'meera', '2468');
  secrets.set = () => Promise.reject(new Error('The disk is full.'));

  for (const guess of ['0001', '0002', '0003', '0004', '0005'])
    await checkPin(secrets, 'meera', guess, 0);

  expect(await checkPin(secrets, 'meera', '2468', 0)).toMatchObject({ outcome: 'wait' });
});
