import { textsOf } from '@clicker/content/audit/faults';
import { sampleOf } from '@clicker/content/audit/problems';
import { TEMPLATES } from '@clicker/content/templates/index';
import { TOPICS } from '@clicker/content/topics/index';
import { seededRandom } from '@clicker/core/random';
import { splitFormulas } from '@clicker/core/text/formulas';
import { expect, test } from 'vitest';
import { typeset } from './typeset';

test('a fraction reaches below the baseline', () => {
  expect(typeset(String.raw`\frac{1}{2}`).depth).toBeGreaterThan(0.5);
});

test.each([String.raw`5\text{किमी}`, String.raw`\frac{किमी}{2}`])(
  'the word in %s stays whole',
  (tex) => {
    expect(typeset(tex).svg).toContain('>किमी</text>');
  },
);

test("a table's rule has a width", () => {
  const { svg } = typeset(String.raw`\begin{array}{r} 1 \\ \hline 2 \end{array}`);

  expect(svg).toContain('<line stroke-width="70"');
});

test.each([
  String.raw`\frac{1`,
  String.raw`\nonsense`,
  String.raw`\rule{1em}{9999em}`,
  String.raw`\href{x}{y}`,
])('%j is left to be shown as text', (tex) => {
  expect(typeset(tex)).toBeNull();
});

test("the bank's formulas can be drawn", () => {
  const questions = TEMPLATES.flatMap((template) =>
    sampleOf(template, 3, seededRandom(template.id)),
  ).map((problem) => problem.question('en'));
  const texts = [
    ...questions.flatMap(textsOf),
    ...TOPICS.flatMap(({ card }) => Object.values(card)),
  ];
  const formulas = new Set(
    texts.flatMap(splitFormulas).flatMap(({ isFormula, text }) => (isFormula ? text : [])),
  );

  expect([...formulas].filter((tex) => typeset(tex) === null)).toEqual([]);
});

test('a percent sign hides nothing after it', () => {
  expect(typeset('25% + 5')).toEqual(typeset(String.raw`25\% + 5`));
});

test('a bar over digits is placed in a way that the phone follows', () => {
  expect(typeset(String.raw`0.\overline{70}`).svg).toMatch(
    /<g transform="translate\([^)]+\)"><svg/,
  );
});
