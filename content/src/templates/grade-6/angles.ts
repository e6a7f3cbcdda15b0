import type { Figure, Point } from '@clicker/core/rows/figure';
import type { Bilingual } from '../../bilingual';
import { angleMark, protractor, ray } from '../../figures/angle';
import { label, polar } from '../../figures/shapes';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { ANGLE_NAMES, angleKindOf, armFits } from '../../maths/angle-kinds';

export const readProtractor = template({
  id: 'read-protractor',
  topicId: 'maths-6-measuring-angles',
  values: { first: range(0, 100, 5), second: range(20, 175, 5) },
  when: ({ first, second }) => second - first >= 20,
  difficulty: ({ first }) => {
    if (first === 0) return 'easy';
    return first % 10 === 0 ? 'medium' : 'hard';
  },
  mistakes: {
    readOneArm: {
      en: 'Read arm OB only, though OA is not on 0.',
      hi: 'केवल भुजा OB का मान पढ़ा, जबकि OA शून्य पर नहीं है।',
    },
    addedReadings: { en: 'Added the two readings.', hi: 'दोनों मान जोड़ दिए।' },
    fromOtherEnd: {
      en: 'Measured to OB from the far end of the protractor.',
      hi: 'चाँदे के दूसरे सिरे से OB तक मापा।',
    },
    tenTooMany: { en: 'Counted one long mark too many.', hi: 'एक बड़ा निशान अधिक गिन लिया।' },
    tenTooFew: { en: 'Counted one long mark too few.', hi: 'एक बड़ा निशान कम गिना।' },
    marksAsDegrees: {
      en: 'Counted each mark as 1° instead of 5°.',
      hi: 'हर निशान को 5° के बजाय 1° गिना।',
    },
  },
  ask: ({ first, second }) => {
    const size = second - first;
    return {
      stem: {
        en: 'Read the protractor. What is the measure of ∠AOB?',
        hi: 'चाँदा देखकर बताइए कि ∠AOB का माप क्या है।',
      },
      figure: protractor(first, second),
      key: size,
      wrong: {
        readOneArm: second,
        addedReadings: first + second,
        fromOtherEnd: 180 - second,
        tenTooMany: size + 10,
        tenTooFew: size - 10,
        marksAsDegrees: size / 5,
      },
      steps: [
        {
          en: `OA is on ${first} and OB is on ${second}.`,
          hi: `OA ${first} पर और OB ${second} पर है।`,
        },
        `∠AOB = ${second}° − ${first}° = ${size}°`,
      ],
    };
  },
  show: (degrees) => `${degrees}°`,
  // Turns OA by the option, to see whether it reaches OB.
  isRight: (option, { first, second }) => first + option === second,
  flashcard: {
    front: {
      en: 'How do you read an angle when neither arm is on 0?',
      hi: 'कोई भी भुजा 0 पर न हो तो कोण कैसे पढ़ते हैं?',
    },
    back: {
      en: 'Read both arms on the same scale, and subtract.',
      hi: 'दोनों भुजाओं के मान एक ही पैमाने पर पढ़कर घटाते हैं।',
    },
  },
});

function splitAngle(whole: number, part: number): Figure {
  const vertex: Point = [160, 150];
  const arms = Object.entries({ A: 0, B: part, C: whole }).flatMap(([name, degrees]) => [
    ...ray(vertex, 125, degrees),
    label(polar(vertex, 138, degrees), name),
  ]);
  return {
    height: 176,
    shapes: [angleMark(vertex, part, whole - part, 30), ...arms, label([160, 165], 'O')],
  };
}

export const bisectPartOfAngle = template({
  id: 'bisect-part-of-angle',
  topicId: 'maths-6-measuring-angles',
  values: { whole: range(60, 180), part: range(20, 130) },
  when: ({ whole, part }) => whole - part >= 30 && (whole - part) % 2 === 0,
  difficulty: ({ part }) => (part % 5 === 0 ? 'medium' : 'hard'),
  mistakes: {
    didNotHalve: {
      en: 'Found ∠BOC, but did not halve it.',
      hi: '∠BOC निकाला, पर उसे आधा नहीं किया।',
    },
    added: { en: 'Added the two angles before halving.', hi: 'आधा करने से पहले दोनों कोण जोड़ दिए।' },
    doubled: {
      en: 'Doubled ∠BOC instead of halving it.',
      hi: '∠BOC को आधा करने के बजाय दोगुना कर दिया।',
    },
    halvedOther: { en: 'Halved ∠AOB instead of ∠BOC.', hi: '∠BOC के बजाय ∠AOB को आधा किया।' },
    halvedFirst: {
      en: 'Halved ∠AOC first, and then subtracted.',
      hi: 'पहले ∠AOC को आधा किया, फिर घटाया।',
    },
  },
  ask: ({ whole, part }) => {
    const rest = whole - part;
    return {
      stem: {
        en: `∠AOC = ${whole}° and ∠AOB = ${part}°. If ∠BOC is bisected, how large is each of its two parts?`,
        hi: `∠AOC = ${whole}° और ∠AOB = ${part}° है। ∠BOC को समद्विभाजित करने पर हर भाग कितना होगा?`,
      },
      figure: splitAngle(whole, part),
      key: rest / 2,
      wrong: {
        didNotHalve: rest,
        added: (whole + part) / 2,
        doubled: rest * 2,
        halvedOther: part / 2,
        halvedFirst: whole / 2 > part ? whole / 2 - part : null,
      },
      steps: [
        `∠BOC = ${whole}° − ${part}° = ${rest}°`,
        {
          en: `Each half is ${rest}° ÷ 2 = ${rest / 2}°.`,
          hi: `हर भाग ${rest}° ÷ 2 = ${rest / 2}° है।`,
        },
      ],
    };
  },
  show: (degrees) => `${degrees}°`,
  isRight: (option, { whole, part }) => part + option + option === whole,
  flashcard: {
    front: {
      en: 'What does it mean to bisect an angle?',
      hi: 'कोण को समद्विभाजित करने का क्या अर्थ है?',
    },
    back: { en: 'To divide it into two equal angles.', hi: 'उसे दो बराबर कोणों में बाँटना।' },
  },
});

const SIZES = {
  acute: { en: 'less than 90°', hi: '90° से कम' },
  right: { en: 'exactly 90°', hi: 'ठीक 90°' },
  obtuse: { en: 'between 90° and 180°', hi: '90° और 180° के बीच' },
  straight: { en: 'exactly 180°', hi: 'ठीक 180°' },
  reflex: { en: 'between 180° and 360°', hi: '180° और 360° के बीच' },
};

function namedAs({ en, hi }: Bilingual): Bilingual {
  return {
    en: `Used the name for an angle that is ${en}.`,
    hi: `उस कोण का नाम चुना जो ${hi} होता है।`,
  };
}

export const classifyAngleByDegrees = template({
  id: 'classify-angle-by-degrees',
  topicId: 'maths-6-kinds-of-angles',
  values: { degrees: range(5, 355) },
  when: ({ degrees }) => degrees <= 225 || degrees % 5 === 0,
  difficulty: ({ degrees }) => (degrees <= 180 ? 'easy' : 'medium'),
  mistakes: {
    acute: namedAs(SIZES.acute),
    right: namedAs(SIZES.right),
    obtuse: namedAs(SIZES.obtuse),
    straight: namedAs(SIZES.straight),
    reflex: namedAs(SIZES.reflex),
  },
  ask: ({ degrees }) => {
    const kind = angleKindOf(degrees);
    return {
      stem: {
        en: `An angle measures ${degrees}°. What kind of angle is it?`,
        hi: `एक कोण का माप ${degrees}° है। यह किस प्रकार का कोण है?`,
      },
      key: kind,
      wrong: {
        acute: 'acute',
        right: 'right',
        obtuse: 'obtuse',
        straight: 'straight',
        reflex: 'reflex',
      } as const,
      steps: [
        {
          en: `Compare ${degrees}° with 90° and 180°: it is ${SIZES[kind].en}.`,
          hi: `${degrees}° की तुलना 90° और 180° से कीजिए: यह ${SIZES[kind].hi} है।`,
        },
        {
          en: `The name for this is: ${ANGLE_NAMES[kind].en}.`,
          hi: `इसे ${ANGLE_NAMES[kind].hi} कहते हैं।`,
        },
      ],
    };
  },
  show: (kind) => ANGLE_NAMES[kind],
  isRight: (kind, { degrees }) => armFits(kind, degrees),
  flashcard: {
    front: {
      en: 'Name the kinds of angle from the smallest up.',
      hi: 'कोणों के प्रकार छोटे से बड़े के क्रम में बताइए।',
    },
    back: {
      en: 'Acute, right (90°), obtuse, straight (180°), reflex',
      hi: 'न्यून कोण, समकोण (90°), अधिक कोण, सरल कोण (180°), प्रतिवर्ती कोण',
    },
  },
});
