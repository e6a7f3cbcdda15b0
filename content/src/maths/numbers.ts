export function gcd(a: number, b: number): number {
  return b === 0 ? Math.abs(a) : gcd(b, a % b);
}

export function lcm(a: number, b: number): number {
  return (a / gcd(a, b)) * b;
}

export function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

/** The whole numbers from `first` to `last`. */
export function wholeNumbers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_empty, index) => first + index);
}

/** In rising order, with repeats: 12 gives 2, 2, 3. */
export function primeFactors(number: number): number[] {
  for (let factor = 2; factor * factor <= number; factor++) {
    if (number % factor === 0) return [factor, ...primeFactors(number / factor)];
  }
  return number > 1 ? [number] : [];
}

/** `place` is 1 for the ones, 10 for the tens, and so on. */
export function digitAt(number: number, place: number): number {
  return Math.floor(number / place) % 10;
}

/** From the left. */
export function digitsOf(number: number): number[] {
  return Array.from(String(number), Number);
}

/** Removes binary rounding error, so that 0.1 + 0.2 is 0.3. */
export function exact(number: number): number {
  return Number.isInteger(number) ? number + 0 : Number(number.toFixed(8)) + 0;
}

/** As the textbooks print it: a true minus sign, and from 10,000 up, commas for lakhs and crores. */
export function numeral(number: number): string {
  const [whole = '', ...decimals] = String(exact(Math.abs(number))).split('.');
  const grouped = whole.length > 4 ? whole.replace(/\B(?=(\d\d)*\d{3}$)/g, ',') : whole;
  return (exact(number) < 0 ? '−' : '') + [grouped, ...decimals].join('.');
}
