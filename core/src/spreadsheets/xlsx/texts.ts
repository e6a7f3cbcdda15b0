import { childOf, type XmlElement } from './xml';

const ON_THE_LINE = '0123456789+-−';
const OFF_THE_LINE = new Map([
  ['superscript', { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻', sign: '^' }],
  ['subscript', { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋', sign: '_' }],
]);

/** Text that changes style is stored in runs. */
export function richTextOf(element: XmlElement): string {
  const runs = element.children.filter(({ name }) => name === 'r');
  return plainTextOf([element, ...runs].map(textOfRun).join(''));
}

/** Of all styles, only raising and lowering change the meaning: 10 and a raised 2 is not 102. */
function textOfRun(run: XmlElement): string {
  const text = childOf(run, 't')?.text ?? '';
  const style = childOf(run, 'rPr');
  const shift = style && OFF_THE_LINE.get(childOf(style, 'vertAlign')?.attributes.val ?? '');
  if (!shift) return text;

  return text.replace(/\S+/g, (word) => {
    if (/^(st|nd|rd|th)$/.test(word)) return word;
    const shifted = Array.from(
      word,
      (character) => shift.characters[ON_THE_LINE.indexOf(character)],
    );
    return shifted.includes(undefined) ? `${shift.sign}(${word})` : shifted.join('');
  });
}

/** A character that XML cannot hold is stored like `_x000D_`. */
export function plainTextOf(text: string): string {
  return text
    .replace(/_x([\dA-F]{4})_/g, (_escape, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\r\n?/g, '\n')
    .trim();
}
