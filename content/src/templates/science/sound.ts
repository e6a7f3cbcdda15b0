import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { numeral } from '../../maths/numbers';

export const depthBySonar = template({
  id: 'depth-from-a-sonar-echo',
  topicId: 'science-9-echoes-and-ultrasound',
  values: { speed: range(1480, 1540, 10), tenthsOfSecond: range(2, 60) },
  difficulty: ({ tenthsOfSecond }) => (tenthsOfSecond % 5 === 0 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    forgotReturn: {
      en: 'Gave the whole path of the sound, down and back.',
      hi: 'ध्वनि के जाने और लौटने की पूरी दूरी बता दी।',
    },
    doubled: {
      en: 'Doubled the path instead of halving it.',
      hi: 'दूरी आधी करने के बजाय दुगुनी कर दी।',
    },
    halvedTwice: {
      en: 'Halved the time, and then halved the distance too.',
      hi: 'समय आधा किया और फिर दूरी भी आधी कर दी।',
    },
    dividedByTime: { en: 'Divided the speed by the time.', hi: 'चाल को समय से भाग दे दिया।' },
    pointTooFarLeft: {
      en: 'Put the decimal point one place too far to the left.',
      hi: 'दशमलव बिंदु एक स्थान अधिक बाईं ओर लगा दिया।',
    },
    pointTooFarRight: {
      en: 'Put the decimal point one place too far to the right.',
      hi: 'दशमलव बिंदु एक स्थान अधिक दाईं ओर लगा दिया।',
    },
  },
  ask: ({ speed, tenthsOfSecond }) => {
    const seconds = tenthsOfSecond / 10;
    const path = (speed * tenthsOfSecond) / 10;
    const depth = path / 2;
    return {
      stem: {
        en: `A ship's sonar gets an echo from the seabed after ${seconds} s. Sound travels at ${speed} m/s in the water. How deep is the sea?`,
        hi: `एक जहाज़ के सोनार को समुद्र की तली से प्रतिध्वनि ${seconds} s बाद मिलती है। जल में ध्वनि की चाल ${speed} m/s है। समुद्र कितना गहरा है?`,
      },
      key: depth,
      wrong: {
        forgotReturn: path,
        doubled: path * 2,
        halvedTwice: depth / 2,
        dividedByTime: Math.round(speed / seconds),
        pointTooFarLeft: depth / 10,
        pointTooFarRight: depth * 10,
      },
      steps: [
        {
          en: `Down and back, the sound travels ${speed} × ${seconds} = ${path} m.`,
          hi: `जाने और लौटने में ध्वनि ${speed} × ${seconds} = ${path} m चलती है।`,
        },
        { en: `Depth = ${path} ÷ 2 = ${depth} m`, hi: `गहराई = ${path} ÷ 2 = ${depth} m` },
      ],
    };
  },
  show: (depth) => `${numeral(depth)} m`,
  // Times the sound down to the option's depth and up again.
  isRight: (depth, { speed, tenthsOfSecond }) =>
    isClose(depth / speed + depth / speed, tenthsOfSecond / 10),
  flashcard: {
    front: {
      en: 'How do you find a distance from the time of an echo?',
      hi: 'प्रतिध्वनि के समय से दूरी कैसे निकालते हैं?',
    },
    back: {
      en: 'Speed × time ÷ 2, because the sound goes there and back.',
      hi: 'चाल × समय ÷ 2, क्योंकि ध्वनि जाती भी है और लौटती भी है।',
    },
  },
});
