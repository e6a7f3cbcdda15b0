import { expect, test } from 'vitest';
import { plainText, splitFormulas } from './formulas';

test('a formula is cut out of its sentence', () => {
  expect(splitFormulas(String.raw`Find \(x^2\).`)).toEqual([
    { isFormula: false, text: 'Find ' },
    { isFormula: true, text: 'x^2' },
    { isFormula: false, text: '.' },
  ]);
});

test.each(['$5 or $6', '3 < 5', String.raw`an unclosed \( stays`])('%s is only text', (text) => {
  expect(splitFormulas(text)).toEqual([{ isFormula: false, text }]);
});

test('a fraction reads on one line with the brackets that it needs', () => {
  expect(plainText(String.raw`Is \(\frac{x + 1}{2} \times 3\) even?`)).toBe(
    'Is (x + 1)/2 × 3 even?',
  );
});
