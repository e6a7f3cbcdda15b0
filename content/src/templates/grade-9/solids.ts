import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { numeral } from '../../maths/numbers';
import { type Ring, surfaceBySlices, TEXTBOOK_PI, volumeBySlices } from '../../maths/revolution';
import { tex } from '../../maths/tex';

export const surfaceAreaOfCone = template({
  id: 'surface-area-of-a-cone',
  topicId: 'maths-9-surface-area',
  values: { radius: range(3, 28), slant: range(5, 50), hasBase: [false, true] },
  when: ({ radius, slant, hasBase }) =>
    slant > radius &&
    slant <= 5 * radius &&
    (radius * (hasBase ? slant + radius : slant)) % 7 === 0,
  difficulty: ({ hasBase }) => (hasBase ? 'medium' : 'easy'),
  mistakes: {
    otherSurface: {
      en: 'Mixed up the curved and the total surface area.',
      hi: 'वक्र और कुल पृष्ठीय क्षेत्रफल को आपस में बदल दिया।',
    },
    usedCylinder: {
      en: 'Used 2πrl for the curved surface, as for a cylinder.',
      hi: 'वक्र पृष्ठ के लिए बेलन की तरह 2πrl लिया।',
    },
    baseOnly: { en: 'Found only the area of the base.', hi: 'केवल आधार का क्षेत्रफल निकाला।' },
    leftOutPi: { en: 'Did not multiply by π.', hi: 'π से गुणा नहीं किया।' },
    forgotSeven: {
      en: 'Multiplied by 22 but did not divide by 7.',
      hi: '22 से गुणा किया, पर 7 से भाग नहीं दिया।',
    },
    tookThird: {
      en: 'Took one third, as in the formula for volume.',
      hi: 'आयतन के सूत्र की तरह एक-तिहाई कर दिया।',
    },
  },
  ask: ({ radius, slant, hasBase }) => {
    const [curved, base] = [TEXTBOOK_PI * radius * slant, TEXTBOOK_PI * radius ** 2];
    const key = hasBase ? curved + base : curved;
    const surface = hasBase ? { en: 'total', hi: 'कुल' } : { en: 'curved', hi: 'वक्र' };
    const formula = hasBase ? tex`\pi r(l + r)` : tex`\pi rl`;
    return {
      stem: {
        en: `Find the ${surface.en} surface area of a solid cone of radius ${radius} cm and slant height ${slant} cm. (π = 22/7)`,
        hi: `${radius} cm त्रिज्या और ${slant} cm तिर्यक ऊँचाई वाले ठोस शंकु का ${surface.hi} पृष्ठीय क्षेत्रफल ज्ञात कीजिए। (π = 22/7)`,
      },
      key,
      wrong: {
        otherSurface: hasBase ? curved : curved + base,
        usedCylinder: key + curved,
        baseOnly: base,
        leftOutPi: key / TEXTBOOK_PI,
        forgotSeven: key * 7,
        tookThird: key / 3,
      },
      steps: [
        {
          en: `The ${surface.en} surface area is ${formula}.`,
          hi: `${surface.hi} पृष्ठीय क्षेत्रफल ${formula} होता है।`,
        },
        tex`\frac{22}{7} \times ${radius} \times ${hasBase ? `(${slant} + ${radius})` : slant} = ${key}`,
      ],
    };
  },
  show: (area) => `${numeral(area)} cm²`,
  // Measures the surface that the cone's outline sweeps out.
  isRight: (area, { radius, slant, hasBase }) => {
    const tip: Ring = [0, Math.sqrt(slant ** 2 - radius ** 2)];
    const rim: Ring = [radius, 0];
    return isClose(area / TEXTBOOK_PI, surfaceBySlices(hasBase ? [tip, rim, [0, 0]] : [tip, rim]));
  },
  flashcard: {
    front: {
      en: 'What are the curved and the total surface area of a cone?',
      hi: 'शंकु के वक्र और कुल पृष्ठीय क्षेत्रफल क्या हैं?',
    },
    back: { en: 'Curved: πrl. Total: πr(l + r).', hi: 'वक्र: πrl। कुल: πr(l + r)।' },
  },
});

export const volumeOfCylinderOrCone = template({
  id: 'volume-of-cylinder-or-cone',
  topicId: 'maths-9-volume',
  values: {
    radius: range(3, 21),
    height: range(4, 42),
    isCone: [false, true],
    isDiameterGiven: [false, true],
  },
  when: ({ radius, height, isCone }) => (radius * height) % (isCone ? 21 : 7) === 0,
  difficulty: ({ isCone, isDiameterGiven }) => {
    if (isCone) return isDiameterGiven ? 'hard' : 'medium';
    return isDiameterGiven ? 'medium' : 'easy';
  },
  mistakes: {
    otherSolid: {
      en: 'Mixed up the formulas for a cone and a cylinder.',
      hi: 'शंकु और बेलन के सूत्र आपस में बदल दिए।',
    },
    usedDiameter: {
      en: 'Used the diameter in place of the radius.',
      hi: 'त्रिज्या के स्थान पर व्यास रख दिया।',
    },
    notSquared: { en: 'Did not square the radius.', hi: 'त्रिज्या का वर्ग नहीं किया।' },
    doubledRadius: {
      en: 'Doubled the radius instead of squaring it.',
      hi: 'त्रिज्या का वर्ग करने के बजाय उसे दुगुना किया।',
    },
    squaredHeight: {
      en: 'Squared the height instead of the radius.',
      hi: 'त्रिज्या के बजाय ऊँचाई का वर्ग किया।',
    },
    forgotSeven: {
      en: 'Multiplied by 22 but did not divide by 7.',
      hi: '22 से गुणा किया, पर 7 से भाग नहीं दिया।',
    },
  },
  ask: ({ radius, height, isCone, isDiameterGiven }) => {
    const cylinder = (22 * radius ** 2 * height) / 7;
    const key = isCone ? cylinder / 3 : cylinder;
    const solid = isCone ? { en: 'cone', hi: 'शंकु' } : { en: 'cylinder', hi: 'बेलन' };
    const width = isDiameterGiven
      ? { en: `diameter ${2 * radius} cm`, hi: `${2 * radius} cm व्यास` }
      : { en: `radius ${radius} cm`, hi: `${radius} cm त्रिज्या` };
    const third = isCone ? String.raw`\frac{1}{3} \times` : '';
    return {
      stem: {
        en: `Find the volume of a ${solid.en} of ${width.en} and height ${height} cm. (π = 22/7)`,
        hi: `${width.hi} और ${height} cm ऊँचाई वाले ${solid.hi} का आयतन ज्ञात कीजिए। (π = 22/7)`,
      },
      key,
      wrong: {
        otherSolid: isCone ? cylinder : cylinder / 3,
        usedDiameter: 4 * key,
        notSquared: key / radius,
        doubledRadius: (2 * key) / radius,
        squaredHeight: (key * height) / radius,
        forgotSeven: 7 * key,
      },
      steps: [
        `r = ${radius} cm, h = ${height} cm`,
        tex`V = ${third} \pi r^2 h`,
        tex`V = ${third} \frac{22}{7} \times ${radius}^2 \times ${height} = ${key}`,
      ],
    };
  },
  show: (volume) => `${numeral(volume)} cm³`,
  // Measures the space that the solid's outline sweeps out.
  isRight: (volume, { radius, height, isCone }) => {
    const top: Ring = [isCone ? 0 : radius, height];
    return isClose(volume / TEXTBOOK_PI, volumeBySlices([[radius, 0], top]));
  },
  flashcard: {
    front: { en: 'What are the volumes of a cylinder and a cone?', hi: 'बेलन और शंकु के आयतन क्या हैं?' },
    back: { en: 'Cylinder: πr²h. Cone: one third of that.', hi: 'बेलन: πr²h। शंकु: इसका एक-तिहाई।' },
  },
});
