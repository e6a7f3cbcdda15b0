import { format, isDateFormat, isValidFormat } from 'numfmt';
import type { Cell } from '../raw-row';
import { listIn } from './xml';

const GENERAL = 'General';
const ANY_DATE = 'yyyy-mm-dd';

/** Excel's own limits. */
const MAX_FORMAT_LENGTH = 255;
const SIGNIFICANT_DIGITS = 15;

/** Formats that a workbook names by number, without spelling them out. */
const BUILT_IN: Partial<Record<number, string>> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  37: '#,##0 ;(#,##0)',
  38: '#,##0 ;(#,##0)',
  39: '#,##0.00;(#,##0.00)',
  40: '#,##0.00;(#,##0.00)',
  48: '##0.0E+0',
};

const BUILT_IN_DATES = [
  { from: 14, to: 22 },
  { from: 27, to: 36 },
  { from: 45, to: 47 },
  { from: 50, to: 58 },
  { from: 71, to: 81 },
];

/** The number format of each of a workbook's cell styles. */
export function readNumberFormats(stylesXml: string): string[] {
  const spelledOut = new Map<number, string>();
  for (const { attributes } of listIn(stylesXml, 'numFmts')) {
    const { numFmtId, formatCode = GENERAL } = attributes;
    if (formatCode.length <= MAX_FORMAT_LENGTH && isValidFormat(formatCode)) {
      spelledOut.set(Number(numFmtId), formatCode);
    }
  }

  return listIn(stylesXml, 'cellXfs').map(({ attributes }) => {
    const id = Number(attributes.numFmtId);
    return spelledOut.get(id) ?? builtInFormat(id);
  });
}

function builtInFormat(id: number): string {
  const isDate = BUILT_IN_DATES.some(({ from, to }) => id >= from && id <= to);
  return isDate ? ANY_DATE : (BUILT_IN[id] ?? GENERAL);
}

/** A workbook stores 0.5 whether the person typed 0.5, 1/2 or 50%. Only the format tells which. */
export function showNumber(value: number, numberFormat = GENERAL): Cell {
  if (isDateFormat(numberFormat)) return { spoilt: 'date' };

  // With no format, how many digits Excel shows depends on the column's width. These are all of them.
  const digits = String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  if (numberFormat === GENERAL && !digits.includes('e')) return digits;
  return format(numberFormat, value).trim().replace(/\s+/g, ' ');
}
