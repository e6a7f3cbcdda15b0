import type { Figure } from '@clicker/core/rows/figure';
import { label, rectangle } from '../../figures/shapes';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

const CELL = 44;
const ENTRY = range(11, 99);

function rowOfCells(numbers: number[]): Figure {
  const shapes = numbers.flatMap((number, index) => [
    rectangle([6 + index * CELL, 4], CELL, CELL),
    label([6 + (index + 0.5) * CELL, 4 + CELL / 2], number),
  ]);
  return { height: CELL + 8, shapes };
}

export const countSupercells = template({
  id: 'count-supercells',
  topicId: 'maths-6-comparing-neighbours',
  values: { a: ENTRY, b: ENTRY, c: ENTRY, d: ENTRY, e: ENTRY, f: ENTRY, g: ENTRY },
  when: (cells) => new Set(Object.values(cells)).size === 7,
  difficulty: ({ a, b, f, g }) => (a > b || g > f ? 'medium' : 'easy'),
  mistakes: {
    onlyGreatest: {
      en: 'Counted only the greatest number in the row.',
      hi: 'केवल पंक्ति की सबसे बड़ी संख्या गिनी।',
    },
    skippedEnds: {
      en: 'Forgot that a cell at an end can be a supercell.',
      hi: 'भूल गए कि किनारे का खाना भी महाकोष्ठ हो सकता है।',
    },
    oneNeighbour: {
      en: 'Counted every number that is greater than at least one neighbour.',
      hi: 'हर वह संख्या गिन ली जो किसी एक पड़ोसी से भी बड़ी है।',
    },
    countedOthers: {
      en: 'Counted the cells that are not supercells.',
      hi: 'वे खाने गिने जो महाकोष्ठ नहीं हैं।',
    },
    missedOne: { en: 'Missed one supercell.', hi: 'एक महाकोष्ठ छोड़ दिया।' },
    oneTwice: { en: 'Counted one supercell twice.', hi: 'एक महाकोष्ठ दो बार गिन लिया।' },
  },
  ask: (cells) => {
    const row = Object.values(cells);
    const neighbours = (index: number): number[] =>
      row.filter((_number, other) => Math.abs(other - index) === 1);
    const supercells = row.filter((number, index) => number > Math.max(...neighbours(index)));
    const count = supercells.length;
    return {
      stem: {
        en: 'A supercell holds a number greater than that in every cell next to it. How many supercells are in this row?',
        hi: 'महाकोष्ठ वह खाना है जिसकी संख्या अपने हर पड़ोसी खाने की संख्या से बड़ी हो। इस पंक्ति में कितने महाकोष्ठ हैं?',
      },
      figure: rowOfCells(row),
      key: count,
      wrong: {
        onlyGreatest: 1,
        skippedEnds: supercells.filter((number) => number !== cells.a && number !== cells.g).length,
        oneNeighbour: row.filter((number, index) => number > Math.min(...neighbours(index))).length,
        countedOthers: row.length - count,
        missedOne: count - 1,
        oneTwice: count + 1,
      },
      steps: [
        {
          en: 'Compare each number with its neighbours. An end cell has only one.',
          hi: 'हर संख्या की तुलना उसके पड़ोसियों से कीजिए। किनारे के खाने का एक ही पड़ोसी है।',
        },
        {
          en: `Greater than every neighbour: ${supercells.join(', ')}. That makes ${count}.`,
          hi: `हर पड़ोसी से बड़ी: ${supercells.join(', ')}। कुल ${count}।`,
        },
      ],
    };
  },
  // Writes the row as ups and downs, and counts the peaks.
  isRight: (option, cells) => {
    const row = Object.values(cells);
    const path = [...row, 0].map((number, index) =>
      number > (row[index - 1] ?? 0) ? 'up' : 'down',
    );
    return option === path.join(' ').match(/up down/g)?.length;
  },
  flashcard: {
    front: { en: 'Can two supercells be side by side?', hi: 'क्या दो महाकोष्ठ पास-पास हो सकते हैं?' },
    back: {
      en: 'No. Each would have to be greater than the other.',
      hi: 'नहीं। तब दोनों को एक-दूसरे से बड़ा होना पड़ेगा।',
    },
  },
});
