import { template } from '../../generator/template';
import { numeral, sum } from '../../maths/numbers';

/** Isotopes of the first twenty elements that are found in nature. */
const ISOTOPES: [atomicNumber: number, massNumber: number][] = [
  [1, 3],
  [2, 3],
  [3, 7],
  [4, 9],
  [5, 11],
  [6, 13],
  [6, 14],
  [7, 15],
  [8, 17],
  [8, 18],
  [9, 19],
  [10, 22],
  [11, 23],
  [12, 25],
  [12, 26],
  [13, 27],
  [14, 29],
  [15, 31],
  [16, 34],
  [17, 35],
  [17, 37],
  [18, 40],
  [19, 39],
  [20, 44],
];

export const neutronsInAtom = template({
  id: 'neutrons-in-an-atom',
  topicId: 'science-9-atomic-number-and-shells',
  values: { isotope: ISOTOPES },
  difficulty: 'easy',
  mistakes: {
    gaveProtons: { en: 'Gave the number of protons.', hi: 'प्रोटॉनों की संख्या बता दी।' },
    subtractedElectronsToo: {
      en: 'Subtracted the electrons as well as the protons.',
      hi: 'प्रोटॉनों के साथ इलेक्ट्रॉन भी घटा दिए।',
    },
    gaveMassNumber: {
      en: 'Gave the mass number, which also counts the protons.',
      hi: 'द्रव्यमान संख्या बता दी, जिसमें प्रोटॉन भी गिने जाते हैं।',
    },
    added: {
      en: 'Added the atomic number instead of subtracting it.',
      hi: 'परमाणु संख्या घटाने के बजाय जोड़ दी।',
    },
    addedCharges: { en: 'Added the protons and the electrons.', hi: 'प्रोटॉन और इलेक्ट्रॉन जोड़ दिए।' },
  },
  ask: ({ isotope: [atomicNumber, massNumber] }) => ({
    stem: {
      en: `An atom has atomic number ${atomicNumber} and mass number ${massNumber}. How many neutrons does it have?`,
      hi: `एक परमाणु की परमाणु संख्या ${atomicNumber} और द्रव्यमान संख्या ${massNumber} है। इसमें कितने न्यूट्रॉन हैं?`,
    },
    key: massNumber - atomicNumber,
    wrong: {
      gaveProtons: atomicNumber,
      subtractedElectronsToo: massNumber - 2 * atomicNumber,
      gaveMassNumber: massNumber,
      added: massNumber + atomicNumber,
      addedCharges: 2 * atomicNumber,
    },
    steps: [
      { en: 'Neutrons = mass number − atomic number', hi: 'न्यूट्रॉन = द्रव्यमान संख्या − परमाणु संख्या' },
      `${massNumber} − ${atomicNumber} = ${massNumber - atomicNumber}`,
    ],
  }),
  isRight: (neutrons, { isotope: [protons, massNumber] }) => protons + neutrons === massNumber,
  flashcard: {
    front: { en: 'What does the mass number count?', hi: 'द्रव्यमान संख्या में क्या गिना जाता है?' },
    back: { en: 'The protons and neutrons together.', hi: 'प्रोटॉन और न्यूट्रॉन, दोनों मिलाकर।' },
  },
});

const ELEMENTS = [
  { symbol: 'C', atomicNumber: 6, mass: 12 },
  { symbol: 'H', atomicNumber: 1, mass: 1 },
  { symbol: 'N', atomicNumber: 7, mass: 14 },
  { symbol: 'O', atomicNumber: 8, mass: 16 },
  { symbol: 'P', atomicNumber: 15, mass: 31 },
  { symbol: 'S', atomicNumber: 16, mass: 32 },
  { symbol: 'Cl', atomicNumber: 17, mass: 35.5 },
];

interface Molecule {
  formula: string;
  atoms: Partial<Record<string, number>>;
  /** Written out apart from the atoms, as the check on the key. */
  knownMass: number;
}

const MOLECULES: Molecule[] = [
  { formula: 'H₂O', atoms: { H: 2, O: 1 }, knownMass: 18 },
  { formula: 'H₂O₂', atoms: { H: 2, O: 2 }, knownMass: 34 },
  { formula: 'H₂S', atoms: { H: 2, S: 1 }, knownMass: 34 },
  { formula: 'NH₃', atoms: { N: 1, H: 3 }, knownMass: 17 },
  { formula: 'NO₂', atoms: { N: 1, O: 2 }, knownMass: 46 },
  { formula: 'N₂O', atoms: { N: 2, O: 1 }, knownMass: 44 },
  { formula: 'SO₂', atoms: { S: 1, O: 2 }, knownMass: 64 },
  { formula: 'SO₃', atoms: { S: 1, O: 3 }, knownMass: 80 },
  { formula: 'CH₄', atoms: { C: 1, H: 4 }, knownMass: 16 },
  { formula: 'C₂H₂', atoms: { C: 2, H: 2 }, knownMass: 26 },
  { formula: 'C₂H₄', atoms: { C: 2, H: 4 }, knownMass: 28 },
  { formula: 'C₂H₆', atoms: { C: 2, H: 6 }, knownMass: 30 },
  { formula: 'C₃H₈', atoms: { C: 3, H: 8 }, knownMass: 44 },
  { formula: 'C₄H₁₀', atoms: { C: 4, H: 10 }, knownMass: 58 },
  { formula: 'CCl₄', atoms: { C: 1, Cl: 4 }, knownMass: 154 },
  { formula: 'PCl₃', atoms: { P: 1, Cl: 3 }, knownMass: 137.5 },
  { formula: 'HNO₃', atoms: { H: 1, N: 1, O: 3 }, knownMass: 63 },
  { formula: 'H₂SO₄', atoms: { H: 2, S: 1, O: 4 }, knownMass: 98 },
  { formula: 'H₂CO₃', atoms: { H: 2, C: 1, O: 3 }, knownMass: 62 },
  { formula: 'H₃PO₄', atoms: { H: 3, P: 1, O: 4 }, knownMass: 98 },
  { formula: 'CH₃OH', atoms: { C: 1, H: 4, O: 1 }, knownMass: 32 },
  { formula: 'C₂H₅OH', atoms: { C: 2, H: 6, O: 1 }, knownMass: 46 },
  { formula: 'CH₃COOH', atoms: { C: 2, H: 4, O: 2 }, knownMass: 60 },
  { formula: 'C₆H₁₂O₆', atoms: { C: 6, H: 12, O: 6 }, knownMass: 180 },
];

export const molecularMass = template({
  id: 'molecular-mass-from-a-formula',
  topicId: 'science-9-molecules-and-formulae',
  values: { molecule: MOLECULES },
  difficulty: ({ molecule }) => (Object.keys(molecule.atoms).length === 2 ? 'easy' : 'medium'),
  numbers: 'decimal',
  mistakes: {
    ignoredSubscripts: { en: 'Counted each element only once.', hi: 'हर तत्व को केवल एक बार गिना।' },
    countedAtoms: {
      en: 'Counted the atoms instead of adding their masses.',
      hi: 'द्रव्यमान जोड़ने के बजाय परमाणु गिन दिए।',
    },
    usedAtomicNumbers: {
      en: 'Added atomic numbers instead of atomic masses.',
      hi: 'परमाणु द्रव्यमानों के बजाय परमाणु संख्याएँ जोड़ दीं।',
    },
    usedLargestCount: {
      en: 'Used the largest count of atoms for every element.',
      hi: 'परमाणुओं की सबसे बड़ी संख्या हर तत्व पर लगा दी।',
    },
    usedTotalCount: {
      en: 'Multiplied every atomic mass by the total number of atoms.',
      hi: 'हर परमाणु द्रव्यमान को परमाणुओं की कुल संख्या से गुणा कर दिया।',
    },
    tookAtomsAsPairs: {
      en: 'Doubled each atomic mass, as if every atom were a pair like O₂.',
      hi: 'हर परमाणु को O₂ जैसा जोड़ा मानकर उसका द्रव्यमान दुगुना कर दिया।',
    },
  },
  ask: ({ molecule: { formula, atoms } }) => {
    const parts = ELEMENTS.flatMap((element) => {
      const count = atoms[element.symbol];
      return count ? [{ ...element, count }] : [];
    });
    const counts = parts.map(({ count }) => count);
    const oneOfEach = sum(parts.map(({ mass }) => mass));
    const total = sum(parts.map(({ mass, count }) => mass * count));
    const given = parts.map(({ symbol, mass }) => `${symbol} = ${mass} u`).join(', ');
    const counted = parts.map(({ symbol, count }) => `${symbol} × ${count}`).join(', ');
    return {
      stem: {
        en: `What is the molecular mass of ${formula}? (${given})`,
        hi: `${formula} का आण्विक द्रव्यमान कितना है? (${given})`,
      },
      key: total,
      wrong: {
        ignoredSubscripts: oneOfEach,
        countedAtoms: sum(counts),
        usedAtomicNumbers: sum(parts.map(({ atomicNumber, count }) => atomicNumber * count)),
        usedLargestCount: oneOfEach * Math.max(...counts),
        usedTotalCount: oneOfEach * sum(counts),
        tookAtomsAsPairs: total * 2,
      },
      steps: [
        { en: `Count the atoms: ${counted}.`, hi: `परमाणु गिनिए: ${counted}।` },
        `${parts.map(({ mass, count }) => `${count} × ${mass}`).join(' + ')} = ${total} u`,
      ],
    };
  },
  show: (mass) => `${numeral(mass)} u`,
  isRight: (mass, { molecule }) => mass === molecule.knownMass,
  flashcard: {
    front: { en: 'What is molecular mass?', hi: 'आण्विक द्रव्यमान क्या है?' },
    back: {
      en: 'The sum of the masses of all the atoms in a molecule.',
      hi: 'अणु के सभी परमाणुओं के द्रव्यमानों का योग।',
    },
  },
});
