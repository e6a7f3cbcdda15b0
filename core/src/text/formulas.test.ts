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

test.each([
  [String.raw`\(7\frac{5}{11}\)`, '7 5/11'],
  [String.raw`\(4.\overline{70}\)`, '4.707070…'],
])('%s keeps its value on one line', (tex, plain) => {
  expect(plainText(tex)).toBe(plain);
});

test('units and signs in a formula are given as plain ones', () => {
  expect(plainText('\\(5 \\text{cm} \\cdot 3 \\leq 20\\)')).toBe('5 cm × 3 ≤ 20');
});
