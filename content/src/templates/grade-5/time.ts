import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

export const raceTimeInSeconds = template({
  id: 'race-time-in-seconds',
  topicId: 'maths-5-minutes-and-seconds',
  values: { minutes: range(2, 15), seconds: range(2, 59) },
  difficulty: ({ minutes }) => (minutes <= 6 ? 'easy' : 'medium'),
  mistakes: {
    hundredSeconds: { en: 'Took a minute to be 100 seconds.', hi: 'एक मिनट को 100 सेकंड मान लिया।' },
    multipliedBoth: { en: 'Multiplied the seconds by 60 too.', hi: 'सेकंड को भी 60 से गुणा कर दिया।' },
    minuteTooMany: { en: 'Counted one minute too many.', hi: 'एक मिनट अधिक गिन लिया।' },
    addedNumbers: {
      en: 'Added the minutes without changing them to seconds.',
      hi: 'मिनट को सेकंड में बदले बिना जोड़ दिया।',
    },
    leftOutSeconds: {
      en: 'Changed the minutes, but left out the seconds.',
      hi: 'मिनट बदले, पर सेकंड जोड़ना भूल गए।',
    },
    onlyOneMinute: {
      en: 'Added 60 seconds for only one of the minutes.',
      hi: 'केवल एक मिनट के 60 सेकंड जोड़े।',
    },
  },
  ask: ({ minutes, seconds }) => {
    const total = minutes * 60 + seconds;
    return {
      stem: {
        en: `Asha finishes a race in ${minutes} minutes ${seconds} seconds. How many seconds is that?`,
        hi: `आशा एक दौड़ ${minutes} मिनट ${seconds} सेकंड में पूरी करती है। यह कुल कितने सेकंड हुए?`,
      },
      key: total,
      wrong: {
        hundredSeconds: minutes * 100 + seconds,
        multipliedBoth: (minutes + seconds) * 60,
        minuteTooMany: total + 60,
        addedNumbers: minutes + seconds,
        leftOutSeconds: minutes * 60,
        onlyOneMinute: 60 + seconds,
      },
      steps: [
        {
          en: `${minutes} minutes is ${minutes} × 60 = ${minutes * 60} seconds.`,
          hi: `${minutes} मिनट में ${minutes} × 60 = ${minutes * 60} सेकंड होते हैं।`,
        },
        `${minutes * 60} + ${seconds} = ${total}`,
      ],
    };
  },
  isRight: (option, { minutes, seconds }) =>
    Math.floor(option / 60) === minutes && option % 60 === seconds,
  flashcard: {
    front: { en: 'How many seconds make 1 minute?', hi: '1 मिनट में कितने सेकंड होते हैं?' },
    back: '60',
  },
});

/** From minutes after midnight to the 24-hour clock. */
function timeOfDay(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function duration(total: number): Bilingual {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const hindiHours = hours === 1 ? '1 घंटा' : `${hours} घंटे`;
  if (hours === 0) return { en: `${minutes} min`, hi: `${minutes} मिनट` };
  if (minutes === 0) return { en: `${hours} h`, hi: hindiHours };
  return { en: `${hours} h ${minutes} min`, hi: `${hindiHours} ${minutes} मिनट` };
}

export const journeyTimeFromTimetable = template({
  id: 'journey-time-from-timetable',
  topicId: 'maths-5-elapsed-time',
  values: { leaves: range(5 * 60, 19 * 60, 5), arrives: range(8 * 60, 23 * 60 + 55, 5) },
  when: ({ leaves, arrives }) =>
    arrives - leaves > 120 && arrives - leaves < 600 && (arrives - leaves) % 60 !== 0,
  difficulty: ({ leaves, arrives }) => (arrives % 60 < leaves % 60 ? 'hard' : 'medium'),
  mistakes: {
    minutesBackwards: {
      en: 'Subtracted the minutes in the wrong order instead of borrowing an hour.',
      hi: 'एक घंटा उधार लेने के बजाय मिनट उलटे क्रम में घटा दिए।',
    },
    hourTooMany: { en: 'Counted one hour too many.', hi: 'एक घंटा अधिक गिन लिया।' },
    startedOnTheHour: {
      en: 'Left out the minutes of the leaving time.',
      hi: 'चलने के समय के मिनट छोड़ दिए।',
    },
    endedOnTheHour: {
      en: 'Left out the minutes of the arrival time.',
      hi: 'पहुँचने के समय के मिनट छोड़ दिए।',
    },
    hourTooFew: { en: 'Counted one hour too few.', hi: 'एक घंटा कम गिना।' },
    onlyHours: { en: 'Counted only the full hours.', hi: 'केवल पूरे घंटे गिने।' },
  },
  ask: ({ leaves, arrives }) => {
    const total = arrives - leaves;
    const minutes = total % 60;
    const [start, nearly, end] = [
      timeOfDay(leaves),
      timeOfDay(arrives - minutes),
      timeOfDay(arrives),
    ];
    const shortfall = (leaves % 60) - (arrives % 60);
    const hours = duration(total - minutes);
    return {
      stem: {
        en: `A train leaves at ${start} and arrives at ${end} the same day (24-hour clock). How long is the journey?`,
        hi: `एक रेलगाड़ी ${start} पर चलती है और उसी दिन ${end} पर पहुँचती है (24 घंटे वाली घड़ी)। यात्रा में कितना समय लगता है?`,
      },
      key: total,
      wrong: {
        minutesBackwards: shortfall > 0 ? total + 2 * shortfall : null,
        hourTooMany: total + 60,
        startedOnTheHour: total + (leaves % 60),
        endedOnTheHour: total - (arrives % 60),
        hourTooFew: total - 60,
        onlyHours: total - minutes,
      },
      steps: [
        {
          en: `From ${start} to ${nearly}: ${hours.en}.`,
          hi: `${start} से ${nearly} तक: ${hours.hi}।`,
        },
        {
          en: `From ${nearly} to ${end}: ${minutes} min.`,
          hi: `${nearly} से ${end} तक: ${minutes} मिनट।`,
        },
        { en: `In all: ${duration(total).en}.`, hi: `कुल समय: ${duration(total).hi}।` },
      ],
    };
  },
  show: (minutes) => duration(minutes),
  // Runs the clock forward from the leaving time.
  isRight: (option, { leaves, arrives }) => timeOfDay(leaves + option) === timeOfDay(arrives),
  flashcard: {
    front: {
      en: 'How do you find the time between two clock times?',
      hi: 'दो समयों के बीच की अवधि कैसे निकालते हैं?',
    },
    back: {
      en: 'Count on the full hours, then the minutes. 1 hour is 60 minutes.',
      hi: 'पहले पूरे घंटे गिनिए, फिर मिनट। 1 घंटे में 60 मिनट होते हैं।',
    },
  },
});
