import type { Bilingual } from '../../bilingual';
import {
  armsOf,
  crossingLines,
  parallelLines,
  type Quarter,
  QUARTERS,
} from '../../figures/parallel-lines';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

const MISTAKES = {
  tookAsEqual: {
    en: 'Took the angles to be equal, but they add up to 180°.',
    hi: 'कोणों को बराबर मान लिया, जबकि उनका योग 180° है।',
  },
  tookAsSupplementary: {
    en: 'Made the angles add up to 180°, but they are equal.',
    hi: 'कोणों का योग 180° मान लिया, जबकि वे बराबर हैं।',
  },
  tookAsComplementary: { en: 'Made the angles add up to 90°.', hi: 'कोणों का योग 90° मान लिया।' },
  usedFullTurn: {
    en: 'Made the two angles add up to 360°.',
    hi: 'दोनों कोणों का योग 360° मान लिया।',
  },
  differByRightAngle: { en: 'Took the angles to differ by 90°.', hi: 'कोणों का अंतर 90° मान लिया।' },
  doubled: { en: 'Took x to be twice the given angle.', hi: 'x को दिए गए कोण का दुगुना मान लिया।' },
  halved: { en: 'Took x to be half of the given angle.', hi: 'x को दिए गए कोण का आधा मान लिया।' },
};

function mistakenAngles(given: number): Record<keyof typeof MISTAKES, number> {
  return {
    tookAsEqual: given,
    tookAsSupplementary: 180 - given,
    tookAsComplementary: 90 - given,
    usedFullTurn: 360 - given,
    differByRightAngle: given > 90 ? given - 90 : given + 90,
    doubled: given * 2,
    halved: given / 2,
  };
}

function drawnAngle(quarter: Quarter, slant: number): number {
  const [from, to] = armsOf(quarter, slant);
  return to - from;
}

function areNeighbours(one: Quarter, other: Quarter): boolean {
  return (QUARTERS.indexOf(one) + QUARTERS.indexOf(other)) % 2 === 1;
}

function relationTo(angle: number, isLinearPair: boolean): Bilingual {
  return isLinearPair
    ? {
        en: `x and the ${angle}° angle beside it form a linear pair.`,
        hi: `x और उसके पास का ${angle}° का कोण रैखिक युग्म बनाते हैं।`,
      }
    : {
        en: `x is vertically opposite the ${angle}° angle.`,
        hi: `x और ${angle}° का कोण शीर्षाभिमुख कोण हैं।`,
      };
}

function working(angle: number, isLinearPair: boolean): string {
  return isLinearPair ? `x = 180° − ${angle}° = ${180 - angle}°` : `x = ${angle}°`;
}

export const angleWhereLinesCross = template({
  id: 'angle-where-lines-cross',
  topicId: 'maths-7-intersecting-lines',
  values: { angle: range(25, 155), asked: QUARTERS.slice(1, 3) },
  when: ({ angle }) => angle !== 90,
  difficulty: ({ asked }) => (asked === 'belowLeft' ? 'easy' : 'medium'),
  mistakes: MISTAKES,
  ask: ({ angle, asked }) => {
    const isLinearPair = areNeighbours('aboveRight', asked);
    return {
      stem: {
        en: 'Two straight lines cross. Find the angle x.',
        hi: 'दो सरल रेखाएँ प्रतिच्छेद करती हैं। कोण x ज्ञात कीजिए।',
      },
      figure: crossingLines(angle, { aboveRight: `${angle}°`, [asked]: 'x' }),
      key: isLinearPair ? 180 - angle : angle,
      wrong: mistakenAngles(angle),
      steps: [relationTo(angle, isLinearPair), working(angle, isLinearPair)],
    };
  },
  show: (angle) => `${angle}°`,
  isRight: (x, { angle, asked }) => x === drawnAngle(asked, angle),
  flashcard: {
    front: {
      en: 'How are the angles related where two lines cross?',
      hi: 'दो प्रतिच्छेदी रेखाओं से बने कोणों में क्या संबंध है?',
    },
    back: {
      en: 'Vertically opposite angles are equal. A linear pair adds up to 180°.',
      hi: 'शीर्षाभिमुख कोण बराबर होते हैं। रैखिक युग्म का योग 180° होता है।',
    },
  },
});

export const angleAcrossParallelLines = template({
  id: 'angle-across-parallel-lines',
  topicId: 'maths-7-parallel-lines',
  values: { slant: range(35, 145), given: QUARTERS, asked: QUARTERS },
  when: ({ slant }) => slant !== 90,
  difficulty: ({ given, asked }) => {
    if (given === asked) return 'easy';
    return areNeighbours(given, asked) ? 'hard' : 'medium';
  },
  mistakes: MISTAKES,
  ask: ({ slant, given, asked }) => {
    const angle = drawnAngle(given, slant);
    const isLinearPair = areNeighbours(given, asked);
    return {
      stem: {
        en: 'Lines l and m are parallel. Find the angle x.',
        hi: 'रेखाएँ l और m समांतर हैं। कोण x ज्ञात कीजिए।',
      },
      figure: parallelLines(slant, { [given]: `${angle}°` }, { [asked]: 'x' }),
      key: isLinearPair ? 180 - angle : angle,
      wrong: mistakenAngles(angle),
      steps: [
        {
          en: `Corresponding angles are equal, so the angle in the same position on m is ${angle}°.`,
          hi: `संगत कोण बराबर हैं, इसलिए m पर उसी स्थिति वाला कोण ${angle}° है।`,
        },
        ...(given === asked ? [] : [relationTo(angle, isLinearPair)]),
        working(angle, isLinearPair),
      ],
    };
  },
  show: (angle) => `${angle}°`,
  isRight: (x, { slant, asked }) => x === drawnAngle(asked, slant),
  flashcard: {
    front: {
      en: 'A transversal cuts parallel lines. How are the angles related?',
      hi: 'तिर्यक रेखा समांतर रेखाओं को काटे, तो कोणों में क्या संबंध होता है?',
    },
    back: {
      en: 'Corresponding angles are equal, and so are alternate angles. Interior angles on one side add up to 180°.',
      hi: 'संगत कोण बराबर होते हैं और एकांतर कोण भी। एक ही ओर के अंतःकोणों का योग 180° होता है।',
    },
  },
});
