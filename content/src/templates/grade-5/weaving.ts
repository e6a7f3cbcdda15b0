import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { wholeNumbers } from '../../maths/numbers';

export const followWeavingPattern = template({
  id: 'follow-weaving-pattern',
  topicId: 'maths-5-repeating-patterns',
  values: { over: range(1, 4), under: range(1, 4), strips: range(16, 40) },
  difficulty: ({ over, under, strips }) => (strips % (over + under) === 0 ? 'medium' : 'hard'),
  mistakes: {
    countedUnder: {
      en: 'Counted the strips that it goes under.',
      hi: 'वे पट्टियाँ गिनीं जिनके नीचे से रिबन जाता है।',
    },
    countedRepeats: {
      en: 'Counted the full repeats, not the strips.',
      hi: 'पट्टियों के बजाय पैटर्न के पूरे दोहराव गिने।',
    },
    droppedTheEnd: {
      en: 'Left out the strips after the last full repeat.',
      hi: 'आखिरी पूरे दोहराव के बाद की पट्टियाँ छोड़ दीं।',
    },
    repeatTooFew: { en: 'Counted one repeat too few.', hi: 'एक दोहराव कम गिना।' },
    repeatTooMany: { en: 'Counted one repeat too many.', hi: 'एक दोहराव अधिक गिना।' },
    underOnlyOnce: {
      en: 'Took away the "under" strips of only one repeat.',
      hi: 'केवल एक दोहराव की "नीचे" वाली पट्टियाँ घटाईं।',
    },
  },
  ask: ({ over, under, strips }) => {
    const size = over + under;
    const [repeats, rest] = [Math.floor(strips / size), strips % size];
    const atEnd = Math.min(rest, over);
    const total = repeats * over + atEnd;
    const ending = {
      en: `That leaves ${rest}, and it goes over ${atEnd} more: ${repeats * over} + ${atEnd} = ${total}.`,
      hi: `बची पट्टियाँ: ${rest}। वह ${atEnd} और के ऊपर से जाता है: ${repeats * over} + ${atEnd} = ${total}।`,
    };
    return {
      stem: {
        en: `A ribbon is woven across ${strips} strips: ${over} over, ${under} under, ${over} over, ${under} under, and so on. How many strips does it go over?`,
        hi: `एक रिबन ${strips} पट्टियों में ऐसे बुना जाता है: ${over} के ऊपर, ${under} के नीचे, ${over} के ऊपर, ${under} के नीचे, और इसी तरह आगे। वह कितनी पट्टियों के ऊपर से जाता है?`,
      },
      key: total,
      wrong: {
        countedUnder: strips - total,
        countedRepeats: repeats,
        droppedTheEnd: repeats * over,
        repeatTooFew: total - over,
        repeatTooMany: total + over,
        underOnlyOnce: strips - under,
      },
      steps: [
        {
          en: `One repeat takes ${size} strips, so ${repeats} full repeats fit in ${strips}.`,
          hi: `एक दोहराव में ${size} पट्टियाँ हैं, इसलिए ${strips} में ${repeats} पूरे दोहराव आते हैं।`,
        },
        {
          en: `In these it goes over ${repeats} × ${over} = ${repeats * over} strips.`,
          hi: `इनमें वह ${repeats} × ${over} = ${repeats * over} पट्टियों के ऊपर से जाता है।`,
        },
        ...(rest > 0 ? [ending] : []),
      ],
    };
  },
  // Follows the ribbon strip by strip.
  isRight: (option, { over, under, strips }) =>
    option === wholeNumbers(0, strips - 1).filter((strip) => strip % (over + under) < over).length,
  flashcard: {
    front: {
      en: 'How do you count in a long repeating pattern?',
      hi: 'दोहराए जाने वाले लंबे पैटर्न में गिनती कैसे करें?',
    },
    back: {
      en: 'Count the full repeats first, then look at what is left over.',
      hi: 'पहले पूरे दोहराव गिनिए, फिर बचा हुआ भाग देखिए।',
    },
  },
});
