import { expect, test } from 'vitest';
import { isLowBattery } from './battery';

test.each([0, 19])('%i percent is low', (percent) => {
  expect(isLowBattery(percent)).toBe(true);
});

test('20 percent is not low', () => {
  expect(isLowBattery(20)).toBe(false);
});

test('an unknown level is not low', () => {
  expect(isLowBattery(null)).toBe(false);
});
