import { expect, test } from 'vitest';
import { TEMPLATES } from '../templates/index';
import { countBank } from './count';
import { allProblemsOf } from './problems';

const seeds = TEMPLATES.find(({ id }) => id === 'add-seeds-collected');

const small = { ...seeds, serials: 20 };

const addedBy = (templates) => countBank(templates).distinct - countBank([]).distinct;

test('a template adds each of its different questions', () => {
  expect(addedBy([small])).toBe(allProblemsOf(small).length);
});

test('a question that two templates give counts once', () => {
  expect(addedBy([small, small])).toBe(addedBy([small]));
});

test('a chapter with nothing on its topics is reported', () => {
  expect(countBank([]).chaptersWithoutQuestions).toBeGreaterThan(0);
});
