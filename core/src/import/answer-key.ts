import { skipRow } from './row-problem';

/** B, (b), B. or Option B, and the same with a digit or a Hindi letter. */
const LABEL = /^(option\s*)?\(?([a-dकखगघ1-4])[).]?$/i;
const LABEL_AND_TEXT = /^\(?([a-dकखगघ])[).]\s*(\S.*)$/i;

/**
 * The index of the option that an answer names, by its label or by its text. An answer that could
 * name two is refused. `areNumbered` says that the options' headings have numbers, not letters.
 */
export function keyOf(answer: string, options: readonly string[], areNumbered: boolean): number {
  const [, word, label] = LABEL.exec(answer) ?? [];
  if (label === undefined) return keyByText(answer, options);

  const isDigit = /\d/.test(label);
  const byLabel = placeOfLabel(label);
  if (byLabel >= options.length) return keyByText(answer, options);

  const byText = optionsWithText(answer, options);
  if (byText.some((index) => index !== byLabel))
    skipRow({ code: 'ambiguousAnswer', value: answer });
  if (byText.length > 0) return byLabel;

  // Beside lettered options, nothing says whether a bare number counts from 0 or from 1.
  const isBareNumber = isDigit && !word && !areNumbered;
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
  const [, label, text] = LABEL_AND_TEXT.exec(answer) ?? [];
  if (label && text && optionsWithText(text, options).includes(placeOfLabel(label)))
    return placeOfLabel(label);
  return skipRow({ code: 'unknownAnswer', value: answer });
}

function placeOfLabel(label: string): number {
  return Math.max(...['1234', 'abcd', 'कखगघ'].map((labels) => labels.indexOf(label.toLowerCase())));
}
