import { expect, test } from 'vitest';
import { quizDraftsSchema } from './quiz-drafts';

const draft = {
  stem: 'What is 7 × 8?',
  options: ['54', '56', '58', '64'],
  correctIndex: 1,
  solution: ['Double 7 three times.'],
  flashcard: { front: '7 × 8', back: '56' },
};

function passes(questions, count = questions.length) {
  return quizDraftsSchema({ count }).safeParse({ questions }).success;
}

test('a sound draft passes', () => {
  expect(passes([draft])).toBe(true);
});

test.each([
  ['a key past the options', { correctIndex: 4 }],
  ['a repeated option', { options: ['54', '56', '56', '64'] }],
  ['an option repeated as a formula', { options: ['54', '56', '\\( 56 \\)', '64'] }],
  ['five options', { options: ['1', '2', '3', '4', '5'] }],
  ['no solution', { solution: [] }],
  ['a formula that lost a backslash', { stem: JSON.parse('"7 \\times 8"') }],
  ['an option that lost its first backslash', { options: ['1', JSON.parse('"\\frac{1}{2}"')] }],
  ['a "not equal" that became a new line', { stem: '\\(1 \neq 2\\)' }],
])('a draft with %s fails', (_fault, changes) => {
  expect(passes([{ ...draft, ...changes }])).toBe(false);
});

test('fewer drafts than were asked for fail', () => {
  expect(passes([draft], 2)).toBe(false);
});

test('a question that comes again with its options reordered fails', () => {
  expect(passes([draft, { ...draft, options: draft.options.toReversed() }])).toBe(false);
});

test('options that differ only in case pass', () => {
  expect(passes([{ ...draft, options: ['Co', 'CO'] }])).toBe(true);
});
