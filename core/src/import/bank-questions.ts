import type { BankQuestion } from '../bank/bank-question';
import { allDifferent } from '../rows/fields';
import { MIN_OPTIONS, questionContentSchema } from '../rows/question';
import {
  DIFFICULTIES,
  type Difficulty,
  flashcardSchema,
  questionDetailsSchema,
} from '../rows/question-details';
import type { FileBytes } from '../spreadsheets/file-bytes';
import { readTable, type TableRow } from '../spreadsheets/read-table';
import { keyOf } from './answer-key';
import { GRADE_HEADING, gradeOf } from './course';
import { checked, readEachRow, type RowResult, skipRow } from './row-problem';
import type { FindTopic } from './topic-finder';

const COLUMNS = [
  { title: 'Topic', heading: /^topic(id|name)?$/, required: true },
  { title: 'Grade', heading: GRADE_HEADING },
  { title: 'Subject', heading: /^subject$/ },
  { title: 'Question', heading: /^(question(text)?|stem)$/, required: true },
  { title: 'Option A', heading: optionHeading('a', 1), required: true },
  { title: 'Option B', heading: optionHeading('b', 2), required: true },
  { title: 'Option C', heading: optionHeading('c', 3) },
  { title: 'Option D', heading: optionHeading('d', 4) },
  // Looked for only so that a question which has them is skipped, and not cut short.
  { title: 'Option E', heading: optionHeading('e', 5) },
  { title: 'Option F', heading: optionHeading('f', 6) },
  { title: 'Answer', heading: /^(answer(key)?|key|correct(answer|option)?)$/, required: true },
  { title: 'Difficulty', heading: /^difficulty(level)?$/ },
  { title: 'Language', heading: /^language$/ },
  { title: 'Solution', heading: /^(solution(steps)?|explanation)$/ },
  { title: 'Flashcard front', heading: /^flashcard(front)?$/ },
  { title: 'Flashcard back', heading: /^flashcardback$/ },
] as const;

const OPTION_COLUMNS = ['Option A', 'Option B', 'Option C', 'Option D'] as const;

/** The region is dropped, since a quiz is drawn in one language and en-IN would not count as en. */
const LANGUAGE_TAG = /^([a-z]{2,3})([-_][a-z]{2})?$/;
const LANGUAGE_NAMES = new Map([
  ['english', 'en'],
  ['hindi', 'hi'],
]);

const STEP_NUMBER = /^(?:step\s*(\d+)[.):]|(\d+)[.)])\s+/i;

type Cells = TableRow<(typeof COLUMNS)[number]['title']>['cells'];

/** As much of a question in the bank as a spreadsheet can hold. */
export type ImportedQuestion = Omit<BankQuestion, 'bankId' | 'figure' | 'mistakes'>;

/** Reads the content team's questions, a row at a time. */
export function readBankQuestions(
  file: FileBytes,
  findTopic: FindTopic,
): Iterable<RowResult<ImportedQuestion>> {
  const { header, rows } = readTable(file, COLUMNS);
  const areNumbered = header.found.some(
    ({ title, heading }) => title === 'Option A' && heading.endsWith('1'),
  );

  return readEachRow(rows, (cells) => {
    const stem = checked('Question', questionContentSchema.shape.stem, cells.Question);
    const options = optionsOf(cells);
    const answer = cells.Answer ?? skipRow({ code: 'missing', column: 'Answer' });
    return {
      topicId: topicIdOf(cells, findTopic),
      stem,
      options,
      correctIndex: keyOf(answer, options, areNumbered),
      difficulty: difficultyOf(cells.Difficulty ?? 'medium'),
      language: languageOf(cells.Language ?? 'en'),
      solution: checked(
        'Solution',
        questionDetailsSchema.shape.solution,
        stepsOf(cells.Solution ?? ''),
      ),
      flashcard: flashcardOf(cells),
    };
  });
}

/** Equal for rows that ask the same, whatever their key, solution, spacing or order of options. */
export function identityOf({ topicId, language, stem, options }: ImportedQuestion): string {
  return JSON.stringify([topicId, language, wordingOf(stem), options.map(wordingOf).sort()]);
}

/** Case is kept: it is all that tells CO from Co. */
function wordingOf(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ');
}

function optionHeading(letter: string, number: number): RegExp {
  return new RegExp(`^(${letter}|(option|choice|answer)[${letter}${number}])$`);
}

function topicIdOf({ Topic, Grade, Subject }: Cells, findTopic: FindTopic): string {
  if (Topic === undefined) skipRow({ code: 'missing', column: 'Topic' });
  const topic = findTopic(Topic, { grade: Grade ? gradeOf(Grade) : undefined, subject: Subject });
  return topic?.id ?? skipRow({ code: 'unknownTopic', value: Topic });
}

/** A gap is not closed, since that would give the options after it other letters. */
function optionsOf(cells: Cells): string[] {
  if (cells['Option E'] ?? cells['Option F']) skipRow({ code: 'tooManyOptions' });

  const count = OPTION_COLUMNS.findLastIndex((column) => column in cells) + 1;
  const options = OPTION_COLUMNS.slice(0, Math.max(count, MIN_OPTIONS)).map((column) =>
    checked(column, questionContentSchema.shape.options.element, cells[column]),
  );
  return allDifferent(options.map(wordingOf)) ? options : skipRow({ code: 'sameOptions' });
}

function difficultyOf(text: string): Difficulty {
  const difficulty = DIFFICULTIES.find((known) => known === text.toLowerCase());
  return difficulty ?? skipRow({ code: 'unknownDifficulty', value: text });
}

function languageOf(text: string): string {
  const lowerCase = text.toLowerCase();
  const language = LANGUAGE_NAMES.get(lowerCase) ?? LANGUAGE_TAG.exec(lowerCase)?.[1];
  return language ?? skipRow({ code: 'unknownLanguage', value: text });
}

/** A step a line. The app numbers them, so the writer's own 1, 2, 3 is taken off. */
function stepsOf(text: string): string[] {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
  const areNumbered = lines.every((line, index) => {
    const [, afterWord, bare] = STEP_NUMBER.exec(line) ?? [];
    return Number(afterWord ?? bare) === index + 1;
  });
  return areNumbered ? lines.map((line) => line.replace(STEP_NUMBER, '')) : lines;
}

function flashcardOf(cells: Cells): ImportedQuestion['flashcard'] {
  const { 'Flashcard front': front, 'Flashcard back': back } = cells;
  if (front === undefined && back === undefined) return null;
  return {
    front: checked('Flashcard front', flashcardSchema.shape.front, front),
    back: checked('Flashcard back', flashcardSchema.shape.back, back),
  };
}
