import type { Figure } from '@clicker/core/rows/figure';
import { numberAtDot } from '../../figures/inspect';
import { numberLine } from '../../figures/number-line';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { fraction } from '../../maths/fraction';
import { gcd } from '../../maths/numbers';
import { tex } from '../../maths/tex';

function lineUpToTwo(parts: number, tick: number): Figure {
  return numberLine({
    steps: 2 * parts,
    labelOf: (each) => (each % parts === 0 ? String(each / parts) : null),
    points: [{ tick, name: 'P' }],
  });
}

export const fractionAtMarkedPoint = template({
  id: 'fraction-at-marked-point',
  topicId: 'maths-6-fractions-as-lengths',
  values: { parts: range(2, 10), tick: range(1, 19) },
  when: ({ parts, tick }) => tick < 2 * parts && tick !== parts,
  difficulty: ({ parts, tick }) => (tick < parts ? 'easy' : 'medium'),
  mistakes: {
    countedZero: {
      en: 'Counted the mark at 0 as the first step.',
      hi: '0 के निशान को भी एक कदम गिन लिया।',
    },
    innerMarks: {
      en: 'Counted the marks between 0 and 1 instead of the parts.',
      hi: 'भागों के बजाय 0 और 1 के बीच के निशान गिने।',
    },
    allMarks: {
      en: 'Counted the marks from 0 to 1, with both ends, instead of the parts.',
      hi: 'भागों के बजाय 0 से 1 तक के सारे निशान गिने।',
    },
    wholeLine: {
      en: 'Took the line from 0 to 2 as one whole.',
      hi: '0 से 2 तक की रेखा को एक पूर्ण मान लिया।',
    },
    upsideDown: { en: 'Swapped the numerator and the denominator.', hi: 'अंश और हर आपस में बदल दिए।' },
    fromTheRight: {
      en: 'Counted the steps back from 2 instead of on from 0.',
      hi: 'कदम 0 से आगे गिनने के बजाय 2 से पीछे गिने।',
    },
  },
  ask: ({ parts, tick }) => {
    const unit = tex`${fraction(1, parts)}`;
    const key = fraction(tick, parts);
    return {
      stem: { en: 'Which fraction does the point P show?', hi: 'बिंदु P कौन-सी भिन्न दर्शाता है?' },
      figure: lineUpToTwo(parts, tick),
      key,
      wrong: {
        countedZero: fraction(tick + 1, parts),
        innerMarks: fraction(tick, parts - 1),
        allMarks: fraction(tick, parts + 1),
        wholeLine: fraction(tick, 2 * parts),
        upsideDown: fraction(parts, tick),
        fromTheRight: fraction(2 * parts - tick, parts),
      },
      steps: [
        {
          en: `From 0 to 1 there are ${parts} equal parts, so each step is ${unit}.`,
          hi: `0 से 1 तक ${parts} बराबर भाग हैं, इसलिए हर कदम ${unit} है।`,
        },
        {
          en: `P is at step ${tick} from 0, so it shows ${tex`${key}`}.`,
          hi: `P शून्य से ${tick} कदम पर है, इसलिए वह ${tex`${key}`} दर्शाता है।`,
        },
      ],
    };
  },
  // A drawing's coordinates are rounded, so the reading is only nearly exact.
  isRight: ({ value }, { parts, tick }) => {
    const reading = numberAtDot(lineUpToTwo(parts, tick));
    return reading !== null && Math.abs(value - reading) < 0.001;
  },
  flashcard: {
    front: {
      en: 'On a number line, what does the denominator tell you?',
      hi: 'संख्या रेखा पर भिन्न का हर क्या बताता है?',
    },
    back: {
      en: 'Into how many equal parts one unit is divided.',
      hi: 'एक इकाई कितने बराबर भागों में बँटी है।',
    },
  },
});

export const mixedNumberAsFraction = template({
  id: 'mixed-number-as-fraction',
  topicId: 'maths-6-mixed-fractions',
  values: { whole: range(1, 12), top: range(1, 11), bottom: range(2, 12) },
  when: ({ top, bottom }) => top < bottom && gcd(top, bottom) === 1,
  difficulty: ({ whole, bottom }) => (whole * bottom <= 30 ? 'easy' : 'medium'),
  mistakes: {
    addedWhole: {
      en: 'Added the whole number straight to the numerator.',
      hi: 'पूर्ण संख्या को सीधे अंश में जोड़ दिया।',
    },
    forgotTop: { en: 'Forgot to add the numerator.', hi: 'अंश जोड़ना भूल गए।' },
    multipliedTop: {
      en: 'Multiplied by the numerator and added the denominator.',
      hi: 'अंश से गुणा करके हर जोड़ दिया।',
    },
    sideBySide: {
      en: 'Wrote the whole number and the numerator side by side.',
      hi: 'पूर्ण संख्या और अंश को साथ-साथ लिख दिया।',
    },
    addedFirst: {
      en: 'Added the numerator before multiplying by the denominator.',
      hi: 'हर से गुणा करने से पहले ही अंश जोड़ दिया।',
    },
    wholeTooMany: { en: 'Counted one whole too many.', hi: 'एक पूर्ण अधिक गिन लिया।' },
  },
  ask: ({ whole, top, bottom }) => {
    const inWholes = whole * bottom;
    const mixed = tex`${whole}${fraction(top, bottom)}`;
    const key = fraction(inWholes + top, bottom);
    return {
      stem: {
        en: `Write the mixed number ${mixed} as a fraction.`,
        hi: `मिश्रित संख्या ${mixed} को भिन्न के रूप में लिखिए।`,
      },
      key,
      wrong: {
        addedWhole: fraction(whole + top, bottom),
        forgotTop: fraction(inWholes, bottom),
        multipliedTop: fraction(whole * top + bottom, bottom),
        sideBySide: fraction(Number(`${whole}${top}`), bottom),
        addedFirst: fraction((whole + top) * bottom, bottom),
        wholeTooMany: fraction(inWholes + bottom + top, bottom),
      },
      steps: [
        {
          en: `Each whole has ${bottom} parts, so ${tex`${whole} = ${fraction(inWholes, bottom)}`}.`,
          hi: `प्रत्येक पूर्ण में ${bottom} भाग हैं, इसलिए ${tex`${whole} = ${fraction(inWholes, bottom)}`}।`,
        },
        tex`${fraction(inWholes, bottom)} + ${fraction(top, bottom)} = ${key}`,
      ],
    };
  },
  // Divides the option back into wholes and parts.
  isRight: ({ numerator, denominator }, { whole, top, bottom }) =>
    denominator === bottom &&
    Math.floor(numerator / bottom) === whole &&
    numerator % bottom === top,
  flashcard: {
    front: {
      en: 'How do you write a mixed number as a fraction?',
      hi: 'मिश्रित संख्या को भिन्न में कैसे बदलते हैं?',
    },
    back: {
      en: 'Write (whole × denominator + numerator) over the same denominator.',
      hi: 'नया अंश = पूर्ण × हर + अंश। हर वही रहता है।',
    },
  },
});
