import { expect, test } from 'vitest';
import { DAY } from '../durations';
import { cardOf, dueCards, nextSchedule } from './flashcards';

const NOW = Date.parse('2026-03-01T12:00Z');
const sides = { front: 'What is a ray?', back: 'A line with one end point' };
const miss = { ...sides, missedAt: NOW - 1 };
const reviewed = (recall, schedule = null, now = NOW) => ({
  ...sides,
  ...nextSchedule({ ...miss, schedule }, recall, now),
});
const gapOf = ({ dueAt, reviewedAt }) => (dueAt - reviewedAt) / DAY;

test('two misses of one card make it due once', () => {
  expect(dueCards([], [miss, miss], NOW)).toHaveLength(1);
});

test('a reviewed card rests', () => {
  expect(dueCards([reviewed('knew')], [miss], NOW)).toEqual([]);
});

test('it returns when its time comes', () => {
  const card = reviewed('knew');

  expect(dueCards([card], [], card.dueAt)).toMatchObject([sides]);
});

test('it returns at once when it is missed again', () => {
  const again = { ...sides, missedAt: NOW + 1 };

  expect(dueCards([reviewed('knew')], [again], NOW + 2)).toMatchObject([sides]);
});

test('a forgotten card returns the next day', () => {
  expect(gapOf(reviewed('forgot'))).toBe(1);
});

test('the gap grows each time it is remembered', () => {
  const first = reviewed('knew');

  expect(gapOf(reviewed('knew', first, first.dueAt))).toBeGreaterThan(gapOf(first));
});

test('a clock that was set back does not stop a review', () => {
  const earlier = NOW - 9 * DAY;

  expect(reviewed('knew', reviewed('knew'), earlier).dueAt).toBeGreaterThan(earlier);
});

test('a miss that a fast clock dated tomorrow can be reviewed today', () => {
  const early = { ...sides, missedAt: NOW + DAY };
  const [card] = dueCards([], [early], NOW);

  expect(dueCards([{ ...sides, ...nextSchedule(card, 'knew', NOW) }], [early], NOW)).toEqual([]);
});

const question = { stem: '7 × 8?', options: ['54', '56'], correctIndex: 1 };

test('a question with no flashcard becomes one', () => {
  expect(cardOf(question)).toEqual({ front: '7 × 8?', back: '56' });
});

test('a question that needs its picture does not', () => {
  expect(cardOf({ ...question, pictureId: 'picture' })).toBeNull();
});
