import { label, rectangle } from '../../figures/shapes';
import { squareGrid } from '../../figures/square-grid';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

export const compareStripsOnAGrid = template({
  id: 'compare-strips-on-a-grid',
  topicId: 'maths-3-comparing-lengths',
  values: { long: range(5, 12), short: range(2, 10), shift: range(0, 3) },
  when: ({ long, short, shift }) => long - short >= 2 && short + shift <= 12,
  difficulty: ({ shift }) => (shift === 0 ? 'easy' : 'medium'),
  mistakes: {
    comparedEnds: {
      en: 'Compared only the right ends, though the strips start at different places.',
      hi: 'केवल दाएँ सिरे देखे, जबकि पट्टियाँ अलग-अलग जगह से शुरू होती हैं।',
    },
    added: { en: 'Added the two lengths.', hi: 'दोनों लंबाइयाँ जोड़ दीं।' },
    gaveLonger: { en: 'Gave the length of the longer strip.', hi: 'लंबी पट्टी की लंबाई बता दी।' },
    gaveShorter: { en: 'Gave the length of the shorter strip.', hi: 'छोटी पट्टी की लंबाई बता दी।' },
    missedASquare: {
      en: 'Missed one square of the longer strip.',
      hi: 'लंबी पट्टी का एक खाना छोड़ दिया।',
    },
    countedLines: {
      en: 'Counted the lines along the longer strip instead of its squares.',
      hi: 'लंबी पट्टी के खानों के बजाय रेखाएँ गिनीं।',
    },
  },
  ask: ({ long, short, shift }) => {
    const { at, side, figure } = squareGrid(12, 5);
    return {
      stem: {
        en: 'How many squares longer is strip P than strip Q?',
        hi: 'पट्टी P, पट्टी Q से कितने खाने अधिक लंबी है?',
      },
      figure: figure([
        rectangle(at(0, 1), long * side, side, { fill: 'shade' }),
        rectangle(at(shift, 3), short * side, side, { fill: 'shade' }),
        label(at(long / 2, 1.5), 'P'),
        label(at(shift + short / 2, 3.5), 'Q'),
      ]),
      key: long - short,
      wrong: {
        comparedEnds: shift > 0 ? Math.abs(long - short - shift) : null,
        added: long + short,
        gaveLonger: long,
        gaveShorter: short,
        missedASquare: long - short - 1,
        countedLines: long - short + 1,
      },
      steps: [
        {
          en: `P is ${long} squares long, and Q is ${short} squares long.`,
          hi: `P की लंबाई ${long} खाने है और Q की ${short} खाने।`,
        },
        `${long} − ${short} = ${long - short}`,
      ],
    };
  },
  isRight: (extra, { long, short }) => short + extra === long,
  flashcard: {
    front: {
      en: 'How do you find how much longer one thing is than another?',
      hi: 'कैसे पता करें कि एक वस्तु दूसरी से कितनी लंबी है?',
    },
    back: {
      en: 'Measure both in the same unit, then subtract.',
      hi: 'दोनों को एक ही इकाई से मापिए, फिर घटाइए।',
    },
  },
});

/** For 2 or more. Two and a half has a word of its own. */
function andAHalfInHindi(whole: number): string {
  return whole === 2 ? 'ढाई' : `साढ़े ${whole}`;
}

export const cutHalfAndQuarterMetres = template({
  id: 'cut-half-and-quarter-metres',
  topicId: 'maths-3-metres',
  values: { metres: range(2, 10), andAHalf: [false, true], perMetre: [2, 4] },
  difficulty: ({ andAHalf, perMetre }) => {
    if (andAHalf) return 'hard';
    return perMetre === 2 ? 'easy' : 'medium';
  },
  mistakes: {
    onePerMetre: {
      en: 'Counted one piece for each whole metre.',
      hi: 'हर पूरे मीटर का एक ही टुकड़ा गिना।',
    },
    mixedUpPieces: {
      en: 'Mixed up half a metre and a quarter of a metre.',
      hi: 'आधे मीटर और चौथाई मीटर को आपस में बदल दिया।',
    },
    forgotTheHalf: { en: 'Left out the last half metre.', hi: 'अंत का आधा मीटर छोड़ दिया।' },
    metreExtra: {
      en: 'Counted the pieces of one metre twice.',
      hi: 'एक मीटर के टुकड़े दो बार गिन लिए।',
    },
    countedCuts: {
      en: 'Counted the cuts instead of the pieces.',
      hi: 'टुकड़ों के बजाय यह गिना कि कितनी बार काटा।',
    },
    countedMarks: {
      en: 'Counted every mark, with both ends, instead of the pieces.',
      hi: 'टुकड़ों के बजाय दोनों सिरों समेत सारे निशान गिने।',
    },
    oneMetre: { en: 'Counted the pieces of only one metre.', hi: 'केवल एक मीटर के टुकड़े गिने।' },
  },
  ask: ({ metres, andAHalf, perMetre }) => {
    const length = andAHalf ? metres + 0.5 : metres;
    const written = andAHalf
      ? { en: `${metres} and a half metres`, hi: `${andAHalfInHindi(metres)} मीटर` }
      : { en: `${metres} metres`, hi: `${metres} मीटर` };
    const piece =
      perMetre === 2
        ? { en: 'half-metre', hi: 'आधे मीटर' }
        : { en: 'quarter-metre', hi: 'चौथाई मीटर' };
    const fromMetres = metres * perMetre;
    const pieces = length * perMetre;
    const lastHalf = `${fromMetres} + ${perMetre / 2} = ${pieces}`;
    return {
      stem: {
        en: `A ribbon is ${written.en} long. It is all cut into ${piece.en} pieces. How many pieces are there?`,
        hi: `एक रिबन की कुल लंबाई ${written.hi} है। पूरे रिबन को ${piece.hi} के टुकड़ों में काटा गया। कितने टुकड़े बने?`,
      },
      key: pieces,
      wrong: {
        onePerMetre: metres,
        mixedUpPieces: length * (perMetre === 2 ? 4 : 2),
        forgotTheHalf: andAHalf ? fromMetres : null,
        metreExtra: pieces + perMetre,
        countedCuts: pieces - 1,
        countedMarks: pieces + 1,
        oneMetre: perMetre,
      },
      steps: [
        {
          en: `1 metre makes ${perMetre} ${piece.en} pieces.`,
          hi: `1 मीटर से ${piece.hi} के ${perMetre} टुकड़े बनते हैं।`,
        },
        `${metres} × ${perMetre} = ${fromMetres}`,
        ...(andAHalf
          ? [
              {
                en: `With the last half metre: ${lastHalf}.`,
                hi: `बचा आधा मीटर मिलाकर: ${lastHalf}।`,
              },
            ]
          : []),
      ],
    };
  },
  // Lays the pieces end to end, in centimetres.
  isRight: (pieces, { metres, andAHalf, perMetre }) =>
    pieces * (100 / perMetre) === metres * 100 + (andAHalf ? 50 : 0),
  flashcard: {
    front: {
      en: 'How many half metres make 1 metre? How many quarter metres?',
      hi: '1 मीटर में कितने आधे मीटर होते हैं? और कितने चौथाई मीटर?',
    },
    back: { en: '2 half metres, or 4 quarter metres', hi: '2 आधे मीटर, या 4 चौथाई मीटर' },
  },
});
