import type { Wording } from '../bilingual';
import {
  addWithoutCarrying,
  borrowWithoutReducing,
  subtractSmallerFromLarger,
} from './column-slips';

/** 47 gives 40 and 7. */
function split(number: number): [tens: number, ones: number] {
  return [number - (number % 10), number % 10];
}

export const SUM_SLIPS = {
  lostCarry: {
    en: 'Forgot the new ten made from the ones.',
    hi: 'इकाइयों से बनी नई दहाई जोड़ना भूल गए।',
  },
  subtracted: { en: 'Subtracted instead of adding.', hi: 'जोड़ने की जगह घटा दिया।' },
  addedOnlyTens: {
    en: 'Added only the tens of the second number.',
    hi: 'दूसरी संख्या की केवल दहाइयाँ जोड़ीं।',
  },
  oneShort: { en: 'Counted 1 too few in the ones.', hi: 'इकाइयों में 1 कम गिना।' },
  oneOver: { en: 'Counted 1 too many in the ones.', hi: 'इकाइयों में 1 अधिक गिना।' },
  extraTen: { en: 'Added one ten too many.', hi: 'एक दहाई अधिक जोड़ दी।' },
  wroteSideBySide: {
    en: 'Wrote both digits of the ones’ total, without carrying.',
    hi: 'हासिल लिए बिना इकाइयों के जोड़ के दोनों अंक लिख दिए।',
  },
};

/** For two numbers whose sum is below 100. */
export function sumSlips(
  first: number,
  second: number,
): Record<keyof typeof SUM_SLIPS, number | null> {
  const total = first + second;
  const ones = (first % 10) + (second % 10);
  return {
    lostCarry: ones > 9 ? addWithoutCarrying(first, second) : null,
    subtracted: Math.abs(first - second),
    addedOnlyTens: total - (second % 10),
    oneShort: ones > 0 ? total - 1 : null,
    oneOver: total + 1,
    extraTen: total + 10,
    wroteSideBySide: ones > 9 ? (total - ones) * 10 + ones : null,
  };
}

export function sumSteps(first: number, second: number): Wording[] {
  const [firstTens, firstOnes] = split(first);
  const [secondTens, secondOnes] = split(second);
  const [tens, ones] = [firstTens + secondTens, firstOnes + secondOnes];
  const addingOnes = `${firstOnes} + ${secondOnes} = ${ones}`;
  const addingTens = `${firstTens} + ${secondTens} = ${tens}`;
  return [
    { en: `Add the ones: ${addingOnes}`, hi: `इकाइयाँ जोड़ो: ${addingOnes}` },
    { en: `Add the tens: ${addingTens}`, hi: `दहाइयाँ जोड़ो: ${addingTens}` },
    `${tens} + ${ones} = ${first + second}`,
  ];
}

export const DIFFERENCE_SLIPS = {
  keptTheTen: {
    en: 'Opened a ten but did not take it off the tens.',
    hi: 'दहाई खोली, पर उसे दहाइयों में से कम नहीं किया।',
  },
  flippedOnes: {
    en: 'Subtracted the ones the wrong way round.',
    hi: 'इकाइयों को उलटे क्रम में घटा दिया।',
  },
  added: { en: 'Added instead of subtracting.', hi: 'घटाने की जगह जोड़ दिया।' },
  tookOnlyTens: { en: 'Took away only the tens.', hi: 'केवल दहाइयाँ घटाईं।' },
  tookExtraTen: { en: 'Took away one ten too many.', hi: 'एक दहाई अधिक घटा दी।' },
  tookExtraOne: { en: 'Counted back 1 too far.', hi: 'पीछे गिनते हुए 1 अधिक घटा दिया।' },
  tookOnesTwice: { en: 'Took away the ones twice.', hi: 'इकाइयाँ दो बार घटा दीं।' },
};

/** For two numbers from 10 to 99. */
export function differenceSlips(
  whole: number,
  taken: number,
): Record<keyof typeof DIFFERENCE_SLIPS, number | null> {
  const left = whole - taken;
  const opensTen = whole % 10 < taken % 10;
  return {
    keptTheTen: opensTen ? borrowWithoutReducing(whole, taken) : null,
    flippedOnes: opensTen ? subtractSmallerFromLarger(whole, taken) : null,
    added: whole + taken,
    tookOnlyTens: left + (taken % 10),
    tookExtraTen: left - 10,
    tookExtraOne: left - 1,
    tookOnesTwice: left - (taken % 10),
  };
}

export function differenceSteps(whole: number, taken: number): Wording[] {
  const [takenTens, takenOnes] = split(taken);
  const opensTen = whole % 10 < takenOnes;
  const ones = (whole % 10) + (opensTen ? 10 : 0);
  const tens = whole - ones;
  const parts = `${whole} = ${tens} + ${ones}`;
  const takingOnes = `${ones} − ${takenOnes} = ${ones - takenOnes}`;
  const takingTens = `${tens} − ${takenTens} = ${tens - takenTens}`;
  return [
    opensTen ? { en: `Open one ten: ${parts}`, hi: `एक दहाई खोलो: ${parts}` } : parts,
    { en: `Take away the ones: ${takingOnes}`, hi: `इकाइयाँ घटाओ: ${takingOnes}` },
    { en: `Take away the tens: ${takingTens}`, hi: `दहाइयाँ घटाओ: ${takingTens}` },
    `${tens - takenTens} + ${ones - takenOnes} = ${whole - taken}`,
  ];
}
