import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { multiplyWithoutCarrying } from '../../maths/column-slips';
import { numeral } from '../../maths/numbers';

export const multiplyByRoundNumber = template({
  id: 'multiply-by-round-number',
  topicId: 'maths-5-multiplying-by-tens',
  values: { number: range(11, 99), digit: range(2, 9), place: [10, 100, 1000] },
  difficulty: ({ number, place }) => (place === 10 || number % 10 === 0 ? 'easy' : 'medium'),
  mistakes: {
    zeroTooFew: { en: 'Wrote one zero too few.', hi: 'एक शून्य कम लिखा।' },
    added: { en: 'Added instead of multiplying.', hi: 'गुणा करने के बजाय जोड़ दिया।' },
    lostCarry: { en: 'Lost the carry while multiplying.', hi: 'गुणा करते समय हासिल छोड़ दिया।' },
    zeroTooMany: { en: 'Wrote one zero too many.', hi: 'एक शून्य अधिक लिखा।' },
    tableTooFar: { en: 'Went one step too far in the times table.', hi: 'पहाड़े में एक कदम आगे चले गए।' },
    carriedTwice: { en: 'Added the carry twice.', hi: 'हासिल दो बार जोड़ दिया।' },
  },
  ask: ({ number, digit, place }) => {
    const short = number * digit;
    const product = short * place;
    const carry = short - multiplyWithoutCarrying(number, digit);
    return {
      stem: {
        en: `Find ${number} × ${digit * place}.`,
        hi: `${number} × ${digit * place} का मान ज्ञात कीजिए।`,
      },
      key: product,
      wrong: {
        zeroTooFew: product / 10,
        added: number + digit * place,
        lostCarry: (short - carry) * place,
        zeroTooMany: product * 10,
        tableTooFar: (short + digit) * place,
        carriedTwice: (short + carry) * place,
      },
      steps: [
        `${digit * place} = ${digit} × ${place}`,
        `${number} × ${digit} = ${short}`,
        `${short} × ${place} = ${numeral(product)}`,
      ],
    };
  },
  isRight: (option, { number, digit, place }) => option / number === digit * place,
  flashcard: {
    front: { en: 'What is a quick way to multiply by 300?', hi: '300 से जल्दी गुणा कैसे करें?' },
    back: { en: 'Multiply by 3, and then by 100.', hi: 'पहले 3 से, फिर 100 से गुणा कीजिए।' },
  },
});

export const multiplyDailyMilk = template({
  id: 'multiply-daily-milk',
  topicId: 'maths-5-long-multiplication',
  values: { litres: range(102, 989), days: range(12, 92) },
  when: ({ days }) => days % 10 !== 0,
  difficulty: ({ litres, days }) => (litres < 300 || days < 30 ? 'medium' : 'hard'),
  mistakes: {
    tensAsOnes: {
      en: 'Multiplied by the tens digit as if it were ones.',
      hi: 'दहाई के अंक को इकाई मानकर गुणा किया।',
    },
    onlyTens: {
      en: 'Multiplied by the tens, but not by the ones.',
      hi: 'दहाई से गुणा किया, पर इकाई से नहीं।',
    },
    lostCarries: {
      en: 'Did not carry while multiplying by the ones.',
      hi: 'इकाई से गुणा करते समय हासिल नहीं जोड़ा।',
    },
    onesAsTens: {
      en: 'Multiplied by the ones digit as if it were tens.',
      hi: 'इकाई के अंक को दहाई मानकर गुणा किया।',
    },
    tensAsHundreds: {
      en: 'Multiplied by the tens digit as if it were hundreds.',
      hi: 'दहाई के अंक को सैकड़ा मानकर गुणा किया।',
    },
    extraCarry: {
      en: 'Added an extra carry in the hundreds.',
      hi: 'सैकड़े में एक हासिल अधिक जोड़ दिया।',
    },
  },
  ask: ({ litres, days }) => {
    const ones = days % 10;
    const [byTens, byOnes] = [litres * (days - ones), litres * ones];
    const total = byTens + byOnes;
    return {
      stem: {
        en: `A dairy sells ${litres} litres of milk a day. How many litres does it sell in ${days} days?`,
        hi: `एक डेयरी रोज़ ${litres} लीटर दूध बेचती है। वह ${days} दिनों में कितने लीटर दूध बेचेगी?`,
      },
      key: total,
      wrong: {
        tensAsOnes: byTens / 10 + byOnes,
        onlyTens: byTens,
        lostCarries: byTens + multiplyWithoutCarrying(litres, ones),
        onesAsTens: byTens + byOnes * 10,
        tensAsHundreds: byTens * 10 + byOnes,
        extraCarry: total + 100,
      },
      steps: [
        {
          en: `To find ${litres} × ${days}, split ${days} into ${days - ones} and ${ones}.`,
          hi: `${litres} × ${days} के लिए ${days} को ${days - ones} और ${ones} में बाँटिए।`,
        },
        `${litres} × ${days - ones} = ${numeral(byTens)}`,
        `${litres} × ${ones} = ${byOnes}`,
        `${numeral(byTens)} + ${byOnes} = ${numeral(total)}`,
      ],
    };
  },
  isRight: (option, { litres, days }) => option / days === litres,
  flashcard: {
    front: { en: 'How do you multiply by a 2-digit number?', hi: '2 अंकों की संख्या से गुणा कैसे करते हैं?' },
    back: {
      en: 'Multiply by its tens and by its ones, then add the two products.',
      hi: 'उसकी दहाइयों और इकाइयों से अलग-अलग गुणा करके दोनों गुणनफल जोड़ते हैं।',
    },
  },
});
