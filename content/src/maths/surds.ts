import { primeFactors } from './numbers';
import { tex } from './tex';

/** What is left under the root sign once the squares are taken out: 72 gives 2. */
export function squareFreePart(square: number): number {
  return primeFactors(square).reduce(
    (part, prime) => (part % prime === 0 ? part / prime : part * prime),
    1,
  );
}

/** The square root of a whole number, as a formula in its simplest form: 72 gives 6√2. */
export function simplestRoot(square: number): string {
  const inside = squareFreePart(square);
  const outside = Math.sqrt(square / inside);
  if (inside === 1) return tex`${outside}`;
  return tex`${outside === 1 ? '' : outside}\sqrt{${inside}}`;
}

/** For a line of working: 72 gives √72 = 6√2, and 7 gives only √7. */
export function workedRoot(square: number): string {
  const root = tex`\sqrt{${square}}`;
  return root === simplestRoot(square) ? root : `${root} = ${simplestRoot(square)}`;
}
