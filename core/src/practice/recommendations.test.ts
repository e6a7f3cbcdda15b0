import { expect, test } from 'vitest';
import { DAY } from '../durations';
import { masteryOf } from '../results/mastery';
import { recommend } from './recommendations';

const course = ['a', 'b', 'c', 'd'].map((id) => ({ id }));

function recommended(marksByTopic, daysLater = 0) {
  const records = Object.entries(marksByTopic).map(([id, marks]) => [
    id,
    { ...masteryOf(marks), lastAt: 0 },
  ]);
  const found = recommend([course], new Map(records), daysLater * DAY);
  return found.map(({ topic, reason }) => `${topic.id} ${reason}`);
}

test('a new student is sent to the first topic', () => {
  expect(recommended({})).toEqual(['a new']);
});

test('the least secure topic comes first', () => {
  expect(recommended({ a: '110', b: '001' })).toEqual(['b weak', 'a developing', 'c new']);
});

test('a strong topic is left alone at first', () => {
  expect(recommended({ c: '111' })).toEqual(['d new']);
});

test('a strong topic comes up again after three weeks', () => {
  expect(recommended({ c: '111' }, 21)).toEqual(['c fading', 'd new']);
});
