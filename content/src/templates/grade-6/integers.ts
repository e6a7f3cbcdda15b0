import type { Figure } from '@clicker/core/rows/figure';
import { numberAtDot } from '../../figures/inspect';
import { numberLine } from '../../figures/number-line';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral } from '../../maths/numbers';
import { bracketed } from '../../maths/tex';

function integerLine(stepsLeft: number, step: number): Figure {
  const zeroTick = 10;
  return numberLine({
    steps: 13,
    labelOf: (tick) =>
      [0, 2].includes(tick - zeroTick) ? numeral((tick - zeroTick) * step) : null,
    points: [{ tick: zeroTick - stepsLeft, name: 'P' }],
  });
}

export const integerAtMarkedPoint = template({
  id: 'integer-at-marked-point',
  topicId: 'maths-6-integers-on-number-line',
  values: { stepsLeft: range(1, 9), step: [1, 2, 5, 10, 20, 50] },
  difficulty: ({ step }) => (step === 1 || step === 10 ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    lostSign: {
      en: 'Forgot that numbers to the left of 0 are negative.',
      hi: 'भूल गए कि 0 के बाईं ओर की संख्याएँ ऋणात्मक होती हैं।',
    },
    countedZero: { en: 'Counted the mark at 0 as a step.', hi: '0 के निशान को भी एक कदम गिन लिया।' },
    marksBetween: {
      en: 'Counted only the marks between 0 and P.',
      hi: 'केवल 0 और P के बीच के निशान गिने।',
    },
    stepsAsOnes: { en: 'Took each step to be 1.', hi: 'हर कदम को 1 मान लिया।' },
    doubleSteps: {
      en: 'Took the number two steps from 0 as the size of one step.',
      hi: '0 से दो कदम दूर लिखी संख्या को एक कदम का मान समझ लिया।',
    },
    wrongStart: {
      en: 'Counted the steps from the other written number, not from 0.',
      hi: 'कदम 0 के बजाय दूसरी लिखी संख्या से गिने।',
    },
  },
  ask: ({ stepsLeft, step }) => {
    const point = -stepsLeft * step;
    return {
      stem: { en: 'Which integer does the point P show?', hi: 'बिंदु P कौन-सा पूर्णांक दर्शाता है?' },
      figure: integerLine(stepsLeft, step),
      key: point,
      wrong: {
        lostSign: -point,
        countedZero: point - step,
        marksBetween: point + step,
        stepsAsOnes: -stepsLeft,
        doubleSteps: point * 2,
        wrongStart: point - 2 * step,
      },
      steps: [
        {
          en: `Two steps make ${2 * step}, so each step is ${step}.`,
          hi: `दो कदम ${2 * step} के बराबर हैं, इसलिए हर कदम ${step} का है।`,
        },
        {
          en: `P is at step ${stepsLeft} to the left of 0, so it shows ${numeral(point)}.`,
          hi: `P शून्य से ${stepsLeft} कदम बाईं ओर है, इसलिए वह ${numeral(point)} दर्शाता है।`,
        },
      ],
    };
  },
  isRight: (option, { stepsLeft, step }) => option === numberAtDot(integerLine(stepsLeft, step)),
  flashcard: {
    front: {
      en: 'Where are the negative numbers on a number line?',
      hi: 'संख्या रेखा पर ऋणात्मक संख्याएँ कहाँ होती हैं?',
    },
    back: {
      en: 'To the left of 0. The farther left, the smaller the number.',
      hi: '0 के बाईं ओर। जितनी बाईं ओर, संख्या उतनी छोटी।',
    },
  },
});

export const addThenSubtractIntegers = template({
  id: 'add-then-subtract-integers',
  topicId: 'maths-6-adding-integers',
  values: { a: range(-25, 25), b: range(-25, 25), c: range(-25, 25) },
  when: ({ a, b, c }) => a * b * c !== 0 && Math.min(a, b, c) < 0,
  difficulty: ({ c }) => (c < 0 ? 'hard' : 'medium'),
  numbers: 'integer',
  mistakes: {
    addedLast: {
      en: 'Added the last number instead of its inverse.',
      hi: 'आखिरी संख्या के योज्य प्रतिलोम के बजाय उसी को जोड़ दिया।',
    },
    secondBackwards: {
      en: 'Moved the wrong way for the second number.',
      hi: 'दूसरी संख्या के लिए उलटी दिशा में चले।',
    },
    wrongStart: { en: 'Started on the wrong side of 0.', hi: '0 के दूसरी ओर से शुरू किया।' },
    wrongSign: { en: 'Gave the answer the wrong sign.', hi: 'उत्तर में गलत चिह्न लगाया।' },
    bothBackwards: { en: 'Moved the wrong way in both steps.', hi: 'दोनों चरणों में उलटी दिशा में चले।' },
  },
  ask: ({ a, b, c }) => {
    const expression = `${bracketed(a)} + ${bracketed(b)} − ${bracketed(c)}`;
    const result = a + b - c;
    return {
      stem: { en: `Find ${expression}.`, hi: `${expression} का मान ज्ञात कीजिए।` },
      key: result,
      wrong: {
        addedLast: a + b + c,
        secondBackwards: a - b - c,
        wrongStart: b - a - c,
        wrongSign: -result,
        bothBackwards: a - b + c,
      },
      steps: [
        `${bracketed(a)} + ${bracketed(b)} = ${numeral(a + b)}`,
        {
          en: `Subtracting ${numeral(c)} is the same as adding ${numeral(-c)}.`,
          hi: `${numeral(c)} घटाना और ${numeral(-c)} जोड़ना एक ही बात है।`,
        },
        `${bracketed(a + b)} + ${bracketed(-c)} = ${numeral(result)}`,
      ],
    };
  },
  // Undoes both steps.
  isRight: (option, { a, b, c }) => option + c - b === a,
  flashcard: {
    front: { en: 'How do you subtract an integer?', hi: 'किसी पूर्णांक को कैसे घटाते हैं?' },
    back: {
      en: 'Add its inverse: 5 − (−3) = 5 + 3.',
      hi: 'उसका योज्य प्रतिलोम जोड़कर: 5 − (−3) = 5 + 3।',
    },
  },
});

export const levelOfMineLift = template({
  id: 'level-of-mine-lift',
  topicId: 'maths-6-adding-integers',
  values: { start: range(-200, 100, 5), move: range(-200, 200, 5) },
  when: ({ start, move }) =>
    start * move !== 0 && Math.min(start, start + move) < 0 && start + move <= 100,
  difficulty: ({ start, move }) => (start < 0 && move < 0 ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    wrongWay: { en: 'Moved the lift the wrong way.', hi: 'लिफ़्ट को उलटी दिशा में चलाया।' },
    wrongStart: {
      en: 'Started on the wrong side of ground level.',
      hi: 'भूतल के दूसरी ओर से शुरू किया।',
    },
    wrongSign: { en: 'Gave the answer the wrong sign.', hi: 'उत्तर में गलत चिह्न लगाया।' },
    fromGround: { en: 'Started from ground level.', hi: 'भूतल से शुरू किया।' },
  },
  ask: ({ start, move }) => {
    const way = move > 0 ? { en: 'up', hi: 'ऊपर' } : { en: 'down', hi: 'नीचे' };
    const [distance, end] = [Math.abs(move), start + move];
    return {
      stem: {
        en: `Ground level is 0 m. The lift of a hillside mine is at ${numeral(start)} m and goes ${way.en} ${distance} m. At what level is it now?`,
        hi: `भूतल 0 मी पर है। एक पहाड़ी खान की लिफ़्ट ${numeral(start)} मी पर है और ${distance} मी ${way.hi} जाती है। अब वह किस स्तर पर है?`,
      },
      key: end,
      wrong: {
        wrongWay: start - move,
        wrongStart: move - start,
        wrongSign: -end,
        fromGround: move,
      },
      steps: [
        {
          en: `Going ${way.en} ${distance} m means adding ${numeral(move)}.`,
          hi: `${distance} मी ${way.hi} जाने का अर्थ है ${numeral(move)} जोड़ना।`,
        },
        `${bracketed(start)} + ${bracketed(move)} = ${numeral(end)}`,
      ],
    };
  },
  show: (level) => ({ en: `${numeral(level)} m`, hi: `${numeral(level)} मी` }),
  isRight: (option, { start, move }) => option - start === move,
  flashcard: {
    front: { en: 'How do you find where a movement ends?', hi: 'चलने के बाद का स्तर कैसे निकालते हैं?' },
    back: {
      en: 'Starting level + movement. Up is positive and down is negative.',
      hi: 'शुरू का स्तर + गति। ऊपर धनात्मक है और नीचे ऋणात्मक।',
    },
  },
});
