import { valueOfDigits } from '../../text/digits';
import { URDU_COMMA, URDU_QUESTION_MARK, URDU_SEMICOLON, URDU_STOP } from '../../text/urdu-script';
import { isFirst, isNumber, LABEL_NAME, LETTER_NAME } from '../alphabets';
import { URDU } from '../urdu-words';
import { readLabel, STOP } from './label';
import type { Line } from './lines';

/** An answer that is given apart from its question, by the question's number. */
export interface ListedKey {
  number: number;
  answer: string;
}

const HEADING_WORDS = [
  '(?:correct\\s|key\\s)?ans(?:wers?)?(?:\\s?(?:keys?|sheet))?|keys?',
  'उत्तर(?:\\s?(?:माला|कुंजी))?',
  '(?:ಸರಿ\\s|ಕೀ\\s)?ಉತ್ತರ(?:ಗಳು)?',
  `(?:${URDU.right}\\s)?(?:${URDU.answers}|${URDU.answer})`,
].join('|');
const HEADING = new RegExp(
  `^[^\\p{L}\\p{N}]{0,4}(?:${HEADING_WORDS})[\\s.${URDU_STOP}:–—-]*(?=$|[q(]?\\p{Nd})`,
  'iu',
);
const PLURAL = new RegExp(`answers|key|sheet|माला|कुंजी|ಗಳು|${URDU.answers}`, 'i');

const NUMBER = '(?:q\\.?\\s?|\\()?(\\p{Nd}{1,5})';
const LINK = `(?:\\s?[.${URDU_STOP}):=–—→-]{1,2}\\s?|\\s)`;
const BETWEEN_PAIRS = `[\\s,;|${URDU_COMMA}${URDU_SEMICOLON}]+`;

/** 1-a, 2. (b), Q3: 4 or 4d. */
const PAIR = new RegExp(
  `${NUMBER}(?:${LINK}|(?=\\(|${LETTER_NAME}))\\(?(${LABEL_NAME})\\)?${STOP}?(?:$|${BETWEEN_PAIRS})`,
  'giuy',
);
const WORDED_KEY = new RegExp(`^${NUMBER}${LINK}(?:ans(?:wer)?[\\s.:-]+)?(.+)$`, 'iu');

/** The lines that are part of a list of keys, with the keys in each. A heading has none. */
export function findKeyLists(lines: readonly Line[]): Map<Line, ListedKey[]> {
  const found = new Map<Line, ListedKey[]>();
  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    const keys =
      previous && found.has(previous)
        ? keysWithinList(line, lines[index + 1])
        : keysStartingList(line, previous, lines[index + 1]);
    if (keys) found.set(line, keys);
  }
  return found;
}

function keysStartingList(
  line: Line,
  previous: Line | undefined,
  next: Line | undefined,
): ListedKey[] | undefined {
  const heading = HEADING.exec(line.text)?.[0];
  const isPlural = PLURAL.test(heading ?? '');
  // A worksheet leaves "Ans:" empty for the pupil to fill in.
  if (heading === line.text) return isPlural || (next && pairsIn(next.text)) ? [] : undefined;

  const pairs = pairsIn(line.text.slice(heading?.length));
  if (!pairs) return undefined;
  // "Ans: 1-b, 2-a" may answer one question, and "1) A 2) B" under a stem is its options.
  if (heading) return isPlural || (pairs.length > 1 && !next) ? pairs : undefined;
  return previous && optionNameOf(previous) && !startsOptions(next) ? pairs : undefined;
}

function keysWithinList({ text }: Line, next: Line | undefined): ListedKey[] | undefined {
  const isNextQuestion = text.includes('?') || isUrduQuestion(text, next) || startsOptions(next);
  if (isNextQuestion) return undefined;

  const [, digits, answer] = WORDED_KEY.exec(text) ?? [];
  return (
    pairsIn(text) ?? (digits && answer ? [{ number: valueOfDigits(digits), answer }] : undefined)
  );
}

/** With no options beside or under it, a line that asks is a key in its option's words. */
function isUrduQuestion(text: string, next: Line | undefined): boolean {
  if (!text.endsWith(URDU_QUESTION_MARK)) return text.includes(URDU_QUESTION_MARK);
  return isFirst(readLabel(next?.text ?? '')?.label.name ?? '');
}

/** Undefined unless the text is nothing but pairs. */
function pairsIn(text: string): ListedKey[] | undefined {
  const pairs = [...text.matchAll(PAIR)];
  if (pairs.map(([pair]) => pair).join('') !== text) return undefined;
  return pairs.map(([pair, digits = '', label = '']) => ({
    number: valueOfDigits(digits),
    answer: pair.includes(`(${label})`) ? `(${label})` : label,
  }));
}

function optionNameOf({ text }: Line): string | undefined {
  const name = readLabel(text)?.label.name;
  return name === undefined || isNumber(name) ? undefined : name;
}

function startsOptions(line: Line | undefined): boolean {
  return line !== undefined && isFirst(optionNameOf(line) ?? '');
}
