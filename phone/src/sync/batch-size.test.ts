import { expect, test } from 'vitest';
import { BatchSize } from './batch-size';

test('quick, full batches double the size up to the limit', () => {
  const size = new BatchSize();

  const sizes = Array.from({ length: 8 }, () => {
    size.recordSuccess(size.rows, 100);
    return size.rows;
  });

  expect(sizes).toEqual([100, 200, 400, 800, 1600, 3200, 4000, 4000]);
});

test('a slow batch leaves the size alone', () => {
  const size = new BatchSize();

  size.recordSuccess(50, 6000);

  expect(size.rows).toBe(50);
});

test('a quick batch of a few rows leaves the size alone', () => {
  const size = new BatchSize();

  size.recordSuccess(3, 100);

  expect(size.rows).toBe(50);
});

test('the size never falls below one row', () => {
  const size = new BatchSize();

  size.recordTooMany(1);

  expect(size.rows).toBe(1);
});
