import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral } from '../../maths/numbers';
import { shoelaceArea } from '../../maths/shoelace';
import { bracketed, terms, tex } from '../../maths/tex';

export const valueOfLinearPolynomial = template({
  id: 'value-of-linear-polynomial',
  topicId: 'maths-9-linear-polynomials',
  values: { a: range(-12, 12), b: range(-20, 20), x: range(-9, 9) },
  when: ({ a, b, x }) => Math.abs(a) > 1 && b !== 0 && x !== 0,
  difficulty: ({ a, x }) => (a > 0 && x > 0 ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    signOfProduct: { en: 'Gave the product the wrong sign.', hi: 'गुणनफल का चिह्न गलत लिया।' },
    signOfConstant: {
      en: 'Changed the sign of the constant term.',
      hi: 'अचर पद का चिह्न बदल दिया।',
    },
    addedCoefficient: {
      en: 'Added the coefficient to x instead of multiplying.',
      hi: 'गुणांक को x से गुणा करने के बजाय जोड़ दिया।',
    },
    multipliedConstant: {
      en: 'Multiplied the constant term by the coefficient too.',
      hi: 'अचर पद को भी गुणांक से गुणा कर दिया।',
    },
    droppedConstant: { en: 'Left out the constant term.', hi: 'अचर पद छोड़ दिया।' },
  },
  ask: ({ a, b, x }) => {
    const polynomial = tex`p(x) = ${terms([a, 'x'], [b, ''])}`;
    const asked = tex`p(${x})`;
    const product = `${numeral(a)} × ${bracketed(x)} = ${numeral(a * x)}`;
    return {
      stem: {
        en: `If ${polynomial}, find ${asked}.`,
        hi: `यदि ${polynomial} है, तो ${asked} ज्ञात कीजिए।`,
      },
      key: a * x + b,
      wrong: {
        signOfProduct: b - a * x,
        signOfConstant: a * x - b,
        addedCoefficient: a + x + b,
        multipliedConstant: a * (x + b),
        droppedConstant: a * x,
      },
      steps: [
        {
          en: `Put ${numeral(x)} in place of x: ${product}.`,
          hi: `x के स्थान पर ${numeral(x)} रखिए: ${product}।`,
        },
        tex`p(${x}) = ${terms([a * x, ''], [b, ''])} = ${a * x + b}`,
      ],
    };
  },
  // Undoes the polynomial to get x back.
  isRight: (value, { a, b, x }) => (value - b) / a === x,
  flashcard: {
    front: { en: 'How do you find p(k) from p(x)?', hi: 'p(x) से p(k) कैसे ज्ञात करते हैं?' },
    back: {
      en: 'Put k in place of every x, then simplify.',
      hi: 'हर x के स्थान पर k रखकर सरल करते हैं।',
    },
  },
});

export const taxiFareFromTwoRides = template({
  id: 'taxi-fare-from-two-rides',
  topicId: 'maths-9-linear-growth',
  values: {
    fixed: range(25, 100, 5),
    rate: range(10, 25),
    near: range(2, 8),
    far: range(3, 15),
    asked: range(8, 25),
  },
  when: ({ near, far, asked }) => near < far && far < asked,
  difficulty: ({ near, far }) => (far - near <= 2 ? 'medium' : 'hard'),
  mistakes: {
    forgotFixed: { en: 'Left out the fixed charge.', hi: 'नियत भाड़ा छोड़ दिया।' },
    tookProportional: {
      en: 'Scaled up the first fare, as if there were no fixed charge.',
      hi: 'पहले किराए को दूरी के अनुपात में बढ़ा दिया, मानो नियत भाड़ा हो ही नहीं।',
    },
    firstFareAsFixed: {
      en: 'Took the whole first fare as the fixed charge.',
      hi: 'पूरे पहले किराए को नियत भाड़ा मान लिया।',
    },
    fixedTwice: { en: 'Counted the fixed charge twice.', hi: 'नियत भाड़ा दो बार जोड़ दिया।' },
    onlyExtra: {
      en: 'Charged only for the distance beyond the second ride.',
      hi: 'केवल दूसरी यात्रा से अधिक दूरी का किराया निकाला।',
    },
    skippedFirstKilometre: {
      en: 'Did not charge the rate for the first kilometre.',
      hi: 'पहले किलोमीटर पर दर नहीं लगाई।',
    },
  },
  ask: ({ fixed, rate, near, far, asked }) => {
    const [nearFare, farFare, fare] = [
      fixed + rate * near,
      fixed + rate * far,
      fixed + rate * asked,
    ];
    const findRate = `(${farFare} − ${nearFare}) ÷ (${far} − ${near}) = ₹${rate}`;
    const findFixed = `${nearFare} − ${near} × ${rate} = ₹${fixed}`;
    const findFare = `${fixed} + ${asked} × ${rate} = ₹${fare}`;
    return {
      stem: {
        en: `A taxi fare is a fixed charge plus a rate for every km. It is ₹${nearFare} for ${near} km and ₹${farFare} for ${far} km. What is it for ${asked} km?`,
        hi: `टैक्सी के किराए में एक नियत भाड़ा और हर km की समान दर जुड़ती है। ${near} km का किराया ₹${nearFare} और ${far} km का ₹${farFare} है। ${asked} km का किराया कितना है?`,
      },
      key: fare,
      wrong: {
        forgotFixed: rate * asked,
        tookProportional: (nearFare * asked) / near,
        firstFareAsFixed: nearFare + rate * asked,
        fixedTwice: fare + fixed,
        onlyExtra: rate * (asked - far),
        skippedFirstKilometre: fare - rate,
      },
      steps: [
        { en: `Rate per km: ${findRate}`, hi: `प्रति km दर: ${findRate}` },
        { en: `Fixed charge: ${findFixed}`, hi: `नियत भाड़ा: ${findFixed}` },
        { en: `Fare: ${findFare}`, hi: `किराया: ${findFare}` },
      ],
    };
  },
  show: (fare) => `₹${numeral(fare)}`,
  // On a graph of fare against distance, the option must be in line with the two given rides.
  isRight: (fare, { fixed, rate, near, far, asked }) =>
    shoelaceArea([
      [near, fixed + rate * near],
      [far, fixed + rate * far],
      [asked, fare],
    ]) === 0,
  flashcard: {
    front: {
      en: 'In y = ax + b, what do a and b stand for?',
      hi: 'y = ax + b में a और b क्या बताते हैं?',
    },
    back: {
      en: 'a is the change in y when x grows by 1. b is the value of y at x = 0.',
      hi: 'x के 1 बढ़ने पर y में परिवर्तन a है। x = 0 पर y का मान b है।',
    },
  },
});
