import { tangentFromPoint } from '../../figures/circle-theorems';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { distanceBetween } from '../../maths/measuring-points';
import { simplestRoot, squareFreePart, workedRoot } from '../../maths/surds';

/** Each option is held as the square of the length that it shows. */
export const lengthOfTangent = template({
  id: 'length-of-tangent-from-a-point',
  topicId: 'maths-10-tangent-and-radius',
  values: { radius: range(2, 20), distance: range(4, 30) },
  when: ({ radius, distance }) =>
    distance >= 1.25 * radius &&
    distance <= 4 * radius &&
    squareFreePart(distance ** 2 - radius ** 2) <= 120,
  difficulty: ({ radius, distance }) => {
    if (squareFreePart(distance ** 2 - radius ** 2) === 1) return 'easy';
    return distance <= 18 ? 'medium' : 'hard';
  },
  mistakes: {
    addedSquares: {
      en: 'Added the squares, though OP is the hypotenuse.',
      hi: 'वर्गों को जोड़ दिया, जबकि OP कर्ण है।',
    },
    subtractedLengths: {
      en: 'Subtracted the lengths instead of their squares.',
      hi: 'वर्गों के बजाय लंबाइयाँ घटा दीं।',
    },
    addedLengths: { en: 'Added the two lengths.', hi: 'दोनों लंबाइयाँ जोड़ दीं।' },
    forgotRoot: { en: 'Did not take the square root.', hi: 'वर्गमूल नहीं लिया।' },
    forgotSquares: {
      en: 'Did not square the lengths under the root.',
      hi: 'वर्गमूल के अंदर लंबाइयों का वर्ग नहीं किया।',
    },
    equalToRadius: {
      en: 'Took the tangent to be as long as the radius.',
      hi: 'स्पर्श रेखा को त्रिज्या के बराबर मान लिया।',
    },
  },
  ask: ({ radius, distance }) => {
    const square = distance ** 2 - radius ** 2;
    return {
      stem: {
        en: `PT touches a circle with centre O and radius ${radius} cm at T. If OP = ${distance} cm, find PT.`,
        hi: `PT, केंद्र O और ${radius} cm त्रिज्या वाले वृत्त को T पर स्पर्श करती है। यदि OP = ${distance} cm है, तो PT ज्ञात कीजिए।`,
      },
      figure: tangentFromPoint(radius, distance),
      key: square,
      wrong: {
        addedSquares: distance ** 2 + radius ** 2,
        subtractedLengths: (distance - radius) ** 2,
        addedLengths: (distance + radius) ** 2,
        forgotRoot: square ** 2,
        forgotSquares: distance - radius,
        equalToRadius: radius ** 2,
      },
      steps: [
        {
          en: 'The tangent is perpendicular to the radius, so ∠OTP = 90°.',
          hi: 'स्पर्श रेखा त्रिज्या पर लंब होती है, इसलिए ∠OTP = 90°।',
        },
        `PT² = ${distance}² − ${radius}² = ${square}`,
        `PT = ${workedRoot(square)} cm`,
      ],
    };
  },
  show: (square) => `${simplestRoot(square)} cm`,
  // Goes that far along the tangent at the top of the circle, and measures back to the centre.
  isRight: (square, { radius, distance }) =>
    isClose(distanceBetween([0, 0], [Math.sqrt(square), radius]), distance),
  flashcard: {
    front: {
      en: 'What angle does a tangent make with the radius at the point of contact?',
      hi: 'स्पर्श बिंदु पर स्पर्श रेखा और त्रिज्या के बीच कितना कोण होता है?',
    },
    back: '90°',
  },
});

export const sideOfCircumscribedQuadrilateral = template({
  id: 'side-of-circumscribed-quadrilateral',
  topicId: 'maths-10-equal-tangents',
  values: { ab: range(4, 20), bc: range(4, 20), cd: range(4, 20) },
  when: ({ ab, bc, cd }) => ab !== bc && bc !== cd && ab + cd - bc >= 4 && ab + cd - bc <= 24,
  difficulty: 'medium',
  mistakes: {
    pairedAtB: { en: 'Used AB + BC = CD + AD.', hi: 'AB + BC = CD + AD मान लिया।' },
    pairedAtC: { en: 'Used BC + CD = AB + AD.', hi: 'BC + CD = AB + AD मान लिया।' },
    oppositeEqual: { en: 'Took opposite sides to be equal.', hi: 'सम्मुख भुजाओं को बराबर मान लिया।' },
    wholeSidesEqual: {
      en: 'Took the whole sides AB and AD to be the equal tangents from A.',
      hi: 'पूरी भुजाओं AB और AD को A से खींची गई बराबर स्पर्श रेखाएँ मान लिया।',
    },
    forgotToSubtract: {
      en: 'Added AB and CD but did not subtract BC.',
      hi: 'AB और CD को जोड़ा, पर BC नहीं घटाया।',
    },
    addedAll: { en: 'Added BC instead of subtracting it.', hi: 'BC को घटाने के बजाय जोड़ दिया।' },
  },
  ask: ({ ab, bc, cd }) => {
    const given = `AB = ${ab} cm, BC = ${bc} cm, CD = ${cd} cm`;
    return {
      stem: {
        en: `A circle touches all four sides of quadrilateral ABCD. ${given}. Find AD.`,
        hi: `एक वृत्त चतुर्भुज ABCD की चारों भुजाओं को स्पर्श करता है। ${given}। AD ज्ञात कीजिए।`,
      },
      key: ab + cd - bc,
      wrong: {
        pairedAtB: ab + bc > cd ? ab + bc - cd : null,
        pairedAtC: bc + cd > ab ? bc + cd - ab : null,
        oppositeEqual: bc,
        wholeSidesEqual: ab,
        forgotToSubtract: ab + cd,
        addedAll: ab + bc + cd,
      },
      steps: [
        {
          en: 'The two tangents from each vertex are equal, so AB + CD = BC + AD.',
          hi: 'हर शीर्ष से खींची गई दोनों स्पर्श रेखाएँ बराबर हैं, इसलिए AB + CD = BC + AD।',
        },
        `AD = ${ab} + ${cd} − ${bc} = ${ab + cd - bc} cm`,
      ],
    };
  },
  show: (length) => `${length} cm`,
  // Follows the equal tangents round the vertices, from one way of splitting BC.
  isRight: (ad, { ab, bc, cd }) => {
    const fromB = (bc * ab) / (ab + cd);
    const fromC = bc - fromB;
    const [fromA, fromD] = [ab - fromB, cd - fromC];
    return fromA > 0 && fromD > 0 && isClose(ad, fromA + fromD);
  },
  flashcard: {
    front: {
      en: 'How do the two tangents from a point outside a circle compare?',
      hi: 'बाह्य बिंदु से वृत्त पर खींची गई दोनों स्पर्श रेखाओं में क्या संबंध है?',
    },
    back: { en: 'They are equal in length.', hi: 'उनकी लंबाइयाँ बराबर होती हैं।' },
  },
});
