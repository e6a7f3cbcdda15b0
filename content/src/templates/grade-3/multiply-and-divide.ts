import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { sum, wholeNumbers } from '../../maths/numbers';

export const countBeadsOnRakhis = template({
  id: 'count-beads-on-rakhis',
  topicId: 'maths-3-multiplication',
  values: { rakhis: range(2, 10), beads: range(2, 10) },
  difficulty: ({ rakhis, beads }) =>
    beads === 10 ? 'easy' : difficultyBySize(rakhis * beads, { medium: 21, hard: 42 }),
  mistakes: {
    added: {
      en: 'Added the two numbers instead of multiplying.',
      hi: 'गुणा करने के बजाय दोनों संख्याएँ जोड़ दीं।',
    },
    groupShort: { en: 'Counted one group too few.', hi: 'एक समूह कम गिना।' },
    groupExtra: { en: 'Counted one group too many.', hi: 'एक समूह अधिक गिना।' },
    tableBefore: {
      en: 'Used the times table before the right one.',
      hi: 'सही पहाड़े से पहले वाला पहाड़ा पढ़ा।',
    },
    tableAfter: {
      en: 'Used the times table after the right one.',
      hi: 'सही पहाड़े के बाद वाला पहाड़ा पढ़ा।',
    },
    beadExtra: { en: 'Counted one bead twice.', hi: 'एक मोती दो बार गिन लिया।' },
    oneGroup: { en: 'Counted only one group.', hi: 'केवल एक समूह गिना।' },
  },
  ask: ({ rakhis, beads }) => {
    const counting = wholeNumbers(1, rakhis)
      .map((count) => count * beads)
      .join(', ');
    return {
      stem: {
        en: `One rakhi needs ${beads} beads. How many beads do ${rakhis} rakhis need?`,
        hi: `एक राखी में ${beads} मोती लगते हैं। ${rakhis} राखियों में कितने मोती लगेंगे?`,
      },
      key: rakhis * beads,
      wrong: {
        added: rakhis + beads,
        groupShort: (rakhis - 1) * beads,
        groupExtra: (rakhis + 1) * beads,
        tableBefore: rakhis * (beads - 1),
        tableAfter: rakhis * (beads + 1),
        beadExtra: rakhis * beads + 1,
        oneGroup: beads,
      },
      steps: [
        {
          en: `Count ${rakhis} groups of ${beads}: ${counting}.`,
          hi: `${beads}-${beads} के ${rakhis} समूह गिनिए: ${counting}।`,
        },
        `${rakhis} × ${beads} = ${rakhis * beads}`,
      ],
    };
  },
  isRight: (total, { rakhis, beads }) => total === sum(wholeNumbers(1, rakhis).map(() => beads)),
  flashcard: {
    front: { en: 'What is a quick way to add equal groups?', hi: 'बराबर समूहों को जल्दी कैसे जोड़ते हैं?' },
    back: {
      en: 'Multiply: number of groups × number in each group.',
      hi: 'गुणा करके: समूहों की संख्या × एक समूह की वस्तुएँ।',
    },
  },
});

export const shareLaddoosOnPlates = template({
  id: 'share-laddoos-on-plates',
  topicId: 'maths-3-division',
  values: { plates: range(2, 10), laddoos: range(6, 100) },
  when: ({ plates, laddoos }) =>
    laddoos % plates === 0 && laddoos > plates && laddoos <= plates * 10,
  difficulty: ({ laddoos }) => difficultyBySize(laddoos, { medium: 19, hard: 41 }),
  mistakes: {
    subtracted: { en: 'Subtracted instead of sharing.', hi: 'बाँटने के बजाय घटा दिया।' },
    added: { en: 'Added instead of sharing.', hi: 'बाँटने के बजाय जोड़ दिया।' },
    gaveThePlates: { en: 'Gave the number of plates.', hi: 'थालियों की संख्या बता दी।' },
    roundShort: { en: 'Stopped sharing one round too soon.', hi: 'बाँटना एक बारी पहले ही रोक दिया।' },
    roundExtra: {
      en: 'Counted one round of sharing too many.',
      hi: 'बाँटने की एक बारी अधिक गिन ली।',
    },
    oneRound: { en: 'Put one on each plate and stopped.', hi: 'हर थाली में एक लड्डू रखकर रुक गए।' },
  },
  ask: ({ plates, laddoos }) => {
    const each = laddoos / plates;
    return {
      stem: {
        en: `${laddoos} laddoos are put equally on ${plates} plates. How many are on each plate?`,
        hi: `${laddoos} लड्डू ${plates} थालियों में बराबर-बराबर रखे गए। हर थाली में कितने लड्डू हैं?`,
      },
      key: each,
      wrong: {
        subtracted: laddoos - plates,
        added: laddoos + plates,
        gaveThePlates: plates,
        roundShort: each - 1,
        roundExtra: each + 1,
        oneRound: 1,
      },
      steps: [
        {
          en: `Find ${laddoos} in the table of ${plates}: ${plates} × ${each} = ${laddoos}.`,
          hi: `${plates} के पहाड़े में ${laddoos} खोजिए: ${plates} × ${each} = ${laddoos}।`,
        },
        `${laddoos} ÷ ${plates} = ${each}`,
      ],
    };
  },
  isRight: (each, { plates, laddoos }) => each * plates === laddoos,
  flashcard: {
    front: { en: 'How do you find one equal share?', hi: 'बराबर बाँटने पर एक हिस्सा कैसे निकालते हैं?' },
    back: {
      en: 'Divide the total by the number of shares.',
      hi: 'कुल संख्या को हिस्सों की संख्या से भाग देकर।',
    },
  },
});
