import { boxRows } from '../../figures/box-rows';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { tex } from '../../maths/tex';

export const solveANumberPyramid = template({
  id: 'solve-a-number-pyramid',
  topicId: 'maths-8-number-pyramids',
  values: { left: range(1, 30), right: range(1, 30), top: range(10, 100) },
  when: ({ left, right, top }) =>
    left > right && top > left + right && (top - left - right) % 2 === 0,
  difficulty: ({ top }) => (top <= 60 ? 'medium' : 'hard'),
  mistakes: {
    countedXOnce: {
      en: 'Counted x once, but it goes into both boxes above it.',
      hi: 'x को एक बार गिना, जबकि वह ऊपर के दोनों खानों में जुड़ता है।',
    },
    addedEnds: {
      en: 'Added the two end numbers to the top instead of subtracting them.',
      hi: 'किनारे की दोनों संख्याएँ सबसे ऊपर की संख्या में से घटाने के बजाय जोड़ दीं।',
    },
    halvedFirst: {
      en: 'Halved the top before subtracting the end numbers.',
      hi: 'किनारे की संख्याएँ घटाने से पहले ऊपर की संख्या आधी कर दी।',
    },
    gaveMiddleBox: {
      en: 'Gave a number from the middle row.',
      hi: 'बीच की पंक्ति की एक संख्या बता दी।',
    },
    halvedTwice: { en: 'Divided by 2 twice.', hi: '2 से दो बार भाग दे दिया।' },
    tookDifference: {
      en: 'Found the difference of the two end numbers.',
      hi: 'किनारे की दोनों संख्याओं का अंतर निकाल दिया।',
    },
    subtractedAgain: {
      en: 'Subtracted the right-hand number once more after halving.',
      hi: 'आधा करने के बाद दाईं संख्या एक बार फिर घटा दी।',
    },
  },
  ask: ({ left, right, top }) => {
    const key = (top - left - right) / 2;
    return {
      stem: {
        en: 'Each box is the sum of the two boxes just below it. Find x.',
        hi: 'हर खाने की संख्या उसके ठीक नीचे के दो खानों का योग है। x ज्ञात कीजिए।',
      },
      figure: boxRows([[top], ['', ''], [left, 'x', right]]),
      key,
      wrong: {
        countedXOnce: 2 * key,
        addedEnds: (top + left + right) / 2,
        halvedFirst: top / 2 - left - right,
        gaveMiddleBox: left + key,
        halvedTwice: key / 2,
        tookDifference: left - right,
        subtractedAgain: key - right,
      },
      steps: [
        {
          en: `The middle row holds ${left} + x and x + ${right}.`,
          hi: `बीच की पंक्ति में ${left} + x और x + ${right} हैं।`,
        },
        tex`2x + ${left + right} = ${top}`,
        tex`x = (${top} - ${left + right}) \div 2 = ${key}`,
      ],
    };
  },
  // Builds the pyramid up from the option.
  isRight: (x, { left, right, top }) => left + x + (x + right) === top,
  flashcard: {
    front: {
      en: 'A number pyramid has a, b, c at the bottom. What is at the top?',
      hi: 'संख्या पिरामिड में सबसे नीचे a, b, c हैं। सबसे ऊपर क्या होगा?',
    },
    back: 'a + 2b + c',
  },
});

export const undoANumberTrick = template({
  id: 'undo-a-number-trick',
  topicId: 'maths-8-number-tricks',
  values: { added: range(2, 12), factor: range(2, 6), taken: range(1, 20), result: range(10, 150) },
  when: ({ added, factor, taken, result }) =>
    (result + taken) % factor === 0 && result + taken > factor * added,
  difficulty: ({ result }) => (result <= 50 ? 'easy' : 'medium'),
  mistakes: {
    bracketHalfOpened: {
      en: 'Multiplied only x, not the number added to it.',
      hi: 'केवल x को गुणा किया, उसमें जोड़ी गई संख्या को नहीं।',
    },
    subtractedAgain: {
      en: 'Undid the subtraction by subtracting.',
      hi: 'घटाव को उलटने के लिए भी घटा दिया।',
    },
    addedAgain: { en: 'Undid the addition by adding.', hi: 'जोड़ को उलटने के लिए भी जोड़ दिया।' },
    stoppedEarly: { en: 'Did not undo the first step.', hi: 'पहले चरण को नहीं उलटा।' },
    didNotDivide: { en: 'Did not undo the multiplication.', hi: 'गुणा को नहीं उलटा।' },
    ignoredSubtraction: { en: 'Did not undo the last step.', hi: 'अंतिम चरण को नहीं उलटा।' },
    undidTwice: { en: 'Took away the added number twice.', hi: 'जोड़ी गई संख्या दो बार घटा दी।' },
    dividedOneTerm: {
      en: 'Opened the bracket, but left its number term undivided.',
      hi: 'कोष्ठक खोला, पर उसके अचर पद को भाग नहीं दिया।',
    },
  },
  ask: ({ added, factor, taken, result }) => {
    const inBracket = (result + taken) / factor;
    const key = inBracket - added;
    const equation = tex`${factor}(x + ${added}) - ${taken} = ${result}`;
    return {
      stem: {
        en: `Kabir thinks of a number. He adds ${added}, multiplies the sum by ${factor}, then subtracts ${taken}. He gets ${result}. What was his number?`,
        hi: `कबीर एक संख्या सोचता है। वह उसमें ${added} जोड़ता है, योग को ${factor} से गुणा करता है, फिर ${taken} घटाता है। उत्तर ${result} आता है। संख्या क्या थी?`,
      },
      key,
      wrong: {
        bracketHalfOpened: (result + taken - added) / factor,
        subtractedAgain: (result - taken) / factor - added,
        addedAgain: inBracket + added,
        stoppedEarly: inBracket,
        didNotDivide: result + taken - added,
        ignoredSubtraction: result / factor - added,
        undidTwice: key - added,
        dividedOneTerm: inBracket - factor * added,
      },
      steps: [
        { en: `If the number is x, then ${equation}.`, hi: `संख्या x हो, तो ${equation}।` },
        tex`x + ${added} = ${result + taken} \div ${factor} = ${inBracket}`,
        tex`x = ${inBracket} - ${added} = ${key}`,
      ],
    };
  },
  // Plays the trick on the option.
  isRight: (number, { added, factor, taken, result }) =>
    (number + added) * factor - taken === result,
  flashcard: {
    front: { en: 'How do you undo a chain of operations?', hi: 'संक्रियाओं की शृंखला को कैसे उलटते हैं?' },
    back: {
      en: 'Do the opposite of each, starting from the last.',
      hi: 'अंतिम से शुरू करके हर संक्रिया की उलटी संक्रिया करते हैं।',
    },
  },
});
