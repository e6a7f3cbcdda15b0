import { URDU_STOP, urduDigits } from '../text/urdu-script';
import { isNumber, KANNADA_LETTER_NAME, placesOfLetter, URDU_LETTER_NAME } from './alphabets';
import type { OptionHeadings } from './question-columns';
import { skipRow } from './row-problem';
import { withPlainLabels } from './turned-brackets';
import { nameOf } from './typed/label';
import { URDU } from './urdu-words';

const HINDI_LETTERS = 'कखगघ';
const LETTER = `[a-d${HINDI_LETTERS}]|${KANNADA_LETTER_NAME}|${URDU_LETTER_NAME}`;
const DIGIT = `[1-4${[1, 2, 3, 4].map(urduDigits).join('')}]`;
const OPTION_WORD = `(?:option|ಆಯ್ಕೆ|${URDU.option})`;

/** B, (b), B. or Option B, and the same with a digit or a Hindi, Kannada or Urdu letter. */
const LABEL = new RegExp(`^(${OPTION_WORD}\\s*)?\\(?(${LETTER}|${DIGIT})[).${URDU_STOP}]?$`, 'i');
const LABEL_AND_TEXT = new RegExp(`^\\(?(${LETTER})[).${URDU_STOP}]\\s*(\\S.*)$`, 'i');

/** These may be labels under any headings, even where an option says the same. */
const COMMON_LABEL = /^(option\s*)?\(?[a-dकखगघ1-4][).]?$/i;

/**
 * The index of the option that an answer names, by its label or by its text. An answer that could
 * name two is refused.
 */
export function keyOf(
  answer: string,
  options: readonly string[],
  headings: OptionHeadings,
): number {
  // In a question on the Urdu or Kannada alphabet, under the headings A to D, a letter is text.
  const isText =
    !headings.areUrdu && !COMMON_LABEL.test(answer) && optionsWithText(answer, options).length > 0;
  if (isText) return keyByText(answer, options);
  return keyByLabelOrText(withPlainLabels(answer), options.map(withPlainLabels), headings);
}

function keyByLabelOrText(
  answer: string,
  options: readonly string[],
  { areNumbered }: OptionHeadings,
): number {
  const [, word, label] = LABEL.exec(answer) ?? [];
  if (label === undefined) return keyByText(answer, options);

  const [byLabel, another] = placesOfLabel(label).filter((place) => place < options.length);
  if (byLabel === undefined) return keyByText(answer, options);
  if (another !== undefined) skipRow({ code: 'ambiguousAnswer', value: answer });

  const byText = optionsWithText(answer, options);
  if (byText.some((index) => index !== byLabel))
    skipRow({ code: 'ambiguousAnswer', value: answer });
  if (byText.length > 0) return byLabel;

  // Beside lettered options, nothing says whether a bare number counts from 0 or from 1.
  const isBareNumber = isNumber(nameOf(label)) && !word && !areNumbered;
  return isBareNumber ? skipRow({ code: 'unknownAnswer', value: answer }) : byLabel;
}

/** The indexes of the options that say this. Case counts only if one has it exactly, as CO and Co. */
export function optionsWithText(text: string, options: readonly string[]): number[] {
  const isSame = options.includes(text)
    ? (option: string) => option === text
    : (option: string) => option.toLowerCase() === text.toLowerCase();
  return options.flatMap((option, index) => (isSame(option) ? index : []));
}

function keyByText(answer: string, options: readonly string[]): number {
  const [match, another] = optionsWithText(answer, options);
  if (match === undefined) return keyByLabelAndText(answer, options);
  if (another !== undefined) skipRow({ code: 'ambiguousAnswer', value: answer });
  return match;
}

/** "B) Cork" names an option only if B is Cork. */
function keyByLabelAndText(answer: string, options: readonly string[]): number {
  const [, label = '', text] = LABEL_AND_TEXT.exec(answer) ?? [];
  const byText = text ? optionsWithText(text, options) : [];
  const key = byText.find((index) => placesOfLabel(label).includes(index));
  return key ?? skipRow({ code: 'unknownAnswer', value: answer });
}

function placesOfLabel(label: string): number[] {
  const name = nameOf(label);
  if (HINDI_LETTERS.includes(name)) return [HINDI_LETTERS.indexOf(name)];
  return isNumber(name) ? [Number(name) - 1] : placesOfLetter(name);
}
