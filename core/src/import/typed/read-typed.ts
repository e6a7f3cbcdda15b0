import { MAX_OPTIONS } from '../../rows/question';
import { optionsWithText } from '../answer-key';
import { type Outcome, outcomeOf, skipped, TRUE_FALSE, withSolution } from '../outcome';
import type { Place } from '../quiz-reading';
import { URDU } from '../urdu-words';
import { type Block, newBlock, type TypedOption } from './block';
import { follows } from './label';
import { endsInQuestionMark, linesOf, singleSpaced } from './lines';
import { type Paper, papersOf } from './papers';
import { piecesOf } from './pieces';
import { ENDS_IN_STOP, MIN_SENTENCE_WORDS } from './text-after-options';
import { typedKeyOf } from './typed-key';

/** A longer line is a passage, which the teacher should hear was left out. */
const MAX_TITLE_LENGTH = 120;

const INSTRUCTIONS = new RegExp(
  `(instructions?|निर्देश|ಸೂಚನೆಗಳು|${URDU.instructions})[\\s:-]{0,3}$`,
  'i',
);

/**
 * Reads questions as people type them, in Word, WhatsApp or the Aiken format. Lines are cut into
 * pieces, pieces are gathered into blocks, and each block is a question or is listed as skipped.
 */
export function readTyped(text: string): Outcome[] {
  const blocks = papersOf(piecesOf(linesOf(text))).flatMap(withListedKeys);
  const start = blocks.findIndex((block) => !isFrontMatter(block));
  return blocks.slice(Math.max(start, 0)).flatMap(withAsides).map(readBlock);
}

function withAsides(block: Block): Block[] {
  return [block, ...block.asides.map((piece) => newBlock(piece, piece.text))];
}

/** Where sections each count from 1, a number's keys go in order, but only if none is missing. */
function withListedKeys({ blocks, keyLines }: Paper): Block[] {
  const keys = keyLines.flatMap((line) => line.keys);
  const byNumber = new Map<number, { questions: Block[]; answers: string[] }>();
  for (const { number } of keys) byNumber.set(number, { questions: [], answers: [] });
  for (const { number, answer } of keys) byNumber.get(number)?.answers.push(answer);
  for (const block of blocks) byNumber.get(block.marker?.number ?? NaN)?.questions.push(block);

  for (const { questions, answers } of byNumber.values()) {
    if (questions.length !== answers.length) continue;
    for (const [index, text] of answers.entries()) {
      questions[index]?.answers.push({ text: singleSpaced(text), mayBeNegative: false });
    }
  }

  const strays = keyLines.filter((line) =>
    line.keys.some(({ number }) => byNumber.get(number)?.questions.length === 0),
  );
  return [...blocks, ...strays.map((line) => newBlock(line, line.text))];
}

function isFrontMatter({ marker, stem, options, answers }: Block): boolean {
  if (marker || answers.length > 0) return false;
  if (options.length > 0) return INSTRUCTIONS.test(stem);
  return !endsInQuestionMark(stem) && stem.split('\n').every(mayBeTitle);
}

function mayBeTitle(line: string): boolean {
  const isSentence = ENDS_IN_STOP.test(line) && line.split(/\s/).length >= MIN_SENTENCE_WORDS;
  return line.length <= MAX_TITLE_LENGTH && !isSentence;
}

function readBlock(block: Block): Outcome {
  const place: Place = { unit: 'line', number: block.firstLine };
  const stem = singleSpaced(block.stem);
  if (stem === '') return skipped(place, 'noQuestion', block.wording);
  if (block.options.length === 0) return readWithoutOptions(block, place, stem);
  if (block.options.length > MAX_OPTIONS) return skipped(place, 'tooManyOptions', stem);

  const options = inLabelOrder(block.options).map((option) => ({
    ...option,
    text: singleSpaced(option.text),
  }));
  if (options.length < block.options.length) return skipped(place, 'unreadable', stem);

  const key = typedKeyOf(options, block.answers);
  if (key === 'several') return skipped(place, 'severalCorrect', stem);

  const question = { place, stem, options: options.map(({ text }) => text), correctIndex: key };
  return outcomeOf(withSolution(question, singleSpaced(block.explanation.join('\n'))));
}

/** As many as count on from the first with no label missing. */
function inLabelOrder(options: TypedOption[]): TypedOption[] {
  const [first, ...others] = options;
  if (!first) return [];
  const second = others.find(({ label }) => follows(label, first.label));
  return second
    ? [first, ...inLabelOrder([second, ...others.filter((other) => other !== second)])]
    : [first];
}

function readWithoutOptions(
  { marker, answers: [answer] }: Block,
  place: Place,
  stem: string,
): Outcome {
  if (!answer)
    return skipped(
      place,
      marker || endsInQuestionMark(stem) ? 'tooFewOptions' : 'noQuestion',
      stem,
    );

  const [correctIndex] = optionsWithText(answer.text, TRUE_FALSE);
  if (correctIndex === undefined) return skipped(place, 'typedAnswer', stem);
  return outcomeOf({ place, stem, options: [...TRUE_FALSE], correctIndex });
}
