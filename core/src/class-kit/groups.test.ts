import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { seededRandom } from '../random';
import { mixedGroups, randomGroups } from './groups';

const randoms = fc.string().map(seededRandom);
const idsOf = (count) => Array.from({ length: count }, (_empty, index) => String(index));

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
