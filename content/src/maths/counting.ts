import { wholeNumbers } from './numbers';

/** As a child says them: "5, 10, 15". A negative `hop` counts back. */
export function countAloud(first: number, last: number, hop = 1): string {
  return wholeNumbers(0, (last - first) / hop)
    .map((hops) => first + hops * hop)
    .join(', ');
}

/** How many numbers are said in counting on from `start` to `end`. Null if no hop lands there. */
export function hopsBetween(start: number, end: number, hop = 1): number | null {
  let hops = 0;
  let reached = start;
  for (; reached < end; reached += hop) hops++;
  return reached === end ? hops : null;
}

/** Slips in counting things one by one. */
export const MISCOUNTS = {
  missedOne: { en: 'Missed one while counting.', hi: 'गिनते समय एक छोड़ दिया।' },
  missedTwo: { en: 'Missed two while counting.', hi: 'गिनते समय दो छोड़ दिए।' },
  stoppedEarly: { en: 'Stopped before all were counted.', hi: 'सबको गिनने से पहले ही रुक गए।' },
  countedOneExtra: { en: 'Counted one of them twice.', hi: 'एक को दो बार गिन लिया।' },
  countedTwoExtra: {
    en: 'Lost the place and counted two extra.',
    hi: 'गिनते-गिनते भटककर दो अधिक गिन लिए।',
  },
};

export function miscounts(count: number): Record<keyof typeof MISCOUNTS, number | null> {
  return {
    missedOne: count - 1,
    missedTwo: count - 2,
    stoppedEarly: count > 3 ? count - 3 : null,
    countedOneExtra: count + 1,
    countedTwoExtra: count + 2,
  };
}

/** Slips in counting on or back from a number. */
export const HOP_SLIPS = {
  countedTheStart: {
    en: 'Counted the starting number too, and so stopped one early.',
    hi: 'शुरू की संख्या भी गिन ली, इसलिए एक पहले रुक गए।',
  },
  stoppedTwoEarly: {
    en: 'Stopped counting two numbers early.',
    hi: 'गिनती दो संख्या पहले ही रोक दी।',
  },
  wentOneTooFar: { en: 'Counted one number too far.', hi: 'एक संख्या अधिक गिन ली।' },
  wentTwoTooFar: { en: 'Counted two numbers too far.', hi: 'दो संख्याएँ अधिक गिन लीं।' },
};

export function hopSlips(
  end: number,
  direction: 'on' | 'back',
): Record<keyof typeof HOP_SLIPS, number> {
  const hop = direction === 'on' ? 1 : -1;
  return {
    countedTheStart: end - hop,
    stoppedTwoEarly: end - 2 * hop,
    wentOneTooFar: end + hop,
    wentTwoTooFar: end + 2 * hop,
  };
}

/** Slips in finding the total of equal groups. */
export const GROUP_SLIPS = {
  addedTheNumbers: {
    en: 'Added the number of groups to the number in a group.',
    hi: 'समूहों की संख्या और एक समूह की चीज़ों की संख्या को जोड़ दिया।',
  },
  tookOneGroup: { en: 'Counted only one group.', hi: 'केवल एक समूह गिना।' },
  missedGroup: { en: 'Left out one group.', hi: 'एक समूह छोड़ दिया।' },
  countedExtraGroup: { en: 'Counted one group twice.', hi: 'एक समूह दो बार गिन लिया।' },
  countedExtraInEach: { en: 'Counted one extra in every group.', hi: 'हर समूह में एक अधिक गिन लिया।' },
  wentOneTooFar: HOP_SLIPS.wentOneTooFar,
};

export function groupSlips(groups: number, each: number): Record<keyof typeof GROUP_SLIPS, number> {
  return {
    addedTheNumbers: groups + each,
    tookOneGroup: each,
    missedGroup: (groups - 1) * each,
    countedExtraGroup: (groups + 1) * each,
    countedExtraInEach: groups * (each + 1),
    wentOneTooFar: groups * each + 1,
  };
}

/** Slips in picking the greatest or the least of four. */
export const COMPARING_SLIPS = {
  tookRunnerUp: {
    en: 'Chose the one that comes second in order.',
    hi: 'क्रम में दूसरे स्थान वाले को चुन लिया।',
  },
  comparedTooFew: { en: 'Chose without comparing all four.', hi: 'चारों की तुलना किए बिना चुन लिया।' },
  tookOpposite: { en: 'Chose the opposite of what was asked.', hi: 'जो पूछा था उसका उलटा चुन लिया।' },
};

/** `ranked` starts with the right answer. */
export function comparingSlips(
  ranked: readonly number[],
): Record<keyof typeof COMPARING_SLIPS, number | null> {
  const [, tookRunnerUp = null, comparedTooFew = null, tookOpposite = null] = ranked;
  return { tookRunnerUp, comparedTooFew, tookOpposite };
}

/** Slips in counting one kind of thing among several kinds. */
export const SORTING_SLIPS = {
  countedAll: { en: 'Counted everything in the picture.', hi: 'चित्र में जो कुछ था, सब गिन लिया।' },
  countedTheRest: {
    en: 'Counted the ones that were not asked for.',
    hi: 'जो नहीं पूछे गए थे, उन्हें गिन लिया।',
  },
  ...MISCOUNTS,
};

export function sortingSlips(
  count: number,
  total: number,
): Record<keyof typeof SORTING_SLIPS, number | null> {
  return { countedAll: total, countedTheRest: total - count, ...miscounts(count) };
}
