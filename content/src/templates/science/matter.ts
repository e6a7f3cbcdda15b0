import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { numeral } from '../../maths/numbers';

/** Keeps a wrong option as tidy as the key, which would otherwise stand out. */
function toOnePlace(number: number): number {
  return Math.round(number * 10) / 10;
}

export const pressureUnderCrate = template({
  id: 'pressure-under-a-crate',
  topicId: 'science-8-pressure',
  values: {
    weight: range(600, 3600, 20),
    length: [1.5, 2, 2.5, 3],
    width: [0.4, 0.5, 0.8, 1.2, 1.5, 2],
  },
  when: ({ weight, length, width }) =>
    width < length &&
    length * width !== 1 &&
    (weight * 100) % Math.round(length * width * 100) === 0,
  difficulty: ({ length, width }) => (Number.isInteger(length * width) ? 'medium' : 'hard'),
  mistakes: {
    multiplied: { en: 'Multiplied the force by the area.', hi: 'बल को क्षेत्रफल से गुणा कर दिया।' },
    gaveForce: {
      en: 'Gave the force without dividing by the area.',
      hi: 'क्षेत्रफल से भाग दिए बिना बल ही बता दिया।',
    },
    addedSides: {
      en: 'Added the length and width to find the area.',
      hi: 'क्षेत्रफल के लिए लंबाई और चौड़ाई जोड़ दीं।',
    },
    usedPerimeter: {
      en: 'Divided by the perimeter, not the area.',
      hi: 'क्षेत्रफल के बजाय परिमाप से भाग दिया।',
    },
    usedWidthOnly: { en: 'Divided by the width alone.', hi: 'केवल चौड़ाई से भाग दिया।' },
    multipliedByLength: {
      en: 'Divided by the width but multiplied by the length.',
      hi: 'चौड़ाई से भाग दिया, पर लंबाई से गुणा कर दिया।',
    },
    tookWeightAsMass: {
      en: 'Multiplied the weight by 10, as if it were a mass in kg.',
      hi: 'भार को kg में द्रव्यमान मानकर 10 से गुणा कर दिया।',
    },
  },
  ask: ({ weight, length, width }) => {
    const area = length * width;
    const pressure = weight / area;
    const base = `${length} × ${width} = ${numeral(area)} m²`;
    const divided = `${weight} ÷ ${numeral(area)} = ${numeral(pressure)} Pa`;
    return {
      stem: {
        en: `A crate weighs ${weight} N. Its flat base is ${length} m by ${width} m. What pressure does it exert on the floor?`,
        hi: `एक पेटी का भार ${weight} N है। इसका समतल आधार ${length} m लंबा और ${width} m चौड़ा है। यह फ़र्श पर कितना दाब डालती है?`,
      },
      key: pressure,
      wrong: {
        multiplied: Math.round(weight * area),
        gaveForce: weight,
        addedSides: Math.round(weight / (length + width)),
        usedPerimeter: Math.round(weight / (2 * (length + width))),
        usedWidthOnly: Math.round(weight / width),
        multipliedByLength: Math.round((weight / width) * length),
        tookWeightAsMass: pressure * 10,
      },
      steps: [
        { en: `Area = ${base}`, hi: `क्षेत्रफल = ${base}` },
        { en: `Pressure = force ÷ area = ${divided}`, hi: `दाब = बल ÷ क्षेत्रफल = ${divided}` },
      ],
    };
  },
  show: (pressure) => `${numeral(pressure)} Pa`,
  isRight: (pressure, { weight, length, width }) => isClose(pressure * length * width, weight),
  flashcard: {
    front: { en: 'What is pressure?', hi: 'दाब क्या है?' },
    back: {
      en: 'Force per unit area. 1 Pa = 1 N/m².',
      hi: 'प्रति एकांक क्षेत्रफल पर लगा बल। 1 Pa = 1 N/m²।',
    },
  },
});

export const densityByDisplacement = template({
  id: 'density-by-displacement',
  topicId: 'science-8-density',
  values: { mass: range(10, 250), before: range(20, 60, 5), rise: range(4, 30) },
  when: ({ mass, before, rise }) => {
    // Few densities are whole, or the key would too often be the shortest option.
    const isTidy = (mass * 10) % rise === 0 && (mass % rise !== 0 || rise % 5 === 0);
    return isTidy && rise < before && mass >= 2 * rise && mass <= 9 * rise;
  },
  difficulty: ({ mass, rise }) => (mass % rise === 0 || rise % 10 === 0 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    usedFinalReading: {
      en: 'Took the final reading as the volume of the object.',
      hi: 'अंतिम पाठ्यांक को ही वस्तु का आयतन मान लिया।',
    },
    usedFirstReading: { en: 'Divided by the volume of the water.', hi: 'जल के आयतन से भाग दे दिया।' },
    dividedBackwards: {
      en: 'Divided the volume by the mass.',
      hi: 'आयतन को द्रव्यमान से भाग दे दिया।',
    },
    multiplied: { en: 'Multiplied the mass by the volume.', hi: 'द्रव्यमान को आयतन से गुणा कर दिया।' },
    subtracted: { en: 'Subtracted the volume from the mass.', hi: 'द्रव्यमान में से आयतन घटा दिया।' },
    slippedPoint: {
      en: 'Put the decimal point one place too far to the right.',
      hi: 'दशमलव बिंदु एक स्थान अधिक दाईं ओर लगा दिया।',
    },
  },
  ask: ({ mass, before, rise }) => {
    const after = before + rise;
    const volume = `${after} − ${before} = ${rise} mL = ${rise} cm³`;
    const divided = `${mass} ÷ ${rise} = ${numeral(mass / rise)} g/cm³`;
    return {
      stem: {
        en: `An object of mass ${mass} g sinks fully in a measuring cylinder. The water rises from ${before} mL to ${after} mL. What is the object's density?`,
        hi: `${mass} g की एक वस्तु मापक सिलिंडर में पूरी डूब जाती है। जल ${before} mL से ${after} mL तक चढ़ जाता है। वस्तु का घनत्व कितना है?`,
      },
      key: mass / rise,
      wrong: {
        usedFinalReading: toOnePlace(mass / after),
        usedFirstReading: toOnePlace(mass / before),
        dividedBackwards: toOnePlace(rise / mass),
        multiplied: mass * rise,
        subtracted: mass - rise,
        slippedPoint: (mass * 10) / rise,
      },
      steps: [
        { en: `Volume = ${volume}`, hi: `आयतन = ${volume}` },
        { en: `Density = mass ÷ volume = ${divided}`, hi: `घनत्व = द्रव्यमान ÷ आयतन = ${divided}` },
      ],
    };
  },
  show: (density) => `${numeral(density)} g/cm³`,
  isRight: (density, { mass, rise }) => isClose(density * rise, mass),
  flashcard: {
    front: {
      en: 'How do you find the density of an irregular solid?',
      hi: 'अनियमित आकार के ठोस का घनत्व कैसे निकालते हैं?',
    },
    back: {
      en: 'Divide its mass by the volume of water it displaces when fully sunk.',
      hi: 'उसके द्रव्यमान को पूरा डूबने पर हटाए गए जल के आयतन से भाग देकर।',
    },
  },
});

export const massPercentage = template({
  id: 'mass-percentage-of-a-solution',
  topicId: 'science-9-solutions-and-colloids',
  values: { sugar: range(4, 120), solution: range(50, 600, 10) },
  when: ({ sugar, solution }) => sugar <= 0.4 * solution && (sugar * 1000) % solution === 0,
  difficulty: ({ solution }) => {
    if (solution === 100) return 'easy';
    return solution % 100 === 0 ? 'medium' : 'hard';
  },
  numbers: 'decimal',
  mistakes: {
    dividedByWater: {
      en: 'Divided by the mass of the water, not of the solution.',
      hi: 'विलयन के बजाय जल के द्रव्यमान से भाग दिया।',
    },
    gaveWaterShare: { en: 'Found the percentage of water.', hi: 'जल का प्रतिशत निकाल दिया।' },
    gaveMass: {
      en: 'Took the mass of the sugar as its percentage.',
      hi: 'चीनी के द्रव्यमान को ही प्रतिशत मान लिया।',
    },
    forgotHundred: { en: 'Did not multiply by 100.', hi: '100 से गुणा नहीं किया।' },
    multipliedByTen: { en: 'Multiplied by 10 instead of 100.', hi: '100 के बजाय 10 से गुणा किया।' },
    countedSugarTwice: {
      en: 'Counted the sugar twice in the mass of the solution.',
      hi: 'विलयन के द्रव्यमान में चीनी को दो बार गिन लिया।',
    },
  },
  ask: ({ sugar, solution }) => {
    const water = solution - sugar;
    const percentage = (sugar * 100) / solution;
    return {
      stem: {
        en: `${sugar} g of sugar is dissolved in ${water} g of water. What is the mass percentage of sugar in the solution?`,
        hi: `${water} g जल में ${sugar} g चीनी घोली गई। विलयन में चीनी का द्रव्यमान प्रतिशत कितना है?`,
      },
      key: percentage,
      wrong: {
        dividedByWater: toOnePlace((sugar * 100) / water),
        gaveWaterShare: 100 - percentage,
        gaveMass: sugar,
        forgotHundred: sugar / solution,
        multipliedByTen: percentage / 10,
        countedSugarTwice: toOnePlace((sugar * 100) / (solution + sugar)),
      },
      steps: [
        {
          en: `Mass of solution = ${sugar} + ${water} = ${solution} g`,
          hi: `विलयन का द्रव्यमान = ${sugar} + ${water} = ${solution} g`,
        },
        `${sugar} ÷ ${solution} × 100 = ${numeral(percentage)}%`,
      ],
    };
  },
  show: (percentage) => `${numeral(percentage)}%`,
  // The shares of sugar and water must be in the ratio of their masses.
  isRight: (percentage, { sugar, solution }) =>
    isClose(percentage * (solution - sugar), (100 - percentage) * sugar),
  flashcard: {
    front: {
      en: 'How do you find the mass percentage of a solution?',
      hi: 'विलयन का द्रव्यमान प्रतिशत कैसे निकालते हैं?',
    },
    back: {
      en: 'Mass of solute ÷ mass of solution × 100',
      hi: 'विलेय का द्रव्यमान ÷ विलयन का द्रव्यमान × 100',
    },
  },
});
