import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { SUBTRACTION_MISTAKES } from '../../maths/column-method';
import { borrowWithoutReducing } from '../../maths/column-slips';

export const packTeaInGrams = template({
  id: 'pack-tea-in-grams',
  topicId: 'maths-4-grams-and-kilograms',
  values: { kilograms: range(1, 10), packet: [50, 100, 200, 250, 500] },
  difficulty: ({ kilograms, packet }) => (kilograms === 1 || packet === 500 ? 'easy' : 'medium'),
  mistakes: {
    oneKilogram: { en: 'Found the packets for only 1 kg.', hi: 'केवल 1 किलोग्राम के पैकेट निकाले।' },
    kilogramAsHundred: { en: 'Took 1 kg as 100 g.', hi: '1 किलोग्राम को 100 ग्राम मान लिया।' },
    onePerKilogram: {
      en: 'Counted one packet for each kilogram.',
      hi: 'हर किलोग्राम का एक ही पैकेट गिना।',
    },
    multiplied: {
      en: 'Multiplied the two numbers in the question.',
      hi: 'प्रश्न की दोनों संख्याओं को गुणा कर दिया।',
    },
    extraZero: {
      en: 'Wrote one zero too many when changing to grams.',
      hi: 'ग्राम में बदलते समय एक शून्य अधिक लगा दिया।',
    },
    packetExtra: {
      en: 'Counted one packet too many in each kilogram.',
      hi: 'हर किलोग्राम में एक पैकेट अधिक गिना।',
    },
  },
  ask: ({ kilograms, packet }) => {
    const perKilogram = 1000 / packet;
    const packets = kilograms * perKilogram;
    return {
      stem: {
        en: `${kilograms} kg of tea is put into packets of ${packet} g. How many packets are there?`,
        hi: `${kilograms} किलोग्राम चायपत्ती से ${packet} ग्राम के कुल कितने पैकेट बनेंगे?`,
      },
      key: packets,
      wrong: {
        oneKilogram: perKilogram,
        kilogramAsHundred: packets / 10,
        onePerKilogram: kilograms,
        multiplied: kilograms * packet,
        extraZero: packets * 10,
        packetExtra: packets + kilograms,
      },
      steps: [
        {
          en: `1 kg = 1000 g, which fills ${perKilogram} packets of ${packet} g.`,
          hi: `1 किलोग्राम = 1000 ग्राम, जिससे ${packet} ग्राम के ${perKilogram} पैकेट बनते हैं।`,
        },
        `${kilograms} × ${perKilogram} = ${packets}`,
      ],
    };
  },
  isRight: (packets, { kilograms, packet }) => packets * packet === kilograms * 1000,
  flashcard: {
    front: { en: 'How many grams make 1 kilogram?', hi: '1 किलोग्राम में कितने ग्राम होते हैं?' },
    back: '1000',
  },
});

export const findMillilitresLeft = template({
  id: 'find-millilitres-left-in-a-jug',
  topicId: 'maths-4-litres-and-millilitres',
  values: { litres: range(1, 3), glasses: range(2, 6), each: range(100, 300, 25) },
  when: ({ litres, glasses, each }) => glasses * each < litres * 1000,
  difficulty: ({ each }) => (each % 100 === 0 ? 'medium' : 'hard'),
  mistakes: {
    gavePoured: { en: 'Found how much was poured out.', hi: 'निकाले गए दूध की मात्रा बता दी।' },
    oneGlass: { en: 'Subtracted only one glass.', hi: 'केवल एक गिलास का दूध घटाया।' },
    glassExtra: { en: 'Subtracted one glass too many.', hi: 'एक गिलास का दूध अधिक घटा दिया।' },
    fromOneLitre: { en: 'Subtracted from only 1 litre.', hi: 'केवल 1 लीटर में से घटाया।' },
    added: SUBTRACTION_MISTAKES.added,
    forgotToReduce: SUBTRACTION_MISTAKES.forgotToReduce,
  },
  ask: ({ litres, glasses, each }) => {
    const [had, poured] = [litres * 1000, glasses * each];
    const left = had - poured;
    const amount = litres === 1 ? '1 litre' : `${litres} litres`;
    return {
      stem: {
        en: `A jug has ${amount} of milk. ${glasses} glasses of ${each} ml each are poured out. How much milk is left?`,
        hi: `एक जग में ${litres} लीटर दूध है। उसमें से ${each} मिलीलीटर वाले ${glasses} गिलास भरे गए। जग में कितना दूध बचा?`,
      },
      key: left,
      wrong: {
        gavePoured: poured,
        oneGlass: had - each,
        glassExtra: left - each,
        fromOneLitre: 1000 - poured,
        added: had + poured,
        forgotToReduce: borrowWithoutReducing(had, poured),
      },
      steps: [
        { en: `${amount} = ${had} ml.`, hi: `${litres} लीटर = ${had} मिलीलीटर।` },
        {
          en: `Poured out: ${glasses} × ${each} = ${poured} ml.`,
          hi: `निकाला गया दूध: ${glasses} × ${each} = ${poured} मिलीलीटर।`,
        },
        `${had} − ${poured} = ${left}`,
      ],
    };
  },
  show: (amount) => ({ en: `${amount} ml`, hi: `${amount} मिलीलीटर` }),
  // Pours the glasses back.
  isRight: (left, { litres, glasses, each }) => (left + glasses * each) / 1000 === litres,
  flashcard: {
    front: { en: 'How many millilitres make 1 litre?', hi: '1 लीटर में कितने मिलीलीटर होते हैं?' },
    back: '1000',
  },
});
