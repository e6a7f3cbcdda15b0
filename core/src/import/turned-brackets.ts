import { URDU_LETTER } from '../text/urdu-script';
import { visibleText } from '../text/visible-text';
import { URDU_LETTER_NAME } from './alphabets';

const NEVER_CLOSED = '\\((?![^()]*\\))';

const AROUND_LETTER = new RegExp(`(?<![\\p{L}\\p{M}\\p{N}])[()](${URDU_LETTER_NAME})[()]`, 'gu');
const AFTER_LETTER = new RegExp(`(?<=^|[\\s:-])(${URDU_LETTER_NAME})${NEVER_CLOSED}`, 'gu');

// Only at the start of a line, since elsewhere a number and a bracket may be a sum.
const AROUND_NUMBER = /^\)(\p{Nd}{1,5})\((?=\s)/u;
const AFTER_NUMBER = new RegExp(`^(\\p{Nd}{1,5})${NEVER_CLOSED}(?=\\s${URDU_LETTER})`, 'u');

/** Typing from right to left can give a label as ")a(" or "a(", for "(a)" or "a)". */
export function withBracketsRighted(text: string): string {
  return text
    .replace(AROUND_LETTER, '($1)')
    .replace(AROUND_NUMBER, '($1)')
    .replace(AFTER_NUMBER, '$1)')
    .replace(AFTER_LETTER, '$1)');
}

/** A cell's text without the hidden marks and turned brackets that would disguise a label. */
export function withPlainLabels(cell: string): string {
  return withBracketsRighted(visibleText(cell).trim());
}
