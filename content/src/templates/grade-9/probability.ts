import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { fraction, lowestTerms } from '../../maths/fraction';
import { sum, wholeNumbers } from '../../maths/numbers';
import { tex } from '../../maths/tex';

const JOURNEYS = [
  { ways: ['walk'], en: 'walks', hi: 'पैदल आने' },
  { ways: ['cycle'], en: 'cycles', hi: 'साइकिल से आने' },
  { ways: ['bus'], en: 'comes by bus', hi: 'बस से आने' },
  { ways: ['cycle', 'bus'], en: 'does not walk', hi: 'पैदल न आने' },
  { ways: ['walk', 'cycle'], en: 'does not come by bus', hi: 'बस से न आने' },
];

const OPPOSITE_EVENT = {
  en: 'Found the probability of the opposite event.',
  hi: 'विपरीत घटना की प्रायिकता निकाली।',
};
const DIVIDED_BY_REST = {
  en: 'Divided by the unfavourable outcomes instead of by all outcomes.',
  hi: 'कुल परिणामों के बजाय प्रतिकूल परिणामों की संख्या से भाग दिया।',
};
const ONE_OUTCOME = { en: 'Counted only one favourable outcome.', hi: 'केवल एक अनुकूल परिणाम गिना।' };

export const probabilityFromSurvey = template({
  id: 'probability-from-a-survey',
  topicId: 'maths-9-experimental-probability',
  values: { walk: range(5, 60), cycle: range(5, 60), bus: range(5, 60), journey: JOURNEYS },
  when: ({ walk, cycle, bus }) => (walk + cycle + bus) % 5 === 0,
  difficulty: ({ journey }) => (journey.ways.length === 1 ? 'easy' : 'medium'),
  mistakes: {
    oppositeEvent: OPPOSITE_EVENT,
    dividedByRest: DIVIDED_BY_REST,
    oneOutcome: ONE_OUTCOME,
    equallyLikely: {
      en: 'Took the three ways to be equally likely.',
      hi: 'तीनों तरीकों को समप्रायिक मान लिया।',
    },
    oneOverCount: {
      en: 'Divided 1 by the number of favourable outcomes.',
      hi: '1 को अनुकूल परिणामों की संख्या से भाग दिया।',
    },
    outOfHundred: { en: 'Read the count as a percentage.', hi: 'संख्या को ही प्रतिशत मान लिया।' },
  },
  ask: ({ journey, ...counts }) => {
    const { walk, cycle, bus } = counts;
    const total = walk + cycle + bus;
    const parts = Object.entries(counts).flatMap(([way, count]) =>
      journey.ways.includes(way) ? count : [],
    );
    const favourable = sum(parts);
    const key = lowestTerms(favourable, total);
    const counted = parts.length === 1 ? favourable : `${parts.join(' + ')} = ${favourable}`;
    return {
      stem: {
        en: `In a survey, ${walk} pupils walk to school, ${cycle} cycle and the other ${bus} come by bus. One of them is picked at random. What is the probability that this pupil ${journey.en}?`,
        hi: `एक सर्वेक्षण में ${walk} विद्यार्थी पैदल, ${cycle} साइकिल से और शेष ${bus} बस से विद्यालय आते हैं। इनमें से यादृच्छया चुने गए विद्यार्थी के ${journey.hi} की प्रायिकता क्या है?`,
      },
      key,
      wrong: {
        oppositeEvent: lowestTerms(total - favourable, total),
        dividedByRest: lowestTerms(favourable, total - favourable),
        oneOutcome: fraction(1, total),
        equallyLikely: fraction(parts.length, 3),
        oneOverCount: fraction(1, favourable),
        outOfHundred: lowestTerms(favourable, 100),
      },
      steps: [
        {
          en: `All pupils: ${walk} + ${cycle} + ${bus} = ${total}`,
          hi: `कुल विद्यार्थी: ${walk} + ${cycle} + ${bus} = ${total}`,
        },
        { en: `Favourable: ${counted}`, hi: `अनुकूल: ${counted}` },
        tex`P = ${favourable} \div ${total} = ${key}`,
      ],
    };
  },
  // Lines the pupils up and counts them one by one.
  isRight: ({ value }, { journey, ...counts }) => {
    const pupils = Object.entries(counts).flatMap(([way, length]) =>
      Array.from({ length }, () => way),
    );
    return isClose(
      value * pupils.length,
      pupils.filter((way) => journey.ways.includes(way)).length,
    );
  },
  flashcard: {
    front: { en: 'How do you find a probability from data?', hi: 'आँकड़ों से प्रायिकता कैसे निकालते हैं?' },
    back: {
      en: 'Times the event happened ÷ number of observations',
      hi: 'घटना घटने की संख्या ÷ प्रेक्षणों की कुल संख्या',
    },
  },
});

export const probabilityOfMultiple = template({
  id: 'probability-of-drawing-a-multiple',
  topicId: 'maths-9-equally-likely-outcomes',
  values: { first: range(1, 21), last: range(20, 100, 5), divisor: range(3, 9) },
  when: ({ first, last }) => last - first >= 19,
  difficulty: ({ first }) => (first === 1 ? 'medium' : 'hard'),
  mistakes: {
    oppositeEvent: OPPOSITE_EVENT,
    dividedByRest: DIVIDED_BY_REST,
    oneOutcome: ONE_OUTCOME,
    missedCard: {
      en: 'Subtracted the end numbers, and so counted one card too few.',
      hi: 'सिरों की संख्याएँ घटाकर एक कार्ड कम गिना।',
    },
    missedMultiple: { en: 'Missed one of the multiples.', hi: 'एक गुणज छोड़ दिया।' },
    dividedByLast: {
      en: 'Took the last number as the number of cards.',
      hi: 'अंतिम संख्या को ही कार्डों की संख्या मान लिया।',
    },
  },
  ask: ({ first, last, divisor }) => {
    const total = last - first + 1;
    const [lowest, highest] = [Math.ceil(first / divisor), Math.floor(last / divisor)];
    const multiples = highest - lowest + 1;
    const key = lowestTerms(multiples, total);
    return {
      stem: {
        en: `One card is drawn at random from cards numbered ${first}, ${first + 1}, …, ${last}. What is the probability that it shows a multiple of ${divisor}?`,
        hi: `${first}, ${first + 1}, …, ${last} अंकित कार्डों में से एक कार्ड यादृच्छया निकाला जाता है। उस पर ${divisor} का गुणज होने की प्रायिकता क्या है?`,
      },
      key,
      wrong: {
        oppositeEvent: lowestTerms(total - multiples, total),
        dividedByRest: lowestTerms(multiples, total - multiples),
        oneOutcome: fraction(1, total),
        missedCard: lowestTerms(multiples, total - 1),
        missedMultiple: lowestTerms(multiples - 1, total),
        dividedByLast: lowestTerms(multiples, last),
      },
      steps: [
        {
          en: `Cards: ${last} − ${first} + 1 = ${total}`,
          hi: `कुल कार्ड: ${last} − ${first} + 1 = ${total}`,
        },
        {
          en: `From ${lowest * divisor} to ${highest * divisor} there are ${multiples} multiples of ${divisor}.`,
          hi: `${lowest * divisor} से ${highest * divisor} तक ${divisor} के ${multiples} गुणज हैं।`,
        },
        tex`P = ${multiples} \div ${total} = ${key}`,
      ],
    };
  },
  isRight: ({ value }, { first, last, divisor }) => {
    const cards = wholeNumbers(first, last);
    return isClose(value * cards.length, cards.filter((card) => card % divisor === 0).length);
  },
  flashcard: {
    front: {
      en: 'What is the probability of an event when outcomes are equally likely?',
      hi: 'परिणाम समप्रायिक हों, तो घटना की प्रायिकता क्या होती है?',
    },
    back: { en: 'Favourable outcomes ÷ all outcomes', hi: 'अनुकूल परिणाम ÷ कुल परिणाम' },
  },
});
