import { expect, test } from 'vitest';
import { inRollOrder } from './order';

const pupil = (rollNumber, rosterName) => ({ rollNumber, rosterName });

test('roll 2 comes before roll 10', () => {
  const ordered = inRollOrder([pupil(10, 'Asha'), pupil(2, 'Ravi')]);

  expect(ordered).toEqual([pupil(2, 'Ravi'), pupil(10, 'Asha')]);
});

test('unnumbered pupils come last, by name', () => {
  const ordered = inRollOrder([pupil(null, 'Ravi'), pupil(null, 'asha'), pupil(9, 'Zoya')]);

  expect(ordered).toEqual([pupil(9, 'Zoya'), pupil(null, 'asha'), pupil(null, 'Ravi')]);
});

test('the given roster keeps its order', () => {
  const roster = [pupil(2, 'Ravi'), pupil(1, 'Asha')];

  inRollOrder(roster);

  expect(roster).toEqual([pupil(2, 'Ravi'), pupil(1, 'Asha')]);
});
