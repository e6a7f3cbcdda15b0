import { expect, test } from 'vitest';
import { directionOf } from './direction';

test.each([
  ['x کی قیمت کیا ہے؟', 'rtl'],
  ['What does کتاب mean?', 'ltr'],
  ['7 − 3', 'ltr'],
  ['ಅರ್ಧ ಎಂದರೇನು?', 'ltr'],
])('"%s" runs %s', (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});
