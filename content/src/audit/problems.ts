import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { type Random, randomBelow } from '@clicker/core/random';
import type { Problem, Template } from '../generator/template';

export function allProblemsOf({ serials, problem }: Template): Problem[] {
  return Array.from({ length: serials }, (_empty, serial) => problem(serial)).filter(
    (found) => found !== null,
  );
}

/** Drawn evenly, and so with repeats when the template is small. */
export function sampleOf({ serials, problem }: Template, count: number, random: Random): Problem[] {
  const sample: Problem[] = [];
  while (sample.length < count) {
    const found = problem(randomBelow(serials, random));
    if (found) sample.push(found);
  }
  return sample;
}

/** Questions count once when they differ only in their wrong options, or in the order of options. */
export function identityOf({ stem, figure, options, correctIndex }: BankQuestion): string {
  return JSON.stringify([stem, figure, options[correctIndex]]);
}
