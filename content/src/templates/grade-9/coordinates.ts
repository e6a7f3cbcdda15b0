import type { Figure, Point } from '@clicker/core/rows/figure';
import { coordinatePlane } from '../../figures/coordinate-plane';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { orderedPair } from '../../maths/measuring-points';
import { numeral } from '../../maths/numbers';
import { shoelaceArea } from '../../maths/shoelace';
import { simplestRoot, workedRoot } from '../../maths/surds';
import { bracketed, tex } from '../../maths/tex';

function planeWithP(x: number, y: number): Figure {
  return coordinatePlane({ points: [{ at: [x, y], name: 'P' }] });
}

export const readPlottedPoint = template({
  id: 'read-coordinates-of-plotted-point',
  topicId: 'maths-9-plotting-points',
  values: { x: range(-6, 6), y: range(-4, 4) },
  when: ({ x, y }) => x !== 0 || y !== 0,
  difficulty: ({ x, y }) => (x > 0 && y !== 0 ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    swapped: { en: 'Wrote the y-coordinate first.', hi: 'y-निर्देशांक पहले लिख दिया।' },
    signOfX: {
      en: 'Mixed up left and right, so x has the wrong sign.',
      hi: 'बाएँ-दाएँ में भूल से x का चिह्न गलत लिया।',
    },
    signOfY: {
      en: 'Mixed up above and below, so y has the wrong sign.',
      hi: 'ऊपर-नीचे में भूल से y का चिह्न गलत लिया।',
    },
    countedOrigin: { en: 'Counted the origin as 1 instead of 0.', hi: 'मूलबिंदु को 0 के बजाय 1 गिना।' },
  },
  ask: ({ x, y }) => ({
    stem: { en: 'What are the coordinates of P?', hi: 'बिंदु P के निर्देशांक क्या हैं?' },
    figure: planeWithP(x, y),
    key: [x, y],
    wrong: {
      swapped: [y, x],
      signOfX: [-x, y],
      signOfY: [x, -y],
      countedOrigin: [x + Math.sign(x), y + Math.sign(y)],
    },
    steps: [
      {
        en: `P is in line with ${numeral(x)} on the x-axis and with ${numeral(y)} on the y-axis.`,
        hi: `P, x-अक्ष पर ${numeral(x)} की और y-अक्ष पर ${numeral(y)} की सीध में है।`,
      },
      { en: `Write x first: ${orderedPair([x, y])}.`, hi: `x पहले लिखिए: ${orderedPair([x, y])}।` },
    ],
  }),
  show: (point) => orderedPair(point),
  // Sees whether the drawn dot is in line with those marks. An axis's name stands at 0 of the other.
  isRight: ([across = 0, up = 0], { x, y }) => {
    const { shapes } = planeWithP(x, y);
    const dot = shapes.find((shape) => shape.kind === 'circle');
    const labels = shapes.filter((shape) => shape.kind === 'label');
    const isInLine = (mark: string, axis: 0 | 1): boolean =>
      labels.some(({ text, centre }) => text === mark && centre[axis] === dot?.centre[axis]);
    return (
      isInLine(across === 0 ? 'y' : numeral(across), 0) && isInLine(up === 0 ? 'x' : numeral(up), 1)
    );
  },
  flashcard: {
    front: { en: 'What do x and y tell you in (x, y)?', hi: '(x, y) में x और y क्या बताते हैं?' },
    back: {
      en: 'x: how far right (+) or left (−) of the origin. y: how far up (+) or down (−).',
      hi: 'x: मूलबिंदु से कितना दाएँ (+) या बाएँ (−)। y: कितना ऊपर (+) या नीचे (−)।',
    },
  },
});

/** Each option is held as the square of the length that it shows. */
export const distanceBetweenTwoPoints = template({
  id: 'distance-between-two-points',
  topicId: 'maths-9-distance-between-points',
  values: { x1: range(-9, 9), y1: range(-9, 9), x2: range(-9, 9), y2: range(-9, 9) },
  when: ({ x1, y1, x2, y2 }) => x1 < x2 && y1 !== y2 && Math.hypot(x2 - x1, y2 - y1) <= 15,
  difficulty: ({ x1, y1, x2, y2 }) => {
    const negatives = [x1, y1, x2, y2].filter((coordinate) => coordinate < 0).length;
    if (negatives === 0) return 'easy';
    return negatives < 3 ? 'medium' : 'hard';
  },
  mistakes: {
    forgotRoot: { en: 'Did not take the square root at the end.', hi: 'अंत में वर्गमूल नहीं लिया।' },
    addedGaps: {
      en: 'Added the horizontal and vertical distances.',
      hi: 'क्षैतिज और ऊर्ध्वाधर दूरियाँ जोड़ दीं।',
    },
    addedCoordinates: {
      en: 'Added the coordinates instead of subtracting them.',
      hi: 'निर्देशांकों को घटाने के बजाय जोड़ दिया।',
    },
    subtractedSquares: {
      en: 'Subtracted the two squares instead of adding them.',
      hi: 'दोनों वर्गों को जोड़ने के बजाय घटा दिया।',
    },
    forgotSquares: {
      en: 'Did not square the two distances under the root.',
      hi: 'वर्गमूल के अंदर दोनों दूरियों का वर्ग नहीं किया।',
    },
    onlyAcross: { en: 'Found only the horizontal distance.', hi: 'केवल क्षैतिज दूरी निकाली।' },
  },
  ask: ({ x1, y1, x2, y2 }) => {
    const [across, up] = [x2 - x1, Math.abs(y2 - y1)];
    const [a, b] = [orderedPair([x1, y1]), orderedPair([x2, y2])];
    const square = across ** 2 + up ** 2;
    return {
      stem: {
        en: `Find the distance between A${a} and B${b}.`,
        hi: `A${a} और B${b} के बीच की दूरी ज्ञात कीजिए।`,
      },
      key: square,
      wrong: {
        forgotRoot: square ** 2,
        addedGaps: (across + up) ** 2,
        addedCoordinates: (x1 + x2) ** 2 + (y1 + y2) ** 2,
        subtractedSquares: Math.abs(across ** 2 - up ** 2),
        forgotSquares: across + up,
        onlyAcross: across ** 2,
      },
      steps: [
        `x₂ − x₁ = ${numeral(x2)} − ${bracketed(x1)} = ${across}`,
        `y₂ − y₁ = ${numeral(y2)} − ${bracketed(y1)} = ${numeral(y2 - y1)}`,
        `AB² = ${across}² + ${bracketed(y2 - y1)}² = ${square}`,
        `AB = ${workedRoot(square)}`,
      ],
    };
  },
  show: (square) => simplestRoot(square),
  // Builds the square on AB and measures its area.
  isRight: (square, { x1, y1, x2, y2 }) => {
    const a: Point = [x1, y1];
    const b: Point = [x2, y2];
    const sideways = ([x, y]: Point): Point => [x + y1 - y2, y + x2 - x1];
    return square === shoelaceArea([a, b, sideways(b), sideways(a)]);
  },
  flashcard: {
    front: {
      en: 'How far is (x₁, y₁) from (x₂, y₂)?',
      hi: '(x₁, y₁) और (x₂, y₂) के बीच की दूरी क्या है?',
    },
    back: tex`\sqrt{(x_2 - x_1)^2 + (y_2 - y_1)^2}`,
  },
});
