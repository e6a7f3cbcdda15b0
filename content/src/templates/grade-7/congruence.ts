import { cornersFromAngles, triangle } from '../../figures/triangle';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

const EQUAL_PARTS = [
  { sides: ['AB', 'BC', 'CA'], angles: [], condition: 'SSS' },
  { sides: ['AB', 'CA'], angles: ['A'], condition: 'SAS' },
  { sides: ['AB', 'BC'], angles: ['B'], condition: 'SAS' },
  { sides: ['BC', 'CA'], angles: ['C'], condition: 'SAS' },
  { sides: ['AB'], angles: ['A', 'B'], condition: 'ASA' },
  { sides: ['BC'], angles: ['B', 'C'], condition: 'ASA' },
  { sides: ['CA'], angles: ['A', 'C'], condition: 'ASA' },
  { sides: ['BC'], angles: ['A', 'B'], condition: 'AAS' },
  { sides: ['CA'], angles: ['B', 'C'], condition: 'AAS' },
  { sides: ['AB'], angles: ['A', 'C'], condition: 'AAS' },
];

function withItsTwin(part: string): string {
  return `${part} = ${part.replace('A', 'P').replace('B', 'Q').replace('C', 'R')}`;
}

export const nameTheCongruenceCondition = template({
  id: 'name-the-congruence-condition',
  topicId: 'maths-7-congruent-triangles',
  values: { parts: EQUAL_PARTS },
  difficulty: 'medium',
  mistakes: {
    assumedThreeSides: {
      en: 'Used SSS without three pairs of equal sides.',
      hi: 'बराबर भुजाओं के तीन युग्मों के बिना SSS लगा दिया।',
    },
    assumedIncludedAngle: {
      en: 'Used SAS without two sides and the angle between them.',
      hi: 'दो भुजाओं और उनके बीच के कोण के बिना SAS लगा दिया।',
    },
    assumedTwoAngles: {
      en: 'Used ASA without two pairs of equal angles.',
      hi: 'बराबर कोणों के दो युग्मों के बिना ASA लगा दिया।',
    },
    assumedRightAngle: {
      en: 'Used RHS although no right angle is given.',
      hi: 'समकोण दिए बिना ही RHS लगा दिया।',
    },
    assumedTwoAnglesAndSide: {
      en: 'Used AAS without two pairs of equal angles.',
      hi: 'बराबर कोणों के दो युग्मों के बिना AAS लगा दिया।',
    },
    anglesAlone: {
      en: 'Used AAA, which does not show congruence.',
      hi: 'AAA लगाया, जिससे सर्वांगसमता सिद्ध नहीं होती।',
    },
  },
  ask: ({ parts: { sides, angles, condition } }) => {
    const given = [...sides, ...angles.map((vertex) => `∠${vertex}`)];
    const facts = given.map(withItsTwin).join(', ');
    // With two angles the third is known too, so ASA and AAS are never offered together.
    const hasTwoAngles = angles.length === 2;
    return {
      stem: {
        en: `${facts}. Which condition shows that △ABC ≅ △PQR?`,
        hi: `${facts} है। किस प्रतिबंध से △ABC ≅ △PQR है?`,
      },
      key: condition,
      wrong: {
        assumedThreeSides: 'SSS',
        assumedIncludedAngle: 'SAS',
        assumedTwoAngles: hasTwoAngles ? null : 'ASA',
        assumedRightAngle: 'RHS',
        assumedTwoAnglesAndSide: hasTwoAngles ? null : 'AAS',
        anglesAlone: 'AAA',
      },
      steps: [
        {
          en: `Sketch △ABC and mark ${given.join(', ')}.`,
          hi: `△ABC बनाकर उसमें ${given.join(', ')} अंकित कीजिए।`,
        },
        {
          en: `Going round it, with S for a side and A for an angle, they read ${condition}.`,
          hi: `भुजा को S और कोण को A लिखें, तो ये भाग ${condition} के क्रम में आते हैं।`,
        },
      ],
    };
  },
  // Works the condition out from which angles touch which sides.
  isRight: (condition, { parts: { sides, angles } }) => {
    const allTouch = sides.every((side) => angles.every((vertex) => side.includes(vertex)));
    if (sides.length === 3) return condition === 'SSS';
    if (sides.length === 2) return allTouch && condition === 'SAS';
    return condition === (allTouch ? 'ASA' : 'AAS');
  },
  flashcard: {
    front: {
      en: 'Which conditions show that two triangles are congruent?',
      hi: 'किन प्रतिबंधों से दो त्रिभुज सर्वांगसम सिद्ध होते हैं?',
    },
    back: 'SSS, SAS, ASA, AAS, RHS',
  },
});

export const angleOfACongruentTwin = template({
  id: 'angle-of-a-congruent-twin',
  topicId: 'maths-7-congruent-triangles',
  values: { a: range(25, 110), b: range(25, 110), twin: ['PQR', 'RPQ', 'QRP'] },
  when: ({ a, b }) => a + b <= 155 && new Set([a, b, 180 - a - b]).size === 3,
  difficulty: ({ twin }) => (twin.endsWith('P') ? 'hard' : 'easy'),
  mistakes: {
    matchedWithA: { en: 'Wrongly matched P with A.', hi: 'P को गलती से A का संगत शीर्ष मान लिया।' },
    matchedWithB: { en: 'Wrongly matched P with B.', hi: 'P को गलती से B का संगत शीर्ष मान लिया।' },
    matchedWithC: { en: 'Wrongly matched P with C.', hi: 'P को गलती से C का संगत शीर्ष मान लिया।' },
    supplement: {
      en: 'Made corresponding angles add up to 180°.',
      hi: 'संगत कोणों का योग 180° मान लिया।',
    },
    complement: {
      en: 'Made corresponding angles add up to 90°.',
      hi: 'संगत कोणों का योग 90° मान लिया।',
    },
  },
  ask: ({ a, b, twin }) => {
    const c = 180 - a - b;
    const match = 'ABC'.charAt(twin.indexOf('P'));
    const key = [a, b][twin.indexOf('P')] ?? c;
    return {
      stem: {
        en: `△ABC ≅ △${twin}, ∠A = ${a}° and ∠B = ${b}°. Find ∠P.`,
        hi: `△ABC ≅ △${twin}, ∠A = ${a}° और ∠B = ${b}° है। ∠P ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        matchedWithA: a,
        matchedWithB: b,
        matchedWithC: c,
        supplement: 180 - key,
        complement: key < 90 ? 90 - key : null,
      },
      steps: [
        {
          en: `By the order of the letters, P corresponds to ${match}.`,
          hi: `अक्षरों के क्रम से, P का संगत शीर्ष ${match} है।`,
        },
        ...(match === 'C' ? [`∠C = 180° − ${a}° − ${b}° = ${c}°`] : []),
        `∠P = ∠${match} = ${key}°`,
      ],
    };
  },
  show: (angle) => `${angle}°`,
  // Each naming of the twin is worked by hand.
  isRight: (angle, { a, b, twin }) => {
    if (twin === 'PQR') return angle === a;
    return twin === 'RPQ' ? angle === b : a + b + angle === 180;
  },
  flashcard: {
    front: {
      en: 'If △ABC ≅ △XYZ, which angles are equal?',
      hi: '△ABC ≅ △XYZ हो, तो कौन-से कोण बराबर हैं?',
    },
    back: '∠A = ∠X, ∠B = ∠Y, ∠C = ∠Z',
  },
});

export const angleBesideEqualSides = template({
  id: 'angle-beside-equal-sides',
  topicId: 'maths-7-isosceles-triangles',
  values: { base: range(28, 76), asksApex: [true, false] },
  when: ({ base }) => base !== 60,
  difficulty: 'medium',
  mistakes: {
    copiedGiven: {
      en: 'Took the wrong pair of angles to be equal.',
      hi: 'कोणों के गलत युग्म को बराबर मान लिया।',
    },
    oneBaseAngle: {
      en: 'Counted only one of the two equal angles.',
      hi: 'दो बराबर कोणों में से केवल एक को गिना।',
    },
    swappedRoles: {
      en: 'Mixed up the angle at A and an angle on the base.',
      hi: 'A के कोण और आधार के कोण को आपस में बदल दिया।',
    },
    usedFullTurn: { en: 'Took the angle sum to be 360°.', hi: 'कोणों का योग 360° मान लिया।' },
    usedRightAngle: {
      en: 'Subtracted the given angle from 90°.',
      hi: 'दिए गए कोण को 90° में से घटा दिया।',
    },
    extraHalving: { en: 'Halved once too often.', hi: 'एक बार अधिक आधा कर दिया।' },
    halvedGiven: { en: 'Halved the given angle.', hi: 'दिए गए कोण को आधा कर दिया।' },
  },
  ask: ({ base, asksApex }) => {
    const apex = 180 - 2 * base;
    const given = asksApex ? base : apex;
    const swapped = asksApex ? (180 - given) / 2 : 180 - 2 * given;
    return {
      stem: {
        en: 'In △ABC, AB = AC. Find the angle x.',
        hi: '△ABC में AB = AC है। कोण x ज्ञात कीजिए।',
      },
      figure: triangle(cornersFromAngles(base, base), {
        angles: asksApex ? ['x', `${base}°`] : [`${apex}°`, 'x'],
      }),
      key: asksApex ? apex : base,
      wrong: {
        copiedGiven: given,
        oneBaseAngle: 180 - given,
        swappedRoles: swapped > 0 ? swapped : null,
        usedFullTurn: asksApex ? 360 - 2 * given : (360 - given) / 2,
        usedRightAngle: given < 90 ? 90 - given : null,
        extraHalving: (asksApex ? apex : base) / 2,
        halvedGiven: given / 2,
      },
      steps: [
        { en: 'AB = AC, so ∠B = ∠C.', hi: 'AB = AC है, इसलिए ∠B = ∠C।' },
        asksApex
          ? `x = 180° − ${base}° − ${base}° = ${apex}°`
          : `x = (180° − ${apex}°) ÷ 2 = ${base}°`,
      ],
    };
  },
  show: (angle) => `${angle}°`,
  // Measures the angle in the drawing, where the altitude halves the angle at A.
  isRight: (x, { base, asksApex }) => {
    const [[across, up]] = cornersFromAngles(base, base);
    const radians = asksApex ? 2 * Math.atan2(across, up) : Math.atan2(up, across);
    return x === Math.round((radians * 180) / Math.PI);
  },
  flashcard: {
    front: {
      en: 'Which angles of an isosceles triangle are equal?',
      hi: 'समद्विबाहु त्रिभुज के कौन-से कोण बराबर होते हैं?',
    },
    back: { en: 'Those opposite the equal sides.', hi: 'बराबर भुजाओं के सम्मुख कोण।' },
  },
});
