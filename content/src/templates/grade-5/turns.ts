import type { Bilingual } from '../../bilingual';
import { angle } from '../../figures/angle';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { ANGLE_NAMES, angleKindOf, armFits } from '../../maths/angle-kinds';
import { lowestTerms } from '../../maths/fraction';
import { tex } from '../../maths/tex';

function onDial(position: number): number {
  return (position + 12) % 12 || 12;
}

export const turnTheMinuteHand = template({
  id: 'turn-the-minute-hand',
  topicId: 'maths-5-turns',
  values: { start: range(1, 12), twelfths: [1, 2, 3, 4, 5, 6, 8, 9] },
  difficulty: ({ twelfths }) => (twelfths % 3 === 0 ? 'medium' : 'hard'),
  mistakes: {
    wentBackwards: { en: 'Turned the hand anticlockwise.', hi: 'सुई को उलटी दिशा में घुमाया।' },
    startedAtTwelve: {
      en: 'Started from 12, not from where the hand was.',
      hi: 'सुई की जगह के बजाय 12 से शुरू किया।',
    },
    countedTheStart: {
      en: 'Counted the starting number as the first step.',
      hi: 'शुरू की संख्या को भी एक कदम गिन लिया।',
    },
    movedByDenominator: {
      en: 'Moved as many steps as the denominator.',
      hi: 'भिन्न के हर जितने कदम बढ़ गए।',
    },
    stepTooMany: { en: 'Counted one step too many.', hi: 'एक कदम अधिक गिन लिया।' },
  },
  ask: ({ start, twelfths }) => {
    const turn = lowestTerms(twelfths, 12);
    const written = tex`${turn}`;
    const end = onDial(start + twelfths);
    return {
      stem: {
        en: `The minute hand of a clock is on ${start}. It makes ${written} of a full turn. Which number is it on now?`,
        hi: `घड़ी की मिनट की सुई ${start} पर है। वह पूरे चक्कर का ${written} भाग घूमती है। अब वह किस संख्या पर है?`,
      },
      key: end,
      wrong: {
        wentBackwards: onDial(start - twelfths),
        startedAtTwelve: twelfths,
        countedTheStart: onDial(end - 1),
        movedByDenominator: onDial(start + turn.denominator),
        stepTooMany: onDial(end + 1),
      },
      steps: [
        {
          en: `A full turn is 12 steps, and ${written} of 12 is ${twelfths}.`,
          hi: `पूरे चक्कर में 12 कदम हैं, और 12 का ${written} भाग ${twelfths} है।`,
        },
        {
          en: `Count on ${twelfths} from ${start} round the clock to reach ${end}.`,
          hi: `घड़ी पर ${start} से ${twelfths} कदम आगे ${end} आता है।`,
        },
      ],
    };
  },
  // Measures the turn from the start to the option, in degrees.
  isRight: (option, { start, twelfths }) =>
    (option * 30 - start * 30 + 360) % 360 === (360 * twelfths) / 12,
  flashcard: {
    front: {
      en: 'How many numbers does a clock hand move on in a quarter turn?',
      hi: 'एक-चौथाई चक्कर में घड़ी की सुई कितनी संख्याएँ आगे बढ़ती है?',
    },
    back: { en: '3, because a full turn is 12.', hi: '3, क्योंकि पूरे चक्कर में 12 होती हैं।' },
  },
});

const TURN_SIZES = {
  acute: { en: 'less than a quarter turn', hi: 'एक-चौथाई चक्कर से कम' },
  right: { en: 'exactly a quarter turn', hi: 'ठीक एक-चौथाई चक्कर' },
  obtuse: { en: 'between a quarter turn and a half turn', hi: 'एक-चौथाई और आधे चक्कर के बीच' },
  straight: { en: 'exactly a half turn', hi: 'ठीक आधा चक्कर' },
  reflex: { en: 'more than a half turn', hi: 'आधे चक्कर से अधिक' },
};

function misjudgedAs({ en, hi }: Bilingual): Bilingual {
  return { en: `Took the turn to be ${en}.`, hi: `घुमाव को ${hi} मान लिया।` };
}

export const nameAngleByItsTurn = template({
  id: 'name-angle-by-its-turn',
  topicId: 'maths-5-kinds-of-angles',
  values: { degrees: [30, 45, 60, 90, 120, 135, 150, 180], from: range(0, 330, 30) },
  difficulty: ({ from }) => (from % 90 === 0 ? 'easy' : 'medium'),
  mistakes: {
    acute: misjudgedAs(TURN_SIZES.acute),
    right: misjudgedAs(TURN_SIZES.right),
    obtuse: misjudgedAs(TURN_SIZES.obtuse),
    straight: misjudgedAs(TURN_SIZES.straight),
  },
  ask: ({ degrees, from }) => {
    const kind = angleKindOf(degrees);
    return {
      stem: { en: 'What kind of angle is marked?', hi: 'चित्र में किस प्रकार का कोण दिखाया गया है?' },
      figure: angle(degrees, from),
      key: kind,
      wrong: { acute: 'acute', right: 'right', obtuse: 'obtuse', straight: 'straight' } as const,
      steps: [
        {
          en: `From one arm to the other is ${TURN_SIZES[kind].en}.`,
          hi: `एक भुजा से दूसरी तक का घुमाव ${TURN_SIZES[kind].hi} है।`,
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
    front: { en: 'How much of a turn is a right angle?', hi: 'समकोण कितना घुमाव होता है?' },
    back: {
      en: 'A quarter turn. An acute angle is less, and an obtuse angle is more.',
      hi: 'एक-चौथाई चक्कर। न्यून कोण इससे छोटा और अधिक कोण इससे बड़ा होता है।',
    },
  },
});
