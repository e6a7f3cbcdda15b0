import type { ClassInterval } from '../../figures/grouped-table';
import { template } from '../../generator/template';
import { isClose, toTwoPlaces } from '../../maths/closeness';
import {
  classesOf,
  classMark,
  GROUPED_MARKS,
  marksTable,
  pupilsIn,
} from '../../maths/grouped-marks';
import { sum } from '../../maths/numbers';
import { tex } from '../../maths/tex';

function productsOf(classes: readonly ClassInterval[]): number[] {
  return classes.map((interval) => interval.frequency * classMark(interval));
}

export const meanOfGroupedData = template({
  id: 'mean-of-grouped-data',
  topicId: 'maths-10-grouped-mean',
  values: GROUPED_MARKS,
  when: (marks) => {
    const classes = classesOf(marks);
    return (10 * sum(productsOf(classes))) % pupilsIn(classes) === 0;
  },
  difficulty: (marks) =>
    marks.scale.start === 0 && pupilsIn(classesOf(marks)) % 10 === 0 ? 'easy' : 'medium',
  numbers: 'decimal',
  mistakes: {
    lowerLimits: {
      en: 'Used the lower limits instead of the class marks.',
      hi: 'वर्ग चिह्नों के बजाय निम्न सीमाएँ लीं।',
    },
    upperLimits: {
      en: 'Used the upper limits instead of the class marks.',
      hi: 'वर्ग चिह्नों के बजाय उपरि सीमाएँ लीं।',
    },
    ignoredFrequencies: {
      en: 'Averaged the class marks without their frequencies.',
      hi: 'बारंबारताओं को छोड़कर वर्ग चिह्नों का औसत लिया।',
    },
    dividedByClasses: {
      en: 'Divided by the number of classes instead of the number of pupils.',
      hi: 'विद्यार्थियों की संख्या के बजाय वर्गों की संख्या से भाग दिया।',
    },
    averagedFrequencies: { en: 'Averaged the frequencies.', hi: 'बारंबारताओं का औसत ले लिया।' },
    missedClass: { en: 'Left the last class out of Σfx.', hi: 'Σfx में अंतिम वर्ग छोड़ दिया।' },
  },
  ask: (marks) => {
    const classes = classesOf(marks);
    const [products, pupils, classMarks] = [
      productsOf(classes),
      pupilsIn(classes),
      classes.map(classMark),
    ];
    const total = sum(products);
    const [key, middle] = [total / pupils, sum(classMarks) / classes.length];
    return {
      stem: {
        en: 'Find the mean of these grouped marks.',
        hi: 'इन वर्गीकृत प्राप्तांकों का माध्य ज्ञात कीजिए।',
      },
      figure: (language) => marksTable(marks, language),
      key,
      wrong: {
        lowerLimits: key - marks.scale.width / 2,
        upperLimits: key + marks.scale.width / 2,
        ignoredFrequencies: middle,
        dividedByClasses: total / classes.length,
        averagedFrequencies: pupils / classes.length,
        missedClass: toTwoPlaces(sum(products.slice(0, -1)) / pupils),
      },
      steps: [
        {
          en: `Class marks x: ${classMarks.join(', ')}`,
          hi: `वर्ग चिह्न x: ${classMarks.join(', ')}`,
        },
        `Σfx = ${products.join(' + ')} = ${total}`,
        `Σf = ${pupils}`,
        tex`\bar{x} = \frac{${total}}{${pupils}} = ${key}`,
      ],
    };
  },
  // The deviations from the mean must cancel out.
  isRight: (mean, marks) =>
    isClose(
      sum(classesOf(marks).map((interval) => interval.frequency * (classMark(interval) - mean))),
      0,
    ),
  flashcard: {
    front: {
      en: 'What is the mean of grouped data with class marks x and frequencies f?',
      hi: 'वर्ग चिह्न x और बारंबारता f वाले वर्गीकृत आँकड़ों का माध्य क्या है?',
    },
    back: tex`\bar{x} = \frac{\sum fx}{\sum f}`,
  },
});
