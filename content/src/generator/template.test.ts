import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faultsOfProblem } from '../audit/faults';
import { guessingScores } from '../audit/guessing';
import { allProblemsOf } from '../audit/problems';
import { fraction } from '../maths/fraction';
import { template } from './template';
import { numbering, range } from './values';

const words = { en: 'Words', hi: 'शब्द' };

function sums({
  key = ({ a }) => a + a,
  wrong = ({ a }) => ({ tooMany: a + a + 1 }),
  ...changes
} = {}) {
  return template({
    id: 'sums',
    topicId: 'adding',
    values: { a: range(10, 2009) },
    difficulty: 'easy',
    mistakes: { tooMany: words },
    ask: (values) => ({ stem: words, key: key(values), wrong: wrong(values), steps: [words] }),
    isRight: (option, { a }) => option - a === a,
    flashcard: { front: words, back: words },
    ...changes,
  });
}

const firstQuestion = (changes) => sums(changes).problem(0).question('en');

test('a wrong option names its mistake', () => {
  const { options, mistakes } = firstQuestion();

  expect(mistakes).toEqual([{ option: options.indexOf('21'), id: 'sums.tooMany', text: 'Words' }]);
});

test('an option equal in value to the key is left out', () => {
  const wrong = () => ({ decimal: 0.5, unreduced: fraction(2, 4), other: 2 });

  expect(
    firstQuestion({ numbers: 'decimal', key: () => fraction(1, 2), wrong }).options,
  ).toHaveLength(2);
});

test('a number that the grade has not met is left out', () => {
  const wrong = () => ({ negative: -1, endless: 1 / 3, other: 21 });

  expect(firstQuestion({ wrong }).options.sort()).toEqual(['20', '21']);
});

test('the options are in the same order in both languages', () => {
  const problem = sums().problem(7);

  expect(problem.question('hi').options).toEqual(problem.question('en').options);
});

test('the second route catches a wrong key', () => {
  const problem = sums({ key: ({ a }) => a * a }).problem(0);

  expect(faultsOfProblem(problem)).toContain('sums.0.en: The second route disagrees with the key');
});

test('the key is a middle value no more often than an outer one', () => {
  const wrong = ({ a }) =>
    Object.fromEntries([-3, -2, -1, 1, 2, 3].map((slip) => [slip, a + a + slip]));
  const questions = allProblemsOf(sums({ wrong })).map((problem) => ({
    ...problem.question('en'),
    sizes: problem.verdicts().map(({ size }) => size),
  }));

  expect(Math.max(...Object.values(guessingScores(questions)))).toBeLessThan(0.29);
});

test('a template gives under 20,000 problems, however many it could make', () => {
  expect(sums({ values: { a: range(1, 1e9) } }).serials).toBeLessThan(20_000);
});

test('serial numbers reach each usable combination exactly once', () => {
  const size = fc.integer({ min: 1, max: 30 });

  fc.assert(
    fc.property(size, size, (lastA, lastB) => {
      const { serials, valuesOf } = numbering(
        { a: range(1, lastA), b: range(1, lastB) },
        ({ a }) => a > 1,
      );

      const found = Array.from({ length: serials }, (_empty, serial) => valuesOf(serial)).filter(
        Boolean,
      );

      expect([found.length, new Set(found.map(JSON.stringify)).size]).toEqual(
        Array(2).fill((lastA - 1) * lastB),
      );
    }),
  );
});
