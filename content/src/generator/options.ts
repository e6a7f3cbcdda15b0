import { type Random, randomBelow, shuffled } from '@clicker/core/random';
import { MAX_OPTIONS } from '@clicker/core/rows/question';
import type { Wording } from '../bilingual';
import { Fraction } from '../maths/fraction';
import { exact, numeral } from '../maths/numbers';
import { tex } from '../maths/tex';

/** A list of numbers stands for a point, a time, a pair of roots and the like. */
export type OptionValue = number | Fraction | Wording | number[];

const NUMBER_KINDS = {
  whole: (number: number) => Number.isInteger(number) && number >= 0,
  integer: (number: number) => Number.isInteger(number),
  decimal: (number: number) => endsSoon(number) && number >= 0,
  signedDecimal: endsSoon,
};

export type NumberKind = keyof typeof NUMBER_KINDS;

function endsSoon(number: number): boolean {
  return Number.isFinite(number) && Number(number.toFixed(4)) === number;
}

/** Whether a pupil at this level could have written it. */
export function isSensible(option: OptionValue, kind: NumberKind): boolean {
  if (typeof option === 'number') return NUMBER_KINDS[kind](exact(option));
  if (Array.isArray(option)) return option.every((number) => isSensible(number, kind));
  if (!(option instanceof Fraction)) return true;
  return option.denominator !== 0 && isSensible([option.numerator, option.denominator], kind);
}

/** Null for an option that is not a quantity. */
export function sizeOf(option: OptionValue): number | null {
  if (typeof option === 'number') return exact(option);
  return option instanceof Fraction ? exact(option.value) : null;
}

export function wordingOf(option: OptionValue): Wording {
  if (typeof option === 'number') return numeral(option);
  if (Array.isArray(option)) return option.map(numeral).join(', ');
  return option instanceof Fraction ? tex`${option}` : option;
}

export interface Offered<Option> {
  option: Option;
  /** Null for the key. */
  mistake: string | null;
}

/** The key and up to three wrong options, all different in value, in a random order. */
export function chooseOptions<Option extends OptionValue>(
  key: Option,
  wrong: Offered<Option>[],
  random: Random,
): Offered<Option>[] {
  const seen = new Set([identityOf(key)]);
  const different: Offered<Option>[] = [];
  for (const offered of wrong) {
    const identity = identityOf(offered.option);
    if (!seen.has(identity)) different.push(offered);
    seen.add(identity);
  }

  const chosen = aroundKey(sizeOf(key) ?? 0, shuffled(different, random), random);
  return shuffled([{ option: key, mistake: null }, ...chosen], random);
}

function identityOf(option: OptionValue): number | string {
  return sizeOf(option) ?? JSON.stringify(option);
}

/** Makes the key as often the smallest or the largest as in the middle, where the mistakes allow. */
function aroundKey<Option extends OptionValue>(
  keySize: number,
  wrong: Offered<Option>[],
  random: Random,
): Offered<Option>[] {
  const wanted = MAX_OPTIONS - 1;
  const smaller = wrong.filter(({ option }) => (sizeOf(option) ?? keySize) < keySize);
  const others = wrong.filter((offered) => !smaller.includes(offered));
  const below = smaller.slice(0, Math.max(randomBelow(wanted + 1, random), wanted - others.length));
  return [...below, ...others].slice(0, wanted);
}
