import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { fraction, lowestTerms } from '../../maths/fraction';
import { terms, tex } from '../../maths/tex';

export const solveInTwoSteps = template({
  id: 'solve-in-two-steps',
  topicId: 'maths-7-solving-equations',
  values: { a: range(2, 12), b: range(1, 30), c: range(-60, 150) },
  when: ({ a, b, c }) => c !== b && (c - b) % a === 0,
  difficulty: ({ b, c }) => {
    if (c < b) return 'hard';
    return c <= 50 ? 'easy' : 'medium';
  },
  numbers: 'integer',
  mistakes: {
    keptTheSign: {
      en: 'Moved the number to the other side without changing its sign.',
      hi: 'संख्या को दूसरी ओर ले जाते समय उसका चिह्न नहीं बदला।',
    },
    forgotToDivide: {
      en: 'Stopped before dividing by the coefficient of x.',
      hi: 'x के गुणांक से भाग देना भूल गए।',
    },
    subtractedCoefficient: {
      en: 'Subtracted the coefficient of x instead of dividing by it.',
      hi: 'x के गुणांक से भाग देने के बजाय उसे घटा दिया।',
    },
    dividedOneTerm: {
      en: 'Divided by the coefficient of x, but left one term undivided.',
      hi: 'x के गुणांक से भाग दिया, पर एक पद को छोड़ दिया।',
    },
    subtractedBackwards: {
      en: 'Subtracted the two numbers in the wrong order.',
      hi: 'दोनों संख्याओं को उलटे क्रम में घटाया।',
    },
  },
  ask: ({ a, b, c }) => {
    const x = (c - b) / a;
    const equation = tex`${terms([a, 'x'], [b, ''])} = ${c}`;
    const subtracted = tex`${a}x = ${c - b}`;
    const solved = tex`x = ${x}`;
    return {
      stem: { en: `Find x if ${equation}.`, hi: `यदि ${equation} है, तो x ज्ञात कीजिए।` },
      key: fraction(x, 1),
      wrong: {
        keptTheSign: lowestTerms(c + b, a),
        forgotToDivide: fraction(c - b, 1),
        subtractedCoefficient: fraction(c - b - a, 1),
        dividedOneTerm: lowestTerms(c - a * b, a),
        subtractedBackwards: fraction(-x, 1),
      },
      steps: [
        {
          en: `Subtract ${b} from both sides: ${subtracted}.`,
          hi: `दोनों पक्षों में से ${b} घटाइए: ${subtracted}।`,
        },
        {
          en: `Divide both sides by ${a}: ${solved}.`,
          hi: `दोनों पक्षों को ${a} से भाग दीजिए: ${solved}।`,
        },
      ],
    };
  },
  // Puts the option back into the equation.
  isRight: ({ numerator, denominator }, { a, b, c }) =>
    a * numerator + b * denominator === c * denominator,
  flashcard: {
    front: {
      en: 'What keeps an equation true while you solve it?',
      hi: 'हल करते समय समीकरण सही कैसे बना रहता है?',
    },
    back: { en: 'Doing the same thing to both sides.', hi: 'दोनों पक्षों पर एक ही संक्रिया करने से।' },
  },
});

export const solveWithXOnBothSides = template({
  id: 'solve-with-x-on-both-sides',
  topicId: 'maths-7-solving-equations',
  values: { a: range(3, 12), b: range(-20, 20), c: range(1, 10), d: range(-50, 50) },
  when: ({ a, b, c, d }) => a - c >= 2 && b * d !== 0 && b !== d && (d - b) % (a - c) === 0,
  difficulty: ({ b, d }) => (d > b && d > 0 ? 'medium' : 'hard'),
  numbers: 'integer',
  mistakes: {
    keptNumberSign: {
      en: 'Moved the number across without changing its sign.',
      hi: 'संख्या को दूसरी ओर ले जाते समय उसका चिह्न नहीं बदला।',
    },
    keptXSign: {
      en: 'Moved the x term across without changing its sign.',
      hi: 'x वाले पद को दूसरी ओर ले जाते समय उसका चिह्न नहीं बदला।',
    },
    forgotToDivide: {
      en: 'Stopped before dividing by the coefficient of x.',
      hi: 'x के गुणांक से भाग देना भूल गए।',
    },
    multiplied: {
      en: 'Multiplied by the coefficient of x instead of dividing.',
      hi: 'x के गुणांक से भाग देने के बजाय गुणा कर दिया।',
    },
    subtractedCoefficient: {
      en: 'Subtracted the coefficient of x instead of dividing by it.',
      hi: 'x के गुणांक से भाग देने के बजाय उसे घटा दिया।',
    },
    subtractedBackwards: {
      en: 'Subtracted the two numbers in the wrong order.',
      hi: 'दोनों संख्याओं को उलटे क्रम में घटाया।',
    },
  },
  ask: ({ a, b, c, d }) => {
    const x = (d - b) / (a - c);
    const equation = tex`${terms([a, 'x'], [b, ''])} = ${terms([c, 'x'], [d, ''])}`;
    const collected = tex`${terms([a, 'x'], [-c, 'x'])} = ${terms([d, ''], [-b, ''])}`;
    const solved = tex`x = ${x}`;
    return {
      stem: { en: `Find x if ${equation}.`, hi: `यदि ${equation} है, तो x ज्ञात कीजिए।` },
      key: x,
      wrong: {
        keptNumberSign: (d + b) / (a - c),
        keptXSign: (d - b) / (a + c),
        forgotToDivide: d - b,
        multiplied: (d - b) * (a - c),
        subtractedCoefficient: d - b - (a - c),
        subtractedBackwards: -x,
      },
      steps: [
        {
          en: `Bring the x terms to one side and the numbers to the other: ${collected}.`,
          hi: `x वाले पद एक ओर और संख्याएँ दूसरी ओर लाइए: ${collected}।`,
        },
        tex`${a - c}x = ${d - b}`,
        {
          en: `Divide both sides by ${a - c}: ${solved}.`,
          hi: `दोनों पक्षों को ${a - c} से भाग दीजिए: ${solved}।`,
        },
      ],
    };
  },
  isRight: (x, { a, b, c, d }) => a * x + b === c * x + d,
  flashcard: {
    front: {
      en: 'How do you check the solution of an equation?',
      hi: 'समीकरण के हल की जाँच कैसे करते हैं?',
    },
    back: {
      en: 'Put it into both sides. They must come out equal.',
      hi: 'उसे दोनों पक्षों में रखिए। दोनों का मान बराबर आना चाहिए।',
    },
  },
});

export const distanceFromATaxiFare = template({
  id: 'distance-from-a-taxi-fare',
  topicId: 'maths-7-forming-equations',
  values: { fixed: range(30, 150, 10), rate: range(10, 25), fare: range(200, 900) },
  when: ({ fixed, rate, fare }) => (fare - fixed) % rate === 0,
  difficulty: ({ fare }) => (fare <= 500 ? 'medium' : 'hard'),
  mistakes: {
    ignoredFixed: {
      en: 'Left the fixed charge out of the equation.',
      hi: 'समीकरण में नियत शुल्क छोड़ दिया।',
    },
    addedFixed: {
      en: 'Added the fixed charge to the fare instead of subtracting it.',
      hi: 'नियत शुल्क को किराए में से घटाने के बजाय जोड़ दिया।',
    },
    forgotToDivide: {
      en: 'Did not divide by the charge per km.',
      hi: 'प्रति km दर से भाग नहीं दिया।',
    },
    subtractedRate: {
      en: 'Subtracted the charge per km instead of dividing by it.',
      hi: 'प्रति km दर से भाग देने के बजाय उसे घटा दिया।',
    },
    fixedEveryKm: {
      en: 'Charged the fixed amount for every km, and rounded.',
      hi: 'नियत शुल्क हर km पर लगाया और सन्निकट मान ले लिया।',
    },
    firstKmFree: {
      en: 'Took the fixed charge to pay for the first km.',
      hi: 'नियत शुल्क को पहले km का किराया मान लिया।',
    },
    subtractedBoth: {
      en: 'Subtracted both charges before dividing.',
      hi: 'भाग देने से पहले नियत शुल्क और दर, दोनों घटा दिए।',
    },
    swappedCharges: {
      en: 'Swapped the fixed charge and the charge per km, and rounded.',
      hi: 'नियत शुल्क और दर को आपस में बदल दिया और सन्निकट मान ले लिया।',
    },
  },
  ask: ({ fixed, rate, fare }) => {
    const distance = (fare - fixed) / rate;
    const equation = tex`${rate}x + ${fixed} = ${fare}`;
    return {
      stem: {
        en: `A taxi charges a fixed ₹${fixed}, plus ₹${rate} for every km. A ride costs ₹${fare}. How many km long is it?`,
        hi: `एक टैक्सी ₹${fixed} नियत शुल्क के अलावा हर km के ₹${rate} लेती है। एक यात्रा का किराया ₹${fare} है। यात्रा कितने km की है?`,
      },
      key: distance,
      wrong: {
        ignoredFixed: fare / rate,
        addedFixed: (fare + fixed) / rate,
        forgotToDivide: fare - fixed,
        subtractedRate: fare - fixed - rate,
        fixedEveryKm: Math.round(fare / (fixed + rate)),
        firstKmFree: distance + 1,
        subtractedBoth: distance - 1,
        swappedCharges: Math.round((fare - rate) / fixed),
      },
      steps: [
        { en: `For a ride of x km, ${equation}.`, hi: `यात्रा x km की हो, तो ${equation}।` },
        tex`${rate}x = ${fare} - ${fixed} = ${fare - fixed}`,
        tex`x = ${fare - fixed} \div ${rate} = ${distance}`,
      ],
    };
  },
  show: (distance) => `${distance} km`,
  // Runs the meter for the option's distance.
  isRight: (option, { fixed, rate, fare }) => fixed + rate * option === fare,
  flashcard: {
    front: {
      en: 'How do you turn a word problem into an equation?',
      hi: 'शाब्दिक प्रश्न से समीकरण कैसे बनाते हैं?',
    },
    back: {
      en: 'Call the unknown x, then write one quantity in two ways.',
      hi: 'अज्ञात को x मानिए, फिर एक ही राशि को दो तरह से लिखिए।',
    },
  },
});
