import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { exact } from '../../maths/numbers';

export const daysForAnotherTeam = template({
  id: 'days-for-another-team',
  topicId: 'maths-8-inverse-proportion',
  values: { workers: range(2, 40), days: range(4, 48), team: range(2, 40) },
  when: ({ workers, days, team }) =>
    workers !== team && (workers * days) % team === 0 && team <= 3 * workers && workers <= 3 * team,
  difficulty: ({ workers, team }) =>
    workers % team === 0 || team % workers === 0 ? 'medium' : 'hard',
  mistakes: {
    direct: {
      en: 'Used direct proportion (to the nearest day).',
      hi: 'सीधा समानुपात लगा दिया (निकटतम दिन तक)।',
    },
    dayPerWorker: {
      en: 'Took each worker to save exactly one day.',
      hi: 'मान लिया कि हर मज़दूर से ठीक एक दिन बचता है।',
    },
    sameChange: {
      en: 'Changed the days by as much as the workers, in the same direction.',
      hi: 'मज़दूर जितने बढ़े या घटे, दिन भी उतने ही बढ़ा या घटा दिए।',
    },
    oneWorker: {
      en: 'Found the time that one worker would take.',
      hi: 'एक मज़दूर को लगने वाला समय निकाल दिया।',
    },
    gaveChange: {
      en: 'Gave the change in the number of days.',
      hi: 'दिनों की संख्या का अंतर बता दिया।',
    },
    unchanged: { en: 'Took the time to stay the same.', hi: 'मान लिया कि समय उतना ही रहेगा।' },
  },
  ask: ({ workers, days, team }) => {
    const key = (workers * days) / team;
    const adjusted = (change: number): number | null => (days + change > 0 ? days + change : null);
    return {
      stem: {
        en: `${workers} workers build a wall in ${days} days. How many days would ${team} workers take, each working at the same rate?`,
        hi: `${workers} मज़दूर एक दीवार ${days} दिन में बनाते हैं। उसी गति से काम करने वाले ${team} मज़दूर उसे कितने दिन में बनाएँगे?`,
      },
      key,
      wrong: {
        direct: Math.round((days * team) / workers),
        dayPerWorker: adjusted(workers - team),
        sameChange: adjusted(team - workers),
        oneWorker: workers * days,
        gaveChange: Math.abs(key - days),
        unchanged: days,
      },
      steps: [
        {
          en: 'Workers and days are in inverse proportion, so their product stays the same.',
          hi: 'मज़दूर और दिन प्रतिलोम समानुपात में हैं, इसलिए उनका गुणनफल नहीं बदलता।',
        },
        `${workers} × ${days} = ${workers * days}`,
        `${workers * days} ÷ ${team} = ${key}`,
      ],
    };
  },
  // The team's daily share of the wall must add up to one wall.
  isRight: (taken, { workers, days, team }) => exact((1 / days / workers) * team * taken) === 1,
  flashcard: {
    front: {
      en: 'What stays the same in inverse proportion?',
      hi: 'प्रतिलोम समानुपात में क्या नहीं बदलता?',
    },
    back: { en: 'The product of the two quantities.', hi: 'दोनों राशियों का गुणनफल।' },
  },
});

export const angleOfAPieSlice = template({
  id: 'angle-of-a-pie-slice',
  topicId: 'maths-8-pie-charts',
  values: {
    total: [20, 24, 30, 36, 40, 45, 60, 72, 90, 120, 180, 200, 240, 300, 600, 720, 900],
    angle: range(18, 240),
  },
  when: ({ total, angle }) => (total * angle) % 360 === 0 && total * angle > 360,
  difficulty: ({ total }) => (360 % total === 0 ? 'easy' : 'medium'),
  numbers: 'decimal',
  mistakes: {
    gavePercent: {
      en: 'Found the percentage (to the nearest whole), not the angle.',
      hi: 'कोण के बजाय प्रतिशत (निकटतम पूर्ण संख्या तक) निकाल दिया।',
    },
    halfTurn: { en: 'Took the whole circle to be 180°.', hi: 'पूरे वृत्त को 180° मान लिया।' },
    gaveTheRest: {
      en: 'Found the angle for all the other students.',
      hi: 'बाकी विद्यार्थियों का कोण निकाल दिया।',
    },
    gaveCount: {
      en: 'Took the number of students as the angle.',
      hi: 'विद्यार्थियों की संख्या को ही कोण मान लिया।',
    },
    subtractedCount: {
      en: 'Subtracted the number of students from 360°.',
      hi: '360° में से विद्यार्थियों की संख्या घटा दी।',
    },
    dividedByRest: {
      en: 'Divided by the other students, not by all (to the nearest degree).',
      hi: 'कुल के बजाय बाकी विद्यार्थियों की संख्या से भाग दिया (निकटतम अंश तक)।',
    },
  },
  ask: ({ total, angle }) => {
    const count = (total * angle) / 360;
    return {
      stem: {
        en: `Of ${total} students, ${count} like kabaddi best. What is the angle of their slice in a pie chart?`,
        hi: `${total} विद्यार्थियों में से ${count} को कबड्डी सबसे अधिक पसंद है। पाई चार्ट में उनके भाग का कोण क्या होगा?`,
      },
      key: angle,
      wrong: {
        gavePercent: Math.round((count * 100) / total),
        halfTurn: angle / 2,
        gaveTheRest: 360 - angle,
        gaveCount: count < 360 ? count : null,
        subtractedCount: count < 360 ? 360 - count : null,
        dividedByRest: angle < 180 ? Math.round((count * 360) / (total - count)) : null,
      },
      steps: [
        {
          en: `All ${total} students make the full 360°.`,
          hi: `सभी ${total} विद्यार्थी मिलकर पूरा 360° बनाते हैं।`,
        },
        `360° × ${count} ÷ ${total} = ${angle}°`,
      ],
    };
  },
  show: (angle) => `${angle}°`,
  // The slice must be to the rest of the circle as its students are to the others.
  isRight: (slice, { total, angle }) => {
    const count = (total * angle) / 360;
    return slice * (total - count) === (360 - slice) * count;
  },
  flashcard: {
    front: {
      en: 'How do you find the angle of a slice of a pie chart?',
      hi: 'पाई चार्ट के किसी भाग का कोण कैसे निकालते हैं?',
    },
    back: { en: '360° × part ÷ whole', hi: '360° × भाग ÷ कुल' },
  },
});
