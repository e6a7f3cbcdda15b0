import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { numeral } from '../../maths/numbers';

const CHAIN = [
  { level: 0, en: 'grass', hi: 'घास' },
  { level: 1, en: 'grasshopper', hi: 'टिड्डे' },
  { level: 2, en: 'frog', hi: 'मेंढक' },
  { level: 3, en: 'snake', hi: 'साँप' },
];

export const tenPerCentLaw = template({
  id: 'energy-by-the-ten-per-cent-law',
  topicId: 'science-10-energy-in-food-chains',
  values: { inGrass: range(1000, 50_000, 1000), known: CHAIN, asked: CHAIN },
  when: ({ known, asked }) => known !== asked,
  difficulty: ({ known, asked }) => {
    if (asked.level < known.level) return 'hard';
    return asked.level === known.level + 1 ? 'easy' : 'medium';
  },
  numbers: 'decimal',
  mistakes: {
    lostNothing: {
      en: 'Assumed that all the energy passes on.',
      hi: 'मान लिया कि सारी ऊर्जा आगे पहुँचती है।',
    },
    wentBackwards: {
      en: 'Gave the higher trophic level more energy, not less.',
      hi: 'ऊँचे पोषी स्तर पर ऊर्जा कम के बजाय अधिक मान ली।',
    },
    passedNinety: {
      en: 'Passed on 90% at each step, which is the share lost.',
      hi: 'हर चरण में 90% आगे भेजा, जबकि इतना भाग खो जाता है।',
    },
    passedHalf: {
      en: 'Assumed that half the energy passes on at each step.',
      hi: 'मान लिया कि हर चरण में आधी ऊर्जा आगे पहुँचती है।',
    },
    missedStep: { en: 'Counted one step too few.', hi: 'एक चरण कम गिना।' },
    countedLevels: {
      en: 'Counted the levels instead of the steps between them.',
      hi: 'स्तरों के बीच के चरणों के बजाय स्तर गिन लिए।',
    },
  },
  ask: ({ inGrass, known, asked }) => {
    const given = inGrass / 10 ** known.level;
    const stepsUp = asked.level - known.level;
    const direction = Math.sign(stepsUp);
    const energy = given / 10 ** stepsUp;
    const working = (stepsUp > 0 ? ' ÷ 10' : ' × 10').repeat(Math.abs(stepsUp));
    return {
      stem: {
        en: `In grass → grasshopper → frog → snake, the ${known.en} level has ${numeral(given)} J of energy. By the ten per cent law, how much does the ${asked.en} level have?`,
        hi: `घास → टिड्डा → मेंढक → साँप में ${known.hi} के स्तर पर ${numeral(given)} J ऊर्जा है। दस प्रतिशत नियम से ${asked.hi} के स्तर पर कितनी ऊर्जा है?`,
      },
      key: energy,
      wrong: {
        lostNothing: given,
        wentBackwards: given * 10 ** stepsUp,
        passedNinety: stepsUp > 0 ? given * 0.9 ** stepsUp : null,
        passedHalf: given / 2 ** stepsUp,
        missedStep: energy * 10 ** direction,
        countedLevels: Math.abs(stepsUp) > 1 ? energy / 10 ** direction : null,
      },
      steps: [
        {
          en: 'Each level has one tenth of the energy of the level before it.',
          hi: 'हर स्तर पर पिछले स्तर की ऊर्जा का दसवाँ भाग होता है।',
        },
        `${numeral(given)}${working} = ${numeral(energy)} J`,
      ],
    };
  },
  show: (energy) => `${numeral(energy)} J`,
  // Traces the option back down the chain to the grass.
  isRight: (energy, { inGrass, asked }) => isClose(energy * 10 ** asked.level, inGrass),
  flashcard: {
    front: { en: 'What is the ten per cent law?', hi: 'दस प्रतिशत नियम क्या है?' },
    back: {
      en: 'Only about 10% of the energy at one trophic level reaches the next.',
      hi: 'एक पोषी स्तर की लगभग 10% ऊर्जा ही अगले स्तर तक पहुँचती है।',
    },
  },
});
