import { anySpelling, URDU_COMMA, URDU_SEMICOLON } from '../text/urdu-script';
import { URDU } from './urdu-words';

const KANNADA_LETTERS = ['ಎ ಬಿ ಸಿ ಡಿ ಇ ಎಫ್', 'ಅ ಆ ಇ ಈ ಉ ಊ', 'ಅ ಬ ಕ ಡ ಇ ಫ', 'ಕ ಖ ಗ ಘ ಙ ಚ'];

const URDU_LETTERS = [
  'الف ب ج د ہ و',
  'الف ب ج د ھ و',
  'الف ب ج د ر',
  'الف ب پ ت ٹ ث',
  'ا ب ج د ہ و',
  'اے بی سی ڈی ای ایف',
];

/** Each goes past four, so that a fifth option is seen for what it is. */
const LETTERS = [
  'a b c d e f g h',
  'क ख ग घ ङ च',
  'क ख ग घ ड च',
  'क ख ग घ ड\u093C च',
  'अ ब स द य र',
  'अ ब स द इ फ',
  'अ ब स द ई फ',
  'अ ब क ड इ फ',
  'अ आ इ ई उ ऊ',
  'ए बी सी डी ई एफ',
  ...KANNADA_LETTERS,
  ...URDU_LETTERS,
].map(namesIn);

const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ');

const ALPHABETS = [...LETTERS, ROMAN];
const URDU_NAMES = URDU_LETTERS.flatMap(namesIn);

// Parts of patterns, which need the flags i and u.
export const LETTER_NAME = anyOf(ALPHABETS.flat());
export const KANNADA_LETTER_NAME = anyOf(KANNADA_LETTERS.flatMap(namesIn));
export const URDU_LETTER_NAME = anyOf(URDU_NAMES);
export const LABEL_NAME = `(?:${LETTER_NAME}|\\p{Nd}{1,5})`;
export const AND_OR = `(?:and|or|nor|&|और|तथा|एवं|व|या|ಮತ್ತು|ಹಾಗೂ|ಅಥವಾ|${URDU.andOr})`;

const LISTED = `\\(?(?:${LETTER_NAME}|\\p{Nd})\\)?`;
const BETWEEN = `(?:\\s?[,;&/|${URDU_COMMA}${URDU_SEMICOLON}]\\s?|,?\\s${AND_OR}\\s|\\s)`;
const SEVERAL_LABELS = new RegExp(`^(?:both\\s)?${LISTED}(?:${BETWEEN}${LISTED}){1,7}$`, 'iu');

function namesIn(alphabet: string): string[] {
  return alphabet.split(' ');
}

function anyOf(names: string[]): string {
  return anySpelling([...new Set(names)].sort((a, b) => b.length - a.length).join('|'));
}

/** Whether an answer is like "1,3" or "(a) and (c)". */
export function isSeveralLabels(answer: string): boolean {
  return SEVERAL_LABELS.test(answer);
}

// The functions below take a label's name: its letters in lower case, or its number in digits 0 to 9.

export function isNumber(name: string): boolean {
  return /^\d/.test(name);
}

export function isLetter(name: string): boolean {
  return !isNumber(name) && !ROMAN.includes(name);
}

export function isUrduLetter(name: string): boolean {
  return URDU_NAMES.includes(name);
}

export function isFirst(name: string): boolean {
  return name === '1' || ALPHABETS.some(([first]) => first === name);
}

export function comesAfter(name: string, previous: string): boolean {
  if (isNumber(name)) return Number(name) === Number(previous) + 1;
  return ALPHABETS.some((names) => names[names.indexOf(name) - 1] === previous);
}

/** From 0. Undefined for a letter that has different places in different alphabets. */
export function placeOfLetter(name: string): number | undefined {
  const [place, another] = placesOfLetter(name);
  return another === undefined ? place : undefined;
}

/** Each place, from 0, that a letter has in some alphabet. */
export function placesOfLetter(name: string): number[] {
  return [...new Set(LETTERS.map((names) => names.indexOf(name)).filter((index) => index !== -1))];
}
