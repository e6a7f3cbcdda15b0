import UPNG from '@pdf-lib/upng';
import { expect, test } from 'vitest';
import { onWhite } from './on-white';

const SIDE = 16;

function pngOf(pixel) {
  const rgba = Uint8Array.from({ length: SIDE * SIDE * 4 }, (_zero, index) => pixel[index % 4]);
  return new Uint8Array(UPNG.encode([rgba.buffer], SIDE, SIDE, 0));
}

test.each([
  ['transparent black turns white', [0, 0, 0, 0], [255, 255, 255]],
  ['faint black turns grey', [0, 0, 0, 51], [204, 204, 204]],
  ['an opaque colour stays', [200, 100, 50, 255], [200, 100, 50]],
])('%s', (_what, rgba, rgb) => {
  const [blue, green, red] = onWhite(pngOf(rgba)).slice(-3);

  expect([red, green, blue]).toEqual(rgb);
});
