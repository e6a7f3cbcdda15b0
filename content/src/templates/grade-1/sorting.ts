import type { Figure } from '@clicker/core/rows/figure';
import type { TemplateLanguage } from '../../bilingual';
import { shapeRows } from '../../figures/flat-shapes';
import { pointsOf, shadedBeside } from '../../figures/inspect';
import { pictograph } from '../../figures/pictograph';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { mixture } from '../../maths/collections';
import {
  countAloud,
  MISCOUNTS,
  miscounts,
  SORTING_SLIPS,
  sortingSlips,
} from '../../maths/counting';
import { sum } from '../../maths/numbers';

const KINDS = ['circle', 'triangle', 'star'] as const;
const PLURALS = {
  circle: { en: 'circles', hi: 'वृत्त' },
  triangle: { en: 'triangles', hi: 'त्रिभुज' },
  star: { en: 'stars', hi: 'तारे' },
};
const OUTLINE_POINTS = { circle: 0, triangle: 3, star: 10 };

export const countOneKind = template({
  id: 'sort-and-count-one-kind',
  topicId: 'maths-1-sorting',
  values: { circle: range(1, 5), triangle: range(1, 5), star: range(1, 5), asked: KINDS },
  when: ({ circle, triangle, star }) => circle + triangle + star <= 10,
  difficulty: ({ circle, triangle, star }) =>
    difficultyBySize(circle + triangle + star, { medium: 7, hard: 10 }),
  mistakes: SORTING_SLIPS,
  ask: ({ asked, ...counts }) => {
    const kinds = mixture(KINDS, counts);
    const key = counts[asked];
    const { en, hi } = PLURALS[asked];
    return {
      stem: { en: `How many ${en} are there?`, hi: `कितने ${hi} हैं?` },
      figure: shapeRows(kinds, Math.min(kinds.length, 5)),
      key,
      wrong: sortingSlips(key, kinds.length),
      steps: [
        { en: `Look only for ${en}.`, hi: `केवल ${hi} ढूँढ़ो।` },
        { en: `Count: ${countAloud(1, key)}.`, hi: `गिनो: ${countAloud(1, key)}।` },
      ],
    };
  },
  // Tells the drawn shapes apart by their outlines.
  isRight: (count, { asked, ...counts }) =>
    count ===
    shapeRows(mixture(KINDS, counts)).shapes.filter(
      (shape) => pointsOf(shape).length === OUTLINE_POINTS[asked],
    ).length,
  flashcard: {
    front: { en: 'How do we sort things?', hi: 'चीज़ों को कैसे छाँटते हैं?' },
    back: { en: 'Put things that are alike together.', hi: 'एक जैसी चीज़ें एक साथ रखते हैं।' },
  },
});

const TOYS = ['dolls', 'cars', 'kites'] as const;
type Toy = (typeof TOYS)[number];
const TOY_NAMES = {
  dolls: { en: 'Dolls', hi: 'गुड़ियाँ' },
  cars: { en: 'Cars', hi: 'कारें' },
  kites: { en: 'Kites', hi: 'पतंगें' },
};

function toyChart(counts: Record<Toy, number>, language: TemplateLanguage): Figure {
  return pictograph(
    TOYS.map((toy) => ({ name: TOY_NAMES[toy][language], stars: counts[toy] })),
    { en: '1 star = 1 toy', hi: '1 तारा = 1 खिलौना' }[language],
  );
}

export const readToyChart = template({
  id: 'read-a-toy-chart',
  topicId: 'maths-1-picture-charts',
  values: { dolls: range(1, 9), cars: range(1, 9), kites: range(1, 9), asked: TOYS },
  difficulty: ({ asked, ...counts }) => difficultyBySize(counts[asked], { medium: 5, hard: 8 }),
  mistakes: {
    countedAll: { en: 'Counted all the rows.', hi: 'सारी पंक्तियाँ गिन लीं।' },
    readWrongRow: { en: 'Counted the wrong row.', hi: 'गलत पंक्ति गिन ली।' },
    ...MISCOUNTS,
  },
  ask: ({ asked, ...counts }) => {
    const key = counts[asked];
    const { en, hi } = TOY_NAMES[asked];
    const others = TOYS.filter((toy) => toy !== asked).map((toy) => counts[toy]);
    return {
      stem: { en: `How many ${asked} are there?`, hi: `कितनी ${hi} हैं?` },
      figure: (language) => toyChart(counts, language),
      key,
      wrong: {
        countedAll: key + sum(others),
        readWrongRow: Math.min(...others),
        ...miscounts(key),
      },
      steps: [
        { en: `Find the row named “${en}”.`, hi: `“${hi}” वाली पंक्ति ढूँढ़ो।` },
        {
          en: `Count its stars: ${countAloud(1, key)}.`,
          hi: `उसके तारे गिनो: ${countAloud(1, key)}।`,
        },
      ],
    };
  },
  isRight: (count, { asked, ...counts }) =>
    count === shadedBeside(toyChart(counts, 'en'), TOY_NAMES[asked].en).length,
  flashcard: {
    front: { en: 'How do we read a picture chart?', hi: 'चित्र-तालिका कैसे पढ़ते हैं?' },
    back: { en: 'Find the row. Count its pictures.', hi: 'पंक्ति ढूँढ़ो। उसके चित्र गिनो।' },
  },
});
