import type { Point } from '@clicker/core/rows/figure';
import type { Difficulty } from '@clicker/core/rows/question-details';
import { triangleWithMidpoints } from '../../figures/divided-triangle';
import { cornersFromSides } from '../../figures/triangle';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { perimeterThrough, pointAlong } from '../../maths/measuring-points';
import { sum } from '../../maths/numbers';
import { terms, tex } from '../../maths/tex';

export const parallelogramAngleFromExpressions = template({
  id: 'parallelogram-angle-from-expressions',
  topicId: 'maths-9-parallelograms',
  values: { a: range(1, 5), b: range(-30, 30), c: range(1, 5), d: range(-40, 40) },
  when: ({ a, b, c, d }) => {
    const x = (180 - b - d) / (a + c);
    const angleA = a * x + b;
    return Number.isInteger(x) && angleA >= 40 && angleA <= 140 && angleA !== 90;
  },
  difficulty: ({ b, d }) => (b < 0 && d < 0 ? 'hard' : 'medium'),
  mistakes: {
    gaveX: { en: 'Gave the value of x instead of the angle.', hi: 'कोण के बजाय x का मान बता दिया।' },
    gaveB: {
      en: 'Took ∠C to be equal to ∠B instead of ∠A.',
      hi: '∠C को ∠A के बजाय ∠B के बराबर माना।',
    },
    droppedConstant: {
      en: 'Left out the constant when working out the angle.',
      hi: 'कोण निकालते समय अचर पद छोड़ दिया।',
    },
    signOfConstant: {
      en: 'Changed the sign of the constant when working out the angle.',
      hi: 'कोण निकालते समय अचर पद का चिह्न बदल दिया।',
    },
    used360: {
      en: 'Took adjacent angles to add up to 360°.',
      hi: 'आसन्न कोणों का योग 360° मान लिया।',
    },
    allEqual: { en: 'Took all four angles to be equal.', hi: 'चारों कोणों को बराबर मान लिया।' },
  },
  ask: ({ a, b, c, d }) => {
    const x = (180 - b - d) / (a + c);
    const key = a * x + b;
    const angleA = tex`\angle A = (${terms([a, 'x'], [b, ''])})^\circ`;
    const angleB = tex`\angle B = (${terms([c, 'x'], [d, ''])})^\circ`;
    const equation = tex`${terms([a + c, 'x'], [b + d, ''])} = 180`;
    return {
      stem: {
        en: `In parallelogram ABCD, ${angleA} and ${angleB}. Find ∠C.`,
        hi: `समांतर चतुर्भुज ABCD में ${angleA} और ${angleB} है। ∠C ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        gaveX: x,
        gaveB: 180 - key,
        droppedConstant: a * x,
        signOfConstant: a * x - b,
        used360: (a * (360 - b - d)) / (a + c) + b,
        allEqual: 90,
      },
      steps: [
        {
          en: `Adjacent angles add up to 180°: ${equation}.`,
          hi: `आसन्न कोणों का योग 180° होता है: ${equation}।`,
        },
        { en: `So x = ${x} and ∠A = ${key}°.`, hi: `अतः x = ${x} और ∠A = ${key}°।` },
        {
          en: `Opposite angles are equal: ∠C = ${key}°.`,
          hi: `सम्मुख कोण बराबर होते हैं: ∠C = ${key}°।`,
        },
      ],
    };
  },
  show: (degrees) => `${degrees}°`,
  // Works x back from the option, and adds up all four angles.
  isRight: (degrees, { a, b, c, d }) =>
    isClose(2 * degrees + 2 * ((c * (degrees - b)) / a + d), 360),
  flashcard: {
    front: {
      en: 'How are the angles of a parallelogram related?',
      hi: 'समांतर चतुर्भुज के कोणों में क्या संबंध होता है?',
    },
    back: {
      en: 'Opposite angles are equal. Adjacent angles add up to 180°.',
      hi: 'सम्मुख कोण बराबर होते हैं। आसन्न कोणों का योग 180° होता है।',
    },
  },
});

const OUTLINES: { name: string; edges: string[]; difficulty: Difficulty }[] = [
  { name: 'DEF', edges: ['DE', 'EF', 'FD'], difficulty: 'easy' },
  { name: 'BDEF', edges: ['BD', 'DE', 'EF', 'FB'], difficulty: 'medium' },
  { name: 'BCED', edges: ['BC', 'CE', 'DE', 'BD'], difficulty: 'hard' },
];

export const perimeterByMidpointTheorem = template({
  id: 'perimeter-by-midpoint-theorem',
  topicId: 'maths-9-midpoint-theorem',
  values: { ab: range(5, 20), bc: range(5, 20), ca: range(5, 20), outline: OUTLINES },
  when: ({ ab, bc, ca }) => Math.max(ab, bc, ca) <= 1.7 * Math.min(ab, bc, ca),
  difficulty: ({ outline }) => outline.difficulty,
  numbers: 'decimal',
  mistakes: {
    wholeTriangle: {
      en: 'Found the perimeter of triangle ABC.',
      hi: 'त्रिभुज ABC का परिमाप निकाल दिया।',
    },
    notHalved: { en: 'Took DE to be as long as BC.', hi: 'DE को BC के बराबर मान लिया।' },
    doubled: {
      en: 'Took DE to be twice BC instead of half.',
      hi: 'DE को BC के आधे के बजाय दुगुना मान लिया।',
    },
    missedSide: { en: 'Left out the side DE.', hi: 'भुजा DE छोड़ दी।' },
    wrongSide: {
      en: 'Took DE to be half of AB instead of half of BC.',
      hi: 'DE को BC के बजाय AB का आधा मान लिया।',
    },
    halvedAgain: {
      en: 'Added the right lengths, then halved the total.',
      hi: 'सही लंबाइयाँ जोड़कर योग को फिर आधा कर दिया।',
    },
  },
  ask: ({ ab, bc, ca, outline: { name, edges } }) => {
    const lengths = {
      BC: bc,
      BD: ab / 2,
      CE: ca / 2,
      DE: bc / 2,
      EF: ab / 2,
      FB: bc / 2,
      FD: ca / 2,
    };
    const sides = Object.entries(lengths).filter(([edge]) => edges.includes(edge));
    const parts = sides.map(([, length]) => length);
    const key = sum(parts);
    const given = `AB = ${ab} cm, BC = ${bc} cm, CA = ${ca} cm`;
    return {
      stem: {
        en: `D, E and F are the midpoints of the sides of △ABC. ${given}. Find the perimeter of ${name}.`,
        hi: `D, E और F, △ABC की भुजाओं के मध्य-बिंदु हैं। ${given}। ${name} का परिमाप ज्ञात कीजिए।`,
      },
      figure: triangleWithMidpoints(cornersFromSides(ab, bc, ca)),
      key,
      wrong: {
        wholeTriangle: ab + bc + ca,
        notHalved: key + bc / 2,
        doubled: key + 1.5 * bc,
        missedSide: key - bc / 2,
        wrongSide: key + (ab - bc) / 2,
        halvedAgain: key / 2,
      },
      steps: [
        {
          en: 'A segment that joins the midpoints of two sides is half of the third side.',
          hi: 'दो भुजाओं के मध्य-बिंदुओं को मिलाने वाला रेखाखंड तीसरी भुजा का आधा होता है।',
        },
        sides.map(([edge, length]) => `${edge} = ${length} cm`).join(', '),
        `${parts.join(' + ')} = ${key} cm`,
      ],
    };
  },
  show: (length) => `${length} cm`,
  // Constructs the triangle and measures round the named corners.
  isRight: (perimeter, { ab, bc, ca, outline }) => {
    const [A, B, C] = cornersFromSides(ab, bc, ca);
    const points: Record<string, Point> = {
      B,
      C,
      D: pointAlong(A, B, 0.5),
      E: pointAlong(A, C, 0.5),
      F: pointAlong(B, C, 0.5),
    };
    return isClose(
      perimeter,
      perimeterThrough(Array.from(outline.name, (name) => points[name] ?? A)),
    );
  },
  flashcard: {
    front: { en: 'What does the midpoint theorem say?', hi: 'मध्य-बिंदु प्रमेय क्या है?' },
    back: {
      en: 'The segment joining the midpoints of two sides of a triangle is parallel to the third side and half as long.',
      hi: 'त्रिभुज की दो भुजाओं के मध्य-बिंदुओं को मिलाने वाला रेखाखंड तीसरी भुजा के समांतर और उसका आधा होता है।',
    },
  },
});
