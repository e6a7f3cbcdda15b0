import type { FileBytes } from '../spreadsheets/file-bytes';
import type { Column, Header } from '../spreadsheets/header';
import { readTable, type Table } from '../spreadsheets/read-table';
import { UnreadableFile } from '../spreadsheets/unreadable-file';
import { anySpelling, URDU_LETTER, urduDigits } from '../text/urdu-script';
import { URDU } from './urdu-words';

/** What the templates of Kahoot and Blooket add to a heading. */
const NOTE = '(optional|required|max\\d+char(acter)?s|chooseatleastone|onlyincludeanswer)?';

const URDU_A = 'الف|ا|اے';
const URDU_B = 'ب|بی';
const URDU_C = 'ج|پ|سی';
const URDU_D = 'د|ت|ڈی';
const URDU_E = 'ہ|ھ|ر|ٹ|ای';
const URDU_F = 'و|ث|ایف';

const HAS_URDU = new RegExp(URDU_LETTER);
const NUMBERED_ONE = new RegExp(`^\\D+[1${urduDigits(1)}](?!\\d)`);

export const OPTION_COLUMNS = [
  'Option A',
  'Option B',
  'Option C',
  'Option D',
  'Option E',
  'Option F',
] as const;

/** What a table of questions may have, whether it is a teacher's or the content team's. */
export const QUESTION_COLUMNS = [
  {
    title: 'Question',
    heading: heading(`questions?|questiontext|stem|प्रश्न|ಪ್ರಶ್ನೆ|${URDU.question}|${URDU.questions}`),
    required: true,
  },
  { title: 'Option A', heading: optionHeading('aक', URDU_A, 1), required: true },
  { title: 'Option B', heading: optionHeading('bख', URDU_B, 2), required: true },
  { title: 'Option C', heading: optionHeading('cग', URDU_C, 3) },
  { title: 'Option D', heading: optionHeading('dघ', URDU_D, 4) },
  // Looked for only so that a question which has them is skipped, and not cut short.
  { title: 'Option E', heading: optionHeading('eङ', URDU_E, 5) },
  { title: 'Option F', heading: optionHeading('fच', URDU_F, 6) },
  { title: 'Difficulty', heading: heading(`difficulty(level)?|${URDU.difficulty}`) },
  { title: 'Language', heading: heading(`language|${URDU.language}`) },
  {
    title: 'Solution',
    heading: heading(`solution(steps)?|(answer)?explanation|${URDU.explanation}`),
  },
  { title: 'Flashcard front', heading: heading('flashcard(front)?') },
  { title: 'Flashcard back', heading: heading('flashcardback') },
] as const;

export const ANSWER_COLUMN = {
  title: 'Answer',
  heading: heading(
    `ans|answer(key)?|key|correct|(correct|right)(ans|answers?|option|choice)|(सही)?उत्तर|(ಸರಿಯಾದ)?ಉತ್ತರ|${URDU.right}?${URDU.answer}`,
  ),
} as const;

export interface OptionHeadings {
  /** They say 1, 2, 3 and not A, B, C. */
  areNumbered: boolean;
  areUrdu: boolean;
}

export function optionHeadingsOf({ found }: Header<string>): OptionHeadings {
  const first = found.find(({ title }) => title === 'Option A')?.heading ?? '';
  return { areNumbered: NUMBERED_ONE.test(first), areUrdu: HAS_URDU.test(first) };
}

/** Urdu columns or sheets that repeat those of a whole table are its translation, and are left out. */
export function readQuestionTable<Title extends string>(
  file: FileBytes,
  columns: readonly Column<Title>[],
): Table<Title> {
  try {
    return readTable(file, columns);
  } catch (error) {
    if (!isRepetition(error)) throw error;
    try {
      return readTable(file, columns.map(withoutUrdu));
    } catch {
      throw error;
    }
  }
}

function isRepetition(error: unknown): boolean {
  return (
    error instanceof UnreadableFile &&
    (error.problem.code === 'repeatedColumn' || error.problem.code === 'severalSheets')
  );
}

function withoutUrdu<Title extends string>(column: Column<Title>): Column<Title> {
  const { source, flags } = column.heading;
  return { ...column, heading: new RegExp(`^(?!.*${URDU_LETTER})(?:${source})`, flags) };
}

function heading(words: string): RegExp {
  return new RegExp(`^(${words})${NOTE}$`);
}

function optionHeading(letters: string, urduLetters: string, number: number): RegExp {
  const word = `opt|option|choice|answer|विकल्प|ಆಯ್ಕೆ|${URDU.option}|${URDU.answer}`;
  const letter = `[${letters}]|${anySpelling(urduLetters)}`;
  return heading(`${letter}|(${word})(${letter}|[${number}${urduDigits(number)}])`);
}
