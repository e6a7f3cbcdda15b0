import { gcd } from './numbers';

/** Kept as it was written, so 2/4 stays 2/4 until it is reduced. */
export class Fraction {
  readonly numerator: number;
  readonly denominator: number;

  constructor(numerator: number, denominator: number) {
    this.numerator = denominator < 0 ? -numerator : numerator;
    this.denominator = Math.abs(denominator);
  }

  get value(): number {
    return this.numerator / this.denominator;
  }
}

export function fraction(numerator: number, denominator: number): Fraction {
  return new Fraction(numerator, denominator);
}

export function lowestTerms(numerator: number, denominator: number): Fraction {
  const divisor = gcd(numerator, denominator) || 1;
  return new Fraction(numerator / divisor, denominator / divisor);
}
