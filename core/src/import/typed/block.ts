import { URDU } from '../urdu-words';
import { type Label, TICKS } from './label';
import type { Item, Piece, TypedAnswer } from './pieces';

export interface TypedOption {
  label: Label;
  text: string;
  isTicked: boolean;
  /** Its tick may as well be meant for the next option. */
  isTickUnclear: boolean;
}

/** Lines that belong together: mostly a question, but also a title or a stray remark. */
export interface Block {
  firstLine: number;
  lastPiece: Piece;
  /** How it is marked as a question. `form` is its number's punctuation, or "Q". */
  marker: { number: number | null; form: string } | null;
  /** The stem with the list under it, which is all stem if another list follows. */
  wording: string;
  stem: string;
  options: TypedOption[];
  /** From lines under it, and from a list of keys. */
  answers: TypedAnswer[];
  explanation: string[];
  /** Lines among its own that are no part of it, such as a hint. */
  asides: Piece[];
}

const TICK = new RegExp(
  `[${TICKS}]\\uFE0F?|[(\\[](?:correct(?: answer)?|सही(?: उत्तर)?|ಸರಿ|${URDU.right}(?: ${URDU.answer})?)[)\\]]$`,
  'giu',
);
const CROSS = /❌$/u;
const TICK_BEFORE_LABEL = new RegExp(`^[*${TICKS}]`, 'u');

export function newBlock(piece: Piece, stem: string, marker: Block['marker'] = null): Block {
  return {
    firstLine: piece.number,
    lastPiece: piece,
    marker,
    wording: stem,
    stem,
    options: [],
    answers: [],
    explanation: [],
    asides: [],
  };
}

/** Whether its stem or options may still go on. */
export function isOpen(block: Block): boolean {
  return block.answers.length === 0 && block.explanation.length === 0;
}

/** What were taken for options so far turn out to be a list within the stem. */
export function addToStem(block: Block, piece: Piece): void {
  addWording(block, piece);
  endStem(block);
}

export function startOptions(block: Block, item: Item): void {
  endStem(block);
  addOption(block, item);
}

export function addOption(block: Block, item: Item): void {
  addWording(block, item);
  const unticked = item.body.replace(TICK, '').trim();
  // An option that is nothing but a tick or a cross is that sign, and says nothing of the key.
  const text = unticked.replace(CROSS, '').trim() || item.body;
  const isTicked = TICK_BEFORE_LABEL.test(item.text) || (unticked !== '' && unticked !== item.body);
  const isTickUnclear = isTicked && item.isTickUnclear === true;
  block.options.push({ label: item.label, text, isTicked, isTickUnclear });
}

export function addToLastOption(block: Block, piece: Piece): void {
  addWording(block, piece);
  const option = block.options.at(-1);
  if (option) option.text += option.text === '' ? piece.text : ` ${piece.text}`;
}

function endStem(block: Block): void {
  block.stem = block.wording;
  block.options = [];
}

function addWording(block: Block, piece: Piece): void {
  block.wording += (piece.number === block.lastPiece.number ? ' ' : '\n') + piece.text;
  block.lastPiece = piece;
}
