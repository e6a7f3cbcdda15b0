import { polygonWithHeight } from '../../figures/polygon-with-height';
import { trapeziumCorners } from '../../figures/quadrilateral-corners';
import type { TriangleCorners } from '../../figures/triangle';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral } from '../../maths/numbers';
import { shoelaceArea } from '../../maths/shoelace';

function triangleOn(base: number, height: number): TriangleCorners {
  return [
    [base / 4, height],
    [0, 0],
    [base, 0],
  ];
}

export const triangleAreaFromItsAltitude = template({
  id: 'triangle-area-from-its-altitude',
  topicId: 'maths-8-area-of-a-triangle',
  values: { base: range(4, 40), height: range(3, 30) },
  // Keeps the drawing roomy enough for the label of the height.
  when: ({ base, height }) => height <= base && height >= 0.4 * base,
  difficulty: ({ base }) => (base <= 16 ? 'easy' : 'medium'),
  numbers: 'decimal',
  mistakes: {
    didNotHalve: { en: 'Did not halve base × height.', hi: 'आधार × ऊँचाई का आधा नहीं किया।' },
    doubled: {
      en: 'Doubled base × height instead of halving it.',
      hi: 'आधार × ऊँचाई को आधा करने के बजाय दुगुना कर दिया।',
    },
    halvedBoth: {
      en: 'Halved both the base and the height.',
      hi: 'आधार और ऊँचाई, दोनों को आधा कर दिया।',
    },
    added: { en: 'Added the base and the height.', hi: 'आधार और ऊँचाई को जोड़ दिया।' },
    halvedSum: {
      en: 'Halved base + height, not base × height.',
      hi: 'आधार × ऊँचाई के बजाय आधार + ऊँचाई का आधा किया।',
    },
    baseTwice: { en: 'Used the base as the height too.', hi: 'ऊँचाई की जगह भी आधार ले लिया।' },
  },
  ask: ({ base, height }) => {
    const corners = triangleOn(base, height);
    const key = (base * height) / 2;
    return {
      stem: {
        en: `Find the area of this triangle, with base ${base} cm and height ${height} cm.`,
        hi: `आधार ${base} cm और ऊँचाई ${height} cm वाले इस त्रिभुज का क्षेत्रफल ज्ञात कीजिए।`,
      },
      figure: polygonWithHeight(corners, ['', `${base} cm`], corners[0], `${height} cm`),
      key,
      wrong: {
        didNotHalve: key * 2,
        doubled: key * 4,
        halvedBoth: key / 2,
        added: base + height,
        halvedSum: (base + height) / 2,
        baseTwice: (base * base) / 2,
      },
      steps: [
        { en: 'Area = ½ × base × height', hi: 'क्षेत्रफल = ½ × आधार × ऊँचाई' },
        `½ × ${base} cm × ${height} cm = ${key} cm²`,
      ],
    };
  },
  show: (area) => `${numeral(area)} cm²`,
  isRight: (area, { base, height }) => area === shoelaceArea(triangleOn(base, height)),
  flashcard: {
    front: { en: 'What is the area of a triangle?', hi: 'त्रिभुज का क्षेत्रफल क्या होता है?' },
    back: { en: '½ × base × height', hi: '½ × आधार × ऊँचाई' },
  },
});

export const trapeziumAreaFromAFigure = template({
  id: 'trapezium-area-from-a-figure',
  topicId: 'maths-8-area-of-a-trapezium',
  values: { base: range(6, 40), top: range(3, 36), height: range(3, 25) },
  when: ({ base, top, height }) =>
    top >= 0.3 * base && top <= 0.8 * base && height <= base && height >= 0.25 * base,
  difficulty: ({ base }) => (base <= 24 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    didNotHalve: { en: 'Did not halve the product.', hi: 'गुणनफल का आधा नहीं किया।' },
    longSideOnly: {
      en: 'Multiplied only the longer parallel side by the height.',
      hi: 'केवल बड़ी समांतर भुजा को ऊँचाई से गुणा किया।',
    },
    shortSideOnly: {
      en: 'Multiplied only the shorter parallel side by the height.',
      hi: 'केवल छोटी समांतर भुजा को ऊँचाई से गुणा किया।',
    },
    asTriangle: { en: 'Used the formula for a triangle.', hi: 'त्रिभुज का सूत्र लगा दिया।' },
    subtractedSides: {
      en: 'Subtracted the parallel sides instead of adding them.',
      hi: 'समांतर भुजाओं को जोड़ने के बजाय घटा दिया।',
    },
    multipliedSides: {
      en: 'Multiplied the parallel sides instead of adding them.',
      hi: 'समांतर भुजाओं को जोड़ने के बजाय गुणा कर दिया।',
    },
  },
  ask: ({ base, top, height }) => {
    const shift = (base - top) * 0.6;
    const key = ((base + top) * height) / 2;
    return {
      stem: { en: 'Find the area of this trapezium.', hi: 'इस समलंब का क्षेत्रफल ज्ञात कीजिए।' },
      figure: polygonWithHeight(
        trapeziumCorners(base, top, height, shift),
        [`${base} cm`, '', `${top} cm`],
        [shift, height],
        `${height} cm`,
      ),
      key,
      wrong: {
        didNotHalve: key * 2,
        longSideOnly: base * height,
        shortSideOnly: top * height,
        asTriangle: (base * height) / 2,
        subtractedSides: ((base - top) * height) / 2,
        multipliedSides: (base * top * height) / 2,
      },
      steps: [
        {
          en: `The parallel sides add up to ${base} + ${top} = ${base + top} cm.`,
          hi: `समांतर भुजाओं का योग ${base} + ${top} = ${base + top} cm है।`,
        },
        `½ × ${height} cm × ${base + top} cm = ${key} cm²`,
      ],
    };
  },
  show: (area) => `${numeral(area)} cm²`,
  isRight: (area, { base, top, height }) =>
    area === shoelaceArea(trapeziumCorners(base, top, height, 1)),
  flashcard: {
    front: { en: 'What is the area of a trapezium?', hi: 'समलंब का क्षेत्रफल क्या होता है?' },
    back: { en: '½ × height × sum of the parallel sides', hi: '½ × ऊँचाई × समांतर भुजाओं का योग' },
  },
});
