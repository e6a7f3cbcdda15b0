import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { courseProgressOf, earnsCertificate } from './certificates';
import { missionsOn } from './missions';
import { rewardsOf } from './rewards';

// Each time is written as the student's clock showed it, with the zone that they were in.
const dateOf = (time) => time.slice(0, 10);
const momentOf = (time) => ({ now: Date.parse(time), today: dateOf(time) });
const noon = (day) => new Date(Date.UTC(2026, 2, day, 12)).toISOString();

function workAt(time, counts = {}) {
  const at = Date.parse(time);
  const oneWrongAnswer = { answered: 1, correct: 0, topics: 1, mockTests: 0 };
  return { date: dateOf(time), firstAt: at, lastAt: at, ...oneWrongAnswer, ...counts };
}

const rewardsAt = (now, times) =>
  rewardsOf(
    times.map((time) => workAt(time)),
    momentOf(now),
  );
const streakAt = (now, times) => rewardsAt(now, times).streak.days;

describe('a streak', () => {
  test('stands before the first answer of the day', () => {
    expect(streakAt(noon(4), [1, 2, 3].map(noon))).toBe(3);
  });

  test('ends once a day has been missed', () => {
    expect(streakAt(noon(5), [1, 2, 3].map(noon))).toBe(0);
  });

  test('starts again at one', () => {
    expect(streakAt(noon(5), [1, 2, 3, 5].map(noon))).toBe(1);
  });

  test('counts answers either side of midnight as two days', () => {
    const times = ['2026-03-01T23:59+05:30', '2026-03-02T00:01+05:30'];

    expect(streakAt(times[1], times)).toBe(2);
  });

  test('survives a journey west into yesterday', () => {
    const times = ['2026-03-01T10:00+05:30', '2026-03-02T00:30+05:30'];

    expect(streakAt('2026-03-01T23:45+03:00', times)).toBe(2);
  });

  test('survives a journey east that skips a date', () => {
    const times = ['2026-03-01T20:00-10:00', '2026-03-03T09:00+13:00'];

    expect(streakAt(times[1], times)).toBe(2);
  });

  test('ignores work that a wrong clock dated years ahead', () => {
    expect(streakAt(noon(2), [noon(1), noon(2), noon(900)])).toBe(2);
  });

  test('equals a count back through the calendar', () => {
    const someDays = fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9]);
    fc.assert(
      fc.property(someDays, (days) => {
        const last = days.includes(9) ? 9 : 8;
        let count = 0;
        while (days.includes(last - count)) count++;

        expect(streakAt(noon(9), days.map(noon))).toBe(count);
      }),
    );
  });
});

describe('badges', () => {
  const daysInARow = (length) => Array.from({ length }, (_empty, index) => noon(index + 1));

  test.each([
    [6, []],
    [7, [7]],
    [30, [7, 30]],
    [100, [7, 30, 100]],
  ])('%i days in a row give %j', (length, badges) => {
    expect(rewardsAt(noon(length), daysInARow(length)).badges).toEqual(badges);
  });

  test('one stays after its streak has ended', () => {
    expect(rewardsAt(noon(20), daysInARow(7)).badges).toEqual([7]);
  });
});

describe('coins', () => {
  const coinsFor = (counts) => rewardsOf([workAt(noon(1), counts)], momentOf(noon(9))).coins;

  test("a past day's missions never change, since coins are counted from them", () => {
    expect(missionsOn('2026-03-01', undefined)).toMatchObject([
      { goal: 'answered', target: 15 },
      { goal: 'correct', target: 6 },
      { goal: 'topics', target: 4 },
    ]);
  });

  test('a correct answer earns one', () => {
    expect(coinsFor({ answered: 4, correct: 3 })).toBe(3);
  });

  test('a completed mission earns ten', () => {
    expect(coinsFor({ answered: 15 })).toBe(10);
  });

  test('a mission pays once, however far it is passed', () => {
    expect(coinsFor({ answered: 60 })).toBe(10);
  });
});

describe('a certificate', () => {
  const strong = { level: 'strong', marked: 5 };
  const isEarnedWith = (records) =>
    earnsCertificate(
      courseProgressOf([{ id: 'x' }, { id: 'y' }], new Map(Object.entries(records))),
    );

  test('is earned when every topic is strong', () => {
    expect(isEarnedWith({ x: strong, y: strong })).toBe(true);
  });

  test.each([
    ['untried', undefined],
    ['developing', { level: 'developing', marked: 20 }],
    ['strong by one lucky answer', { level: 'strong', marked: 1 }],
  ])('waits for a topic that is %s', (_state, y) => {
    expect(isEarnedWith({ x: strong, y })).toBe(false);
  });

  test('is not earned in a course with no topics', () => {
    expect(earnsCertificate(courseProgressOf([], new Map()))).toBe(false);
  });
});
