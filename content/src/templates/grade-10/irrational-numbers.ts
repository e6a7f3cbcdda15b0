import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { terms, tex } from '../../maths/tex';

export const makeSurdProductRational = template({
  id: 'make-surd-product-rational',
  topicId: 'maths-10-irrational-numbers',
  values: { a: range(2, 9), b: range(1, 4), c: range(-6, 6), prime: [2, 3, 5, 7, 11] },
  when: ({ a, b, c }) => c !== 0 && (a * c) % b === 0,
  difficulty: ({ b, c }) => (b === Math.abs(c) ? 'medium' : 'hard'),
  numbers: 'integer',
  mistakes: {
    wrongSign: {
      en: 'Chose the sign for which the root terms add up instead of cancelling.',
      hi: 'वह चिह्न चुना जिससे करणी वाले पद कटने के बजाय जुड़ जाते हैं।',
    },
    cancelledRational: {
      en: 'Made the rational part zero instead of the irrational part.',
      hi: 'अपरिमेय भाग के बजाय परिमेय भाग को शून्य किया।',
    },
    missedTerm: {
      en: 'Missed one of the two root terms in the product.',
      hi: 'गुणनफल में करणी वाले दो पदों में से एक छोड़ दिया।',
    },
    forgotToDivide: {
      en: 'Did not divide by the coefficient of k.',
      hi: 'k के गुणांक से भाग नहीं दिया।',
    },
    tookRadicand: {
      en: 'Took k to be the number under the root sign.',
      hi: 'करणी के अंदर की संख्या को ही k मान लिया।',
    },
  },
  ask: ({ a, b, c, prime }) => {
    const root = String.raw`\sqrt{${prime}}`;
    const product = tex`(${terms([a, ''], [b, root])})(${terms([1, 'k'], [c, root])})`;
    const rootPart = terms([b, 'k'], [a * c, '']);
    const key = (-a * c) / b;
    return {
      stem: {
        en: `For which integer k is ${product} a rational number?`,
        hi: `किस पूर्णांक k के लिए ${product} एक परिमेय संख्या है?`,
      },
      key,
      wrong: {
        wrongSign: -key,
        cancelledRational: (-b * c * prime) / a,
        missedTerm: 0,
        forgotToDivide: -a * c,
        tookRadicand: prime,
      },
      steps: [
        {
          en: 'Multiply out, and collect the root terms.',
          hi: 'गुणा करके करणी वाले पद एक साथ लिखिए।',
        },
        tex`(${terms([a, 'k'], [b * c * prime, ''])}) + (${rootPart})${root}`,
        {
          en: `√${prime} is irrational, so ${tex`${rootPart}`} must be 0.`,
          hi: `√${prime} अपरिमेय है, इसलिए ${tex`${rootPart}`} का मान 0 होना चाहिए।`,
        },
        tex`k = ${key}`,
      ],
    };
  },
  // Multiplies in decimals. With these numbers, a rational product is an integer.
  isRight: (k, { a, b, c, prime }) => {
    const product = (a + b * Math.sqrt(prime)) * (k + c * Math.sqrt(prime));
    return isClose(product, Math.round(product));
  },
  flashcard: {
    front: {
      en: 'a and b are rational and p is prime. When is a + b√p rational?',
      hi: 'a और b परिमेय हैं और p अभाज्य है। a + b√p परिमेय कब होती है?',
    },
    back: { en: 'Only when b = 0.', hi: 'केवल तब, जब b = 0 हो।' },
  },
});
