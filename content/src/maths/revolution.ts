import { sum, wholeNumbers } from './numbers';

/** The value that exercises give for π. */
export const TEXTBOOK_PI = 22 / 7;

/** How far off a measurement can be when a curved outline is cut into `DOME_SLICES`. */
export const SLICING_TOLERANCE = 0.001;
const DOME_SLICES = 60;

/** A round solid is described by the circles along it, from one end to the other. */
export type Ring = [radius: number, height: number];

/** A hemisphere from its rim to its tip. */
export function dome(radius: number, rimHeight: number): Ring[] {
  return wholeNumbers(0, DOME_SLICES).map((slice) => {
    const radians = (slice / DOME_SLICES) * (Math.PI / 2);
    return [radius * Math.cos(radians), rimHeight + radius * Math.sin(radians)];
  });
}

/** As a multiple of π. */
export function surfaceBySlices(rings: readonly Ring[]): number {
  return sum(slicesOf(rings).map(([r, s, height]) => (r + s) * Math.hypot(r - s, height)));
}

/** As a multiple of π. */
export function volumeBySlices(rings: readonly Ring[]): number {
  return sum(slicesOf(rings).map(([r, s, height]) => ((r * r + r * s + s * s) * height) / 3));
}

function slicesOf(rings: readonly Ring[]): [radius: number, nextRadius: number, height: number][] {
  return rings.map((ring, index) => {
    const next = rings[index + 1] ?? ring;
    return [ring[0], next[0], Math.abs(next[1] - ring[1])];
  });
}
