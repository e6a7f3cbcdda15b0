import type { RowProblem, SkippedRow } from '@clicker/core/import/row-problem';
import { GRADES } from '@clicker/core/rows/fields';
import { MAX_OPTIONS } from '@clicker/core/rows/question';
import { DIFFICULTIES } from '@clicker/core/rows/question-details';
import {
  MAX_CSV_ROW_LENGTH,
  MAX_XLSX_BYTES,
  MAX_XLSX_COLUMNS,
  MAX_XLSX_INFLATED_BYTES,
  MAX_XLSX_ROWS,
} from '@clicker/core/spreadsheets/limits';
import type { FileProblem } from '@clicker/core/spreadsheets/unreadable-file';
import { formatCount } from './terminal';

const MAX_QUOTED_LENGTH = 100;
const SAVE_AGAIN = 'Save it as "CSV UTF-8" or as an xlsx workbook.';

export function describeFileProblem(problem: FileProblem): string {
  switch (problem.code) {
    case 'wrongKind':
      return `The file is of a kind that cannot be read, such as a Word document, a PDF or a picture. ${SAVE_AGAIN}`;
    case 'oldOrLockedWorkbook':
      return `The file is in an old Office format such as xls, or has a password. ${SAVE_AGAIN}`;
    case 'damaged':
      return 'The workbook is damaged or incomplete. Open it and save it again.';
    case 'tooLarge':
      return `The workbook is too large. The limits are ${MAX_XLSX_BYTES / 1e6} MB, ${MAX_XLSX_INFLATED_BYTES / 1e6} MB unzipped, ${formatCount(MAX_XLSX_ROWS)} rows and ${MAX_XLSX_COLUMNS} columns. Save it as "CSV UTF-8", which may be of any size.`;
    case 'notUtf8':
      return `The file is not UTF-8 text. ${SAVE_AGAIN}`;
    case 'empty':
      return 'The file is empty.';
    case 'brokenQuotes':
      return `Row ${problem.rowNumber} has a cell that starts with a quotation mark and does not end with one, so the rows after it cannot be told apart.`;
    case 'rowTooLong':
      return `Row ${problem.rowNumber} is over ${formatCount(MAX_CSV_ROW_LENGTH)} characters long. Look for a quotation mark that is not closed.`;
    case 'missingColumns':
      return `No row has all the headings that are needed. Missing: ${problem.columns.join(', ')}.`;
    case 'repeatedColumn':
      return `More than one column could be ${problem.column}. Remove or rename the others.`;
    case 'severalSheets':
      return `More than one sheet has the headings: ${problem.sheets.map(quoted).join(', ')}. Hide all but one, or put the rows on one sheet.`;
  }
}

export function describeSkippedRow({ rowNumber, problem }: SkippedRow): string {
  return `Row ${rowNumber}: ${describeRowProblem(problem)}`;
}

function describeRowProblem(problem: RowProblem): string {
  switch (problem.code) {
    case 'date':
      return `${problem.column} was turned into a date or a time, as Excel does with 1/2. Format the column as Text and type it again, with any month in full.`;
    case 'formula':
      return `${problem.column} is a spreadsheet formula with no result. Format the column as Text and type it again.`;
    case 'missing':
      return `${problem.column} is empty.`;
    case 'unstorableText':
      return `${problem.column} has a character that is not text. Type it again.`;
    case 'tooLong':
      return `${problem.column} is over ${formatCount(problem.limit)} characters long.`;
    case 'tooMany':
      return `${problem.column} has more than ${problem.limit} items.`;
    case 'widerThanHeader':
      return 'It has more cells than there are headings. Give each column a heading, and put quotes around text that has the separator in it.';
    case 'tooManyOptions':
      return `It has more than ${MAX_OPTIONS} options.`;
    case 'sameOptions':
      return 'Two of its options are the same.';
    case 'unknownAnswer':
      return `The answer ${quoted(problem.value)} is not the letter or the text of an option.`;
    case 'ambiguousAnswer':
      return `The answer ${quoted(problem.value)} could mean two options. Write it like "Option B".`;
    case 'unknownTopic':
      return `No topic has the id ${quoted(problem.value)}, or that name in the row's grade and subject.`;
    case 'ambiguousTopic':
      return `Several topics are called ${quoted(problem.value)}. Give the Grade and Subject, or one of these ids: ${problem.topicIds.join(', ')}.`;
    case 'unknownGrade':
      return `The grade ${quoted(problem.value)} is not from 1 to ${GRADES.length}.`;
    case 'unknownDifficulty':
      return `The difficulty ${quoted(problem.value)} is not one of ${DIFFICULTIES.join(', ')}.`;
    case 'unknownLanguage':
      return `The language ${quoted(problem.value)} is not a code such as en, hi or kn.`;
  }
}

function quoted(value: string): string {
  return `"${value.slice(0, MAX_QUOTED_LENGTH)}${value.length > MAX_QUOTED_LENGTH ? '…' : ''}"`;
}
