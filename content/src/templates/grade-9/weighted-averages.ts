import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose, toTwoPlaces } from '../../maths/closeness';
import { numeral } from '../../maths/numbers';
import { tex } from '../../maths/tex';

export const combinedMeanOfSections = template({
  id: 'combined-mean-of-two-sections',
  topicId: 'maths-9-weighted-averages',
  values: {
    sizeA: range(10, 50),
    sizeB: range(10, 50),
    meanA: range(45, 90),
    meanB: range(45, 90),
  },
  when: ({ sizeA, sizeB, meanA, meanB }) =>
    (sizeA + sizeB) % 5 === 0 &&
    sizeA !== sizeB &&
    Math.abs(meanA - meanB) > 2 &&
    (10 * (sizeA * meanA + sizeB * meanB)) % (sizeA + sizeB) === 0,
  difficulty: ({ sizeA, sizeB }) => (sizeA % 10 === 0 && sizeB % 10 === 0 ? 'easy' : 'medium'),
  numbers: 'decimal',
  mistakes: {
    averagedMeans: {
      en: 'Averaged the two means, though the sections differ in size.',
      hi: 'दोनों माध्यों का औसत ले लिया, जबकि विद्यार्थियों की संख्या अलग-अलग है।',
    },
    swappedSizes: {
      en: 'Multiplied each mean by the size of the other section.',
      hi: 'हर माध्य को दूसरे सेक्शन की संख्या से गुणा किया।',
    },
    largerSection: {
      en: 'Gave the mean of the larger section.',
      hi: 'बड़े सेक्शन का माध्य ही बता दिया।',
    },
    addedMeans: { en: 'Added the two means.', hi: 'दोनों माध्य जोड़ दिए।' },
    oneTotal: {
      en: 'Left the marks of section B out of the total.',
      hi: 'कुल अंकों में सेक्शन B के अंक नहीं जोड़े।',
    },
  },
  ask: ({ sizeA, sizeB, meanA, meanB }) => {
    const [pupils, marks] = [sizeA + sizeB, sizeA * meanA + sizeB * meanB];
    const findMarks = `${sizeA} × ${meanA} + ${sizeB} × ${meanB} = ${marks}`;
    const findMean = `${marks} ÷ ${pupils} = ${numeral(marks / pupils)}`;
    return {
      stem: {
        en: `The ${sizeA} pupils of section A have a mean of ${meanA} marks. The ${sizeB} pupils of section B have a mean of ${meanB}. What is the mean mark of all these pupils?`,
        hi: `सेक्शन A के ${sizeA} विद्यार्थियों के अंकों का माध्य ${meanA} है और सेक्शन B के ${sizeB} विद्यार्थियों का ${meanB}। इन सभी के अंकों का माध्य क्या है?`,
      },
      key: marks / pupils,
      wrong: {
        averagedMeans: (meanA + meanB) / 2,
        swappedSizes: (sizeB * meanA + sizeA * meanB) / pupils,
        largerSection: sizeA > sizeB ? meanA : meanB,
        addedMeans: meanA + meanB,
        oneTotal: toTwoPlaces((sizeA * meanA) / pupils),
      },
      steps: [
        { en: `Total marks: ${findMarks}`, hi: `कुल अंक: ${findMarks}` },
        {
          en: `Pupils: ${sizeA} + ${sizeB} = ${pupils}`,
          hi: `कुल विद्यार्थी: ${sizeA} + ${sizeB} = ${pupils}`,
        },
        { en: `Mean: ${findMean}`, hi: `माध्य: ${findMean}` },
      ],
    };
  },
  // The marks above the mean must balance those below it.
  isRight: (mean, { sizeA, sizeB, meanA, meanB }) =>
    isClose(sizeA * (meanA - mean), sizeB * (mean - meanB)),
  flashcard: {
    front: {
      en: 'Groups of sizes m and n have means a and b. What is their combined mean?',
      hi: 'm और n सदस्यों वाले समूहों के माध्य a और b हैं। संयुक्त माध्य क्या है?',
    },
    back: tex`\frac{ma + nb}{m + n}`,
  },
});

export const litresForMixture = template({
  id: 'litres-to-reach-a-concentration',
  topicId: 'maths-9-mixtures',
  values: {
    litres: range(2, 30),
    weak: range(5, 40, 5),
    target: range(10, 60, 5),
    strong: range(20, 90, 5),
  },
  when: ({ litres, weak, target, strong }) =>
    weak < target &&
    target - weak <= 3 * (strong - target) &&
    (litres * (target - weak)) % (strong - target) === 0,
  difficulty: ({ weak, target, strong }) => (target - weak === strong - target ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    equalAmounts: {
      en: 'Mixed equal amounts of the two drinks.',
      hi: 'दोनों पेय बराबर मात्रा में मिला दिए।',
    },
    invertedRatio: {
      en: 'Turned the ratio of the two amounts upside down.',
      hi: 'दोनों मात्राओं का अनुपात उलट दिया।',
    },
    wholeMixture: { en: 'Gave the amount of the whole mixture.', hi: 'पूरे मिश्रण की मात्रा बता दी।' },
    replaced: {
      en: 'Replaced part of the first drink instead of adding to it.',
      hi: 'पहले पेय में मिलाने के बजाय उसका कुछ भाग बदल दिया।',
    },
    keptVolume: {
      en: 'Forgot that adding a drink raises the total amount.',
      hi: 'भूल गए कि पेय मिलाने से कुल मात्रा भी बढ़ती है।',
    },
    tookWater: {
      en: 'Ignored the juice already in the first drink.',
      hi: 'पहले पेय में मौजूद रस को नहीं गिना।',
    },
  },
  ask: ({ litres, weak, target, strong }) => {
    const [shortfall, excess] = [target - weak, strong - target];
    const key = (litres * shortfall) / excess;
    return {
      stem: {
        en: `A vessel has ${litres} L of a drink that is ${weak}% juice. How much of a drink that is ${strong}% juice must be added to make it ${target}% juice?`,
        hi: `एक बर्तन में ${weak}% रस वाला ${litres} L पेय है। इसमें ${strong}% रस वाला कितना पेय मिलाएँ कि मिश्रण में ${target}% रस हो जाए?`,
      },
      key,
      wrong: {
        equalAmounts: litres,
        invertedRatio: (litres * excess) / shortfall,
        wholeMixture: litres + key,
        replaced: (litres * shortfall) / (strong - weak),
        keptVolume: (litres * shortfall) / strong,
        tookWater: (litres * target) / excess,
      },
      steps: [
        {
          en: 'Add x litres. The juice in the two drinks equals the juice in the mixture.',
          hi: 'x लीटर मिलाइए। दोनों पेयों का कुल रस मिश्रण के रस के बराबर है।',
        },
        tex`${weak} \times ${litres} + ${strong}x = ${target}(${litres} + x)`,
        tex`${excess}x = ${litres * shortfall}`,
        tex`x = ${key}`,
      ],
    };
  },
  show: (added) => `${added} L`,
  isRight: (added, { litres, weak, target, strong }) =>
    (litres * weak + added * strong) / (litres + added) === target,
  flashcard: {
    front: { en: 'What is the concentration of a mixture?', hi: 'मिश्रण की सांद्रता क्या होती है?' },
    back: {
      en: 'The mean of the concentrations of its parts, weighted by their amounts.',
      hi: 'उसके भागों की सांद्रताओं का भारित माध्य, जिसमें मात्राएँ भार होती हैं।',
    },
  },
});
