import { expect, test } from 'vitest';
import { sharedHold } from './shared-hold';

function createSetting() {
  const changes = [];
  const hold = sharedHold({
    take: async () => changes.push('on'),
    release: async () => changes.push('off'),
  });
  return { changes, hold };
}

test('a setting stays on while anyone holds it', () => {
  const { changes, hold } = createSetting();
  const letGo = hold();
  hold();

  letGo();

  expect(changes).toEqual(['on']);
});

test('the last holder to let go turns it off', () => {
  const { changes, hold } = createSetting();

  for (const letGo of [hold(), hold()]) letGo();

  expect(changes).toEqual(['on', 'off']);
});

test('letting go twice does not end a later hold', () => {
  const { changes, hold } = createSetting();
  const letGo = hold();
  letGo();
  hold();

  letGo();

  expect(changes).toEqual(['on', 'off', 'on']);
});
