import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { exact, numeral, wholeNumbers } from '../../maths/numbers';

function compounded(principal: number, rate: number, years: number): number {
  return (principal * (100 + rate) ** years) / 100 ** years;
}

export const percentOfASchool = template({
  id: 'percent-of-a-school',
  topicId: 'maths-8-percentages',
  values: { percent: range(2, 95), students: range(100, 2500, 10) },
  when: ({ percent, students }) => (percent * students) % 100 === 0,
  difficulty: ({ percent }) => (percent % 10 === 0 || percent % 25 === 0 ? 'easy' : 'medium'),
  mistakes: {
    gaveTheRest: { en: 'Found how many do not walk.', hi: 'पैदल न आने वालों की संख्या निकाल दी।' },
    subtracted: {
      en: 'Subtracted the percentage as if it were a number of students.',
      hi: 'प्रतिशत को विद्यार्थियों की संख्या मानकर घटा दिया।',
    },
    dividedByPercent: {
      en: 'Divided the total by the percentage.',
      hi: 'कुल संख्या को प्रतिशत से भाग दे दिया।',
    },
    dividedByTen: { en: 'Divided by 10 instead of 100.', hi: '100 के बजाय 10 से भाग दिया।' },
    didNotDivide: { en: 'Did not divide by 100.', hi: '100 से भाग नहीं दिया।' },
    gavePercent: {
      en: 'Took the percentage as the number of students.',
      hi: 'प्रतिशत को ही विद्यार्थियों की संख्या मान लिया।',
    },
    onePercent: { en: 'Stopped after finding 1%.', hi: '1% निकालकर रुक गए।' },
  },
  ask: ({ percent, students }) => {
    const key = (percent * students) / 100;
    return {
      stem: {
        en: `Of the ${students} students in a school, ${percent}% walk to school. How many walk?`,
        hi: `एक विद्यालय के ${students} विद्यार्थियों में से ${percent}% पैदल आते हैं। कितने विद्यार्थी पैदल आते हैं?`,
      },
      key,
      wrong: {
        gaveTheRest: students - key,
        subtracted: students - percent,
        dividedByPercent: students / percent,
        dividedByTen: key * 10,
        didNotDivide: key * 100,
        gavePercent: percent,
        onePercent: students / 100,
      },
      steps: [
        {
          en: `${percent}% means ${percent} out of every 100.`,
          hi: `${percent}% का अर्थ है हर 100 में से ${percent}।`,
        },
        `${students} × ${percent} ÷ 100 = ${key}`,
      ],
    };
  },
  // Turns the option back into a percentage.
  isRight: (walkers, { percent, students }) => exact((walkers / students) * 100) === percent,
  flashcard: {
    front: { en: 'How do you find p% of a quantity?', hi: 'किसी राशि का p% कैसे निकालते हैं?' },
    back: { en: 'Quantity × p ÷ 100', hi: 'राशि × p ÷ 100' },
  },
});

export const profitOrLossPercent = template({
  id: 'profit-or-loss-percent',
  topicId: 'maths-8-profit-and-loss',
  values: { cost: range(300, 5000, 20), change: range(-30, 45) },
  when: ({ cost, change }) => Math.abs(change) > 1 && (cost * change) % 100 === 0,
  difficulty: ({ change }) => (change % 5 === 0 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    onSellingPrice: {
      en: 'Divided by the selling price, not the cost price (to the nearest per cent).',
      hi: 'क्रय मूल्य के बजाय विक्रय मूल्य से भाग दिया (निकटतम प्रतिशत तक)।',
    },
    gaveRupees: {
      en: 'Gave the difference in rupees as the percentage.',
      hi: 'रुपयों के अंतर को ही प्रतिशत बता दिया।',
    },
    wholePrice: {
      en: 'Found the selling price as a percentage of the cost price.',
      hi: 'विक्रय मूल्य को क्रय मूल्य के प्रतिशत के रूप में निकाल दिया।',
    },
    forgotHundred: { en: 'Did not multiply by 100.', hi: '100 से गुणा नहीं किया।' },
    timesTen: { en: 'Multiplied by 10 instead of 100.', hi: '100 के बजाय 10 से गुणा किया।' },
    dividedByHundred: {
      en: 'Just divided the difference by 100.',
      hi: 'अंतर को केवल 100 से भाग दे दिया।',
    },
    costOverSelling: {
      en: 'Found the cost price as a percentage of the selling price, and rounded.',
      hi: 'क्रय मूल्य को विक्रय मूल्य के सन्निकट प्रतिशत के रूप में निकाल दिया।',
    },
  },
  ask: ({ cost, change }) => {
    const selling = cost + (cost * change) / 100;
    const gap = Math.abs(selling - cost);
    const key = (gap * 100) / cost;
    const result = change > 0 ? { en: 'profit', hi: 'लाभ' } : { en: 'loss', hi: 'हानि' };
    const difference = `₹${Math.max(cost, selling)} − ₹${Math.min(cost, selling)} = ₹${gap}`;
    return {
      stem: {
        en: `A shopkeeper buys a chair for ₹${cost} and sells it for ₹${selling}. Find the ${result.en} per cent.`,
        hi: `एक दुकानदार ₹${cost} में कुर्सी खरीदकर ₹${selling} में बेचता है। ${result.hi} प्रतिशत ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        onSellingPrice: Math.round((gap * 100) / selling),
        gaveRupees: gap,
        wholePrice: 100 + change,
        forgotHundred: key / 100,
        timesTen: key / 10,
        dividedByHundred: gap / 100,
        costOverSelling: Math.round((cost * 100) / selling),
      },
      steps: [
        { en: `The ${result.en} is ${difference}.`, hi: `${result.hi} = ${difference}।` },
        {
          en: `Compare it with the cost price: (${gap} ÷ ${cost}) × 100% = ${key}%.`,
          hi: `क्रय मूल्य से तुलना कीजिए: (${gap} ÷ ${cost}) × 100% = ${key}%।`,
        },
      ],
    };
  },
  show: (percent) => `${numeral(percent)}%`,
  // The prices were made from this percentage, and the key was worked back from the prices.
  isRight: (percent, { change }) => percent === Math.abs(change),
  flashcard: {
    front: {
      en: 'Profit or loss per cent is a percentage of which price?',
      hi: 'लाभ या हानि प्रतिशत किस मूल्य पर निकालते हैं?',
    },
    back: { en: 'The cost price.', hi: 'क्रय मूल्य पर।' },
  },
});

export const amountWithCompounding = template({
  id: 'amount-with-compounding',
  topicId: 'maths-8-compound-interest',
  values: { principal: range(1000, 100_000, 1000), rate: range(4, 12), years: [2, 3] },
  when: ({ principal, rate, years }) => Number.isInteger(compounded(principal, rate, years)),
  difficulty: 'hard',
  mistakes: {
    simpleInterest: {
      en: 'Gave no interest on the earlier interest.',
      hi: 'पिछले ब्याज पर ब्याज नहीं लगाया।',
    },
    interestOnly: {
      en: 'Gave the interest, not the amount.',
      hi: 'मिश्रधन के बजाय केवल ब्याज बता दिया।',
    },
    yearShort: { en: 'Stopped one year early.', hi: 'एक वर्ष पहले ही रुक गए।' },
    yearOver: { en: 'Went on for one year too many.', hi: 'एक वर्ष अधिक का ब्याज लगा दिया।' },
    principalTwice: {
      en: 'Added the deposit to the amount again.',
      hi: 'मिश्रधन में मूलधन दोबारा जोड़ दिया।',
    },
    timesYears: {
      en: "Multiplied the first year's amount by the number of years.",
      hi: 'पहले वर्ष के मिश्रधन को वर्षों की संख्या से गुणा कर दिया।',
    },
  },
  ask: ({ principal, rate, years }) => {
    const after = (elapsed: number): number => compounded(principal, rate, elapsed);
    const factor = numeral(1 + rate / 100);
    const key = after(years);
    return {
      stem: {
        en: `₹${numeral(principal)} is deposited at ${rate}% a year, compounded yearly. What is the amount after ${years} years?`,
        hi: `₹${numeral(principal)} को ${rate}% वार्षिक चक्रवृद्धि ब्याज पर जमा किया गया। ब्याज हर वर्ष जुड़ता है। ${years} वर्ष बाद मिश्रधन क्या होगा?`,
      },
      key,
      wrong: {
        simpleInterest: principal + (principal * rate * years) / 100,
        interestOnly: key - principal,
        yearShort: after(years - 1),
        yearOver: Math.round(after(years + 1)),
        principalTwice: key + principal,
        timesYears: after(1) * years,
      },
      steps: [
        {
          en: `Each year the amount is multiplied by ${factor}.`,
          hi: `हर वर्ष राशि ${factor} गुनी हो जाती है।`,
        },
        ...wholeNumbers(1, years).map(
          (year) => `₹${numeral(after(year - 1))} × ${factor} = ₹${numeral(after(year))}`,
        ),
      ],
    };
  },
  show: (amount) => `₹${numeral(amount)}`,
  // Adds each year's interest, as a passbook does.
  isRight: (amount, { principal, rate, years }) =>
    amount ===
    exact(wholeNumbers(1, years).reduce((balance) => balance + (balance * rate) / 100, principal)),
  flashcard: {
    front: {
      en: 'With compounding, on what is the interest paid?',
      hi: 'चक्रवृद्धि ब्याज किस राशि पर लगता है?',
    },
    back: {
      en: 'On the deposit and all the interest so far.',
      hi: 'मूलधन और अब तक के पूरे ब्याज के योग पर।',
    },
  },
});
