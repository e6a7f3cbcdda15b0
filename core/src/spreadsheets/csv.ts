import Papa from 'papaparse';
import type { FileBytes } from './file-bytes';
import { MAX_CSV_ROW_LENGTH } from './limits';
import type { Cell, RawRow } from './raw-row';
import { UnreadableFile } from './unreadable-file';
import { utf8Decoder } from './utf8';

export const SEPARATORS = [',', ';', '\t', '|'];

const PIECE_BYTES = 64 * 1024;

/** A hint for Excel, which does not show it as a row. */
const SEPARATOR_LINE = /^"?sep=."?(\r\n?|\n)/i;

/** How Excel saves a fraction or a range that it took for a date: 02-Jan for 1/2. */
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const EXCEL_DATE = new RegExp(`^(\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`);
const EXCEL_ERROR = /^#(NAME\?|VALUE!|REF!|DIV\/0!|NUM!|N\/A)$/;

interface ParsedRow {
  texts: string[];
  start: number;
  end: number;
  hasBrokenQuotes: boolean;
}

/** Holds one piece of the file at a time, however long the file is. */
export function* csvRows(file: FileBytes, separator: string): Generator<RawRow> {
  let number = 1;
  let carried = '';
  for (const { text: piece, isLast } of piecesOf(file)) {
    const text = tidy(carried + piece);
    const parsed = parseRows(text, separator);
    // The end of a piece may cut its last row short, so that row is parsed again with the next.
    carried = isLast ? '' : text.slice(parsed.pop()?.start);

    for (const { texts, start, end, hasBrokenQuotes } of parsed) {
      // Such a row may have swallowed those after it, so it cannot just be skipped.
      if (hasBrokenQuotes) throw new UnreadableFile({ code: 'brokenQuotes', rowNumber: number });
      checkLength(end - start, number);
      const cells = texts.map(cellOf);
      if (cells.some((cell) => cell !== '')) yield { number, cells };
      number++;
    }
    checkLength(carried.length, number);
  }
}

/** The file's text, and then a line break to end its last row. */
function* piecesOf(file: FileBytes): Generator<{ text: string; isLast: boolean }> {
  const decode = utf8Decoder();
  for (let start = 0; start < file.length; start += PIECE_BYTES) {
    const end = start + PIECE_BYTES;
    const text = decode(file.slice(start, end), { stream: end < file.length });
    yield { text: start === 0 ? text.replace(SEPARATOR_LINE, '') : text, isLast: false };
  }
  yield { text: '\n', isLast: true };
}

/**
 * Gives all lines one ending, except for a last CR, whose LF may be in the next piece. Byte-order
 * marks go too: files that were joined together have them in the middle.
 */
function tidy(text: string): string {
  return text.replaceAll('\uFEFF', '').replace(/\r\n|\r(?!$)/g, '\n');
}

function parseRows(text: string, separator: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    step({ data, errors, meta }) {
      const start = rows.at(-1)?.end ?? 0;
      rows.push({ texts: data, start, end: meta.cursor, hasBrokenQuotes: errors.length > 0 });
    },
  });
  return rows;
}

function checkLength(length: number, rowNumber: number): void {
  if (length > MAX_CSV_ROW_LENGTH) throw new UnreadableFile({ code: 'rowTooLong', rowNumber });
}

/** Whether a cell with this text would be taken for one that Excel has spoilt. */
export function looksSpoilt(text: string): boolean {
  return typeof cellOf(text) !== 'string';
}

function cellOf(untrimmed: string): Cell {
  const text = untrimmed.trim();
  if (EXCEL_DATE.test(text)) return { spoilt: 'date' };
  return EXCEL_ERROR.test(text) ? { spoilt: 'formula' } : text;
}
