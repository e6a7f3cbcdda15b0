import { template } from '../../generator/template';
import { range } from '../../generator/values';

export const longDivisionWithRemainder = template({
  id: 'long-division-with-remainder',
  topicId: 'maths-5-long-division',
  values: { dividend: range(100, 5000), divisor: range(3, 25) },
  when: ({ dividend, divisor }) => dividend % divisor !== 0,
  difficulty: ({ dividend, divisor }) => {
    if (divisor <= 10) return dividend < 1000 ? 'easy' : 'medium';
    return dividend < 1000 ? 'medium' : 'hard';
  },
  mistakes: {
    droppedZero: { en: 'Left a 0 out of the quotient.', hi: 'भागफल में 0 लिखना छोड़ दिया।' },
    stoppedEarly: {
      en: 'Stopped while the remainder was still larger than the divisor.',
      hi: 'शेषफल भाजक से बड़ा था, फिर भी रुक गए।',
    },
    wentPast: {
      en: 'Used the multiple just above the dividend.',
      hi: 'भाज्य से ठीक बड़ा गुणज ले लिया।',
    },
    gaveShortfall: {
      en: 'Gave what one more group needs as the remainder.',
      hi: 'एक और समूह बनाने में जितनी कमी है, उसे शेषफल मान लिया।',
    },
    countedRemainder: {
      en: 'Counted the remainder as one more group.',
      hi: 'शेषफल को भी एक समूह गिन लिया।',
    },
  },
  ask: ({ dividend, divisor }) => {
    const quotient = Math.floor(dividend / divisor);
    const remainder = dividend % divisor;
    const used = dividend - remainder;
    return {
      stem: {
        en: `Find the quotient and the remainder: ${dividend} ÷ ${divisor}`,
        hi: `भागफल और शेषफल ज्ञात कीजिए: ${dividend} ÷ ${divisor}`,
      },
      key: [quotient, remainder],
      wrong: {
        droppedZero: [Number(String(quotient).replace('0', '')), remainder],
        stoppedEarly: [quotient - 1, remainder + divisor],
        wentPast: [quotient + 1, divisor - remainder],
        gaveShortfall: [quotient, divisor - remainder],
        countedRemainder: [quotient + 1, remainder],
      },
      steps: [
        {
          en: `The largest multiple of ${divisor} within ${dividend} is ${divisor} × ${quotient} = ${used}.`,
          hi: `${dividend} तक ${divisor} का सबसे बड़ा गुणज ${divisor} × ${quotient} = ${used} है।`,
        },
        {
          en: `${dividend} − ${used} = ${remainder}, which is less than ${divisor}.`,
          hi: `${dividend} − ${used} = ${remainder}, जो ${divisor} से कम है।`,
        },
      ],
    };
  },
  show: ([quotient = 0, remainder = 0]) => ({
    en: `quotient ${quotient}, remainder ${remainder}`,
    hi: `भागफल ${quotient}, शेषफल ${remainder}`,
  }),
  isRight: ([quotient = 0, remainder = 0], { dividend, divisor }) =>
    remainder < divisor && quotient * divisor + remainder === dividend,
  flashcard: {
    front: { en: 'How large can a remainder be?', hi: 'शेषफल कितना बड़ा हो सकता है?' },
    back: { en: 'It is always less than the divisor.', hi: 'वह हमेशा भाजक से छोटा होता है।' },
  },
});

export const findCoconutsBeforePacking = template({
  id: 'find-coconuts-before-packing',
  topicId: 'maths-5-division-and-multiplication',
  values: { each: range(6, 40), bags: range(11, 99), left: range(2, 20) },
  when: ({ each, left }) => left < each,
  difficulty: ({ each }) => (each <= 10 ? 'easy' : 'medium'),
  mistakes: {
    forgotLeftOver: { en: 'Forgot the coconuts left over.', hi: 'बचे हुए नारियल भूल गए।' },
    subtractedLeftOver: { en: 'Subtracted the coconuts left over.', hi: 'बचे हुए नारियल घटा दिए।' },
    addedAll: { en: 'Added the three numbers.', hi: 'तीनों संख्याएँ जोड़ दीं।' },
    leftOverAsOneBag: {
      en: 'Counted the coconuts left over as one full bag.',
      hi: 'बचे हुए नारियलों को एक पूरी बोरी मान लिया।',
    },
    leftOverAsBags: {
      en: 'Added the coconuts left over to the number of bags.',
      hi: 'बचे हुए नारियल बोरियों की संख्या में जोड़ दिए।',
    },
    leftOverInEach: {
      en: 'Added the coconuts left over to every bag.',
      hi: 'बचे हुए नारियल हर बोरी में जोड़ दिए।',
    },
  },
  ask: ({ each, bags, left }) => {
    const packed = each * bags;
    return {
      stem: {
        en: `A farmer fills ${bags} bags with ${each} coconuts each, and ${left} coconuts are left over. How many coconuts are there in all?`,
        hi: `एक किसान ${bags} बोरियाँ भरता है। हर बोरी में ${each} नारियल हैं और ${left} नारियल बच जाते हैं। कुल कितने नारियल हैं?`,
      },
      key: packed + left,
      wrong: {
        forgotLeftOver: packed,
        subtractedLeftOver: packed - left,
        addedAll: each + bags + left,
        leftOverAsOneBag: packed + each,
        leftOverAsBags: each * (bags + left),
        leftOverInEach: (each + left) * bags,
      },
      steps: [
        {
          en: `In the bags: ${bags} × ${each} = ${packed}.`,
          hi: `बोरियों में: ${bags} × ${each} = ${packed}।`,
        },
        {
          en: `With those left over: ${packed} + ${left} = ${packed + left}.`,
          hi: `बचे हुए नारियल मिलाकर: ${packed} + ${left} = ${packed + left}।`,
        },
      ],
    };
  },
  isRight: (option, { each, bags, left }) =>
    Math.floor(option / each) === bags && option % each === left,
  flashcard: {
    front: { en: 'How do you get the dividend back?', hi: 'भाज्य वापस कैसे मिलता है?' },
    back: { en: 'Dividend = divisor × quotient + remainder', hi: 'भाज्य = भाजक × भागफल + शेषफल' },
  },
});
