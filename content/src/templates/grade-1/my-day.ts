import type { Figure } from '@clicker/core/rows/figure';
import type { Bilingual } from '../../bilingual';
import { label, rectangle } from '../../figures/shapes';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { inCycle, mixedUp, selections } from '../../maths/collections';

const PARTS: Bilingual[] = [
  { en: 'morning', hi: 'सुबह' },
  { en: 'afternoon', hi: 'दोपहर' },
  { en: 'evening', hi: 'शाम' },
  { en: 'night', hi: 'रात' },
];

export const partOfDay = template({
  id: 'part-of-the-day-before-or-after',
  topicId: 'maths-1-parts-of-the-day',
  values: { part: range(0, 3), hop: [1, -1] },
  difficulty: ({ hop }) => (hop > 0 ? 'easy' : 'medium'),
  mistakes: {
    wentWrongWay: { en: 'Mixed up before and after.', hi: 'पहले और बाद को उलटा समझ लिया।' },
    skippedPart: { en: 'Skipped a part of the day.', hi: 'दिन का एक भाग छोड़ दिया।' },
    stayed: { en: 'Chose the part named in the question.', hi: 'प्रश्न में बताया भाग ही चुन लिया।' },
  },
  ask: ({ part, hop }) => {
    const named = inCycle(PARTS, part);
    const key = inCycle(PARTS, part + hop);
    const side =
      hop > 0 ? { en: 'just after', hi: 'के ठीक बाद' } : { en: 'just before', hi: 'से ठीक पहले' };
    return {
      stem: { en: `What comes ${side.en} ${named.en}?`, hi: `${named.hi} ${side.hi} क्या आता है?` },
      key,
      wrong: {
        wentWrongWay: inCycle(PARTS, part - hop),
        skippedPart: inCycle(PARTS, part + 2),
        stayed: named,
      },
      steps: [
        {
          en: 'Morning, afternoon, evening, night, and morning again.',
          hi: 'सुबह, दोपहर, शाम, रात और फिर सुबह।',
        },
        {
          en: `So ${key.en} comes ${side.en} ${named.en}.`,
          hi: `इसलिए ${named.hi} ${side.hi} ${key.hi} आती है।`,
        },
      ],
    };
  },
  // Looks for the pair in a day that is written out in full.
  isRight: ({ en }, { part, hop }) => {
    const named = inCycle(PARTS, part).en;
    return 'night morning afternoon evening night'.includes(
      hop > 0 ? `${named} ${en}` : `${en} ${named}`,
    );
  },
  flashcard: {
    front: { en: 'Say the parts of the day in order.', hi: 'दिन के भाग क्रम से बोलो।' },
    back: { en: 'Morning, afternoon, evening, night', hi: 'सुबह, दोपहर, शाम, रात' },
  },
});

/** In the order of the day. The hour is there only to check that order. */
const ROUTINE = [
  { en: 'Waking up', hi: 'सुबह जागना', hour: 6 },
  { en: 'Breakfast at home', hi: 'घर पर सुबह का नाश्ता', hour: 7 },
  { en: 'Morning assembly at school', hi: 'स्कूल में सुबह की सभा', hour: 8 },
  { en: 'Eating lunch', hi: 'दोपहर का खाना', hour: 13 },
  { en: 'Watching the sun set', hi: 'सूरज को डूबते देखना', hour: 18 },
  { en: 'Dinner at night', hi: 'रात का खाना', hour: 20 },
  { en: 'Going to bed at night', hi: 'रात को सो जाना', hour: 21 },
];

const PLACES = [
  { index: 0, en: 'first', hi: 'सबसे पहले', difficulty: 'easy' },
  { index: 3, en: 'last', hi: 'सबसे बाद में', difficulty: 'medium' },
  { index: 1, en: 'second', hi: 'दूसरे स्थान पर', difficulty: 'hard' },
] as const;

function wordCards(words: string[]): Figure {
  return {
    height: words.length * 44,
    shapes: words.flatMap((word, row) => [
      rectangle([20, row * 44 + 4], 280, 36, { fill: 'shade' }),
      label([160, row * 44 + 22], word, 18),
    ]),
  };
}

export const orderTheDay = template({
  id: 'put-the-day-in-order',
  topicId: 'maths-1-order-of-events',
  values: { events: selections(ROUTINE, 4), place: PLACES },
  difficulty: ({ place }) => place.difficulty,
  mistakes: {
    choseFirst: {
      en: 'Chose what comes first in the day.',
      hi: 'दिन में सबसे पहले होने वाला काम चुन लिया।',
    },
    choseSecond: { en: 'Chose what comes second.', hi: 'दूसरे स्थान वाला काम चुन लिया।' },
    choseThird: { en: 'Chose what comes third.', hi: 'तीसरे स्थान वाला काम चुन लिया।' },
    choseLast: {
      en: 'Chose what comes last in the day.',
      hi: 'दिन में सबसे बाद में होने वाला काम चुन लिया।',
    },
  },
  ask: ({ events, place }) => {
    const key = inCycle(events, place.index);
    const [choseFirst = null, choseSecond = null, choseThird = null, choseLast = null] = events.map(
      (event) => (event === key ? null : event),
    );
    return {
      stem: {
        en: `Put Tara’s day in order. Which of these comes ${place.en}?`,
        hi: `तारा के दिन के ये काम सही क्रम में लगाओ। ${place.hi} क्या आएगा?`,
      },
      figure: (language) => wordCards(mixedUp(events).map((event) => event[language])),
      key,
      wrong: { choseFirst, choseSecond, choseThird, choseLast },
      steps: [
        { en: events.map(({ en }) => en).join(' → '), hi: events.map(({ hi }) => hi).join(' → ') },
        { en: `“${key.en}” comes ${place.en}.`, hi: `${place.hi} “${key.hi}” है।` },
      ],
    };
  },
  isRight: ({ hour }, { events, place }) =>
    events.filter((other) => other.hour < hour).length === place.index,
  flashcard: {
    front: { en: 'How do we put our day in order?', hi: 'दिन के काम क्रम में कैसे लगाएँ?' },
    back: {
      en: 'Start with the morning. End with the night.',
      hi: 'सुबह से शुरू करो। रात पर खत्म करो।',
    },
  },
});
