import { digitAt, sum } from './numbers';

/** 1, 10, 100 and so on, one for each digit. */
export function placesOf(number: number): number[] {
  return Array.from(String(number), (_digit, power) => 10 ** power);
}

function columnByColumn(
  a: number,
  b: number,
  digitOf: (top: number, bottom: number) => number,
): number {
  const places = placesOf(Math.max(a, b));
  return sum(places.map((place) => digitOf(digitAt(a, place), digitAt(b, place)) * place));
}

/** The places that receive a carry in a + b, from the right: 58 + 67 gives 10 and 100. */
export function carriesInto(a: number, b: number): number[] {
  return placesOf(Math.max(a, b) * 10).filter((place) => (a % place) + (b % place) >= place);
}

/** The places that lend in a − b, from the right: 302 − 158 gives 10 and 100. */
export function borrowsFrom(a: number, b: number): number[] {
  return placesOf(a).filter((place) => a % place < b % place);
}

/** The last column is still written in full: 58 + 67 gives 115. */
export function addWithoutCarrying(a: number, b: number): number {
  return a + b - sum(carriesInto(a, b).filter((place) => place <= Math.max(a, b)));
}

/** In every column, whichever digit is on top: 52 − 38 gives 26. */
export function subtractSmallerFromLarger(a: number, b: number): number {
  return columnByColumn(a, b, (top, bottom) => Math.abs(top - bottom));
}

/** Borrows, but leaves the digit that lent as it was: 52 − 38 gives 24. */
export function borrowWithoutReducing(a: number, b: number): number {
  return columnByColumn(a, b, (top, bottom) => (top + 10 - bottom) % 10);
}

/** By one digit. The last column is still written in full: 47 × 6 gives 242. */
export function multiplyWithoutCarrying(number: number, digit: number): number {
  return sum(
    placesOf(number).map((place) => {
      const product = digitAt(number, place) * digit;
      return (place * 10 > number ? product : product % 10) * place;
    }),
  );
}
