import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { counted } from '../../maths/counted';

const NOON = 12 * 60;
const DAY_IN_MILLISECONDS = 24 * 60 * 60 * 1000;

/** From the minutes since midnight. */
function timeOfDay(minutes: number): Bilingual {
  const time = `${Math.floor(minutes / 60) % 12 || 12}:${String(minutes % 60).padStart(2, '0')}`;
  if (minutes === NOON) return { en: `${time} noon`, hi: `${time} दोपहर` };
  return minutes < NOON
    ? { en: `${time} a.m.`, hi: `${time} पूर्वाह्न` }
    : { en: `${time} p.m.`, hi: `${time} अपराह्न` };
}

export const findWhenABusArrives = template({
  id: 'find-when-a-morning-bus-arrives',
  topicId: 'maths-4-time-taken',
  values: { start: range(7 * 60, NOON - 5, 5), hours: range(1, 3), minutes: range(5, 55, 5) },
  when: ({ start, hours, minutes }) => start + hours * 60 + minutes !== NOON,
  difficulty: ({ start, hours, minutes }) => {
    const passesTheHour = (start % 60) + minutes >= 60;
    const passesNoon = start + hours * 60 + minutes > NOON;
    if (passesTheHour && passesNoon) return 'hard';
    return passesTheHour || passesNoon ? 'medium' : 'easy';
  },
  mistakes: {
    hourShort: { en: 'Moved on one hour too few.', hi: 'एक घंटा कम आगे बढ़े।' },
    hourExtra: { en: 'Moved on one hour too many.', hi: 'एक घंटा अधिक आगे बढ़ गए।' },
    onlyHours: { en: 'Added the hours, but not the minutes.', hi: 'घंटे जोड़े, पर मिनट नहीं।' },
    onlyMinutes: { en: 'Added the minutes, but not the hours.', hi: 'मिनट जोड़े, पर घंटे नहीं।' },
    fiveExtra: { en: 'Counted on five minutes too many.', hi: 'पाँच मिनट अधिक गिन लिए।' },
    wrongHalfOfDay: { en: 'Mixed up a.m. and p.m.', hi: 'पूर्वाह्न और अपराह्न को आपस में बदल दिया।' },
  },
  ask: ({ start, hours, minutes }) => {
    const end = start + hours * 60 + minutes;
    const [leaves, onTheWay, arrives] = [
      timeOfDay(start),
      timeOfDay(end - minutes),
      timeOfDay(end),
    ];
    const taken = { en: counted(hours, 'hour', 'hours'), hi: counted(hours, 'घंटा', 'घंटे') };
    return {
      stem: {
        en: `A bus leaves at ${leaves.en} and takes ${taken.en} ${minutes} minutes. When does it arrive?`,
        hi: `एक बस ${leaves.hi} पर चलती है और यात्रा में ${taken.hi} ${minutes} मिनट लगते हैं। वह कब पहुँचती है?`,
      },
      key: end,
      wrong: {
        onlyMinutes: start + minutes,
        onlyHours: end - minutes,
        hourShort: end - 60,
        hourExtra: end + 60,
        fiveExtra: end + 5,
        wrongHalfOfDay: end < NOON ? end + NOON : end - NOON,
      },
      steps: [
        { en: `Add ${taken.en}: ${onTheWay.en}`, hi: `${taken.hi} जोड़िए: ${onTheWay.hi}` },
        { en: `Add ${minutes} minutes: ${arrives.en}`, hi: `${minutes} मिनट जोड़िए: ${arrives.hi}` },
      ],
    };
  },
  show: (end) => timeOfDay(end),
  // Times the journey back from the option.
  isRight: (end, { start, hours, minutes }) =>
    Math.floor((end - start) / 60) === hours && (end - start) % 60 === minutes,
  flashcard: {
    front: {
      en: 'How do you find when something ends?',
      hi: 'कोई काम कब पूरा होगा, यह कैसे निकालते हैं?',
    },
    back: {
      en: 'From the start, count on the hours, then the minutes. 60 minutes make an hour.',
      hi: 'शुरू के समय में पहले घंटे, फिर मिनट जोड़िए। 60 मिनट का एक घंटा होता है।',
    },
  },
});

const FEBRUARY = { en: 'February', hi: 'फ़रवरी' };
const MARCH = { en: 'March', hi: 'मार्च' };
const APRIL = { en: 'April', hi: 'अप्रैल' };
const MAY = { en: 'May', hi: 'मई' };

/** One month of each length. Months are numbered from 0, as `Date` numbers them. */
const MONTHS = [
  { year: 2027, number: 1, days: 28, name: FEBRUARY, next: MARCH },
  { year: 2028, number: 1, days: 29, name: FEBRUARY, next: MARCH },
  { year: 2027, number: 2, days: 31, name: MARCH, next: APRIL },
  { year: 2027, number: 3, days: 30, name: APRIL, next: MAY },
];

export const countDaysIntoNextMonth = template({
  id: 'count-days-into-next-month',
  topicId: 'maths-4-calendar',
  values: { month: MONTHS, from: range(14, 26), to: range(2, 20) },
  difficulty: ({ month }) => (month.name === FEBRUARY ? 'hard' : 'medium'),
  mistakes: {
    tookThirty: { en: 'Took the first month to have 30 days.', hi: 'पहले महीने में 30 दिन मान लिए।' },
    tookThirtyOne: {
      en: 'Took the first month to have 31 days.',
      hi: 'पहले महीने में 31 दिन मान लिए।',
    },
    tookTwentyEight: {
      en: 'Took the first month to have 28 days.',
      hi: 'पहले महीने में 28 दिन मान लिए।',
    },
    countedFirstDay: { en: 'Counted the starting day too.', hi: 'शुरू वाले दिन को भी गिन लिया।' },
    subtractedDates: {
      en: 'Subtracted the dates as if they were in one month.',
      hi: 'दोनों तारीखों को एक ही महीने की मानकर घटा दिया।',
    },
    addedDates: { en: 'Added the two dates.', hi: 'दोनों तारीखें जोड़ दीं।' },
    onlySecondMonth: {
      en: 'Counted only the days in the second month.',
      hi: 'केवल दूसरे महीने के दिन गिने।',
    },
  },
  ask: ({ month: { year, days, name, next }, from, to }) => {
    const gap = days - from + to;
    const leapYear = { en: `${year} is a leap year.`, hi: `${year} अधिवर्ष (लीप वर्ष) है।` };
    return {
      stem: {
        en: `In the year ${year}, how many days after ${from} ${name.en} is ${to} ${next.en}?`,
        hi: `वर्ष ${year} में ${from} ${name.hi} के कितने दिन बाद ${to} ${next.hi} है?`,
      },
      key: gap,
      wrong: {
        tookThirty: 30 - from + to,
        tookThirtyOne: 31 - from + to,
        tookTwentyEight: 28 - from + to,
        countedFirstDay: gap + 1,
        subtractedDates: from === to ? null : Math.abs(from - to),
        addedDates: from + to,
        onlySecondMonth: to,
      },
      steps: [
        ...(days === 29 ? [leapYear] : []),
        {
          en: `${name.en} ${year} has ${days} days, so ${days} − ${from} = ${days - from} are left.`,
          hi: `${name.hi} ${year} में ${days} दिन हैं, इसलिए ${days} − ${from} = ${days - from} दिन बचे।`,
        },
        {
          en: `Add ${to} days of ${next.en}: ${days - from} + ${to} = ${gap}.`,
          hi: `${next.hi} के ${to} दिन जोड़िए: ${days - from} + ${to} = ${gap}।`,
        },
      ],
    };
  },
  isRight: (gap, { month: { year, number }, from, to }) =>
    Date.UTC(year, number, from) + gap * DAY_IN_MILLISECONDS === Date.UTC(year, number + 1, to),
  flashcard: {
    front: { en: 'Which months do not have 31 days?', hi: 'किन महीनों में 31 दिन नहीं होते?' },
    back: {
      en: 'April, June, September and November have 30. February has 28, or 29 in a leap year.',
      hi: 'अप्रैल, जून, सितंबर और नवंबर में 30 दिन होते हैं। फ़रवरी में 28, और अधिवर्ष में 29।',
    },
  },
});
