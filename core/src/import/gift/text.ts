import { decodeHTML } from 'entities/decode';
import { shiftedText } from '../../spreadsheets/shifted-text';

const ESCAPE = /\\([~=#{}:\\n])/g;
const FORMAT = /^\s*\[(html|moodle|plain|markdown)\]/i;

const SHIFTED = /<(sup|sub)>([^<]*)<\/\1>/gi;
const END_OF_LINE = /<(br\s?\/?|\/p|\/div|\/li|\/tr)>/gi;
const TAG = /<\/?[a-z][^<>]*>/gi;

/** Text of the same length, in which every brace, = and ~ that is left has its meaning in GIFT. */
export function maskEscapes(source: string): string {
  return source.replace(ESCAPE, '__');
}

/** What stands before and after the first `mark` that is not escaped. */
export function cutAt(source: string, mark: string): [before: string, after?: string] {
  const index = maskEscapes(source).indexOf(mark);
  return index === -1 ? [source] : [source.slice(0, index), source.slice(index + mark.length)];
}

export function formatOf(source: string): string | undefined {
  return FORMAT.exec(source)?.[1]?.toLowerCase();
}

/** Only text that is marked as HTML is read as HTML, so that 3 < 5 and A & B stay as they are. */
export function plainTextOf(source: string, questionFormat: string | undefined): string {
  const text = source
    .replace(FORMAT, '')
    .replace(/\s+/g, ' ')
    .replace(ESCAPE, (_escape, character: string) => (character === 'n' ? '\n' : character));
  return ((formatOf(source) ?? questionFormat) === 'html' ? textOfHtml(text) : text).trim();
}

function textOfHtml(html: string): string {
  const text = html
    .replace(SHIFTED, (_element, tag: string, inner: string) =>
      shiftedText(inner, tag.toLowerCase() === 'sup' ? 'superscript' : 'subscript'),
    )
    .replace(END_OF_LINE, '\n')
    .replace(TAG, '');
  return decodeHTML(text).replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '));
}
