import { MAX_TITLE_ROWS } from './limits';
import type { Cell, RawRow } from './raw-row';
import { UnreadableFile } from './unreadable-file';

export interface Column<Title extends string> {
  /** What rows and messages call it. */
  title: Title;
  /** Tried on a heading's letters and digits in lower case: "Option (A)" is "optiona". */
  heading: RegExp;
  required?: boolean;
}

export interface Header<Title extends string> {
  rowNumber: number;
  /** Up to the last heading, whether or not that one was asked for. */
  width: number;
  found: { title: Title; heading: string; index: number }[];
}

/** The first row that has every required column. A refusal says what the nearest row lacks. */
export function findHeader<Title extends string>(
  rows: Iterable<RawRow>,
  columns: readonly Column<Title>[],
): Header<Title> {
  let fewestMissing: Title[] | undefined;
  let titleRows = 0;
  for (const row of rows) {
    const headings = row.cells.map(headingOf);
    const missing = columns
      .filter(({ required, heading }) => required && !headings.some((text) => heading.test(text)))
      .map(({ title }) => title);
    if (missing.length === 0) return headerOf(row.number, headings, columns);

    if (!fewestMissing || missing.length < fewestMissing.length) fewestMissing = missing;
    if (++titleRows > MAX_TITLE_ROWS) break;
  }
  throw new UnreadableFile(
    fewestMissing ? { code: 'missingColumns', columns: fewestMissing } : { code: 'empty' },
  );
}

/** A last # is read as "no", which tells "Question #" from "Question". */
function headingOf(cell: Cell): string {
  if (typeof cell !== 'string') return '';
  return cell
    .toLowerCase()
    .replace(/#$/, 'no')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function headerOf<Title extends string>(
  rowNumber: number,
  headings: string[],
  columns: readonly Column<Title>[],
): Header<Title> {
  const found = columns.flatMap(({ title, heading: pattern }) =>
    headings.flatMap((heading, index) => (pattern.test(heading) ? { title, heading, index } : [])),
  );
  const repeated = found.find(({ title }, place) => title === found[place + 1]?.title);
  if (repeated) throw new UnreadableFile({ code: 'repeatedColumn', column: repeated.title });

  return { rowNumber, width: headings.findLastIndex((heading) => heading !== '') + 1, found };
}
