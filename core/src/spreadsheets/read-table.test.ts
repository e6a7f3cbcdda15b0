import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import {
  csv,
  sheetXml,
  STYLES,
  workbookParts,
  xlsx,
  zip,
} from '../../../test/support/spreadsheets';
import { MAX_XLSX_BYTES, MAX_XLSX_INFLATED_BYTES, MAX_XLSX_ROWS } from './limits';
import { readTable } from './read-table';
import { UnreadableFile } from './unreadable-file';

const COLUMNS = [
  { title: 'Name', heading: /^name$/, required: true },
  { title: 'Mark', heading: /^marks?$/, required: true },
  { title: 'Note', heading: /^note$/ },
];

const HEADER = ['Name', 'Mark'];

const rowsOf = (file) => [...readTable(file, COLUMNS).rows];
const cellsOf = (file) => rowsOf(file).map(({ cells }) => cells);

function outcomeOf(file) {
  try {
    rowsOf(file);
    return { code: 'read' };
  } catch (error) {
    if (error instanceof UnreadableFile) return error.problem;
    throw error;
  }
}

describe('CSV', () => {
  test.each([
    ['commas', 'Name,Mark\nAsha,0'],
    ['semicolons', 'Name;Mark\nAsha;0'],
    ['tabs', 'Name\tMark\nAsha\t0'],
    ['quoted cells between semicolons', '"Name";"Mark"\n"Asha";"0"'],
    ['a byte-order mark', '\uFEFF"Name",Mark\nAsha,0'],
    ['CRLF', 'Name,Mark\r\nAsha,"0"\r\n'],
    ['CR', 'Name,Mark\rAsha,"0"\r'],
    ['a sep= line', 'sep=;\nName;Mark\nAsha;0'],
    ['title rows', 'Class 6, term 1, marks\n\nName;Mark\nAsha;0'],
    ['empty rows', 'Name,Mark\n\n,\nAsha,0\n\n'],
    ['headings in another case', 'NAME,marks *\nAsha,0'],
    ['columns in another order', 'No.,Mark,Name\n1,0,Asha'],
    ['a column of numbers headed Name #', 'Name #,Name,Mark\n1,Asha,0'],
    ['spaces around cells', 'Name , Mark\n Asha , 0'],
  ])('a file with %s reads the same', (_form, text) => {
    expect(cellsOf(csv(text))).toEqual([{ Name: 'Asha', Mark: '0' }]);
  });

  test('rows are numbered as a spreadsheet shows them', () => {
    const file = csv('sep=,', 'Name,Mark', '"Asha\nRao",1', '', 'Imran,2');

    expect(rowsOf(file).map(({ number }) => number)).toEqual([2, 4]);
  });

  test.each([
    ['02-Jan', 'date'],
    ['Mar-40', 'date'],
    ['#NAME?', 'formula'],
  ])('%s is what Excel made of something else', (text, spoilt) => {
    const [row] = rowsOf(csv('Name,Mark', `Asha,${text}`));

    expect(row.spoiltCells).toEqual([{ column: 'Mark', spoilt }]);
  });

  test('a comma outside quotes is noticed', () => {
    expect(rowsOf(csv('Name,Mark', 'Rao, Asha,1'))).toMatchObject([{ cellsPastHeader: ['1'] }]);
  });

  test('the first rows come before the rest of the file is read', () => {
    const bytes = csv('Name,Mark', 'Asha,1\n'.repeat(200_000));
    let furthest = 0;
    function slice(start, end) {
      furthest = Math.max(furthest, end);
      return bytes.slice(start, end);
    }

    readTable({ length: bytes.length, slice }, COLUMNS).rows[Symbol.iterator]().next();

    expect(furthest).toBeLessThan(bytes.length / 10);
  });

  test('a row is the same wherever the end of a piece cuts it', () => {
    for (let padding = 65_470; padding < 65_530; padding++) {
      const file = csv(
        `Name,Mark\r\n${'x'.repeat(padding)},1\r\n"आशा ""A""\r\nराव","2"\r\nImran,3`,
      );

      expect(rowsOf(file).slice(1)).toMatchObject([
        { number: 3, cells: { Name: 'आशा "A"\nराव', Mark: '2' } },
        { number: 4, cells: { Name: 'Imran', Mark: '3' } },
      ]);
    }
  });

  test('any text that is written reads back', () => {
    const text = fc
      .string({ unit: fc.constantFrom(...'a0 ,;|\t\n"é😀') })
      .map((inner) => `<${inner}>`);
    const rows = fc.array(fc.record({ Name: text, Mark: text }), { minLength: 1 });

    fc.assert(
      fc.property(rows, fc.constantFrom(...',;|\t'), (written, delimiter) => {
        expect(cellsOf(csv(Papa.unparse(written, { delimiter })))).toEqual(written);
      }),
    );
  });
});

describe('xlsx', () => {
  const number = (value, style) => `<c s="${STYLES[style]}"><v>${value}</v></c>`;
  const shifted = (base, shift, text) =>
    `<c t="inlineStr"><is><r><t>${base}</t></r><r><rPr><vertAlign val="${shift}"/></rPr><t>${text}</t></r></is></c>`;

  test.each([
    ['0', number(0, 'general')],
    ['0.3', number('0.30000000000000004', 'general')],
    ['123456789012', number(123456789012, 'general')],
    ['50%', number(0.5, 'percent')],
    ['1/2', number(0.5, 'fraction')],
    ['₹1,250.00', number(1250, 'rupees')],
    ['TRUE', '<c t="b"><v>1</v></c>'],
    ['4', '<c><f>2+2</f><v>4</v></c>'],
    ['a < b\nb < c', 'a &lt; b_x000D_\nb &lt; c'],
    ['10⁻²', shifted('10', 'superscript', '-2')],
    ['2^(n)', shifted('2', 'superscript', 'n')],
    ['4th', shifted('4', 'superscript', 'th')],
    ['CO₂', shifted('CO', 'subscript', '2')],
  ])('%j stays as the person saw it', (seen, cell) => {
    expect(cellsOf(xlsx(HEADER, ['Asha', cell]))).toEqual([{ Name: 'Asha', Mark: seen }]);
  });

  test.each([
    ['date', number(45659, 'date')],
    ['date', number(45659, 'ownDate')],
    ['formula', '<c t="e"><v>#DIV/0!</v></c>'],
    ['formula', '<c><f>2+2</f></c>'],
  ])('a spoilt cell is named as a %s', (spoilt, cell) => {
    const [row] = rowsOf(xlsx(HEADER, ['Asha', cell]));

    expect(row.spoiltCells).toEqual([{ column: 'Mark', spoilt }]);
  });

  test('cells are placed by their addresses', () => {
    const Marks = `<x:worksheet><x:sheetData>
      <x:row r="3"><x:c r="B3" t="s"><x:v>0</x:v></x:c><x:c r="AA3" t="s"><x:v>1</x:v></x:c></x:row>
      <x:row r="9"><x:c r="AA9"><x:v>7</x:v></x:c></x:row>
    </x:sheetData></x:worksheet>`;
    const file = zip(workbookParts({ Marks }, '<si><t>Name</t></si><si><t>Mark</t></si>'));

    expect(rowsOf(file)).toMatchObject([{ number: 9, cells: { Mark: '7' } }]);
  });

  test('the table is on the one visible sheet that has its headings', () => {
    const sheets = {
      Help: sheetXml(['Fill in the next sheet']),
      Hidden: sheetXml(HEADER, ['Imran', '2']),
      Marks: sheetXml(HEADER, ['Asha', '1']),
    };

    expect(cellsOf(zip(workbookParts(sheets)))).toEqual([{ Name: 'Asha', Mark: '1' }]);
  });

  test('a second sheet with the headings is not passed over in silence', () => {
    const file = zip(workbookParts({ One: sheetXml(HEADER), Two: sheetXml(HEADER) }));

    expect(outcomeOf(file)).toEqual({ code: 'severalSheets', sheets: ['One', 'Two'] });
  });

  test.each([
    ['bytes', () => Buffer.concat([xlsx(HEADER)], MAX_XLSX_BYTES + 1)],
    ['bytes once inflated', () => xlsx([' '.repeat(MAX_XLSX_INFLATED_BYTES)])],
    [
      'rows',
      () =>
        zip(
          workbookParts({
            One: `<a>${'<row><c><v>1</v></c></row>'.repeat(MAX_XLSX_ROWS + 1)}</a>`,
          }),
        ),
    ],
    ['columns', () => xlsx(['<c r="XFD1"><v>1</v></c>'])],
    ['levels of XML', () => zip(workbookParts({ One: '<a>'.repeat(100) }))],
  ])('a workbook of too many %s is refused', (_what, make) => {
    expect(outcomeOf(make())).toEqual({ code: 'tooLarge' });
  });
});

test.each([
  ['nothing', csv(), { code: 'empty' }],
  ['a PDF', csv('%PDF-1.7'), { code: 'wrongKind' }],
  ['a Word document', zip({ 'word/document.xml': '<document/>' }), { code: 'wrongKind' }],
  ['an xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), { code: 'oldOrLockedWorkbook' }],
  ['half a workbook', xlsx(HEADER).slice(0, 400), { code: 'damaged' }],
  ['Latin-1', Buffer.from('Name,Mark\nZoë,1', 'latin1'), { code: 'notUtf8' }],
  ['UTF-16', Buffer.from('\uFEFFName,Mark', 'utf16le'), { code: 'notUtf8' }],
  ['a missing column', csv('Name;Score'), { code: 'missingColumns', columns: ['Mark'] }],
  ['a repeated column', csv('Name,Mark,Marks'), { code: 'repeatedColumn', column: 'Mark' }],
  ['an open quote', csv('Name,Mark', '"Asha,1', 'Imran,2'), { code: 'brokenQuotes', rowNumber: 2 }],
  ['an endless row', csv('Name,Mark', 'x'.repeat(200_000)), { code: 'rowTooLong', rowNumber: 2 }],
])('%s is refused with its cause', (_what, file, problem) => {
  expect(outcomeOf(file)).toEqual(problem);
});

describe('no input crashes or hangs the reader', () => {
  const parts = workbookParts({
    One: sheetXml(HEADER, ['Asha', '<c r="B2" s="4"><v>0.5</v></c>']),
  });
  const workbook = zip(parts);
  const textOf = (...units) => fc.string({ unit: fc.constantFrom(...units), size: 'medium' });

  function withEditedXml([path, place, cut, added]) {
    const xml = parts[path];
    const at = place % xml.length;
    return zip({ ...parts, [path]: xml.slice(0, at) + added + xml.slice(at + cut) });
  }

  function withFormat([format, value]) {
    const styles = parts['xl/styles.xml'].replace('&quot;₹&quot;#,##0.00', () => format);
    return zip({
      ...parts,
      'xl/styles.xml': styles,
      'xl/One.xml': parts['xl/One.xml'].replace('0.5', value),
    });
  }

  test.each([
    ['any bytes', fc.uint8Array({ size: 'medium' })],
    ['jumbled CSV', textOf('Name,Mark\n', 'sep=', ...',;"\r\n\0\uFEFF a').map((text) => csv(text))],
    [
      'a changed byte in a workbook',
      fc
        .tuple(fc.nat(workbook.length - 1), fc.nat(255))
        .map(([at, byte]) => workbook.with(at, byte)),
    ],
    [
      'edited XML',
      fc
        .tuple(fc.constantFrom(...Object.keys(parts)), fc.nat(), fc.nat(5), fc.string())
        .map(withEditedXml),
    ],
    [
      'any number in any format',
      fc.tuple(textOf(...'0#?/.,%;E+[]<@ _*'), fc.double()).map(withFormat),
    ],
  ])('%s', (_what, files) => {
    fc.assert(
      fc.property(files, (file) => {
        expect(outcomeOf(file)).toHaveProperty('code');
      }),
      { numRuns: 500 },
    );
  });
});
