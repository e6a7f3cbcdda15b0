import { cornersFromAngles, triangle, triangleWithExteriorAngle } from '../../figures/triangle';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { wholeNumbers } from '../../maths/numbers';

export const limitOfTheThirdSide = template({
  id: 'limit-of-the-third-side',
  topicId: 'maths-7-triangle-inequality',
  values: { short: range(3, 24), long: range(4, 30), wantsGreatest: [true, false] },
  when: ({ short, long }) => long - short >= 2,
  difficulty: ({ wantsGreatest }) => (wantsGreatest ? 'medium' : 'hard'),
  mistakes: {
    gaveSum: {
      en: 'Gave the sum of the sides, but the third side must be less than that.',
      hi: 'भुजाओं का योग बता दिया, जबकि तीसरी भुजा उससे छोटी होनी चाहिए।',
    },
    gaveDifference: {
      en: 'Gave the difference of the sides, but the third side must be more than that.',
      hi: 'भुजाओं का अंतर बता दिया, जबकि तीसरी भुजा उससे बड़ी होनी चाहिए।',
    },
    otherEnd: {
      en: 'Mixed up the greatest and the least length.',
      hi: 'अधिकतम और न्यूनतम लंबाई को आपस में बदल दिया।',
    },
    steppedOutside: {
      en: 'Went 1 cm to the wrong side of the limit.',
      hi: 'सीमा से 1 cm गलत ओर चले गए।',
    },
    givenSideAsLimit: {
      en: 'Took one of the given sides as the limit.',
      hi: 'दी गई एक भुजा को ही सीमा मान लिया।',
    },
  },
  ask: ({ short, long, wantsGreatest }) => {
    const [total, gap] = [long + short, long - short];
    const limit = wantsGreatest ? { en: 'greatest', hi: 'अधिकतम' } : { en: 'least', hi: 'न्यूनतम' };
    const key = wantsGreatest ? total - 1 : gap + 1;
    return {
      stem: {
        en: `Two sides of a triangle are ${short} cm and ${long} cm. The third is a whole number of cm. What is its ${limit.en} possible length?`,
        hi: `एक त्रिभुज की दो भुजाएँ ${short} cm और ${long} cm हैं। तीसरी भुजा cm में एक पूर्ण संख्या है। उसकी ${limit.hi} संभव लंबाई क्या है?`,
      },
      key,
      wrong: {
        gaveSum: total,
        gaveDifference: gap,
        otherEnd: wantsGreatest ? gap + 1 : total - 1,
        steppedOutside: wantsGreatest ? total + 1 : gap - 1,
        givenSideAsLimit: wantsGreatest ? long : short,
      },
      steps: [
        {
          en: `The third side is more than ${long} − ${short} = ${gap} and less than ${long} + ${short} = ${total}.`,
          hi: `तीसरी भुजा ${long} − ${short} = ${gap} से अधिक और ${long} + ${short} = ${total} से कम होगी।`,
        },
        {
          en: `The ${limit.en} whole number between them is ${key}.`,
          hi: `इनके बीच की ${limit.hi} पूर्ण संख्या ${key} है।`,
        },
      ],
    };
  },
  show: (length) => `${length} cm`,
  // Tries every length against all three inequalities.
  isRight: (length, { short, long, wantsGreatest }) => {
    const possible = wholeNumbers(1, 60).filter(
      (third) => short + long > third && short + third > long && long + third > short,
    );
    return length === possible.at(wantsGreatest ? -1 : 0);
  },
  flashcard: {
    front: { en: 'When do three lengths make a triangle?', hi: 'तीन लंबाइयों से त्रिभुज कब बनता है?' },
    back: {
      en: 'When each is less than the sum of the other two.',
      hi: 'जब हर लंबाई बाकी दो के योग से कम हो।',
    },
  },
});

export const angleAtTheThirdVertex = template({
  id: 'angle-at-the-third-vertex',
  topicId: 'maths-7-angles-of-a-triangle',
  values: { a: range(30, 110), b: range(30, 110), isExterior: [false, true] },
  when: ({ a, b }) => a + b <= 150 && a + b !== 90,
  difficulty: ({ isExterior }) => (isExterior ? 'medium' : 'easy'),
  mistakes: {
    otherAngleAtC: {
      en: 'Mixed up the interior and the exterior angle at C.',
      hi: 'C के अंतःकोण और बाह्य कोण को आपस में बदल दिया।',
    },
    usedFullTurn: {
      en: 'Subtracted the two angles from 360°.',
      hi: 'दोनों कोणों को 360° में से घटाया।',
    },
    usedOnlyA: { en: 'Subtracted only ∠A from 180°.', hi: '180° में से केवल ∠A घटाया।' },
    tookDifference: {
      en: 'Found the difference of the two angles.',
      hi: 'दोनों कोणों का अंतर निकाल दिया।',
    },
    copiedB: { en: 'Took x to be equal to ∠B.', hi: 'x को ∠B के बराबर मान लिया।' },
  },
  ask: ({ a, b, isExterior }) => {
    const c = 180 - a - b;
    const corners = cornersFromAngles(b, c);
    const given = [`${a}°`, `${b}°`];
    return {
      stem: isExterior
        ? {
            en: 'Side BC of △ABC is extended to D. Find the angle x.',
            hi: '△ABC की भुजा BC को D तक बढ़ाया गया है। कोण x ज्ञात कीजिए।',
          }
        : { en: 'Find the angle x in △ABC.', hi: '△ABC में कोण x ज्ञात कीजिए।' },
      figure: isExterior
        ? triangleWithExteriorAngle(corners, given, 'x')
        : triangle(corners, { angles: [...given, 'x'] }),
      key: isExterior ? a + b : c,
      wrong: {
        otherAngleAtC: isExterior ? c : a + b,
        usedFullTurn: 360 - a - b,
        usedOnlyA: 180 - a,
        tookDifference: a === b ? null : Math.abs(a - b),
        copiedB: b,
      },
      steps: isExterior
        ? [
            {
              en: 'An exterior angle is the sum of the two opposite interior angles.',
              hi: 'बाह्य कोण दोनों सम्मुख अंतःकोणों के योग के बराबर होता है।',
            },
            `x = ${a}° + ${b}° = ${a + b}°`,
          ]
        : [
            {
              en: 'The angles of a triangle add up to 180°.',
              hi: 'त्रिभुज के कोणों का योग 180° होता है।',
            },
            `x = 180° − ${a}° − ${b}° = ${c}°`,
          ],
    };
  },
  show: (angle) => `${angle}°`,
  // Adds up the three interior angles that the option leads to.
  isRight: (x, { a, b, isExterior }) => a + b + (isExterior ? 180 - x : x) === 180,
  flashcard: {
    front: {
      en: 'What do two angles of a triangle tell you about the third vertex?',
      hi: 'त्रिभुज के दो कोणों से तीसरे शीर्ष के कोण कैसे मिलते हैं?',
    },
    back: {
      en: 'Their sum is the exterior angle there. 180° minus their sum is the interior angle.',
      hi: 'उनका योग वहाँ का बाह्य कोण है। 180° में से यह योग घटाने पर अंतःकोण मिलता है।',
    },
  },
});
