import { MAX_XLSX_COLUMNS } from '../limits';
import type { Cell, RawRow } from '../raw-row';
import { UnreadableFile } from '../unreadable-file';
import { cellOf, type Lookups } from './cells';
import { forEachElement, type XmlElement } from './xml';

/** Empty rows and cells may be left out of the XML. One that does not say where it is comes next. */
export function readRows(sheetXml: string, lookups: Lookups, maxRows: number): RawRow[] {
  const rows: RawRow[] = [];
  let number = 0;
  forEachElement(sheetXml, 'row', (row) => {
    number = Number(row.attributes.r ?? number + 1);
    const cells = cellsOf(row, lookups);
    if (cells.length > 0) rows.push({ number, cells });
    if (rows.length > maxRows) throw new UnreadableFile({ code: 'tooLarge' });
  });
  return rows;
}

function cellsOf(row: XmlElement, lookups: Lookups): Cell[] {
  const cells: (Cell | undefined)[] = [];
  let column = 0;
  for (const element of row.children) {
    column = columnOf(element.attributes.r ?? '') ?? column + 1;
    const cell = cellOf(element, lookups);
    if (cell === '') continue;
    if (column > MAX_XLSX_COLUMNS) throw new UnreadableFile({ code: 'tooLarge' });
    cells[column - 1] = cell;
  }
  return Array.from(cells, (cell) => cell ?? '');
}

/** A1 is in column 1, and AA1 in column 27. */
function columnOf(address: string): number | undefined {
  return /^[A-Z]{1,3}/
    .exec(address)?.[0]
    .split('')
    .reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1, 0);
}
