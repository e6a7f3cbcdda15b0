import { numeral } from './numbers';

/** The terms of an arithmetic progression, each made from the one before it. */
export function termsByAdding(first: number, difference: number, count: number): number[] {
  const found: number[] = [];
  for (let term = first; found.length < count; term += difference) found.push(term);
  return found;
}

/** As an exercise gives an arithmetic progression: 3, 7, 11, … */
export function openingTerms(first: number, difference: number): string {
  return `${termsByAdding(first, difference, 3).map(numeral).join(', ')}, …`;
}
