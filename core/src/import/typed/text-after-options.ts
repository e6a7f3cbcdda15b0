import { URDU_COMMA, URDU_STOP } from '../../text/urdu-script';
import { AND_OR, LETTER_NAME, isLetter, isUrduLetter } from '../alphabets';
import { URDU } from '../urdu-words';
import type { Block } from './block';
import { endsInQuestionMark } from './lines';
import type { Item, Piece } from './pieces';

export const MIN_SENTENCE_WORDS = 4;
export const ENDS_IN_STOP = new RegExp(`[.।${URDU_STOP}]$`);

/** A shorter option would not have reached the edge of its column. */
const MIN_WRAPPED_LENGTH = 30;

const NOTE = new RegExp(
  `^[^\\p{L}\\p{N}]{0,4}(?:https?://|www\\.|(?:hint|note|difficulty|level|topic|chapter|marks?|source|संकेत|ಸುಳಿವು|${URDU.hint})\\s?(?::|[–-]\\s))`,
  'iu',
);
const UNFINISHED = new RegExp(
  `(?:[,${URDU_COMMA}-]|\\s(?:${AND_OR}|the|a|an|of|in|on|to|by|at|for|from|with|is|are|का|की|के|को|में|से|पर|${URDU.postposition}))$`,
  'u',
);
const LETTER_ANSWER = new RegExp(`^(?:option\\s)?\\(?${LETTER_NAME}(?:[.)${URDU_STOP}]|$)`, 'iu');

const STEM_REFERS_BACK = new RegExp(
  `\\b(?:above|codes?|options?|column)\\b|उपर्युक्त|उपरोक्त|कूट|ಮೇಲಿನ|${URDU.above}`,
  'i',
);
const OPTION_REFERS_BACK = new RegExp(
  `^(?:(?:only|both|neither|all|none|statements?|केवल|कथन|ಕೇವಲ|${URDU.only}|${URDU.statement}|${URDU.allOrNone})(?:\\s|$)|(?:\\p{Nd}[\\s–-]{0,3})?\\(?${LETTER_NAME}(?:$|\\s?[,${URDU_COMMA})>→–\\p{Nd}-]|\\s(?:${AND_OR}|only|is|ಮಾತ್ರ|${LETTER_NAME})(?:\\s|$))|[a-e]{3,5}$)`,
  'iu',
);

export function isNote({ text }: Piece): boolean {
  return NOTE.test(text);
}

/** Between a lettered list and another, text starts a question unless the first lists statements. */
export function isNextQuestion(
  { text, isAfterBreak }: Piece,
  { marker, options }: Block,
  list: Item,
): boolean {
  if (marker?.number && text.startsWith(`${marker.number + 1} `)) return true;
  if (STEM_REFERS_BACK.test(text) || OPTION_REFERS_BACK.test(list.body)) return false;
  const isAfterUrduList = options.some(({ label }) => isUrduLetter(label.name));
  if (isAfterUrduList && !isUrduLetter(list.label.name)) return false;
  return endsInQuestionMark(text) || (isAfterBreak && isLetter(list.label.name));
}

/** What text is that stands under the last option, with no list after it. */
export function roleAfterOptions(
  { text, isAfterBreak }: Piece,
  { lastPiece, asides }: Block,
  next: Piece | undefined,
): 'option' | 'aside' | 'newBlock' {
  if (isAfterBreak || endsInQuestionMark(text)) return 'newBlock';
  const restOfLineAbove = asides.length > 0 ? 'aside' : 'option';
  if (/^\p{Ll}/u.test(text)) return restOfLineAbove;
  if (next?.kind !== 'answer') return 'newBlock';

  const above = lastPiece.text;
  if (UNFINISHED.test(above) || !standsAlone(text)) return restOfLineAbove;
  // An answer in words may be this line's own. A letter can only mean the options above.
  if (!LETTER_ANSWER.test(next.answer.text)) return 'newBlock';
  return above.length >= MIN_WRAPPED_LENGTH && !ENDS_IN_STOP.test(above)
    ? restOfLineAbove
    : 'aside';
}

function standsAlone(text: string): boolean {
  const words = text.split(/\s/).length;
  return (
    words >= MIN_SENTENCE_WORDS ||
    (words > 1 && (ENDS_IN_STOP.test(text) || /!$|:\s|__/.test(text)))
  );
}
