import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { gcd, lcm, wholeNumbers } from '../../maths/numbers';

/** Larger than any smallest counterexample that these exercises can have. */
const SEARCH_LIMIT = 600;

const BOTH_TRUE = { en: 'Statement true, converse true', hi: 'कथन सत्य, विलोम सत्य' };
const ONLY_STATEMENT = { en: 'Statement true, converse false', hi: 'कथन सत्य, विलोम असत्य' };
const ONLY_CONVERSE = { en: 'Statement false, converse true', hi: 'कथन असत्य, विलोम सत्य' };
const BOTH_FALSE = { en: 'Statement false, converse false', hi: 'कथन असत्य, विलोम असत्य' };

function verdict(statementHolds: boolean, converseHolds: boolean): Bilingual {
  if (statementHolds) return converseHolds ? BOTH_TRUE : ONLY_STATEMENT;
  return converseHolds ? ONLY_CONVERSE : BOTH_FALSE;
}

/** Ways to pick the divisor in the "then" part, one for each verdict. */
const CONCLUSIONS: ((a: number, b: number) => number)[] = [
  lcm,
  (a, b) => lcm(a, b) / 2,
  (a, b) => (gcd(a, b) > 1 ? a * b : 2 * a * b),
  (a, b) => a + b,
];

/** Why every multiple of `given` is a multiple of `claimed`, or why not. */
function reasoning(name: Bilingual, given: number, claimed: number): Bilingual {
  if (given % claimed !== 0) {
    return {
      en: `${name.en} is false: n = ${given} is a counterexample.`,
      hi: `${name.hi} असत्य है: n = ${given} इसका प्रति-उदाहरण है।`,
    };
  }
  return {
    en: `${name.en} is true: every multiple of ${given} is divisible by ${claimed}.`,
    hi: `${name.hi} सत्य है: ${given} का हर गुणज ${claimed} से विभाज्य है।`,
  };
}

export const judgeStatementAndConverse = template({
  id: 'judge-statement-and-converse',
  topicId: 'maths-9-converses',
  values: { a: range(2, 12), b: range(3, 15), conclusion: CONCLUSIONS },
  when: ({ a, b, conclusion }) =>
    a < b && b % a !== 0 && Number.isInteger(conclusion(a, b)) && conclusion(a, b) !== b,
  difficulty: ({ a, b }) => (gcd(a, b) === 1 ? 'medium' : 'hard'),
  mistakes: {
    acceptedStatement: {
      en: 'Missed a counterexample to the statement.',
      hi: 'कथन का प्रति-उदाहरण नहीं देख पाए।',
    },
    acceptedConverse: {
      en: 'Missed a counterexample to the converse.',
      hi: 'विलोम का प्रति-उदाहरण नहीं देख पाए।',
    },
    rejectedStatement: {
      en: 'Rejected the statement, though it has no counterexample.',
      hi: 'कथन को असत्य माना, जबकि उसका कोई प्रति-उदाहरण नहीं है।',
    },
    rejectedConverse: {
      en: 'Rejected the converse, though it has no counterexample.',
      hi: 'विलोम को असत्य माना, जबकि उसका कोई प्रति-उदाहरण नहीं है।',
    },
    swapped: {
      en: 'Mixed up the statement and its converse.',
      hi: 'कथन और उसके विलोम को आपस में बदल दिया।',
    },
    misjudgedBoth: {
      en: 'Misjudged both directions, which a comparison with the LCM settles.',
      hi: 'दोनों दिशाओं को गलत आँका, जबकि LCM से तुलना करके इन्हें जाँचा जा सकता है।',
    },
  },
  ask: ({ a, b, conclusion }) => {
    const [multiple, c] = [lcm(a, b), conclusion(a, b)];
    const [statement, converse] = [multiple % c === 0, c % multiple === 0];
    return {
      stem: {
        en: `“If n is divisible by both ${a} and ${b}, then n is divisible by ${c}.” Is this statement true? Is its converse?`,
        hi: `“यदि संख्या n, ${a} और ${b} दोनों से विभाज्य है, तो वह ${c} से विभाज्य है।” क्या यह कथन सत्य है? और इसका विलोम?`,
      },
      key: verdict(statement, converse),
      wrong: {
        acceptedStatement: statement ? null : verdict(true, converse),
        acceptedConverse: converse ? null : verdict(statement, true),
        rejectedStatement: statement ? verdict(false, converse) : null,
        rejectedConverse: converse ? verdict(statement, false) : null,
        swapped: statement === converse ? null : verdict(converse, statement),
        misjudgedBoth: verdict(!statement, !converse),
      },
      steps: [
        {
          en: `Being divisible by both ${a} and ${b} is the same as being divisible by their LCM, ${multiple}.`,
          hi: `${a} और ${b} दोनों से विभाज्य होने का अर्थ है उनके LCM, ${multiple}, से विभाज्य होना।`,
        },
        reasoning({ en: 'The statement', hi: 'कथन' }, multiple, c),
        reasoning({ en: 'The converse', hi: 'विलोम' }, c, multiple),
      ],
    };
  },
  // Searches for a counterexample in each direction.
  isRight: (option, { a, b, conclusion }) => {
    const numbers = wholeNumbers(1, SEARCH_LIMIT);
    const fitsIf = (n: number): boolean => n % a === 0 && n % b === 0;
    const fitsThen = (n: number): boolean => n % conclusion(a, b) === 0;
    return (
      option ===
      verdict(numbers.filter(fitsIf).every(fitsThen), numbers.filter(fitsThen).every(fitsIf))
    );
  },
  flashcard: {
    front: { en: 'What is the converse of “If P, then Q”?', hi: '“यदि P, तो Q” का विलोम क्या है?' },
    back: {
      en: '“If Q, then P.” It has to be checked on its own.',
      hi: '“यदि Q, तो P।” इसकी जाँच अलग से करनी होती है।',
    },
  },
});

export const chooseCounterexample = template({
  id: 'choose-a-counterexample',
  topicId: 'maths-9-counterexamples',
  values: { a: range(2, 15), b: range(3, 16), times: range(3, 13) },
  when: ({ a, b, times }) => gcd(a, b) > 1 && (a * times) % b !== 0,
  difficulty: ({ a, b }) => (Math.max(a, b) <= 10 ? 'easy' : 'medium'),
  mistakes: {
    fitsBoth: {
      en: 'Chose a number that fits both parts, so it agrees with the statement.',
      hi: 'ऐसी संख्या चुनी जो दोनों भागों को पूरा करती है, यानी कथन के अनुरूप है।',
    },
    tookProduct: {
      en: 'Chose the product of the two numbers, which is divisible by both.',
      hi: 'दोनों संख्याओं का गुणनफल चुना, जो दोनों से विभाज्य है।',
    },
    fitsNeither: {
      en: 'Chose a number that does not fit the “if” part.',
      hi: 'ऐसी संख्या चुनी जो “यदि” वाले भाग को ही पूरा नहीं करती।',
    },
    breaksConverse: {
      en: 'Chose a counterexample to the converse.',
      hi: 'विलोम का प्रति-उदाहरण चुन लिया।',
    },
  },
  ask: ({ a, b, times }) => {
    const key = a * times;
    return {
      stem: {
        en: `“If a number is divisible by ${a}, then it is divisible by ${b}.” Which number shows that this is false?`,
        hi: `“यदि कोई संख्या ${a} से विभाज्य है, तो वह ${b} से विभाज्य है।” कौन-सी संख्या इस कथन को असत्य सिद्ध करती है?`,
      },
      key,
      wrong: {
        fitsBoth: lcm(a, b),
        tookProduct: a * b,
        fitsNeither: b * times + 1,
        breaksConverse: b % a === 0 ? null : lcm(a, b) + b,
      },
      steps: [
        {
          en: `${key} = ${a} × ${times}, so it fits the “if” part.`,
          hi: `${key} = ${a} × ${times}, इसलिए “यदि” वाला भाग पूरा होता है।`,
        },
        {
          en: `${key} ÷ ${b} leaves remainder ${key % b}, so the “then” part fails.`,
          hi: `${key} ÷ ${b} में शेषफल ${key % b} आता है, इसलिए “तो” वाला भाग पूरा नहीं होता।`,
        },
      ],
    };
  },
  isRight: (number, { a, b }) => number % a === 0 && number % b !== 0,
  flashcard: {
    front: {
      en: 'What is a counterexample to “If P, then Q”?',
      hi: '“यदि P, तो Q” का प्रति-उदाहरण क्या होता है?',
    },
    back: {
      en: 'A case in which P is true and Q is false.',
      hi: 'ऐसी स्थिति जिसमें P सत्य हो और Q असत्य।',
    },
  },
});
