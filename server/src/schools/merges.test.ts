import { describe, expect, test } from 'vitest';
import { merge, undoMerge, untie } from './merges';

const joined = { id: 'joined', studentId: 'asha', mergedIntoId: null, deletedAt: null };
const name = { id: 'name', studentId: null, mergedIntoId: null, deletedAt: null };
const other = { ...name, id: 'other' };
const merged = [
  { ...joined, mergedIntoId: 'name' },
  { ...name, studentId: 'asha' },
];

describe('a merge', () => {
  test("gives the roster name the joined entry's place", () => {
    expect(merge([joined, name], 'joined', 'name')).toEqual(merged);
  });

  test('changes nothing the second time', () => {
    expect(merge(merged, 'joined', 'name')).toEqual([]);
  });

  test.each([
    ['of an entry into itself', [joined], 'joined', 'joined'],
    ['of an entry with no account', [other, name], 'other', 'name'],
    ['of a removed entry', [{ ...joined, deletedAt: 1 }, name], 'joined', 'name'],
    ['of an entry that is merged already', [...merged, other], 'joined', 'other'],
    ['of a name that was merged into', [...merged, other], 'name', 'other'],
    ['into a name that has an account', [joined, { ...name, studentId: 'ravi' }], 'joined', 'name'],
    ['into a removed name', [joined, { ...name, deletedAt: 1 }], 'joined', 'name'],
    ['into a merged entry', [joined, { ...name, mergedIntoId: 'other' }], 'joined', 'name'],
  ])('%s is refused', (_case, entries, id, intoId) => {
    expect(() => merge(entries, id, intoId)).toThrow('cannot be merged');
  });
});

describe('undoing a merge', () => {
  test('puts both entries back', () => {
    expect(undoMerge(merged, 'joined')).toEqual([joined, name]);
  });

  test('changes nothing the second time', () => {
    expect(undoMerge([joined, name], 'joined')).toEqual([]);
  });

  test('leaves the name an account that it got after the first was erased', () => {
    const erased = { ...joined, studentId: null };
    const entries = [
      { ...erased, mergedIntoId: 'name' },
      { ...name, studentId: 'ravi' },
    ];

    expect(undoMerge(entries, 'joined')).toEqual([erased]);
  });
});

describe('untying', () => {
  test('parts an entry from its account', () => {
    expect(untie([joined], 'joined')).toEqual([{ ...joined, studentId: null }]);
  });

  test('changes nothing the second time', () => {
    expect(untie([name], 'name')).toEqual([]);
  });

  test('a name that was merged into undoes the merge', () => {
    expect(untie(merged, 'name')).toEqual([joined, name]);
  });

  test('a merged entry is refused', () => {
    expect(() => untie(merged, 'joined')).toThrow('may not');
  });
});
