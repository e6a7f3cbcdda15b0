import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countedSheets } from './merged-sheets';

const merged = [
  { id: 'roster', mergedIntoId: null },
  { id: 'joined', mergedIntoId: 'roster' },
];

function sheet(enrollmentId, changes = {}) {
  return {
    id: enrollmentId,
    enrollmentId,
    activityId: 'quiz',
    submittedAt: 10,
    absent: false,
    answers: [],
    ...changes,
  };
}

test('the results of both entries are kept, under the roster name', () => {
  const counted = countedSheets([sheet('roster'), sheet('joined', { activityId: 'poll' })], merged);

  expect(counted.map((each) => each.enrollmentId)).toEqual(['roster', 'roster']);
});

test('of two sheets for one activity, the first submitted counts', () => {
  const counted = countedSheets([sheet('roster'), sheet('joined', { submittedAt: 5 })], merged);

  expect(counted).toMatchObject([{ id: 'joined' }]);
});

test('of two sheets from one session, the one with the answers counts', () => {
  const counted = countedSheets([sheet('joined'), sheet('roster', { answers: [{}] })], merged);

  expect(counted).toMatchObject([{ id: 'roster' }]);
});

test('the order in which sheets arrived does not change which counts', () => {
  const changes = fc.record({
    submittedAt: fc.nat(1),
    absent: fc.boolean(),
    answers: fc.constantFrom([], [{}]),
  });

  fc.assert(
    fc.property(changes, changes, (one, other) => {
      const [first, second] = [sheet('roster', one), sheet('joined', other)];

      expect(countedSheets([first, second], merged)).toEqual(
        countedSheets([second, first], merged),
      );
    }),
  );
});
