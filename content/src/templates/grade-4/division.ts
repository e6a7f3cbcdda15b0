import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { digitAt, digitsOf } from '../../maths/numbers';

export const packMangoesInEqualBaskets = template({
  id: 'pack-mangoes-in-equal-baskets',
  topicId: 'maths-4-equal-sharing',
  values: { baskets: range(2, 9), mangoes: range(24, 900) },
  when: ({ baskets, mangoes }) =>
    mangoes % baskets === 0 && mangoes > baskets * 10 && mangoes <= baskets * 130,
  difficulty: ({ baskets, mangoes }) => {
    if (mangoes < 100) return 'easy';
    return mangoes / baskets < 60 ? 'medium' : 'hard';
  },
  mistakes: {
    droppedZero: { en: 'Left a 0 out of the answer.', hi: 'उत्तर में एक 0 लिखना छोड़ दिया।' },
    digitByDigit: {
      en: 'Divided each digit alone, and dropped what was left over.',
      hi: 'हर अंक को अलग भाग दिया और बचा हुआ छोड़ दिया।',
    },
    subtracted: { en: 'Subtracted instead of dividing.', hi: 'भाग देने के बजाय घटा दिया।' },
    multiplied: { en: 'Multiplied instead of dividing.', hi: 'भाग देने के बजाय गुणा कर दिया।' },
    roundShort: {
      en: 'Stopped with one more still to put in each basket.',
      hi: 'हर टोकरी में एक-एक आम और आ सकता था, पर पहले ही रुक गए।',
    },
    tenShort: {
      en: 'Left out a group of ten when adding up the shares.',
      hi: 'हिस्से जोड़ते समय दस का एक समूह छोड़ दिया।',
    },
    tenExtra: {
      en: 'Counted a group of ten twice when adding up the shares.',
      hi: 'हिस्से जोड़ते समय दस का एक समूह दो बार गिना।',
    },
  },
  ask: ({ baskets, mangoes }) => {
    const each = mangoes / baskets;
    const shares = [100, 10, 1]
      .map((place) => digitAt(each, place) * place)
      .filter((share) => share > 0);
    const pieces = shares.map((share) => share * baskets).join(' + ');
    return {
      stem: {
        en: `${mangoes} mangoes are packed equally in ${baskets} baskets. How many are in each basket?`,
        hi: `${mangoes} आम ${baskets} टोकरियों में बराबर-बराबर रखे गए। हर टोकरी में कितने आम हैं?`,
      },
      key: each,
      wrong: {
        droppedZero: Number(String(each).replace('0', '')),
        digitByDigit:
          Number(
            digitsOf(mangoes)
              .map((digit) => Math.floor(digit / baskets))
              .join(''),
          ) || null,
        subtracted: mangoes - baskets,
        multiplied: mangoes * baskets,
        roundShort: each - 1,
        tenShort: each - 10,
        tenExtra: each + 10,
      },
      steps:
        shares.length === 1
          ? [`${baskets} × ${each} = ${mangoes}`, `${mangoes} ÷ ${baskets} = ${each}`]
          : [
              {
                en: `Split ${mangoes} into parts that are easy to share: ${pieces}.`,
                hi: `${mangoes} को आसानी से बँटने वाले भागों में तोड़िए: ${pieces}।`,
              },
              ...shares.map((share) => `${share * baskets} ÷ ${baskets} = ${share}`),
              `${shares.join(' + ')} = ${each}`,
            ],
    };
  },
  isRight: (each, { baskets, mangoes }) => each * baskets === mangoes,
  flashcard: {
    front: { en: 'How can you check an equal sharing?', hi: 'बराबर बँटवारे की जाँच कैसे करते हैं?' },
    back: {
      en: 'One share × the number of shares should give the total.',
      hi: 'एक हिस्सा × हिस्सों की संख्या से कुल संख्या मिलनी चाहिए।',
    },
  },
});

export const findVansNeeded = template({
  id: 'find-vans-needed-for-a-trip',
  topicId: 'maths-4-remainders',
  values: { children: range(30, 300), seats: range(6, 15) },
  when: ({ children, seats }) => children % seats > 0 && children < seats * 25,
  difficulty: ({ children, seats }) => (children < 100 || seats === 10 ? 'medium' : 'hard'),
  mistakes: {
    droppedRemainder: {
      en: 'Left the remaining children without a van.',
      hi: 'बचे हुए बच्चों के लिए वैन नहीं गिनी।',
    },
    gaveRemainder: { en: 'Gave the remainder.', hi: 'शेषफल ही बता दिया।' },
    addedRemainder: {
      en: 'Added the remainder to the number of full vans.',
      hi: 'भरी हुई वैन की संख्या में शेषफल जोड़ दिया।',
    },
    subtracted: { en: 'Subtracted instead of dividing.', hi: 'भाग देने के बजाय घटा दिया।' },
    multiplied: { en: 'Multiplied instead of dividing.', hi: 'भाग देने के बजाय गुणा कर दिया।' },
    tenShort: {
      en: 'Left out the first ten vans when adding up.',
      hi: 'जोड़ते समय पहली दस वैन छोड़ दीं।',
    },
  },
  ask: ({ children, seats }) => {
    const [full, left] = [Math.floor(children / seats), children % seats];
    return {
      stem: {
        en: `${children} children go on a trip. A van holds ${seats} children. What is the least number of vans needed?`,
        hi: `${children} बच्चे सैर पर जा रहे हैं। एक वैन में ${seats} बच्चे बैठ सकते हैं। कम से कम कितनी वैन चाहिए?`,
      },
      key: full + 1,
      wrong: {
        droppedRemainder: full,
        gaveRemainder: left,
        addedRemainder: full + left,
        subtracted: children - seats,
        multiplied: children * seats,
        tenShort: full > 10 ? full + 1 - 10 : null,
      },
      steps: [
        {
          en: `${children} ÷ ${seats} gives ${full}, with remainder ${left}.`,
          hi: `${children} ÷ ${seats} में भागफल ${full} और शेषफल ${left} है।`,
        },
        {
          en: `The remainder needs one more van: ${full} + 1 = ${full + 1}.`,
          hi: `शेष के लिए एक वैन और चाहिए: ${full} + 1 = ${full + 1}।`,
        },
      ],
    };
  },
  // That many vans are enough, and one fewer is not.
  isRight: (vans, { children, seats }) => vans * seats >= children && (vans - 1) * seats < children,
  flashcard: {
    front: { en: 'What is a remainder?', hi: 'शेषफल क्या होता है?' },
    back: {
      en: 'What is left after making as many full groups as you can.',
      hi: 'जितने पूरे समूह बन सकें, उन्हें बनाने के बाद जो बच जाए।',
    },
  },
});
