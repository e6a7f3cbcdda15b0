import type { Bilingual } from '../../bilingual';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { inCycle } from '../../maths/collections';
import { wholeNumbers } from '../../maths/numbers';

const DAYS: Bilingual[] = [
  { en: 'Sunday', hi: 'रविवार' },
  { en: 'Monday', hi: 'सोमवार' },
  { en: 'Tuesday', hi: 'मंगलवार' },
  { en: 'Wednesday', hi: 'बुधवार' },
  { en: 'Thursday', hi: 'गुरुवार' },
  { en: 'Friday', hi: 'शुक्रवार' },
  { en: 'Saturday', hi: 'शनिवार' },
];

const MONTHS: Bilingual[] = [
  { en: 'January', hi: 'जनवरी' },
  { en: 'February', hi: 'फ़रवरी' },
  { en: 'March', hi: 'मार्च' },
  { en: 'April', hi: 'अप्रैल' },
  { en: 'May', hi: 'मई' },
  { en: 'June', hi: 'जून' },
  { en: 'July', hi: 'जुलाई' },
  { en: 'August', hi: 'अगस्त' },
  { en: 'September', hi: 'सितंबर' },
  { en: 'October', hi: 'अक्टूबर' },
  { en: 'November', hi: 'नवंबर' },
  { en: 'December', hi: 'दिसंबर' },
];

const SHIFTS = [1, 2, 3, -1, -2, -3];

const CALENDAR_SLIPS = {
  wentWrongWay: { en: 'Mixed up before and after.', hi: 'पहले और बाद को उलटा समझ लिया।' },
  countedTheStart: {
    en: 'Began counting with the one named in the question.',
    hi: 'प्रश्न में दिए नाम को भी गिन लिया।',
  },
  wentOneTooFar: { en: 'Counted one too far.', hi: 'एक अधिक गिन लिया।' },
  wentTwoTooFar: { en: 'Counted two too far.', hi: 'दो अधिक गिन लिए।' },
};

function calendarSlips(
  names: readonly Bilingual[],
  start: number,
  shift: number,
): Record<keyof typeof CALENDAR_SLIPS, Bilingual> {
  const way = Math.sign(shift);
  return {
    wentWrongWay: inCycle(names, start - shift),
    countedTheStart: inCycle(names, start + shift - way),
    wentOneTooFar: inCycle(names, start + shift + way),
    wentTwoTooFar: inCycle(names, start + shift + 2 * way),
  };
}

function calendarSteps(names: readonly Bilingual[], start: number, shift: number): Bilingual[] {
  const from = inCycle(names, start);
  const count = Math.abs(shift);
  const passed = wholeNumbers(0, count).map((hops) =>
    inCycle(names, start + hops * Math.sign(shift)),
  );
  const way = shift > 0 ? { en: 'forward', hi: 'आगे' } : { en: 'back', hi: 'पीछे' };
  return [
    { en: `Go ${way.en} ${count} from ${from.en}.`, hi: `${from.hi} से ${count} ${way.hi} चलो।` },
    { en: passed.map(({ en }) => en).join(' → '), hi: passed.map(({ hi }) => hi).join(' → ') },
  ];
}

function sideOf(shift: number): Bilingual {
  return shift > 0 ? { en: 'after', hi: 'बाद' } : { en: 'before', hi: 'पहले' };
}

export const dayBeforeOrAfter = template({
  id: 'weekday-a-few-days-away',
  topicId: 'maths-2-days-and-months',
  values: { day: range(0, 6), shift: SHIFTS },
  difficulty: ({ shift }) => difficultyBySize(Math.abs(shift), { medium: 2, hard: 3 }),
  mistakes: CALENDAR_SLIPS,
  ask: ({ day, shift }) => {
    const [from, side, count] = [inCycle(DAYS, day), sideOf(shift), Math.abs(shift)];
    return {
      stem: {
        en: `Which day comes ${count === 1 ? 'just' : `${count} days`} ${side.en} ${from.en}?`,
        hi: `${from.hi} के ${count === 1 ? 'ठीक' : `${count} दिन`} ${side.hi} कौन-सा दिन आता है?`,
      },
      key: inCycle(DAYS, day + shift),
      wrong: calendarSlips(DAYS, day, shift),
      steps: calendarSteps(DAYS, day, shift),
    };
  },
  // Asks a real calendar, on which 7 January 2024 was a Sunday.
  isRight: (name, { day, shift }) =>
    name === DAYS[new Date(Date.UTC(2024, 0, 7 + day + shift)).getUTCDay()],
  flashcard: {
    front: { en: 'Say the 7 days of the week.', hi: 'सप्ताह के 7 दिनों के नाम बोलो।' },
    back: { en: DAYS.map(({ en }) => en).join(', '), hi: DAYS.map(({ hi }) => hi).join(', ') },
  },
});

export const monthBeforeOrAfter = template({
  id: 'month-a-few-months-away',
  topicId: 'maths-2-days-and-months',
  values: { month: range(0, 11), shift: SHIFTS },
  difficulty: ({ shift }) => difficultyBySize(Math.abs(shift), { medium: 2, hard: 3 }),
  mistakes: CALENDAR_SLIPS,
  ask: ({ month, shift }) => {
    const [from, side, count] = [inCycle(MONTHS, month), sideOf(shift), Math.abs(shift)];
    return {
      stem: {
        en: `Which month comes ${count === 1 ? 'just' : `${count} months`} ${side.en} ${from.en}?`,
        hi: `${from.hi} के ${count === 1 ? 'ठीक' : `${count} महीने`} ${side.hi} कौन-सा महीना आता है?`,
      },
      key: inCycle(MONTHS, month + shift),
      wrong: calendarSlips(MONTHS, month, shift),
      steps: calendarSteps(MONTHS, month, shift),
    };
  },
  // Asks a real calendar.
  isRight: (name, { month, shift }) =>
    name === MONTHS[new Date(Date.UTC(2024, month + shift)).getUTCMonth()],
  flashcard: {
    front: { en: 'How many months are in a year?', hi: 'एक साल में कितने महीने होते हैं?' },
    back: { en: '12, from January to December', hi: '12, जनवरी से दिसंबर तक' },
  },
});
