import type { Bilingual, Wording } from '../bilingual';
import {
  addWithoutCarrying,
  borrowsFrom,
  borrowWithoutReducing,
  carriesInto,
  placesOf,
  subtractSmallerFromLarger,
} from './column-slips';
import { digitAt } from './numbers';

const COLUMNS = [
  { place: 1, en: 'Ones', hi: 'इकाई' },
  { place: 10, en: 'Tens', hi: 'दहाई' },
  { place: 100, en: 'Hundreds', hi: 'सैकड़ा' },
  { place: 1000, en: 'Thousands', hi: 'हज़ार' },
];

export const ADDITION_MISTAKES = {
  forgotToCarry: { en: 'Forgot to carry.', hi: 'हासिल जोड़ना भूल गए।' },
  carriedTwice: { en: 'Added a carry twice.', hi: 'एक हासिल दो बार जोड़ दिया।' },
  carriedNeedlessly: {
    en: 'Carried 1 where there was nothing to carry.',
    hi: 'जहाँ हासिल नहीं था, वहाँ भी 1 जोड़ दिया।',
  },
  subtracted: { en: 'Subtracted instead of adding.', hi: 'जोड़ने के बजाय घटा दिया।' },
  oneShort: { en: 'Counted one too few in the ones.', hi: 'इकाइयाँ जोड़ते समय एक कम गिना।' },
  oneExtra: { en: 'Counted one too many in the ones.', hi: 'इकाइयाँ जोड़ते समय एक अधिक गिना।' },
  tenExtra: { en: 'Counted one ten too many.', hi: 'एक दहाई अधिक गिनी।' },
  onesAsTens: {
    en: 'Added the ones of the second number as tens.',
    hi: 'दूसरी संख्या की इकाइयों को दहाइयाँ मानकर जोड़ा।',
  },
  tenShort: { en: 'Counted one ten too few.', hi: 'एक दहाई कम गिनी।' },
} satisfies Record<string, Bilingual>;

export function wrongSums(
  a: number,
  b: number,
): Record<keyof typeof ADDITION_MISTAKES, number | null> {
  const total = a + b;
  const carries = carriesInto(a, b);
  const [firstCarry] = carries;
  const noCarry = placesOf(total).find((place) => place > 1 && !carries.includes(place));
  const hasOnesToCount = a % 10 > 0 && b % 10 > 0;
  return {
    forgotToCarry: addWithoutCarrying(a, b),
    carriedTwice: firstCarry ? total + firstCarry : null,
    carriedNeedlessly: noCarry ? total + noCarry : null,
    subtracted: Math.abs(a - b),
    oneShort: hasOnesToCount ? total - 1 : null,
    oneExtra: hasOnesToCount ? total + 1 : null,
    tenExtra: total + 10,
    onesAsTens: total + (b % 10) * 9,
    tenShort: total - 10,
  };
}

/** A step for each column, for numbers of up to four digits. */
export function additionSteps(a: number, b: number): Wording[] {
  const carries = carriesInto(a, b);
  const larger = Math.max(a, b);
  const steps = COLUMNS.filter(({ place }) => place <= larger).map(({ place, en, hi }) => {
    const [top, bottom] = [digitAt(a, place), digitAt(b, place)];
    const carried = carries.includes(place) ? 1 : 0;
    const total = carried + top + bottom;
    const working = `${carried ? '1 + ' : ''}${top} + ${bottom} = ${total}`;
    if (total < 10 || place * 10 > larger)
      return { en: `${en}: ${working}.`, hi: `${hi}: ${working}।` };
    return {
      en: `${en}: ${working}. Write ${total % 10} and carry 1.`,
      hi: `${hi}: ${working}। ${total % 10} लिखिए, हासिल 1।`,
    };
  });
  return [...steps, `${a} + ${b} = ${a + b}`];
}

export const SUBTRACTION_MISTAKES = {
  smallerFromLarger: {
    en: 'Took the smaller digit from the larger one instead of borrowing.',
    hi: 'उधार लेने के बजाय बड़े अंक में से छोटा अंक घटा दिया।',
  },
  forgotToReduce: {
    en: 'Borrowed, but did not reduce the digit that lent.',
    hi: 'उधार लिया, पर उधार देने वाले अंक को कम नहीं किया।',
  },
  reducedNeedlessly: {
    en: 'Reduced a digit that had not lent anything.',
    hi: 'जिस अंक से उधार नहीं लिया था, उसे भी कम कर दिया।',
  },
  added: { en: 'Added instead of subtracting.', hi: 'घटाने के बजाय जोड़ दिया।' },
  oneTooMany: { en: 'Counted back one too many in the ones.', hi: 'इकाइयों में एक अधिक घटा दिया।' },
  oneTooFew: { en: 'Counted back one too few in the ones.', hi: 'इकाइयों में एक कम घटाया।' },
  tenTooMany: { en: 'Took away one ten too many.', hi: 'एक दहाई अधिक घटा दी।' },
  onesTwice: { en: 'Took away the ones twice.', hi: 'इकाइयाँ दो बार घटा दीं।' },
  tenTooFew: { en: 'Took away one ten too few.', hi: 'एक दहाई कम घटाई।' },
} satisfies Record<string, Bilingual>;

export function wrongDifferences(
  a: number,
  b: number,
): Record<keyof typeof SUBTRACTION_MISTAKES, number | null> {
  const difference = a - b;
  const lenders = borrowsFrom(a, b);
  const notLending = placesOf(a).find(
    (place) => place > 1 && !lenders.includes(place) && digitAt(difference, place) > 0,
  );
  const hasOnesToCount = b % 10 > 0;
  return {
    smallerFromLarger: subtractSmallerFromLarger(a, b),
    forgotToReduce: borrowWithoutReducing(a, b),
    reducedNeedlessly: notLending ? difference - notLending : null,
    added: a + b,
    oneTooMany: hasOnesToCount ? difference - 1 : null,
    oneTooFew: hasOnesToCount ? difference + 1 : null,
    tenTooMany: difference - 10,
    onesTwice: difference - (b % 10),
    tenTooFew: difference + 10,
  };
}

/** For a digit that borrows, lends or does both. */
function regrouping(borrows: boolean, lends: boolean): Bilingual {
  if (!lends) return { en: 'borrowing', hi: 'उधार लेने' };
  if (!borrows) return { en: 'lending 1', hi: '1 उधार देने' };
  return { en: 'borrowing 10 and lending 1', hi: '10 उधार लेने और 1 उधार देने' };
}

/** A step for each column, for numbers of up to four digits. */
export function subtractionSteps(a: number, b: number): Wording[] {
  const lenders = borrowsFrom(a, b);
  const steps = COLUMNS.filter(({ place }) => place <= a).map(({ place, en, hi }) => {
    const [digit, bottom] = [digitAt(a, place), digitAt(b, place)];
    const [borrows, lends] = [lenders.includes(place * 10), lenders.includes(place)];
    const top = digit + (borrows ? 10 : 0) - (lends ? 1 : 0);
    const working = `${top} − ${bottom} = ${top - bottom}`;
    if (top === digit) return { en: `${en}: ${working}.`, hi: `${hi}: ${working}।` };
    const change = regrouping(borrows, lends);
    return {
      en: `${en}: after ${change.en}, ${digit} becomes ${top}, and ${working}.`,
      hi: `${hi}: ${change.hi} के बाद ${digit} की जगह ${top} है, और ${working}।`,
    };
  });
  return [...steps, `${a} − ${b} = ${a - b}`];
}
