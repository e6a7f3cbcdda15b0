import type { Shape } from '@clicker/core/rows/figure';
import { FLAT_SHAPE_NAMES, type FlatShape } from '../../figures/flat-shapes';
import { shadedIn } from '../../figures/inspect';
import { ballsAndRing, RING_CENTRE, RING_RADIUS, shelves } from '../../figures/positions';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { inCycle } from '../../maths/collections';
import { countAloud, SORTING_SLIPS, sortingSlips } from '../../maths/counting';

export const countInsideOrOutside = template({
  id: 'count-balls-inside-or-outside',
  topicId: 'maths-1-position',
  values: { inside: range(1, 6), outside: range(1, 6), asksInside: [true, false] },
  when: ({ inside, outside }) => inside !== outside && inside + outside <= 9,
  difficulty: ({ inside, outside }) => difficultyBySize(inside + outside, { medium: 6, hard: 8 }),
  mistakes: {
    ...SORTING_SLIPS,
    countedTheRest: { en: 'Mixed up inside and outside.', hi: 'अंदर और बाहर को उलटा समझ लिया।' },
  },
  ask: ({ inside, outside, asksInside }) => {
    const key = asksInside ? inside : outside;
    const where = asksInside ? { en: 'inside', hi: 'अंदर' } : { en: 'outside', hi: 'बाहर' };
    return {
      stem: { en: `How many balls are ${where.en} the ring?`, hi: `घेरे के ${where.hi} कितनी गेंदें हैं?` },
      figure: ballsAndRing(inside, outside),
      key,
      wrong: sortingSlips(key, inside + outside),
      steps: [
        { en: `Look only ${where.en} the ring.`, hi: `केवल घेरे के ${where.hi} देखो।` },
        { en: `Count: ${countAloud(1, key)}.`, hi: `गिनो: ${countAloud(1, key)}।` },
      ],
    };
  },
  // Measures how far each drawn ball is from the middle of the ring.
  isRight: (count, { inside, outside, asksInside }) =>
    count ===
    shadedIn(ballsAndRing(inside, outside)).filter((ball) => isInRing(ball) === asksInside).length,
  flashcard: {
    front: { en: 'What is the opposite of inside?', hi: 'अंदर का उलटा क्या है?' },
    back: { en: 'Outside', hi: 'बाहर' },
  },
});

function isInRing(ball: Shape): boolean {
  if (ball.kind !== 'circle') return false;
  const [x, y] = ball.centre;
  return Math.hypot(x - RING_CENTRE[0], y - RING_CENTRE[1]) < RING_RADIUS;
}

const KINDS: FlatShape[] = ['circle', 'triangle', 'star', 'square'];

/** From the top down, with `named` on that shelf. */
function rackWith(named: FlatShape, shelf: number): FlatShape[] {
  return KINDS.map((_kind, index) => inCycle(KINDS, KINDS.indexOf(named) + index - shelf));
}

export const shapeAboveOrBelow = template({
  id: 'shape-just-above-or-below',
  topicId: 'maths-1-position',
  values: { named: KINDS, shelf: range(0, 3), asksAbove: [true, false] },
  when: ({ shelf, asksAbove }) => shelf !== (asksAbove ? 0 : 3),
  difficulty: ({ shelf }) => (shelf === 0 || shelf === 3 ? 'easy' : 'medium'),
  mistakes: {
    wentWrongWay: { en: 'Mixed up above and below.', hi: 'ऊपर और नीचे को उलटा समझ लिया।' },
    wentFarWrongWay: { en: 'Went two shelves the wrong way.', hi: 'उलटी ओर दो खाने चले गए।' },
    skippedShelf: { en: 'Skipped a shelf.', hi: 'एक खाना छोड़ दिया।' },
    wentToFarEnd: { en: 'Went all the way to the other end.', hi: 'सीधे दूसरे सिरे पर पहुँच गए।' },
    stayed: { en: 'Chose the shape named in the question.', hi: 'प्रश्न में बताई आकृति ही चुन ली।' },
  },
  ask: ({ named, shelf, asksAbove }) => {
    const rack = rackWith(named, shelf);
    const hop = asksAbove ? -1 : 1;
    const key = inCycle(rack, shelf + hop);
    const where = asksAbove ? { en: 'above', hi: 'ऊपर' } : { en: 'below', hi: 'नीचे' };
    const namedInHindi = named === 'star' ? 'तारे' : FLAT_SHAPE_NAMES[named].hi;
    return {
      stem: {
        en: `What is just ${where.en} the ${named}?`,
        hi: `${namedInHindi} के ठीक ${where.hi} क्या है?`,
      },
      figure: shelves(rack),
      key,
      wrong: {
        wentWrongWay: rack[shelf - hop] ?? null,
        wentFarWrongWay: rack[shelf - 2 * hop] ?? null,
        skippedShelf: rack[shelf + 2 * hop] ?? null,
        wentToFarEnd: rack[shelf + 3 * hop] ?? null,
        stayed: named,
      },
      steps: [
        { en: `Point to the ${named}.`, hi: `${namedInHindi} पर उँगली रखो।` },
        {
          en: `One shelf ${where.en} it is the ${key}.`,
          hi: `उससे एक खाना ${where.hi} ${FLAT_SHAPE_NAMES[key].hi} है।`,
        },
      ],
    };
  },
  show: (kind) => FLAT_SHAPE_NAMES[kind],
  // Reads the rack from the top, and looks for the two shapes one after the other.
  isRight: (kind, { named, shelf, asksAbove }) =>
    rackWith(named, shelf)
      .join(' ')
      .includes(asksAbove ? `${kind} ${named}` : `${named} ${kind}`),
  flashcard: {
    front: { en: 'Is your nose above or below your eyes?', hi: 'नाक आँखों के ऊपर है या नीचे?' },
    back: { en: 'Below', hi: 'नीचे' },
  },
});
