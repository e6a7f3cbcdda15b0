import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { isClose } from '../../maths/closeness';
import { type Fraction, fraction } from '../../maths/fraction';
import { tex } from '../../maths/tex';

type Side = 'opposite' | 'adjacent' | 'hypotenuse';

interface Ratio {
  name: string;
  top: Side;
  bottom: Side;
  unused: Side;
  at: (radians: number) => number;
}

const RATIOS: Ratio[] = [
  { name: 'sin', top: 'opposite', bottom: 'hypotenuse', unused: 'adjacent', at: Math.sin },
  { name: 'cos', top: 'adjacent', bottom: 'hypotenuse', unused: 'opposite', at: Math.cos },
  { name: 'tan', top: 'opposite', bottom: 'adjacent', unused: 'hypotenuse', at: Math.tan },
  {
    name: 'cosec',
    top: 'hypotenuse',
    bottom: 'opposite',
    unused: 'adjacent',
    at: (radians) => 1 / Math.sin(radians),
  },
  {
    name: 'sec',
    top: 'hypotenuse',
    bottom: 'adjacent',
    unused: 'opposite',
    at: (radians) => 1 / Math.cos(radians),
  },
  {
    name: 'cot',
    top: 'adjacent',
    bottom: 'opposite',
    unused: 'hypotenuse',
    at: (radians) => 1 / Math.tan(radians),
  },
];

const SIDE_NAMES: Record<Side, Bilingual> = {
  opposite: { en: 'opposite side', hi: 'सम्मुख भुजा' },
  adjacent: { en: 'adjacent side', hi: 'संलग्न भुजा' },
  hypotenuse: { en: 'hypotenuse', hi: 'कर्ण' },
};

const TRIPLES: [number, number, number][] = [
  [3, 4, 5],
  [5, 12, 13],
  [8, 15, 17],
  [7, 24, 25],
  [20, 21, 29],
  [12, 35, 37],
  [9, 40, 41],
  [11, 60, 61],
];

const RIGHT_TRIANGLES = TRIPLES.flatMap(([short, long, hypotenuse]) => [
  { opposite: short, adjacent: long, hypotenuse },
  { opposite: long, adjacent: short, hypotenuse },
]);

function ratioIn(sides: Record<Side, number>, { top, bottom }: Ratio): Fraction {
  return fraction(sides[top], sides[bottom]);
}

export const ratioFromAnotherRatio = template({
  id: 'trigonometric-ratio-from-another',
  topicId: 'maths-10-trigonometric-ratios',
  values: { sides: RIGHT_TRIANGLES, given: RATIOS, asked: RATIOS },
  when: ({ given, asked }) => given.unused !== asked.unused,
  difficulty: ({ sides }) => {
    if (sides.hypotenuse === 5) return 'easy';
    return sides.hypotenuse <= 29 ? 'medium' : 'hard';
  },
  mistakes: {
    inverted: { en: 'Wrote the ratio upside down.', hi: 'अनुपात उलटा लिख दिया।' },
    swappedLegs: {
      en: 'Swapped the opposite and the adjacent side.',
      hi: 'सम्मुख और संलग्न भुजा को आपस में बदल दिया।',
    },
    invertedGiven: {
      en: 'Took the reciprocal of the given ratio.',
      hi: 'दिए गए अनुपात का व्युत्क्रम ले लिया।',
    },
    wrongTop: { en: 'Put the wrong side in the numerator.', hi: 'अंश में गलत भुजा रखी।' },
    wrongBottom: { en: 'Put the wrong side in the denominator.', hi: 'हर में गलत भुजा रखी।' },
  },
  ask: ({ sides, given, asked }) => {
    const { opposite, adjacent, hypotenuse } = sides;
    const key = ratioIn(sides, asked);
    const known = `${given.name} A = ${tex`${ratioIn(sides, given)}`}`;
    const [top, bottom, third] = [
      SIDE_NAMES[given.top],
      SIDE_NAMES[given.bottom],
      SIDE_NAMES[given.unused],
    ];
    const pythagoras = `${opposite}² + ${adjacent}² = ${hypotenuse}²`;
    return {
      stem: {
        en: `A is an acute angle and ${known}. Find ${asked.name} A.`,
        hi: `A न्यून कोण है और ${known} है। ${asked.name} A ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        inverted: fraction(key.denominator, key.numerator),
        swappedLegs: ratioIn({ opposite: adjacent, adjacent: opposite, hypotenuse }, asked),
        invertedGiven: fraction(sides[given.bottom], sides[given.top]),
        wrongTop: fraction(sides[asked.unused], key.denominator),
        wrongBottom: fraction(key.numerator, sides[asked.unused]),
      },
      steps: [
        {
          en: `Take ${top.en} = ${sides[given.top]} and ${bottom.en} = ${sides[given.bottom]}.`,
          hi: `${top.hi} = ${sides[given.top]} और ${bottom.hi} = ${sides[given.bottom]} लीजिए।`,
        },
        {
          en: `Then ${third.en} = ${sides[given.unused]}, since ${pythagoras}.`,
          hi: `तब ${third.hi} = ${sides[given.unused]}, क्योंकि ${pythagoras}।`,
        },
        {
          en: `${asked.name} A = ${SIDE_NAMES[asked.top].en} ÷ ${SIDE_NAMES[asked.bottom].en} = ${tex`${key}`}`,
          hi: `${asked.name} A = ${SIDE_NAMES[asked.top].hi} ÷ ${SIDE_NAMES[asked.bottom].hi} = ${tex`${key}`}`,
        },
      ],
    };
  },
  // Finds the angle itself, and works out both ratios as a calculator would.
  isRight: ({ value }, { sides, given, asked }) => {
    const radians = Math.atan2(sides.opposite, sides.adjacent);
    return (
      isClose(ratioIn(sides, given).value, given.at(radians)) && isClose(value, asked.at(radians))
    );
  },
  flashcard: {
    front: { en: 'What are the six trigonometric ratios?', hi: 'छह त्रिकोणमितीय अनुपात क्या हैं?' },
    back: {
      en: 'sin = opposite/hypotenuse, cos = adjacent/hypotenuse, tan = opposite/adjacent. Their reciprocals are cosec, sec and cot.',
      hi: 'sin = सम्मुख/कर्ण, cos = संलग्न/कर्ण, tan = सम्मुख/संलग्न। इनके व्युत्क्रम क्रमशः cosec, sec और cot हैं।',
    },
  },
});
