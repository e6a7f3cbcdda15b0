import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral, sum } from '../../maths/numbers';
import { openingTerms, termsByAdding } from '../../maths/progressions';
import { bracketed, tex } from '../../maths/tex';

export const countTermsOfProgression = template({
  id: 'count-terms-of-arithmetic-progression',
  topicId: 'maths-10-terms-of-an-ap',
  values: { first: range(-20, 50), difference: range(-9, 12), n: range(10, 50) },
  when: ({ first, difference }) => first !== 0 && Math.abs(difference) > 1,
  difficulty: ({ first, difference }) => (first > 0 && difference > 0 ? 'easy' : 'medium'),
  mistakes: {
    countedGaps: { en: 'Found n − 1 and did not add 1.', hi: 'n − 1 निकालकर उसमें 1 नहीं जोड़ा।' },
    subtractedOne: {
      en: 'Found n − 1, then subtracted 1 instead of adding it.',
      hi: 'n − 1 निकालकर 1 जोड़ने के बजाय घटा दिया।',
    },
    addedBothEnds: {
      en: 'Added 2 to the number of gaps, one for each end.',
      hi: 'अंतरालों की संख्या में दोनों सिरों के लिए 2 जोड़ दिया।',
    },
    addedShownTerms: {
      en: 'Added the three opening terms to the number of gaps.',
      hi: 'अंतरालों की संख्या में शुरू के तीनों पद भी गिन लिए।',
    },
    forgotToDivide: {
      en: 'Did not divide by the common difference.',
      hi: 'सार्व अंतर से भाग नहीं दिया।',
    },
    afterShownTerms: {
      en: 'Counted only the terms after the three opening ones.',
      hi: 'केवल शुरू के तीन पदों के बाद वाले पद गिने।',
    },
  },
  ask: ({ first, difference, n }) => {
    const span = (n - 1) * difference;
    const last = numeral(first + span);
    const progression = `${openingTerms(first, difference)}, ${last}`;
    return {
      stem: {
        en: `How many terms are there in the AP ${progression}?`,
        hi: `समांतर श्रेढ़ी ${progression} में कितने पद हैं?`,
      },
      key: n,
      wrong: {
        countedGaps: n - 1,
        subtractedOne: n - 2,
        addedBothEnds: n + 1,
        addedShownTerms: n + 2,
        forgotToDivide: Math.abs(span) + 1,
        afterShownTerms: n - 3,
      },
      steps: [
        `a = ${numeral(first)}, d = ${numeral(difference)}`,
        `${last} = ${numeral(first)} + (n − 1) × ${bracketed(difference)}`,
        `n − 1 = ${numeral(span)} ÷ ${bracketed(difference)} = ${n - 1}`,
        `n = ${n}`,
      ],
    };
  },
  // Writes out that many terms and looks at the last.
  isRight: (count, { first, difference, n }) =>
    termsByAdding(first, difference, count).at(-1) === first + (n - 1) * difference,
  flashcard: {
    front: {
      en: 'An AP runs from a to l with common difference d. How many terms has it?',
      hi: 'सार्व अंतर d वाली समांतर श्रेढ़ी a से l तक है। उसमें कितने पद हैं?',
    },
    back: tex`n = \frac{l - a}{d} + 1`,
  },
});

export const sumOfProgression = template({
  id: 'sum-of-arithmetic-progression',
  topicId: 'maths-10-sum-of-an-ap',
  values: { first: range(-20, 50), difference: range(-9, 12), n: range(8, 40) },
  when: ({ first, difference }) => first !== 0 && Math.abs(difference) > 1,
  difficulty: ({ first, difference }) => (first > 0 && difference > 0 ? 'medium' : 'hard'),
  numbers: 'integer',
  mistakes: {
    lastTerm: { en: 'Found the last term instead of the sum.', hi: 'योग के बजाय अंतिम पद निकाला।' },
    forgotToHalve: { en: 'Multiplied by n instead of n/2.', hi: 'n/2 के बजाय n से गुणा किया।' },
    usedN: { en: 'Used nd in place of (n − 1)d.', hi: '(n − 1)d के स्थान पर nd लिया।' },
    usedA: { en: 'Used a in place of 2a.', hi: '2a के स्थान पर a लिया।' },
    signOfDifference: {
      en: 'Gave the common difference the wrong sign.',
      hi: 'सार्व अंतर का चिह्न गलत लिया।',
    },
    extraTerm: { en: 'Added one term too many.', hi: 'एक पद अधिक जोड़ दिया।' },
  },
  ask: ({ first, difference, n }) => {
    const span = (n - 1) * difference;
    const key = (n * (2 * first + span)) / 2;
    const opening = openingTerms(first, difference);
    return {
      stem: {
        en: `Find the sum of the first ${n} terms of the AP ${opening}`,
        hi: `समांतर श्रेढ़ी ${opening} के प्रथम ${n} पदों का योग ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        lastTerm: first + span,
        forgotToHalve: 2 * key,
        usedN: key + (n * difference) / 2,
        usedA: (n * (first + span)) / 2,
        signOfDifference: (n * (2 * first - span)) / 2,
        extraTerm: key + first + n * difference,
      },
      steps: [
        `a = ${numeral(first)}, d = ${numeral(difference)}, n = ${n}`,
        `2a + (n − 1)d = ${numeral(2 * first)} + ${n - 1} × ${bracketed(difference)} = ${numeral(2 * first + span)}`,
        tex`S = \frac{${n}}{2} \times (${2 * first + span}) = ${key}`,
      ],
    };
  },
  isRight: (total, { first, difference, n }) => total === sum(termsByAdding(first, difference, n)),
  flashcard: {
    front: {
      en: 'What is the sum of the first n terms of an AP?',
      hi: 'समांतर श्रेढ़ी के प्रथम n पदों का योग क्या है?',
    },
    back: tex`S = \frac{n}{2}[2a + (n - 1)d]`,
  },
});
