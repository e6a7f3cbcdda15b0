import { clock } from '../../figures/clock';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

export const readTheClock = template({
  id: 'read-the-clock',
  topicId: 'maths-3-telling-time',
  values: { hour: range(1, 12), longHand: range(1, 11) },
  difficulty: ({ longHand }) => (longHand % 3 === 0 ? 'easy' : 'medium'),
  mistakes: {
    readDialAsMinutes: {
      en: 'Read the number under the long hand as the minutes, without counting in fives.',
      hi: 'बड़ी सुई वाली संख्या को ही मिनट मान लिया, पाँच-पाँच करके नहीं गिना।',
    },
    tookNextHour: {
      en: 'Took the hour that the short hand has not reached yet.',
      hi: 'वह घंटा ले लिया जिस पर छोटी सुई अभी पहुँची नहीं है।',
    },
    swappedHands: {
      en: 'Mixed up the short hand and the long hand.',
      hi: 'छोटी और बड़ी सुई को आपस में बदल दिया।',
    },
    countedBackwards: {
      en: 'Counted the minutes the wrong way round the clock.',
      hi: 'मिनट उलटी दिशा में गिने।',
    },
  },
  ask: ({ hour, longHand }) => {
    const minutes = longHand * 5;
    return {
      stem: { en: 'What time does the clock show?', hi: 'घड़ी में क्या समय हुआ है?' },
      figure: clock(hour, minutes),
      key: [hour, minutes],
      wrong: {
        readDialAsMinutes: [hour, longHand],
        tookNextHour: [(hour % 12) + 1, minutes],
        swappedHands: [longHand, (hour % 12) * 5],
        countedBackwards: [hour, 60 - minutes],
      },
      steps: [
        {
          en: `The short hand has passed ${hour}, so the hour is ${hour}.`,
          hi: `छोटी सुई ${hour} से आगे निकल चुकी है, इसलिए घंटा ${hour} है।`,
        },
        {
          en: `The long hand is on ${longHand}: ${longHand} × 5 = ${minutes} minutes.`,
          hi: `बड़ी सुई ${longHand} पर है: ${longHand} × 5 = ${minutes} मिनट।`,
        },
      ],
    };
  },
  show: ([hour = 0, minutes = 0]) => `${hour}:${String(minutes).padStart(2, '0')}`,
  // Turns the hands to the option's time, in degrees, and sees where they stand.
  isRight: ([hours = 0, minutes = 0], { hour, longHand }) =>
    minutes * 6 === longHand * 30 && Math.floor((hours * 60 + minutes) / 2 / 30) === hour,
  flashcard: {
    front: {
      en: 'How long does the long hand take from one number to the next?',
      hi: 'बड़ी सुई एक संख्या से अगली संख्या तक कितनी देर में पहुँचती है?',
    },
    back: { en: '5 minutes', hi: '5 मिनट' },
  },
});
