import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { fraction, lowestTerms } from '../../maths/fraction';
import { orderedPair } from '../../maths/measuring-points';
import { numeral } from '../../maths/numbers';
import { bracketed, terms, tex } from '../../maths/tex';

export const missingCoordinateOnLine = template({
  id: 'missing-coordinate-on-a-line',
  topicId: 'maths-9-equations-in-two-variables',
  values: { a: range(1, 9), b: range(-9, 9), x: range(-9, 9), c: range(-50, 60) },
  when: ({ a, b, x, c }) => {
    const y = (c - a * x) / b;
    return Math.abs(b) > 1 && Number.isInteger(y) && x * y !== 0 && Math.abs(y) <= 12;
  },
  difficulty: ({ a, b, x, c }) => {
    if (b > 0 && x > 0 && c > a * x) return 'easy';
    return b < 0 && x < 0 ? 'hard' : 'medium';
  },
  numbers: 'integer',
  mistakes: {
    wrongSign: { en: 'Got the sign wrong when dividing.', hi: 'भाग देते समय चिह्न गलत लिया।' },
    forgotToDivide: {
      en: 'Did not divide by the coefficient of y.',
      hi: 'y के गुणांक से भाग नहीं दिया।',
    },
    keptTheSign: {
      en: 'Moved the x-term across without changing its sign.',
      hi: 'x वाले पद को दूसरी ओर ले जाते समय चिह्न नहीं बदला।',
    },
    swapped: {
      en: 'Put the given number in place of y instead of x.',
      hi: 'दी गई संख्या x के बजाय y के स्थान पर रखी।',
    },
    subtractedCoefficient: {
      en: 'Subtracted the coefficient of y instead of dividing by it.',
      hi: 'y के गुणांक से भाग देने के बजाय उसे घटा दिया।',
    },
    droppedX: { en: 'Left out the x-term.', hi: 'x वाला पद छोड़ दिया।' },
  },
  ask: ({ a, b, x, c }) => {
    const y = (c - a * x) / b;
    const equation = tex`${terms([a, 'x'], [b, 'y'])} = ${c}`;
    const substituted = tex`${terms([a * x, ''], [b, 'k'])} = ${c}`;
    return {
      stem: {
        en: `The point (${numeral(x)}, k) lies on the line ${equation}. Find k.`,
        hi: `बिंदु (${numeral(x)}, k) रेखा ${equation} पर स्थित है। k ज्ञात कीजिए।`,
      },
      key: y,
      wrong: {
        wrongSign: -y,
        forgotToDivide: b * y,
        keptTheSign: (c + a * x) / b,
        swapped: (c - b * x) / a,
        subtractedCoefficient: b * y - b,
        droppedX: c / b,
      },
      steps: [
        {
          en: `Put x = ${numeral(x)} and y = k: ${substituted}.`,
          hi: `x = ${numeral(x)} और y = k रखिए: ${substituted}।`,
        },
        tex`${b}k = ${b * y}`,
        tex`k = ${y}`,
      ],
    };
  },
  // Puts the option into the equation of the line.
  isRight: (k, { a, b, x, c }) => a * x + b * k === c,
  flashcard: {
    front: {
      en: 'When does a point lie on the line ax + by = c?',
      hi: 'कोई बिंदु रेखा ax + by = c पर कब स्थित होता है?',
    },
    back: {
      en: 'When its coordinates make the equation true.',
      hi: 'जब उसके निर्देशांक समीकरण को संतुष्ट करते हैं।',
    },
  },
});

export const slopeThroughTwoPoints = template({
  id: 'slope-through-two-points',
  topicId: 'maths-9-slope',
  values: { x1: range(-9, 9), y1: range(-9, 9), x2: range(-9, 9), y2: range(-9, 9) },
  when: ({ x1, y1, x2, y2 }) => x1 < x2 && y1 !== y2,
  difficulty: ({ x1, y1, y2 }) => {
    if (x1 >= 0 && y1 >= 0 && y2 > y1) return 'easy';
    return x1 < 0 && y1 < 0 ? 'hard' : 'medium';
  },
  numbers: 'integer',
  mistakes: {
    inverted: {
      en: 'Divided the change in x by the change in y.',
      hi: 'x के परिवर्तन को y के परिवर्तन से भाग दिया।',
    },
    mixedOrder: {
      en: 'Subtracted the x-values and the y-values in opposite orders.',
      hi: 'x और y के मान अलग-अलग क्रम में घटाए।',
    },
    added: {
      en: 'Added the coordinates instead of subtracting them.',
      hi: 'निर्देशांकों को घटाने के बजाय जोड़ दिया।',
    },
    riseOnly: { en: 'Did not divide by the change in x.', hi: 'x के परिवर्तन से भाग नहीं दिया।' },
    onePoint: {
      en: 'Divided y by x for just one point.',
      hi: 'केवल एक बिंदु के y को उसके x से भाग दिया।',
    },
  },
  ask: ({ x1, y1, x2, y2 }) => {
    const [run, rise] = [x2 - x1, y2 - y1];
    const [a, b] = [orderedPair([x1, y1]), orderedPair([x2, y2])];
    const key = lowestTerms(rise, run);
    const divided = tex`${rise} \div ${run} = ${key}`;
    return {
      stem: {
        en: `Find the slope of the line through ${a} and ${b}.`,
        hi: `${a} और ${b} से होकर जाने वाली रेखा की ढाल ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        inverted: lowestTerms(run, rise),
        mixedOrder: lowestTerms(-rise, run),
        added: lowestTerms(y1 + y2, x1 + x2),
        riseOnly: fraction(rise, 1),
        onePoint: lowestTerms(y2, x2),
      },
      steps: [
        `y₂ − y₁ = ${numeral(y2)} − ${bracketed(y1)} = ${numeral(rise)}`,
        `x₂ − x₁ = ${numeral(x2)} − ${bracketed(x1)} = ${run}`,
        { en: `Slope: ${divided}`, hi: `ढाल: ${divided}` },
      ],
    };
  },
  // Lines of that slope through the two points must cross the y-axis at the same place.
  isRight: ({ value }, { x1, y1, x2, y2 }) => isClose(y1 - value * x1, y2 - value * x2),
  flashcard: {
    front: {
      en: 'What is the slope of the line through (x₁, y₁) and (x₂, y₂)?',
      hi: '(x₁, y₁) और (x₂, y₂) से होकर जाने वाली रेखा की ढाल क्या है?',
    },
    back: tex`\frac{y_2 - y_1}{x_2 - x_1}`,
  },
});
