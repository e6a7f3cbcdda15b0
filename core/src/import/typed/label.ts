import { valueOfDigits } from '../../text/digits';
import { inUrduSpelling, URDU_STOP } from '../../text/urdu-script';
import { comesAfter, isNumber, LABEL_NAME, LETTER_NAME } from '../alphabets';

/** What stands before an option, a question or a listed statement: (a), B), iii. or ४. */
export interface Label {
  /** Its letters in lower case, or its number in digits 0 to 9. */
  name: string;
  /** Its letters or digits as they were typed. */
  written: string;
  /** Its punctuation, such as "()" or ".". */
  form: string;
}

export const TICKS = '✅✔✓☑';

/** Part of a pattern: a full stop, Latin or Urdu. */
export const STOP = `[.${URDU_STOP}]`;

const FORMS = [
  `[(\\[]\\s?(${LABEL_NAME})\\s?[)\\]](?:${STOP}(?=\\s))?`,
  `(${LABEL_NAME})[.\\s]?\\)`,
  `(${LETTER_NAME})(?:[.\\t-]|\\s?${URDU_STOP}|\\s?[:–-](?=\\s))`,
  `(\\p{Nd}{1,5})[:-](?=\\s\\p{L})`,
  // Not the start of 1.5.
  `(\\p{Nd}{1,5})\\s?${STOP}(?!\\p{Nd})`,
];
const LABEL = new RegExp(
  `^(?:\\*|[${TICKS}]\\uFE0F?\\s?)?(?:option\\s)?(${FORMS.join('|')})\\s?`,
  'iu',
);

/** The label that a text starts with, and what follows it. */
export function readLabel(text: string): { label: Label; body: string } | undefined {
  const match = LABEL.exec(text);
  if (!match) return undefined;

  const [whole, punctuated = '', ...names] = match;
  const written = names.join('');
  const form = punctuated.replace(written, '').replace(/\s/g, '').replace(URDU_STOP, '.');
  return { label: { name: nameOf(written), written, form }, body: text.slice(whole.length) };
}

export function nameOf(written: string): string {
  return /^\p{Nd}/u.test(written)
    ? String(valueOfDigits(written))
    : inUrduSpelling(written.toLowerCase());
}

/** Letters may be punctuated carelessly. With numbers, only that tells options from questions. */
export function follows(label: Label, previous: Label): boolean {
  return (
    comesAfter(label.name, previous.name) && (!isNumber(label.name) || label.form === previous.form)
  );
}

/** With no bracket it may be no label at all, but an initial or the end of a sentence. */
export function hasBracket({ form }: Label): boolean {
  return /[)\]]/.test(form);
}
