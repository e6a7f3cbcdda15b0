import type { Point } from '@clicker/core/rows/figure';
import type { Bilingual } from '../../bilingual';
import { elevation, twoDepressions } from '../../figures/lines-of-sight';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { angleBetween } from '../../maths/measuring-points';
import { exact } from '../../maths/numbers';
import { simplestRoot } from '../../maths/surds';
import { terms, tex } from '../../maths/tex';

interface StandardAngle {
  degrees: number;
  written: { sin: string; tan: string };
  squared: { sin: number; tan: number };
  /** The cotangent is `whole` + `roots` × √3. */
  cot: { whole: number; roots: number };
}

const ROOT_3 = String.raw`\sqrt{3}`;

const AT_30: StandardAngle = {
  degrees: 30,
  written: { sin: tex`\frac{1}{2}`, tan: tex`\frac{1}{\sqrt{3}}` },
  squared: { sin: 1 / 4, tan: 1 / 3 },
  cot: { whole: 0, roots: 1 },
};
const AT_45: StandardAngle = {
  degrees: 45,
  written: { sin: tex`\frac{1}{\sqrt{2}}`, tan: tex`1` },
  squared: { sin: 1 / 2, tan: 1 },
  cot: { whole: 1, roots: 0 },
};
const AT_60: StandardAngle = {
  degrees: 60,
  written: { sin: tex`\frac{\sqrt{3}}{2}`, tan: tex`\sqrt{3}` },
  squared: { sin: 3 / 4, tan: 3 },
  cot: { whole: 0, roots: 1 / 3 },
};

function kiteStem(length: number, degrees: number): Bilingual {
  return {
    en: `A kite’s taut string, ${length} m long, is tied to the ground and makes ${degrees}° with it. How high is the kite?`,
    hi: `एक पतंग की ${length} m लंबी तनी हुई डोरी भूमि से बँधी है और उससे ${degrees}° का कोण बनाती है। पतंग कितनी ऊँचाई पर है?`,
  };
}

function towerStem(length: number, degrees: number): Bilingual {
  return {
    en: `From a point on level ground ${length} m from the foot of a tower, the angle of elevation of its top is ${degrees}°. How tall is the tower?`,
    hi: `समतल भूमि पर मीनार के पाद से ${length} m दूर एक बिंदु से उसके शिखर का उन्नयन कोण ${degrees}° है। मीनार कितनी ऊँची है?`,
  };
}

/** Each option is held as the square of the height that it shows. */
export const heightFromElevation = template({
  id: 'height-from-angle-of-elevation',
  topicId: 'maths-10-angle-of-elevation',
  values: { length: range(12, 100, 2), angle: [AT_30, AT_45, AT_60], isSlopeGiven: [false, true] },
  when: ({ length, angle, isSlopeGiven }) => isSlopeGiven || angle !== AT_30 || length % 3 === 0,
  difficulty: ({ angle, isSlopeGiven }) =>
    angle === (isSlopeGiven ? AT_30 : AT_45) ? 'easy' : 'medium',
  mistakes: {
    otherRatio: { en: 'Mixed up sin and tan.', hi: 'sin और tan को आपस में बदल दिया।' },
    divided: {
      en: 'Divided by the ratio instead of multiplying by it.',
      hi: 'अनुपात से गुणा करने के बजाय भाग दिया।',
    },
    valueFor30: {
      en: 'Used the value of the ratio for 30°.',
      hi: 'अनुपात का 30° वाला मान रख दिया।',
    },
    valueFor45: {
      en: 'Used the value of the ratio for 45°.',
      hi: 'अनुपात का 45° वाला मान रख दिया।',
    },
    valueFor60: {
      en: 'Used the value of the ratio for 60°.',
      hi: 'अनुपात का 60° वाला मान रख दिया।',
    },
  },
  ask: ({ length, angle: { degrees, written, squared }, isSlopeGiven }) => {
    const ratio = isSlopeGiven ? 'sin' : 'tan';
    const times = (squaredRatio: number): number => exact(length ** 2 * squaredRatio);
    const key = times(squared[ratio]);
    return {
      stem: isSlopeGiven ? kiteStem(length, degrees) : towerStem(length, degrees),
      figure: elevation(
        degrees,
        isSlopeGiven ? { slope: `${length} m` } : { ground: `${length} m` },
      ),
      key,
      wrong: {
        otherRatio: times(isSlopeGiven ? squared.tan : squared.sin),
        divided: times(1 / squared[ratio]),
        valueFor30: times(AT_30.squared[ratio]),
        valueFor45: times(AT_45.squared[ratio]),
        valueFor60: times(AT_60.squared[ratio]),
      },
      steps: [
        `${tex`\frac{h}{${length}}`} = ${ratio} ${degrees}° = ${written[ratio]}`,
        `h = ${length} × ${written[ratio]} = ${simplestRoot(key)} m`,
      ],
    };
  },
  show: (square) => `${simplestRoot(square)} m`,
  // Works the angle back from that height.
  isRight: (square, { length, angle, isSlopeGiven }) => {
    const ratio = Math.sqrt(square) / length;
    return isClose(
      isSlopeGiven ? Math.asin(ratio) : Math.atan(ratio),
      (angle.degrees * Math.PI) / 180,
    );
  },
  flashcard: {
    front: {
      en: 'How do you find a height from an angle of elevation θ?',
      hi: 'उन्नयन कोण θ से ऊँचाई कैसे निकालते हैं?',
    },
    back: {
      en: 'Ground distance × tan θ, or slant length × sin θ.',
      hi: 'क्षैतिज दूरी × tan θ, या तिरछी लंबाई × sin θ।',
    },
  },
});

function inMetres([whole = 0, roots = 0]: number[]): string {
  const length =
    roots < 0 ? terms([whole, ''], [roots, ROOT_3]) : terms([roots, ROOT_3], [whole, '']);
  return `${whole * roots === 0 ? tex`${length}` : tex`(${length})`} m`;
}

/** An option [a, b] stands for a + b√3 metres. */
export const distanceBetweenBoats = template({
  id: 'distance-from-two-angles-of-depression',
  topicId: 'maths-10-angle-of-depression',
  values: {
    height: range(15, 90, 3),
    far: [AT_30, AT_45],
    near: [AT_45, AT_60],
    isSameSide: [true, false],
  },
  when: ({ far, near }) => far !== near,
  difficulty: 'hard',
  numbers: 'integer',
  mistakes: {
    otherSide: {
      en: 'Mixed up adding and subtracting the two distances.',
      hi: 'दोनों दूरियों को जोड़ने और घटाने में उलट-फेर कर दिया।',
    },
    farOnly: {
      en: 'Found only the distance of A from the lighthouse.',
      hi: 'केवल लाइटहाउस से A की दूरी निकाली।',
    },
    nearOnly: {
      en: 'Found only the distance of B from the lighthouse.',
      hi: 'केवल लाइटहाउस से B की दूरी निकाली।',
    },
    doubledFar: {
      en: 'Doubled the distance of A from the lighthouse.',
      hi: 'लाइटहाउस से A की दूरी को दुगुना कर दिया।',
    },
    usedSine: {
      en: 'Used sin 30° instead of tan 30° to find QA.',
      hi: 'QA निकालने के लिए tan 30° के बजाय sin 30° लिया।',
    },
  },
  ask: ({ height, far, near, isSameSide }) => {
    const toA = [height * far.cot.whole, height * far.cot.roots];
    const [wholeToB, rootsToB] = [height * near.cot.whole, exact(height * near.cot.roots)];
    const withB = ([whole = 0, roots = 0]: number[], sign: number): number[] => [
      whole + sign * wholeToB,
      roots + sign * rootsToB,
    ];
    const sign = isSameSide ? -1 : 1;
    const key = withB(toA, sign);
    const side = isSameSide
      ? { en: 'the same side', hi: 'एक ही ओर' }
      : { en: 'opposite sides', hi: 'विपरीत ओर' };
    return {
      stem: {
        en: `From the top of lighthouse PQ, ${height} m above the sea, boats A and B have angles of depression ${far.degrees}° and ${near.degrees}°. They are in line with it, on ${side.en}. Find AB.`,
        hi: `समुद्र तल से ${height} m ऊँचे लाइटहाउस PQ के शिखर से नावों A और B के अवनमन कोण ${far.degrees}° और ${near.degrees}° हैं। नावें उसकी सीध में, ${side.hi} हैं। AB ज्ञात कीजिए।`,
      },
      figure: twoDepressions(far.degrees, near.degrees, isSameSide),
      key,
      wrong: {
        otherSide: withB(toA, -sign),
        farOnly: toA,
        nearOnly: [wholeToB, rootsToB],
        doubledFar: isSameSide ? null : toA.map((part) => 2 * part),
        usedSine: far === AT_30 ? withB([2 * height, 0], sign) : null,
      },
      steps: [
        `QA = ${height} ÷ tan ${far.degrees}° = ${inMetres(toA)}`,
        `QB = ${height} ÷ tan ${near.degrees}° = ${inMetres([wholeToB, rootsToB])}`,
        `AB = QA ${isSameSide ? '−' : '+'} QB = ${inMetres(key)}`,
      ],
    };
  },
  show: (length) => inMetres(length),
  // Puts A that far beyond B and measures the angle at which it sees the top.
  isRight: ([whole = 0, roots = 0], { height, far, near, isSameSide }) => {
    const b = ((isSameSide ? 1 : -1) * height) / Math.tan((near.degrees * Math.PI) / 180);
    const a: Point = [b + whole + roots * Math.sqrt(3), 0];
    return isClose(angleBetween([0, 0], a, [0, height]), far.degrees);
  },
  flashcard: {
    front: {
      en: 'Which angle equals the angle of depression from P down to A?',
      hi: 'P से A का अवनमन कोण किस कोण के बराबर होता है?',
    },
    back: { en: 'The angle of elevation from A up to P.', hi: 'A से P के उन्नयन कोण के।' },
  },
});
