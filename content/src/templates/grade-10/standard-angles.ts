import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { type Fraction, fraction, lowestTerms } from '../../maths/fraction';
import { terms, tex } from '../../maths/tex';

interface StandardValue {
  name: 'sin' | 'cos' | 'tan';
  degrees: number;
  square: Fraction;
  /** The square of the same ratio of 90° minus the angle. */
  mixedUp: Fraction;
}

const STANDARD_VALUES: StandardValue[] = [
  { name: 'sin', degrees: 30, square: fraction(1, 4), mixedUp: fraction(3, 4) },
  { name: 'sin', degrees: 45, square: fraction(1, 2), mixedUp: fraction(1, 2) },
  { name: 'sin', degrees: 60, square: fraction(3, 4), mixedUp: fraction(1, 4) },
  { name: 'cos', degrees: 30, square: fraction(3, 4), mixedUp: fraction(1, 4) },
  { name: 'cos', degrees: 45, square: fraction(1, 2), mixedUp: fraction(1, 2) },
  { name: 'cos', degrees: 60, square: fraction(1, 4), mixedUp: fraction(3, 4) },
  { name: 'tan', degrees: 30, square: fraction(1, 3), mixedUp: fraction(3, 1) },
  { name: 'tan', degrees: 45, square: fraction(1, 1), mixedUp: fraction(1, 1) },
  { name: 'tan', degrees: 60, square: fraction(3, 1), mixedUp: fraction(1, 3) },
];

function squared({ name, degrees }: StandardValue): string {
  return `\\${name}^2 ${degrees}^\\circ`;
}

/** a × first + b × second. */
function combine(a: number, first: Fraction, b: number, second: Fraction): Fraction {
  return lowestTerms(
    a * first.numerator * second.denominator + b * second.numerator * first.denominator,
    first.denominator * second.denominator,
  );
}

export const evaluateAtStandardAngles = template({
  id: 'evaluate-ratios-of-standard-angles',
  topicId: 'maths-10-standard-angles',
  values: { a: range(1, 6), first: STANDARD_VALUES, b: range(-6, 6), second: STANDARD_VALUES },
  // A sum is asked in one order only.
  when: ({ first, b, second }) =>
    b > 0 ? squared(first) > squared(second) : b < 0 && first !== second,
  difficulty: ({ a, b }) => {
    if (a === 1 && Math.abs(b) === 1) return 'easy';
    return b < -1 && a > 1 ? 'hard' : 'medium';
  },
  numbers: 'integer',
  mistakes: {
    firstMixedUp: {
      en: 'Swapped the values for 30° and 60° in the first term.',
      hi: 'पहले पद में 30° और 60° के मान आपस में बदल दिए।',
    },
    secondMixedUp: {
      en: 'Swapped the values for 30° and 60° in the second term.',
      hi: 'दूसरे पद में 30° और 60° के मान आपस में बदल दिए।',
    },
    wrongSign: {
      en: 'Misread the sign between the two terms.',
      hi: 'दोनों पदों के बीच का चिह्न गलत पढ़ा।',
    },
    droppedCoefficients: {
      en: 'Did not multiply by the coefficients.',
      hi: 'गुणांकों से गुणा नहीं किया।',
    },
    squaredCoefficients: { en: 'Squared the coefficients too.', hi: 'गुणांकों का भी वर्ग कर दिया।' },
    firstTermOnly: { en: 'Worked out only the first term.', hi: 'केवल पहले पद का मान निकाला।' },
  },
  ask: ({ a, first, b, second }) => {
    const expression = tex`${terms([a, squared(first)], [b, squared(second)])}`;
    const [p, q] = [first.square, second.square];
    const key = combine(a, p, b, q);
    return {
      stem: { en: `Evaluate ${expression}.`, hi: `${expression} का मान ज्ञात कीजिए।` },
      key,
      wrong: {
        firstMixedUp: combine(a, first.mixedUp, b, q),
        secondMixedUp: combine(a, p, b, second.mixedUp),
        wrongSign: combine(a, p, -b, q),
        droppedCoefficients: combine(1, p, Math.sign(b), q),
        squaredCoefficients: combine(a * a, p, b * Math.abs(b), q),
        firstTermOnly: combine(a, p, 0, q),
      },
      steps: [
        `${tex`${squared(first)} = ${p}`}, ${tex`${squared(second)} = ${q}`}`,
        tex`${a} \times ${p} ${b < 0 ? '-' : '+'} ${Math.abs(b)} \times ${q} = ${key}`,
      ],
    };
  },
  // Works the ratios out as a calculator would, without the table.
  isRight: ({ value }, { a, first, b, second }) => {
    const calculated = ({ name, degrees }: StandardValue): number =>
      Math[name]((degrees * Math.PI) / 180);
    return isClose(value, a * calculated(first) ** 2 + b * calculated(second) ** 2);
  },
  flashcard: {
    front: {
      en: 'What are sin 30°, sin 45° and sin 60°?',
      hi: 'sin 30°, sin 45° और sin 60° के मान क्या हैं?',
    },
    back: tex`\frac{1}{2},\ \frac{1}{\sqrt{2}},\ \frac{\sqrt{3}}{2}`,
  },
});
