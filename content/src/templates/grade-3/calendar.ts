import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

const SUNDAY = { en: 'Sunday', hi: 'रविवार' };
const WEEKDAYS = [
  SUNDAY,
  { en: 'Monday', hi: 'सोमवार' },
  { en: 'Tuesday', hi: 'मंगलवार' },
  { en: 'Wednesday', hi: 'बुधवार' },
  { en: 'Thursday', hi: 'गुरुवार' },
  { en: 'Friday', hi: 'शुक्रवार' },
  { en: 'Saturday', hi: 'शनिवार' },
];

function weekdayAt(daysAfterSunday: number): Bilingual {
  return WEEKDAYS.at(daysAfterSunday % 7) ?? SUNDAY;
}

export const findTheWeekdayOfADate = template({
  id: 'find-the-weekday-later-in-july',
  topicId: 'maths-3-calendar',
  values: { weekday: range(0, 6), from: range(1, 20), to: range(3, 31) },
  when: ({ from, to }) => to - from >= 2 && to - from <= 24,
  difficulty: ({ from, to }) => {
    if (to - from <= 4) return 'easy';
    return to - from <= 10 || (to - from) % 7 === 0 ? 'medium' : 'hard';
  },
  mistakes: {
    countedFirstDay: { en: 'Counted the starting day too.', hi: 'शुरू वाले दिन को भी गिन लिया।' },
    dayExtra: { en: 'Counted on one day too many.', hi: 'एक दिन अधिक आगे गिन लिया।' },
    countedBack: { en: 'Counted the days backwards.', hi: 'दिन पीछे की ओर गिने।' },
    countedTheDate: {
      en: 'Counted on by the date, not by the days between the dates.',
      hi: 'तारीखों के अंतर के बजाय तारीख जितने दिन आगे गिने।',
    },
    sameDay: {
      en: 'Kept the same day, though the dates are not whole weeks apart.',
      hi: 'वही दिन मान लिया, जबकि तारीखों में पूरे सप्ताहों का अंतर नहीं है।',
    },
  },
  ask: ({ weekday, from, to }) => {
    const gap = to - from;
    const [given, found] = [weekdayAt(weekday), weekdayAt(weekday + gap)];
    const sameDayOn = to - (gap % 7);
    const weeks = {
      en: `Days repeat every 7 days, so ${sameDayOn} July is a ${given.en} too.`,
      hi: `हर 7 दिन बाद वही दिन आता है, इसलिए ${sameDayOn} जुलाई को भी ${given.hi} है।`,
    };
    const days = {
      en: `Count on ${gap % 7} from ${given.en} to reach ${found.en}.`,
      hi: `${given.hi} से ${gap % 7} दिन आगे ${found.hi} है।`,
    };
    return {
      stem: {
        en: `If ${from} July is a ${given.en}, what day is ${to} July?`,
        hi: `यदि ${from} जुलाई को ${given.hi} है, तो ${to} जुलाई को कौन-सा दिन होगा?`,
      },
      key: found,
      wrong: {
        countedFirstDay: weekdayAt(weekday + gap - 1),
        dayExtra: weekdayAt(weekday + gap + 1),
        countedBack: weekdayAt(weekday - gap),
        countedTheDate: weekdayAt(weekday + to),
        sameDay: given,
      },
      steps: [
        {
          en: `It is ${to} − ${from} = ${gap} days later.`,
          hi: `यह ${to} − ${from} = ${gap} दिन बाद है।`,
        },
        ...(gap >= 7 ? [weeks] : []),
        ...(gap % 7 > 0 ? [days] : []),
      ],
    };
  },
  // Turns the calendar back a day at a time.
  isRight: (option, { weekday, from, to }) => {
    let day = WEEKDAYS.indexOf(option);
    for (let date = to; date > from; date--) day = day === 0 ? 6 : day - 1;
    return day === weekday;
  },
  flashcard: {
    front: {
      en: 'After how many days does the same weekday come again?',
      hi: 'सप्ताह का वही दिन कितने दिन बाद फिर आता है?',
    },
    back: { en: '7 days', hi: '7 दिन बाद' },
  },
});
