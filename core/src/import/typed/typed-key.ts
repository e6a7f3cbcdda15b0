import { nameKey } from '../../text/name-key';
import { URDU_COMMA, URDU_STOP } from '../../text/urdu-script';
import {
  isLetter,
  isSeveralLabels,
  isUrduLetter,
  LABEL_NAME,
  LETTER_NAME,
  placeOfLetter,
} from '../alphabets';
import { optionsWithText } from '../answer-key';
import { URDU } from '../urdu-words';
import type { TypedOption } from './block';
import { hasBracket, type Label, nameOf, readLabel, STOP, TICKS } from './label';
import type { TypedAnswer } from './pieces';

const OPTION_WORD = new RegExp(`^(option|विकल्प|ಆಯ್ಕೆ|${URDU.option})\\s?`, 'i');
const TRAILING_MARK = new RegExp(`\\s?(?:[.।]|[${TICKS}]\\uFE0F?)$`, 'u');
const TRAILING_URDU_STOP = new RegExp(`(?<=.)\\s?${URDU_STOP}$`);
const UNPUNCTUATED_LABEL = new RegExp(
  `^(?:(${LABEL_NAME})$|(${LETTER_NAME})[,${URDU_COMMA}]?\\s)`,
  'iu',
);
const MENTIONED_LABEL = new RegExp(
  `(?<=^|[\\s,${URDU_COMMA};/&(\\[])(?:${LABEL_NAME}(?=[)\\]])|${LETTER_NAME}(?=${STOP}\\s))`,
  'giu',
);
const REMARK = new RegExp(`^(\\(|because|since|क्योंकि|ಏಕೆಂದರೆ|${URDU.because})`, 'i');

/** The option that every tick and answer agrees on. Null if there is none, or any doubt. */
export function typedKeyOf(
  options: TypedOption[],
  answers: TypedAnswer[],
): number | null | 'several' {
  const ticked = options.flatMap(({ isTicked }, index) => (isTicked ? index : []));
  const named = answers.map((answer) => optionsMeantBy(answer, options));
  if (ticked.length > 1 || named.includes('several')) return 'several';
  if (options.some(({ isTickUnclear }) => isTickUnclear)) return null;
  if (named.some(({ length }) => length === 0)) return null;

  const [key = null, another] = new Set([...ticked, ...named.flat()]);
  return another === undefined ? key : null;
}

/** Every option that an answer could mean. */
function optionsMeantBy(
  { text, mayBeNegative }: TypedAnswer,
  options: TypedOption[],
): number[] | 'several' {
  const named = optionsNamedBy(text, options);
  if (named === 'several' || !mayBeNegative) return named;
  return [
    ...named,
    ...optionsWithText(
      `-${text}`,
      options.map((option) => option.text),
    ),
  ];
}

function optionsNamedBy(typed: string, options: TypedOption[]): number[] | 'several' {
  const { answer, texts } = withoutEndings(typed, options);
  const byText = optionsWithText(answer, texts);

  const { label, body = '' } = labelIn(answer.replace(OPTION_WORD, '')) ?? {};
  const index = label && indexOf(label, options);
  const isConfirmed =
    index !== undefined && body !== '' && nameKey(body) === nameKey(texts[index] ?? '');
  if (byText.length === 0 && !isConfirmed && isSeveralLabels(answer)) return 'several';
  if (!label || index === undefined) return byText;
  if (byText.length > 0 && isUrduAmongOthers(label, options)) return byText;

  if (body === '') {
    const isSurelyLabel =
      hasBracket(label) || OPTION_WORD.test(answer) || isAikenKey(label, options);
    return isSurelyLabel ? [index] : [index, ...byText];
  }
  if (byText.length > 0) return byText;
  if (isConfirmed) return [index];
  if (mentionsAnother(body, index, options)) return [];
  // With no bracket, the C of "C. V. Raman" is no label unless what follows bears it out.
  const isLabel =
    hasBracket(label) || REMARK.test(body) || nameKey(body).startsWith(nameKey(texts[index] ?? ''));
  return isLabel ? [index, ...optionsWithText(body.replace(/^\((.*)\)$/, '$1'), texts)] : [];
}

/** Whether an answer goes on to a second label, which is no part of its own option's text. */
function mentionsAnother(body: string, index: number, options: TypedOption[]): boolean {
  const own = new Set(labelsMentionedIn(options[index]?.text ?? ''));
  return labelsMentionedIn(body).some(
    (name) => !own.has(name) && (indexOf({ name }, options) ?? index) !== index,
  );
}

function labelsMentionedIn(text: string): string[] {
  return [...text.matchAll(MENTIONED_LABEL)].map(([written]) => nameOf(written));
}

/** The Urdu full stop stays if the answer fits as it is, since it may tell two options apart. */
function withoutEndings(
  typed: string,
  options: TypedOption[],
): { answer: string; texts: string[] } {
  const answer = withoutEnding(typed);
  const texts = options.map(({ text }) => withoutEnding(text));
  if (optionsWithText(answer, texts).length > 0) return { answer, texts };

  const withoutStop = (text: string): string => text.replace(TRAILING_URDU_STOP, '');
  return { answer: withoutStop(answer), texts: texts.map(withoutStop) };
}

function withoutEnding(text: string): string {
  return text.replace(TRAILING_MARK, '') || text;
}

function labelIn(answer: string): { label: Label; body: string } | undefined {
  const punctuated = readLabel(answer);
  if (punctuated) return punctuated;

  const [whole, alone, beforeText] = UNPUNCTUATED_LABEL.exec(answer) ?? [];
  const written = alone ?? beforeText;
  if (written === undefined) return undefined;
  return { label: { name: nameOf(written), written, form: '' }, body: answer.slice(whole?.length) };
}

/** A paper with the options क, ख, ग may still give its key as B. */
function indexOf({ name }: Pick<Label, 'name'>, options: TypedOption[]): number | undefined {
  const names = options.map(({ label }) => label.name);
  if (names.includes(name)) return names.indexOf(name);

  const place = names.every(isLetter) ? placeOfLetter(name) : undefined;
  return place !== undefined && place < options.length ? place : undefined;
}

/** In a question on the Urdu alphabet, with the options a to d, a letter is text. */
function isUrduAmongOthers({ name }: Label, options: TypedOption[]): boolean {
  return isUrduLetter(name) && !options.some(({ label }) => isUrduLetter(label.name));
}

/** In the Aiken format a capital letter is always a label, though an option may say the same. */
function isAikenKey({ written }: Label, options: TypedOption[]): boolean {
  return /^[A-D]$/.test(written) && options.some(({ label }) => label.written === written);
}
