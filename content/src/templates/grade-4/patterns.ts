import { allDifferent } from '@clicker/core/rows/fields';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { digitAt, digitsOf, sum } from '../../maths/numbers';

const PARITIES = [
  { remainder: 0, endings: [0, 2, 4, 6, 8], en: 'even', hi: 'सम' },
  { remainder: 1, endings: [1, 3, 5, 7, 9], en: 'odd', hi: 'विषम' },
];

function pickedOrNull(numbers: number[], isPicked: (number: number) => boolean): number[] | null {
  const picked = numbers.filter(isPicked);
  return picked.length > 0 ? picked : null;
}

export const pickOddOrEvenNumbers = template({
  id: 'pick-all-odd-or-even-numbers',
  topicId: 'maths-4-odd-and-even',
  values: {
    a: range(10, 99),
    b: range(10, 199),
    c: range(10, 99),
    d: range(10, 199),
    parity: PARITIES,
  },
  when: ({ a, b, c, d }) =>
    allDifferent([a, b, c, d]) && [b, c, d].some((number) => number % 2 !== a % 2),
  difficulty: ({ b, d }) => (b < 100 && d < 100 ? 'easy' : 'medium'),
  mistakes: {
    opposite: { en: 'Mixed up odd and even.', hi: 'सम और विषम को आपस में बदल दिया।' },
    byTens: {
      en: 'Looked at the tens digit instead of the ones digit.',
      hi: 'इकाई के बजाय दहाई का अंक देखा।',
    },
    byDigitSum: {
      en: 'Looked at the total of the digits instead of the ones digit.',
      hi: 'इकाई के अंक के बजाय अंकों का जोड़ देखा।',
    },
    missedOne: { en: 'Missed one of the numbers asked for.', hi: 'पूछी गई संख्याओं में से एक छोड़ दी।' },
    tookOneMore: {
      en: 'Took one number of the other kind too.',
      hi: 'दूसरी तरह की एक संख्या भी ले ली।',
    },
  },
  ask: ({ a, b, c, d, parity: { endings, en, hi } }) => {
    const given = [a, b, c, d];
    const wanted = given.filter((number) => endings.includes(number % 10));
    const others = given.filter((number) => !wanted.includes(number));
    return {
      stem: {
        en: `Pick every ${en} number: ${given.join(', ')}`,
        hi: `इनमें से हर ${hi} संख्या चुनिए: ${given.join(', ')}`,
      },
      key: wanted,
      wrong: {
        opposite: others,
        byTens: pickedOrNull(given, (number) => endings.includes(digitAt(number, 10))),
        byDigitSum: pickedOrNull(given, (number) => endings.includes(sum(digitsOf(number)) % 10)),
        missedOne: pickedOrNull(wanted, (number) => number !== wanted.at(-1)),
        tookOneMore: given.filter((number) => wanted.includes(number) || number === others[0]),
      },
      steps: [
        {
          en: `An ${en} number ends in one of ${endings.join(', ')}.`,
          hi: `${hi} संख्या का इकाई का अंक ${endings.join(', ')} में से कोई होता है।`,
        },
        { en: `So pick ${wanted.join(', ')}.`, hi: `इसलिए ${wanted.join(', ')} चुनिए।` },
      ],
    };
  },
  // Puts each number into pairs and sees what is left over.
  isRight: (picked, { a, b, c, d, parity }) =>
    [a, b, c, d].every((number) => picked.includes(number) === (number % 2 === parity.remainder)),
  flashcard: {
    front: {
      en: 'Which digit tells you whether a number is odd or even?',
      hi: 'किस अंक से पता चलता है कि संख्या सम है या विषम?',
    },
    back: {
      en: 'The ones digit. Even numbers end in 0, 2, 4, 6 or 8.',
      hi: 'इकाई के अंक से। सम संख्या के अंत में 0, 2, 4, 6 या 8 होता है।',
    },
  },
});

export const countSweetsOnTrays = template({
  id: 'count-sweets-on-trays',
  topicId: 'maths-4-counting-in-groups',
  values: { trays: range(2, 6), rows: range(2, 6), each: range(3, 10) },
  difficulty: ({ trays, rows, each }) =>
    difficultyBySize(trays * rows * each, { medium: 41, hard: 101 }),
  mistakes: {
    added: { en: 'Added the three numbers.', hi: 'तीनों संख्याएँ जोड़ दीं।' },
    oneTray: { en: 'Counted only one tray.', hi: 'केवल एक ट्रे के लड्डू गिने।' },
    oneRow: { en: 'Counted only one row on each tray.', hi: 'हर ट्रे की केवल एक पंक्ति गिनी।' },
    trayExtra: { en: 'Counted one tray too many.', hi: 'एक ट्रे अधिक गिन ली।' },
    rowExtra: { en: 'Counted one row too many on each tray.', hi: 'हर ट्रे में एक पंक्ति अधिक गिनी।' },
    tableAfter: { en: 'Counted one too many in every row.', hi: 'हर पंक्ति में एक लड्डू अधिक गिना।' },
  },
  ask: ({ trays, rows, each }) => {
    const perTray = rows * each;
    return {
      stem: {
        en: `Each tray has ${rows} rows of ${each} laddoos. How many laddoos are on ${trays} trays?`,
        hi: `हर ट्रे में ${each}-${each} लड्डुओं की ${rows} पंक्तियाँ हैं। ऐसी ${trays} ट्रे में कुल कितने लड्डू हैं?`,
      },
      key: trays * perTray,
      wrong: {
        added: trays + rows + each,
        oneTray: perTray,
        oneRow: trays * each,
        trayExtra: (trays + 1) * perTray,
        rowExtra: trays * (rows + 1) * each,
        tableAfter: trays * rows * (each + 1),
      },
      steps: [
        {
          en: `One tray: ${rows} × ${each} = ${perTray}.`,
          hi: `एक ट्रे में: ${rows} × ${each} = ${perTray}।`,
        },
        {
          en: `${trays} trays: ${trays} × ${perTray} = ${trays * perTray}.`,
          hi: `${trays} ट्रे में: ${trays} × ${perTray} = ${trays * perTray}।`,
        },
      ],
    };
  },
  isRight: (total, { trays, rows, each }) => total / trays / rows === each,
  flashcard: {
    front: {
      en: 'How can you count things set out in a pattern quickly?',
      hi: 'पैटर्न में रखी वस्तुओं को जल्दी कैसे गिनते हैं?',
    },
    back: {
      en: 'Count one group, then multiply by the number of groups.',
      hi: 'एक समूह गिनकर उसे समूहों की संख्या से गुणा करते हैं।',
    },
  },
});
