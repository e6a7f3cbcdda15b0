import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral } from '../../maths/numbers';

function inKilograms(grams: number): Bilingual {
  const [kilograms, rest] = [Math.floor(grams / 1000), grams % 1000];
  if (rest === 0) return { en: `${kilograms} kg`, hi: `${kilograms} किग्रा` };
  if (kilograms === 0) return { en: `${rest} g`, hi: `${rest} ग्राम` };
  return { en: `${kilograms} kg ${rest} g`, hi: `${kilograms} किग्रा ${rest} ग्राम` };
}

export const addGroceryWeights = template({
  id: 'add-grocery-weights',
  topicId: 'maths-5-weight',
  values: { rice: range(2050, 15_950, 50), dal: range(1025, 5975, 25) },
  when: ({ rice, dal }) => rice > dal && rice % 1000 !== 0 && dal % 1000 !== 0,
  difficulty: ({ rice, dal }) => ((rice % 1000) + (dal % 1000) < 1000 ? 'easy' : 'medium'),
  mistakes: {
    subtracted: { en: 'Subtracted the weights instead of adding.', hi: 'भार जोड़ने के बजाय घटा दिए।' },
    lostKilogram: {
      en: 'Did not carry 1000 g over as 1 kg.',
      hi: '1000 ग्राम से बना 1 किग्रा नहीं जोड़ा।',
    },
    leftOutGrams: { en: 'Left out the grams of the dal.', hi: 'दाल के ग्राम छोड़ दिए।' },
    extraKilogram: {
      en: 'Carried one kilogram too many.',
      hi: 'हासिल में एक किलोग्राम अधिक जोड़ दिया।',
    },
    extraHundred: {
      en: 'Added an extra carry in the hundreds of grams.',
      hi: 'ग्राम के सैकड़े में एक हासिल अधिक जोड़ दिया।',
    },
    gramsTwice: { en: 'Added the grams of the dal twice.', hi: 'दाल के ग्राम दो बार जोड़ दिए।' },
  },
  ask: ({ rice, dal }) => {
    const total = rice + dal;
    return {
      stem: {
        en: `Meena buys ${inKilograms(rice).en} of rice and ${inKilograms(dal).en} of dal. What is the total weight?`,
        hi: `मीना ${inKilograms(rice).hi} चावल और ${inKilograms(dal).hi} दाल खरीदती है। कुल भार कितना है?`,
      },
      key: total,
      wrong: {
        subtracted: rice - dal,
        lostKilogram: (rice % 1000) + (dal % 1000) >= 1000 ? total - 1000 : null,
        leftOutGrams: total - (dal % 1000),
        extraKilogram: total + 1000,
        extraHundred: total + 100,
        gramsTwice: total + (dal % 1000),
      },
      steps: [
        {
          en: `In grams, the weights are ${numeral(rice)} and ${dal}.`,
          hi: `ग्राम में भार ${numeral(rice)} और ${dal} हैं।`,
        },
        `${numeral(rice)} + ${dal} = ${numeral(total)}`,
        {
          en: `${numeral(total)} g = ${inKilograms(total).en}`,
          hi: `${numeral(total)} ग्राम = ${inKilograms(total).hi}`,
        },
      ],
    };
  },
  show: (weight) => inKilograms(weight),
  isRight: (option, { rice, dal }) => option - dal === rice,
  flashcard: {
    front: { en: 'How many grams make 1 kilogram?', hi: '1 किलोग्राम में कितने ग्राम होते हैं?' },
    back: '1000',
  },
});

export const juiceLeftAfterPouring = template({
  id: 'juice-left-after-pouring',
  topicId: 'maths-5-capacity',
  values: {
    litres: range(1, 6),
    extra: range(50, 950, 50),
    glasses: range(2, 9),
    each: range(100, 350, 25),
  },
  when: ({ litres, extra, glasses, each }) => (glasses + 1) * each < litres * 1000 + extra,
  difficulty: ({ each }) => (each % 100 === 0 ? 'medium' : 'hard'),
  mistakes: {
    oneGlass: { en: 'Took away only one glass.', hi: 'केवल एक गिलास का रस घटाया।' },
    added: {
      en: 'Added the juice poured out instead of subtracting it.',
      hi: 'निकाला गया रस घटाने के बजाय जोड़ दिया।',
    },
    gavePoured: {
      en: 'Found the juice poured out, not the juice left.',
      hi: 'बचे रस के बजाय निकाला गया रस बता दिया।',
    },
    onlyConverted: {
      en: 'Changed to millilitres, but did not subtract.',
      hi: 'मिलीलीटर में बदला, पर घटाया नहीं।',
    },
    onlyLitres: {
      en: 'Started from the whole litres and left out the millilitres.',
      hi: 'केवल पूरे लीटर लिए और मिलीलीटर छोड़ दिए।',
    },
    glassTooMany: { en: 'Took away one glass too many.', hi: 'एक गिलास अधिक घटा दिया।' },
  },
  ask: ({ litres, extra, glasses, each }) => {
    const full = litres * 1000 + extra;
    const poured = glasses * each;
    const left = full - poured;
    return {
      stem: {
        en: `A pot has ${litres} L ${extra} mL of juice. ${glasses} glasses of ${each} mL each are filled from it. How much juice is left?`,
        hi: `एक बर्तन में ${litres} लीटर ${extra} मिली रस है। उससे ${each} मिली वाले ${glasses} गिलास भरे गए। कितना रस बचा?`,
      },
      key: left,
      wrong: {
        oneGlass: full - each,
        added: full + poured,
        gavePoured: poured,
        onlyConverted: full,
        onlyLitres: left - extra,
        glassTooMany: left - each,
      },
      steps: [
        {
          en: `${litres} L ${extra} mL = ${full} mL`,
          hi: `${litres} लीटर ${extra} मिली = ${full} मिली`,
        },
        {
          en: `Poured out: ${glasses} × ${each} = ${poured} mL.`,
          hi: `निकाला गया रस: ${glasses} × ${each} = ${poured} मिली।`,
        },
        {
          en: `Left: ${full} − ${poured} = ${left} mL.`,
          hi: `बचा रस: ${full} − ${poured} = ${left} मिली।`,
        },
      ],
    };
  },
  show: (amount) => ({ en: `${numeral(amount)} mL`, hi: `${numeral(amount)} मिली` }),
  // Pours the glasses back.
  isRight: (option, { litres, extra, glasses, each }) =>
    (option + glasses * each - extra) / 1000 === litres,
  flashcard: {
    front: { en: 'How many millilitres make 1 litre?', hi: '1 लीटर में कितने मिलीलीटर होते हैं?' },
    back: '1000',
  },
});
