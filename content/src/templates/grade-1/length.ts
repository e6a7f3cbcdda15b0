import { extentOf, shadedIn } from '../../figures/inspect';
import { BLOCK_WIDTH, BLOCKS_IN_ROW, numberedStrips, stripOnBlocks } from '../../figures/strips';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { mixedUp, selections } from '../../maths/collections';
import {
  COMPARING_SLIPS,
  comparingSlips,
  countAloud,
  SORTING_SLIPS,
  sortingSlips,
} from '../../maths/counting';

export const longestOrShortest = template({
  id: 'longest-or-shortest-ribbon',
  topicId: 'maths-1-comparing-length',
  values: { rising: selections([2, 4, 5, 7, 9, 10, 12], 4), asksLongest: [true, false] },
  difficulty: ({ rising, asksLongest }) => {
    const [shorter = 0, longer = 0] = asksLongest ? rising.slice(2) : rising;
    return longer - shorter > 1 ? 'easy' : 'medium';
  },
  mistakes: COMPARING_SLIPS,
  ask: ({ rising, asksLongest }) => {
    const drawn = mixedUp(rising);
    const shortestFirst = rising.map((length) => drawn.indexOf(length) + 1);
    const ranked = asksLongest ? [...shortestFirst].reverse() : shortestFirst;
    const [key = 0] = ranked;
    const size = asksLongest ? { en: 'longest', hi: 'लंबा' } : { en: 'shortest', hi: 'छोटा' };
    return {
      stem: { en: `Which ribbon is the ${size.en}?`, hi: `कौन-सा रिबन सबसे ${size.hi} है?` },
      figure: numberedStrips(drawn),
      key,
      wrong: comparingSlips(ranked),
      steps: [
        {
          en: 'They all start together. See where each ends.',
          hi: 'सब एक सीध से शुरू होते हैं। देखो कौन कहाँ खत्म होता है।',
        },
        { en: `Ribbon ${key} is the ${size.en}.`, hi: `रिबन ${key} सबसे ${size.hi} है।` },
      ],
    };
  },
  show: (number) => ({ en: `Ribbon ${number}`, hi: `रिबन ${number}` }),
  // Measures the drawn ribbons.
  isRight: (number, { rising, asksLongest }) => {
    const widths = shadedIn(numberedStrips(mixedUp(rising))).map((strip) => extentOf(strip).width);
    return widths[number - 1] === (asksLongest ? Math.max(...widths) : Math.min(...widths));
  },
  flashcard: {
    front: { en: 'How do we see which thing is longer?', hi: 'कैसे देखें कि कौन-सी चीज़ लंबी है?' },
    back: {
      en: 'Line them up at one end. Look at the other end.',
      hi: 'उनका एक सिरा मिलाओ। फिर दूसरा सिरा देखो।',
    },
  },
});

export const measureInBlocks = template({
  id: 'measure-a-ribbon-in-blocks',
  topicId: 'maths-1-measuring-length',
  values: { length: range(2, 10), start: range(0, 3) },
  when: ({ length, start }) => start + length <= BLOCKS_IN_ROW,
  difficulty: ({ length, start }) => {
    if (start === 0) return 'easy';
    return length <= 5 ? 'medium' : 'hard';
  },
  mistakes: {
    countedFromFirst: {
      en: 'Also counted the blocks before the ribbon starts.',
      hi: 'रिबन शुरू होने से पहले के गुटके भी गिन लिए।',
    },
    ...SORTING_SLIPS,
    countedAll: { en: 'Counted all the blocks.', hi: 'सारे गुटके गिन लिए।' },
    countedTheRest: {
      en: 'Counted the blocks that are not under the ribbon.',
      hi: 'वे गुटके गिने जो रिबन के नीचे नहीं हैं।',
    },
  },
  ask: ({ length, start }) => ({
    stem: { en: 'How many blocks long is the ribbon?', hi: 'रिबन कितने गुटकों जितना लंबा है?' },
    figure: stripOnBlocks(length, start),
    key: length,
    wrong: {
      countedFromFirst: start > 0 ? start + length : null,
      ...sortingSlips(length, BLOCKS_IN_ROW),
    },
    steps: [
      { en: 'Look only at the blocks under the ribbon.', hi: 'केवल रिबन के नीचे वाले गुटके देखो।' },
      { en: `Count: ${countAloud(1, length)}.`, hi: `गिनो: ${countAloud(1, length)}।` },
    ],
  }),
  isRight: (blocks, { length, start }) =>
    shadedIn(stripOnBlocks(length, start)).some(
      (strip) => extentOf(strip).width === blocks * BLOCK_WIDTH,
    ),
  flashcard: {
    front: { en: 'How do we measure with blocks?', hi: 'गुटकों से कैसे मापते हैं?' },
    back: {
      en: 'Lay them from end to end with no gaps. Count them.',
      hi: 'एक सिरे से दूसरे सिरे तक सटाकर रखो। फिर गिनो।',
    },
  },
});
