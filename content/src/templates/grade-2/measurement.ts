import { marbleBalance } from '../../figures/marble-balance';
import { numberedStripsOnBlocks } from '../../figures/strips';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { copies } from '../../maths/collections';
import { GROUP_SLIPS, groupSlips, hopsBetween, MISCOUNTS, miscounts } from '../../maths/counting';

export const howMuchLonger = template({
  id: 'how-many-blocks-longer',
  topicId: 'maths-2-length',
  values: { longer: range(4, 12), shorter: range(2, 11) },
  when: ({ longer, shorter }) => shorter < longer,
  difficulty: ({ longer }) => difficultyBySize(longer, { medium: 8, hard: 11 }),
  mistakes: {
    gaveLonger: { en: 'Gave the whole length of ribbon 1.', hi: 'रिबन 1 की पूरी लंबाई बता दी।' },
    gaveShorter: { en: 'Gave the length of ribbon 2.', hi: 'रिबन 2 की लंबाई बता दी।' },
    ...MISCOUNTS,
  },
  ask: ({ longer, shorter }) => {
    const key = longer - shorter;
    return {
      stem: {
        en: 'How many blocks longer is ribbon 1 than ribbon 2?',
        hi: 'रिबन 1, रिबन 2 से कितने गुटके अधिक लंबा है?',
      },
      figure: numberedStripsOnBlocks([longer, shorter]),
      key,
      wrong: { gaveLonger: longer, gaveShorter: shorter, ...miscounts(key) },
      steps: [
        {
          en: `Ribbon 1 is ${longer} blocks long. Ribbon 2 is ${shorter} blocks long.`,
          hi: `रिबन 1 की लंबाई ${longer} गुटके है और रिबन 2 की ${shorter} गुटके।`,
        },
        `${longer} − ${shorter} = ${key}`,
      ],
    };
  },
  isRight: (extra, { longer, shorter }) => shorter + extra === longer,
  flashcard: {
    front: {
      en: 'How do we find how much longer a thing is?',
      hi: 'कोई चीज़ कितनी अधिक लंबी है, कैसे पता करें?',
    },
    back: {
      en: 'Measure both with the same unit. Subtract.',
      hi: 'दोनों को एक ही चीज़ से मापो। फिर घटाओ।',
    },
  },
});

export const weighInMarbles = template({
  id: 'weigh-a-box-in-marbles',
  topicId: 'maths-2-weight',
  values: { withBox: range(0, 4), opposite: range(3, 15) },
  when: ({ withBox, opposite }) => opposite - withBox >= 2,
  difficulty: ({ withBox }) => difficultyBySize(withBox, { medium: 1, hard: 3 }),
  mistakes: {
    ignoredMarbles: {
      en: 'Forgot that the box is not alone on its pan.',
      hi: 'ध्यान नहीं दिया कि डिब्बा पलड़े में अकेला नहीं है।',
    },
    countedWrongPan: {
      en: 'Counted the marbles on the box’s own pan.',
      hi: 'डिब्बे वाले पलड़े के कंचे गिन लिए।',
    },
    ...MISCOUNTS,
  },
  ask: ({ withBox, opposite }) => {
    const key = opposite - withBox;
    const working = `${opposite} − ${withBox} = ${key}`;
    const takingOff =
      withBox > 0
        ? [
            {
              en: `Take ${withBox} off each pan: ${working}.`,
              hi: `दोनों पलड़ों से ${withBox}-${withBox} हटाओ: ${working}।`,
            },
          ]
        : [];
    return {
      stem: {
        en: 'The pans are level. The box is as heavy as how many marbles?',
        hi: 'दोनों पलड़े बराबर हैं। डिब्बा कितने कंचों जितना भारी है?',
      },
      figure: marbleBalance(withBox, opposite),
      key,
      wrong: {
        ignoredMarbles: withBox > 0 ? opposite : null,
        countedWrongPan: withBox > 0 ? withBox : null,
        ...miscounts(key),
      },
      steps: [
        { en: 'Level pans hold the same weight.', hi: 'बराबर पलड़ों में भार बराबर होता है।' },
        ...takingOff,
        { en: `The box balances ${key} marbles.`, hi: `डिब्बा ${key} कंचों जितना भारी है।` },
      ],
    };
  },
  isRight: (box, { withBox, opposite }) => box + withBox === opposite,
  flashcard: {
    front: { en: 'What do level pans tell us?', hi: 'बराबर पलड़े क्या बताते हैं?' },
    back: { en: 'Both sides weigh the same.', hi: 'दोनों ओर का भार बराबर है।' },
  },
});

export const glassesInAPot = template({
  id: 'glasses-that-fill-a-pot',
  topicId: 'maths-2-capacity',
  values: { jugs: range(2, 5), glasses: range(3, 8) },
  difficulty: ({ jugs }) => (jugs === 2 ? 'medium' : 'hard'),
  mistakes: GROUP_SLIPS,
  ask: ({ jugs, glasses }) => ({
    stem: {
      en: `${glasses} glasses fill a jug. ${jugs} jugs fill a pot. How many glasses fill the pot?`,
      hi: `${glasses} गिलास पानी से एक जग भरता है और ${jugs} जग से एक मटका। मटका कितने गिलास से भरेगा?`,
    },
    key: jugs * glasses,
    wrong: groupSlips(jugs, glasses),
    steps: [
      {
        en: `Count ${glasses} glasses for each of the ${jugs} jugs.`,
        hi: `${jugs} जग हैं। हर जग के ${glasses} गिलास गिनो।`,
      },
      `${copies(jugs, glasses).join(' + ')} = ${jugs * glasses}`,
    ],
  }),
  isRight: (total, { jugs, glasses }) => hopsBetween(0, total, glasses) === jugs,
  flashcard: {
    front: { en: 'How can we measure what a pot holds?', hi: 'मटके में कितना पानी आता है, कैसे मापें?' },
    back: {
      en: 'Fill it with the same glass again and again, and count.',
      hi: 'एक ही गिलास से बार-बार भरो और गिनो।',
    },
  },
});
