import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { type Fraction, fraction } from '../../maths/fraction';
import { gcd } from '../../maths/numbers';
import { tex } from '../../maths/tex';

export const completeEquivalentFraction = template({
  id: 'complete-equivalent-fraction',
  topicId: 'maths-5-equivalent-fractions',
  values: { top: range(1, 11), bottom: range(2, 12), times: range(2, 8), asksTop: [true, false] },
  when: ({ top, bottom }) => top < bottom && gcd(top, bottom) === 1,
  difficulty: ({ top, times }) => (top === 1 || times === 2 ? 'easy' : 'medium'),
  mistakes: {
    addedTheSame: {
      en: 'Added the same number above and below instead of multiplying.',
      hi: 'गुणा करने के बजाय अंश और हर में एक ही संख्या जोड़ दी।',
    },
    changedOnlyOne: {
      en: 'Changed only one of the numerator and the denominator.',
      hi: 'अंश और हर में से केवल एक को बदला।',
    },
    addedMultiplier: {
      en: 'Found the number to multiply by, but added it.',
      hi: 'जिस संख्या से गुणा करना था, उसे जोड़ दिया।',
    },
    tableTooFar: { en: 'Went one step too far in the times table.', hi: 'पहाड़े में एक कदम आगे चले गए।' },
    usedNewNumber: {
      en: 'Multiplied by the number given in the second fraction.',
      hi: 'दूसरी भिन्न में दी गई संख्या से ही गुणा कर दिया।',
    },
    multipliedTwice: {
      en: 'Multiplied twice instead of once.',
      hi: 'एक बार के बजाय दो बार गुणा कर दिया।',
    },
  },
  ask: ({ top, bottom, times, asksTop }) => {
    const [asked, other] = asksTop ? [top, bottom] : [bottom, top];
    const equation = asksTop
      ? tex`${fraction(top, bottom)} = \frac{\square}{${bottom * times}}`
      : tex`${fraction(top, bottom)} = \frac{${top * times}}{\square}`;
    return {
      stem: {
        en: `Which number goes in the box? ${equation}`,
        hi: `खाने में कौन-सी संख्या आएगी? ${equation}`,
      },
      key: asked * times,
      wrong: {
        addedTheSame: asked + other * times - other,
        changedOnlyOne: asked,
        addedMultiplier: asked + times,
        tableTooFar: asked * (times + 1),
        usedNewNumber: asked * other * times,
        multipliedTwice: asked * times * times,
      },
      steps: [
        {
          en: `${other} has been multiplied by ${times} to give ${other * times}.`,
          hi: `${other} को ${times} से गुणा करने पर ${other * times} मिला है।`,
        },
        {
          en: `Do the same to ${asked}: ${asked} × ${times} = ${asked * times}.`,
          hi: `${asked} के साथ भी यही कीजिए: ${asked} × ${times} = ${asked * times}।`,
        },
      ],
    };
  },
  // Cross-multiplies the two fractions.
  isRight: (option, { top, bottom, times, asksTop }) => {
    const [newTop, newBottom] = asksTop ? [option, bottom * times] : [top * times, option];
    return top * newBottom === bottom * newTop;
  },
  flashcard: {
    front: { en: 'How do you make an equivalent fraction?', hi: 'तुल्य भिन्न कैसे बनाते हैं?' },
    back: {
      en: 'Multiply the numerator and the denominator by the same number (not 0).',
      hi: 'अंश और हर को एक ही संख्या (0 नहीं) से गुणा करके।',
    },
  },
});

/** Each numerator over each denominator, starting at a place that varies with the numbers. */
function fourFractions(few: number, many: number, low: number, high: number): Fraction[] {
  const all = [fraction(few, low), fraction(many, low), fraction(many, high), fraction(few, high)];
  const start = (few + many + low + high) % all.length;
  return [...all.slice(start), ...all.slice(0, start)];
}

export const compareFourFractions = template({
  id: 'compare-four-fractions',
  topicId: 'maths-5-comparing-fractions',
  values: {
    few: range(1, 9),
    many: range(2, 10),
    low: range(3, 11),
    high: range(4, 12),
    asksGreatest: [true, false],
  },
  when: ({ few, many, low, high }) =>
    few < many && many < low && low < high && few * high !== many * low,
  difficulty: ({ high }) => (high <= 9 ? 'medium' : 'hard'),
  mistakes: {
    wrongDenominator: {
      en: 'Thought that a larger denominator makes larger parts.',
      hi: 'सोचा कि हर बड़ा होने पर भाग भी बड़े होते हैं।',
    },
    wrongNumerator: {
      en: 'Compared the size of the parts, but not how many there are.',
      hi: 'भागों के आकार की तुलना की, पर उनकी संख्या की नहीं।',
    },
    otherEnd: {
      en: 'Mixed up the greatest and the smallest.',
      hi: 'सबसे बड़ी और सबसे छोटी भिन्न में उलझ गए।',
    },
  },
  ask: ({ few, many, low, high, asksGreatest }) => {
    const list = fourFractions(few, many, low, high)
      .map((each) => tex`${each}`)
      .join(', ');
    const [top, otherTop] = asksGreatest ? [many, few] : [few, many];
    const [bottom, otherBottom] = asksGreatest ? [low, high] : [high, low];
    const end = asksGreatest
      ? { en: 'greatest', hi: 'सबसे बड़ी' }
      : { en: 'smallest', hi: 'सबसे छोटी' };
    const key = fraction(top, bottom);
    const parts = tex`${fraction(1, low)} > ${fraction(1, high)}`;
    const choice = asksGreatest
      ? { en: 'more of the larger parts', hi: 'बड़े भाग अधिक संख्या में' }
      : { en: 'fewer of the smaller parts', hi: 'छोटे भाग कम संख्या में' };
    return {
      stem: { en: `Which is the ${end.en} of ${list}?`, hi: `${list} में ${end.hi} भिन्न कौन-सी है?` },
      key,
      wrong: {
        wrongDenominator: fraction(top, otherBottom),
        wrongNumerator: fraction(otherTop, bottom),
        otherEnd: fraction(otherTop, otherBottom),
      },
      steps: [
        {
          en: `A smaller denominator makes larger parts: ${parts}.`,
          hi: `हर छोटा हो तो भाग बड़े होते हैं: ${parts}।`,
        },
        {
          en: `The ${end.en} fraction has ${choice.en}: ${tex`${key}`}.`,
          hi: `${end.hi} भिन्न में ${choice.hi} हैं: ${tex`${key}`}।`,
        },
      ],
    };
  },
  // Compares the fractions as decimals.
  isRight: (option, { few, many, low, high, asksGreatest }) => {
    const sizes = fourFractions(few, many, low, high).map(({ value }) => value);
    return option.value === (asksGreatest ? Math.max(...sizes) : Math.min(...sizes));
  },
  flashcard: {
    front: {
      en: 'Two fractions have the same numerator. Which is greater?',
      hi: 'दो भिन्नों के अंश समान हैं। कौन-सी बड़ी है?',
    },
    back: { en: 'The one with the smaller denominator.', hi: 'जिसका हर छोटा है।' },
  },
});
