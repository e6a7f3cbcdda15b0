import { numberedPictures, pictureRows } from '../../figures/picture-rows';
import { type Solid, solid } from '../../figures/solids';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { inCycle, mixture } from '../../maths/collections';
import { countAloud, SORTING_SLIPS, sortingSlips } from '../../maths/counting';
import {
  EVERYDAY_THINGS,
  type EverydayThing,
  isExampleOf,
  SOLID_LOOKS,
  SOLID_MIX_UPS,
} from '../../maths/everyday-solids';

const PICTURED: Solid[] = ['cuboid', 'sphere', 'cone', 'cylinder'];

function picturesFor(thing: EverydayThing): Solid[] {
  return PICTURED.map((_kind, index) => inCycle(PICTURED, index + EVERYDAY_THINGS.indexOf(thing)));
}

export const matchThingToShape = template({
  id: 'match-a-thing-to-its-shape',
  topicId: 'maths-1-long-and-round',
  values: { thing: EVERYDAY_THINGS },
  when: ({ thing }) => PICTURED.includes(thing.solid),
  difficulty: ({ thing }) =>
    thing.solid === 'sphere' || thing.solid === 'cuboid' ? 'easy' : 'medium',
  mistakes: SOLID_MIX_UPS,
  ask: ({ thing }) => {
    const pictures = picturesFor(thing);
    const numberOf = (kind: Solid): number => pictures.indexOf(kind) + 1;
    const key = numberOf(thing.solid);
    return {
      stem: { en: `Which shape is like ${thing.en}?`, hi: `कौन-सा आकार ${thing.hi} जैसा है?` },
      figure: numberedPictures(pictures, (kind, centre) => solid(kind, centre, 70)),
      key,
      wrong: {
        cuboid: numberOf('cuboid'),
        cylinder: numberOf('cylinder'),
        cone: numberOf('cone'),
        sphere: numberOf('sphere'),
      },
      steps: [
        { en: `Think of the shape of ${thing.en}.`, hi: `${thing.hi} का आकार सोचो।` },
        SOLID_LOOKS[thing.solid],
        { en: `Shape ${key} is like that.`, hi: `आकार ${key} ऐसा ही है।` },
      ],
    };
  },
  show: (number) => ({ en: `Shape ${number}`, hi: `आकार ${number}` }),
  isRight: (number, { thing }) => isExampleOf(inCycle(picturesFor(thing), number - 1), thing),
  flashcard: {
    front: { en: 'Name a thing that is round all over.', hi: 'ऐसी चीज़ बताओ जो हर ओर से गोल हो।' },
    back: { en: 'A ball', hi: 'गेंद' },
  },
});

const MOVERS = ['sphere', 'cuboid', 'cylinder'] as const;
const MOVES = ['roll', 'slide', 'both'] as const;
const MOVE_STEMS = {
  roll: { en: 'How many of these can roll?', hi: 'इनमें से कितनी चीज़ें लुढ़क सकती हैं?' },
  slide: {
    en: 'How many of these can slide on a flat side?',
    hi: 'इनमें से कितनी चीज़ें अपने सपाट भाग पर सरक सकती हैं?',
  },
  both: {
    en: 'How many of these can roll and also slide on a flat side?',
    hi: 'इनमें से कितनी चीज़ें लुढ़क भी सकती हैं और अपने सपाट भाग पर सरक भी सकती हैं?',
  },
};
const MOVE_RULES = {
  roll: {
    en: 'Ball shapes and drum shapes roll. Boxes do not.',
    hi: 'गेंद और ड्रम जैसे आकार लुढ़कते हैं, डिब्बे नहीं।',
  },
  slide: {
    en: 'Boxes and drum shapes have flat sides. Balls do not.',
    hi: 'डिब्बे और ड्रम में सपाट भाग होते हैं, गेंद में नहीं।',
  },
  both: {
    en: 'Only the drum shape has a round side and a flat side.',
    hi: 'केवल ड्रम जैसे आकार में गोल और सपाट दोनों भाग हैं।',
  },
};
const SURFACES = { sphere: ['round'], cuboid: ['flat'], cylinder: ['round', 'flat'] };
const SURFACES_NEEDED = { roll: ['round'], slide: ['flat'], both: ['round', 'flat'] };

export const countRollersAndSliders = template({
  id: 'count-things-that-roll-or-slide',
  topicId: 'maths-1-roll-and-slide',
  values: { sphere: range(1, 3), cuboid: range(1, 3), cylinder: range(1, 3), move: MOVES },
  difficulty: ({ sphere, cuboid, cylinder, move }) =>
    move === 'both' ? 'hard' : difficultyBySize(sphere + cuboid + cylinder, { medium: 6, hard: 9 }),
  mistakes: SORTING_SLIPS,
  ask: ({ move, ...counts }) => {
    const things = mixture(MOVERS, counts);
    const key = counts.cylinder + { roll: counts.sphere, slide: counts.cuboid, both: 0 }[move];
    return {
      stem: MOVE_STEMS[move],
      figure: pictureRows(things, (kind, centre) => solid(kind, centre, 56)),
      key,
      wrong: sortingSlips(key, things.length),
      steps: [
        MOVE_RULES[move],
        {
          en: `Count the ones that can: ${countAloud(1, key)}.`,
          hi: `ऐसी चीज़ें गिनो: ${countAloud(1, key)}।`,
        },
      ],
    };
  },
  // Tries each thing in turn for the surfaces that the move needs.
  isRight: (count, { move, ...counts }) =>
    count ===
    mixture(MOVERS, counts).filter((kind) =>
      SURFACES_NEEDED[move].every((surface) => SURFACES[kind].includes(surface)),
    ).length,
  flashcard: {
    front: { en: 'What rolls? What slides?', hi: 'क्या लुढ़कता है? क्या सरकता है?' },
    back: { en: 'Round things roll. Flat things slide.', hi: 'गोल चीज़ें लुढ़कती हैं। सपाट चीज़ें सरकती हैं।' },
  },
});
