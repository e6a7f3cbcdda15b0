import type { Bilingual } from '../../bilingual';
import { SOLID_NAMES, SOLIDS } from '../../figures/solids';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { counted } from '../../maths/counted';
import {
  EVERYDAY_THINGS,
  isExampleOf,
  SOLID_LOOKS,
  SOLID_MIX_UPS,
} from '../../maths/everyday-solids';

export const matchAThingToItsSolid = template({
  id: 'match-a-thing-to-its-solid',
  topicId: 'maths-3-solid-shapes',
  values: { thing: EVERYDAY_THINGS },
  difficulty: 'easy',
  mistakes: SOLID_MIX_UPS,
  ask: ({ thing: { en, hi, solid } }) => {
    const { cuboid, cylinder, cone, sphere } = SOLID_NAMES;
    const name = SOLID_NAMES[solid];
    return {
      stem: {
        en: `Which solid is most like ${en}?`,
        hi: `कौन-सी ठोस आकृति ${hi} से सबसे अधिक मिलती है?`,
      },
      key: name,
      // A cube is a cuboid too, so the two are never offered together.
      wrong: { cuboid: solid === 'cube' ? null : cuboid, cylinder, cone, sphere },
      steps: [SOLID_LOOKS[solid], { en: `So it is a ${name.en}.`, hi: `इसलिए यह ${name.hi} है।` }],
    };
  },
  // Looks the thing up among the option's own examples.
  isRight: (name, { thing }) =>
    SOLIDS.some((solid) => SOLID_NAMES[solid] === name && isExampleOf(solid, thing)),
  flashcard: {
    front: { en: 'Which solids have a curved face?', hi: 'किन ठोस आकृतियों में घुमावदार सतह होती है?' },
    back: { en: 'The cylinder, the cone and the sphere', hi: 'बेलन, शंकु और गोले में' },
  },
});

const BOX_PARTS = [
  { en: 'faces', hi: 'फलक', each: 6, top: 1, between: 4 },
  { en: 'edges', hi: 'किनारे', each: 12, top: 4, between: 4 },
  { en: 'corners', hi: 'कोने', each: 8, top: 4, between: 0 },
];

function boxesStem(cubes: number, cuboids: number, part: Bilingual): Bilingual {
  if (cubes + cuboids === 1) {
    const name = cubes === 1 ? SOLID_NAMES.cube : SOLID_NAMES.cuboid;
    return {
      en: `How many ${part.en} does a ${name.en} have?`,
      hi: `एक ${name.hi} के कितने ${part.hi} होते हैं?`,
    };
  }

  const kinds = [
    { count: cubes, en: counted(cubes, 'cube', 'cubes'), hi: `${cubes} घन` },
    { count: cuboids, en: counted(cuboids, 'cuboid', 'cuboids'), hi: `${cuboids} घनाभ` },
  ].filter(({ count }) => count > 0);
  const en = kinds.map((kind) => kind.en).join(' and ');
  const hi = kinds.map((kind) => kind.hi).join(' और ');

  return {
    en: `${en} are kept apart. How many ${part.en} do they have in all?`,
    hi: `${hi} अलग-अलग रखे हैं। उनके कुल कितने ${part.hi} हैं?`,
  };
}

export const countPartsOfBoxes = template({
  id: 'count-parts-of-cubes-and-cuboids',
  topicId: 'maths-3-faces-edges-corners',
  values: { cubes: range(0, 4), cuboids: range(0, 4), part: BOX_PARTS },
  when: ({ cubes, cuboids }) => cubes + cuboids >= 1 && cubes + cuboids <= 5,
  difficulty: ({ cubes, cuboids }) => difficultyBySize(cubes + cuboids, { medium: 2, hard: 4 }),
  mistakes: {
    countedFaces: { en: 'Counted the faces instead.', hi: 'जो पूछा था उसकी जगह फलक गिने।' },
    countedEdges: { en: 'Counted the edges instead.', hi: 'जो पूछा था उसकी जगह किनारे गिने।' },
    countedCorners: { en: 'Counted the corners instead.', hi: 'जो पूछा था उसकी जगह कोने गिने।' },
    tookAsFlat: {
      en: 'Counted 4 for a solid, as for a flat square.',
      hi: 'सपाट वर्ग की तरह ठोस के भी 4 ही गिने।',
    },
    missedBottom: { en: 'Left out the bottom.', hi: 'नीचे का हिस्सा गिनना भूल गए।' },
    topTwice: { en: 'Counted the top twice.', hi: 'ऊपर का हिस्सा दो बार गिन लिया।' },
    missedSolid: { en: 'Left out one of the solids.', hi: 'एक ठोस छोड़ दिया।' },
    solidTwice: { en: 'Counted one solid twice.', hi: 'एक ठोस दो बार गिन लिया।' },
    missedHidden: { en: 'Missed one at the back.', hi: 'पीछे की ओर का एक गिनना भूल गए।' },
  },
  ask: ({ cubes, cuboids, part }) => {
    const boxes = cubes + cuboids;
    return {
      stem: boxesStem(cubes, cuboids, part),
      key: boxes * part.each,
      wrong: {
        countedFaces: boxes * 6,
        countedEdges: boxes * 12,
        countedCorners: boxes * 8,
        tookAsFlat: boxes * 4,
        missedBottom: boxes * (part.each - part.top),
        topTwice: boxes * (part.each + part.top),
        missedSolid: boxes > 1 ? (boxes - 1) * part.each : null,
        solidTwice: boxes > 1 ? (boxes + 1) * part.each : null,
        missedHidden: boxes * part.each - 1,
      },
      steps: [
        {
          en: `Every cube or cuboid has ${part.each} ${part.en}.`,
          hi: `हर घन या घनाभ के ${part.each} ${part.hi} होते हैं।`,
        },
        `${boxes} × ${part.each} = ${boxes * part.each}`,
      ],
    };
  },
  // Counts one box by its top, its bottom and what lies between.
  isRight: (total, { cubes, cuboids, part }) =>
    total / (cubes + cuboids) === 2 * part.top + part.between,
  flashcard: {
    front: {
      en: 'How many faces, edges and corners does a cube have?',
      hi: 'घन के कितने फलक, किनारे और कोने होते हैं?',
    },
    back: { en: '6 faces, 12 edges and 8 corners', hi: '6 फलक, 12 किनारे और 8 कोने' },
  },
});
