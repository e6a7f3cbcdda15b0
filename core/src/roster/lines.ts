import { URDU_COMMA } from '../text/urdu-script';
import { visibleText } from '../text/visible-text';

export interface Line {
  /** Counts from 1, blank lines included. */
  number: number;
  text: string;
  cells: string[];
  /** Tabs come from a spreadsheet. A comma or a semicolon may be a person's punctuation. */
  tabbed: boolean;
}

/** A line is divided by the first of these that it has, so a comma can be part of a tabbed cell. */
const SEPARATORS = ['\t', '|', ';', ',', URDU_COMMA];
const CELL_END = `[${SEPARATORS.join('')}\n]`;

/** Either a whole cell in quotes, which may hold separators and line breaks, or what ends a cell. */
const QUOTED_CELL_OR_END = new RegExp(
  `(?<=^|${CELL_END}) *"[^"]*(?:""[^"]*)*" *(?=$|${CELL_END})|${CELL_END}`,
  'g',
);

/** The lines that have something in them. Each has its own separator, as typed lists mix them. */
export function splitLines(text: string): Line[] {
  const lines: Line[] = [];
  let number = 1;
  for (const row of splitOutsideQuotes(visibleText(text), '\n')) {
    if (row.trim() !== '') lines.push(toLine(row, number));
    number += row.split('\n').length;
  }
  return lines.filter((line) => line.cells.some((cell) => cell !== ''));
}

/** A row of a file, which comes already cut into cells. */
export function lineOfCells(number: number, texts: readonly string[], tabbed: boolean): Line {
  const cells = texts.map((text) => tidyCell(visibleText(text)));
  return { number, text: cells.join(' ').trim(), cells, tabbed };
}

function toLine(row: string, number: number): Line {
  const text = row.trim();
  for (const separator of SEPARATORS) {
    const cells = splitOutsideQuotes(row, separator);
    if (cells.length > 1) {
      return { number, text, cells: cells.map(tidyCell), tabbed: separator === '\t' };
    }
  }
  return { number, text, cells: [tidyCell(row)], tabbed: false };
}

function splitOutsideQuotes(text: string, separator: string): string[] {
  const parts: string[] = [];
  let start = 0;
  for (const match of text.matchAll(QUOTED_CELL_OR_END)) {
    if (match[0] !== separator) continue;
    parts.push(text.slice(start, match.index));
    start = match.index + 1;
  }
  return [...parts, text.slice(start)];
}

function tidyCell(cell: string): string {
  const spaced = cell.replace(/\s+/g, ' ').trim();
  const quoted = spaced.startsWith('"') && spaced.endsWith('"');
  return quoted ? spaced.slice(1, -1).replaceAll('""', '"').trim() : spaced;
}
