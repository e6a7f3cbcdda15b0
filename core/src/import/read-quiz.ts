import { strToU8 } from 'fflate';
import { kindOf } from '../spreadsheets/file-bytes';
import { MAX_TITLE_ROWS } from '../spreadsheets/limits';
import type { Table } from '../spreadsheets/read-table';
import { UnreadableFile } from '../spreadsheets/unreadable-file';
import { utf8Decoder } from '../spreadsheets/utf8';
import { isGift, readGift } from './gift/read-gift';
import { checkImportSize } from './limits';
import { quizReadingOf } from './outcome';
import { readQuestionTable } from './question-columns';
import { QUIZ_COLUMNS, type QuizColumn } from './quiz-columns';
import type { QuizReading } from './quiz-reading';
import { readQuizTable } from './quiz-table';
import { readTyped } from './typed/read-typed';

export { MAX_IMPORT_BYTES } from './limits';

/** In a sentence, a space follows a comma or a semicolon. */
const BETWEEN_CELLS = /[\t|]|[,;](?! )/;

/** Reads typed questions, GIFT or a spreadsheet's cells, or throws `UnreadableFile`. */
export function readPastedQuiz(text: string): QuizReading {
  const bytes = strToU8(text);
  checkImportSize(bytes);
  return readText(text, bytes);
}

/** Reads a text, GIFT, CSV or xlsx file, whatever it is called, or throws `UnreadableFile`. */
export function readQuizFile(bytes: Uint8Array): QuizReading {
  const kind = kindOf(bytes);
  checkImportSize(bytes);
  return kind === 'xlsx'
    ? readQuizTable(readQuestionTable(bytes, QUIZ_COLUMNS))
    : readText(utf8Decoder()(bytes), bytes);
}

function readText(text: string, bytes: Uint8Array): QuizReading {
  if (text.trim() === '') throw new UnreadableFile({ code: 'empty' });

  const table = tableOrRefusal(bytes);
  if (!(table instanceof UnreadableFile)) return readQuizTable(table);
  if (isGift(text)) return quizReadingOf(readGift(text));

  const reading = quizReadingOf(readTyped(text));
  // To hear which heading is missing helps more than a list of lines that are not questions.
  if (reading.questions.length === 0 && looksLikeCells(text)) throw table;
  return reading;
}

function tableOrRefusal(bytes: Uint8Array): Table<QuizColumn> | UnreadableFile {
  try {
    return readQuestionTable(bytes, QUIZ_COLUMNS);
  } catch (error) {
    if (error instanceof UnreadableFile) return error;
    throw error;
  }
}

function looksLikeCells(text: string): boolean {
  const lines = text.trim().split(/[\r\n]+/, MAX_TITLE_ROWS);
  return lines.filter((line) => line.split(BETWEEN_CELLS).length > 2).length > lines.length / 2;
}
