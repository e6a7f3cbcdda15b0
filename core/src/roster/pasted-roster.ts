import { rosterEntrySchema, type RosterEntry } from '../rows/enrollment';
import { MAX_NAME_LENGTH } from '../rows/fields';
import { nameKey } from '../text/name-key';
import { isCaption, isClassLabel, readHeader, type Columns } from './headings';
import { splitLines, type Line } from './lines';
import { hasName, isRunOfNames, readPupilLine, type Reading } from './pupil-line';

/** In characters: room for the largest class with a wide spreadsheet row for each pupil. */
export const MAX_ROSTER_TEXT_LENGTH = 200_000;

export type RosterProblemKind =
  | 'tooMuchText'
  /** Several cells could be the name, or several the roll number. A header row settles it. */
  | 'unclearColumns'
  | 'missingName'
  | 'nameTooLong'
  | 'badRollNumber'
  /** An earlier line gives this roll number to another name. */
  | 'repeatedRollNumber';

export interface RosterProblem {
  kind: RosterProblemKind;
  /** Counts from 1, blank lines included. */
  line: number;
  text: string;
}

export interface PastedRoster {
  entries: RosterEntry[];
  problems: RosterProblem[];
  /** Lines that add no pupil: titles, header rows, totals and repeats of a numbered line. */
  skipped: string[];
}

/** Reads a typed or pasted list of pupils. It keeps only their names and roll numbers. */
export function readRoster(text: string): PastedRoster {
  if (text.length > MAX_ROSTER_TEXT_LENGTH) {
    return { entries: [], problems: [{ kind: 'tooMuchText', line: 1, text: '' }], skipped: [] };
  }

  return readRosterLines(splitLines(text), (line) => line.text);
}

/** What the result may say of a line that adds no pupil. */
type Quote = (line: Line, reading: Reading) => string;

export function readRosterLines(allLines: Line[], quote: Quote): PastedRoster {
  const lines = onePupilPerLine(allLines);
  const start = startOfList(lines);
  const { entries, problems, skipped } = readList(lines.slice(start), quote);
  const title = lines.slice(0, start).map((line) => quote(line, readPupilLine(line, undefined)));
  return { entries, problems, skipped: [...title, ...skipped] };
}

function onePupilPerLine(lines: Line[]): Line[] {
  const [line] = lines;
  if (!line || lines.length > 1 || !isRunOfNames(line) || readHeader(line.cells)) return lines;
  return line.cells
    .filter((cell) => cell !== '')
    .map((cell) => ({ ...line, text: cell, cells: [cell] }));
}

/** Whatever its words, a title is what stands above a header row or a wholly numbered list. */
function startOfList(lines: readonly Line[]): number {
  const pupils = lines
    .map((line, index) => ({ line, index, reading: readPupilLine(line, undefined) }))
    .filter(({ line, reading }) => !namesNobody(line, reading) && !isDatedTitle(line, lines));
  const numbered = pupils.filter(({ reading }) => reading.roll !== null);
  const unnumbered = pupils.filter(({ reading }) => reading.roll === null);

  // One number above a header is a title's year or date. Two are pupils from an earlier page.
  const header = lines.findIndex((line) => readHeader(line.cells));
  if (header !== -1 && header < (numbered[1]?.index ?? lines.length)) return header;

  const firstNumbered = numbered[0]?.index ?? 0;
  const whollyNumbered = unnumbered.every(({ index }) => index < firstNumbered);
  return whollyNumbered && numbered.length > unnumbered.length ? firstNumbered : 0;
}

/** Above pupils whose numbers come first, the 2027 of "Unit test 2027" is no roll number. */
function isDatedTitle(line: Line, [first, second]: readonly Line[]): boolean {
  return line === first && /^\D+20\d\d$/.test(line.text) && /^\p{Nd}/u.test(second?.text ?? '');
}

function readList(lines: readonly Line[], quote: Quote): PastedRoster {
  const roster: PastedRoster = { entries: [], problems: [], skipped: [] };
  const holders = new Map<number, string>();
  let columns: Columns | undefined;

  for (const line of lines) {
    const header = readHeader(line.cells);
    columns = header ?? columns;
    const reading = readPupilLine(line, columns);
    const holder = reading.roll === null ? undefined : holders.get(reading.roll);
    const kind = problemWith(reading, holder);

    if (header || namesNobody(line, reading) || holder === nameKey(reading.name)) {
      roster.skipped.push(quote(line, reading));
    } else if (kind) {
      roster.problems.push({ kind, line: line.number, text: quote(line, reading) });
    } else {
      roster.entries.push({ rosterName: reading.name, rollNumber: reading.roll });
      if (reading.roll !== null) holders.set(reading.roll, nameKey(reading.name));
    }
  }
  return roster;
}

function namesNobody(line: Line, reading: Reading): boolean {
  const unnumbered = reading.roll === null;
  if (!hasName(reading)) return unnumbered || isCaption(line.cells[0] ?? '');
  if (unnumbered && line.text.endsWith(':')) return true;
  return isCaption(reading.name) || isClassLabel(line.text);
}

function problemWith(reading: Reading, holder: string | undefined): RosterProblemKind | undefined {
  if (reading.unclear) return 'unclearColumns';
  if (!hasName(reading)) return 'missingName';
  if (reading.name.length > MAX_NAME_LENGTH) return 'nameTooLong';
  if (!rosterEntrySchema.shape.rollNumber.safeParse(reading.roll).success) return 'badRollNumber';
  if (holder !== undefined) return 'repeatedRollNumber';
  return undefined;
}
