import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral } from '../../maths/numbers';
import { bracketed } from '../../maths/tex';

export const divideThenMultiplyIntegers = template({
  id: 'divide-then-multiply-integers',
  topicId: 'maths-7-multiplying-and-dividing-integers',
  values: { quotient: range(-15, 15), divisor: range(-12, 12), factor: range(-12, 12) },
  when: ({ quotient, divisor, factor }) =>
    [quotient, divisor, factor].every((number) => Math.abs(number) > 1) &&
    Math.min(quotient, divisor, factor) < 0,
  difficulty: ({ divisor, factor }) => (divisor > 0 && factor > 0 ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    wrongSign: {
      en: 'Found the right size but the wrong sign.',
      hi: 'संख्या सही निकाली, पर चिह्न गलत लगाया।',
    },
    skippedDivision: { en: 'Left out the division.', hi: 'भाग देना छोड़ दिया।' },
    stoppedAtQuotient: { en: 'Stopped after the division.', hi: 'भाग देकर ही रुक गए।' },
    addedFactor: {
      en: 'Added the last number instead of multiplying by it.',
      hi: 'अंतिम संख्या से गुणा करने के बजाय उसे जोड़ दिया।',
    },
    multipliedAll: { en: 'Multiplied where it says divide.', hi: 'भाग की जगह भी गुणा कर दिया।' },
    tableSlip: {
      en: 'Went one step too far in the multiplication table.',
      hi: 'पहाड़े में एक कदम आगे निकल गए।',
    },
  },
  ask: ({ quotient, divisor, factor }) => {
    const dividend = quotient * divisor;
    const division = `${bracketed(dividend)} ÷ ${bracketed(divisor)}`;
    const expression = `[${division}] × ${bracketed(factor)}`;
    const key = quotient * factor;
    return {
      stem: { en: `Find ${expression}.`, hi: `${expression} का मान ज्ञात कीजिए।` },
      key,
      wrong: {
        wrongSign: -key,
        skippedDivision: dividend * factor,
        stoppedAtQuotient: quotient,
        addedFactor: quotient + factor,
        multipliedAll: dividend * divisor * factor,
        tableSlip: quotient * (factor + Math.sign(factor)),
      },
      steps: [
        {
          en: 'In × and ÷, like signs give a positive answer, and unlike signs a negative one.',
          hi: 'गुणा और भाग में समान चिह्नों से उत्तर धनात्मक और असमान चिह्नों से ऋणात्मक आता है।',
        },
        `${division} = ${numeral(quotient)}`,
        `${bracketed(quotient)} × ${bracketed(factor)} = ${numeral(key)}`,
      ],
    };
  },
  isRight: (value, { quotient, factor }) => value / factor === quotient,
  flashcard: {
    front: {
      en: 'When is the product or quotient of two integers negative?',
      hi: 'दो पूर्णांकों का गुणनफल या भागफल ऋणात्मक कब होता है?',
    },
    back: {
      en: 'When one is positive and the other negative.',
      hi: 'जब एक धनात्मक और दूसरा ऋणात्मक हो।',
    },
  },
});

export const scoreWithNegativeMarks = template({
  id: 'score-with-negative-marks',
  topicId: 'maths-7-integer-word-problems',
  values: { gain: range(2, 5), loss: range(1, 3), right: range(2, 30), missed: range(2, 30) },
  when: ({ gain, loss, right, missed }) => loss < gain && right + missed <= 50,
  difficulty: ({ gain, loss, right, missed }) =>
    gain * right >= loss * missed ? 'medium' : 'hard',
  numbers: 'integer',
  mistakes: {
    addedPenalty: {
      en: 'Counted the negative marks as positive.',
      hi: 'ऋणात्मक अंकों को धनात्मक मानकर जोड़ दिया।',
    },
    ignoredPenalty: { en: 'Left out the wrong answers.', hi: 'गलत उत्तरों के अंक छोड़ दिए।' },
    penaltyOnce: {
      en: 'Took off marks for only one wrong answer.',
      hi: 'केवल एक गलत उत्तर के अंक काटे।',
    },
    wrongSign: { en: 'Gave the total the wrong sign.', hi: 'योग का चिह्न गलत लगाया।' },
    swappedCounts: {
      en: 'Swapped the numbers of right and wrong answers.',
      hi: 'सही और गलत उत्तरों की संख्याएँ आपस में बदल दीं।',
    },
    oneMarkEach: {
      en: 'Gave only 1 mark for each right answer.',
      hi: 'हर सही उत्तर का केवल 1 अंक गिना।',
    },
    penaltyOnAll: { en: 'Took off marks for every question.', hi: 'हर प्रश्न पर अंक काट दिए।' },
  },
  ask: ({ gain, loss, right, missed }) => {
    const [won, lost] = [gain * right, loss * missed];
    return {
      stem: {
        en: `In a test, a right answer scores +${gain} and a wrong one −${loss}. Anita gets ${right} right and ${missed} wrong. What is her score?`,
        hi: `एक परीक्षा में सही उत्तर पर +${gain} और गलत पर −${loss} अंक मिलते हैं। अनीता के ${right} उत्तर सही और ${missed} गलत हैं। उसे कितने अंक मिले?`,
      },
      key: won - lost,
      wrong: {
        addedPenalty: won + lost,
        ignoredPenalty: won,
        penaltyOnce: won - loss,
        wrongSign: lost - won,
        swappedCounts: gain * missed - loss * right,
        oneMarkEach: right - lost,
        penaltyOnAll: won - loss * (right + missed),
      },
      steps: [
        {
          en: `Right answers: ${right} × ${gain} = ${won}.`,
          hi: `सही उत्तर: ${right} × ${gain} = ${won}।`,
        },
        {
          en: `Wrong answers: ${missed} × (−${loss}) = −${lost}.`,
          hi: `गलत उत्तर: ${missed} × (−${loss}) = −${lost}।`,
        },
        `${won} + (−${lost}) = ${numeral(won - lost)}`,
      ],
    };
  },
  // Counts down from full marks: a wrong answer costs its own marks and the penalty.
  isRight: (score, { gain, loss, right, missed }) =>
    score === (right + missed) * gain - missed * (gain + loss),
  flashcard: {
    front: {
      en: 'What is the sign of positive × negative?',
      hi: 'धनात्मक × ऋणात्मक का चिह्न क्या होता है?',
    },
    back: { en: 'Negative.', hi: 'ऋणात्मक।' },
  },
});
