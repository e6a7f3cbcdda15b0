import type { ClassInterval } from '../../figures/grouped-table';
import { template } from '../../generator/template';
import { fitsTwoPlaces, isClose, toTwoPlaces } from '../../maths/closeness';
import {
  classesOf,
  classMark,
  GROUPED_MARKS,
  type GroupedMarks,
  marksTable,
  pupilsIn,
} from '../../maths/grouped-marks';
import { pointAlong } from '../../maths/measuring-points';
import { sum } from '../../maths/numbers';
import { tex } from '../../maths/tex';

const NO_CLASS: ClassInterval = { lower: 0, upper: 0, frequency: 0 };

const FROM_CLASS_MARK = { en: 'Used the class mark as l.', hi: 'वर्ग चिह्न को l मान लिया।' };
const FROM_UPPER_LIMIT = {
  en: 'Used the upper limit of the class as l.',
  hi: 'वर्ग की उपरि सीमा को l मान लिया।',
};
const FORGOT_LOWER_LIMIT = { en: 'Did not add the lower limit l.', hi: 'निम्न सीमा l नहीं जोड़ी।' };
const SUBTRACTED = {
  en: 'Subtracted from l instead of adding to it.',
  hi: 'l में जोड़ने के बजाय उसमें से घटा दिया।',
};

/** The modal class, with the classes on either side of it. */
function aroundPeak(marks: GroupedMarks): [ClassInterval, ClassInterval, ClassInterval] {
  const classes = classesOf(marks);
  const frequencies = classes.map(({ frequency }) => frequency);
  const peak = frequencies.indexOf(Math.max(...frequencies));
  return [classes[peak - 1] ?? NO_CLASS, classes[peak] ?? NO_CLASS, classes[peak + 1] ?? NO_CLASS];
}

export const modeOfGroupedData = template({
  id: 'mode-of-grouped-data',
  topicId: 'maths-10-grouped-mode',
  values: GROUPED_MARKS,
  when: (marks) => {
    const [{ frequency: f0 }, { frequency: f1 }, { frequency: f2 }] = aroundPeak(marks);
    const peaks = classesOf(marks).filter(({ frequency }) => frequency === f1);
    return (
      peaks.length === 1 &&
      f0 * f2 > 0 &&
      f0 !== f2 &&
      fitsTwoPlaces(((f1 - f0) * marks.scale.width) / (2 * f1 - f0 - f2))
    );
  },
  difficulty: 'medium',
  numbers: 'decimal',
  mistakes: {
    gaveClassMark: {
      en: 'Found the right class, but gave its class mark.',
      hi: 'सही वर्ग चुना, पर उसका वर्ग चिह्न ही बता दिया।',
    },
    swappedNeighbours: {
      en: 'Swapped the frequencies before and after the modal class.',
      hi: 'बहुलक वर्ग से पहले और बाद की बारंबारताएँ आपस में बदल दीं।',
    },
    fromUpperLimit: FROM_UPPER_LIMIT,
    fromClassMark: FROM_CLASS_MARK,
    forgotLowerLimit: FORGOT_LOWER_LIMIT,
    subtracted: SUBTRACTED,
  },
  ask: (marks) => {
    const [{ frequency: f0 }, modal, { frequency: f2 }] = aroundPeak(marks);
    const { lower, upper, frequency: f1 } = modal;
    const beyond = ((f1 - f0) / (2 * f1 - f0 - f2)) * (upper - lower);
    return {
      stem: {
        en: 'Find the mode of these grouped marks.',
        hi: 'इन वर्गीकृत प्राप्तांकों का बहुलक ज्ञात कीजिए।',
      },
      figure: (language) => marksTable(marks, language),
      key: lower + beyond,
      wrong: {
        gaveClassMark: classMark(modal),
        swappedNeighbours: upper - beyond,
        fromUpperLimit: upper + beyond,
        fromClassMark: classMark(modal) + beyond,
        forgotLowerLimit: beyond,
        subtracted: lower - beyond,
      },
      steps: [
        { en: `The modal class is ${lower}–${upper}.`, hi: `बहुलक वर्ग ${lower}–${upper} है।` },
        `l = ${lower}, h = ${upper - lower}, f₁ = ${f1}, f₀ = ${f0}, f₂ = ${f2}`,
        tex`${lower} + \frac{${f1} - ${f0}}{${2 * f1} - ${f0} - ${f2}} \times ${upper - lower} = ${lower + beyond}`,
      ],
    };
  },
  // On a histogram, the lines from the tallest bar's corners to its neighbours' cross above the mode.
  isRight: (mode, marks) => {
    const [before, { lower, upper, frequency }, after] = aroundPeak(marks);
    const share = (mode - lower) / (upper - lower);
    const [, rising] = pointAlong([lower, before.frequency], [upper, frequency], share);
    const [, falling] = pointAlong([lower, frequency], [upper, after.frequency], share);
    return isClose(rising, falling);
  },
  flashcard: {
    front: {
      en: 'What is the formula for the mode of grouped data?',
      hi: 'वर्गीकृत आँकड़ों के बहुलक का सूत्र क्या है?',
    },
    back: tex`l + \frac{f_1 - f_0}{2f_1 - f_0 - f_2} \times h`,
  },
});

/** The median class, half the number of pupils, and the number in the classes below it. */
function middleOf(marks: GroupedMarks): { interval: ClassInterval; half: number; below: number } {
  const classes = classesOf(marks);
  const half = pupilsIn(classes) / 2;
  let below = 0;
  for (const interval of classes) {
    if (below + interval.frequency > half) return { interval, half, below };
    below += interval.frequency;
  }
  throw new Error('A table with no pupils has no median.');
}

export const medianOfGroupedData = template({
  id: 'median-of-grouped-data',
  topicId: 'maths-10-grouped-median',
  values: GROUPED_MARKS,
  when: (marks) => {
    const { interval, half, below } = middleOf(marks);
    return half > below && fitsTwoPlaces(((half - below) * marks.scale.width) / interval.frequency);
  },
  difficulty: 'hard',
  numbers: 'decimal',
  mistakes: {
    fromClassMark: FROM_CLASS_MARK,
    ownCumulative: {
      en: 'Used the cumulative frequency of the median class itself as cf.',
      hi: 'माध्यक वर्ग की ही संचयी बारंबारता को cf मान लिया।',
    },
    usedN: { en: 'Used n instead of n/2 in the formula.', hi: 'सूत्र में n/2 के बजाय n रखा।' },
    fromUpperLimit: FROM_UPPER_LIMIT,
    forgotLowerLimit: FORGOT_LOWER_LIMIT,
    subtracted: SUBTRACTED,
  },
  ask: (marks) => {
    const { interval, half, below } = middleOf(marks);
    const { lower, upper, frequency } = interval;
    const { width } = marks.scale;
    const beyond = ((half - below) / frequency) * width;
    return {
      stem: {
        en: 'Find the median of these grouped marks.',
        hi: 'इन वर्गीकृत प्राप्तांकों का माध्यक ज्ञात कीजिए।',
      },
      figure: (language) => marksTable(marks, language),
      key: lower + beyond,
      wrong: {
        fromClassMark: classMark(interval) + beyond,
        ownCumulative: lower + beyond - width,
        usedN: toTwoPlaces(lower + ((2 * half - below) / frequency) * width),
        fromUpperLimit: upper + beyond,
        forgotLowerLimit: beyond,
        subtracted: lower - beyond,
      },
      steps: [
        {
          en: `The cumulative frequency first passes n/2 = ${half} in the class ${lower}–${upper}.`,
          hi: `संचयी बारंबारता पहली बार वर्ग ${lower}–${upper} में n/2 = ${half} से अधिक होती है।`,
        },
        `l = ${lower}, cf = ${below}, f = ${frequency}, h = ${width}`,
        tex`${lower} + \frac{${half} - ${below}}{${frequency}} \times ${width} = ${lower + beyond}`,
      ],
    };
  },
  // Half of the histogram's area must lie to the left of the median.
  isRight: (median, marks) => {
    const classes = classesOf(marks);
    const areas = classes.map(
      ({ lower, upper, frequency }) => frequency * Math.max(0, Math.min(median, upper) - lower),
    );
    return isClose(2 * sum(areas), pupilsIn(classes) * marks.scale.width);
  },
  flashcard: {
    front: {
      en: 'What is the formula for the median of grouped data?',
      hi: 'वर्गीकृत आँकड़ों के माध्यक का सूत्र क्या है?',
    },
    back: tex`l + \frac{\frac{n}{2} - cf}{f} \times h`,
  },
});
