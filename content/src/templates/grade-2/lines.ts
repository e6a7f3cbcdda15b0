import type { Figure, Shape } from '@clicker/core/rows/figure';
import { extentOf, pointsOf } from '../../figures/inspect';
import { type Stroke, strokes } from '../../figures/strokes';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { copies, inCycle, mixedUp, mixture } from '../../maths/collections';
import { countAloud, SORTING_SLIPS, sortingSlips } from '../../maths/counting';
import { wholeNumbers } from '../../maths/numbers';

const DIRECTIONS = ['standing', 'sleeping', 'slanting'] as const;
const NAMES = {
  standing: { en: 'standing (vertical)', hi: 'खड़ी' },
  sleeping: { en: 'sleeping (horizontal)', hi: 'लेटी (आड़ी)' },
  slanting: { en: 'slanting', hi: 'तिरछी' },
};
const LOOKS = {
  standing: {
    en: 'A standing line goes straight up, like a pole.',
    hi: 'खड़ी रेखा खंभे की तरह सीधी ऊपर जाती है।',
  },
  sleeping: {
    en: 'A sleeping line lies flat, like the floor.',
    hi: 'लेटी रेखा फ़र्श की तरह सपाट होती है।',
  },
  slanting: {
    en: 'A slanting line leans, like a slide.',
    hi: 'तिरछी रेखा फिसलपट्टी की तरह झुकी होती है।',
  },
};

function directionOf(drawn: Shape): Stroke {
  const { width, height } = extentOf(drawn);
  if (width === 0) return 'standing';
  return height === 0 ? 'sleeping' : 'slanting';
}

export const countLinesByDirection = template({
  id: 'count-standing-sleeping-or-slanting-lines',
  topicId: 'maths-2-directions-of-lines',
  values: {
    standing: range(1, 6),
    sleeping: range(1, 6),
    slanting: range(1, 6),
    asked: DIRECTIONS,
  },
  when: ({ standing, sleeping, slanting }) => standing + sleeping + slanting <= 15,
  difficulty: ({ standing, sleeping, slanting }) =>
    difficultyBySize(standing + sleeping + slanting, { medium: 9, hard: 13 }),
  mistakes: SORTING_SLIPS,
  ask: ({ asked, ...counts }) => {
    const lines = mixture(DIRECTIONS, counts);
    const key = counts[asked];
    return {
      stem: {
        en: `How many ${NAMES[asked].en} lines are there?`,
        hi: `कितनी ${NAMES[asked].hi} रेखाएँ हैं?`,
      },
      figure: strokes(lines),
      key,
      wrong: sortingSlips(key, lines.length),
      steps: [
        LOOKS[asked],
        {
          en: `Count such lines: ${countAloud(1, key)}.`,
          hi: `ऐसी रेखाएँ गिनो: ${countAloud(1, key)}।`,
        },
      ],
    };
  },
  // Measures the drawn lines.
  isRight: (count, { asked, ...counts }) =>
    count ===
    strokes(mixture(DIRECTIONS, counts)).shapes.filter((drawn) => directionOf(drawn) === asked)
      .length,
  flashcard: {
    front: {
      en: 'Which three ways can a straight line go?',
      hi: 'सीधी रेखा किन तीन तरह की हो सकती है?',
    },
    back: { en: 'Standing, sleeping or slanting', hi: 'खड़ी, लेटी या तिरछी' },
  },
});

function straightAndCurved(straight: number, curved: number): Figure {
  const straightLines = wholeNumbers(1, straight).map((index) => inCycle(DIRECTIONS, index));
  return strokes(mixedUp([...straightLines, ...copies<Stroke>(curved, 'curved')]));
}

export const countStraightOrCurved = template({
  id: 'count-straight-or-curved-lines',
  topicId: 'maths-2-straight-and-curved',
  values: { straight: range(2, 7), curved: range(2, 7), asksCurved: [true, false] },
  difficulty: ({ straight, curved }) =>
    difficultyBySize(straight + curved, { medium: 9, hard: 12 }),
  mistakes: {
    ...SORTING_SLIPS,
    countedTheRest: {
      en: 'Mixed up straight and curved.',
      hi: 'सीधी और घुमावदार रेखा को उलटा समझ लिया।',
    },
  },
  ask: ({ straight, curved, asksCurved }) => {
    const key = asksCurved ? curved : straight;
    const kind = asksCurved ? { en: 'curved', hi: 'घुमावदार' } : { en: 'straight', hi: 'सीधी' };
    return {
      stem: { en: `How many lines are ${kind.en}?`, hi: `कितनी रेखाएँ ${kind.hi} हैं?` },
      figure: straightAndCurved(straight, curved),
      key,
      wrong: sortingSlips(key, straight + curved),
      steps: [
        {
          en: 'A curved line bends. A straight line does not, even if it slants.',
          hi: 'घुमावदार रेखा मुड़ती है। सीधी रेखा नहीं मुड़ती, चाहे तिरछी हो।',
        },
        {
          en: `Count the ${kind.en} lines: ${countAloud(1, key)}.`,
          hi: `${kind.hi} रेखाएँ गिनो: ${countAloud(1, key)}।`,
        },
      ],
    };
  },
  // A drawn line that bends needs more than two points.
  isRight: (count, { straight, curved, asksCurved }) =>
    count ===
    straightAndCurved(straight, curved)
      .shapes.map((drawn) => pointsOf(drawn).length > 2)
      .filter((bends) => bends === asksCurved).length,
  flashcard: {
    front: {
      en: 'Is a tightly pulled thread straight or curved?',
      hi: 'कसकर खींचा हुआ धागा सीधा होता है या घुमावदार?',
    },
    back: { en: 'Straight', hi: 'सीधा' },
  },
});
