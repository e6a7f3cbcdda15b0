/** Whether they agree to within that share of their size. By default, only binary rounding. */
export function isClose(a: number, b: number, tolerance = 1e-9): boolean {
  return Math.abs(a - b) <= tolerance * Math.max(1, Math.abs(b));
}

export function toTwoPlaces(number: number): number {
  return Math.round(number * 100) / 100;
}

/** Whether it can be written with two decimal places or fewer, without rounding. */
export function fitsTwoPlaces(number: number): boolean {
  return isClose(toTwoPlaces(number), number);
}
