import { counterRows, equalGroups } from '../../figures/counters';
import { shadedIn } from '../../figures/inspect';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { copies } from '../../maths/collections';
import { countAloud, GROUP_SLIPS, groupSlips, hopsBetween } from '../../maths/counting';

export const countEqualPlates = template({
  id: 'count-laddoos-on-equal-plates',
  topicId: 'maths-1-equal-groups',
  values: { groups: range(2, 6), each: range(2, 10) },
  when: ({ groups, each }) => groups * each <= 30,
  difficulty: ({ groups, each }) => difficultyBySize(groups * each, { medium: 11, hard: 21 }),
  mistakes: GROUP_SLIPS,
  ask: ({ groups, each }) => ({
    stem: {
      en: `Each plate has ${each} laddoos. How many in all?`,
      hi: `हर थाली में ${each} लड्डू हैं। कुल कितने लड्डू हैं?`,
    },
    figure: equalGroups(groups, each),
    key: groups * each,
    wrong: groupSlips(groups, each),
    steps: [
      {
        en: `There are ${groups} plates of ${each}.`,
        hi: `${each}-${each} लड्डुओं की ${groups} थालियाँ हैं।`,
      },
      `${copies(groups, each).join(' + ')} = ${groups * each}`,
    ],
  }),
  isRight: (total, { groups, each }) => total === shadedIn(equalGroups(groups, each)).length,
  flashcard: {
    front: { en: 'What are equal groups?', hi: 'बराबर समूह क्या होते हैं?' },
    back: { en: 'Groups with the same number in each', hi: 'ऐसे समूह जिनमें बराबर-बराबर चीज़ें हों' },
  },
});

export const addAgainAndAgain = template({
  id: 'add-the-same-number-many-times',
  topicId: 'maths-1-repeated-addition',
  values: { times: range(2, 5), number: range(2, 10) },
  when: ({ times, number }) => times * number <= 40 || number === 10,
  difficulty: ({ times, number }) => difficultyBySize(times * number, { medium: 11, hard: 21 }),
  mistakes: GROUP_SLIPS,
  ask: ({ times, number }) => {
    const key = times * number;
    const written = copies(times, number).join(' + ');
    const said = countAloud(number, key, number);
    return {
      stem: {
        en: `${times} times ${number} is ${written}. How much is that?`,
        hi: `${times} बार ${number} यानी ${written}। यह कितना हुआ?`,
      },
      figure: counterRows(key, number),
      key,
      wrong: groupSlips(times, number),
      steps: [
        {
          en: `Add ${number} for each row: ${said}.`,
          hi: `हर पंक्ति के ${number} जोड़ते जाओ: ${said}।`,
        },
        `${written} = ${key}`,
      ],
    };
  },
  isRight: (total, { times, number }) => hopsBetween(0, total, number) === times,
  flashcard: {
    front: { en: 'What does “3 times 2” mean?', hi: '“3 बार 2” का क्या मतलब है?' },
    back: '2 + 2 + 2',
  },
});
