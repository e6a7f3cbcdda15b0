import type { Figure } from '@clicker/core/rows/figure';
import { fractionBar, fractionCircle } from '../../figures/fraction';
import { shadedIn } from '../../figures/inspect';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { fraction } from '../../maths/fraction';
import { gcd } from '../../maths/numbers';
import { tex } from '../../maths/tex';

function shadedShape(shaded: number, parts: number): Figure {
  return parts % 2 === 0 ? fractionCircle(shaded, parts) : fractionBar(shaded, parts);
}

export const writeTheShadedParts = template({
  id: 'write-the-shaded-parts-as-a-fraction',
  topicId: 'maths-4-fractions-of-a-whole',
  values: { parts: range(2, 12), shaded: range(1, 11) },
  when: ({ parts, shaded }) => shaded < parts,
  difficulty: ({ parts, shaded }) => (shaded === 1 || parts <= 6 ? 'easy' : 'medium'),
  mistakes: {
    countedUnshaded: { en: 'Counted the unshaded parts.', hi: 'खाली भाग गिने।' },
    overUnshaded: {
      en: 'Wrote the unshaded parts below the line, instead of all the parts.',
      hi: 'रेखा के नीचे कुल भागों के बजाय खाली भागों की संख्या लिखी।',
    },
    upsideDown: { en: 'Wrote the fraction upside down.', hi: 'भिन्न को उलटा लिख दिया।' },
    onePart: { en: 'Gave the fraction for just one part.', hi: 'केवल एक भाग की भिन्न बता दी।' },
    partTwice: { en: 'Counted one part too many in the whole.', hi: 'कुल भागों में एक भाग अधिक गिना।' },
    partMissed: { en: 'Counted one part too few in the whole.', hi: 'कुल भागों में एक भाग कम गिना।' },
  },
  ask: ({ parts, shaded }) => {
    const key = fraction(shaded, parts);
    const written = tex`${key}`;
    return {
      stem: { en: 'What fraction of the shape is shaded?', hi: 'आकृति का कितना भाग छायांकित है?' },
      figure: shadedShape(shaded, parts),
      key,
      wrong: {
        countedUnshaded: fraction(parts - shaded, parts),
        overUnshaded: fraction(shaded, parts - shaded),
        upsideDown: fraction(parts, shaded),
        onePart: fraction(1, parts),
        partTwice: fraction(shaded, parts + 1),
        partMissed: fraction(shaded, parts - 1),
      },
      steps: [
        { en: `The whole has ${parts} equal parts.`, hi: `पूरी आकृति के ${parts} बराबर भाग हैं।` },
        {
          en: `The shading covers ${shaded} of them, which is ${written}.`,
          hi: `उनमें से ${shaded} पर छाया है, यानी ${written}।`,
        },
      ],
    };
  },
  // Counts the parts in the drawing.
  isRight: ({ numerator, denominator }, { parts, shaded }) => {
    const drawing = shadedShape(shaded, parts);
    return numerator * drawing.shapes.length === denominator * shadedIn(drawing).length;
  },
  flashcard: {
    front: {
      en: 'What does the number below the line of a fraction tell you?',
      hi: 'भिन्न में रेखा के नीचे की संख्या क्या बताती है?',
    },
    back: { en: 'How many equal parts the whole has.', hi: 'पूरे के कितने बराबर भाग किए गए हैं।' },
  },
});

export const findAFractionOfTheBiscuits = template({
  id: 'find-a-fraction-of-the-biscuits',
  topicId: 'maths-4-fractions-of-a-collection',
  values: { taken: range(1, 3), groups: range(2, 10), biscuits: range(6, 60) },
  when: ({ taken, groups, biscuits }) =>
    taken < groups && gcd(taken, groups) === 1 && biscuits > groups && biscuits % groups === 0,
  difficulty: ({ taken }) => (taken === 1 ? 'medium' : 'hard'),
  mistakes: {
    oneGroup: { en: 'Took only one of the equal groups.', hi: 'बराबर समूहों में से केवल एक लिया।' },
    gaveTheRest: { en: 'Found how many are left.', hi: 'बचे हुए बिस्कुट बता दिए।' },
    subtracted: {
      en: 'Subtracted the number below the line instead of dividing by it.',
      hi: 'रेखा के नीचे की संख्या से भाग देने के बजाय उसे घटा दिया।',
    },
    gaveBottom: { en: 'Gave the number below the line.', hi: 'रेखा के नीचे की संख्या ही बता दी।' },
    gaveTop: { en: 'Gave the number above the line.', hi: 'रेखा के ऊपर की संख्या ही बता दी।' },
    groupsShort: { en: 'Put one too few in each group.', hi: 'हर समूह में एक कम रखा।' },
    groupsExtra: { en: 'Put one too many in each group.', hi: 'हर समूह में एक अधिक रखा।' },
    gaveAll: { en: 'Took all the groups.', hi: 'सारे समूह ले लिए।' },
  },
  ask: ({ taken, groups, biscuits }) => {
    const each = biscuits / groups;
    const share = tex`${fraction(taken, groups)}`;
    return {
      stem: {
        en: `Zoya has ${biscuits} biscuits. She gives away ${share} of them. How many does she give away?`,
        hi: `ज़ोया के पास ${biscuits} बिस्कुट हैं। वह उनका ${share} भाग बाँट देती है। वह कितने बिस्कुट बाँटती है?`,
      },
      key: taken * each,
      wrong: {
        oneGroup: each,
        gaveTheRest: biscuits - taken * each,
        subtracted: biscuits - groups,
        gaveBottom: groups,
        gaveTop: taken,
        groupsShort: taken * (each - 1),
        groupsExtra: taken * (each + 1),
        gaveAll: biscuits,
      },
      steps: [
        {
          en: `Make ${groups} equal groups: ${biscuits} ÷ ${groups} = ${each}.`,
          hi: `${groups} बराबर समूह बनाइए: ${biscuits} ÷ ${groups} = ${each}।`,
        },
        {
          en: `Take ${taken} of the groups: ${taken} × ${each} = ${taken * each}.`,
          hi: `इनमें से ${taken} समूह लीजिए: ${taken} × ${each} = ${taken * each}।`,
        },
      ],
    };
  },
  isRight: (given, { taken, groups, biscuits }) => given * groups === biscuits * taken,
  flashcard: {
    front: {
      en: 'How do you find one-third of a collection?',
      hi: 'किसी समूह का एक-तिहाई कैसे निकालते हैं?',
    },
    back: { en: 'Make 3 equal groups and take one.', hi: '3 बराबर हिस्से बनाकर उनमें से एक लेते हैं।' },
  },
});
