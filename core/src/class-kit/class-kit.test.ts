import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { seededRandom } from '../random';
import { leadOf, scoreOf, standingAfter } from './games';
import { mixedGroups, randomGroups } from './groups';
import { withNextPicked } from './name-picker';

const randoms = fc.string().map(seededRandom);
const idsOf = (count) => Array.from({ length: count }, (_empty, index) => String(index));

describe('the name picker', () => {
  function picks(count, presentIds, random) {
    let round = [];
    return idsOf(count).map(() => (round = withNextPicked(round, presentIds, random)).at(-1));
  }

  test('gives everyone a turn before anyone has two', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 60 }), randoms, (size, random) => {
        const picked = picks(2 * size, idsOf(size), random);
        expect([new Set(picked.slice(0, size)).size, new Set(picked.slice(size)).size]).toEqual([
          size,
          size,
        ]);
      }),
    );
  });

  test('never picks anyone twice running', () => {
    expect(picks(200, idsOf(3), seededRandom('')).join('')).not.toMatch(/(.)\1/);
  });

  test('owes a turn to someone who comes back', () => {
    expect(withNextPicked(['a', 'b'], ['a', 'b', 'back'], Math.random).at(-1)).toBe('back');
  });
});

describe('groups', () => {
  const pupilsOf = (size) => idsOf(size).map((id) => ({ id, mastery: Number(id) }));

  test.each([randomGroups, mixedGroups])(
    '%o places everyone once, in groups of nearly one size',
    (group) => {
      fc.assert(
        fc.property(
          fc.integer({ min: 1, max: 60 }),
          fc.integer({ min: 1, max: 30 }),
          randoms,
          (size, count, random) => {
            const groups = group(pupilsOf(size), count, random);
            const sizes = groups.map(({ length }) => length);

            expect(groups.flat().sort((a, b) => a.mastery - b.mastery)).toEqual(pupilsOf(size));
            expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
          },
        ),
      );
    },
  );

  test('each mixed group has a strong, a middling and a weak pupil', () => {
    const bands = mixedGroups(pupilsOf(12), 4, Math.random).map((group) =>
      group.map(({ mastery }) => Math.floor(mastery / 4)),
    );

    expect(bands).toEqual(Array(4).fill([2, 1, 0]));
  });
});

describe('games', () => {
  const turn = (right, present = 'abcde') => ({ presentIds: [...present], rightIds: [...right] });
  const teams = [[...'abc'], [...'de']];

  test('in tug of war, the greater share pulls, and not the greater number', () => {
    expect(leadOf(teams, [turn('abde')])).toBe(-1);
  });

  test('an absentee does not weaken a team', () => {
    expect(leadOf(teams, [turn('abde', 'abde')])).toBe(0);
  });

  test('someone who is out does not come back by being right', () => {
    expect(standingAfter([...'abcde'], [turn('abc'), turn('ae')])).toEqual(['a']);
  });

  test('when all who stand are wrong, all stay', () => {
    expect(standingAfter([...'abcde'], [turn('ab'), turn('e')])).toEqual(['a', 'b']);
  });

  test("a class's score is out of the whole game", () => {
    expect(scoreOf([turn('abcde'), turn('a', 'ab')])).toBe(30);
  });
});
