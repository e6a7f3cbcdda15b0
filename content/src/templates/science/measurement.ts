import type { Figure } from '@clicker/core/rows/figure';
import { laboratoryThermometer } from '../../figures/laboratory-thermometer';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose, toTwoPlaces } from '../../maths/closeness';
import { numeral } from '../../maths/numbers';

export const roadLengthInMetres = template({
  id: 'road-length-in-si-units',
  topicId: 'science-6-measuring-length',
  values: { kilometres: range(1, 15), metres: range(5, 995, 5) },
  difficulty: ({ metres }) => (metres < 100 ? 'medium' : 'easy'),
  mistakes: {
    tookHundred: { en: 'Took 1 km as 100 m.', hi: '1 km को 100 m मान लिया।' },
    addedAsTheyStand: {
      en: 'Added the two numbers without changing the kilometres to metres.',
      hi: 'किलोमीटर को मीटर में बदले बिना दोनों संख्याएँ जोड़ दीं।',
    },
    droppedMetres: {
      en: 'Changed the kilometres but left out the metres.',
      hi: 'किलोमीटर बदले, पर मीटर जोड़ना भूल गए।',
    },
    tookTenThousand: { en: 'Took 1 km as 10,000 m.', hi: '1 km को 10,000 m मान लिया।' },
    multipliedBoth: {
      en: 'Multiplied the metres by 1000 as well.',
      hi: 'मीटर को भी 1000 से गुणा कर दिया।',
    },
    gaveCentimetres: {
      en: 'Changed the length to centimetres, not metres.',
      hi: 'लंबाई को मीटर के बजाय सेंटीमीटर में बदल दिया।',
    },
  },
  ask: ({ kilometres, metres }) => {
    const converted = kilometres * 1000;
    const total = converted + metres;
    return {
      stem: {
        en: `A road is ${kilometres} km ${metres} m long. What is its length in metres?`,
        hi: `एक सड़क ${kilometres} km ${metres} m लंबी है। मीटर में इसकी लंबाई कितनी है?`,
      },
      key: total,
      wrong: {
        tookHundred: kilometres * 100 + metres,
        addedAsTheyStand: kilometres + metres,
        droppedMetres: converted,
        tookTenThousand: kilometres * 10_000 + metres,
        multipliedBoth: (kilometres + metres) * 1000,
        gaveCentimetres: total * 100,
      },
      steps: [
        `${kilometres} km = ${kilometres} × 1000 m = ${numeral(converted)} m`,
        `${numeral(converted)} m + ${metres} m = ${numeral(total)} m`,
      ],
    };
  },
  show: (length) => `${numeral(length)} m`,
  // Splits the option back into kilometres and metres.
  isRight: (length, { kilometres, metres }) =>
    Math.floor(length / 1000) === kilometres && length % 1000 === metres,
  flashcard: {
    front: { en: 'How many metres make a kilometre?', hi: 'एक किलोमीटर में कितने मीटर होते हैं?' },
    back: '1 km = 1000 m',
  },
});

function thermometerAt(numbered: number, division: number, marks: number): Figure {
  return laboratoryThermometer(numbered - (numbered % 20), division, numbered + marks * division);
}

/** Measures where the liquid ends against the first two numbers on the scale. */
function drawnReading({ shapes }: Figure): number {
  const liquid = shapes.flatMap((shape) =>
    shape.kind === 'polygon' && shape.fill === 'accent' ? shape.points.map(([x]) => x) : [],
  );
  const [first, second] = shapes.filter((shape) => shape.kind === 'label');
  if (!first || !second) throw new Error('A scale needs two numbers.');
  const share = (Math.max(...liquid) - first.centre[0]) / (second.centre[0] - first.centre[0]);
  return Number(first.text) + share * (Number(second.text) - Number(first.text));
}

export const readTheThermometer = template({
  id: 'read-a-laboratory-thermometer',
  topicId: 'science-6-using-thermometers',
  values: { numbered: range(0, 90, 10), division: [0.5, 1, 2], marks: range(1, 19) },
  when: ({ division, marks }) => marks * division < 10,
  difficulty: ({ division }) => {
    if (division === 1) return 'easy';
    return division === 2 ? 'medium' : 'hard';
  },
  numbers: 'decimal',
  mistakes: {
    tookOneDegree: { en: 'Took each small division as 1 °C.', hi: 'हर छोटे भाग को 1 °C मान लिया।' },
    tookOneTenth: {
      en: 'Took each small division as 0.1 °C.',
      hi: 'हर छोटे भाग को 0.1 °C मान लिया।',
    },
    ignoredDivisions: {
      en: 'Read the last number passed and ignored the small divisions.',
      hi: 'पिछली लिखी संख्या पढ़ ली और छोटे भाग छोड़ दिए।',
    },
    missedDivision: { en: 'Counted one division too few.', hi: 'एक भाग कम गिना।' },
    countedNumberedMark: {
      en: 'Counted the numbered mark as one of the divisions.',
      hi: 'संख्या वाले निशान को भी एक भाग गिन लिया।',
    },
    tookNextNumber: {
      en: 'Read the next number, which the liquid has not reached.',
      hi: 'अगली संख्या पढ़ ली, जहाँ तक द्रव पहुँचा ही नहीं है।',
    },
    addedToNextNumber: {
      en: 'Added the divisions to the next number, not the last one passed.',
      hi: 'भागों को पिछली संख्या के बजाय अगली संख्या में जोड़ दिया।',
    },
  },
  ask: ({ numbered, division, marks }) => {
    const reading = numbered + marks * division;
    const oneDivision = `10 ÷ ${10 / division} = ${division} °C`;
    const counted = `${numbered} + ${marks} × ${division} = ${reading} °C`;
    return {
      stem: {
        en: 'What temperature does the thermometer show?',
        hi: 'तापमापी कितना ताप दिखा रहा है?',
      },
      figure: thermometerAt(numbered, division, marks),
      key: reading,
      wrong: {
        tookOneDegree: numbered + marks,
        tookOneTenth: numbered + marks / 10,
        ignoredDivisions: numbered,
        missedDivision: reading - division,
        countedNumberedMark: reading + division,
        tookNextNumber: numbered + 10,
        addedToNextNumber: reading + 10,
      },
      steps: [
        { en: `One small division is ${oneDivision}.`, hi: `एक छोटे भाग का मान ${oneDivision} है।` },
        {
          en: `Count the divisions after ${numbered}: ${counted}.`,
          hi: `${numbered} के बाद के भाग गिनिए: ${counted}।`,
        },
      ],
    };
  },
  show: (degrees) => `${numeral(degrees)} °C`,
  isRight: (degrees, { numbered, division, marks }) =>
    isClose(degrees, drawnReading(thermometerAt(numbered, division, marks))),
  flashcard: {
    front: {
      en: 'How do you find the value of one small division on a scale?',
      hi: 'पैमाने के एक छोटे भाग का मान कैसे निकालते हैं?',
    },
    back: {
      en: 'Divide the gap between two numbered marks by the number of divisions between them.',
      hi: 'दो लिखी संख्याओं के अंतर को उनके बीच के भागों की संख्या से भाग देकर।',
    },
  },
});

export const pendulumPeriod = template({
  id: 'time-period-of-a-pendulum',
  topicId: 'science-7-measuring-time',
  values: { oscillations: [10, 15, 20, 25, 30, 40, 50], seconds: range(8, 125) },
  when: ({ oscillations, seconds }) =>
    seconds !== oscillations &&
    (seconds * 10) % oscillations === 0 &&
    seconds >= 0.8 * oscillations &&
    seconds <= 2.5 * oscillations,
  difficulty: ({ oscillations }) => (oscillations === 10 ? 'easy' : 'medium'),
  numbers: 'decimal',
  mistakes: {
    dividedBackwards: {
      en: 'Divided the number of oscillations by the time.',
      hi: 'दोलनों की संख्या को समय से भाग दे दिया।',
    },
    tookOneSwing: {
      en: 'Found the time from one side to the other, which is half an oscillation.',
      hi: 'एक ओर से दूसरी ओर जाने का समय निकाला, जो आधा दोलन है।',
    },
    slippedPoint: {
      en: 'Put the decimal point one place too far to the left.',
      hi: 'दशमलव बिंदु एक स्थान अधिक बाईं ओर लगा दिया।',
    },
    doubled: {
      en: 'Doubled the time, though an oscillation already includes the return.',
      hi: 'समय दुगुना कर दिया, जबकि एक दोलन में लौटना पहले से शामिल है।',
    },
    gaveTotalTime: {
      en: 'Gave the time for all the oscillations.',
      hi: 'सभी दोलनों का कुल समय बता दिया।',
    },
    multiplied: {
      en: 'Multiplied the time by the number of oscillations.',
      hi: 'समय को दोलनों की संख्या से गुणा कर दिया।',
    },
  },
  ask: ({ oscillations, seconds }) => {
    const period = seconds / oscillations;
    return {
      stem: {
        en: `A pendulum makes ${oscillations} oscillations in ${seconds} s. What is its time period?`,
        hi: `एक लोलक ${seconds} s में ${oscillations} दोलन करता है। इसका आवर्तकाल कितना है?`,
      },
      key: period,
      wrong: {
        dividedBackwards: toTwoPlaces(oscillations / seconds),
        tookOneSwing: period / 2,
        slippedPoint: period / 10,
        doubled: period * 2,
        gaveTotalTime: seconds,
        multiplied: seconds * oscillations,
      },
      steps: [
        {
          en: 'Time period = total time ÷ number of oscillations',
          hi: 'आवर्तकाल = कुल समय ÷ दोलनों की संख्या',
        },
        `${seconds} ÷ ${oscillations} = ${numeral(period)} s`,
      ],
    };
  },
  show: (period) => `${numeral(period)} s`,
  isRight: (period, { oscillations, seconds }) => isClose(period * oscillations, seconds),
  flashcard: {
    front: { en: 'What is the time period of a pendulum?', hi: 'लोलक का आवर्तकाल क्या होता है?' },
    back: { en: 'The time it takes for one full oscillation.', hi: 'एक पूरे दोलन में लगा समय।' },
  },
});
