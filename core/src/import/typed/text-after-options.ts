import { AND_OR, LETTER_NAME, isLetter } from '../alphabets';
import type { Block } from './block';
import type { Item, Piece } from './pieces';

export const MIN_SENTENCE_WORDS = 4;

/** A shorter option would not have reached the edge of its column. */
const MIN_WRAPPED_LENGTH = 30;

const NOTE =
  /^[^\p{L}\p{N}]{0,4}(?:https?:\/\/|www\.|(?:hint|note|difficulty|level|topic|chapter|marks?|source|संकेत|ಸುಳಿವು)\s?(?::|[–-]\s))/iu;
const UNFINISHED = new RegExp(
  `(?:[,-]|\\s(?:${AND_OR}|the|a|an|of|in|on|to|by|at|for|from|with|is|are|का|की|के|को|में|से|पर))$`,
  'u',
);
const LETTER_ANSWER = new RegExp(`^(?:option\\s)?\\(?${LETTER_NAME}(?:[.)]|$)`, 'iu');

const STEM_REFERS_BACK = /\b(?:above|codes?|options?|column)\b|उपर्युक्त|उपरोक्त|कूट|ಮೇಲಿನ/i;
const OPTION_REFERS_BACK = new RegExp(
  `^(?:(?:only|both|neither|all|none|statements?|केवल|कथन|ಕೇವಲ)(?:\\s|$)|(?:\\p{Nd}[\\s–-]{0,3})?\\(?${LETTER_NAME}(?:$|\\s?[,)>→–\\p{Nd}-]|\\s(?:${AND_OR}|only|is|ಮಾತ್ರ|${LETTER_NAME})(?:\\s|$))|[a-e]{3,5}$)`,
  'iu',
);

export function isNote({ text }: Piece): boolean {
  return NOTE.test(text);
}

/** Between a lettered list and another, text starts a question unless the first lists statements. */
export function isNextQuestion(
  { text, isAfterBreak }: Piece,
  { marker }: Block,
  list: Item,
): boolean {
  if (marker?.number && text.startsWith(`${marker.number + 1} `)) return true;
  if (STEM_REFERS_BACK.test(text) || OPTION_REFERS_BACK.test(list.body)) return false;
  return text.endsWith('?') || (isAfterBreak && isLetter(list.label.name));
}

/** What text is that stands under the last option, with no list after it. */
export function roleAfterOptions(
  { text, isAfterBreak }: Piece,
  { lastPiece, asides }: Block,
  next: Piece | undefined,
): 'option' | 'aside' | 'newBlock' {
  if (isAfterBreak || text.endsWith('?')) return 'newBlock';
  const restOfLineAbove = asides.length > 0 ? 'aside' : 'option';
  if (/^\p{Ll}/u.test(text)) return restOfLineAbove;
  if (next?.kind !== 'answer') return 'newBlock';

  const above = lastPiece.text;
  if (UNFINISHED.test(above) || !standsAlone(text)) return restOfLineAbove;
  // An answer in words may be this line's own. A letter can only mean the options above.
  if (!LETTER_ANSWER.test(next.answer.text)) return 'newBlock';
  return above.length >= MIN_WRAPPED_LENGTH && !/[.।]$/.test(above) ? restOfLineAbove : 'aside';
}

function standsAlone(text: string): boolean {
  const words = text.split(/\s/).length;
  return words >= MIN_SENTENCE_WORDS || (words > 1 && /[.।!]$|:\s|__/.test(text));
}
