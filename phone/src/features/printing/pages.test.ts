import { NO_DETAILS } from '@clicker/core/rows/question-details';
import { expect, test } from 'vitest';
import { i18n } from '../../i18n/i18n';
import { keyPage, paperPage } from './pages';

function exam(changes = {}) {
  const question = {
    ...NO_DETAILS,
    stem: 'Which is true?',
    options: ['3 < 5', 'A & B'],
    correctIndex: 0,
    ...changes,
  };
  return {
    title: 'Signs',
    language: 'en',
    exam: { durationMin: 30, marks: 20 },
    questions: [question],
  };
}

const paper = (changes) => paperPage(exam(changes), new Map(), i18n.t);

test('signs in options stay text', () => {
  expect(paper()).toMatch(/>3 &lt; 5<.*>A &amp; B</s);
});

test('the paper is the same whatever the key and the solution', () => {
  expect(paper({ correctIndex: 1, solution: ['Because'] })).toBe(paper());
});

test('the paper gives the time and the marks', () => {
  expect(paper()).toContain('Time: 30 min · Total marks: 20');
});

test('the key names the right option', () => {
  expect(keyPage(exam({ correctIndex: 1 }), i18n.t)).toContain(
    '1. (B)</b> <span dir="ltr">A &amp; B',
  );
});

test('a formula is drawn', () => {
  expect(paper({ stem: String.raw`Find \(\frac{1}{2}\)` })).toContain(
    'Find <img src="data:image/svg+xml,',
  );
});

test.each([
  ['a formula', { stem: String.raw`\(\text{<script>}\) \(<script>\frac\)` }],
  [
    'a label',
    {
      figure: {
        height: 50,
        shapes: [{ kind: 'label', centre: [1, 1], size: 12, text: '<script>' }],
      },
    },
  ],
])('markup in %s stays text', (_place, changes) => {
  expect(paper(changes)).not.toContain('<script>');
});

test('a negative number keeps its sign in front, in an Urdu question', () => {
  const urdu = exam({ stem: 'x کی قیمت کیا ہے؟', options: ['−5', '5'], correctIndex: 0 });

  expect(keyPage(urdu, i18n.t)).toMatch(/<article dir="rtl">.*<span dir="ltr">−5/);
});
