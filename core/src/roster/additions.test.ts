import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_ROLL_NUMBER, MAX_ROSTER_SIZE } from '../rows/enrollment';
import { planAdditions } from './additions';
import { readRoster } from './pasted-roster';

const pupil = (rollNumber, rosterName) => ({ rollNumber, rosterName });
const classOf = (size) => Array.from({ length: size }, (_, index) => pupil(index + 1, 'Asha'));

test('two namesakes pasted twice are two pupils', () => {
  const { entries } = readRoster('1. Pooja Kumari\n2. Pooja Kumari');

  const first = planAdditions([], entries);
  const second = planAdditions(first.added, entries);

  expect(first.added).toEqual([pupil(1, 'Pooja Kumari'), pupil(2, 'Pooja Kumari')]);
  expect(second).toEqual({ added: [], alreadyThere: entries, clashes: [], overLimit: false });
});

test.each([
  ['case', 'Asha Rao', 'ASHA RAO'],
  ['spacing', 'K. S. Manjunath', 'K.S.Manjunath'],
  ['Unicode form', 'Jos\u00E9', 'Jose\u0301'],
])('a name that differs only in %s is already there', (_, known, typed) => {
  const { alreadyThere } = planAdditions([pupil(1, known)], [pupil(null, typed)]);

  expect(alreadyThere).toEqual([pupil(null, typed)]);
});

test('a name listed more often than the class has it is a new namesake', () => {
  const { added } = planAdditions(
    [pupil(1, 'Pooja')],
    [pupil(null, 'Pooja'), pupil(null, 'Pooja')],
  );

  expect(added).toEqual([pupil(2, 'Pooja')]);
});

test('a bare name does not stand for a pupil who is also listed by number', () => {
  const { added } = planAdditions([pupil(1, 'Pooja')], [pupil(null, 'Pooja'), pupil(1, 'Pooja')]);

  expect(added).toEqual([pupil(2, 'Pooja')]);
});

test('bare names are numbered on from the highest roll', () => {
  const { added } = planAdditions([pupil(3, 'Asha')], [pupil(null, 'Ravi'), pupil(7, 'Imran')]);

  expect(added).toEqual([pupil(8, 'Ravi'), pupil(7, 'Imran')]);
});

test('after the last possible roll comes the first free one', () => {
  const roster = [pupil(1, 'Asha'), pupil(MAX_ROLL_NUMBER, 'Zoya')];

  expect(planAdditions(roster, [pupil(null, 'Ravi')]).added).toEqual([pupil(2, 'Ravi')]);
});

test('a roll that another name holds is a clash', () => {
  const plan = planAdditions([pupil(1, 'Asha')], [pupil(1, 'Ravi')]);

  expect(plan).toMatchObject({
    added: [],
    clashes: [{ entry: pupil(1, 'Ravi'), holder: pupil(1, 'Asha') }],
  });
});

test('a pupil copied from another class leaves that enrollment behind', () => {
  const enrollment = { ...pupil(1, 'Asha'), id: 'other', clickerId: 'A1B2C3' };

  expect(planAdditions([], [enrollment]).added).toEqual([pupil(1, 'Asha')]);
});

test('the last place in a class can be filled', () => {
  const { added } = planAdditions(classOf(MAX_ROSTER_SIZE - 1), [pupil(null, 'Ravi')]);

  expect(added).toEqual([pupil(MAX_ROSTER_SIZE, 'Ravi')]);
});

test('a list that does not fit adds nobody', () => {
  const plan = planAdditions(classOf(MAX_ROSTER_SIZE - 1), [
    pupil(null, 'Ravi'),
    pupil(null, 'Zoya'),
  ]);

  expect(plan).toMatchObject({ added: [], overLimit: true });
});

describe('for any class and list', () => {
  const lists = fc.array(
    fc.record({
      rosterName: fc.constantFrom('Asha', 'ASHA', 'Ravi', 'पूजा'),
      rollNumber: fc.option(fc.integer({ min: 1, max: 12 }), { freq: 2 }),
    }),
  );
  const rosters = lists.map((list) => planAdditions([], list).added);
  const afterAdding = (roster, list) => [...roster, ...planAdditions(roster, list).added];

  test('adding the list again adds nobody', () => {
    fc.assert(
      fc.property(rosters, lists, (roster, list) => {
        expect(planAdditions(afterAdding(roster, list), list).added).toEqual([]);
      }),
    );
  });

  test('no two pupils share a roll number', () => {
    fc.assert(
      fc.property(rosters, lists, (roster, list) => {
        const rolls = afterAdding(roster, list).map((entry) => entry.rollNumber);

        expect(new Set(rolls).size).toBe(rolls.length);
      }),
    );
  });

  test('every entry is accounted for', () => {
    fc.assert(
      fc.property(rosters, lists, (roster, list) => {
        const { added, alreadyThere, clashes } = planAdditions(roster, list);

        expect(added.length + alreadyThere.length + clashes.length).toBe(list.length);
      }),
    );
  });
});
