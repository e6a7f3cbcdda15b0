import type { Bilingual, TemplateLanguage } from '../../bilingual';
import { labelledPolygon } from '../../figures/labelled-polygon';
import { cornersFromSides } from '../../figures/triangle';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { exact } from '../../maths/numbers';

const CENTIMETRES = { en: 'cm', hi: 'सेमी' };

type TriangleKind = 'equilateral' | 'isosceles' | 'scalene' | 'rightAngled';

const TRIANGLE_NAMES: Record<TriangleKind, Bilingual> = {
  equilateral: { en: 'equilateral, with all angles equal', hi: 'समबाहु, सभी कोण बराबर' },
  isosceles: { en: 'isosceles, with only two angles equal', hi: 'समद्विबाहु, केवल दो कोण बराबर' },
  scalene: { en: 'scalene, with all angles different', hi: 'विषमबाहु, सभी कोण अलग-अलग' },
  rightAngled: { en: 'right-angled, with one right angle', hi: 'समकोण त्रिभुज, एक कोण समकोण' },
};

function triangleKindOf(sides: number[]): TriangleKind {
  const different = new Set(sides).size;
  if (different === 1) return 'equilateral';
  return different === 2 ? 'isosceles' : 'scalene';
}

/** The cosine of the angle that faces the first side. */
function cosineFacing(side: number, b: number, c: number): number {
  return exact((b * b + c * c - side * side) / (2 * b * c));
}

function cosinesOf(a: number, b: number, c: number): number[] {
  return [cosineFacing(a, b, c), cosineFacing(b, c, a), cosineFacing(c, a, b)];
}

export const nameDrawnTriangle = template({
  id: 'name-drawn-triangle',
  topicId: 'maths-5-triangles-and-quadrilaterals',
  values: { a: range(3, 10), b: range(3, 10), c: range(3, 10) },
  // No corner may look like a right angle, or be nearly flat.
  when: ({ a, b, c }) =>
    a <= b &&
    b <= c &&
    cosinesOf(a, b, c).every((cosine) => Math.abs(cosine) > 0.2 && cosine > -0.7),
  difficulty: ({ a, b, c }) => (a === b || b === c ? 'easy' : 'medium'),
  mistakes: {
    allEqual: { en: 'Took all three sides to be equal.', hi: 'तीनों भुजाओं को बराबर मान लिया।' },
    twoEqual: { en: 'Took exactly two sides to be equal.', hi: 'ठीक दो भुजाओं को बराबर मान लिया।' },
    noneEqual: { en: 'Did not notice the equal sides.', hi: 'बराबर भुजाओं पर ध्यान नहीं दिया।' },
    sawRightAngle: {
      en: 'Took one of the corners for a right angle.',
      hi: 'एक कोने को समकोण मान लिया।',
    },
  },
  ask: ({ a, b, c }) => {
    const kind = triangleKindOf([a, b, c]);
    return {
      stem: { en: 'What kind of triangle is this?', hi: 'यह किस प्रकार का त्रिभुज है?' },
      figure: (language: TemplateLanguage) =>
        labelledPolygon(cornersFromSides(a, c, b), {
          sides: [a, c, b].map((side) => `${side} ${CENTIMETRES[language]}`),
        }),
      key: kind,
      wrong: {
        allEqual: 'equilateral',
        twoEqual: 'isosceles',
        noneEqual: 'scalene',
        sawRightAngle: 'rightAngled',
      } as const,
      steps: [
        {
          en: `Look for equal sides among ${a} cm, ${b} cm and ${c} cm.`,
          hi: `${a} सेमी, ${b} सेमी और ${c} सेमी में बराबर भुजाएँ खोजिए।`,
        },
        {
          en: `It has as many equal angles as equal sides, so it is ${TRIANGLE_NAMES[kind].en}.`,
          hi: `जितनी भुजाएँ बराबर हैं, उतने ही कोण बराबर हैं। उत्तर: ${TRIANGLE_NAMES[kind].hi}।`,
        },
      ],
    };
  },
  show: (kind) => TRIANGLE_NAMES[kind],
  // Compares the angles, where `ask` compared the sides.
  isRight: (kind, { a, b, c }) => {
    const cosines = cosinesOf(a, b, c);
    const equalPairs = cosines.filter((cosine, index) => cosine === cosines.at(index - 1)).length;
    const fits = {
      equilateral: equalPairs === 3,
      isosceles: equalPairs === 1,
      scalene: equalPairs === 0,
      rightAngled: cosines.includes(0),
    };
    return fits[kind];
  },
  flashcard: {
    front: {
      en: 'How are triangles named by their sides?',
      hi: 'भुजाओं के आधार पर त्रिभुजों के नाम क्या हैं?',
    },
    back: {
      en: 'Three equal: equilateral. Two equal: isosceles. None equal: scalene.',
      hi: 'तीनों बराबर: समबाहु। दो बराबर: समद्विबाहु। कोई बराबर नहीं: विषमबाहु।',
    },
  },
});
