import { MAX_ROLL_NUMBER } from '../rows/enrollment';
import { valueOfDigits } from '../text/digits';
import { URDU_STOP } from '../text/urdu-script';
import type { Columns } from './headings';
import type { Line } from './lines';
import { URDU } from './urdu-words';

/** What a line says, not yet checked. The name may be empty, and an unreadable roll is NaN. */
export interface Reading {
  name: string;
  roll: number | null;
  /** The line could as well be read another way. */
  unclear: boolean;
}

const LETTER = /\p{L}/u;
const DIGIT = /\p{Nd}/u;

/** "7", "7.", "(7)", "#7", or a spreadsheet's "7.00". */
const NUMBER_ALONE = new RegExp(`^[(#[']?(\\p{Nd}+)(?:[.,]00?)?[.)\\]${URDU_STOP}]?$`, 'u');
const ROLL_LABEL = new RegExp(`^(roll( ?no| number)?|no|${URDU.roll})[ .:-]*(?=\\p{Nd})`, 'iu');
const NUMBER_FIRST = /^[^\p{L}\p{Nd}]*(\p{Nd}+)(.*)$/u;

/** Leaves out bullets and dashes around a name, but not its own quotes, brackets or last dot. */
const NAME_PROPER = /^[^\p{L}\p{Nd}"'“‘(]*(.*[^ ,:=+*_(<\p{Pd}])?/u;

/** As many digits as a date or a phone number has. */
const PERSONAL_NUMBER = /^(?:\p{Nd}\P{Nd}*){4}/u;

export function readPupilLine(line: Line, columns: Columns | undefined): Reading {
  if (columns && line.cells.length > 1) return readUnderHeader(line.cells, columns);

  const filled = line.cells.filter((cell) => cell !== '');
  return filled.length > 1 ? readWithoutHeader(line) : readTyped(filled.join(''));
}

function readUnderHeader(cells: readonly string[], columns: Columns): Reading {
  if (columns.isRepeated) return { name: '', roll: NaN, unclear: true };

  const nameCells = columns.name.map((column) => cells[column] ?? '').filter((cell) => cell !== '');
  const rollCell = columns.roll === undefined ? '' : (cells[columns.roll] ?? '');
  if (rollCell === '') return readTyped(wholeName(nameCells));
  return { name: wholeName(nameCells), roll: readNumber(rollCell) ?? NaN, unclear: false };
}

/** A name may already end in the surname that has its own column. */
function wholeName([first = '', ...others]: readonly string[]): string {
  const missing = others.filter((part) => !first.toLowerCase().endsWith(` ${part.toLowerCase()}`));
  return [first, ...missing].join(' ');
}

/** Registers put the pupil before the parents, so the first name in a row is the one we want. */
function readWithoutHeader({ cells, tabbed }: Line): Reading {
  const rolls = cells.map(readRoll).filter((roll) => roll !== null);
  const [first, ...others] = cells.filter(couldBeName).map(readTyped);
  if (!first) return { name: '', roll: rolls[0] ?? null, unclear: false };

  // "Rao, Anita" may be one pupil, two pupils, or a pupil and a parent.
  const unclearName = others.length > 0 && !tabbed && rolls.length === 0;
  const unclearRoll = rolls.length > (first.roll === null ? 1 : 0);
  return {
    name: first.name,
    roll: rolls[0] ?? first.roll,
    unclear: first.unclear || unclearName || unclearRoll || hasGapBeforeName(cells),
  };
}

/** The gap may be where the pupil's name is missing, which leaves a parent's name first. */
function hasGapBeforeName(cells: readonly string[]): boolean {
  const firstFilled = cells.findIndex((cell) => cell !== '');
  return cells.slice(firstFilled, cells.findIndex(couldBeName)).includes('');
}

/** Reads "Asha", "• Asha", "7) Asha" or "Asha - 7". */
function readTyped(cell: string): Reading {
  const text = withoutEmails(cell).replace(ROLL_LABEL, '');
  const [, digits, rest = text] = NUMBER_FIRST.exec(text) ?? [];
  const [words, tail] = splitAtFirstDigit(rest);

  const rollLast = digits === undefined ? readRoll(tail) : null;
  const name = rollLast !== null || PERSONAL_NUMBER.test(tail) ? words : rest;
  return {
    name: NAME_PROPER.exec(name)?.[1] ?? '',
    roll: digits === undefined ? rollLast : valueOfDigits(digits),
    // In "1 23 Asha", either number could be the roll.
    unclear: !LETTER.test(words) && LETTER.test(tail),
  };
}

function splitAtFirstDigit(text: string): [string, string] {
  const index = text.search(DIGIT);
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index)];
}

function withoutEmails(text: string): string {
  return text
    .split(' ')
    .filter((word) => !word.includes('@'))
    .join(' ');
}

/** Whether a cell has a real word, unlike "F", "6B", "ADM2041" or an email address. */
function couldBeName(cell: string): boolean {
  return withoutEmails(cell)
    .split(/[ .)]/)
    .some((word) => word.length > 1 && LETTER.test(word) && !DIGIT.test(word));
}

/** With no heading to say so, a number too big for a roll is a phone or admission number. */
function readRoll(text: string): number | null {
  const number = readNumber(text);
  return number !== null && number <= MAX_ROLL_NUMBER ? number : null;
}

function readNumber(text: string): number | null {
  const digits = NUMBER_ALONE.exec(text)?.[1];
  return digits === undefined ? null : valueOfDigits(digits);
}

/** Whether a line is several pupils, as in "Asha, Ravi, Imran", and not one pupil's columns. */
export function isRunOfNames(line: Line): boolean {
  return !line.tabbed && line.cells.every((cell) => cell === '' || couldBeName(cell));
}

export function hasName(reading: Reading): boolean {
  return LETTER.test(reading.name);
}
