import { MAX_OPTIONS } from '../../rows/question';
import { URDU_COMMA, URDU_QUESTION_MARK, URDU_STOP } from '../../text/urdu-script';
import {
  AND_OR,
  isFirst,
  isLetter,
  isNumber,
  isUrduLetter,
  LABEL_NAME,
  placeOfLetter,
} from '../alphabets';
import { follows, hasBracket, type Label, readLabel, TICKS } from './label';

/** Something in a line that may be a label. */
interface Mark {
  index: number;
  label: Label;
}

/** Far more than a question has. It keeps the search short on a line that is all labels. */
const MAX_MARKS = 40;

const TICK = `[${TICKS}]\\uFE0F?`;
const PUNCTUATED_LABEL = `[(\\[]?${LABEL_NAME}[.)\\]${URDU_STOP}]`;

const MARK = new RegExp(
  [
    `(?<![a-z])[(\\[]${LABEL_NAME}[)\\]]`,
    `(?<=\\s)(?:\\*|${TICK})?\\(?${LABEL_NAME}(?:[.)]| ?${URDU_STOP})`,
    // A tick belongs to the option that it is nearer to.
    `(?<=\\t)${TICK} ${PUNCTUATED_LABEL}`,
  ].join('|'),
  'giu',
);
const TICK_MIDWAY = new RegExp(`(?:\\t${TICK}\\t| ${TICK} |\\S${TICK})${PUNCTUATED_LABEL}`, 'iu');
const GOES_ON_FROM_LABEL = new RegExp(`^(?:[,${URDU_COMMA}]|(?:${AND_OR}|only|is)(?:\\s|$))`, 'iu');
const INITIALS_OR_NOTHING = /^([A-Z]\. ){0,3}$/;
const ENDS_STEM = new RegExp(`[?:${URDU_QUESTION_MARK}${URDU_STOP}]\\s?$`);
const ENDS_IN_AND = new RegExp(`\\s${AND_OR}\\s$`, 'iu');

/**
 * Cuts a line before each option that stands in it. The label that starts the next line says what
 * cannot be in this one: "(a) Both (b) and (c)" is one option if a line "(b) …" follows.
 */
export function splitAtOptions(
  text: string,
  own: Label | undefined,
  next: Label | undefined,
): string[] {
  const marks = marksIn(text);
  const options = optionsAmong(marks, text, own, next);
  const cuts = [...options, ...afterMissingLabel(options.at(-1), marks, text, next)];
  const starts = [0, ...cuts.map(({ index }) => index)];
  return starts.map((start, place) => text.slice(start, starts[place + 1]).trim());
}

/** Whether a tick is as near to the option before it as to the label after it. */
export function hasTickMidway(text: string): boolean {
  return TICK_MIDWAY.test(text);
}

function optionsAmong(
  marks: Mark[],
  text: string,
  own: Label | undefined,
  next: Label | undefined,
): Mark[] {
  if (marks.length === 0) return [];
  if (!own) return runAfterStem(marks, text, next);

  const goesOnBelow = next !== undefined && follows(next, own);
  const following = goesOnBelow ? [] : runFrom({ index: 0, label: own }, marks, text).slice(1);
  if (following.length > 0) return following;
  if (!isLetter(own.name)) return runAfterStem(marks, text, next);

  // In two columns, (c) stands beside (a).
  return marks.filter(
    (mark) =>
      isAfterGap(mark, text) && isLetter(mark.label.name) && isWrittenAlike(mark.label, own),
  );
}

/** The d) of "a) x b) y d) w". Left inside option b, nobody would be told that c is missing. */
function afterMissingLabel(
  last: Mark | undefined,
  marks: Mark[],
  text: string,
  next: Label | undefined,
): Mark[] {
  const place = last && placeOf(last.label);
  if (!last || place === undefined) return [];
  const later = marks.filter(
    ({ index, label }) =>
      index > last.index && isWrittenAlike(label, last.label) && placeOf(label) === place + 2,
  );
  if (hasBracket(last.label) && !isNumber(last.label.name)) return later;

  // Any other may be part of the option, as in "D. John F. Kennedy" or "(2) 3(4)".
  const goesOnBelow = next !== undefined && isLetter(next.name) && follows(next, last.label);
  if (goesOnBelow || place + 2 >= MAX_OPTIONS) return [];
  return later.filter(
    ({ index }) =>
      /\s/.test(text.charAt(index - 1)) && !INITIALS_OR_NOTHING.test(bodyOf(last, text, index)),
  );
}

function placeOf({ name }: Label): number | undefined {
  return isNumber(name) ? Number(name) - 1 : placeOfLetter(name);
}

function bodyOf({ index }: Mark, text: string, end?: number): string {
  return readLabel(text.slice(index, end))?.body ?? '';
}

function marksIn(text: string): Mark[] {
  const marks: Mark[] = [];
  let tried = 0;
  for (const { index } of text.matchAll(MARK)) {
    if (++tried > MAX_MARKS) break;
    const found = index > 0 ? readLabel(text.slice(index)) : undefined;
    if (!found?.body) continue;
    // Such as the b) of (a + b).
    const closesBracket =
      found.label.form === ')' && text.lastIndexOf('(', index) > text.lastIndexOf(')', index);
    if (!closesBracket) marks.push({ index, label: found.label });
  }
  return marks;
}

function runAfterStem(marks: Mark[], text: string, next: Label | undefined): Mark[] {
  const areOptionsBelow = next && isFirst(next.name) && !isNumber(next.name);
  if (areOptionsBelow) return [];

  const runs = marks
    .filter(({ label }) => isFirst(label.name))
    .map((first) => runFrom(first, marks, text))
    .filter(
      ([first, second]) =>
        second ?? (first && next && !isNumber(next.name) && follows(next, first.label)),
    )
    .filter((run, _index, all) => !isUrduInStem(run, all, text));
  // Where a line has both, the numbers list statements and the letters the options.
  return runs.find(([first]) => first && isLetter(first.label.name)) ?? runs[0] ?? [];
}

/** Whether these are Urdu labels that the stem mentions, with the options after its end. */
function isUrduInStem(run: Mark[], runs: Mark[][], text: string): boolean {
  const last = run.at(-1);
  if (!last || !isUrduLetter(last.label.name)) return false;
  return runs.some(
    ([first]) => first && first.index > last.index && ENDS_STEM.test(text.slice(0, first.index)),
  );
}

/** `first`, and the marks that count on from it. */
function runFrom(first: Mark, marks: Mark[], text: string): Mark[] {
  const run = [first];
  for (let mark = markAfter(first, marks, text); mark; mark = markAfter(mark, marks, text))
    run.push(mark);

  // "1. Add 1 and 2. What do you get?" is no list.
  const mayBeSentences = isNumber(first.label.name) && !hasBracket(first.label) && run.length === 2;
  return mayBeSentences && !run.some((mark) => isAfterGap(mark, text)) ? [first] : run;
}

/** A label may also be mentioned, as in "(b) Both (a) and (c) (c) Neither". */
function markAfter(previous: Mark, marks: Mark[], text: string): Mark | undefined {
  const candidates = marks.filter(
    ({ index, label }) =>
      index > previous.index &&
      follows(label, previous.label) &&
      ([label, previous.label].every(hasBracket) || isWrittenAlike(label, previous.label)) &&
      !INITIALS_OR_NOTHING.test(bodyOf(previous, text, index)),
  );
  return (
    candidates.find((mark) => isAfterGap(mark, text)) ??
    candidates.find(
      (mark) =>
        !ENDS_IN_AND.test(text.slice(previous.index, mark.index)) &&
        !isSymbolBeforeLabel(mark, previous, text),
    ) ??
    candidates[0]
  );
}

/** The first (C) of "(B) Coulomb (C) (C) Ampere", but not of "(B) Ohm (C) (C) and (A)". */
function isSymbolBeforeLabel(mark: Mark, previous: Mark, text: string): boolean {
  if (mark.label.form !== '()' || readLabel(bodyOf(previous, text))) return false;
  const after = readLabel(bodyOf(mark, text).trimStart());
  return (
    after?.label.written === mark.label.written &&
    hasBracket(after.label) &&
    after.body !== '' &&
    !readLabel(after.body) &&
    !GOES_ON_FROM_LABEL.test(after.body)
  );
}

/** So that the B. of "a. Lal B. Shastri" is an initial. */
function isWrittenAlike(label: Label, other: Label): boolean {
  const isLowerCase = ({ written }: Label): boolean => written === written.toLowerCase();
  return label.form === other.form && isLowerCase(label) === isLowerCase(other);
}

function isAfterGap({ index }: Mark, text: string): boolean {
  return text[index - 1] === '\t';
}
