import { isFirst, isLetter, isNumber, LETTER_NAME } from '../alphabets';
import { URDU } from '../urdu-words';
import { type Block, isOpen } from './block';
import { follows, hasBracket } from './label';
import { endsInQuestionMark } from './lines';
import type { Item, Piece } from './pieces';
import { isNextQuestion, isNote, roleAfterOptions } from './text-after-options';

/** What comes after a piece, passing over plain text. */
export interface Ahead {
  next: Piece | undefined;
  afterNext: Piece | undefined;
  /** No plain text stands before `next`. */
  isAdjacent: boolean;
}

type ItemRole = 'question' | 'firstOption' | 'nextOption' | 'strayOption' | 'text';
type TextRole = 'stem' | 'option' | 'explanation' | 'marks' | 'aside' | 'newBlock';

/** A paper's column of marks is pasted as lines of its own. */
const MARKS = new RegExp(`^[([]?\\p{Nd}{1,2}(\\s?(marks?|अंक|ಅಂಕ|${URDU.number}))?[)\\]]?$`, 'iu');

const BARE_LETTER = new RegExp(`^${LETTER_NAME}$`, 'iu');

/** What a labelled piece is to the block above it. */
export function roleOfItem(item: Item, above: Block | undefined, { next }: Ahead): ItemRole {
  const { label } = item;
  const block = above && isOpen(above) ? above : undefined;
  if (block && continuesOptions(block, item, next)) return 'nextOption';
  if (above?.options.length && MARKS.test(item.text) && label.form !== above.marker?.form)
    return 'text';
  if (block && opensList(item, next) && takesList(block, item)) return 'firstOption';

  if (block && skipsANumber(block, item)) return 'nextOption';
  if (isNumber(label.name)) return 'question';
  if (!isLetter(label.name)) return hasBracket(label) ? 'question' : 'text';

  if (opensList(item, next) || (isFirst(label.name) && hasBracket(label))) {
    return block?.options.length === 0 ? 'firstOption' : 'strayOption';
  }
  // Options that stand in two columns come out of order.
  const isInitialOfStem = !hasBracket(label) && next?.kind === 'item' && isFirst(next.label.name);
  return block?.options.at(-1)?.label.form === label.form && !isInitialOfStem
    ? 'nextOption'
    : 'text';
}

/** What a piece with no label is to the block above it. */
export function roleOfText(piece: Piece, block: Block, ahead: Ahead): TextRole {
  const { next, afterNext, isAdjacent } = ahead;
  const list = next?.kind === 'item' && opensList(next, afterNext) ? next : undefined;
  const lastOption = block.options.at(-1);

  if (lastOption?.text === '') return 'option';
  if (lastOption && MARKS.test(piece.text) && !(list && isAdjacent)) return 'marks';
  if (!isOpen(block)) {
    const explains = block.explanation.length > 0 && !piece.isAfterBreak && !(list && isAdjacent);
    return explains ? 'explanation' : 'newBlock';
  }
  if (!lastOption) return block.marker || !piece.isAfterBreak ? 'stem' : 'newBlock';

  if (!list && isNote(piece)) return 'aside';
  if (next?.kind === 'item' && continuesOptions(block, next, afterNext)) return 'option';
  if (list) {
    if (isLetter(lastOption.label.name) && isNextQuestion(piece, block, list)) return 'newBlock';
    // Among questions with no numbers, text after lettered options is the next question.
    const mayGoOn = block.marker !== null || !isLetter(lastOption.label.name);
    return mayGoOn && takesList(block, list) ? 'stem' : 'newBlock';
  }
  return roleAfterOptions(piece, block, next);
}

/** Whether a piece completes an "Answer:" that stood alone on the line above. */
export function completesAnswer(piece: Piece, { answers }: Block): boolean {
  if (answers.at(-1)?.text !== '') return false;
  return piece.kind === 'item' ? isLetter(piece.label.name) : BARE_LETTER.test(piece.text);
}

function opensList({ label }: Item, next: Piece | undefined): boolean {
  return isFirst(label.name) && next?.kind === 'item' && follows(next.label, label);
}

function continuesOptions(
  { options, marker }: Block,
  item: Item,
  next: Piece | undefined,
): boolean {
  const { label, isAfterBreak } = item;
  const last = options.at(-1)?.label;
  if (!last || !follows(label, last) || (isAfterBreak && label.form !== last.form)) return false;

  // After question 4 and its options 1 to 4, a 5 with options of its own is the next question.
  const countsOn = label.form === marker?.form && Number(label.name) - 1 === marker.number;
  return !(countsOn && next?.kind === 'item' && next.label.name === '1');
}

/** The (4) after the options (1) and (2), where it cannot be a question's number. */
function skipsANumber({ options, marker, lastPiece }: Block, { label, number }: Item): boolean {
  const last = options.at(-1)?.label;
  if (last?.form !== label.form || Number(label.name) !== Number(last.name) + 2) return false;
  return number === lastPiece.number || (marker !== null && marker.form !== label.form);
}

/** Whether a list that starts here belongs to the block. The last list in a block is its options. */
function takesList({ options, marker, lastPiece }: Block, { label }: Item): boolean {
  const earlier = options[0]?.label;
  if (!earlier) {
    // Under a title, 1. and 2. are questions.
    const mayBeTitle =
      marker === null && !endsInQuestionMark(lastPiece.text) && !/[:_]$/.test(lastPiece.text);
    return !(mayBeTitle && isNumber(label.name) && !hasBracket(label));
  }
  const isSameStyle = label.written === earlier.written && label.form === earlier.form;
  const restartsQuestions = isNumber(label.name) && label.form === marker?.form;
  return !isSameStyle && !restartsQuestions && !options.some(({ isTicked }) => isTicked);
}
