import type { TemplateLanguage } from '../../bilingual';
import { barGraph } from '../../figures/bar-graph';
import { pictograph } from '../../figures/pictograph';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { sum } from '../../maths/numbers';

const DAYS = { en: ['Mon', 'Tue', 'Wed', 'Thu'], hi: ['सोम', 'मंगल', 'बुध', 'गुरु'] };

function dayName(index: number, language: TemplateLanguage): string {
  return DAYS[language][index] ?? '';
}

export const totalFromScaledPictograph = template({
  id: 'total-from-scaled-pictograph',
  topicId: 'maths-5-pictographs',
  values: { a: range(1, 8), b: range(1, 8), c: range(1, 8), d: range(1, 8), scale: [3, 4, 5, 10] },
  difficulty: ({ scale }) => {
    if (scale === 10) return 'easy';
    return scale === 5 ? 'medium' : 'hard';
  },
  mistakes: {
    countedStars: { en: 'Counted each star as one book.', hi: 'हर तारे को एक पुस्तक गिना।' },
    addedScale: {
      en: 'Added the value of a star instead of multiplying by it.',
      hi: 'एक तारे के मान से गुणा करने के बजाय उसे जोड़ दिया।',
    },
    missedRow: { en: 'Left out the last row.', hi: 'आखिरी पंक्ति छोड़ दी।' },
    starTooMany: { en: 'Counted one star too many.', hi: 'एक तारा अधिक गिन लिया।' },
    rowTwice: { en: 'Counted the first row twice.', hi: 'पहली पंक्ति दो बार गिन ली।' },
    allLikeLongest: {
      en: 'Took every row to be as long as the longest.',
      hi: 'हर पंक्ति को सबसे लंबी पंक्ति के बराबर मान लिया।',
    },
  },
  ask: ({ a, b, c, d, scale }) => {
    const counts = [a, b, c, d];
    const allStars = sum(counts);
    const total = allStars * scale;
    const caption = { en: `1 star = ${scale} books`, hi: `1 तारा = ${scale} पुस्तकें` };
    return {
      stem: {
        en: 'The pictograph shows the books lent by a library. How many were lent in the four days?',
        hi: 'चित्रालेख में पुस्तकालय से दी गई पुस्तकें दिखाई गई हैं। चार दिनों में कुल कितनी पुस्तकें दी गईं?',
      },
      figure: (language: TemplateLanguage) =>
        pictograph(
          counts.map((stars, day) => ({ name: dayName(day, language), stars })),
          caption[language],
        ),
      key: total,
      wrong: {
        countedStars: allStars,
        addedScale: allStars + scale,
        missedRow: total - d * scale,
        starTooMany: total + scale,
        rowTwice: total + a * scale,
        allLikeLongest: 4 * Math.max(...counts) * scale,
      },
      steps: [
        {
          en: `Stars: ${counts.join(' + ')} = ${allStars}.`,
          hi: `तारे: ${counts.join(' + ')} = ${allStars}।`,
        },
        {
          en: `Books: ${allStars} × ${scale} = ${total}.`,
          hi: `पुस्तकें: ${allStars} × ${scale} = ${total}।`,
        },
      ],
    };
  },
  // Changes the option back into stars, and takes away each row.
  isRight: (option, { a, b, c, d, scale }) => option / scale - a - b - c - d === 0,
  flashcard: {
    front: {
      en: 'What should you read first in a pictograph?',
      hi: 'चित्रालेख में सबसे पहले क्या देखना चाहिए?',
    },
    back: {
      en: 'The scale: how many things one picture stands for.',
      hi: 'पैमाना: एक चित्र कितनी वस्तुएँ दर्शाता है।',
    },
  },
});

const TICKETS = { en: 'Tickets sold', hi: 'बिके टिकट' };

export const gapBetweenBestAndWorstDay = template({
  id: 'gap-between-best-and-worst-day',
  topicId: 'maths-5-bar-graphs',
  values: {
    a: range(1, 10),
    b: range(1, 10),
    c: range(1, 10),
    d: range(1, 10),
    scale: [5, 10, 20],
  },
  when: ({ a, b, c, d }) => new Set([a, b, c, d]).size === 4,
  difficulty: ({ scale }) => (scale === 10 ? 'easy' : 'medium'),
  mistakes: {
    gaveTallest: {
      en: 'Read the tallest bar, but did not subtract.',
      hi: 'सबसे ऊँचा दंड पढ़ा, पर घटाया नहीं।',
    },
    added: {
      en: 'Added the two bars instead of subtracting.',
      hi: 'दोनों दंडों के मान घटाने के बजाय जोड़ दिए।',
    },
    lineTooHigh: {
      en: 'Read the tallest bar one step too high.',
      hi: 'सबसे ऊँचे दंड को एक खाना अधिक पढ़ा।',
    },
    countedSteps: {
      en: 'Counted the steps between the bars without using the scale.',
      hi: 'दंडों के बीच के खाने गिने, पर पैमाना नहीं लगाया।',
    },
    secondTallest: {
      en: 'Used the second tallest bar in place of the tallest.',
      hi: 'सबसे ऊँचे दंड की जगह दूसरा सबसे ऊँचा दंड ले लिया।',
    },
    secondShortest: {
      en: 'Used the second shortest bar in place of the shortest.',
      hi: 'सबसे छोटे दंड की जगह दूसरा सबसे छोटा दंड ले लिया।',
    },
  },
  ask: ({ a, b, c, d, scale }) => {
    const sales = [a, b, c, d].map((steps) => steps * scale);
    const [least = 0, low = 0, high = 0, most = 0] = [...sales].sort((x, y) => x - y);
    const gap = most - least;
    return {
      stem: {
        en: 'What is the difference between the most and the fewest tickets sold in a day?',
        hi: 'एक दिन में बिके सबसे अधिक और सबसे कम टिकटों में कितना अंतर है?',
      },
      figure: (language: TemplateLanguage) =>
        barGraph(
          TICKETS[language],
          sales.map((value, day) => ({ name: dayName(day, language), value })),
          scale,
        ),
      key: gap,
      wrong: {
        gaveTallest: most,
        added: most + least,
        lineTooHigh: gap + scale,
        countedSteps: gap / scale,
        secondTallest: high - least,
        secondShortest: most - low,
      },
      steps: [
        {
          en: `The tallest bar shows ${most}, and the shortest shows ${least}.`,
          hi: `सबसे ऊँचा दंड ${most} और सबसे छोटा दंड ${least} दिखाता है।`,
        },
        `${most} − ${least} = ${gap}`,
      ],
    };
  },
  // Tries every pair of bars for the widest gap.
  isRight: (option, { a, b, c, d, scale }) => {
    const bars = [a, b, c, d];
    return option / scale === Math.max(...bars.flatMap((one) => bars.map((other) => one - other)));
  },
  flashcard: {
    front: { en: 'How do you read a bar in a bar graph?', hi: 'दंड आलेख में किसी दंड का मान कैसे पढ़ते हैं?' },
    back: {
      en: 'Follow its top across to the number on the scale.',
      hi: 'उसके ऊपरी सिरे की सीध में पैमाने की संख्या देखकर।',
    },
  },
});
