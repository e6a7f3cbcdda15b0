import type { Bilingual } from '../../bilingual';
import { fractionCircle } from '../../figures/fraction';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { addWithoutCarrying } from '../../maths/column-slips';

const SHARES = {
  quarter: { en: 'One quarter', hi: 'एक-चौथाई' },
  half: { en: 'One half', hi: 'आधा' },
  threeQuarters: { en: 'Three quarters', hi: 'तीन-चौथाई' },
  whole: { en: 'The whole', hi: 'पूरा' },
};

function shareOf(quarters: number): Bilingual {
  if (quarters === 1) return SHARES.quarter;
  return quarters === 2 ? SHARES.half : SHARES.threeQuarters;
}

export const nameTheShadedShare = template({
  id: 'name-the-shaded-share',
  topicId: 'maths-3-halves-and-quarters',
  values: { parts: [2, 4, 6, 8, 12], quarters: [1, 2, 3] },
  when: ({ parts, quarters }) => (parts * quarters) % 4 === 0,
  difficulty: ({ parts }) => (parts <= 4 ? 'easy' : 'medium'),
  mistakes: {
    saidQuarter: {
      en: 'Called it a quarter, but four such shares would be more than the whole.',
      hi: 'इसे एक-चौथाई कहा, पर ऐसे चार हिस्से पूरे से अधिक हो जाएँगे।',
    },
    saidHalf: {
      en: 'Called it a half, but the shaded and unshaded parts are not equal.',
      hi: 'इसे आधा कहा, पर छायांकित और खाली भाग बराबर नहीं हैं।',
    },
    saidThreeQuarters: {
      en: 'Called it three quarters, but more than a quarter is unshaded.',
      hi: 'इसे तीन-चौथाई कहा, पर एक-चौथाई से अधिक भाग खाली है।',
    },
    saidWhole: { en: 'Counted the unshaded part too.', hi: 'खाली भाग को भी गिन लिया।' },
  },
  ask: ({ parts, quarters }) => {
    const shaded = (parts * quarters) / 4;
    const share = shareOf(quarters);
    return {
      stem: { en: 'How much of the circle is shaded?', hi: 'वृत्त का कितना भाग छायांकित है?' },
      figure: fractionCircle(shaded, parts),
      key: share,
      wrong: {
        saidQuarter: SHARES.quarter,
        saidHalf: SHARES.half,
        saidThreeQuarters: SHARES.threeQuarters,
        saidWhole: SHARES.whole,
      },
      steps: [
        {
          en: `The shading covers ${shaded} of the ${parts} equal parts.`,
          hi: `${parts} बराबर भागों में से ${shaded} पर छाया है।`,
        },
        { en: `${share.en} of the circle is shaded.`, hi: `वृत्त का ${share.hi} भाग छायांकित है।` },
      ],
    };
  },
  // Compares the shaded part with the unshaded part.
  isRight: (share, { quarters }) => {
    const unshaded = 4 - quarters;
    if (share === SHARES.half) return quarters === unshaded;
    if (share === SHARES.quarter) return 3 * quarters === unshaded;
    return share === SHARES.threeQuarters ? quarters === 3 * unshaded : unshaded === 0;
  },
  flashcard: {
    front: {
      en: 'How many halves make a whole? How many quarters?',
      hi: 'एक पूरे में कितने आधे होते हैं? और कितने चौथाई?',
    },
    back: { en: '2 halves, or 4 quarters', hi: '2 आधे, या 4 चौथाई' },
  },
});

export const findQuartersOfABasket = template({
  id: 'find-quarters-of-a-basket',
  topicId: 'maths-3-halves-and-quarters',
  values: { guavas: range(8, 60, 4), quarters: [1, 2, 3] },
  difficulty: ({ guavas, quarters }) => {
    if (quarters === 3) return 'hard';
    return quarters === 2 && guavas <= 28 ? 'easy' : 'medium';
  },
  mistakes: {
    foundQuarter: { en: 'Found one quarter instead.', hi: 'पूछे गए भाग की जगह एक-चौथाई निकाल दिया।' },
    foundHalf: { en: 'Found one half instead.', hi: 'पूछे गए भाग की जगह आधा निकाल दिया।' },
    foundThreeQuarters: {
      en: 'Found three quarters instead.',
      hi: 'पूछे गए भाग की जगह तीन-चौथाई निकाल दिया।',
    },
    subtractedGroups: {
      en: 'Took away the number of groups instead of sharing.',
      hi: 'बाँटने के बजाय समूहों की संख्या घटा दी।',
    },
    gaveTheGroups: { en: 'Gave the number of equal groups.', hi: 'बराबर समूहों की संख्या बता दी।' },
    gaveTheWhole: { en: 'Counted the whole basket.', hi: 'पूरी टोकरी गिन ली।' },
    groupsShort: { en: 'Put one too few in each group.', hi: 'हर समूह में एक कम रखा।' },
    groupsExtra: { en: 'Put one too many in each group.', hi: 'हर समूह में एक अधिक रखा।' },
  },
  ask: ({ guavas, quarters }) => {
    const share = shareOf(quarters);
    const [taken, groups] = quarters === 2 ? [1, 2] : [quarters, 4];
    const each = guavas / groups;
    return {
      stem: {
        en: `A basket has ${guavas} guavas. ${share.en} of them are ripe. How many are ripe?`,
        hi: `एक टोकरी में ${guavas} अमरूद हैं। उनमें से ${quarters === 2 ? 'आधे' : share.hi} पके हैं। कितने अमरूद पके हैं?`,
      },
      key: each * taken,
      wrong: {
        foundQuarter: guavas / 4,
        foundHalf: guavas / 2,
        foundThreeQuarters: (guavas / 4) * 3,
        subtractedGroups: guavas - groups,
        gaveTheGroups: groups,
        gaveTheWhole: guavas,
        groupsShort: (each - 1) * taken,
        groupsExtra: (each + 1) * taken,
      },
      steps: [
        {
          en: `Make ${groups} equal groups: ${guavas} ÷ ${groups} = ${each}.`,
          hi: `${groups} बराबर समूह बनाइए: ${guavas} ÷ ${groups} = ${each}।`,
        },
        {
          en: `Take ${taken} of the groups: ${taken} × ${each} = ${taken * each}.`,
          hi: `इनमें से ${taken} समूह लीजिए: ${taken} × ${each} = ${taken * each}।`,
        },
      ],
    };
  },
  isRight: (ripe, { guavas, quarters }) => ripe * 4 === guavas * quarters,
  flashcard: {
    front: {
      en: 'How do you find a quarter of a collection?',
      hi: 'किसी समूह का एक-चौथाई कैसे निकालते हैं?',
    },
    back: { en: 'Make 4 equal groups and take one.', hi: '4 बराबर हिस्से बनाकर उनमें से एक लेते हैं।' },
  },
});

export const findTheWholeFromHalf = template({
  id: 'find-the-whole-from-half',
  topicId: 'maths-3-doubles-and-halves',
  values: { half: range(4, 50) },
  difficulty: ({ half }) => {
    if (half <= 12) return 'easy';
    return half % 10 <= 5 ? 'medium' : 'hard';
  },
  mistakes: {
    halved: {
      en: 'Halved the number instead of doubling it.',
      hi: 'दोगुना करने के बजाय आधा कर दिया।',
    },
    addedTwo: { en: 'Added 2 instead of doubling.', hi: 'दोगुना करने के बजाय 2 जोड़ दिया।' },
    forgotToCarry: { en: 'Forgot to carry while doubling.', hi: 'दोगुना करते समय हासिल भूल गए।' },
    addedTheDouble: { en: 'Added the double to the number.', hi: 'संख्या में उसका दोगुना जोड़ दिया।' },
    tookAsQuarter: {
      en: 'Took four halves to make the whole.',
      hi: 'पूरा बनाने के लिए चार आधे ले लिए।',
    },
    gaveTheHalf: {
      en: 'Gave only the half that Meena got.',
      hi: 'केवल मीना को मिला आधा भाग बता दिया।',
    },
    nextDouble: { en: 'Gave the double of the next number.', hi: 'अगली संख्या का दोगुना बता दिया।' },
  },
  ask: ({ half }) => ({
    stem: {
      en: `Raju gave half of his marbles to Meena. She got ${half}. How many did Raju have at first?`,
      hi: `राजू ने अपने आधे कंचे मीना को दिए। मीना को ${half} कंचे मिले। राजू के पास पहले कितने कंचे थे?`,
    },
    key: half * 2,
    wrong: {
      halved: half % 2 === 0 ? half / 2 : null,
      addedTwo: half + 2,
      forgotToCarry: addWithoutCarrying(half, half),
      addedTheDouble: half * 3,
      tookAsQuarter: half * 4,
      gaveTheHalf: half,
      nextDouble: (half + 1) * 2,
    },
    steps: [
      {
        en: `One half is ${half}, so the other half is ${half} too.`,
        hi: `एक आधा ${half} है, तो दूसरा आधा भी ${half} है।`,
      },
      `${half} + ${half} = ${half * 2}`,
    ],
  }),
  // Raju must be left with as many as he gave.
  isRight: (whole, { half }) => whole - half === half,
  flashcard: {
    front: {
      en: 'You know a half. How do you find the whole?',
      hi: 'आधा पता हो, तो पूरा कैसे निकालते हैं?',
    },
    back: { en: 'Double it.', hi: 'उसका दोगुना करके।' },
  },
});
