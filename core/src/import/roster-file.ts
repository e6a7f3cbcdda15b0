import { classColumnsOf, isParentHeading, readHeader } from '../roster/headings';
import { type Line, lineOfCells } from '../roster/lines';
import { type PastedRoster, readRosterLines } from '../roster/pasted-roster';
import type { Reading } from '../roster/pupil-line';
import { MAX_ROLL_NUMBER } from '../rows/enrollment';
import { readTabs, type SpreadsheetTab } from '../spreadsheets/read-tabs';
import { UnreadableFile } from '../spreadsheets/unreadable-file';
import { nameKey } from '../text/name-key';
import { checkImportSize } from './limits';

export interface RosterGroup {
  /** The class and section, such as VI-A, or else one of several sheets. Null if there is neither. */
  name: string | null;
  roster: PastedRoster;
}

interface Part {
  name: string | null;
  lines: Line[];
}

/**
 * Reads the pupils in a CSV or xlsx file, or throws `UnreadableFile`. A register has much else about
 * each child, and none of it is in the result.
 */
export function readRosterFile(bytes: Uint8Array): { groups: RosterGroup[] } {
  checkImportSize(bytes);
  const sheets = readTabs(bytes).map((sheet) => ({ name: sheet.name, lines: linesOf(sheet) }));
  // Beside sheets that have a header, one that has none is notes or instructions.
  const headed = sheets.filter(({ lines }) => lines.some(({ cells }) => readHeader(cells)));
  const lists = headed.length > 0 ? headed : sheets;
  // Read as if it had no header, such a table could give a parent's name for the pupil's.
  if (headed.length === 0 && sheets.some(({ lines }) => lines.some(hasParentColumn))) {
    throw new UnreadableFile({ code: 'missingColumns', columns: ['Name'] });
  }
  if (headed.some(({ lines }) => lines.some(({ cells }) => readHeader(cells)?.isRepeated))) {
    throw new UnreadableFile({ code: 'repeatedColumn', column: 'Name' });
  }

  const parts = lists.flatMap(({ name, lines }) =>
    splitByClass(lines, lists.length > 1 ? name : null),
  );
  const groups = parts
    .map(({ name, lines }) => ({ name, roster: rosterOf(lines) }))
    .filter(({ roster }) => roster.entries.length + roster.problems.length > 0);
  if (groups.length === 0) throw new UnreadableFile({ code: 'empty' });
  return { groups };
}

/** In a table, a row with one cell gets a second, so that it is still read by its column. */
function linesOf({ rows, separator }: SpreadsheetTab): Line[] {
  const isTable = rows.some(({ cells }) => cells.length > 1);
  const mayBePunctuation = separator === ',' || separator === ';';
  return rows.map(({ number, cells }) => {
    const texts = cells.map((cell) => (typeof cell === 'string' ? cell : ''));
    return lineOfCells(
      number,
      isTable && texts.length === 1 ? [...texts, ''] : texts,
      !mayBePunctuation,
    );
  });
}

function hasParentColumn({ cells }: Line): boolean {
  return cells.some(isParentHeading);
}

/** Each class gets the header and its own rows, and is then read like any list. */
function splitByClass(lines: Line[], sheetName: string | null): Part[] {
  const header = lines.find(({ cells }) => readHeader(cells) && classColumnsOf(cells).length > 0);
  if (!header) return [{ name: sheetName, lines }];

  const columns = classColumnsOf(header.cells);
  const parts = new Map<string, Part>();
  let above: string[] = [];
  for (const line of lines.slice(lines.indexOf(header) + 1)) {
    if (line.text === header.text) continue;
    const own = columns.map((column) => line.cells[column] ?? '');
    // A class is often written once, in a cell merged down its rows.
    above = own[0] ? own : own.map((text, index) => text || (above[index] ?? ''));

    const name = above.filter((text) => text !== '').join('-');
    const part = parts.get(nameKey(name)) ?? { name: name || sheetName, lines: [header] };
    part.lines.push(line);
    parts.set(nameKey(name), part);
  }
  return [...parts.values()];
}

function rosterOf(lines: Line[]): PastedRoster {
  const roster = readRosterLines(lines, rollAndName);
  return { ...roster, skipped: roster.skipped.filter((text) => text !== '') };
}

/** Where the columns are unclear, what was taken for the name may be a parent's. */
function rollAndName(_line: Line, { roll, name, unclear }: Reading): string {
  if (unclear) return '';
  return roll !== null && roll <= MAX_ROLL_NUMBER ? `${roll} ${name}`.trim() : name;
}
