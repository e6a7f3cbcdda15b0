import type { Figure } from '@clicker/core/rows/figure';
import type { Bilingual, TemplateLanguage } from '../../bilingual';
import { ray } from '../../figures/angle';
import { circle, label } from '../../figures/shapes';
import { squareGrid } from '../../figures/square-grid';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { sum, wholeNumbers } from '../../maths/numbers';

const NORTH = { en: 'north', hi: 'उत्तर' };
const EAST = { en: 'east', hi: 'पूर्व' };
const SOUTH = { en: 'south', hi: 'दक्षिण' };
const WEST = { en: 'west', hi: 'पश्चिम' };
const CLOCKWISE = [NORTH, EAST, SOUTH, WEST];

const ON_THE_LEFT_OF = new Map([
  [NORTH, WEST],
  [WEST, SOUTH],
  [SOUTH, EAST],
  [EAST, NORTH],
]);

const RIGHT = { quarters: 1, en: 'right', hi: 'दाएँ' };
const LEFT = { quarters: -1, en: 'left', hi: 'बाएँ' };
const ONE_TURN = [[RIGHT], [LEFT]];
const TWO_TURNS = ONE_TURN.flatMap((turns) => [
  [...turns, RIGHT],
  [...turns, LEFT],
]);
const THREE_TURNS = TWO_TURNS.flatMap((turns) => [
  [...turns, RIGHT],
  [...turns, LEFT],
]);

function afterTurning(start: Bilingual, quarters: number): Bilingual {
  return CLOCKWISE.at((CLOCKWISE.indexOf(start) + quarters) % 4) ?? start;
}

export const directionAfterStreetTurns = template({
  id: 'direction-after-street-turns',
  topicId: 'maths-5-directions',
  values: { start: CLOCKWISE, turns: [...ONE_TURN, ...TWO_TURNS, ...THREE_TURNS] },
  difficulty: ({ turns }) => (turns.length < 3 ? 'easy' : 'hard'),
  mistakes: {
    swappedSides: {
      en: 'Mixed up left and right at one turn.',
      hi: 'एक मोड़ पर दाएँ और बाएँ में उलझ गए।',
    },
    missedLastTurn: { en: 'Missed a turn.', hi: 'एक मोड़ छोड़ दिया।' },
    turnedTwice: {
      en: 'Made a half turn in place of a quarter turn.',
      hi: 'एक-चौथाई चक्कर की जगह आधा चक्कर घूम गए।',
    },
  },
  ask: ({ start, turns }) => {
    const quarters = turns.map((turn) => turn.quarters);
    const total = sum(quarters);
    const last = quarters.at(-1) ?? 0;
    const english = turns.map(({ en }) => en).join(', then ');
    const hindi = turns.map(({ hi }) => hi).join(', फिर ');
    return {
      stem: {
        en: `Ravi is walking ${start.en} where streets meet at right angles. He turns ${english}. Which way is he walking now?`,
        hi: `सड़कें समकोण पर मिलती हैं। रवि ${start.hi} की ओर जा रहा है। वह ${hindi} मुड़ता है। अब वह किस दिशा में जा रहा है?`,
      },
      key: afterTurning(start, total),
      wrong: {
        swappedSides: afterTurning(start, total - 2 * last),
        missedLastTurn: afterTurning(start, total - last),
        turnedTwice: afterTurning(start, total + last),
      },
      steps: [
        { en: `At first he faces ${start.en}.`, hi: `शुरू में उसका मुँह ${start.hi} की ओर है।` },
        ...turns.map((turn, index) => {
          const facing = afterTurning(start, sum(quarters.slice(0, index + 1)));
          return {
            en: `He turns ${turn.en} and faces ${facing.en}.`,
            hi: `${turn.hi} मुड़ने पर मुँह ${facing.hi} की ओर होता है।`,
          };
        }),
      ],
    };
  },
  // Follows a table of what lies to the left. A right turn is three left turns.
  isRight: (option, { start, turns }) => {
    const leftTurns = turns.flatMap((turn) => (turn === LEFT ? [LEFT] : [LEFT, LEFT, LEFT]));
    return option === leftTurns.reduce((facing) => ON_THE_LEFT_OF.get(facing) ?? facing, start);
  },
  flashcard: {
    front: {
      en: 'Start facing north and keep turning right. Which ways do you face?',
      hi: 'उत्तर से शुरू करके दाएँ मुड़ते जाएँ तो दिशाएँ किस क्रम में आती हैं?',
    },
    back: { en: 'North, east, south, west', hi: 'उत्तर, पूर्व, दक्षिण, पश्चिम' },
  },
});

const MAP_SIZE = 8;

function units(count: number): string {
  return count === 1 ? '1 unit' : `${count} units`;
}

function streetMap(across: number, up: number, language: TemplateLanguage): Figure {
  const { at, figure } = squareGrid(MAP_SIZE, MAP_SIZE);
  return figure([
    ...wholeNumbers(0, MAP_SIZE).flatMap((mark) => [
      label(at(mark, MAP_SIZE + 0.45), mark, 13),
      label(at(-0.5, MAP_SIZE - mark), mark, 13),
    ]),
    circle(at(across, MAP_SIZE - up), 6, { fill: 'accent' }),
    ...ray([292, 80], 40, 90),
    label([292, 26], NORTH[language], 14),
  ]);
}

export const moveOnGridMap = template({
  id: 'move-on-grid-map',
  topicId: 'maths-5-grid-maps',
  values: { across: range(1, 7), up: range(1, 7), east: range(-5, 5), north: range(-5, 5) },
  // The two numbers of the start differ, so that the dot shows which of them comes first.
  when: ({ across, up, east, north }) =>
    across !== up &&
    east !== 0 &&
    north !== 0 &&
    [across + east, up + north].every((end) => end >= 0 && end <= MAP_SIZE),
  difficulty: ({ east, north }) => (east < 0 && north < 0 ? 'hard' : 'medium'),
  mistakes: {
    swappedEastWest: { en: 'Mixed up east and west.', hi: 'पूर्व और पश्चिम में उलझ गए।' },
    swappedNorthSouth: { en: 'Mixed up north and south.', hi: 'उत्तर और दक्षिण में उलझ गए।' },
    onlyFirstMove: { en: 'Made only the first move.', hi: 'केवल पहली चाल चली।' },
    onlySecondMove: { en: 'Made only the second move.', hi: 'केवल दूसरी चाल चली।' },
    countedTheStart: {
      en: 'Counted the starting point as a step in each move.',
      hi: 'हर चाल में शुरू के बिंदु को भी एक कदम गिन लिया।',
    },
  },
  ask: ({ across, up, east, north }) => {
    const [first, second] = [east > 0 ? EAST : WEST, north > 0 ? NORTH : SOUTH];
    const [sideways, upright] = [Math.abs(east), Math.abs(north)];
    const [x, y] = [across + east, up + north];
    return {
      stem: {
        en: `A deer is at (${across}, ${up}) on the map. It moves ${units(sideways)} ${first.en}, then ${units(upright)} ${second.en}. Where is it now?`,
        hi: `मानचित्र पर एक हिरण (${across}, ${up}) पर है। वह ${sideways} इकाई ${first.hi}, फिर ${upright} इकाई ${second.hi} की ओर जाता है। अब वह कहाँ है?`,
      },
      figure: (language: TemplateLanguage) => streetMap(across, up, language),
      key: [x, y],
      wrong: {
        swappedEastWest: [across - east, y],
        swappedNorthSouth: [x, up - north],
        onlyFirstMove: [x, up],
        onlySecondMove: [across, y],
        countedTheStart: [x - Math.sign(east), y - Math.sign(north)],
      },
      steps: [
        {
          en: `Going ${sideways} ${first.en} changes the first number from ${across} to ${x}.`,
          hi: `${sideways} इकाई ${first.hi} जाने पर पहली संख्या ${across} से ${x} हो जाती है।`,
        },
        {
          en: `Going ${upright} ${second.en} changes the second number from ${up} to ${y}.`,
          hi: `${upright} इकाई ${second.hi} जाने पर दूसरी संख्या ${up} से ${y} हो जाती है।`,
        },
      ],
    };
  },
  show: (point) => `(${point.join(', ')})`,
  // Walks back from the option.
  isRight: ([x = 0, y = 0], { across, up, east, north }) => x - east === across && y - north === up,
  flashcard: {
    front: {
      en: 'What does (2, 5) mean on a grid map?',
      hi: 'ग्रिड वाले मानचित्र पर (2, 5) का क्या अर्थ है?',
    },
    back: { en: 'From 0, go 2 across and then 5 up.', hi: '0 से 2 दाईं ओर, फिर 5 ऊपर।' },
  },
});
