import { allDifferent } from '@clicker/core/rows/fields';
import { pictureRows } from '../../figures/picture-rows';
import { solid, SOLID_NAMES, solidFigure } from '../../figures/solids';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { copies, mixture, selections } from '../../maths/collections';
import { countAloud, SORTING_SLIPS, sortingSlips } from '../../maths/counting';
import {
  EVERYDAY_THINGS,
  isExampleOf,
  SOLID_LOOKS,
  SOLID_MIX_UPS,
} from '../../maths/everyday-solids';
import { sum } from '../../maths/numbers';

export const nameSolidOfThing = template({
  id: 'name-the-solid-of-an-everyday-thing',
  topicId: 'maths-2-solid-shapes',
  values: { thing: EVERYDAY_THINGS },
  difficulty: 'easy',
  mistakes: {
    ...SOLID_MIX_UPS,
    cube: { en: 'Took it to have 6 square faces.', hi: 'उसके 6 वर्गाकार फलक मान लिए।' },
  },
  ask: ({ thing }) => {
    const { en, hi } = SOLID_NAMES[thing.solid];
    return {
      stem: {
        en: `What is the shape of ${thing.en} called?`,
        hi: `${thing.hi} के आकार को क्या कहते हैं?`,
      },
      figure: solidFigure(thing.solid),
      key: thing.solid,
      // A cube is a cuboid too, so that is never offered as a wrong name for it.
      wrong: {
        cube: 'cube',
        cuboid: thing.solid === 'cube' ? null : 'cuboid',
        cylinder: 'cylinder',
        cone: 'cone',
        sphere: 'sphere',
      } as const,
      steps: [SOLID_LOOKS[thing.solid], { en: `It is called a ${en}.`, hi: `इसे ${hi} कहते हैं।` }],
    };
  },
  show: (kind) => SOLID_NAMES[kind],
  isRight: (kind, { thing }) => isExampleOf(kind, thing),
  flashcard: {
    front: {
      en: 'Name the shapes of a ball, a drum and a brick.',
      hi: 'गेंद, ड्रम और ईंट के आकारों के नाम बताओ।',
    },
    back: { en: 'Sphere, cylinder, cuboid', hi: 'गोला, बेलन, घनाभ' },
  },
});

const KINDS = ['cube', 'cylinder', 'cone', 'sphere'] as const;

export const countNamedSolids = template({
  id: 'count-the-solids-of-one-name',
  topicId: 'maths-2-solid-shapes',
  values: {
    cube: range(1, 5),
    cylinder: range(1, 5),
    cone: range(1, 5),
    sphere: range(1, 5),
    asked: KINDS,
  },
  when: ({ asked, ...counts }) => counts[asked] > 1 && sum(Object.values(counts)) <= 10,
  difficulty: ({ asked, ...counts }) =>
    difficultyBySize(sum(Object.values(counts)), { medium: 8, hard: 10 }),
  mistakes: SORTING_SLIPS,
  ask: ({ asked, ...counts }) => {
    const things = mixture(KINDS, counts);
    const key = counts[asked];
    const { hi } = SOLID_NAMES[asked];
    return {
      stem: {
        en: `How many ${asked}s are there?`,
        hi: `कितने ${asked === 'sphere' ? 'गोले' : hi} हैं?`,
      },
      figure: pictureRows(things, (kind, centre) => solid(kind, centre, 56)),
      key,
      wrong: sortingSlips(key, things.length),
      steps: [
        { en: `Think of a ${asked}.`, hi: `सोचो, ${hi} कैसा होता है।` },
        SOLID_LOOKS[asked],
        { en: `Count them: ${countAloud(1, key)}.`, hi: `ऐसे आकार गिनो: ${countAloud(1, key)}।` },
      ],
    };
  },
  isRight: (count, { asked, ...counts }) =>
    count === mixture(KINDS, counts).filter((kind) => kind === asked).length,
  flashcard: {
    front: { en: 'How is a cone different from a cylinder?', hi: 'शंकु और बेलन में क्या अंतर है?' },
    back: {
      en: 'A cone has a tip. A cylinder has two flat ends.',
      hi: 'शंकु में नोक होती है। बेलन के दोनों सिरे सपाट होते हैं।',
    },
  },
});

const PARTS = ['faces', 'edges', 'corners'] as const;
const BOX_PARTS = {
  faces: {
    hi: 'फलक',
    count: 6,
    inView: 3,
    atFront: 1,
    where: {
      en: 'Faces: 1 on top, 1 below and 4 around make 6.',
      hi: 'फलक: 1 ऊपर, 1 नीचे और 4 चारों ओर, कुल 6।',
    },
  },
  edges: {
    hi: 'किनारे',
    count: 12,
    inView: 9,
    atFront: 4,
    where: {
      en: 'Edges: 4 on top, 4 below and 4 standing make 12.',
      hi: 'किनारे: 4 ऊपर, 4 नीचे और 4 खड़े, कुल 12।',
    },
  },
  corners: {
    hi: 'कोने',
    count: 8,
    inView: 7,
    atFront: 4,
    where: { en: 'Corners: 4 on top and 4 below make 8.', hi: 'कोने: 4 ऊपर और 4 नीचे, कुल 8।' },
  },
};

/** Each is named by its axis and its end. Two that are not opposite meet at an edge, three at a corner. */
const BOX_FACES = ['x-', 'x+', 'y-', 'y+', 'z-', 'z+'];
const FACES_MEETING = { faces: 1, edges: 2, corners: 3 };

export const countBoxParts = template({
  id: 'faces-edges-or-corners-of-boxes',
  topicId: 'maths-2-faces-edges-corners',
  values: { kind: ['cube', 'cuboid'] as const, part: PARTS, boxes: range(1, 3) },
  difficulty: ({ boxes }) => (boxes === 1 ? 'medium' : 'hard'),
  mistakes: {
    countedFaces: { en: 'Counted the faces instead.', hi: 'इनकी जगह फलक गिन लिए।' },
    countedEdges: { en: 'Counted the edges instead.', hi: 'इनकी जगह किनारे गिन लिए।' },
    countedCorners: { en: 'Counted the corners instead.', hi: 'इनकी जगह कोने गिन लिए।' },
    missedHidden: {
      en: 'Counted only what the picture shows.',
      hi: 'केवल वही गिने जो चित्र में दिखते हैं।',
    },
    countedFront: { en: 'Counted only the front.', hi: 'केवल सामने का भाग गिना।' },
  },
  ask: ({ kind, part, boxes }) => {
    const { hi, count, inView, atFront, where } = BOX_PARTS[part];
    const name = SOLID_NAMES[kind];
    const adding = boxes > 1 ? [`${copies(boxes, count).join(' + ')} = ${boxes * count}`] : [];
    return {
      stem:
        boxes === 1
          ? { en: `How many ${part} does a ${kind} have?`, hi: `एक ${name.hi} के कितने ${hi} होते हैं?` }
          : {
              en: `How many ${part} do these ${boxes} ${kind}s have in all?`,
              hi: `इन ${boxes} ${name.hi}ों के कुल कितने ${hi} हैं?`,
            },
      figure:
        boxes === 1
          ? solidFigure(kind)
          : pictureRows(copies(boxes, kind), (each, centre) => solid(each, centre, 56)),
      key: boxes * count,
      wrong: {
        countedFaces: boxes * 6,
        countedEdges: boxes * 12,
        countedCorners: boxes * 8,
        missedHidden: boxes * inView,
        countedFront: boxes * atFront,
      },
      steps: [{ en: 'Count the hidden ones too.', hi: 'जो छिपे हैं, उन्हें भी गिनो।' }, where, ...adding],
    };
  },
  isRight: (total, { part, boxes }) =>
    total / boxes ===
    selections(BOX_FACES, FACES_MEETING[part]).filter((faces) =>
      allDifferent(faces.map((face) => face.charAt(0))),
    ).length,
  flashcard: {
    front: {
      en: 'How many faces, edges and corners does a cuboid have?',
      hi: 'घनाभ के कितने फलक, किनारे और कोने होते हैं?',
    },
    back: { en: '6 faces, 12 edges, 8 corners', hi: '6 फलक, 12 किनारे, 8 कोने' },
  },
});
