import Papa from 'papaparse';
import { exportedCell } from './exported-cell';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Null leaves the cell empty. */
export type Cell = string | number | null;

/** A file in which a spreadsheet takes numbers as numbers, and any text as text. */
export function csvOf(rows: readonly (readonly Cell[])[]): string {
  const cells = rows.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? exportedCell(cell) : cell)),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse(cells)}\r\n`;
}
