import { visibleText } from '../../text/visible-text';
import { maskEscapes } from './text';

/** The source of one question. */
export interface Block {
  line: number;
  source: string;
  /** It starts with `::a name::`. */
  isNamed: boolean;
}

interface Line {
  number: number;
  text: string;
  /** Those that are not escaped, in order. */
  braces: string;
  isAfterBreak: boolean;
}

const NO_PART_OF_A_QUESTION = /^(\/\/|\$CATEGORY:|$)/i;

/** The middle of a sentence, or answers with no sentence after them. */
const REST_OF_QUESTION = /^\p{Ll}|^\{[^}]*\}?$/u;

/**
 * Cuts a file into questions before any is parsed, so that a brace left open costs only its own.
 * GIFT asks for a blank line between questions and none inside them, but people write both.
 */
export function splitBlocks(text: string): Block[] {
  const lines = linesOf(text);
  const allBraces = lines.map(({ braces }) => braces).join('');
  const blocks: Block[] = [];
  let bracesPassed = 0;
  let lastBrace: string | undefined;

  for (const line of lines) {
    const block = blocks.at(-1);
    if (block && carriesOn(block, line, lastBrace, allBraces[bracesPassed])) {
      block.source += `\n${line.text}`;
      lastBrace = line.braces.at(-1) ?? lastBrace;
    } else {
      blocks.push({ line: line.number, source: line.text, isNamed: hasName(line) });
      lastBrace = line.braces.at(-1);
    }
    bracesPassed += line.braces.length;
  }
  return blocks;
}

/** `lastBrace` is the last in the question so far, and `nextBrace` the first from this line on. */
function carriesOn(
  block: Block,
  line: Line,
  lastBrace: string | undefined,
  nextBrace: string | undefined,
): boolean {
  if (hasName(line)) return false;
  if (lastBrace === undefined) {
    return !line.isAfterBreak || block.isNamed || REST_OF_QUESTION.test(line.text);
  }
  if (lastBrace === '{' && nextBrace === '}') return true;
  return !line.isAfterBreak && !line.braces.startsWith('{');
}

function hasName({ text }: Line): boolean {
  return text.startsWith('::');
}

function linesOf(source: string): Line[] {
  const lines: Line[] = [];
  let isAfterBreak = false;
  for (const [index, untrimmed] of visibleText(source).split('\n').entries()) {
    const text = untrimmed.trim();
    if (NO_PART_OF_A_QUESTION.test(text)) {
      isAfterBreak ||= !text.startsWith('//');
    } else {
      const braces = maskEscapes(text).replace(/[^{}]+/g, '');
      lines.push({ number: index + 1, text, braces, isAfterBreak });
      isAfterBreak = false;
    }
  }
  return lines;
}
