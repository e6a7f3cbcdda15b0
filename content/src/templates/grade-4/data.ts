import { allDifferent } from '@clicker/core/rows/fields';
import { barGraph } from '../../figures/bar-graph';
import { pictograph } from '../../figures/pictograph';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

export const totalBooksInAPictograph = template({
  id: 'total-books-lent-in-three-days',
  topicId: 'maths-4-pictographs',
  values: {
    monday: range(1, 10),
    tuesday: range(1, 10),
    wednesday: range(1, 10),
    perStar: [2, 3, 4, 5, 10],
  },
  difficulty: ({ monday, tuesday, wednesday }) =>
    difficultyBySize(monday + tuesday + wednesday, { medium: 11, hard: 21 }),
  mistakes: {
    countedStars: { en: 'Counted each star as one book.', hi: 'हर तारे को एक किताब गिना।' },
    addedScale: {
      en: 'Added the value of a star instead of multiplying by it.',
      hi: 'तारे के मान से गुणा करने के बजाय उसे जोड़ दिया।',
    },
    missedRow: { en: 'Left out the last row.', hi: 'अंतिम पंक्ति छोड़ दी।' },
    starExtra: { en: 'Counted one star too many.', hi: 'एक तारा अधिक गिन लिया।' },
    rowTwice: { en: 'Counted the middle row twice.', hi: 'बीच की पंक्ति दो बार गिन ली।' },
    starAsTen: { en: 'Counted each star as 10 books.', hi: 'हर तारे को 10 किताबें गिना।' },
  },
  ask: ({ monday, tuesday, wednesday, perStar }) => {
    const stars = monday + tuesday + wednesday;
    const rows = [
      { en: 'Mon', hi: 'सोमवार', stars: monday },
      { en: 'Tue', hi: 'मंगलवार', stars: tuesday },
      { en: 'Wed', hi: 'बुधवार', stars: wednesday },
    ];
    const caption = { en: `1 star = ${perStar} books`, hi: `1 तारा = ${perStar} किताबें` };
    const adding = `${monday} + ${tuesday} + ${wednesday} = ${stars}`;
    return {
      stem: {
        en: 'The pictograph shows the books that a library lent. How many books did it lend in the three days?',
        hi: 'चित्रालेख में पुस्तकालय से दी गई किताबें दिखाई गई हैं। तीनों दिनों में कुल कितनी किताबें दी गईं?',
      },
      figure: (language) =>
        pictograph(
          rows.map((row) => ({ name: row[language], stars: row.stars })),
          caption[language],
        ),
      key: stars * perStar,
      wrong: {
        countedStars: stars,
        addedScale: stars + perStar,
        missedRow: (stars - wednesday) * perStar,
        starExtra: (stars + 1) * perStar,
        rowTwice: (stars + tuesday) * perStar,
        starAsTen: stars * 10,
      },
      steps: [
        { en: `Count the stars: ${adding}.`, hi: `तारे गिनिए: ${adding}।` },
        {
          en: `Each is ${perStar} books: ${stars} × ${perStar} = ${stars * perStar}.`,
          hi: `हर तारा ${perStar} किताबें दर्शाता है: ${stars} × ${perStar} = ${stars * perStar}।`,
        },
      ],
    };
  },
  // Takes away the books of two days, and turns the rest back into stars.
  isRight: (books, { monday, tuesday, wednesday, perStar }) =>
    (books - monday * perStar - tuesday * perStar) / perStar === wednesday,
  flashcard: {
    front: { en: 'What do you check first in a pictograph?', hi: 'चित्रालेख में सबसे पहले क्या देखते हैं?' },
    back: { en: 'How many things one picture stands for.', hi: 'एक चित्र कितनी वस्तुएँ दर्शाता है।' },
  },
});

export const compareTallestAndShortestBars = template({
  id: 'compare-most-and-least-liked-games',
  topicId: 'maths-4-bar-graphs',
  values: {
    cricket: range(1, 10),
    kabaddi: range(1, 10),
    khoKho: range(1, 10),
    chess: range(1, 10),
    step: [1, 2, 5],
  },
  when: ({ cricket, kabaddi, khoKho, chess }) => allDifferent([cricket, kabaddi, khoKho, chess]),
  difficulty: ({ step }) => (step === 1 ? 'easy' : 'medium'),
  mistakes: {
    countedLines: {
      en: 'Counted each line of the scale as 1 child.',
      hi: 'पैमाने की हर रेखा को 1 बच्चा गिना।',
    },
    gaveTallest: { en: 'Read only the tallest bar.', hi: 'केवल सबसे ऊँचा दंड पढ़ा।' },
    gaveShortest: { en: 'Read only the shortest bar.', hi: 'केवल सबसे छोटा दंड पढ़ा।' },
    added: {
      en: 'Added the two bars instead of subtracting.',
      hi: 'दोनों दंडों को घटाने के बजाय जोड़ दिया।',
    },
    secondTallest: { en: 'Used the second tallest bar.', hi: 'दूसरा सबसे ऊँचा दंड ले लिया।' },
    addedAll: { en: 'Added all four bars.', hi: 'चारों दंड जोड़ दिए।' },
  },
  ask: ({ cricket, kabaddi, khoKho, chess, step }) => {
    const bars = [
      { en: 'Cricket', hi: 'क्रिकेट', value: cricket * step },
      { en: 'Kabaddi', hi: 'कबड्डी', value: kabaddi * step },
      { en: 'Kho-kho', hi: 'खो-खो', value: khoKho * step },
      { en: 'Chess', hi: 'शतरंज', value: chess * step },
    ];
    const title = { en: 'Number of children', hi: 'बच्चों की संख्या' };
    const [most = 0, second = 0, third = 0, least = 0] = bars
      .map(({ value }) => value)
      .sort((a, b) => b - a);
    return {
      stem: {
        en: 'How many more children chose the most liked game than the least liked one?',
        hi: 'सबसे अधिक पसंद किए गए खेल को सबसे कम पसंद किए गए खेल की तुलना में कितने अधिक बच्चों ने चुना?',
      },
      figure: (language) =>
        barGraph(
          title[language],
          bars.map((bar) => ({ name: bar[language], value: bar.value })),
          step,
        ),
      key: most - least,
      wrong: {
        countedLines: (most - least) / step,
        gaveTallest: most,
        gaveShortest: least,
        added: most + least,
        secondTallest: second - least,
        addedAll: most + second + third + least,
      },
      steps: [
        {
          en: `The tallest bar shows ${most}, and the shortest shows ${least}.`,
          hi: `सबसे ऊँचा दंड ${most} और सबसे छोटा दंड ${least} दर्शाता है।`,
        },
        `${most} − ${least} = ${most - least}`,
      ],
    };
  },
  // It must be the widest gap between any two bars.
  isRight: (gap, { cricket, kabaddi, khoKho, chess, step }) => {
    const heights = [cricket, kabaddi, khoKho, chess];
    return gap / step === Math.max(...heights.flatMap((a) => heights.map((b) => a - b)));
  },
  flashcard: {
    front: { en: 'How do you read a bar in a bar graph?', hi: 'दंड आलेख में किसी दंड को कैसे पढ़ते हैं?' },
    back: {
      en: 'Go across from its top to the number on the scale.',
      hi: 'उसके ऊपरी सिरे की सीध में पैमाने की संख्या देखते हैं।',
    },
  },
});
