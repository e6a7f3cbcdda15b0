import { shiftedText } from '../shifted-text';
import { childOf, type XmlElement } from './xml';

/** Text that changes style is stored in runs. */
export function richTextOf(element: XmlElement): string {
  const runs = element.children.filter(({ name }) => name === 'r');
  return plainTextOf([element, ...runs].map(textOfRun).join(''));
}

/** Of all styles, only raising and lowering change the meaning: 10 and a raised 2 is not 102. */
function textOfRun(run: XmlElement): string {
  const text = childOf(run, 't')?.text ?? '';
  const style = childOf(run, 'rPr');
  return style ? shiftedText(text, childOf(style, 'vertAlign')?.attributes.val ?? '') : text;
}

export function plainTextOf(text: string): string {
  return unescaped(text).replace(/\r\n?/g, '\n').trim();
}

/** A character that XML cannot hold is stored like `_x000D_`. */
export function unescaped(text: string): string {
  return text.replace(/_x([\dA-F]{4})_/g, (_escape, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}
