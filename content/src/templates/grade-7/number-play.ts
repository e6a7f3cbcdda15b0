import { boxRows } from '../../figures/box-rows';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { wholeNumbers } from '../../maths/numbers';

/** How many times each of the first two terms is contained in a later one. */
const POSITIONS = [
  { number: 5, inHindi: 'पाँचवाँ', firsts: 2, seconds: 3 },
  { number: 6, inHindi: 'छठा', firsts: 3, seconds: 5 },
  { number: 7, inHindi: 'सातवाँ', firsts: 5, seconds: 8 },
  { number: 8, inHindi: 'आठवाँ', firsts: 8, seconds: 13 },
];

function termOf(first: number, second: number, position: number): number {
  return position === 1 ? first : termOf(second, first + second, position - 1);
}

export const completeAMagicDiagonal = template({
  id: 'complete-a-magic-diagonal',
  topicId: 'maths-7-magic-squares',
  // The top corners are `p` and `q` more than the centre, which fixes the whole square.
  values: { centre: range(5, 40), p: range(-9, 9), q: range(-9, 9) },
  when: ({ centre, p, q }) =>
    new Set([0, p, q, p + q, p - q].map(Math.abs)).size === 5 && Math.abs(p) + Math.abs(q) < centre,
  difficulty: ({ centre }) => (centre <= 20 ? 'medium' : 'hard'),
  mistakes: {
    gaveMagicSum: { en: 'Gave the magic sum.', hi: 'जादुई योग को ही उत्तर मान लिया।' },
    forgotCorner: {
      en: 'Subtracted only the centre from the magic sum.',
      hi: 'जादुई योग में से केवल बीच की संख्या घटाई।',
    },
    otherDiagonal: { en: 'Completed the other diagonal.', hi: 'दूसरा विकर्ण पूरा कर दिया।' },
    copiedCorner: {
      en: 'Took opposite corners to be equal.',
      hi: 'सम्मुख कोनों की संख्याओं को बराबर मान लिया।',
    },
    tookDifference: {
      en: 'Found the difference of the two numbers on the diagonal.',
      hi: 'विकर्ण की दोनों संख्याओं का अंतर निकाल दिया।',
    },
    subtractedCornerTwice: { en: 'Subtracted the corner twice.', hi: 'कोने की संख्या दो बार घटा दी।' },
    lostTen: {
      en: 'Made the sum of the top row 10 too small.',
      hi: 'ऊपर की पंक्ति का योग 10 कम निकाला।',
    },
  },
  ask: ({ centre, p, q }) => {
    const [left, middle, right] = [centre + p, centre - p - q, centre + q];
    const total = left + middle + right;
    const key = total - left - centre;
    return {
      stem: {
        en: 'Every row, column and diagonal of this magic square has the same sum. Find x.',
        hi: 'इस जादुई वर्ग की हर पंक्ति, स्तंभ और विकर्ण का योग समान है। x ज्ञात कीजिए।',
      },
      figure: boxRows([
        [left, middle, right],
        ['', centre, ''],
        ['', '', 'x'],
      ]),
      key,
      wrong: {
        gaveMagicSum: total,
        forgotCorner: total - centre,
        otherDiagonal: total - right - centre,
        copiedCorner: left,
        tookDifference: Math.abs(p),
        subtractedCornerTwice: key - left,
        lostTen: key - 10,
      },
      steps: [
        {
          en: `The top row gives the magic sum: ${left} + ${middle} + ${right} = ${total}.`,
          hi: `ऊपर की पंक्ति से जादुई योग: ${left} + ${middle} + ${right} = ${total}।`,
        },
        {
          en: `On the diagonal, x = ${total} − ${left} − ${centre} = ${key}.`,
          hi: `विकर्ण से, x = ${total} − ${left} − ${centre} = ${key}।`,
        },
      ],
    };
  },
  // The centre of a magic square is halfway between opposite corners.
  isRight: (x, { centre, p }) => (centre + p + x) / 2 === centre,
  flashcard: {
    front: {
      en: 'How is the sum of a 3 × 3 magic square related to its centre?',
      hi: '3 × 3 जादुई वर्ग के योग का बीच की संख्या से क्या संबंध है?',
    },
    back: { en: 'It is 3 times the centre.', hi: 'वह बीच की संख्या का 3 गुना होता है।' },
  },
});

export const continueAVirahankaSequence = template({
  id: 'continue-a-virahanka-sequence',
  topicId: 'maths-7-virahanka-sequences',
  values: { first: range(1, 21), second: range(2, 34), position: POSITIONS },
  when: ({ first, second }) => first < second,
  difficulty: ({ position }) => (position.number <= 6 ? 'easy' : 'medium'),
  mistakes: {
    stoppedEarly: { en: 'Stopped one term early.', hi: 'एक पद पहले रुक गए।' },
    wentTooFar: { en: 'Went one term too far.', hi: 'एक पद आगे निकल गए।' },
    sameDifference: {
      en: 'Kept adding the gap between the last two given terms.',
      hi: 'दिए गए अंतिम दो पदों का अंतर ही जोड़ते गए।',
    },
    doubled: { en: 'Doubled the term before.', hi: 'पिछले पद को दुगुना कर दिया।' },
    skippedATerm: {
      en: 'In the last addition, took one term from too far back.',
      hi: 'अंतिम जोड़ में एक पद अधिक पीछे से ले लिया।',
    },
    multiplied: {
      en: 'Multiplied the two terms before instead of adding.',
      hi: 'पिछले दो पदों को जोड़ने के बजाय गुणा कर दिया।',
    },
  },
  ask: ({ first, second, position: { number, inHindi } }) => {
    const term = (position: number): number => termOf(first, second, position);
    const shown = wholeNumbers(1, 4).map(term).join(', ');
    return {
      stem: {
        en: `In ${shown}, … each new term is the sum of the two before it. Find the ${number}th term.`,
        hi: `${shown}, … में हर नया पद पिछले दो पदों का योग है। ${inHindi} पद ज्ञात कीजिए।`,
      },
      key: term(number),
      wrong: {
        stoppedEarly: term(number - 1),
        wentTooFar: term(number + 1),
        sameDifference: term(4) + (number - 4) * second,
        doubled: 2 * term(number - 1),
        skippedATerm: term(number - 1) + term(number - 3),
        multiplied: term(number - 1) * term(number - 2),
      },
      steps: [
        {
          en: `The 4th term is ${term(4)}. Go on to the ${number}th.`,
          hi: `चौथा पद ${term(4)} है। ${inHindi} पद मिलने तक आगे बढ़िए।`,
        },
        ...wholeNumbers(5, number).map(
          (next) => `${term(next - 2)} + ${term(next - 1)} = ${term(next)}`,
        ),
      ],
    };
  },
  isRight: (term, { first, second, position }) =>
    term === position.firsts * first + position.seconds * second,
  flashcard: {
    front: {
      en: 'What is the rule of the Virahanka numbers 1, 2, 3, 5, 8, …?',
      hi: 'विरहांक संख्याओं 1, 2, 3, 5, 8, … का नियम क्या है?',
    },
    back: {
      en: 'Add the last two terms to get the next.',
      hi: 'पिछले दो पद जोड़ने पर अगला पद मिलता है।',
    },
  },
});
