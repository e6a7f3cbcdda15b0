import { expect, test } from 'vitest';
import { idFromShellyData } from './shelly';

const idIn = (hex) => idFromShellyData(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

test('the id is the end of the address', () => {
  expect(idIn('a90b 010100 0b0700 0a665544332211')).toBe('445566');
});

test('the address may come first', () => {
  expect(idIn('a90b 0a665544332211 010100')).toBe('445566');
});

test.each([
  ["another company's data", '4c00 0a665544332211'],
  ['data with no address', 'a90b 010100'],
  ['an address that is cut short', 'a90b 0a66554433'],
  ['an address after an unknown block', 'a90b 7700 0a665544332211'],
])('%s gives no id', (_, hex) => {
  expect(idIn(hex)).toBeNull();
});
