import { template } from '../../generator/template';
import { range } from '../../generator/values';

export const measureAPotInGlasses = template({
  id: 'measure-a-pot-in-glasses',
  topicId: 'maths-3-capacity',
  values: { perJug: range(3, 8), jugs: range(2, 9), extra: [0, 2, 3, 4, 5] },
  when: ({ perJug, extra }) => extra < perJug,
  difficulty: ({ perJug, jugs, extra }) => {
    if (perJug * jugs <= 25) return extra === 0 ? 'easy' : 'medium';
    return extra === 0 ? 'medium' : 'hard';
  },
  mistakes: {
    added: {
      en: 'Added the numbers instead of changing jugs into glasses.',
      hi: 'जगों को गिलासों में बदलने के बजाय संख्याएँ जोड़ दीं।',
    },
    jugAsGlass: { en: 'Counted each jug as one glass.', hi: 'हर जग को एक गिलास गिन लिया।' },
    forgotGlasses: { en: 'Left out the extra glasses.', hi: 'अलग से डाले गए गिलास छोड़ दिए।' },
    glassAsJug: {
      en: 'Counted the extra glasses as jugs.',
      hi: 'अलग से डाले गए गिलासों को भी जग गिन लिया।',
    },
    jugExtra: { en: 'Counted one jug too many.', hi: 'एक जग अधिक गिन लिया।' },
    tableAfter: {
      en: 'Counted one glass too many in every jug.',
      hi: 'हर जग में एक गिलास अधिक गिना।',
    },
  },
  ask: ({ perJug, jugs, extra }) => {
    const fromJugs = perJug * jugs;
    const glasses = fromJugs + extra;
    const more =
      extra > 0 ? { en: ` and ${extra} glasses`, hi: ` और ${extra} गिलास` } : { en: '', hi: '' };
    return {
      stem: {
        en: `A jug holds ${perJug} glasses of water. It takes ${jugs} jugs${more.en} to fill a pot. How many glasses does the pot hold?`,
        hi: `एक जग में ${perJug} गिलास पानी आता है। एक घड़ा ${jugs} जग${more.hi} पानी से भरता है। घड़े में कितने गिलास पानी आता है?`,
      },
      key: glasses,
      wrong: {
        added: perJug + jugs + extra,
        jugAsGlass: jugs + extra,
        forgotGlasses: fromJugs,
        glassAsJug: (jugs + extra) * perJug,
        jugExtra: glasses + perJug,
        tableAfter: glasses + jugs,
      },
      steps: [
        {
          en: `${jugs} jugs hold ${jugs} × ${perJug} = ${fromJugs} glasses.`,
          hi: `${jugs} जगों में ${jugs} × ${perJug} = ${fromJugs} गिलास पानी आता है।`,
        },
        ...(extra > 0 ? [`${fromJugs} + ${extra} = ${glasses}`] : []),
        { en: `The pot holds ${glasses} glasses.`, hi: `घड़े में ${glasses} गिलास पानी आता है।` },
      ],
    };
  },
  // Pours the pot back into jugs.
  isRight: (glasses, { perJug, jugs, extra }) =>
    Math.floor(glasses / perJug) === jugs && glasses % perJug === extra,
  flashcard: {
    front: {
      en: 'You fill a pot with a smaller measure. Do you pour more times or fewer?',
      hi: 'घड़े को छोटे बर्तन से भरें, तो अधिक बार पानी डालना होगा या कम बार?',
    },
    back: { en: 'More times', hi: 'अधिक बार' },
  },
});

export const addWeightsOnABalance = template({
  id: 'add-half-and-quarter-kilograms',
  topicId: 'maths-3-weight',
  values: { wholes: range(2, 6), halves: [2, 4, 6], quarters: [0, 4, 8] },
  difficulty: ({ quarters }) => (quarters === 0 ? 'medium' : 'hard'),
  mistakes: {
    countedPackets: { en: 'Counted every packet as 1 kg.', hi: 'हर पैकेट को 1 किलोग्राम गिन लिया।' },
    onlyWholes: { en: 'Counted only the 1 kg packets.', hi: 'केवल 1 किलोग्राम वाले पैकेट गिने।' },
    forgotWholes: { en: 'Left out the 1 kg packets.', hi: '1 किलोग्राम वाले पैकेट छोड़ दिए।' },
    quartersAsHalves: {
      en: 'Counted the quarter kilograms as halves.',
      hi: 'चौथाई किलोग्राम को आधा किलोग्राम गिना।',
    },
    doubledHalves: {
      en: 'Doubled the number of half kilograms instead of halving it.',
      hi: 'आधे किलोग्राम के पैकेटों की संख्या आधी करने के बजाय दोगुनी कर दी।',
    },
    wholesOnce: {
      en: 'Counted just one of the 1 kg packets.',
      hi: '1 किलोग्राम वाला केवल एक पैकेट गिना।',
    },
    packetTwice: {
      en: 'Counted a 1 kg packet twice.',
      hi: '1 किलोग्राम का एक पैकेट दो बार गिन लिया।',
    },
    missedPair: {
      en: 'Missed one pair of half kilograms.',
      hi: 'आधे किलोग्राम के पैकेटों का एक जोड़ा छोड़ दिया।',
    },
  },
  ask: ({ wholes, halves, quarters }) => {
    const small = halves / 2 + quarters / 4;
    const parts = [wholes, halves / 2, quarters / 4].filter((part) => part > 0);
    const rest =
      quarters > 0
        ? {
            en: `, ${halves} half-kg packets and ${quarters} quarter-kg packets`,
            hi: `, आधे किलोग्राम के ${halves} और चौथाई किलोग्राम के ${quarters}`,
          }
        : { en: ` and ${halves} half-kg packets`, hi: ` और आधे किलोग्राम के ${halves}` };
    const quarterStep = {
      en: `${quarters} quarter kilograms make ${quarters / 4} kg.`,
      hi: `चौथाई किलोग्राम के ${quarters} पैकेट = ${quarters / 4} किलोग्राम।`,
    };
    return {
      stem: {
        en: `Together, ${wholes} one-kg packets${rest.en} balance a sack. How heavy is the sack?`,
        hi: `तराज़ू पर 1 किलोग्राम के ${wholes}${rest.hi} पैकेट मिलकर एक बोरी के बराबर हैं। बोरी का भार कितना है?`,
      },
      key: wholes + small,
      wrong: {
        countedPackets: wholes + halves + quarters,
        onlyWholes: wholes,
        forgotWholes: small,
        quartersAsHalves: wholes + (halves + quarters) / 2,
        doubledHalves: wholes + halves * 2 + quarters / 4,
        wholesOnce: 1 + small,
        packetTwice: wholes + small + 1,
        missedPair: wholes + small - 1,
      },
      steps: [
        {
          en: `${halves} half kilograms make ${halves / 2} kg.`,
          hi: `आधे किलोग्राम के ${halves} पैकेट = ${halves / 2} किलोग्राम।`,
        },
        ...(quarters > 0 ? [quarterStep] : []),
        `${parts.join(' + ')} = ${wholes + small}`,
      ],
    };
  },
  show: (kilograms) => ({ en: `${kilograms} kg`, hi: `${kilograms} किलोग्राम` }),
  // Weighs both pans in grams.
  isRight: (kilograms, { wholes, halves, quarters }) =>
    kilograms * 1000 === wholes * 1000 + halves * 500 + quarters * 250,
  flashcard: {
    front: {
      en: 'How many half kilograms make 1 kg? How many quarter kilograms?',
      hi: '1 किलोग्राम में कितने आधे किलोग्राम होते हैं? और कितने चौथाई?',
    },
    back: { en: '2 halves, or 4 quarters', hi: '2 आधे, या 4 चौथाई' },
  },
});
