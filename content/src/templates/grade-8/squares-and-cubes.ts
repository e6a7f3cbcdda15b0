import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral, primeFactors, sum, wholeNumbers } from '../../maths/numbers';

export const sideOfASquarePlot = template({
  id: 'side-of-a-square-plot',
  topicId: 'maths-8-squares-and-square-roots',
  values: { side: range(12, 99) },
  when: ({ side }) => primeFactors(side).length > 1 && Math.max(...primeFactors(side)) <= 13,
  difficulty: ({ side }) => (side <= 30 ? 'easy' : 'medium'),
  mistakes: {
    halved: {
      en: 'Halved the area instead of taking its square root.',
      hi: 'वर्गमूल लेने के बजाय क्षेत्रफल को आधा कर दिया।',
    },
    tookAsPerimeter: {
      en: 'Divided by 4, as for a perimeter.',
      hi: 'परिमाप की तरह 4 से भाग दे दिया।',
    },
    otherLastDigit: {
      en: 'Chose the wrong one of the two possible last digits.',
      hi: 'इकाई के दो संभव अंकों में से गलत अंक चुना।',
    },
    addedFactors: {
      en: 'Added the factors taken from the pairs.',
      hi: 'युग्मों से लिए गए गुणनखंडों को जोड़ दिया।',
    },
    missedAPair: {
      en: 'Missed one pair of prime factors.',
      hi: 'अभाज्य गुणनखंडों का एक युग्म छोड़ दिया।',
    },
    tookWholePair: { en: 'Took both factors from one pair.', hi: 'एक युग्म के दोनों गुणनखंड ले लिए।' },
    firstPairOnly: { en: 'Stopped after the first pair.', hi: 'पहले युग्म के बाद ही रुक गए।' },
  },
  ask: ({ side }) => {
    const area = side * side;
    const factors = primeFactors(side);
    const [smallest = 1] = factors;
    return {
      stem: {
        en: `A square plot has an area of ${area} m². How long is its side?`,
        hi: `एक वर्गाकार भूखंड का क्षेत्रफल ${area} m² है। उसकी भुजा कितनी लंबी है?`,
      },
      key: side,
      wrong: {
        halved: area / 2,
        tookAsPerimeter: area / 4,
        otherLastDigit: side % 10 === 0 ? null : side + 10 - 2 * (side % 10),
        addedFactors: sum(factors),
        missedAPair: side / smallest,
        tookWholePair: side * smallest,
        firstPairOnly: smallest,
      },
      steps: [
        `${area} = ${primeFactors(area).join(' × ')}`,
        {
          en: `Take one factor from each pair: ${factors.join(' × ')} = ${side}.`,
          hi: `हर युग्म से एक गुणनखंड लीजिए: ${factors.join(' × ')} = ${side}।`,
        },
      ],
    };
  },
  show: (length) => `${length} m`,
  // The first n odd numbers add up to the square of n.
  isRight: (length, { side }) => sum(wholeNumbers(1, length).map((n) => 2 * n - 1)) === side * side,
  flashcard: {
    front: {
      en: 'How do prime factors give a square root?',
      hi: 'अभाज्य गुणनखंडों से वर्गमूल कैसे मिलता है?',
    },
    back: {
      en: 'Pair equal factors, and multiply one from each pair.',
      hi: 'समान गुणनखंडों के युग्म बनाइए और हर युग्म से एक लेकर गुणा कीजिए।',
    },
  },
});

export const multiplyToAPerfectSquare = template({
  id: 'multiply-to-a-perfect-square',
  topicId: 'maths-8-squares-and-square-roots',
  values: { root: range(2, 30), unpaired: [2, 3, 5, 6, 7, 10, 11, 13, 14, 15, 21] },
  when: ({ root, unpaired }) =>
    root * root * unpaired < 10_000 && Math.max(...primeFactors(root)) <= 13,
  difficulty: ({ unpaired }) => (primeFactors(unpaired).length === 1 ? 'medium' : 'hard'),
  mistakes: {
    usedTheNumber: {
      en: 'Multiplied by the number itself, which works but is not the smallest.',
      hi: 'संख्या को उसी से गुणा किया। इससे वर्ग बनता है, पर यह सबसे छोटी संख्या नहीं है।',
    },
    addedWholePair: {
      en: 'Supplied a whole pair where only one factor was missing.',
      hi: 'जहाँ केवल एक गुणनखंड कम था, वहाँ पूरा युग्म ले लिया।',
    },
    pairedPrime: {
      en: 'Chose a prime that is already in pairs.',
      hi: 'ऐसा अभाज्य चुना, जो पहले से युग्मों में है।',
    },
    missedAPrime: {
      en: 'Noticed only one of the two unpaired primes.',
      hi: 'बिना युग्म वाले दो अभाज्यों में से केवल एक को देखा।',
    },
    rootOfPairs: {
      en: 'Gave the square root of the paired factors.',
      hi: 'युग्म वाले गुणनखंडों का वर्गमूल बता दिया।',
    },
    rootOfResult: {
      en: 'Gave the square root of the new number.',
      hi: 'नई संख्या का वर्गमूल बता दिया।',
    },
    alreadySquare: {
      en: 'Took the number to be a perfect square already.',
      hi: 'संख्या को पहले से ही पूर्ण वर्ग मान लिया।',
    },
  },
  ask: ({ root, unpaired }) => {
    const number = root * root * unpaired;
    const lonely = primeFactors(unpaired);
    return {
      stem: {
        en: `What is the smallest natural number by which ${number} must be multiplied to give a perfect square?`,
        hi: `${number} को किस सबसे छोटी प्राकृत संख्या से गुणा करें कि गुणनफल पूर्ण वर्ग हो?`,
      },
      key: unpaired,
      wrong: {
        usedTheNumber: number,
        addedWholePair: unpaired ** 2,
        pairedPrime: primeFactors(root).find((prime) => !lonely.includes(prime)) ?? null,
        missedAPrime: lonely[1] ?? null,
        rootOfPairs: root,
        rootOfResult: root * unpaired,
        alreadySquare: 1,
      },
      steps: [
        `${number} = ${primeFactors(number).join(' × ')}`,
        {
          en: `Pair equal factors. That leaves ${lonely.join(' × ')} over.`,
          hi: `समान गुणनखंडों के युग्म बनाने पर ${lonely.join(' × ')} बचता है।`,
        },
        `${number} × ${unpaired} = ${numeral(number * unpaired)} = ${root * unpaired}²`,
      ],
    };
  },
  // Tries every multiplier in turn.
  isRight: (multiplier, { root, unpaired }) =>
    multiplier ===
    wholeNumbers(1, 30).find((tried) =>
      Number.isInteger(Math.sqrt(root * root * unpaired * tried)),
    ),
  flashcard: {
    front: {
      en: 'How do prime factors show a perfect square?',
      hi: 'अभाज्य गुणनखंडों से पूर्ण वर्ग कैसे पहचानते हैं?',
    },
    back: {
      en: 'Every prime occurs an even number of times.',
      hi: 'हर अभाज्य गुणनखंड के पूरे-पूरे युग्म बनते हैं।',
    },
  },
});

export const cubeRootByTriplets = template({
  id: 'cube-root-by-triplets',
  topicId: 'maths-8-cubes-and-cube-roots',
  values: { edge: range(6, 60) },
  when: ({ edge }) => primeFactors(edge).length > 1 && Math.max(...primeFactors(edge)) <= 13,
  difficulty: ({ edge }) => (edge <= 22 ? 'medium' : 'hard'),
  mistakes: {
    dividedByThree: {
      en: 'Divided by 3 instead of taking the cube root.',
      hi: 'घनमूल लेने के बजाय 3 से भाग दे दिया।',
    },
    twoFromEach: { en: 'Took two factors from each triplet.', hi: 'हर त्रिक से दो गुणनखंड ले लिए।' },
    tripletTwice: { en: 'Counted one triplet twice.', hi: 'एक त्रिक को दो बार गिन लिया।' },
    missedSmallest: {
      en: 'Missed a triplet of the smallest prime.',
      hi: 'सबसे छोटे अभाज्य का एक त्रिक छोड़ दिया।',
    },
    firstTripletOnly: { en: 'Stopped after the first triplet.', hi: 'पहले त्रिक के बाद ही रुक गए।' },
    addedFactors: {
      en: 'Added the factors taken from the triplets.',
      hi: 'त्रिकों से लिए गए गुणनखंडों को जोड़ दिया।',
    },
  },
  ask: ({ edge }) => {
    const volume = numeral(edge ** 3);
    const factors = primeFactors(edge);
    const [smallest = 1] = factors;
    return {
      stem: {
        en: `A cube has a volume of ${volume} cm³. How long is its edge?`,
        hi: `एक घन का आयतन ${volume} cm³ है। उसका किनारा कितना लंबा है?`,
      },
      key: edge,
      wrong: {
        dividedByThree: edge ** 3 / 3,
        twoFromEach: edge ** 2,
        tripletTwice: edge * smallest,
        missedSmallest: edge / smallest,
        firstTripletOnly: smallest,
        addedFactors: sum(factors),
      },
      steps: [
        `${volume} = ${factors.map((prime) => `${prime}³`).join(' × ')}`,
        {
          en: `Take one factor from each triplet: ${factors.join(' × ')} = ${edge}.`,
          hi: `हर त्रिक से एक गुणनखंड लीजिए: ${factors.join(' × ')} = ${edge}।`,
        },
      ],
    };
  },
  show: (length) => `${numeral(length)} cm`,
  // Divides the volume by the area of one face.
  isRight: (length, { edge }) => edge ** 3 / (length * length) === length,
  flashcard: {
    front: { en: 'How do prime factors give a cube root?', hi: 'अभाज्य गुणनखंडों से घनमूल कैसे मिलता है?' },
    back: {
      en: 'Group equal factors in threes, and multiply one from each group.',
      hi: 'समान गुणनखंडों के तीन-तीन के समूह बनाइए और हर समूह से एक लेकर गुणा कीजिए।',
    },
  },
});
