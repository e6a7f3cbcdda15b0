import { TIME_COLUMNS, VELOCITY_ROWS, velocityTimeGraph } from '../../figures/velocity-time-graph';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { numeral, sum, wholeNumbers } from '../../maths/numbers';

/** Adds up each second's travel, from the velocity halfway through that second. */
function distanceSecondBySecond(seconds: number, velocityAt: (time: number) => number): number {
  return sum(wholeNumbers(1, seconds).map((second) => velocityAt(second - 0.5)));
}

export const distanceWhileAccelerating = template({
  id: 'distance-under-uniform-acceleration',
  topicId: 'science-9-motion-graphs-and-equations',
  values: { u: range(1, 25), a: range(0.5, 4, 0.5), t: range(3, 20) },
  when: ({ u, a, t }) => Number.isInteger(a * t) && u + a * t <= 35,
  difficulty: ({ a, t }) => (Number.isInteger(a) && t <= 10 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    startedFromRest: {
      en: 'Left out ut, as if the car started from rest.',
      hi: 'ut छोड़ दिया, मानो कार विराम से चली हो।',
    },
    ignoredAcceleration: { en: 'Ignored the acceleration.', hi: 'त्वरण को छोड़ दिया।' },
    forgotSquare: { en: 'Did not square the time in ½at².', hi: '½at² में समय का वर्ग नहीं किया।' },
    forgotHalf: { en: 'Left out the ½ in ½at².', hi: '½at² में ½ छोड़ दिया।' },
    doubled: {
      en: 'Doubled at² instead of halving it.',
      hi: 'at² को आधा करने के बजाय दुगुना कर दिया।',
    },
    squaredBothTimes: { en: 'Squared the time in ut as well.', hi: 'ut में भी समय का वर्ग कर दिया।' },
  },
  ask: ({ u, a, t }) => {
    const steady = u * t;
    const extra = (a * t * t) / 2;
    return {
      stem: {
        en: `A car moving at ${u} m/s speeds up uniformly at ${a} m/s² for ${t} s. How far does it go in this time?`,
        hi: `${u} m/s से चलती एक कार का वेग ${t} s तक ${a} m/s² के एकसमान त्वरण से बढ़ता है। इस समय में वह कितनी दूरी तय करती है?`,
      },
      key: steady + extra,
      wrong: {
        startedFromRest: extra,
        ignoredAcceleration: steady,
        forgotSquare: steady + (a * t) / 2,
        forgotHalf: steady + 2 * extra,
        doubled: steady + 4 * extra,
        squaredBothTimes: steady * t + extra,
      },
      steps: [
        's = ut + ½at²',
        `s = ${u} × ${t} + ½ × ${a} × ${t}²`,
        `s = ${steady} + ${extra} = ${steady + extra} m`,
      ],
    };
  },
  show: (distance) => `${numeral(distance)} m`,
  isRight: (distance, { u, a, t }) =>
    isClose(
      distance,
      distanceSecondBySecond(t, (time) => u + a * time),
    ),
  flashcard: {
    front: {
      en: 'Which equation of motion gives s from u, a and t?',
      hi: 'गति का कौन-सा समीकरण u, a और t से s देता है?',
    },
    back: 's = ut + ½at²',
  },
});

export const distanceFromGraph = template({
  id: 'distance-from-a-velocity-time-graph',
  topicId: 'science-9-motion-graphs-and-equations',
  values: {
    startRow: range(0, VELOCITY_ROWS - 1),
    topRow: range(2, VELOCITY_ROWS),
    bendColumn: range(2, TIME_COLUMNS - 1),
    endColumn: range(5, TIME_COLUMNS),
    secondsPerColumn: [1, 2, 5],
    velocityPerRow: [2, 5],
  },
  when: ({ startRow, topRow, bendColumn, endColumn, secondsPerColumn, velocityPerRow }) => {
    const acceleration = ((topRow - startRow) * velocityPerRow) / (bendColumn * secondsPerColumn);
    const isBendClear = (topRow - startRow) * 3 >= bendColumn;
    return bendColumn < endColumn && isBendClear && acceleration <= 4;
  },
  difficulty: ({ startRow }) => (startRow === 0 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    slopingPartOnly: {
      en: 'Found only the area under the sloping part.',
      hi: 'केवल ढाल वाले भाग के नीचे का क्षेत्रफल निकाला।',
    },
    levelPartOnly: {
      en: 'Found only the area under the level part.',
      hi: 'केवल क्षैतिज भाग के नीचे का क्षेत्रफल निकाला।',
    },
    tookOneTriangle: {
      en: 'Treated the whole area as one triangle.',
      hi: 'पूरे क्षेत्र को एक त्रिभुज मान लिया।',
    },
    tookTopVelocity: {
      en: 'Used the highest velocity for the whole time.',
      hi: 'पूरे समय के लिए अधिकतम वेग ले लिया।',
    },
    timedLevelFromZero: {
      en: 'Measured the time of the level part from zero.',
      hi: 'क्षैतिज भाग का समय शून्य से नापा।',
    },
    timedSlopeToEnd: {
      en: 'Used the whole time for the sloping part.',
      hi: 'ढाल वाले भाग के लिए पूरा समय ले लिया।',
    },
  },
  ask: ({ startRow, topRow, bendColumn, endColumn, secondsPerColumn, velocityPerRow }) => {
    const [u, v] = [startRow * velocityPerRow, topRow * velocityPerRow];
    const [bend, end] = [bendColumn * secondsPerColumn, endColumn * secondsPerColumn];
    const sloping = ((u + v) * bend) / 2;
    const level = v * (end - bend);
    const corners: [number, number][] = [
      [0, startRow],
      [bendColumn, topRow],
      [endColumn, topRow],
    ];
    return {
      stem: {
        en: `This is a car's velocity–time graph. How far does the car go in the first ${end} s?`,
        hi: `यह एक कार का वेग–समय ग्राफ़ है। पहले ${end} s में कार कितनी दूरी तय करती है?`,
      },
      figure: (language) =>
        velocityTimeGraph({ corners, secondsPerColumn, velocityPerRow }, language),
      key: sloping + level,
      wrong: {
        slopingPartOnly: sloping,
        levelPartOnly: level,
        tookOneTriangle: (v * end) / 2,
        tookTopVelocity: v * end,
        timedLevelFromZero: sloping + v * end,
        timedSlopeToEnd: ((u + v) * end) / 2 + level,
      },
      steps: [
        {
          en: `Area under the sloping part: ½ × (${u} + ${v}) × ${bend} = ${sloping} m`,
          hi: `ढाल वाले भाग के नीचे का क्षेत्रफल: ½ × (${u} + ${v}) × ${bend} = ${sloping} m`,
        },
        {
          en: `Area under the level part: ${v} × (${end} − ${bend}) = ${level} m`,
          hi: `क्षैतिज भाग के नीचे का क्षेत्रफल: ${v} × (${end} − ${bend}) = ${level} m`,
        },
        `${sloping} + ${level} = ${sloping + level} m`,
      ],
    };
  },
  show: (distance) => `${numeral(distance)} m`,
  isRight: (
    distance,
    { startRow, topRow, bendColumn, endColumn, secondsPerColumn, velocityPerRow },
  ) => {
    const rowsPerSecond = (topRow - startRow) / (bendColumn * secondsPerColumn);
    const velocityAt = (time: number): number =>
      Math.min(topRow, startRow + rowsPerSecond * time) * velocityPerRow;
    return isClose(distance, distanceSecondBySecond(endColumn * secondsPerColumn, velocityAt));
  },
  flashcard: {
    front: {
      en: 'What does the area under a velocity–time graph give?',
      hi: 'वेग–समय ग्राफ़ के नीचे का क्षेत्रफल क्या बताता है?',
    },
    back: {
      en: 'The displacement. For motion in one direction, this is the distance travelled.',
      hi: 'विस्थापन। एक ही दिशा की गति में यही तय की गई दूरी है।',
    },
  },
});
