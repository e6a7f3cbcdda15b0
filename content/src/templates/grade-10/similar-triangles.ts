import { triangleWithParallel } from '../../figures/divided-triangle';
import { cornersFromSides, type TriangleCorners } from '../../figures/triangle';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose, toTwoPlaces } from '../../maths/closeness';
import { pointAlong } from '../../maths/measuring-points';
import { numeral } from '../../maths/numbers';
import { tex } from '../../maths/tex';

export const sideCutByParallel = template({
  id: 'side-cut-by-a-parallel-line',
  topicId: 'maths-10-basic-proportionality',
  values: {
    ad: range(2, 12),
    db: range(2, 12),
    ae: range(1.5, 15, 0.5),
    isWholeGiven: [false, true],
  },
  when: ({ ad, db, ae }) =>
    ad !== db &&
    ad !== ae &&
    Math.max(ad / db, db / ad) <= 3 &&
    Math.max(ad / ae, ae / ad) <= 2 &&
    (10 * db * ae) % ad === 0,
  difficulty: ({ ae, isWholeGiven }) => {
    if (Number.isInteger(ae)) return isWholeGiven ? 'medium' : 'easy';
    return isWholeGiven ? 'hard' : 'medium';
  },
  numbers: 'decimal',
  mistakes: {
    inverted: { en: 'Wrote one of the ratios upside down.', hi: 'एक अनुपात उलटा लिख दिया।' },
    equalDifferences: {
      en: 'Matched the differences of the lengths instead of their ratios.',
      hi: 'लंबाइयों के अनुपात के बजाय उनके अंतर बराबर किए।',
    },
    wholeSide: { en: 'Found AC instead of EC.', hi: 'EC के बजाय AC निकाला।' },
    dividedByWhole: { en: 'Used AB in place of AD.', hi: 'AD के स्थान पर AB रख दिया।' },
    gaveRatio: {
      en: 'Found DB ÷ AD but did not multiply by AE.',
      hi: 'DB ÷ AD निकाला, पर AE से गुणा नहीं किया।',
    },
    forgotToDivide: {
      en: 'Cross-multiplied, but did not divide by AD.',
      hi: 'वज्र-गुणन किया, पर AD से भाग नहीं दिया।',
    },
  },
  ask: ({ ad, db, ae, isWholeGiven }) => {
    const ec = (db * ae) / ad;
    const given = `AD = ${ad} cm, ${isWholeGiven ? `AB = ${ad + db}` : `DB = ${db}`} cm, AE = ${ae} cm`;
    const proportion = tex`\frac{AD}{DB} = \frac{AE}{EC}`;
    return {
      stem: {
        en: `In △ABC, DE ∥ BC. ${given}. Find EC.`,
        hi: `△ABC में DE ∥ BC है। ${given}। EC ज्ञात कीजिए।`,
      },
      figure: triangleWithParallel(cornersWithSides(ad + db, ae + ec), ad / (ad + db)),
      key: ec,
      wrong: {
        inverted: toTwoPlaces((ad * ae) / db),
        equalDifferences: ae + db > ad ? ae + db - ad : null,
        wholeSide: ae + ec,
        dividedByWhole: toTwoPlaces((db * ae) / (ad + db)),
        gaveRatio: toTwoPlaces(db / ad),
        forgotToDivide: db * ae,
      },
      steps: [
        ...(isWholeGiven ? [`DB = ${ad + db} − ${ad} = ${db} cm`] : []),
        { en: `DE ∥ BC, so ${proportion}.`, hi: `DE ∥ BC, इसलिए ${proportion}।` },
        `EC = ${db} × ${ae} ÷ ${ad} = ${numeral(ec)} cm`,
      ],
    };
  },
  show: (length) => `${numeral(length)} cm`,
  // Constructs the triangle with that EC. D and E must be at the same height above BC.
  isRight: (ec, { ad, db, ae }) => {
    const [a, b, c] = cornersWithSides(ad + db, ae + ec);
    return isClose(pointAlong(a, b, ad / (ad + db))[1], pointAlong(a, c, ae / (ae + ec))[1]);
  },
  flashcard: {
    front: {
      en: 'How does a line parallel to one side of a triangle divide the other two?',
      hi: 'त्रिभुज की एक भुजा के समांतर रेखा अन्य दो भुजाओं को कैसे बाँटती है?',
    },
    back: { en: 'In the same ratio.', hi: 'एक ही अनुपात में।' },
  },
});

/** The exercise leaves BC open. As long as the longer of the two sides, it always makes a triangle. */
function cornersWithSides(ab: number, ac: number): TriangleCorners {
  return cornersFromSides(ab, Math.max(ab, ac), ac);
}

export const heightFromShadows = template({
  id: 'tower-height-by-similar-triangles',
  topicId: 'maths-10-similar-triangles',
  values: { pole: range(2, 9), poleShadow: range(2, 12), towerShadow: range(12, 72) },
  when: ({ pole, poleShadow, towerShadow }) => {
    const tower = (pole * towerShadow) / poleShadow;
    return pole !== poleShadow && Number.isInteger(tower) && tower >= 12 && tower <= 90;
  },
  difficulty: ({ poleShadow, towerShadow }) => (towerShadow % poleShadow === 0 ? 'easy' : 'medium'),
  mistakes: {
    inverted: { en: 'Wrote one of the ratios upside down.', hi: 'एक अनुपात उलटा लिख दिया।' },
    equalDifferences: {
      en: 'Matched the differences of the lengths instead of their ratios.',
      hi: 'लंबाइयों के अनुपात के बजाय उनके अंतर बराबर किए।',
    },
    gaveScale: {
      en: 'Stopped at the ratio of the two shadows.',
      hi: 'दोनों छायाओं का अनुपात निकालकर ही रुक गए।',
    },
    forgotToDivide: {
      en: 'Did not divide by the length of the pole’s shadow.',
      hi: 'खंभे की छाया की लंबाई से भाग नहीं दिया।',
    },
    equalToShadow: {
      en: 'Took the tower to be as tall as its shadow is long.',
      hi: 'मीनार की ऊँचाई उसकी छाया के बराबर मान ली।',
    },
    subtractedShadows: {
      en: 'Used the difference of the two shadows as the tower’s shadow.',
      hi: 'दोनों छायाओं के अंतर को मीनार की छाया मान लिया।',
    },
  },
  ask: ({ pole, poleShadow, towerShadow }) => {
    const key = (pole * towerShadow) / poleShadow;
    return {
      stem: {
        en: `An upright pole ${pole} m tall casts a shadow ${poleShadow} m long. At the same time, a tower beside it casts a shadow ${towerShadow} m long. How tall is the tower?`,
        hi: `${pole} m ऊँचे सीधे खंभे की छाया ${poleShadow} m लंबी है। उसी समय पास की एक मीनार की छाया ${towerShadow} m लंबी है। मीनार कितनी ऊँची है?`,
      },
      key,
      wrong: {
        inverted: (poleShadow * towerShadow) / pole,
        equalDifferences: towerShadow + pole - poleShadow,
        gaveScale: towerShadow / poleShadow,
        forgotToDivide: pole * towerShadow,
        equalToShadow: towerShadow,
        subtractedShadows: (pole * (towerShadow - poleShadow)) / poleShadow,
      },
      steps: [
        {
          en: 'The sun’s angle is the same for both, so the two right triangles are similar (AA).',
          hi: 'सूर्य का कोण दोनों के लिए समान है, इसलिए दोनों समकोण त्रिभुज समरूप हैं (AA)।',
        },
        tex`\frac{h}{${pole}} = \frac{${towerShadow}}{${poleShadow}}`,
        `h = ${pole} × ${towerShadow} ÷ ${poleShadow} = ${key} m`,
      ],
    };
  },
  show: (height) => `${height} m`,
  // The sun must stand at the same angle for both.
  isRight: (height, { pole, poleShadow, towerShadow }) =>
    isClose(Math.atan2(height, towerShadow), Math.atan2(pole, poleShadow)),
  flashcard: {
    front: { en: 'What is true of two similar triangles?', hi: 'दो समरूप त्रिभुजों में क्या संबंध होता है?' },
    back: {
      en: 'Corresponding angles are equal, and corresponding sides are in the same ratio.',
      hi: 'संगत कोण बराबर होते हैं और संगत भुजाएँ एक ही अनुपात में होती हैं।',
    },
  },
});
