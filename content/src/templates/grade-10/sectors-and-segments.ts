import { shadedSector, shadedSegment } from '../../figures/circle-theorems';
import { arc } from '../../figures/shapes';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { fitsTwoPlaces, isClose, toTwoPlaces } from '../../maths/closeness';
import { numeral, wholeNumbers } from '../../maths/numbers';
import { TEXTBOOK_PI } from '../../maths/revolution';
import { shoelaceArea } from '../../maths/shoelace';
import { tex } from '../../maths/tex';

/** Taking π as 3.14 and √3 as 1.73, and drawing an arc in straight pieces, shift an area this much. */
const SEGMENT_TOLERANCE = 0.02;

export const areaOfSector = template({
  id: 'area-of-a-sector',
  topicId: 'maths-10-sectors',
  values: {
    radius: range(3, 42),
    degrees: [...wholeNumbers(4, 30).map((each) => 5 * each), 36, 72, 108, 210, 240, 270, 300],
  },
  when: ({ radius, degrees }) => fitsTwoPlaces((degrees / 360) * TEXTBOOK_PI * radius ** 2),
  difficulty: ({ degrees }) => (360 % degrees === 0 ? 'easy' : 'medium'),
  numbers: 'decimal',
  mistakes: {
    arcLength: {
      en: 'Found the length of the arc instead of the area.',
      hi: 'क्षेत्रफल के बजाय चाप की लंबाई निकाली।',
    },
    wholeCircle: { en: 'Found the area of the whole circle.', hi: 'पूरे वृत्त का क्षेत्रफल निकाला।' },
    otherSector: {
      en: 'Found the area of the unshaded sector.',
      hi: 'अछायांकित त्रिज्यखंड का क्षेत्रफल निकाला।',
    },
    used180: {
      en: 'Divided the angle by 180 instead of 360.',
      hi: 'कोण को 360 के बजाय 180 से भाग दिया।',
    },
    notSquared: { en: 'Did not square the radius.', hi: 'त्रिज्या का वर्ग नहीं किया।' },
    halvedRadius: {
      en: 'Halved the radius, as if it were the diameter.',
      hi: 'त्रिज्या को व्यास समझकर आधा कर दिया।',
    },
  },
  ask: ({ radius, degrees }) => {
    const whole = TEXTBOOK_PI * radius ** 2;
    const key = (degrees / 360) * whole;
    const formula = tex`\frac{\theta}{360} \times \pi r^2`;
    return {
      stem: {
        en: `The shaded sector has radius ${radius} cm and angle ${degrees}°. Find its area. (π = 22/7)`,
        hi: `छायांकित त्रिज्यखंड की त्रिज्या ${radius} cm और कोण ${degrees}° है। इसका क्षेत्रफल ज्ञात कीजिए। (π = 22/7)`,
      },
      figure: shadedSector(degrees),
      key,
      wrong: {
        arcLength: toTwoPlaces((2 * key) / radius),
        wholeCircle: toTwoPlaces(whole),
        otherSector: toTwoPlaces(whole - key),
        used180: 2 * key,
        notSquared: toTwoPlaces(key / radius),
        halvedRadius: toTwoPlaces(key / 4),
      },
      steps: [
        { en: `The area of a sector is ${formula}.`, hi: `त्रिज्यखंड का क्षेत्रफल ${formula} होता है।` },
        tex`\frac{${degrees}}{360} \times \frac{22}{7} \times ${radius}^2 = ${key}`,
      ],
    };
  },
  show: (area) => `${numeral(area)} cm²`,
  // A sector is half its arc times its radius. That arc's share of the circumference gives the angle.
  isRight: (area, { radius, degrees }) => {
    const arcLength = (2 * area) / radius;
    return isClose((360 * arcLength) / (2 * TEXTBOOK_PI * radius), degrees);
  },
  flashcard: {
    front: {
      en: 'What is the area of a sector of radius r and angle θ°?',
      hi: 'त्रिज्या r और कोण θ° वाले त्रिज्यखंड का क्षेत्रफल क्या है?',
    },
    back: tex`\frac{\theta}{360} \times \pi r^2`,
  },
});

export const areaOfSegment = template({
  id: 'area-of-a-segment',
  topicId: 'maths-10-segments',
  values: { radius: range(4, 40, 2), degrees: [60, 90, 120], isMajor: [false, true] },
  when: ({ radius, degrees }) => degrees === 90 || radius % 3 === 0,
  difficulty: ({ degrees, isMajor }) => (degrees === 90 && !isMajor ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    gaveSector: {
      en: 'Found the area of the sector instead of the segment.',
      hi: 'वृत्तखंड के बजाय त्रिज्यखंड का क्षेत्रफल निकाला।',
    },
    gaveTriangle: {
      en: 'Found only the area of triangle OAB.',
      hi: 'केवल त्रिभुज OAB का क्षेत्रफल निकाला।',
    },
    otherSegment: {
      en: 'Found the area of the unshaded segment.',
      hi: 'अछायांकित वृत्तखंड का क्षेत्रफल निकाला।',
    },
    wrongSign: {
      en: 'Mixed up adding and subtracting the triangle.',
      hi: 'त्रिभुज को जोड़ने और घटाने में उलट-फेर कर दिया।',
    },
    halvedRadius: {
      en: 'Halved the radius, as if it were the diameter.',
      hi: 'त्रिज्या को व्यास समझकर आधा कर दिया।',
    },
    usedDiameter: {
      en: 'Used the diameter in place of the radius.',
      hi: 'त्रिज्या के स्थान पर व्यास रख दिया।',
    },
  },
  ask: ({ radius, degrees, isMajor }) => {
    const whole = 3.14 * radius ** 2;
    const sector = (whole * degrees) / 360;
    const triangle = (degrees === 90 ? 1 / 2 : 1.73 / 4) * radius ** 2;
    const shaded = (minor: number): number => (isMajor ? whole - minor : minor);
    const key = shaded(sector - triangle);
    const constants = degrees === 90 ? 'π = 3.14' : 'π = 3.14, √3 = 1.73';
    const findSector = tex`\frac{${degrees}}{360} \times 3.14 \times ${radius}^2 = ${sector}`;
    const factor = degrees === 90 ? tex`\frac{1}{2}` : tex`\frac{\sqrt{3}}{4}`;
    const findMinor = `${numeral(sector)} − ${numeral(triangle)} = ${numeral(sector - triangle)} cm²`;
    const findMajor = `${numeral(whole)} − ${numeral(sector - triangle)} = ${numeral(key)} cm²`;
    const majorStep = {
      en: `Major segment = circle − minor segment: ${findMajor}`,
      hi: `दीर्घ वृत्तखंड = वृत्त − लघु वृत्तखंड: ${findMajor}`,
    };
    return {
      stem: {
        en: `A circle has centre O and radius ${radius} cm, and ∠AOB = ${degrees}°. Find the area of the shaded ${isMajor ? 'major' : 'minor'} segment. (${constants})`,
        hi: `वृत्त का केंद्र O, त्रिज्या ${radius} cm और ∠AOB = ${degrees}° है। छायांकित ${isMajor ? 'दीर्घ' : 'लघु'} वृत्तखंड का क्षेत्रफल ज्ञात कीजिए। (${constants})`,
      },
      figure: shadedSegment(degrees, isMajor),
      key,
      wrong: {
        gaveSector: shaded(sector),
        gaveTriangle: triangle,
        otherSegment: whole - key,
        wrongSign: shaded(sector + triangle),
        halvedRadius: toTwoPlaces(key / 4),
        usedDiameter: 4 * key,
      },
      steps: [
        { en: `Minor sector: ${findSector}`, hi: `लघु त्रिज्यखंड: ${findSector}` },
        `△OAB: ${factor} × ${radius}² = ${numeral(triangle)}`,
        { en: `Minor segment: ${findMinor}`, hi: `लघु वृत्तखंड: ${findMinor}` },
        ...(isMajor ? [majorStep] : []),
      ],
    };
  },
  show: (area) => `${numeral(area)} cm²`,
  // Draws the segment as a polygon and measures it.
  isRight: (area, { radius, degrees, isMajor }) =>
    isClose(
      area,
      shoelaceArea(arc([0, 0], radius, 0, isMajor ? 360 - degrees : degrees)),
      SEGMENT_TOLERANCE,
    ),
  flashcard: {
    front: {
      en: 'How do you find the area of a minor segment?',
      hi: 'लघु वृत्तखंड का क्षेत्रफल कैसे निकालते हैं?',
    },
    back: {
      en: 'Area of the sector − area of the triangle',
      hi: 'त्रिज्यखंड का क्षेत्रफल − त्रिभुज का क्षेत्रफल',
    },
  },
});
