import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose, toTwoPlaces } from '../../maths/closeness';
import { numeral } from '../../maths/numbers';
import { tex } from '../../maths/tex';

const VOLTAGES = [
  3, 4, 6, 8, 9, 10, 12, 15, 18, 20, 24, 30, 36, 40, 48, 50, 60, 80, 90, 100, 110, 120, 150, 180,
  200, 220, 240,
];

/** Paise always take two digits: ₹6.50, not ₹6.5. */
function rupees(amount: number): string {
  return `₹${numeral(amount).replace(/\.\d$/, '$&0')}`;
}

export const currentAtNewVoltage = template({
  id: 'current-at-a-higher-voltage',
  topicId: 'science-10-ohms-law',
  values: { voltage: VOLTAGES, current: range(0.5, 5, 0.5), newVoltage: VOLTAGES },
  when: ({ voltage, current, newVoltage }) => {
    const resistance = voltage / current;
    const isTidy = Number.isInteger(resistance) && (newVoltage * 10) % resistance === 0;
    return isTidy && newVoltage > voltage && newVoltage <= 10 * resistance;
  },
  difficulty: ({ current }) => (Number.isInteger(current) ? 'easy' : 'medium'),
  numbers: 'decimal',
  mistakes: {
    keptCurrent: {
      en: 'Assumed that the current stays the same.',
      hi: 'मान लिया कि धारा वही रहती है।',
    },
    tookInverse: {
      en: 'Made the current fall as the voltage rises.',
      hi: 'विभवांतर बढ़ने पर धारा घटा दी।',
    },
    gaveIncrease: {
      en: 'Found only the increase in the current.',
      hi: 'केवल धारा में हुई वृद्धि निकाली।',
    },
    gaveResistance: {
      en: 'Stopped after finding the resistance.',
      hi: 'प्रतिरोध निकालकर ही रुक गए।',
    },
    multiplied: {
      en: 'Multiplied the voltage by the resistance.',
      hi: 'विभवांतर को प्रतिरोध से गुणा कर दिया।',
    },
    addedCurrents: {
      en: 'Added the old current to the new one.',
      hi: 'नई धारा में पुरानी धारा जोड़ दी।',
    },
  },
  ask: ({ voltage, current, newVoltage }) => {
    const resistance = voltage / current;
    const newCurrent = newVoltage / resistance;
    return {
      stem: {
        en: `A coil of fixed resistance draws ${current} A at ${voltage} V. What current does it draw at ${newVoltage} V?`,
        hi: `नियत प्रतिरोध की एक कुंडली ${voltage} V पर ${current} A धारा लेती है। ${newVoltage} V पर यह कितनी धारा लेगी?`,
      },
      key: newCurrent,
      wrong: {
        keptCurrent: current,
        tookInverse: toTwoPlaces((current * voltage) / newVoltage),
        gaveIncrease: newCurrent - current,
        gaveResistance: resistance,
        multiplied: newVoltage * resistance,
        addedCurrents: newCurrent + current,
      },
      steps: [
        `R = V ÷ I = ${voltage} ÷ ${current} = ${resistance} Ω`,
        `I = V ÷ R = ${newVoltage} ÷ ${resistance} = ${newCurrent} A`,
      ],
    };
  },
  show: (amperes) => `${numeral(amperes)} A`,
  // The currents must be in the ratio of the two voltages.
  isRight: (amperes, { voltage, current, newVoltage }) =>
    isClose(amperes / current, newVoltage / voltage),
  flashcard: {
    front: { en: "What is Ohm's law?", hi: 'ओम का नियम क्या है?' },
    back: { en: 'At a steady temperature, V = IR.', hi: 'नियत ताप पर V = IR।' },
  },
});

export const seriesAndParallel = template({
  id: 'resistance-of-a-mixed-circuit',
  topicId: 'science-10-series-and-parallel',
  values: { first: range(2, 30), second: range(3, 60), third: range(1, 20) },
  when: ({ first, second }) => first < second && (first * second * 10) % (first + second) === 0,
  difficulty: ({ first, second }) =>
    (first * second) % (first + second) === 0 ? 'medium' : 'hard',
  numbers: 'decimal',
  mistakes: {
    leftOutSeries: {
      en: 'Left out the resistor in series.',
      hi: 'श्रेणीक्रम वाला प्रतिरोधक छोड़ दिया।',
    },
    leftOutPair: { en: 'Left out the parallel pair.', hi: 'पार्श्वक्रम वाला जोड़ा छोड़ दिया।' },
    forgotToInvert: {
      en: 'Used 1/R of the parallel pair as its resistance.',
      hi: 'पार्श्वक्रम के जोड़े के 1/R को ही उसका प्रतिरोध मान लिया।',
    },
    addedAll: {
      en: 'Added all three, as if they were in series.',
      hi: 'तीनों को श्रेणीक्रम में मानकर जोड़ दिया।',
    },
    averagedPair: {
      en: 'Took the average of the two resistors in parallel.',
      hi: 'पार्श्वक्रम के दोनों प्रतिरोधों का औसत ले लिया।',
    },
    tookSmaller: {
      en: 'Counted only the smaller of the two resistors in parallel.',
      hi: 'पार्श्वक्रम के दो प्रतिरोधों में से केवल छोटा लिया।',
    },
  },
  ask: ({ first, second, third }) => {
    const pair = (first * second) / (first + second);
    const reciprocals = tex`\frac{1}{R} = \frac{1}{${first}} + \frac{1}{${second}}`;
    const total = `${pair} + ${third} = ${numeral(pair + third)} Ω`;
    return {
      stem: {
        en: `Resistors of ${first} Ω and ${second} Ω are in parallel. This pair is in series with ${third} Ω. What is the total resistance?`,
        hi: `${first} Ω और ${second} Ω के प्रतिरोधक पार्श्वक्रम में हैं। यह जोड़ा ${third} Ω के साथ श्रेणीक्रम में है। कुल प्रतिरोध कितना है?`,
      },
      key: pair + third,
      wrong: {
        leftOutSeries: pair,
        leftOutPair: third,
        forgotToInvert: toTwoPlaces(1 / pair + third),
        addedAll: first + second + third,
        averagedPair: (first + second) / 2 + third,
        tookSmaller: first + third,
      },
      steps: [
        {
          en: `For the pair, ${reciprocals}, so R = ${pair} Ω.`,
          hi: `जोड़े के लिए ${reciprocals}, इसलिए R = ${pair} Ω।`,
        },
        { en: `In series, resistances add: ${total}.`, hi: `श्रेणीक्रम में प्रतिरोध जुड़ते हैं: ${total}।` },
      ],
    };
  },
  show: (ohms) => `${numeral(ohms)} Ω`,
  // Sends 1 A through the option: the currents in the two branches must add up to it.
  isRight: (ohms, { first, second, third }) => {
    const voltsAcrossPair = ohms - third;
    return isClose(voltsAcrossPair / first + voltsAcrossPair / second, 1);
  },
  flashcard: {
    front: { en: 'How do resistances combine?', hi: 'प्रतिरोधों का संयोजन कैसे होता है?' },
    back: {
      en: 'In series, R = R₁ + R₂. In parallel, 1/R = 1/R₁ + 1/R₂.',
      hi: 'श्रेणीक्रम में R = R₁ + R₂। पार्श्वक्रम में 1/R = 1/R₁ + 1/R₂।',
    },
  },
});

export const costOfElectricity = template({
  id: 'cost-of-running-an-appliance',
  topicId: 'science-10-electric-power',
  values: {
    watts: range(200, 2000, 100),
    hours: range(2, 10),
    days: [7, 10, 15, 20, 28, 30, 31],
    rate: range(4, 9, 0.5),
  },
  when: ({ watts, hours, days, rate }) => (watts * hours * days * rate) % 1000 === 0,
  difficulty: ({ days, rate }) => (Number.isInteger(rate) && days % 5 === 0 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    oneDayOnly: { en: 'Found the cost for only one day.', hi: 'केवल एक दिन का खर्च निकाला।' },
    forgotHours: {
      en: 'Did not multiply by the hours of use each day.',
      hi: 'प्रतिदिन के घंटों से गुणा नहीं किया।',
    },
    gaveEnergy: {
      en: 'Found the energy in kWh but did not multiply by the rate.',
      hi: 'kWh में ऊर्जा निकाली, पर दर से गुणा नहीं किया।',
    },
    tookHundredWatts: { en: 'Took 1 kW as 100 W.', hi: '1 kW को 100 W मान लिया।' },
    keptWatts: { en: 'Did not change watts to kilowatts.', hi: 'वाट को किलोवाट में नहीं बदला।' },
    ranAllDay: { en: 'Counted 24 hours of use each day.', hi: 'प्रतिदिन 24 घंटे का उपयोग गिन लिया।' },
  },
  ask: ({ watts, hours, days, rate }) => {
    const energy = (watts * hours * days) / 1000;
    const cost = energy * rate;
    const used = `${watts / 1000} × ${hours} × ${days} = ${numeral(energy)} kWh`;
    const billed = `${numeral(energy)} × ${rupees(rate)} = ${rupees(cost)}`;
    return {
      stem: {
        en: `An appliance rated ${watts} W runs ${hours} hours a day for ${days} days. What does this cost at ${rupees(rate)} per kWh?`,
        hi: `${watts} W का एक उपकरण ${days} दिन तक प्रतिदिन ${hours} घंटे चलता है। ${rupees(rate)} प्रति kWh की दर से कितना खर्च होगा?`,
      },
      key: cost,
      wrong: {
        oneDayOnly: cost / days,
        forgotHours: cost / hours,
        gaveEnergy: energy,
        tookHundredWatts: cost * 10,
        keptWatts: cost * 1000,
        ranAllDay: (cost / hours) * 24,
      },
      steps: [
        `${watts} W = ${watts / 1000} kW`,
        { en: `Energy = ${used}`, hi: `ऊर्जा = ${used}` },
        { en: `Cost = ${billed}`, hi: `खर्च = ${billed}` },
      ],
    };
  },
  show: (cost) => rupees(cost),
  // Finds how many hours of running the option's money would buy.
  isRight: (cost, { watts, hours, days, rate }) =>
    isClose(((cost / rate) * 1000) / watts, hours * days),
  flashcard: {
    front: { en: 'What is one kilowatt hour?', hi: 'एक किलोवाट घंटा क्या है?' },
    back: { en: 'The energy that 1000 W uses in one hour.', hi: '1000 W पर एक घंटे में खर्च हुई ऊर्जा।' },
  },
});
