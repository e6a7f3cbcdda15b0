import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clickerHolders } from './pairing';

const kit = [
  { number: 1, clickerId: 'AAAAA1' },
  { number: 2, clickerId: 'AAAAA2' },
  { number: 3, clickerId: 'AAAAA3' },
];
const asha = { id: 'asha', rollNumber: 1, clickerId: null };
const bala = { id: 'bala', rollNumber: 2, clickerId: null };

test('clicker N goes to roll number N', () => {
  const holders = clickerHolders(kit, [asha, bala]);

  expect(Object.fromEntries(holders)).toEqual({ AAAAA1: 'asha', AAAAA2: 'bala' });
});

test('a pupil with no roll number has no clicker', () => {
  const holders = clickerHolders(kit, [{ ...asha, rollNumber: null }]);

  expect(holders.size).toBe(0);
});

test('a clicker mapped by hand is taken from its default pupil', () => {
  const holders = clickerHolders(kit, [{ ...asha, clickerId: 'AAAAA2' }, bala]);

  expect(Object.fromEntries(holders)).toEqual({ AAAAA2: 'asha' });
});

test('two pupils can swap clickers', () => {
  const holders = clickerHolders(kit, [
    { ...asha, clickerId: 'AAAAA2' },
    { ...bala, clickerId: 'AAAAA1' },
  ]);

  expect(Object.fromEntries(holders)).toEqual({ AAAAA2: 'asha', AAAAA1: 'bala' });
});

test("a spare replaces the pupil's own clicker", () => {
  const holders = clickerHolders(kit, [asha], [{ clickerId: 'AAAAA3', enrollmentId: 'asha' }]);

  expect(Object.fromEntries(holders)).toEqual({ AAAAA3: 'asha' });
});

test('nobody holds two clickers, whatever is handed out', () => {
  const spare = fc.record({
    clickerId: fc.constantFrom('AAAAA1', 'AAAAA2', 'AAAAA3', 'BBBBBB'),
    enrollmentId: fc.constantFrom('asha', 'bala'),
  });

  fc.assert(
    fc.property(fc.array(spare), (spares) => {
      const pupils = [...clickerHolders(kit, [asha, bala], spares).values()];

      expect(new Set(pupils).size).toBe(pupils.length);
    }),
  );
});
