import type { Cell } from '../raw-row';
import { UnreadableFile } from '../unreadable-file';
import { showNumber } from './number-formats';
import { plainTextOf, richTextOf } from './texts';
import { childOf, type XmlElement } from './xml';

/** What the cells of all sheets point into. */
export interface Lookups {
  sharedTexts: string[];
  numberFormats: string[];
}

export function cellOf(element: XmlElement, { sharedTexts, numberFormats }: Lookups): Cell {
  const inline = childOf(element, 'is');
  if (inline) return richTextOf(inline);

  const { t: type, s: style = '0' } = element.attributes;
  const value = childOf(element, 'v')?.text ?? '';
  if (type === 'str') return plainTextOf(value);
  // A program that writes formulas need not work them out.
  if (value === '') return childOf(element, 'f') ? { spoilt: 'formula' } : '';

  switch (type) {
    case 's':
      return sharedTexts[Number(value)] ?? refuseAsDamaged();
    case 'b':
      return value === '1' ? 'TRUE' : 'FALSE';
    case 'd':
      return { spoilt: 'date' };
    case 'e':
      return { spoilt: 'formula' };
    default:
      if (!Number.isFinite(Number(value))) refuseAsDamaged();
      return showNumber(Number(value), numberFormats[Number(style)]);
  }
}

function refuseAsDamaged(): never {
  throw new UnreadableFile({ code: 'damaged' });
}
