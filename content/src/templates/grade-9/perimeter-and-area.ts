import { cornersFromSides } from '../../figures/triangle';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { numeral } from '../../maths/numbers';
import { TEXTBOOK_PI } from '../../maths/revolution';
import { shoelaceArea } from '../../maths/shoelace';
import { simplestRoot, squareFreePart, workedRoot } from '../../maths/surds';
import { tex } from '../../maths/tex';

/** A measured area is rounded to eight places. */
const AREA_TOLERANCE = 1e-7;

function squaredArea(a: number, b: number, c: number): number {
  const s = (a + b + c) / 2;
  return s * (s - a) * (s - b) * (s - c);
}

/** The values are s − a, s − b and s − c, which always make a triangle. Options are held squared. */
export const areaByHeronsFormula = template({
  id: 'area-by-herons-formula',
  topicId: 'maths-9-herons-formula',
  values: { x: range(2, 24), y: range(1, 18), z: range(1, 14) },
  // Only a small triangle may have a root left in its area.
  when: ({ x, y, z }) =>
    x >= y &&
    y >= z &&
    squareFreePart(squaredArea(y + z, x + z, x + y)) <= (x + y + z <= 30 ? 35 : 1),
  difficulty: ({ x, y, z }) => (x + y + z <= 21 ? 'medium' : 'hard'),
  mistakes: {
    leftOutS: { en: 'Left out the factor s under the root.', hi: 'वर्गमूल के अंदर गुणनखंड s छोड़ दिया।' },
    wholePerimeter: { en: 'Used the whole perimeter as s.', hi: 'पूरे परिमाप को s मान लिया।' },
    assumedRightAngle: {
      en: 'Used the two shorter sides as base and height.',
      hi: 'दोनों छोटी भुजाओं को आधार और ऊँचाई मान लिया।',
    },
    forgotRoot: { en: 'Did not take the square root.', hi: 'वर्गमूल नहीं लिया।' },
    halved: {
      en: 'Halved the result of Heron’s formula.',
      hi: 'हीरोन के सूत्र से मिले मान का आधा कर दिया।',
    },
    stoppedAtS: { en: 'Stopped at the semi-perimeter.', hi: 'अर्धपरिमाप निकालकर ही रुक गए।' },
  },
  ask: ({ x, y, z }) => {
    const [a, b, c, s] = [y + z, x + z, x + y, x + y + z];
    const square = squaredArea(a, b, c);
    return {
      stem: {
        en: `Find the area of a triangle with sides ${a} cm, ${b} cm and ${c} cm.`,
        hi: `${a} cm, ${b} cm और ${c} cm भुजाओं वाले त्रिभुज का क्षेत्रफल ज्ञात कीजिए।`,
      },
      key: square,
      wrong: {
        leftOutS: square / s,
        wholePerimeter: 2 * s * (2 * s - a) * (2 * s - b) * (2 * s - c),
        assumedRightAngle: b < c ? ((a * b) / 2) ** 2 : null,
        forgotRoot: square ** 2,
        halved: square / 4,
        stoppedAtS: s ** 2,
      },
      steps: [
        `s = (${a} + ${b} + ${c}) ÷ 2 = ${s}`,
        `s(s − a)(s − b)(s − c) = ${s} × ${x} × ${y} × ${z} = ${numeral(square)}`,
        { en: `Area = ${workedRoot(square)} cm²`, hi: `क्षेत्रफल = ${workedRoot(square)} cm²` },
      ],
    };
  },
  show: (square) => `${simplestRoot(square)} cm²`,
  // Constructs the triangle and measures it.
  isRight: (square, { x, y, z }) =>
    isClose(Math.sqrt(square), shoelaceArea(cornersFromSides(y + z, x + z, x + y)), AREA_TOLERANCE),
  flashcard: {
    front: {
      en: 'What is Heron’s formula, with s as half the perimeter?',
      hi: 'अर्धपरिमाप s हो, तो हीरोन का सूत्र क्या है?',
    },
    back: tex`\sqrt{s(s - a)(s - b)(s - c)}`,
  },
});

export const lapsOfRunningTrack = template({
  id: 'laps-of-track-with-round-ends',
  topicId: 'maths-9-perimeters-with-arcs',
  values: { straight: range(50, 120, 2), radius: range(14, 42, 3.5), laps: range(1, 5) },
  difficulty: ({ laps }) => (laps === 1 ? 'easy' : 'medium'),
  mistakes: {
    oneBend: { en: 'Counted only one of the two semicircles.', hi: 'दो में से केवल एक अर्धवृत्त गिना।' },
    oneStraight: {
      en: 'Counted only one of the two straights.',
      hi: 'दो में से केवल एक सीधा भाग गिना।',
    },
    tookRectangle: {
      en: 'Used the diameters instead of the arcs.',
      hi: 'चापों के स्थान पर व्यास ले लिए।',
    },
    fullCircles: { en: 'Counted each end as a full circle.', hi: 'हर सिरे को पूरा वृत्त गिना।' },
    addedDiameters: {
      en: 'Added the two diameters, which are not on the track.',
      hi: 'दोनों व्यास भी जोड़ दिए, जो ट्रैक का भाग नहीं हैं।',
    },
    usedArea: {
      en: 'Used πr² for the length of the two ends.',
      hi: 'दोनों सिरों की लंबाई के लिए πr² लिया।',
    },
  },
  ask: ({ straight, radius, laps }) => {
    const bends = (44 * radius) / 7;
    const lap = 2 * straight + bends;
    const findBends = `2 × 22/7 × ${radius} = ${bends} m`;
    const findLap = `2 × ${straight} + ${bends} = ${lap} m`;
    return {
      stem: {
        en: `A track has two straights of ${straight} m each and two semicircular ends of radius ${radius} m. What distance is run in ${laps === 1 ? 'one lap' : `${laps} laps`}? (π = 22/7)`,
        hi: `एक ट्रैक में ${straight} m के दो सीधे भाग और ${radius} m त्रिज्या के दो अर्धवृत्ताकार सिरे हैं। ${laps} चक्कर लगाने पर कितनी दूरी तय होगी? (π = 22/7)`,
      },
      key: laps * lap,
      wrong: {
        oneBend: laps * (lap - bends / 2),
        oneStraight: laps * (lap - straight),
        tookRectangle: laps * (2 * straight + 4 * radius),
        fullCircles: laps * (lap + bends),
        addedDiameters: laps * (lap + 4 * radius),
        usedArea: laps * (2 * straight + (bends * radius) / 2),
      },
      steps: [
        {
          en: `The two ends make one circle: ${findBends}.`,
          hi: `दोनों सिरे मिलकर एक वृत्त बनाते हैं: ${findBends}।`,
        },
        { en: `One lap: ${findLap}.`, hi: `एक चक्कर: ${findLap}।` },
        ...(laps === 1 ? [] : [`${laps} × ${lap} = ${laps * lap} m`]),
      ],
    };
  },
  show: (metres) => `${numeral(metres)} m`,
  // What is left of a lap after the straights, over the diameter, must be π.
  isRight: (metres, { straight, radius, laps }) =>
    isClose((metres / laps - 2 * straight) / (2 * radius), TEXTBOOK_PI),
  flashcard: {
    front: {
      en: 'How long is the arc of a semicircle of radius r?',
      hi: 'त्रिज्या r वाले अर्धवृत्त के चाप की लंबाई क्या है?',
    },
    back: tex`\pi r`,
  },
});
