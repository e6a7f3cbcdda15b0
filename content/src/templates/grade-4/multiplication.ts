import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { addWithoutCarrying, multiplyWithoutCarrying } from '../../maths/column-slips';
import { digitAt } from '../../maths/numbers';

export const multiplyByOneDigit = template({
  id: 'multiply-by-one-digit-in-parts',
  topicId: 'maths-4-multiplying-by-one-digit',
  values: { number: range(12, 350), times: range(2, 9) },
  when: ({ number, times }) => number % 10 > 0 && number * times < 1500,
  difficulty: ({ number, times }) => {
    if (multiplyWithoutCarrying(number, times) === number * times) return 'easy';
    return number < 100 ? 'medium' : 'hard';
  },
  mistakes: {
    forgotToCarry: { en: 'Forgot to carry.', hi: 'हासिल जोड़ना भूल गए।' },
    onlyOnes: { en: 'Multiplied only the ones.', hi: 'केवल इकाइयों को गुणा किया।' },
    added: { en: 'Added instead of multiplying.', hi: 'गुणा करने के बजाय जोड़ दिया।' },
    sideBySide: {
      en: 'Wrote the whole product of the ones instead of carrying.',
      hi: 'हासिल लेने के बजाय इकाइयों का पूरा गुणनफल लिख दिया।',
    },
    carriedTwice: {
      en: 'Added the carry from the ones twice.',
      hi: 'इकाइयों का हासिल दो बार जोड़ दिया।',
    },
    tableAfter: {
      en: 'Used the times table after the right one.',
      hi: 'सही पहाड़े के बाद वाला पहाड़ा पढ़ा।',
    },
  },
  ask: ({ number, times }) => {
    const product = number * times;
    const ones = number % 10;
    const carry = Math.floor((ones * times) / 10);
    const parts = [100, 10, 1]
      .map((place) => digitAt(number, place) * place)
      .filter((part) => part > 0);
    return {
      stem: { en: `What is ${number} × ${times}?`, hi: `${number} × ${times} कितना होता है?` },
      key: product,
      wrong: {
        forgotToCarry: multiplyWithoutCarrying(number, times),
        onlyOnes: number - ones + ones * times,
        added: number + times,
        sideBySide: carry > 0 ? (number - ones) * times * 10 + ones * times : null,
        carriedTwice: carry > 0 ? product + carry * 10 : null,
        tableAfter: product + number,
      },
      steps: [
        {
          en: `Split ${number} into ${parts.join(' + ')}.`,
          hi: `${number} को ${parts.join(' + ')} में तोड़िए।`,
        },
        ...parts.map((part) => `${part} × ${times} = ${part * times}`),
        `${parts.map((part) => part * times).join(' + ')} = ${product}`,
      ],
    };
  },
  isRight: (product, { number, times }) => product / times === number,
  flashcard: {
    front: {
      en: 'How can you multiply a large number by one digit?',
      hi: 'बड़ी संख्या को एक अंक से कैसे गुणा करते हैं?',
    },
    back: {
      en: 'Multiply its hundreds, tens and ones one by one, then add.',
      hi: 'सैकड़े, दहाई और इकाई को अलग-अलग गुणा करके जोड़ते हैं।',
    },
  },
});

export const countSeatsInCoaches = template({
  id: 'count-seats-in-coaches',
  topicId: 'maths-4-multiplying-by-two-digits',
  values: { coaches: range(11, 26), seats: range(24, 108) },
  difficulty: ({ coaches, seats }) => {
    if (seats % 10 === 0 || coaches % 10 === 0) return 'easy';
    return coaches < 20 && seats < 100 ? 'medium' : 'hard';
  },
  mistakes: {
    tensAsOnes: {
      en: 'Multiplied by the tens digit as if it were ones.',
      hi: 'दहाई के अंक को इकाई मानकर गुणा किया।',
    },
    onlyTens: {
      en: 'Multiplied by the tens, but not by the ones.',
      hi: 'दहाई से गुणा किया, पर इकाई से नहीं।',
    },
    forgotToCarry: {
      en: 'Forgot to carry when adding the two parts.',
      hi: 'दोनों भागों को जोड़ते समय हासिल भूल गए।',
    },
    added: { en: 'Added instead of multiplying.', hi: 'गुणा करने के बजाय जोड़ दिया।' },
    onesAsTens: {
      en: 'Multiplied by the ones digit as if it were tens.',
      hi: 'इकाई के अंक को दहाई मानकर गुणा किया।',
    },
    extraZero: {
      en: 'Wrote one zero too many when multiplying by the tens.',
      hi: 'दहाई से गुणा करते समय एक शून्य अधिक लगा दिया।',
    },
    coachExtra: { en: 'Counted one coach too many.', hi: 'एक डिब्बा अधिक गिन लिया।' },
  },
  ask: ({ coaches, seats }) => {
    const [tens, ones] = [digitAt(coaches, 10), coaches % 10];
    const [byTens, byOnes] = [tens * 10 * seats, ones * seats];
    const total = byTens + byOnes;
    const tensStep = `${tens * 10} × ${seats} = ${byTens}`;
    return {
      stem: {
        en: `A train has ${coaches} coaches, with ${seats} seats in each. How many seats does it have?`,
        hi: `एक रेलगाड़ी में ${coaches} डिब्बे हैं और हर डिब्बे में ${seats} सीटें हैं। उसमें कुल कितनी सीटें हैं?`,
      },
      key: total,
      wrong: {
        tensAsOnes: tens * seats + byOnes,
        onlyTens: byTens,
        forgotToCarry: addWithoutCarrying(byTens, byOnes),
        added: coaches + seats,
        onesAsTens: byTens + byOnes * 10,
        extraZero: byTens * 10 + byOnes,
        coachExtra: total + seats,
      },
      steps:
        ones === 0
          ? [`${tens} × ${seats} = ${tens * seats}`, tensStep]
          : [
              {
                en: `Split ${coaches} into ${tens * 10} + ${ones}.`,
                hi: `${coaches} को ${tens * 10} + ${ones} में तोड़िए।`,
              },
              tensStep,
              `${ones} × ${seats} = ${byOnes}`,
              `${byTens} + ${byOnes} = ${total}`,
            ],
    };
  },
  isRight: (total, { coaches, seats }) => total / coaches === seats,
  flashcard: {
    front: {
      en: 'How do you multiply by a two-digit number?',
      hi: 'दो अंकों की संख्या से गुणा कैसे करते हैं?',
    },
    back: {
      en: 'Multiply by its tens and by its ones, then add the two answers.',
      hi: 'उसकी दहाई और इकाई से अलग-अलग गुणा करके दोनों उत्तर जोड़ते हैं।',
    },
  },
});
