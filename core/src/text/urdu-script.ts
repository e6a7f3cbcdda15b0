export const URDU_STOP = '\u06D4';
export const URDU_COMMA = '\u060C';
export const URDU_SEMICOLON = '\u061B';
export const URDU_QUESTION_MARK = '\u061F';

/** Part of a pattern: a letter of the script, but none of its digits or punctuation. */
export const URDU_LETTER = '[\\u0621-\\u064A\\u0679-\\u06D3]';

/** Ye, kaf and he, with the look-alikes that an Arabic keyboard gives for them. */
const LOOK_ALIKES = [
  { urdu: '\u06CC', arabic: '\u064A\u0649' },
  { urdu: '\u06A9', arabic: '\u0643' },
  { urdu: '\u06C1', arabic: '\u0647' },
];

/** Part of a pattern that finds these words from either keyboard, with or without their spaces. */
export function anySpelling(words: string): string {
  const unicodeForms = [...new Set([words, words.normalize('NFD')])];
  const pattern = LOOK_ALIKES.reduce(
    (text, { urdu, arabic }) => text.replaceAll(urdu, `[${urdu}${arabic}]`),
    unicodeForms.join('|'),
  );
  return `(?:${pattern.replaceAll(' ', '\\s?')})`;
}

export function inUrduSpelling(word: string): string {
  return Array.from(
    word,
    (letter) => LOOK_ALIKES.find(({ arabic }) => arabic.includes(letter))?.urdu ?? letter,
  ).join('');
}

/** A digit as the Urdu keyboard and the Arabic one give it, for a pattern's square brackets. */
export function urduDigits(value: number): string {
  return String.fromCodePoint(0x06f0 + value, 0x0660 + value);
}
