import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { gcd, numeral } from '../../maths/numbers';

export const costByTheRuleOfThree = template({
  id: 'cost-by-the-rule-of-three',
  topicId: 'maths-8-direct-proportion',
  values: { price: range(30, 95), known: range(2, 15), wanted: range(2, 25) },
  when: ({ known, wanted }) => known !== wanted,
  difficulty: ({ known, wanted }) => (wanted % known === 0 ? 'easy' : 'medium'),
  mistakes: {
    sameDifference: {
      en: 'Changed the cost by as much as the weight, not in the same ratio.',
      hi: 'मूल्य को उसी अनुपात में बदलने के बजाय भार के अंतर जितना बदल दिया।',
    },
    didNotDivide: {
      en: 'Took the given cost as the cost of 1 kg.',
      hi: 'दिए गए मूल्य को 1 kg का मूल्य मान लिया।',
    },
    gaveUnitCost: { en: 'Stopped at the cost of 1 kg.', hi: '1 kg का मूल्य निकालकर रुक गए।' },
    costOfDifference: {
      en: 'Found the cost of the difference in weight.',
      hi: 'भार के अंतर का मूल्य निकाल दिया।',
    },
    costOfBoth: {
      en: 'Found the cost of both lots together.',
      hi: 'दोनों मात्राओं का कुल मूल्य निकाल दिया।',
    },
    inverted: { en: 'Turned the ratio upside down.', hi: 'अनुपात उलटा ले लिया।' },
    multipliedAll: { en: 'Multiplied all three numbers.', hi: 'तीनों संख्याओं का गुणा कर दिया।' },
  },
  ask: ({ price, known, wanted }) => {
    const cost = price * known;
    const key = price * wanted;
    return {
      stem: {
        en: `${known} kg of rice costs ₹${cost}. What does ${wanted} kg cost at the same rate?`,
        hi: `${known} kg चावल का मूल्य ₹${cost} है। इसी दर से ${wanted} kg का मूल्य क्या होगा?`,
      },
      key,
      wrong: {
        sameDifference: cost + wanted - known,
        didNotDivide: cost * wanted,
        gaveUnitCost: price,
        costOfDifference: price * Math.abs(wanted - known),
        costOfBoth: key + cost,
        inverted: (cost * known) / wanted,
        multipliedAll: cost * known * wanted,
      },
      steps: [
        {
          en: `Weight and cost are in proportion: ${known} : ${cost} :: ${wanted} : x.`,
          hi: `भार और मूल्य समानुपात में हैं: ${known} : ${cost} :: ${wanted} : x।`,
        },
        `x = ${cost} × ${wanted} ÷ ${known} = ${key}`,
      ],
    };
  },
  show: (cost) => `₹${numeral(cost)}`,
  // Cross-multiplies.
  isRight: (cost, { price, known, wanted }) => cost * known === price * known * wanted,
  flashcard: {
    front: {
      en: 'If a : b :: c : d, which products are equal?',
      hi: 'a : b :: c : d हो, तो कौन-से गुणनफल बराबर हैं?',
    },
    back: 'a × d = b × c',
  },
});

export const shareAProfitInARatio = template({
  id: 'share-a-profit-in-a-ratio',
  topicId: 'maths-8-sharing-in-a-ratio',
  values: { a: range(1, 11), b: range(1, 11), part: range(100, 3000, 50) },
  when: ({ a, b }) => a !== b && a + b <= 15 && gcd(a, b) === 1,
  difficulty: ({ a, b }) => (a + b <= 10 ? 'medium' : 'hard'),
  mistakes: {
    otherShare: { en: "Found Ravi's share.", hi: 'रवि का हिस्सा निकाल दिया।' },
    onePart: { en: 'Stopped at the value of one part.', hi: 'एक भाग का मान निकालकर रुक गए।' },
    halved: { en: 'Shared the profit equally.', hi: 'लाभ बराबर-बराबर बाँट दिया।' },
    dividedByOwnTerm: {
      en: "Divided the profit by Asha's term of the ratio.",
      hi: 'लाभ को अनुपात में आशा के पद से भाग दे दिया।',
    },
    dividedByOtherTerm: {
      en: 'Divided by the second term, not by the sum of the terms.',
      hi: 'पदों के योग के बजाय दूसरे पद से भाग दिया।',
    },
    gaveDifference: {
      en: 'Found the difference between the shares.',
      hi: 'दोनों हिस्सों का अंतर निकाल दिया।',
    },
  },
  ask: ({ a, b, part }) => {
    const total = (a + b) * part;
    return {
      stem: {
        en: `Asha and Ravi share a profit of ₹${numeral(total)} in the ratio ${a} : ${b}. What is Asha's share?`,
        hi: `आशा और रवि ₹${numeral(total)} का लाभ ${a} : ${b} के अनुपात में बाँटते हैं। आशा का हिस्सा कितना है?`,
      },
      key: a * part,
      wrong: {
        otherShare: b * part,
        onePart: part,
        halved: total / 2,
        dividedByOwnTerm: total / a,
        dividedByOtherTerm: (total * a) / b,
        gaveDifference: Math.abs(a - b) * part,
      },
      steps: [
        {
          en: `There are ${a} + ${b} = ${a + b} equal parts.`,
          hi: `कुल ${a} + ${b} = ${a + b} बराबर भाग हैं।`,
        },
        {
          en: `One part is ₹${numeral(total)} ÷ ${a + b} = ₹${part}.`,
          hi: `एक भाग = ₹${numeral(total)} ÷ ${a + b} = ₹${part}।`,
        },
        {
          en: `Asha gets ${a} × ₹${part} = ₹${numeral(a * part)}.`,
          hi: `आशा का हिस्सा = ${a} × ₹${part} = ₹${numeral(a * part)}।`,
        },
      ],
    };
  },
  show: (share) => `₹${numeral(share)}`,
  // The option and what it leaves must be in the ratio.
  isRight: (share, { a, b, part }) => share * b === ((a + b) * part - share) * a,
  flashcard: {
    front: {
      en: 'In the ratio m : n, what fraction of the whole is the first share?',
      hi: 'अनुपात m : n में पहला हिस्सा कुल का कितना भाग है?',
    },
    back: 'm ÷ (m + n)',
  },
});
