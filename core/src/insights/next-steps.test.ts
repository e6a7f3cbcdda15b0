import { expect, test } from 'vitest';
import { anActivity } from '../../../test/support/activity';
import { nextStepsAfter } from './next-steps';

const TOPICS = [{ topicId: 'area', topicName: 'Area' }, { topicName: 'Perimeter' }];
const toReteach = (rows) =>
  nextStepsAfter(anActivity(rows, TOPICS)).reteach.map(({ name }) => name);

test('weak topics are to be retaught, the weakest first', () => {
  expect(toReteach(['AB', 'BB', 'BB'])).toEqual(['Perimeter', 'Area']);
});

test('with none weak, the least secure one is', () => {
  expect(toReteach(['AA', 'AA', 'AB', 'BB'])).toEqual(['Perimeter']);
});

test('with all strong, nothing is', () => {
  expect(toReteach(['AA'])).toEqual([]);
});

test('a question with no topic goes under the title of its quiz', () => {
  expect(toReteach(['AAB'])).toEqual(['Tables']);
});

test('the commonest mistake is the one that the most pupils made', () => {
  const mistakes = [
    { option: 1, text: 'Added the sides' },
    { option: 2, text: 'Forgot to halve' },
  ];

  const { mistake } = nextStepsAfter(
    anActivity(['CCC', 'BAA', 'ABA'], Array(3).fill({ mistakes })),
  );

  expect(mistake).toEqual({ text: 'Added the sides', pupilCount: 2 });
});

test('pupils with less than half right need help', () => {
  const { needHelp } = nextStepsAfter(anActivity(['AAB', 'A--', 'BBB']));

  expect(needHelp.map(({ pupilId }) => pupilId)).toEqual(['p3', 'p2']);
});
