import type { Figure } from '@clicker/core/rows/figure';
import { arc, label, line } from '../../figures/shapes';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { wholeNumbers } from '../../maths/numbers';

function wave(halves: number): Figure {
  const radius = 130 / halves;
  const level = radius + 10;
  const curves = wholeNumbers(0, halves - 1).map((index) =>
    line(arc([30 + (2 * index + 1) * radius, level], radius, 0, index % 2 === 0 ? 180 : -180), {
      stroke: 'accent',
    }),
  );
  return {
    height: Math.ceil(2 * level),
    shapes: [
      line([
        [30, level],
        [290, level],
      ]),
      ...curves,
      label([16, level], 'A'),
      label([304, level], 'B'),
    ],
  };
}

export const compassOpeningForWave = template({
  id: 'compass-opening-for-wave',
  topicId: 'maths-6-circles-with-compass',
  values: { halves: range(2, 6), length: range(4, 30) },
  when: ({ halves, length }) =>
    length % halves === 0 && length >= 2 * halves && length <= 12 * halves,
  difficulty: ({ halves, length }) => (length % (2 * halves) === 0 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    gaveWidth: {
      en: 'Gave the width of a half circle, not its radius.',
      hi: 'त्रिज्या के बजाय अर्धवृत्त की चौड़ाई बता दी।',
    },
    halvedLine: {
      en: 'Halved AB, as if there were one half circle.',
      hi: 'AB को आधा किया, मानो एक ही अर्धवृत्त हो।',
    },
    doubled: {
      en: 'Doubled the width of a half circle instead of halving it.',
      hi: 'अर्धवृत्त की चौड़ाई को आधा करने के बजाय दोगुना कर दिया।',
    },
    wholeLine: {
      en: 'Opened the compass to the whole of AB.',
      hi: 'परकार को पूरे AB जितना खोल दिया।',
    },
    halvedTwice: {
      en: 'Found the radius, and then halved it again.',
      hi: 'त्रिज्या निकालकर उसे फिर आधा कर दिया।',
    },
    countedPoints: {
      en: 'Divided by the number of points where the wave meets AB.',
      hi: 'लहर जितने बिंदुओं पर AB से मिलती है, उस संख्या से भाग दिया।',
    },
  },
  ask: ({ halves, length }) => {
    const width = length / halves;
    const radius = width / 2;
    return {
      stem: {
        en: `This wave has ${halves} identical half circles, and AB = ${length} cm. To what radius should the compass be opened?`,
        hi: `इस लहर में ${halves} एक जैसे अर्धवृत्त हैं और AB = ${length} सेमी है। परकार में कितनी त्रिज्या लेनी होगी?`,
      },
      figure: wave(halves),
      key: radius,
      wrong: {
        gaveWidth: width,
        halvedLine: length / 2,
        wholeLine: length,
        doubled: width * 2,
        halvedTwice: Number.isInteger(radius) ? radius / 2 : null,
        countedPoints: length % (halves + 1) === 0 ? length / (halves + 1) / 2 : null,
      },
      steps: [
        {
          en: `Each half circle is ${length} ÷ ${halves} = ${width} cm wide.`,
          hi: `हर अर्धवृत्त ${length} ÷ ${halves} = ${width} सेमी चौड़ा है।`,
        },
        {
          en: `Its centre is in the middle, so the radius is ${width} ÷ 2 = ${radius} cm.`,
          hi: `उसका केंद्र बीच में है, इसलिए त्रिज्या ${width} ÷ 2 = ${radius} सेमी है।`,
        },
      ],
    };
  },
  show: (radius) => ({ en: `${radius} cm`, hi: `${radius} सेमी` }),
  isRight: (option, { halves, length }) => (option + option) * halves === length,
  flashcard: {
    front: { en: 'What is the radius of a circle?', hi: 'वृत्त की त्रिज्या क्या होती है?' },
    back: {
      en: 'The distance from its centre to any point on it.',
      hi: 'केंद्र से वृत्त के किसी भी बिंदु की दूरी।',
    },
  },
});
