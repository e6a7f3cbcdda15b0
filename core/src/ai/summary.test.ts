import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeholderOf, summarySchema, withNames } from './summary';

const figures = {
  accuracy: 62,
  participation: 91,
  attendance: null,
  topics: [{ name: 'Finding 10% of a number', accuracy: 38, answers: 40 }],
  pupils: [{ placeholder: '[PUPIL1]', accuracy: 20, answers: 10 }],
};

function passes(overview) {
  return summarySchema(figures).safeParse({ overview, nextSteps: ['Reteach.'] }).success;
}

test('a summary may quote what it was given', () => {
  expect(passes('Accuracy is 62%, but 38 % in finding 10% of a number. [PUPIL1] has 20%.')).toBe(
    true,
  );
});

test.each(['60%', '६०%', '60٪', '%60'])('a summary with a %s of its own fails', (percentage) => {
  expect(passes(`Accuracy is about ${percentage}.`)).toBe(false);
});

test('a summary with a pupil of its own fails', () => {
  expect(passes('[PUPIL2] needs help.')).toBe(false);
});

test('a placeholder is filled in though it lost its brackets', () => {
  expect(withNames('PUPIL1 and [PUPIL2]', ['Asha', 'Bala'])).toBe('Asha and Bala');
});

test('any name is filled in just as it is', () => {
  const name = fc.oneof(fc.string(), fc.constantFrom('$&', '[PUPIL1]', 'ಆಶಾ'));
  fc.assert(
    fc.property(fc.array(name, { maxLength: 6 }), (names) => {
      const text = names.map((_name, index) => placeholderOf(index)).join(', ');
      expect(withNames(text, names)).toBe(names.join(', '));
    }),
  );
});
