import { expect, test } from 'vitest';
import { valueOfDigits } from './digits';

test('every decimal script that Intl can write is read back', () => {
  const spellings = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }))
    .map((format) => format.format(9876543210))
    .filter((spelling) => /^\p{Nd}+$/u.test(spelling));

  expect(new Set(spellings.map(valueOfDigits))).toEqual(new Set([9876543210]));
});
