import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { numeral } from '../../maths/numbers';

export const distanceAtSteadySpeed = template({
  id: 'distance-in-hours-and-minutes',
  topicId: 'science-7-speed',
  values: {
    speed: range(30, 120),
    hours: range(1, 5),
    minutes: [10, 12, 15, 20, 24, 30, 36, 40, 45, 50],
  },
  when: ({ speed, minutes }) => (speed * minutes) % 60 === 0,
  difficulty: ({ minutes }) => {
    if (minutes === 30) return 'easy';
    return 60 % minutes === 0 ? 'medium' : 'hard';
  },
  numbers: 'decimal',
  mistakes: {
    droppedMinutes: { en: 'Left out the minutes.', hi: 'मिनट छोड़ दिए।' },
    droppedHours: { en: 'Left out the whole hours.', hi: 'पूरे घंटे छोड़ दिए।' },
    tookHundredMinutes: { en: 'Took an hour as 100 minutes.', hi: 'एक घंटे को 100 मिनट मान लिया।' },
    roundedUp: {
      en: 'Counted the minutes as one more full hour.',
      hi: 'मिनटों को एक और पूरा घंटा गिन लिया।',
    },
    multipliedByMinutes: {
      en: 'Multiplied a speed in km/h by the time in minutes.',
      hi: 'km/h वाली चाल को मिनटों में लिए समय से गुणा कर दिया।',
    },
    tookMinutesAsHours: {
      en: 'Added the minutes to the hours without converting them.',
      hi: 'मिनटों को बदले बिना घंटों में जोड़ दिया।',
    },
  },
  ask: ({ speed, hours, minutes }) => {
    const inHours = speed * hours;
    const inMinutes = (speed * minutes) / 60;
    return {
      stem: {
        en: `A train runs at a steady ${speed} km/h for ${hours} h ${minutes} min. How far does it go?`,
        hi: `एक रेलगाड़ी ${speed} km/h की एकसमान चाल से ${hours} h ${minutes} min चलती है। वह कितनी दूरी तय करती है?`,
      },
      key: inHours + inMinutes,
      wrong: {
        droppedMinutes: inHours,
        droppedHours: inMinutes,
        tookHundredMinutes: inHours + (speed * minutes) / 100,
        roundedUp: inHours + speed,
        multipliedByMinutes: speed * (hours * 60 + minutes),
        tookMinutesAsHours: speed * (hours + minutes),
      },
      steps: [
        { en: 'Distance = speed × time', hi: 'दूरी = चाल × समय' },
        {
          en: `In ${hours} h: ${speed} × ${hours} = ${inHours} km`,
          hi: `${hours} h में: ${speed} × ${hours} = ${inHours} km`,
        },
        {
          en: `In ${minutes} min: ${speed} × ${minutes} ÷ 60 = ${inMinutes} km`,
          hi: `${minutes} min में: ${speed} × ${minutes} ÷ 60 = ${inMinutes} km`,
        },
        `${inHours} + ${inMinutes} = ${inHours + inMinutes} km`,
      ],
    };
  },
  show: (distance) => `${numeral(distance)} km`,
  // Finds how many minutes the option's distance would take.
  isRight: (distance, { speed, hours, minutes }) =>
    isClose((distance / speed) * 60, hours * 60 + minutes),
  flashcard: {
    front: {
      en: 'How do you find distance from speed and time?',
      hi: 'चाल और समय से दूरी कैसे निकालते हैं?',
    },
    back: {
      en: 'Distance = speed × time. For a speed in km/h, take the time in hours.',
      hi: 'दूरी = चाल × समय। चाल km/h में हो तो समय घंटों में लीजिए।',
    },
  },
});
