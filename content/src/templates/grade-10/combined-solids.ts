import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { type Fraction, lowestTerms } from '../../maths/fraction';
import { numeral } from '../../maths/numbers';
import {
  dome,
  SLICING_TOLERANCE,
  surfaceBySlices,
  TEXTBOOK_PI,
  volumeBySlices,
} from '../../maths/revolution';
import { tex } from '../../maths/tex';

export const surfaceOfCapsule = template({
  id: 'surface-of-cylinder-with-round-ends',
  topicId: 'maths-10-surface-of-combined-solids',
  values: { radius: range(3.5, 21, 3.5), middle: range(4, 50), isWholeGiven: [false, true] },
  when: ({ radius, middle }) => middle > radius && middle <= 8 * radius,
  difficulty: ({ isWholeGiven }) => (isWholeGiven ? 'hard' : 'medium'),
  mistakes: {
    oneEnd: { en: 'Counted only one of the two hemispheres.', hi: 'दो में से केवल एक अर्धगोला गिना।' },
    cylinderOnly: {
      en: 'Found only the curved surface of the cylinder.',
      hi: 'केवल बेलन का वक्र पृष्ठ निकाला।',
    },
    hiddenFaces: {
      en: 'Added the flat ends of the cylinder, which are hidden.',
      hi: 'बेलन के समतल सिरे भी जोड़ दिए, जो ढके हुए हैं।',
    },
    forgotTwo: {
      en: 'Left out the 2 in both 2πrh and 2πr².',
      hi: '2πrh और 2πr² दोनों में 2 छोड़ दिया।',
    },
    forgotSeven: {
      en: 'Multiplied by 22 but did not divide by 7.',
      hi: '22 से गुणा किया, पर 7 से भाग नहीं दिया।',
    },
    usedDiameter: {
      en: 'Used the diameter for the r outside the bracket in 2πr(h + 2r).',
      hi: '2πr(h + 2r) में कोष्ठक के बाहर r के स्थान पर व्यास रखा।',
    },
  },
  ask: ({ radius, middle, isWholeGiven }) => {
    const [tube, end] = [2 * TEXTBOOK_PI * radius * middle, 2 * TEXTBOOK_PI * radius ** 2];
    const [key, whole] = [tube + 2 * end, middle + 2 * radius];
    const length = isWholeGiven
      ? { en: `its whole length is ${whole} cm`, hi: `पूरी लंबाई ${whole} cm` }
      : { en: `the cylinder is ${middle} cm long`, hi: `बेलन की लंबाई ${middle} cm` };
    const formula = tex`2\pi rh + 4\pi r^2 = 2\pi r(h + 2r)`;
    return {
      stem: {
        en: `A solid is a cylinder with a hemisphere on each end, all of diameter ${2 * radius} cm, and ${length.en}. Find its surface area. (π = 22/7)`,
        hi: `एक ठोस में बेलन के दोनों सिरों पर अर्धगोले लगे हैं। सबका व्यास ${2 * radius} cm और ${length.hi} है। ठोस का पृष्ठीय क्षेत्रफल ज्ञात कीजिए। (π = 22/7)`,
      },
      key,
      wrong: {
        oneEnd: key - end,
        cylinderOnly: tube,
        hiddenFaces: key + end,
        forgotTwo: key / 2,
        forgotSeven: 7 * key,
        usedDiameter: 2 * key,
      },
      steps: [
        `r = ${radius} cm, h = ${isWholeGiven ? `${whole} − ${2 * radius} = ` : ''}${middle} cm`,
        { en: `Add the three curved surfaces: ${formula}.`, hi: `तीनों वक्र पृष्ठ जोड़िए: ${formula}।` },
        tex`2 \times \frac{22}{7} \times ${radius} \times ${whole} = ${key}`,
      ],
    };
  },
  show: (area) => `${numeral(area)} cm²`,
  // Adds up thin bands from the middle of the solid to one tip, and doubles them.
  isRight: (area, { radius, middle }) =>
    isClose(
      area / TEXTBOOK_PI,
      2 * surfaceBySlices([[radius, 0], ...dome(radius, middle / 2)]),
      SLICING_TOLERANCE,
    ),
  flashcard: {
    front: {
      en: 'Which surfaces count in the surface area of joined solids?',
      hi: 'जुड़े हुए ठोसों के पृष्ठीय क्षेत्रफल में कौन-से पृष्ठ गिने जाते हैं?',
    },
    back: {
      en: 'Only those on the outside, not the faces where they join.',
      hi: 'केवल बाहर के पृष्ठ, जोड़ वाले फलक नहीं।',
    },
  },
});

/** Each option is a multiple of π. */
export const volumeOfConeOnHemisphere = template({
  id: 'volume-of-cone-on-hemisphere',
  topicId: 'maths-10-volume-of-combined-solids',
  values: { radius: range(2, 15), height: range(2, 30), isWholeGiven: [false, true] },
  when: ({ radius, height }) => height >= radius && height <= 5 * radius,
  difficulty: ({ radius, isWholeGiven }) => {
    if (isWholeGiven) return radius <= 6 ? 'medium' : 'hard';
    return radius <= 6 ? 'easy' : 'medium';
  },
  mistakes: {
    coneOnly: { en: 'Found only the volume of the cone.', hi: 'केवल शंकु का आयतन निकाला।' },
    hemisphereOnly: {
      en: 'Found only the volume of the hemisphere.',
      hi: 'केवल अर्धगोले का आयतन निकाला।',
    },
    wholeSphere: {
      en: 'Added a whole sphere instead of a hemisphere.',
      hi: 'अर्धगोले के बजाय पूरा गोला जोड़ दिया।',
    },
    forgotThird: {
      en: 'Left out the one third in the volume of the cone.',
      hi: 'शंकु के आयतन में एक-तिहाई छोड़ दिया।',
    },
    squaredRadius: {
      en: 'Used r² instead of r³ for the hemisphere.',
      hi: 'अर्धगोले के लिए r³ के बजाय r² लिया।',
    },
    wholeHeight: {
      en: 'Used the height of the whole toy for the cone.',
      hi: 'पूरे खिलौने की ऊँचाई को शंकु की ऊँचाई मान लिया।',
    },
  },
  ask: ({ radius, height, isWholeGiven }) => {
    const thirds = (count: number): Fraction => lowestTerms(count, 3);
    const [cone, hemisphere] = [radius ** 2 * height, 2 * radius ** 3];
    const key = thirds(cone + hemisphere);
    const tall = isWholeGiven
      ? {
          en: `The whole toy is ${height + radius} cm tall`,
          hi: `पूरे खिलौने की ऊँचाई ${height + radius} cm`,
        }
      : { en: `The cone is ${height} cm tall`, hi: `शंकु की ऊँचाई ${height} cm` };
    const findCone = tex`\frac{1}{3}\pi r^2 h = ${thirds(cone)}\pi`;
    const findHemisphere = tex`\frac{2}{3}\pi r^3 = ${thirds(hemisphere)}\pi`;
    return {
      stem: {
        en: `A solid toy is a cone on a hemisphere, both of radius ${radius} cm. ${tall.en}. Find the volume of the toy.`,
        hi: `एक ठोस खिलौने में अर्धगोले पर शंकु लगा है। दोनों की त्रिज्या ${radius} cm और ${tall.hi} है। खिलौने का आयतन ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        coneOnly: thirds(cone),
        hemisphereOnly: thirds(hemisphere),
        wholeSphere: thirds(cone + 2 * hemisphere),
        forgotThird: thirds(3 * cone + hemisphere),
        squaredRadius: thirds(cone + 2 * radius ** 2),
        wholeHeight: isWholeGiven ? thirds(cone + radius ** 3 + hemisphere) : null,
      },
      steps: [
        `r = ${radius} cm, h = ${isWholeGiven ? `${height + radius} − ${radius} = ` : ''}${height} cm`,
        { en: `Cone: ${findCone}`, hi: `शंकु: ${findCone}` },
        { en: `Hemisphere: ${findHemisphere}`, hi: `अर्धगोला: ${findHemisphere}` },
        `${tex`${thirds(cone)}\pi + ${thirds(hemisphere)}\pi = ${key}\pi`} cm³`,
      ],
    };
  },
  show: (multiple) => `${tex`${multiple}\pi`} cm³`,
  // Adds up thin slices from the tip of the cone to the bottom of the hemisphere.
  isRight: ({ value }, { radius, height }) =>
    isClose(value, volumeBySlices([[0, 0], ...dome(radius, height)]), SLICING_TOLERANCE),
  flashcard: {
    front: {
      en: 'What is the volume of a cone on a hemisphere of the same radius?',
      hi: 'समान त्रिज्या के अर्धगोले और शंकु से बने ठोस का आयतन क्या है?',
    },
    back: tex`\frac{1}{3}\pi r^2 h + \frac{2}{3}\pi r^3`,
  },
});
