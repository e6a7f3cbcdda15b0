import type { Figure } from '@clicker/core/rows/figure';
import type { TemplateLanguage } from '../../bilingual';
import { shadedIn } from '../../figures/inspect';
import { pictograph } from '../../figures/pictograph';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { MISCOUNTS, miscounts } from '../../maths/counting';
import { sum } from '../../maths/numbers';

const FRUITS = ['mango', 'guava', 'apple'] as const;
type Fruit = (typeof FRUITS)[number];
const FRUIT_NAMES = {
  mango: { en: 'Mango', hi: 'आम' },
  guava: { en: 'Guava', hi: 'अमरूद' },
  apple: { en: 'Apple', hi: 'सेब' },
};
const VOTES = { mango: range(2, 10), guava: range(2, 10), apple: range(2, 10) };

function fruitChart(votes: Record<Fruit, number>, language: TemplateLanguage): Figure {
  return pictograph(
    FRUITS.map((fruit) => ({ name: FRUIT_NAMES[fruit][language], stars: votes[fruit] })),
    { en: '1 star = 1 child', hi: '1 तारा = 1 बच्चा' }[language],
  );
}

export const totalOfFruitChart = template({
  id: 'total-of-a-fruit-chart',
  topicId: 'maths-2-reading-charts',
  values: VOTES,
  difficulty: ({ mango, guava, apple }) =>
    difficultyBySize(mango + guava + apple, { medium: 16, hard: 22 }),
  mistakes: {
    missedRow: { en: 'Left out the last row.', hi: 'आखिरी पंक्ति छोड़ दी।' },
    addedRowTwice: { en: 'Added one row twice.', hi: 'एक पंक्ति दो बार जोड़ दी।' },
    ...MISCOUNTS,
  },
  ask: (votes) => {
    const rows = FRUITS.map((fruit) => votes[fruit]);
    const key = sum(rows);
    return {
      stem: {
        en: 'Each child chose one fruit. How many children are there in all?',
        hi: 'हर बच्चे ने एक फल चुना। कुल कितने बच्चे हैं?',
      },
      figure: (language) => fruitChart(votes, language),
      key,
      wrong: { missedRow: key - votes.apple, addedRowTwice: key + votes.guava, ...miscounts(key) },
      steps: [
        { en: `Count each row: ${rows.join(', ')}.`, hi: `हर पंक्ति गिनो: ${rows.join(', ')}।` },
        `${rows.join(' + ')} = ${key}`,
      ],
    };
  },
  isRight: (total, votes) => total === shadedIn(fruitChart(votes, 'en')).length,
  flashcard: {
    front: {
      en: 'How do we find the total in a picture chart?',
      hi: 'चित्र-तालिका में कुल संख्या कैसे पता करें?',
    },
    back: { en: 'Count each row. Add the rows.', hi: 'हर पंक्ति गिनो। फिर सबको जोड़ो।' },
  },
});

export const compareFruitRows = template({
  id: 'how-many-more-on-a-fruit-chart',
  topicId: 'maths-2-comparing-data',
  values: { ...VOTES, more: FRUITS, fewer: FRUITS },
  when: ({ more, fewer, ...votes }) => votes[more] > votes[fewer],
  difficulty: ({ more, fewer, ...votes }) =>
    difficultyBySize(votes[more] - votes[fewer], { medium: 2, hard: 5 }),
  mistakes: {
    gaveLongerRow: { en: 'Counted only the longer row.', hi: 'केवल लंबी पंक्ति गिनी।' },
    gaveShorterRow: { en: 'Counted only the shorter row.', hi: 'केवल छोटी पंक्ति गिनी।' },
    added: { en: 'Added the two rows.', hi: 'दोनों पंक्तियाँ जोड़ दीं।' },
    missedOne: MISCOUNTS.missedOne,
    missedTwo: MISCOUNTS.missedTwo,
    countedOneExtra: MISCOUNTS.countedOneExtra,
  },
  ask: ({ more, fewer, ...votes }) => {
    const [longer, shorter] = [votes[more], votes[fewer]];
    const [first, second] = [FRUIT_NAMES[more], FRUIT_NAMES[fewer]];
    const key = longer - shorter;
    return {
      stem: {
        en: `How many more children chose ${more} than ${fewer}?`,
        hi: `${first.hi} चुनने वाले बच्चे ${second.hi} चुनने वालों से कितने अधिक हैं?`,
      },
      figure: (language) => fruitChart(votes, language),
      key,
      wrong: {
        gaveLongerRow: longer,
        gaveShorterRow: shorter,
        added: longer + shorter,
        missedOne: key - 1,
        missedTwo: key - 2,
        countedOneExtra: key + 1,
      },
      steps: [
        {
          en: `${first.en}: ${longer}. ${second.en}: ${shorter}.`,
          hi: `${first.hi}: ${longer}। ${second.hi}: ${shorter}।`,
        },
        `${longer} − ${shorter} = ${key}`,
      ],
    };
  },
  isRight: (extra, { more, fewer, ...votes }) => votes[fewer] + extra === votes[more],
  flashcard: {
    front: { en: 'How do we find “how many more”?', hi: '“कितने अधिक” कैसे पता करें?' },
    back: {
      en: 'Take the smaller number away from the bigger one.',
      hi: 'बड़ी संख्या में से छोटी संख्या घटाओ।',
    },
  },
});
