import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral } from '../../maths/numbers';

export const costOfFencingPark = template({
  id: 'cost-of-fencing-park',
  topicId: 'maths-6-perimeter',
  values: { length: range(20, 150), breadth: range(10, 120, 5), rate: range(20, 90, 5) },
  when: ({ length, breadth }) => breadth < length && length <= 4 * breadth,
  difficulty: ({ rate }) => (rate % 10 === 0 ? 'medium' : 'hard'),
  mistakes: {
    twoSides: {
      en: 'Fenced only one length and one breadth.',
      hi: 'केवल एक लंबाई और एक चौड़ाई पर बाड़ लगाई।',
    },
    threeSides: {
      en: 'Doubled the length, but not the breadth.',
      hi: 'लंबाई दोगुनी की, पर चौड़ाई नहीं।',
    },
    gavePerimeter: {
      en: 'Did not multiply the perimeter by the rate.',
      hi: 'परिमाप को दर से गुणा नहीं किया।',
    },
    usedArea: { en: 'Used the area instead of the perimeter.', hi: 'परिमाप की जगह क्षेत्रफल ले लिया।' },
    asSquare: {
      en: 'Took all four sides to be as long as the length.',
      hi: 'चारों भुजाओं को लंबाई के बराबर मान लिया।',
    },
    timesFour: {
      en: 'Multiplied the sum of the length and the breadth by 4, not 2.',
      hi: 'लंबाई और चौड़ाई के योग को 2 के बजाय 4 से गुणा किया।',
    },
  },
  ask: ({ length, breadth, rate }) => {
    const perimeter = 2 * (length + breadth);
    const cost = perimeter * rate;
    return {
      stem: {
        en: `A rectangular park is ${length} m long and ${breadth} m wide. What does a fence all round it cost at ₹${rate} a metre?`,
        hi: `एक आयताकार पार्क ${length} मी लंबा और ${breadth} मी चौड़ा है। ₹${rate} प्रति मीटर की दर से उसके चारों ओर बाड़ लगाने का खर्च कितना होगा?`,
      },
      key: cost,
      wrong: {
        twoSides: cost / 2,
        threeSides: (2 * length + breadth) * rate,
        gavePerimeter: perimeter,
        usedArea: length * breadth * rate,
        asSquare: 4 * length * rate,
        timesFour: cost * 2,
      },
      steps: [
        {
          en: `Perimeter = 2 × (${length} + ${breadth}) = ${perimeter} m`,
          hi: `परिमाप = 2 × (${length} + ${breadth}) = ${perimeter} मी`,
        },
        {
          en: `Cost = ${perimeter} × ₹${rate} = ₹${numeral(cost)}`,
          hi: `खर्च = ${perimeter} × ₹${rate} = ₹${numeral(cost)}`,
        },
      ],
    };
  },
  show: (cost) => `₹${numeral(cost)}`,
  // Lays the fence that the option buys along each side in turn.
  isRight: (option, { length, breadth, rate }) =>
    option / rate - length - breadth - length - breadth === 0,
  flashcard: {
    front: {
      en: 'Does a fence depend on the perimeter or on the area?',
      hi: 'बाड़ की लंबाई परिमाप से तय होती है या क्षेत्रफल से?',
    },
    back: {
      en: 'The perimeter. For a rectangle it is 2 × (length + breadth).',
      hi: 'परिमाप से। आयत का परिमाप 2 × (लंबाई + चौड़ाई) है।',
    },
  },
});

export const thirdSideFromPerimeter = template({
  id: 'third-side-from-perimeter',
  topicId: 'maths-6-perimeter',
  values: { a: range(5, 35), b: range(5, 35), c: range(5, 40) },
  when: ({ a, b, c }) => a < b && c < a + b && b < a + c,
  difficulty: ({ a, b, c }) => (a + b + c <= 60 ? 'easy' : 'medium'),
  mistakes: {
    onlyFirst: { en: 'Subtracted only the first side.', hi: 'केवल पहली भुजा घटाई।' },
    onlySecond: { en: 'Subtracted only the second side.', hi: 'केवल दूसरी भुजा घटाई।' },
    gaveSum: {
      en: 'Stopped after adding the two known sides.',
      hi: 'दी गई दोनों भुजाएँ जोड़कर रुक गए।',
    },
    gaveDifference: {
      en: 'Found the difference of the two known sides.',
      hi: 'दी गई दोनों भुजाओं का अंतर निकाला।',
    },
    halved: {
      en: 'Halved what was left, as for a rectangle.',
      hi: 'बची लंबाई को आयत की तरह आधा कर दिया।',
    },
    lostTen: { en: 'Took away one ten too many.', hi: 'एक दहाई अधिक घटा दी।' },
  },
  ask: ({ a, b, c }) => {
    const perimeter = a + b + c;
    const third = perimeter - (a + b);
    return {
      stem: {
        en: `A triangle has a perimeter of ${perimeter} cm. Two of its sides are ${a} cm and ${b} cm. How long is the third side?`,
        hi: `एक त्रिभुज का परिमाप ${perimeter} सेमी है। उसकी दो भुजाएँ ${a} सेमी और ${b} सेमी हैं। तीसरी भुजा कितनी लंबी है?`,
      },
      key: third,
      wrong: {
        onlyFirst: perimeter - a,
        onlySecond: perimeter - b,
        gaveSum: a + b,
        gaveDifference: b - a,
        halved: third / 2,
        lostTen: third > 10 ? third - 10 : null,
      },
      steps: [
        {
          en: `The two known sides: ${a} + ${b} = ${a + b} cm.`,
          hi: `दी गई दोनों भुजाएँ: ${a} + ${b} = ${a + b} सेमी।`,
        },
        {
          en: `The third side: ${perimeter} − ${a + b} = ${third} cm.`,
          hi: `तीसरी भुजा: ${perimeter} − ${a + b} = ${third} सेमी।`,
        },
      ],
    };
  },
  show: (side) => ({ en: `${side} cm`, hi: `${side} सेमी` }),
  // The perimeter was made from three sides, and `ask` worked back from it.
  isRight: (option, { c }) => option === c,
  flashcard: {
    front: { en: 'What is the perimeter of a triangle?', hi: 'त्रिभुज का परिमाप क्या होता है?' },
    back: { en: 'The sum of its three sides.', hi: 'उसकी तीनों भुजाओं का योग।' },
  },
});

export const lawnLeftRoundFlowerBeds = template({
  id: 'lawn-left-round-flower-beds',
  topicId: 'maths-6-area',
  values: { length: range(10, 50), breadth: range(8, 30), side: range(2, 6), beds: range(2, 4) },
  when: ({ length, breadth, side }) => breadth < length && 2 * side < breadth,
  difficulty: ({ length }) => (length <= 25 ? 'medium' : 'hard'),
  mistakes: {
    wholeGarden: { en: 'Did not take away the flower beds.', hi: 'क्यारियों का क्षेत्रफल नहीं घटाया।' },
    oneBed: { en: 'Took away only one flower bed.', hi: 'केवल एक क्यारी का क्षेत्रफल घटाया।' },
    addedBeds: {
      en: 'Added the flower beds instead of subtracting them.',
      hi: 'क्यारियों का क्षेत्रफल घटाने के बजाय जोड़ दिया।',
    },
    onlyBeds: {
      en: 'Found the area of the flower beds instead.',
      hi: 'बचे भाग के बजाय क्यारियों का क्षेत्रफल बता दिया।',
    },
    perimeter: { en: 'Found the perimeter of the garden.', hi: 'बगीचे का परिमाप निकाल दिया।' },
    oneLargeBed: {
      en: 'Added the sides of the beds, and took away one large square.',
      hi: 'क्यारियों की भुजाएँ जोड़कर एक बड़ा वर्ग घटा दिया।',
    },
  },
  ask: ({ length, breadth, side, beds }) => {
    const [garden, dug] = [length * breadth, beds * side * side];
    return {
      stem: {
        en: `A rectangular garden is ${length} m by ${breadth} m. It has a square flower bed of side ${side} m in each of ${beds} corners. What area is left?`,
        hi: `एक आयताकार बगीचा ${length} मी लंबा और ${breadth} मी चौड़ा है। उसके ${beds} कोनों में ${side} मी भुजा की एक-एक वर्गाकार क्यारी है। बचे भाग का क्षेत्रफल कितना है?`,
      },
      key: garden - dug,
      wrong: {
        wholeGarden: garden,
        oneBed: garden - side * side,
        addedBeds: garden + dug,
        onlyBeds: dug,
        perimeter: 2 * (length + breadth),
        oneLargeBed: garden - (beds * side) ** 2,
      },
      steps: [
        {
          en: `Garden: ${length} × ${breadth} = ${garden} sq m.`,
          hi: `बगीचा: ${length} × ${breadth} = ${garden} वर्ग मी।`,
        },
        {
          en: `Flower beds: ${beds} × ${side} × ${side} = ${dug} sq m.`,
          hi: `क्यारियाँ: ${beds} × ${side} × ${side} = ${dug} वर्ग मी।`,
        },
        {
          en: `Left: ${garden} − ${dug} = ${garden - dug} sq m.`,
          hi: `बचा भाग: ${garden} − ${dug} = ${garden - dug} वर्ग मी।`,
        },
      ],
    };
  },
  show: (area) => ({ en: `${area} sq m`, hi: `${area} वर्ग मी` }),
  // Adds up the pieces that are left: a middle band, two edge strips and the empty corners.
  isRight: (option, { length, breadth, side, beds }) =>
    option ===
    length * (breadth - 2 * side) + 2 * side * (length - 2 * side) + (4 - beds) * side * side,
  flashcard: {
    front: {
      en: 'What are the areas of a rectangle and of a square?',
      hi: 'आयत और वर्ग का क्षेत्रफल क्या होता है?',
    },
    back: {
      en: 'Rectangle: length × breadth. Square: side × side.',
      hi: 'आयत: लंबाई × चौड़ाई। वर्ग: भुजा × भुजा।',
    },
  },
});
