import { looksSpoilt } from '../spreadsheets/csv';
import { unescaped } from '../spreadsheets/xlsx/texts';

const FORMULA = /^[=+\-@]/;

/** Excel would open 1/2 or 5-10 as a date, and 2:3 as a time. */
const LIKE_A_DATE = /^\d{1,4}([/:-]\d{1,4}){1,2}$/;

/** What reading a CSV file would tidy away, and text that could be taken for an escape. */
const NEEDS_ESCAPE = /[\r\uFEFF]|_(?=x[\dA-F]{4})/g;

/** An apostrophe in front makes a spreadsheet keep a cell as text. The escapes are Excel's own. */
export function exportedCell(text: string): string {
  const cell = text.replace(NEEDS_ESCAPE, escapeOf);
  return needsApostrophe(cell) ? `'${cell}` : cell;
}

export function textOfExportedCell(cell: string): string {
  return unescaped(cell.startsWith("'") && needsApostrophe(cell) ? cell.slice(1) : cell);
}

/** Looks past the text's own apostrophes, so that the one to take off again is always ours. */
function needsApostrophe(cell: string): boolean {
  const bare = cell.replace(/^'+/, '');
  return FORMULA.test(bare) || LIKE_A_DATE.test(bare) || looksSpoilt(bare);
}

function escapeOf(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}
