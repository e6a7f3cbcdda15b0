import { expect, test } from 'vitest';
import { addToKit } from './kit';

const first = { number: 1, clickerId: 'AAAAA1' };
const third = { number: 3, clickerId: 'AAAAA3' };

test('a new clicker fills the lowest gap', () => {
  const kit = addToKit([first, third], 'BBBBBB', 1);

  expect(kit).toEqual([first, { number: 2, clickerId: 'BBBBBB' }, third]);
});

test('a skipped number stays free', () => {
  const kit = addToKit([first], 'AAAAA3', 3);

  expect(kit).toEqual([first, third]);
});

test('a clicker pressed twice keeps its number', () => {
  const kit = addToKit([first], 'AAAAA1', 1);

  expect(kit).toEqual([first]);
});

test('no clicker is numbered past 999', () => {
  const kit = addToKit([], 'AAAAA1', 1000);

  expect(kit).toEqual([]);
});
