import { MAX_PICTURE_BYTES } from '@clicker/core/pictures/limits';
import { byteLength } from 'base64-js';

export interface Size {
  width: number;
  height: number;
}

export const LONGEST_SIDE = 1280;

/** Quality goes before pixels, which small labels need more. At the last step even noise fits. */
const STEPS = [
  { longestSide: LONGEST_SIDE, quality: 0.7 },
  { longestSide: LONGEST_SIDE, quality: 0.5 },
  { longestSide: 1024, quality: 0.5 },
  { longestSide: 800, quality: 0.4 },
  { longestSide: 400, quality: 0.4 },
];

/** Gives the best JPEG that the server would take. `encode` and the result are base64. */
export async function shrink(
  original: Size,
  encode: (size: Size, quality: number) => Promise<string>,
): Promise<string> {
  for (const { longestSide, quality } of STEPS) {
    const base64 = await encode(fitWithin(original, longestSide), quality);
    if (byteLength(base64) <= MAX_PICTURE_BYTES) return base64;
  }
  throw new Error('The picture cannot be made small enough.');
}

/** Keeps the shape, and never enlarges. */
export function fitWithin({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
