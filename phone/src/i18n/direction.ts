import { plainText } from '@clicker/core/text/formulas';

export type TextDirection = 'ltr' | 'rtl';

/** Hebrew, Arabic and their neighbours. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF]/gu;

/** That of most of its letters, so "x کی قیمت" is Urdu. A sum with no letters reads from the left. */
export function directionOf(text: string): TextDirection {
  const rightToLeft = text.match(RIGHT_TO_LEFT)?.length ?? 0;
  if (rightToLeft === 0) return 'ltr';
  return 2 * rightToLeft >= (plainText(text).match(/\p{L}/gu)?.length ?? 0) ? 'rtl' : 'ltr';
}
