import { Fraction } from './fraction';
import { exact, numeral } from './numbers';

type Piece = string | number | Fraction;

/** A formula inside a sentence. Keep words outside it: the formula fonts have no Hindi. */
export function tex(source: TemplateStringsArray, ...pieces: Piece[]): string {
  return `\\(${String.raw(source, ...pieces.map(texOf))}\\)`;
}

function texOf(piece: Piece): string {
  if (typeof piece === 'string') return piece;
  if (!(piece instanceof Fraction)) return String(exact(piece));

  const { numerator, denominator } = piece;
  if (denominator === 1) return String(numerator);
  return `${numerator < 0 ? '-' : ''}\\frac{${Math.abs(numerator)}}{${denominator}}`;
}

/** A number as it is put into an expression: in brackets when it is negative. */
export function bracketed(number: number): string {
  return number < 0 ? `(${numeral(number)})` : numeral(number);
}

/** The TeX for a sum of terms: [2, 'x^2'], [-1, 'x'], [0, ''] gives `2x^2 - x`. */
export function terms(...list: [coefficient: number, variable: string][]): string {
  const written = list
    .filter(([coefficient]) => coefficient !== 0)
    .map(([coefficient, variable]) => {
      const size = exact(Math.abs(coefficient));
      return `${coefficient < 0 ? '-' : '+'} ${size === 1 && variable ? '' : size}${variable}`;
    });
  return written.join(' ').replace(/^\+ /, '').replace(/^- /, '-') || '0';
}
