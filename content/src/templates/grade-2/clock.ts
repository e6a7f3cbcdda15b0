import { clock } from '../../figures/clock';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { inCycle } from '../../maths/collections';
import { wholeNumbers } from '../../maths/numbers';

const DIAL = wholeNumbers(1, 12);

function onDial(hour: number): number {
  return inCycle(DIAL, hour - 1);
}

export const wholeHours = template({
  id: 'whole-hours-on-the-clock',
  topicId: 'maths-2-hours',
  values: { hour: range(1, 12), later: range(0, 3) },
  difficulty: ({ hour, later }) => {
    if (later === 0) return 'easy';
    return hour + later > 12 ? 'hard' : 'medium';
  },
  mistakes: {
    gaveTimeNow: { en: 'Gave the time that it is now.', hi: 'अभी का समय बता दिया।' },
    wentBack: { en: 'Counted the hours backwards.', hi: 'घंटे पीछे की ओर गिने।' },
    readLongHand: { en: 'Read the hour from the long hand.', hi: 'घंटा बड़ी सुई से पढ़ लिया।' },
    readNumberBefore: {
      en: 'Read the number before the short hand.',
      hi: 'छोटी सुई से पहले वाली संख्या पढ़ ली।',
    },
    readNumberAfter: {
      en: 'Read the number after the short hand.',
      hi: 'छोटी सुई के बाद वाली संख्या पढ़ ली।',
    },
    readWrongEnd: {
      en: 'Read the number opposite the short hand.',
      hi: 'छोटी सुई की उलटी ओर वाली संख्या पढ़ ली।',
    },
  },
  ask: ({ hour, later }) => {
    const key = onDial(hour + later);
    const wait = later === 1 ? '1 hour' : `${later} hours`;
    const said = wholeNumbers(hour + 1, hour + later)
      .map(onDial)
      .join(', ');
    const countingOn =
      later > 0
        ? [{ en: `Count on ${wait}: ${said}.`, hi: `घड़ी पर ${later} आगे गिनो: ${said}।` }]
        : [];
    return {
      stem:
        later === 0
          ? { en: 'What time is it?', hi: 'घड़ी में कितने बजे हैं?' }
          : { en: `What time will it be after ${wait}?`, hi: `${later} घंटे बाद कितने बजेंगे?` },
      figure: clock(hour, 0),
      key,
      wrong: {
        gaveTimeNow: later > 0 ? hour : null,
        wentBack: later > 0 ? onDial(hour - later) : null,
        readLongHand: onDial(12 + later),
        readNumberBefore: onDial(key - 1),
        readNumberAfter: onDial(key + 1),
        readWrongEnd: onDial(key + 6),
      },
      steps: [
        {
          en: 'The long hand is on 12, so it is a full hour.',
          hi: 'बड़ी सुई 12 पर है, यानी पूरा घंटा हुआ है।',
        },
        {
          en: `The short hand is on ${hour}: it is ${hour} o’clock.`,
          hi: `छोटी सुई ${hour} पर है: अभी ${hour} बजे का समय है।`,
        },
        ...countingOn,
      ],
    };
  },
  show: (hour) => ({ en: `${hour} o’clock`, hi: `${hour} बजे` }),
  // Measures the short hand's turn, which is 30° an hour.
  isRight: (option, { hour, later }) => (option * 30 - hour * 30 + 360) % 360 === later * 30,
  flashcard: {
    front: { en: 'Which hand of a clock shows the hour?', hi: 'घड़ी की कौन-सी सुई घंटा बताती है?' },
    back: { en: 'The short hand', hi: 'छोटी सुई' },
  },
});
