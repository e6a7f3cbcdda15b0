import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { gcd, lcm, numeral } from '../../maths/numbers';
import { terms, tex } from '../../maths/tex';

/** The coefficients of ax + by = c. */
type Equation = [a: number, b: number, c: number];

function written([a, b, c]: Equation): string {
  return tex`${terms([a, 'x'], [b, 'y'])} = ${c}`;
}

function eliminateX([a1, b1, c1]: Equation, [a2, b2, c2]: Equation): Bilingual {
  const [m, n] = [lcm(a1, a2) / a1, lcm(a1, a2) / a2];
  const result = written([0, m * b1 - n * b2, m * c1 - n * c2]);
  const times = (multiplier: number): string => (multiplier === 1 ? '' : `${multiplier} × `);
  return {
    en: `${times(m)}(first equation) − ${times(n)}(second equation) gives ${result}.`,
    hi: `${times(m)}(पहला समीकरण) − ${times(n)}(दूसरा समीकरण) से ${result} मिलता है।`,
  };
}

const ELIMINATION_CARD = {
  front: { en: 'How does the elimination method work?', hi: 'विलोपन विधि में क्या करते हैं?' },
  back: {
    en: 'Make the coefficients of one variable equal, subtract, solve, then substitute back.',
    hi: 'एक चर के गुणांक बराबर करके घटाते हैं, हल करते हैं, फिर मान वापस रखते हैं।',
  },
};

export const solvePairOfEquations = template({
  id: 'solve-pair-of-linear-equations',
  topicId: 'maths-10-solving-linear-pairs',
  values: {
    a1: range(1, 6),
    b1: range(-6, 6),
    a2: range(1, 6),
    b2: range(-6, 6),
    x: range(-6, 9),
    y: range(-6, 9),
  },
  when: ({ a1, b1, a2, b2, x, y }) =>
    b1 * b2 * x * y !== 0 && a1 * b2 !== a2 * b1 && gcd(a1, b1) === 1 && gcd(a2, b2) === 1,
  difficulty: ({ a1, b1, a2, b2 }) => {
    if (a1 === a2 || Math.abs(b1) === Math.abs(b2)) return 'easy';
    return [a1, b1, a2, b2].map(Math.abs).includes(1) ? 'medium' : 'hard';
  },
  numbers: 'integer',
  mistakes: {
    swapped: { en: 'Swapped the values of x and y.', hi: 'x और y के मान आपस में बदल दिए।' },
    firstOnly: {
      en: 'Chose values that fit only the first equation.',
      hi: 'ऐसे मान चुने जो केवल पहले समीकरण को संतुष्ट करते हैं।',
    },
    secondOnly: {
      en: 'Chose values that fit only the second equation.',
      hi: 'ऐसे मान चुने जो केवल दूसरे समीकरण को संतुष्ट करते हैं।',
    },
    signOfX: {
      en: 'Got the sign of x wrong when substituting back.',
      hi: 'मान वापस रखते समय x का चिह्न गलत लिया।',
    },
    bothSigns: { en: 'Reversed the signs of the constant terms.', hi: 'अचर पदों के चिह्न उलट दिए।' },
  },
  ask: ({ a1, b1, a2, b2, x, y }) => {
    const first: Equation = [a1, b1, a1 * x + b1 * y];
    const second: Equation = [a2, b2, a2 * x + b2 * y];
    const substituted = tex`${terms([a1, 'x'], [b1 * y, ''])} = ${first[2]}`;
    return {
      stem: {
        en: `Solve ${written(first)} and ${written(second)}.`,
        hi: `${written(first)} और ${written(second)} को हल कीजिए।`,
      },
      key: [x, y],
      wrong: {
        swapped: [y, x],
        firstOnly: [x + b1, y - a1],
        secondOnly: [x - b2, y + a2],
        signOfX: [-x, y],
        bothSigns: [-x, -y],
      },
      steps: [
        eliminateX(first, second),
        {
          en: `Put y = ${numeral(y)} in the first equation: ${substituted}.`,
          hi: `पहले समीकरण में y = ${numeral(y)} रखिए: ${substituted}।`,
        },
        tex`x = ${x},\ y = ${y}`,
      ],
    };
  },
  show: ([x = 0, y = 0]) => tex`x = ${x},\ y = ${y}`,
  // Puts the option into both equations.
  isRight: ([p = 0, q = 0], { a1, b1, a2, b2, x, y }) =>
    a1 * p + b1 * q === a1 * x + b1 * y && a2 * p + b2 * q === a2 * x + b2 * y,
  flashcard: ELIMINATION_CARD,
});

export const priceFromTwoBills = template({
  id: 'price-from-two-bills',
  topicId: 'maths-10-solving-linear-pairs',
  values: {
    pens1: range(2, 9),
    books1: range(2, 9),
    pens2: range(2, 9),
    books2: range(2, 9),
    pen: range(5, 20),
    book: range(25, 60, 5),
  },
  when: ({ pens1, books1, pens2, books2 }) => pens1 * books2 !== pens2 * books1,
  difficulty: ({ pens1, pens2 }) =>
    pens1 % pens2 === 0 || pens2 % pens1 === 0 ? 'medium' : 'hard',
  mistakes: {
    gavePen: { en: 'Gave the price of a pen.', hi: 'कलम का मूल्य बता दिया।' },
    gaveBoth: {
      en: 'Gave the price of a pen and a notebook together.',
      hi: 'एक कलम और एक कॉपी का कुल मूल्य बता दिया।',
    },
    gaveGap: {
      en: 'Gave the difference between the two prices.',
      hi: 'दोनों मूल्यों का अंतर बता दिया।',
    },
    ignoredPens: {
      en: 'Divided the first bill among the notebooks alone.',
      hi: 'पहले बिल को केवल कॉपियों की संख्या से भाग दिया।',
    },
    samePrice: {
      en: 'Took a pen and a notebook to cost the same.',
      hi: 'कलम और कॉपी का मूल्य बराबर मान लिया।',
    },
    subtractedBills: {
      en: 'Only subtracted one bill from the other.',
      hi: 'केवल एक बिल में से दूसरा घटा दिया।',
    },
  },
  ask: ({ pens1, books1, pens2, books2, pen, book }) => {
    const [bill1, bill2] = [pens1 * pen + books1 * book, pens2 * pen + books2 * book];
    const first: Equation = [pens1, books1, bill1];
    const second: Equation = [pens2, books2, bill2];
    return {
      stem: {
        en: `${pens1} pens and ${books1} notebooks cost ₹${bill1}, while ${pens2} pens and ${books2} notebooks cost ₹${bill2}. What does one notebook cost?`,
        hi: `${pens1} कलमों और ${books1} कॉपियों का मूल्य ₹${bill1} है, जबकि ${pens2} कलमों और ${books2} कॉपियों का ₹${bill2}। एक कॉपी का मूल्य क्या है?`,
      },
      key: book,
      wrong: {
        gavePen: pen,
        gaveBoth: pen + book,
        gaveGap: book - pen,
        ignoredPens: bill1 / books1,
        samePrice: bill1 / (pens1 + books1),
        subtractedBills: bill1 === bill2 ? null : Math.abs(bill1 - bill2),
      },
      steps: [
        {
          en: 'Let a pen cost ₹x and a notebook ₹y.',
          hi: 'एक कलम का मूल्य ₹x और एक कॉपी का ₹y मानिए।',
        },
        `${written(first)}, ${written(second)}`,
        eliminateX(first, second),
        { en: `So a notebook costs ₹${book}.`, hi: `अतः एक कॉपी का मूल्य ₹${book} है।` },
      ],
    };
  },
  show: (price) => `₹${price}`,
  // At that price, both bills must leave the same price for a pen.
  isRight: (price, { pens1, books1, pens2, books2, pen, book }) => {
    const leftForPen = (pens: number, books: number): number =>
      (pens * pen + books * book - books * price) / pens;
    return isClose(leftForPen(pens1, books1), leftForPen(pens2, books2));
  },
  flashcard: ELIMINATION_CARD,
});
