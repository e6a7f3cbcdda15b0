import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral } from '../../maths/numbers';

const UNIT_PAIRS = [
  {
    large: { en: 'cm', hi: 'सेमी' },
    small: { en: 'mm', hi: 'मिमी' },
    smallInFull: { en: 'millimetres', hi: 'मिलीमीटर' },
    factor: 10,
  },
  {
    large: { en: 'm', hi: 'मी' },
    small: { en: 'cm', hi: 'सेमी' },
    smallInFull: { en: 'centimetres', hi: 'सेंटीमीटर' },
    factor: 100,
  },
  {
    large: { en: 'km', hi: 'किमी' },
    small: { en: 'm', hi: 'मी' },
    smallInFull: { en: 'metres', hi: 'मीटर' },
    factor: 1000,
  },
];

export const writeLengthInSmallerUnit = template({
  id: 'write-length-in-smaller-unit',
  topicId: 'maths-5-units-of-length',
  values: { whole: range(2, 20), part: range(1, 995), units: UNIT_PAIRS },
  when: ({ part, units }) => part < units.factor && (units.factor < 1000 || part % 5 === 0),
  difficulty: ({ part, units }) => (part * 10 < units.factor ? 'medium' : 'easy'),
  mistakes: {
    addedNumbers: {
      en: 'Added the two numbers without changing the unit.',
      hi: 'इकाई बदले बिना दोनों संख्याएँ जोड़ दीं।',
    },
    zeroTooFew: {
      en: 'Used one zero too few when changing the larger unit.',
      hi: 'बड़ी इकाई बदलते समय एक शून्य कम लगाया।',
    },
    leftOutPart: {
      en: 'Left out the part that was already in the smaller unit.',
      hi: 'छोटी इकाई वाला भाग जोड़ना भूल गए।',
    },
    zeroTooMany: {
      en: 'Used one zero too many when changing the larger unit.',
      hi: 'बड़ी इकाई बदलते समय एक शून्य अधिक लगाया।',
    },
    changedBoth: {
      en: 'Multiplied the part in the smaller unit too.',
      hi: 'छोटी इकाई वाले भाग को भी गुणा कर दिया।',
    },
    shiftedPart: {
      en: 'Put an extra zero after the part in the smaller unit.',
      hi: 'छोटी इकाई वाले भाग के बाद एक शून्य और लगा दिया।',
    },
  },
  ask: ({ whole, part, units: { large, small, smallInFull, factor } }) => {
    const changed = whole * factor;
    return {
      stem: {
        en: `Write ${whole} ${large.en} ${part} ${small.en} in ${smallInFull.en}.`,
        hi: `${whole} ${large.hi} ${part} ${small.hi} को ${smallInFull.hi} में लिखिए।`,
      },
      key: changed + part,
      wrong: {
        addedNumbers: whole + part,
        zeroTooFew: changed / 10 + part,
        leftOutPart: changed,
        zeroTooMany: changed * 10 + part,
        changedBoth: changed + part * factor,
        shiftedPart: changed + part * 10,
      },
      steps: [
        {
          en: `1 ${large.en} = ${factor} ${small.en}, so ${whole} ${large.en} = ${numeral(changed)} ${small.en}.`,
          hi: `1 ${large.hi} = ${factor} ${small.hi}, इसलिए ${whole} ${large.hi} = ${numeral(changed)} ${small.hi}।`,
        },
        `${numeral(changed)} + ${part} = ${numeral(changed + part)}`,
      ],
    };
  },
  show: (length, { units: { small } }) => ({
    en: `${numeral(length)} ${small.en}`,
    hi: `${numeral(length)} ${small.hi}`,
  }),
  // Changes the option back into the two units.
  isRight: (option, { whole, part, units: { factor } }) =>
    Math.floor(option / factor) === whole && option % factor === part,
  flashcard: {
    front: { en: 'How are km, m, cm and mm related?', hi: 'किमी, मी, सेमी और मिमी में क्या संबंध है?' },
    back: {
      en: '1 km = 1000 m, 1 m = 100 cm, 1 cm = 10 mm',
      hi: '1 किमी = 1000 मी, 1 मी = 100 सेमी, 1 सेमी = 10 मिमी',
    },
  },
});

function inMetres(centimetres: number): Bilingual {
  const [metres, rest] = [Math.floor(centimetres / 100), centimetres % 100];
  if (rest === 0) return { en: `${metres} m`, hi: `${metres} मी` };
  return { en: `${metres} m ${rest} cm`, hi: `${metres} मी ${rest} सेमी` };
}

export const clothLeftOnRoll = template({
  id: 'cloth-left-on-roll',
  topicId: 'maths-5-calculating-with-lengths',
  values: { roll: range(805, 3000, 5), cut: range(105, 1500, 5) },
  when: ({ roll, cut }) => roll - cut > 300 && cut % 100 !== 0,
  difficulty: ({ roll, cut }) => (roll % 100 < cut % 100 ? 'hard' : 'medium'),
  mistakes: {
    added: { en: 'Added the lengths instead of subtracting.', hi: 'लंबाइयाँ घटाने के बजाय जोड़ दीं।' },
    keptTheMetre: {
      en: 'Changed 1 m into 100 cm, but did not reduce the metres.',
      hi: '1 मी को 100 सेमी में बदला, पर मीटर कम नहीं किए।',
    },
    onlyMetres: { en: 'Subtracted only the metres.', hi: 'केवल मीटर घटाए।' },
    extraMetre: { en: 'Took away one metre too many.', hi: 'एक मीटर अधिक घटा दिया।' },
    droppedCentimetres: {
      en: 'Left out the centimetres of the roll.',
      hi: 'थान की लंबाई के सेंटीमीटर छोड़ दिए।',
    },
    centimetresTwice: { en: 'Subtracted the centimetres twice.', hi: 'सेंटीमीटर दो बार घटा दिए।' },
  },
  ask: ({ roll, cut }) => {
    const left = roll - cut;
    return {
      stem: {
        en: `A roll has ${inMetres(roll).en} of cloth. A tailor cuts off ${inMetres(cut).en}. How much is left?`,
        hi: `एक थान में ${inMetres(roll).hi} कपड़ा है। दर्ज़ी ${inMetres(cut).hi} काट लेता है। कितना कपड़ा बचा?`,
      },
      key: left,
      wrong: {
        added: roll + cut,
        keptTheMetre: roll % 100 < cut % 100 ? left + 100 : null,
        onlyMetres: left + (cut % 100),
        extraMetre: left - 100,
        droppedCentimetres: left - (roll % 100),
        centimetresTwice: left - (cut % 100),
      },
      steps: [
        {
          en: `In centimetres, the lengths are ${roll} and ${cut}.`,
          hi: `सेंटीमीटर में लंबाइयाँ ${roll} और ${cut} हैं।`,
        },
        `${roll} − ${cut} = ${left}`,
        { en: `${left} cm = ${inMetres(left).en}`, hi: `${left} सेमी = ${inMetres(left).hi}` },
      ],
    };
  },
  show: (length) => inMetres(length),
  isRight: (option, { roll, cut }) => option + cut === roll,
  flashcard: {
    front: {
      en: 'What if there are too few centimetres to subtract from?',
      hi: 'घटाने के लिए सेंटीमीटर कम पड़ें तो क्या करें?',
    },
    back: { en: 'Change 1 m into 100 cm.', hi: '1 मी को 100 सेमी में बदलिए।' },
  },
});
