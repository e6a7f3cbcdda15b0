import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose, toTwoPlaces } from '../../maths/closeness';
import { fraction, lowestTerms } from '../../maths/fraction';
import { numeral } from '../../maths/numbers';
import { tex } from '../../maths/tex';

const FOCAL_LENGTHS = [5, 6, 8, 10, 12, 15, 16, 18, 20, 24, 25, 30].flatMap((size) => [
  size,
  -size,
]);

const IMAGE_MISTAKES = {
  flippedSign: {
    en: 'Gave the image distance the wrong sign.',
    hi: 'प्रतिबिंब दूरी का चिह्न गलत लगाया।',
  },
  flippedFocalLength: {
    en: 'Gave the focal length the wrong sign.',
    hi: 'फोकस दूरी का चिह्न गलत लगाया।',
  },
  tookObjectAsPositive: {
    en: 'Took the object distance as positive.',
    hi: 'बिंब दूरी को धनात्मक ले लिया।',
  },
  skippedReciprocals: {
    en: 'Used u, v and f in the formula instead of their reciprocals.',
    hi: 'सूत्र में व्युत्क्रमों के बजाय सीधे u, v और f रख दिए।',
  },
  placedAtFocus: {
    en: 'Assumed that the image forms at the focus.',
    hi: 'मान लिया कि प्रतिबिंब फोकस पर बनता है।',
  },
};

function signedCentimetres(distance: number): string {
  return `${distance > 0 ? '+' : ''}${numeral(distance)} cm`;
}

function isTidyDistance(distance: number): boolean {
  return Number.isInteger(distance * 4) && Math.abs(distance) <= 150;
}

export const angleOfReflection = template({
  id: 'angle-between-incident-and-reflected-rays',
  topicId: 'science-8-reflection-and-mirrors',
  values: { toMirror: range(10, 80) },
  when: ({ toMirror }) => toMirror !== 45,
  difficulty: ({ toMirror }) => (toMirror % 5 === 0 ? 'medium' : 'hard'),
  mistakes: {
    gaveReflection: { en: 'Gave only the angle of reflection.', hi: 'केवल परावर्तन कोण बता दिया।' },
    gaveAngleToMirror: {
      en: 'Gave the angle between the reflected ray and the mirror.',
      hi: 'परावर्तित किरण और दर्पण के बीच का कोण बता दिया।',
    },
    measuredFromMirror: {
      en: 'Took the angle with the mirror as the angle of incidence.',
      hi: 'दर्पण से बने कोण को आपतन कोण मान लिया।',
    },
    subtractedOnce: {
      en: "Subtracted only one ray's angle with the mirror from 180°.",
      hi: '180° में से केवल एक किरण का दर्पण से बना कोण घटाया।',
    },
    assumedRightAngle: {
      en: 'Assumed that the two rays are always at right angles.',
      hi: 'मान लिया कि दोनों किरणें सदा समकोण पर होती हैं।',
    },
  },
  ask: ({ toMirror }) => {
    const incidence = 90 - toMirror;
    return {
      stem: {
        en: `A ray makes ${toMirror}° with the surface of a plane mirror. What is the angle between the incident and reflected rays?`,
        hi: `एक किरण समतल दर्पण की सतह से ${toMirror}° का कोण बनाती है। आपतित और परावर्तित किरणों के बीच का कोण कितना है?`,
      },
      key: 2 * incidence,
      wrong: {
        gaveReflection: incidence,
        gaveAngleToMirror: toMirror,
        measuredFromMirror: 2 * toMirror,
        subtractedOnce: 180 - toMirror,
        assumedRightAngle: 90,
      },
      steps: [
        {
          en: `Angle of incidence = 90° − ${toMirror}° = ${incidence}°`,
          hi: `आपतन कोण = 90° − ${toMirror}° = ${incidence}°`,
        },
        {
          en: `The angle of reflection is also ${incidence}°.`,
          hi: `परावर्तन कोण भी ${incidence}° है।`,
        },
        `${incidence}° + ${incidence}° = ${2 * incidence}°`,
      ],
    };
  },
  show: (degrees) => `${degrees}°`,
  // The three angles along the mirror make a straight angle.
  isRight: (between, { toMirror }) => toMirror + between + toMirror === 180,
  flashcard: {
    front: {
      en: 'How are the angles of incidence and reflection related?',
      hi: 'आपतन कोण और परावर्तन कोण में क्या संबंध है?',
    },
    back: {
      en: 'They are equal. Each is measured from the normal.',
      hi: 'दोनों बराबर होते हैं और अभिलंब से नापे जाते हैं।',
    },
  },
});

export const imageInMirror = template({
  id: 'image-distance-for-a-mirror',
  topicId: 'science-10-spherical-mirrors',
  values: { f: FOCAL_LENGTHS, u: range(-90, -3) },
  when: ({ f, u }) => isTidyDistance((u * f) / (u - f)),
  difficulty: ({ f, u }) => (f < 0 && u < f ? 'medium' : 'hard'),
  numbers: 'signedDecimal',
  mistakes: IMAGE_MISTAKES,
  ask: ({ f, u }) => {
    const v = (u * f) / (u - f);
    return {
      stem: {
        en: `An object is ${-u} cm from a ${f < 0 ? 'concave' : 'convex'} mirror of focal length ${Math.abs(f)} cm. Find the image distance v, using the New Cartesian sign convention.`,
        hi: `एक बिंब ${Math.abs(f)} cm फोकस दूरी के ${f < 0 ? 'अवतल' : 'उत्तल'} दर्पण से ${-u} cm दूर है। नई कार्तीय चिह्न परिपाटी से प्रतिबिंब दूरी v ज्ञात कीजिए।`,
      },
      key: v,
      wrong: {
        flippedSign: -v,
        flippedFocalLength: -toTwoPlaces((u * f) / (u + f)),
        tookObjectAsPositive: toTwoPlaces((u * f) / (u + f)),
        skippedReciprocals: f - u,
        placedAtFocus: f,
      },
      steps: [
        `u = ${signedCentimetres(u)}, f = ${signedCentimetres(f)}`,
        tex`\frac{1}{v} = \frac{1}{f} - \frac{1}{u}`,
        tex`\frac{1}{v} = ${fraction(1, f)} + ${fraction(1, -u)} = ${lowestTerms(u - f, u * f)}`,
        `v = ${signedCentimetres(v)}`,
      ],
    };
  },
  show: (v) => signedCentimetres(v),
  // Newton's form of the mirror formula, which measures both distances from the focus.
  isRight: (v, { f, u }) => isClose((u - f) * (v - f), f * f),
  flashcard: {
    front: { en: 'What is the mirror formula?', hi: 'दर्पण सूत्र क्या है?' },
    back: tex`\frac{1}{v} + \frac{1}{u} = \frac{1}{f}`,
  },
});

export const imageThroughLens = template({
  id: 'image-distance-for-a-lens',
  topicId: 'science-10-refraction-and-lenses',
  values: { f: FOCAL_LENGTHS, u: range(-90, -3) },
  when: ({ f, u }) => isTidyDistance((u * f) / (u + f)),
  difficulty: ({ f, u }) => (f > 0 && -u > f ? 'medium' : 'hard'),
  numbers: 'signedDecimal',
  mistakes: IMAGE_MISTAKES,
  ask: ({ f, u }) => {
    const v = (u * f) / (u + f);
    return {
      stem: {
        en: `An object is ${-u} cm from a ${f < 0 ? 'concave' : 'convex'} lens of focal length ${Math.abs(f)} cm. Find the image distance v, using the New Cartesian sign convention.`,
        hi: `एक बिंब ${Math.abs(f)} cm फोकस दूरी के ${f < 0 ? 'अवतल' : 'उत्तल'} लेंस से ${-u} cm दूर है। नई कार्तीय चिह्न परिपाटी से प्रतिबिंब दूरी v ज्ञात कीजिए।`,
      },
      key: v,
      wrong: {
        flippedSign: -v,
        flippedFocalLength: -toTwoPlaces((u * f) / (u - f)),
        tookObjectAsPositive: toTwoPlaces((u * f) / (u - f)),
        skippedReciprocals: f + u,
        placedAtFocus: f,
      },
      steps: [
        `u = ${signedCentimetres(u)}, f = ${signedCentimetres(f)}`,
        tex`\frac{1}{v} = \frac{1}{f} + \frac{1}{u}`,
        tex`\frac{1}{v} = ${fraction(1, f)} - ${fraction(1, -u)} = ${lowestTerms(u + f, u * f)}`,
        `v = ${signedCentimetres(v)}`,
      ],
    };
  },
  show: (v) => signedCentimetres(v),
  // Newton's form of the lens formula, which measures each distance from its own focus.
  isRight: (v, { f, u }) => isClose((u + f) * (v - f), -f * f),
  flashcard: {
    front: { en: 'What is the lens formula?', hi: 'लेंस सूत्र क्या है?' },
    back: tex`\frac{1}{v} - \frac{1}{u} = \frac{1}{f}`,
  },
});
