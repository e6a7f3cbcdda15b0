import { counterRows } from '../../figures/counters';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { hopsBetween } from '../../maths/counting';
import { digitAt } from '../../maths/numbers';

export const countInGroupsOfTen = template({
  id: 'necklaces-of-ten-shells',
  topicId: 'maths-2-groups-of-ten',
  values: { shells: range(21, 99) },
  difficulty: ({ shells }) => difficultyBySize(shells, { medium: 45, hard: 75 }),
  mistakes: {
    gaveLeftOver: {
      en: 'Gave the number of shells left over.',
      hi: 'बची हुई सीपियों की संख्या बता दी।',
    },
    countedShortRow: {
      en: 'Counted the short row as a full ten.',
      hi: 'अधूरी पंक्ति को भी पूरा दस मान लिया।',
    },
    missedRow: { en: 'Missed one row of ten.', hi: 'दस की एक पंक्ति छोड़ दी।' },
    missedTwoRows: { en: 'Missed two rows of ten.', hi: 'दस की दो पंक्तियाँ छोड़ दीं।' },
    gaveShellsUsed: {
      en: 'Counted the shells used, not the necklaces.',
      hi: 'मालाओं की जगह उनमें लगी सीपियाँ गिन लीं।',
    },
    gaveTen: {
      en: 'Gave the number of shells in one necklace.',
      hi: 'एक माला की सीपियों की संख्या बता दी।',
    },
  },
  ask: ({ shells }) => {
    const [tens, ones] = [digitAt(shells, 10), digitAt(shells, 1)];
    return {
      stem: {
        en: `10 shells make a necklace. How many full necklaces can ${shells} shells make?`,
        hi: `10 सीपियों से एक माला बनती है। ${shells} सीपियों से कितनी पूरी मालाएँ बनेंगी?`,
      },
      figure: counterRows(shells, 10),
      key: tens,
      wrong: {
        gaveLeftOver: ones,
        countedShortRow: ones > 0 ? tens + 1 : null,
        missedRow: tens - 1,
        missedTwoRows: tens - 2,
        gaveShellsUsed: tens * 10,
        gaveTen: 10,
      },
      steps: [
        {
          en: `${shells} has ${tens} full tens, with ${ones} left over.`,
          hi: `${shells} में ${tens} पूरी दहाइयाँ हैं। बची सीपियाँ: ${ones}।`,
        },
        { en: `${tens} tens make ${tens} necklaces.`, hi: `${tens} दहाइयों से ${tens} मालाएँ बनेंगी।` },
      ],
    };
  },
  isRight: (necklaces, { shells }) => necklaces * 10 <= shells && (necklaces + 1) * 10 > shells,
  flashcard: {
    front: {
      en: 'In a two-digit number, which digit counts the tens?',
      hi: 'दो अंकों की संख्या में कौन-सा अंक दहाइयाँ बताता है?',
    },
    back: { en: 'The digit on the left', hi: 'बाईं ओर का अंक' },
  },
});

export const numberFromTensAndOnes = template({
  id: 'number-from-tens-and-ones',
  topicId: 'maths-2-place-value',
  values: { tens: range(1, 9), ones: range(0, 15) },
  when: ({ tens, ones }) => tens * 10 + ones <= 99,
  difficulty: ({ tens, ones }) => {
    if (ones > 9) return 'hard';
    return tens < 5 && ones > 0 ? 'easy' : 'medium';
  },
  mistakes: {
    addedDigits: { en: 'Counted each ten as 1.', hi: 'हर दहाई को 1 गिना।' },
    swappedPlaces: { en: 'Mixed up the tens and the ones.', hi: 'दहाई और इकाई को आपस में बदल दिया।' },
    wroteSideBySide: {
      en: 'Wrote the two parts side by side instead of adding them.',
      hi: 'दोनों भागों को जोड़ने की जगह साथ-साथ लिख दिया।',
    },
    forgotOnes: { en: 'Left out the ones.', hi: 'इकाइयाँ छोड़ दीं।' },
    missedTen: { en: 'Counted one ten too few.', hi: 'एक दहाई कम गिनी।' },
    countedExtraTen: { en: 'Counted one ten too many.', hi: 'एक दहाई अधिक गिन ली।' },
  },
  ask: ({ tens, ones }) => {
    const key = tens * 10 + ones;
    const tensPart =
      tens === 1 ? { en: '1 ten', hi: '1 दहाई' } : { en: `${tens} tens`, hi: `${tens} दहाइयाँ` };
    const onesPart =
      ones === 1 ? { en: '1 one', hi: '1 इकाई' } : { en: `${ones} ones`, hi: `${ones} इकाइयाँ` };
    return {
      stem: {
        en: `Which number is ${tensPart.en} and ${onesPart.en}?`,
        hi: `${tensPart.hi} और ${onesPart.hi} मिलकर कौन-सी संख्या बनाती हैं?`,
      },
      key,
      wrong: {
        addedDigits: tens + ones,
        swappedPlaces: ones > 9 ? null : ones * 10 + tens,
        wroteSideBySide: tens * 100 + ones,
        forgotOnes: tens * 10,
        missedTen: key - 10,
        countedExtraTen: key + 10,
      },
      steps: [
        { en: `${tensPart.en} = ${tens * 10}`, hi: `${tensPart.hi} = ${tens * 10}` },
        `${tens * 10} + ${ones} = ${key}`,
      ],
    };
  },
  isRight: (number, { tens, ones }) => hopsBetween(ones, number, 10) === tens,
  flashcard: {
    front: { en: 'What do the digits of 47 mean?', hi: '47 के अंक क्या बताते हैं?' },
    back: { en: '4 tens and 7 ones: 40 + 7', hi: '4 दहाइयाँ और 7 इकाइयाँ: 40 + 7' },
  },
});
