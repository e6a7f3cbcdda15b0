import { AND_OR, isFirst, isLetter, isNumber, LABEL_NAME, placeOfLetter } from '../alphabets';
import { follows, hasBracket, type Label, readLabel, TICKS } from './label';

/** Something in a line that may be a label. */
interface Mark {
  index: number;
  label: Label;
}

/** Far more than a question has. It keeps the search short on a line that is all labels. */
const MAX_MARKS = 40;

const MARK = new RegExp(
  `(?<![a-z])[(\\[]${LABEL_NAME}[)\\]]|(?<=\\s)[*${TICKS}]?\\(?${LABEL_NAME}[.)]`,
  'giu',
);
const INITIALS_OR_NOTHING = /^([A-Z]\. ){0,3}$/;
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
  const cuts = [...options, ...afterMissingLabel(options.at(-1), marks)];
  const starts = [0, ...cuts.map(({ index }) => index)];
  return starts.map((start, place) => text.slice(start, starts[place + 1]).trim());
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
function afterMissingLabel(last: Mark | undefined, marks: Mark[]): Mark[] {
  if (!last || !hasBracket(last.label)) return [];
  const place = placeOfLetter(last.label.name);
  if (place === undefined) return [];
  return marks.filter(
    ({ index, label }) =>
      index > last.index &&
      isWrittenAlike(label, last.label) &&
      placeOfLetter(label.name) === place + 2,
  );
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
    );
  // Where a line has both, the numbers list statements and the letters the options.
  return runs.find(([first]) => first && isLetter(first.label.name)) ?? runs[0] ?? [];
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
      !INITIALS_OR_NOTHING.test(readLabel(text.slice(previous.index, index))?.body ?? ''),
  );
  return (
    candidates.find((mark) => isAfterGap(mark, text)) ??
    candidates.find(({ index }) => !ENDS_IN_AND.test(text.slice(previous.index, index))) ??
    candidates[0]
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
