import { csvRows, SEPARATORS } from './csv';
import { type FileBytes, kindOf } from './file-bytes';
import type { RawRow } from './raw-row';
import { UnreadableFile } from './unreadable-file';
import { readWorksheets } from './xlsx/workbook';

export interface SpreadsheetTab {
  /** Null for a CSV file. */
  name: string | null;
  /** Null for a workbook. */
  separator: string | null;
  rows: RawRow[];
}

/** Every row of a small file, for a reader that cannot count on a header. Throws `UnreadableFile`. */
export function readTabs(file: FileBytes): SpreadsheetTab[] {
  return kindOf(file) === 'xlsx'
    ? readWorksheets(file).map((sheet) => ({ ...sheet, separator: null }))
    : [readCsvTab(file)];
}

/** The separator is the one that divides the most rows. */
function readCsvTab(file: FileBytes): SpreadsheetTab {
  const { separator, rows, refusal } = SEPARATORS.map((tried) => attempt(file, tried)).reduce(
    (best, other) => (other.dividedRows > best.dividedRows ? other : best),
  );
  if (refusal) throw refusal;
  return { name: null, separator, rows };
}

interface Attempt {
  separator: string;
  rows: RawRow[];
  dividedRows: number;
  /** Quotes look broken when the separator is the wrong one. */
  refusal?: UnreadableFile;
}

function attempt(file: FileBytes, separator: string): Attempt {
  const result: Attempt = { separator, rows: [], dividedRows: 0 };
  try {
    for (const row of csvRows(file, separator)) {
      result.rows.push(row);
      if (row.cells.length > 1) result.dividedRows++;
    }
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error;
    result.refusal = error;
  }
  return result;
}
