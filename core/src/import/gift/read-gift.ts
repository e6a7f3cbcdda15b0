import { type Outcome, outcomeOf, skipped, withSolution } from '../outcome';
import type { Place } from '../quiz-reading';
import { readAnswers } from './answers';
import { type Block, splitBlocks } from './blocks';
import { cutAt, formatOf, maskEscapes, plainTextOf } from './text';

const SIGN_OF_GIFT = /^::|\{\s*([=~#]|(t|f|true|false)\s*[#}])/gim;
const SIGN_OF_TYPED_OPTIONS = /(^|\s)\(?[a-d]\)|^[a-d]\.\s/gim;

const BLANK = '_____';

/** One sign is not enough, since a typed question on sets may have the option {T}. */
export function isGift(text: string): boolean {
  const count = (sign: RegExp): number => text.match(sign)?.length ?? 0;
  return count(SIGN_OF_GIFT) > count(SIGN_OF_TYPED_OPTIONS);
}

/** Reads Moodle's GIFT format: https://docs.moodle.org/en/GIFT_format */
export function readGift(text: string): Outcome[] {
  const isTitle = ({ source }: Block, index: number): boolean =>
    index === 0 && !/[{}~?]/.test(source);
  return splitBlocks(text)
    .filter((block, index) => !isTitle(block, index))
    .map(readBlock);
}

function readBlock({ line, source, isNamed }: Block): Outcome {
  const place: Place = { unit: 'line', number: line };
  const [before, rest] = cutAt(isNamed ? withoutName(source) : source, '{');
  const format = formatOf(before);
  const opening = plainTextOf(before, format);
  if (rest === undefined)
    return skipped(place, hasBrace(before) ? 'unreadable' : 'noQuestion', opening);

  const [inside, after] = cutAt(rest, '}');
  if (after === undefined || [before, inside, after].some(hasBrace))
    return skipped(place, 'unreadable', opening);

  const stem = isMidSentence(opening, after)
    ? plainTextOf(before + BLANK + after, format)
    : opening;
  const [answersSource, feedback = ''] = cutAt(inside, '####');
  const answers = readAnswers(answersSource.trim(), format);
  if (typeof answers === 'string') return skipped(place, answers, stem);
  return outcomeOf(withSolution({ place, stem, ...answers }, plainTextOf(feedback, format)));
}

/** A question's name is for finding it in Moodle. It is the stem only where there is no other. */
function withoutName(source: string): string {
  const [name, rest = ''] = cutAt(source.slice(2), '::');
  const hasStem = /^\s*[^\s{]/.test(rest) || /[^}]$/.test(rest);
  return hasStem ? rest : name + rest;
}

function hasBrace(source: string): boolean {
  return /[{}]/.test(maskEscapes(source));
}

/** Whether the answers stand for a missing word. */
function isMidSentence(opening: string, after: string): boolean {
  if (/[\p{L}\p{N}]/u.test(plainTextOf(after, 'html'))) return true;
  return /^\s*[.?!।]/.test(after) && !/[.?!।]$/.test(opening);
}
