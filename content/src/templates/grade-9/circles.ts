import type { Point } from '@clicker/core/rows/figure';
import { chordAtDistance, inscribedAngle } from '../../figures/circle-theorems';
import { polar } from '../../figures/shapes';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { angleBetween, distanceBetween } from '../../maths/measuring-points';
import { simplestRoot, squareFreePart, workedRoot } from '../../maths/surds';

/** Each option is held as the square of the length that it shows. */
export const chordFromDistance = template({
  id: 'chord-from-distance-to-centre',
  topicId: 'maths-9-chords',
  values: { radius: range(3, 26), distance: range(2, 20) },
  when: ({ radius, distance }) =>
    distance >= 0.25 * radius &&
    distance <= 0.8 * radius &&
    squareFreePart(radius ** 2 - distance ** 2) <= 35,
  difficulty: ({ radius, distance }) =>
    squareFreePart(radius ** 2 - distance ** 2) === 1 ? 'medium' : 'hard',
  mistakes: {
    halfChord: { en: 'Found only half of the chord.', hi: 'केवल आधी जीवा निकाली।' },
    addedSquares: {
      en: 'Added the squares, though the radius is the hypotenuse.',
      hi: 'वर्गों को जोड़ दिया, जबकि त्रिज्या कर्ण है।',
    },
    subtractedLengths: {
      en: 'Subtracted the lengths instead of their squares.',
      hi: 'वर्गों के बजाय लंबाइयाँ घटा दीं।',
    },
    doubledUnderRoot: {
      en: 'Doubled before taking the square root.',
      hi: 'वर्गमूल लेने से पहले ही दुगुना कर दिया।',
    },
    tookDiameter: { en: 'Took the chord to be a diameter.', hi: 'जीवा को व्यास मान लिया।' },
    forgotRoot: { en: 'Did not take the square root.', hi: 'वर्गमूल नहीं लिया।' },
  },
  ask: ({ radius, distance }) => {
    const halfSquared = radius ** 2 - distance ** 2;
    return {
      stem: {
        en: `Chord AB is ${distance} cm from the centre O of a circle of radius ${radius} cm. How long is AB?`,
        hi: `${radius} cm त्रिज्या वाले वृत्त के केंद्र O से जीवा AB की दूरी ${distance} cm है। AB की लंबाई क्या है?`,
      },
      figure: chordAtDistance(radius, distance),
      key: 4 * halfSquared,
      wrong: {
        halfChord: halfSquared,
        addedSquares: 4 * (radius ** 2 + distance ** 2),
        subtractedLengths: 4 * (radius - distance) ** 2,
        doubledUnderRoot: 2 * halfSquared,
        tookDiameter: 4 * radius ** 2,
        forgotRoot: 4 * halfSquared ** 2,
      },
      steps: [
        { en: 'The perpendicular OM bisects the chord.', hi: 'लंब OM जीवा को समद्विभाजित करता है।' },
        `AM² = ${radius}² − ${distance}² = ${halfSquared}`,
        `AM = ${workedRoot(halfSquared)} cm`,
        `AB = 2 × AM = ${simplestRoot(4 * halfSquared)} cm`,
      ],
    };
  },
  show: (square) => `${simplestRoot(square)} cm`,
  // The end of a chord of that length must lie on the circle.
  isRight: (square, { radius, distance }) =>
    isClose(distanceBetween([0, 0], [Math.sqrt(square) / 2, distance]), radius),
  flashcard: {
    front: {
      en: 'What does the perpendicular from the centre do to a chord?',
      hi: 'केंद्र से जीवा पर डाला गया लंब क्या करता है?',
    },
    back: { en: 'It bisects the chord.', hi: 'वह जीवा को समद्विभाजित करता है।' },
  },
});

export const angleOnTheCircle = template({
  id: 'angle-subtended-on-the-circle',
  topicId: 'maths-9-angles-in-a-circle',
  values: {
    central: range(50, 150, 2),
    isCentralGiven: [true, false],
    isOnMajorArc: [true, false],
  },
  when: ({ central, isOnMajorArc }) => isOnMajorArc || central >= 70,
  difficulty: ({ isCentralGiven, isOnMajorArc }) => {
    if (!isOnMajorArc) return 'hard';
    return isCentralGiven ? 'easy' : 'medium';
  },
  mistakes: {
    equalToCentral: { en: 'Took ∠ACB to be equal to ∠AOB.', hi: '∠ACB को ∠AOB के बराबर मान लिया।' },
    otherArc: {
      en: 'Found the angle at a point on the other arc.',
      hi: 'दूसरे चाप के बिंदु पर बनने वाला कोण निकाला।',
    },
    equalToBase: { en: 'Took ∠ACB to be equal to ∠OAB.', hi: '∠ACB को ∠OAB के बराबर मान लिया।' },
    supplement: {
      en: 'Took ∠ACB and ∠AOB to add up to 180°.',
      hi: '∠ACB और ∠AOB का योग 180° मान लिया।',
    },
    doubled: { en: 'Doubled ∠AOB.', hi: '∠AOB को दुगुना कर दिया।' },
    halvedBase: {
      en: 'Halved ∠OAB instead of the angle at the centre.',
      hi: 'केंद्र के कोण के बजाय ∠OAB का आधा किया।',
    },
  },
  ask: ({ central, isCentralGiven, isOnMajorArc }) => {
    const base = (180 - central) / 2;
    const given = isCentralGiven ? `∠AOB = ${central}°` : `∠OAB = ${base}°`;
    const facing = isOnMajorArc ? central : 360 - central;
    const findCentral = `∠AOB = 180° − 2 × ${base}° = ${central}°`;
    const centralStep = { en: `OA = OB, so ${findCentral}.`, hi: `OA = OB, इसलिए ${findCentral}।` };
    const atCentre = isOnMajorArc ? `${central}°` : `360° − ${central}° = ${facing}°`;
    return {
      stem: {
        en: `O is the centre and C is on the ${isOnMajorArc ? 'major' : 'minor'} arc AB. If ${given}, find ∠ACB.`,
        hi: `O केंद्र है और C ${isOnMajorArc ? 'दीर्घ' : 'लघु'} चाप AB पर है। यदि ${given} है, तो ∠ACB ज्ञात कीजिए।`,
      },
      figure: inscribedAngle(central, isOnMajorArc),
      key: facing / 2,
      wrong: {
        equalToCentral: central,
        otherArc: 180 - facing / 2,
        equalToBase: base,
        supplement: 180 - central,
        doubled: 2 * central,
        halvedBase: isCentralGiven ? null : base / 2,
      },
      steps: [
        ...(isCentralGiven ? [] : [centralStep]),
        {
          en: `The arc AB without C subtends ${atCentre} at the centre.`,
          hi: `जिस चाप AB पर C नहीं है, वह केंद्र पर ${atCentre} का कोण बनाता है।`,
        },
        `∠ACB = ${facing}° ÷ 2 = ${facing / 2}°`,
      ],
    };
  },
  show: (degrees) => `${degrees}°`,
  // Places the three points on a circle and measures the angle.
  isRight: (degrees, { central, isOnMajorArc }) => {
    const at = (direction: number): Point => polar([0, 0], 1, direction);
    return isClose(degrees, angleBetween(at(0), at(isOnMajorArc ? 200 : 20), at(central)));
  },
  flashcard: {
    front: {
      en: 'How does the angle of an arc at the centre compare with its angle on the rest of the circle?',
      hi: 'किसी चाप द्वारा केंद्र पर और वृत्त के शेष भाग पर बने कोणों में क्या संबंध है?',
    },
    back: { en: 'The angle at the centre is double.', hi: 'केंद्र पर बना कोण दुगुना होता है।' },
  },
});
