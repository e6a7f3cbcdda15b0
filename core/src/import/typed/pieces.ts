import { valueOfDigits } from '../../text/digits';
import { URDU_STOP } from '../../text/urdu-script';
import { isLetter, LABEL_NAME } from '../alphabets';
import { URDU } from '../urdu-words';
import { findKeyLists, type ListedKey } from './key-list';
import { type Label, readLabel, STOP } from './label';
import { type Line, singleSpaced } from './lines';
import { hasTickMidway, splitAtOptions } from './split-line';

export interface TypedAnswer {
  text: string;
  /** The dash of "Ans:-5" is either punctuation or a minus sign. */
  mayBeNegative: boolean;
}

/** `body` is the text without the words or label that gave it its kind. */
type Meaning =
  | { kind: 'text' | 'heading' }
  | { kind: 'question'; questionNumber: number | null; body: string }
  /** An option, a numbered question or a listed statement. Only its neighbours can tell which. */
  | { kind: 'item'; label: Label; body: string }
  | { kind: 'answer'; answer: TypedAnswer }
  | { kind: 'explanation'; body: string }
  | { kind: 'keys'; keys: ListedKey[] };

/** A line, or a part of one that holds several things. */
export type Piece = Line & Meaning & { isTickUnclear?: boolean };
export type Item = Extract<Piece, { kind: 'item' }>;
export type KeyLine = Extract<Piece, { kind: 'keys' }>;

const EMOJI = '(?:[\\p{So}\\uFE0F]{1,4}\\s?)?';

/** The initial is also the x of Urdu algebra, so it counts only with punctuation or "number". */
const URDU_INITIAL = `${URDU.questionInitial}(?=\\s?(?:${URDU.number}|\\p{Nd}{0,5}\\s?(?:${STOP}|[:)])))`;
const URDU_QUESTION = `(?:${URDU.question}|${URDU_INITIAL})(?:${STOP}?\\s?${URDU.number}(?:${STOP}|\\s?:)?)?`;
const QUESTION_WORD = `^${EMOJI}(?:(?:question|ques|que|qn|q|प्रश्न|प्र|ಪ್ರಶ್ನೆ|ಪ್ರ)(?:\\.?\\s?no)?|${URDU_QUESTION})`;

/** The Urdu full stop looks like a dash, and stands in for it here. */
const COLON_AND_DASH = `:-(?=\\s)|:${URDU_STOP}`;
const QUESTION_STARTS = [
  // In "Q. 12 is even" and "Q: 1.5 kg is", the number is part of the stem.
  `${QUESTION_WORD}\\s?(?:${STOP}|[:–-])\\s(\\p{Nd}{1,5})(?:${STOP}|[:)])(?!\\p{Nd})`,
  `${QUESTION_WORD}(?:${STOP}|[\\s-])?(\\p{Nd}{1,5})(?:\\s?(?:${COLON_AND_DASH}|\\.?\\)|${STOP}|:|[–-](?!\\p{Nd}))|\\s|$)`,
  `${QUESTION_WORD}\\s?(?:${COLON_AND_DASH}|${STOP}|[:)]|[–-](?=\\s))`,
  '^(\\d)\\uFE0F?\\u20E3',
].map((pattern) => new RegExp(pattern, 'iu'));

const RIGHT = `(?:(?:the\\s)?correct|right|सही|ಸರಿಯಾದ|ಸರಿ|${URDU.right})`;
const ANSWER_WORD = `(?:(?:${RIGHT}\\s)?(?:answer|ans|उत्तर|जवाब|ಉತ್ತರ|${URDU.answer})|${RIGHT}\\s(?:option|choice|विकल्प|ಆಯ್ಕೆ|${URDU.option})|correct|(?:answer\\s)?key)`;

const COLON = `(?::${URDU_STOP}|[:=–—→-]{1,2})`;
const BARE_LABEL = `\\(${LABEL_NAME}\\)|${LABEL_NAME}(?:[.)]|$)`;
const ANSWER = new RegExp(
  `^${EMOJI}${ANSWER_WORD}(?:\\sis)?(?:\\.?\\s?${COLON}|[.)${URDU_STOP}]|\\s(?=${BARE_LABEL})|(?=\\())`,
  'iu',
);
const ANSWER_AFTER_OPTION = new RegExp(`\\s(?=[(\\[]?(?:${ANSWER_WORD}\\s?:|ans\\b))`, 'iu');
const IN_BRACKETS = /^[([](.*)[)\]]$/;

const EXPLANATION = new RegExp(
  `^${EMOJI}(?:explanation|solution|व्याख्या|हल|ವಿವರಣೆ|${URDU.explanation})\\s?${COLON}`,
  'iu',
);
const HEADING = new RegExp(
  `^(?:section|part|खंड|खण्ड|भाग|ವಿಭಾಗ|ಭಾಗ|${URDU.section})[\\s:–-]{1,3}${LABEL_NAME}(?:$|\\s?[:(–-])`,
  'iu',
);

/** Says what each part of each line is, as far as its own words tell. */
export function piecesOf(lines: readonly Line[]): Piece[] {
  const keyLists = findKeyLists(lines);
  const labels = lines.map(({ text }) => readLabel(text)?.label);

  return lines.flatMap((line, index): Piece[] => {
    const keys = keyLists.get(line);
    if (keys) return [{ ...line, kind: 'keys', keys }];

    const meaning = meaningOf(line.text);
    if (meaning.kind === 'answer' || meaning.kind === 'explanation')
      return [{ ...line, ...meaning }];

    const parts = partsOf(line.text, labels[index], labels[index + 1]);
    if (parts.length === 1) return [{ ...line, ...meaning }];
    const isTickUnclear = hasTickMidway(line.text);
    return parts.map((text, place) => ({
      number: line.number,
      text,
      isAfterBreak: line.isAfterBreak && place === 0,
      isTickUnclear,
      ...meaningOf(text),
    }));
  });
}

function partsOf(text: string, own: Label | undefined, next: Label | undefined): string[] {
  const parts = splitAtOptions(text, own, next);
  const endsInOption = parts.length > 1 || (own !== undefined && isLetter(own.name));
  const last = parts.at(-1) ?? '';
  const cut = endsInOption ? last.search(ANSWER_AFTER_OPTION) : -1;
  if (cut === -1 || !readLabel(last.slice(0, cut))?.body) return parts;
  return [...parts.slice(0, -1), last.slice(0, cut), last.slice(cut + 1)];
}

function meaningOf(text: string): Meaning {
  const item = readLabel(text);
  if (item) return { kind: 'item', ...item };

  for (const start of QUESTION_STARTS) {
    const [words, digits] = start.exec(text) ?? [];
    if (words === undefined) continue;
    const questionNumber = digits ? valueOfDigits(digits) : null;
    return { kind: 'question', questionNumber, body: text.slice(words.length).trim() };
  }

  const answer = answerIn(text.replace(IN_BRACKETS, '$1'));
  if (answer) return { kind: 'answer', answer };

  if (EXPLANATION.test(text))
    return { kind: 'explanation', body: text.replace(EXPLANATION, '').trim() };
  return { kind: HEADING.test(text) ? 'heading' : 'text' };
}

function answerIn(text: string): TypedAnswer | undefined {
  const words = ANSWER.exec(text)?.[0];
  // उत्तर also means north, so a question may start with it.
  if (words === undefined || text.endsWith('?')) return undefined;

  const rest = text.slice(words.length);
  return { text: singleSpaced(rest), mayBeNegative: words.endsWith('-') && /^\S/.test(rest) };
}
