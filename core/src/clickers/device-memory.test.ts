import { expect, test } from 'vitest';
import { DeviceMemory, REMEMBERED_DEVICES } from './device-memory';

const passersBy = Array.from({ length: 3 * REMEMBERED_DEVICES }, (_, index) => `device ${index}`);

test('only the latest devices are remembered, however many pass by', () => {
  const memory = new DeviceMemory();

  for (const id of passersBy) memory.set(id, true);

  expect(passersBy.filter((id) => memory.get(id))).toEqual(passersBy.slice(-REMEMBERED_DEVICES));
});

test('a device that is heard again is the last to be forgotten', () => {
  const memory = new DeviceMemory();
  for (const id of passersBy.slice(0, REMEMBERED_DEVICES)) memory.set(id, 'once');

  memory.set('device 0', 'twice');
  memory.set('newcomer', 'once');

  expect(memory.get('device 0')).toBe('twice');
});
