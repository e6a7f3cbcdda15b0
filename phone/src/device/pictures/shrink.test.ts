import { MAX_PICTURE_BYTES } from '@clicker/core/pictures/limits';
import { fromByteArray } from 'base64-js';
import { expect, test, vi } from 'vitest';
import { fitWithin, shrink } from './shrink';

const PHOTO = { width: 4000, height: 3000 };
const FITTING = fromByteArray(new Uint8Array(MAX_PICTURE_BYTES));
const TOO_LARGE = fromByteArray(new Uint8Array(MAX_PICTURE_BYTES + 1));

test.each([
  ['a wide photo', [4000, 3000], [1280, 960]],
  ['a tall photo', [3000, 4000], [960, 1280]],
  ['a small drawing', [300, 200], [300, 200]],
  ['a thin strip', [9000, 1], [1280, 1]],
])('%s is fitted', (_what, [width, height], fitted) => {
  expect(Object.values(fitWithin({ width, height }, 1280))).toEqual(fitted);
});

test('a picture that is too large loses quality before pixels', async () => {
  const encode = vi.fn().mockResolvedValueOnce(TOO_LARGE).mockResolvedValue(FITTING);

  await shrink(PHOTO, encode);

  expect(encode).toHaveBeenLastCalledWith({ width: 1280, height: 960 }, 0.5);
});

test('a picture that the server would refuse is never given', async () => {
  await expect(shrink(PHOTO, async () => TOO_LARGE)).rejects.toThrow('small enough');
});
