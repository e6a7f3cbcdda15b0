import { csvRows, SEPARATORS } from './csv';
import { type FileBytes, kindOf } from './file-bytes';
import { type Column, findHeader, type Header } from './header';
import type { Cell, RawRow, SpoiltCell } from './raw-row';
import { type FileProblem, UnreadableFile } from './unreadable-file';
import { readWorksheets } from './xlsx/workbook';

export interface Table<Title extends string> {
  header: Header<Title>;
  /** Can be gone through once. That throws `UnreadableFile` if the file breaks further down. */
  rows: Iterable<TableRow<Title>>;
}

export interface TableRow<Title extends string> {
  number: number;
  /** The text that the person saw. An empty or spoilt cell is left out. */
  cells: Partial<Record<Title, string>>;
  spoiltCells: (SpoiltCell & { column: Title })[];
  /** Mostly a sign that cells have slipped, as they do after a comma that is not in quotes. */
  cellsPastHeader: Cell[];
}

/** One way to see a file as rows: a sheet of a workbook, or a text cut at one separator. */
interface Reading {
  name: string;
  rows: () => Iterable<RawRow>;
}

/** Finds the table that has these columns in a CSV or xlsx file, or throws `UnreadableFile`. */
export function readTable<Title extends string>(
  file: FileBytes,
  columns: readonly Column<Title>[],
): Table<Title> {
  const isWorkbook = kindOf(file) === 'xlsx';
  const readings: Reading[] = isWorkbook
    ? readWorksheets(file).map(({ name, rows }) => ({ name, rows: () => rows }))
    : SEPARATORS.map((separator) => ({ name: separator, rows: () => csvRows(file, separator) }));

  const matches: (Reading & { header: Header<Title> })[] = [];
  const problems: FileProblem[] = [];
  for (const reading of readings) {
    try {
      matches.push({ ...reading, header: findHeader(reading.rows(), columns) });
    } catch (error) {
      if (!(error instanceof UnreadableFile)) throw error;
      problems.push(error.problem);
    }
  }

  const [match] = matches;
  if (!match) throw new UnreadableFile(mostTelling(problems, columns));
  if (isWorkbook && matches.length > 1) {
    throw new UnreadableFile({ code: 'severalSheets', sheets: matches.map(({ name }) => name) });
  }
  return { header: match.header, rows: rowsUnder(match.header, match.rows()) };
}

/** That of the reading nearest to having a header. The others had the wrong separator or sheet. */
function mostTelling(problems: FileProblem[], columns: readonly Column<string>[]): FileProblem {
  const requiredCount = columns.filter(({ required }) => required).length;

  function distanceOf(problem: FileProblem): number {
    if (problem.code === 'repeatedColumn') return 0;
    if (problem.code === 'missingColumns') return problem.columns.length;
    // A broken file tells more than a row with none of the columns, and less than one with some.
    return problem.code === 'empty' ? requiredCount + 1 : requiredCount - 0.5;
  }

  return problems.sort((a, b) => distanceOf(a) - distanceOf(b))[0] ?? { code: 'empty' };
}

function* rowsUnder<Title extends string>(
  { rowNumber, width, found }: Header<Title>,
  rows: Iterable<RawRow>,
): Generator<TableRow<Title>> {
  for (const { number, cells } of rows) {
    if (number <= rowNumber) continue;

    const cellsPastHeader = cells.slice(width).filter((cell) => cell !== '');
    const row: TableRow<Title> = { number, cells: {}, spoiltCells: [], cellsPastHeader };
    for (const { title, index } of found) {
      const cell = cells[index] ?? '';
      if (typeof cell !== 'string') row.spoiltCells.push({ ...cell, column: title });
      else if (cell !== '') row.cells[title] = cell;
    }
    yield row;
  }
}
