import { isNumber } from '../alphabets';
import { addOption, addToLastOption, addToStem, type Block, newBlock, startOptions } from './block';
import { singleSpaced } from './lines';
import type { Item, KeyLine, Piece } from './pieces';
import { type Ahead, completesAnswer, roleOfItem, roleOfText } from './roles';

/** Some questions, and the list of keys that follows them, if one does. */
export interface Paper {
  blocks: Block[];
  keyLines: KeyLine[];
}

export function papersOf(pieces: readonly Piece[]): Paper[] {
  const marked = pieces.filter(({ kind }) => kind !== 'text');
  let markedPassed = 0;
  let paper: Paper = { blocks: [], keyLines: [] };
  const papers = [paper];
  let current: Block | undefined;

  for (const [index, piece] of pieces.entries()) {
    if (piece.kind !== 'text') markedPassed++;
    if (piece.kind === 'keys' || piece.kind === 'heading') {
      if (piece.kind === 'keys') paper.keyLines.push(piece);
      current = undefined;
      continue;
    }
    if (paper.keyLines.length > 0) {
      paper = { blocks: [], keyLines: [] };
      papers.push(paper);
    }

    const next = marked[markedPassed];
    const ahead = {
      next,
      afterNext: marked[markedPassed + 1],
      isAdjacent: next === pieces[index + 1],
    };
    const block = place(piece, current, ahead);
    if (block !== current) paper.blocks.push(block);
    current = block;
  }
  return papers;
}

/** Puts a piece in the block above it or in a new one, and gives back the one that it is in. */
function place(piece: Piece, block: Block | undefined, ahead: Ahead): Block {
  if (block && completesAnswer(piece, block)) {
    block.answers.splice(-1, 1, { text: singleSpaced(piece.text), mayBeNegative: false });
    return block;
  }
  switch (piece.kind) {
    case 'question':
      return newBlock(piece, piece.body, { number: piece.questionNumber, form: 'Q' });
    case 'item':
      return placeItem(piece, block, ahead);
    case 'answer': {
      const answered = block?.stem ? block : { ...newBlock(piece, ''), wording: piece.text };
      answered.answers.push(piece.answer);
      return answered;
    }
    case 'explanation':
      if (!block || block.options.length + block.answers.length === 0)
        return placeText(piece, block, ahead);
      block.explanation.push(piece.body);
      return block;
    default:
      return placeText(piece, block, ahead);
  }
}

function placeItem(item: Item, above: Block | undefined, ahead: Ahead): Block {
  const role = roleOfItem(item, above, ahead);
  if (role === 'text') return placeText(item, above, ahead);
  if (role === 'question') {
    const { name, form } = item.label;
    return newBlock(item, item.body, { number: isNumber(name) ? Number(name) : null, form });
  }

  const block = above && role !== 'strayOption' ? above : newBlock(item, '');
  if (role === 'firstOption') startOptions(block, item);
  else addOption(block, item);
  return block;
}

function placeText(piece: Piece, block: Block | undefined, ahead: Ahead): Block {
  const role = block && roleOfText(piece, block, ahead);
  if (!block || role === 'newBlock') return newBlock(piece, piece.text);

  if (role === 'stem') addToStem(block, piece);
  if (role === 'option') addToLastOption(block, piece);
  if (role === 'aside') block.asides.push(piece);
  if (role === 'explanation') block.explanation.push(piece.text);
  return block;
}
