import type { BankQuestion } from '../bank/bank-question';
import { allDifferent } from '../rows/fields';
import { MAX_OPTIONS, MIN_OPTIONS, questionContentSchema } from '../rows/question';
import type { FileBytes } from '../spreadsheets/file-bytes';
import type { TableRow } from '../spreadsheets/read-table';
import { keyOf } from './answer-key';
import { GRADE_HEADING, gradeOf } from './course';
import { difficultyOf, flashcardOf, languageOf, solutionOf } from './detail-cells';
import {
  ANSWER_COLUMN,
  OPTION_COLUMNS,
  optionHeadingsOf,
  QUESTION_COLUMNS,
  readQuestionTable,
} from './question-columns';
import { checked, readEachRow, type RowResult, skipRow } from './row-problem';
import type { FindTopic } from './topic-finder';

const COLUMNS = [
  { title: 'Topic', heading: /^topic(id|name)?$/, required: true },
  { title: 'Grade', heading: GRADE_HEADING },
  { title: 'Subject', heading: /^subject$/ },
  ...QUESTION_COLUMNS,
  { ...ANSWER_COLUMN, required: true },
] as const;

type Cells = TableRow<(typeof COLUMNS)[number]['title']>['cells'];

/** As much of a question in the bank as a spreadsheet can hold. */
export type BankRow = Omit<BankQuestion, 'bankId' | 'figure' | 'mistakes'>;

/** Reads the content team's questions, a row at a time. */
export function readBankQuestions(
  file: FileBytes,
  findTopic: FindTopic,
): Iterable<RowResult<BankRow>> {
  const { header, rows } = readQuestionTable(file, COLUMNS);
  const optionHeadings = optionHeadingsOf(header);

  return readEachRow(rows, (cells) => {
    const stem = checked('Question', questionContentSchema.shape.stem, cells.Question);
    const options = optionsOf(cells);
    const answer = cells.Answer ?? skipRow({ code: 'missing', column: 'Answer' });
    return {
      topicId: topicIdOf(cells, findTopic),
      stem,
      options,
      correctIndex: keyOf(answer, options, optionHeadings),
      difficulty: difficultyOf(cells.Difficulty ?? 'medium'),
      language: withoutRegion(languageOf(cells.Language ?? 'en')),
      solution: solutionOf(cells.Solution ?? ''),
      flashcard: flashcardOf(cells['Flashcard front'], cells['Flashcard back']),
    };
  });
}

/** Equal for rows that ask the same, whatever their key, solution, spacing or order of options. */
export function duplicateKey({ topicId, language, stem, options }: BankRow): string {
  return JSON.stringify([topicId, language, wordingOf(stem), options.map(wordingOf).sort()]);
}

/** Case is kept: it is all that tells CO from Co. */
function wordingOf(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ');
}

/** A quiz is drawn in one language, and en-IN would not count as en. */
function withoutRegion(language: string): string {
  return language.replace(/-.*/, '');
}

function topicIdOf({ Topic, Grade, Subject }: Cells, findTopic: FindTopic): string {
  if (Topic === undefined) skipRow({ code: 'missing', column: 'Topic' });
  const topic = findTopic(Topic, { grade: Grade ? gradeOf(Grade) : undefined, subject: Subject });
  return topic?.id ?? skipRow({ code: 'unknownTopic', value: Topic });
}

/** A gap is not closed, since that would give the options after it other letters. */
function optionsOf(cells: Cells): string[] {
  const count = OPTION_COLUMNS.findLastIndex((column) => column in cells) + 1;
  if (count > MAX_OPTIONS) skipRow({ code: 'tooManyOptions' });

  const options = OPTION_COLUMNS.slice(0, Math.max(count, MIN_OPTIONS)).map((column) =>
    checked(column, questionContentSchema.shape.options.element, cells[column]),
  );
  return allDifferent(options.map(wordingOf)) ? options : skipRow({ code: 'sameOptions' });
}
