import fc from 'fast-check';
import { expect, test } from 'vitest';
import { csv, sheetXml, workbookParts, xlsx, zip } from '../../../test/support/spreadsheets';
import { rosterEntrySchema } from '../rows/enrollment';
import { UnreadableFile } from '../spreadsheets/unreadable-file';
import { MAX_IMPORT_BYTES } from './limits';
import { readRosterFile } from './roster-file';

function namesByGroup(file) {
  return readRosterFile(file).groups.map(({ name, roster }) => [
    name,
    roster.entries.map(({ rosterName }) => rosterName),
  ]);
}

test.each([
  [
    'a workbook',
    xlsx(['Register'], ['Roll No.', 'Name', 'Father Name'], ['7', 'Uma Nair', 'Hari']),
  ],
  ['semicolons', csv('\uFEFF"NAME";"ADDRESS";"ROLL"\r', '"Uma Nair";"2, Fort Road, Kochi";"7"\r')],
  ['names in two columns', csv('Surname,First name,Roll', 'Points,,', 'Nair,Uma,7')],
  ['no header', csv('7,Uma Nair,F,9000000000')],
  ['no header in a workbook', xlsx(['7', 'Uma Nair', 'Hari Nair'])],
  ['one column', csv('7. Uma Nair')],
  ['a name beside a surname', csv('Roll,Name,Surname', '7,Uma,Nair')],
])('a pupil is read from %s', (_form, file) => {
  expect(readRosterFile(file).groups).toMatchObject([
    { name: null, roster: { entries: [{ rosterName: 'Uma Nair', rollNumber: 7 }], problems: [] } },
  ]);
});

test('the year in a title is no roll number', () => {
  expect(namesByGroup(csv('Unit test 2027', '1. Uma', '2. Dev'))).toEqual([[null, ['Uma', 'Dev']]]);
});

test('each class and section is a group', () => {
  const file = csv('Class,Section,Roll,Name', 'VI,A,1,Uma', 'VI,B,1,Dev', 'vi,a,2,Uma');

  expect(namesByGroup(file)).toEqual([
    ['VI-A', ['Uma', 'Uma']],
    ['VI-B', ['Dev']],
  ]);
});

test('a class that is written once holds for the rows below', () => {
  const file = csv('Class,Name', '6,Uma', ',Dev', '7,Zoya');

  expect(namesByGroup(file)).toEqual([
    ['6', ['Uma', 'Dev']],
    ['7', ['Zoya']],
  ]);
});

test('each sheet with a header is a group', () => {
  const sheets = {
    Notes: sheetXml(['Checked by Hari']),
    Six: sheetXml(['Name'], ['Uma']),
    Seven: sheetXml(['Name'], ['Dev']),
  };

  expect(namesByGroup(zip(workbookParts(sheets)))).toEqual([
    ['Six', ['Uma']],
    ['Seven', ['Dev']],
  ]);
});

test('a problem gives the row with only its roll number and name', () => {
  const { groups } = readRosterFile(csv('Roll,Name,Caste', '1,Uma,PRIVATE', '', '1,Dev,PRIVATE'));

  expect(groups[0].roster.problems).toEqual([
    { kind: 'repeatedRollNumber', line: 4, text: '1 Dev' },
  ]);
});

test.each([
  ['a repeated row', ['Roll,Name,Mother', '1,Uma,PRIVATE', '1,Uma,PRIVATE']],
  ['a row with no name', ['Mother,Roll,Name', 'PRIVATE,1,Uma', 'PRIVATE,2,', 'PRIVATE']],
  ['a long number under Roll', ['Roll,Name', '999988887777,Uma']],
  ['a gap where there is no header', ['1,Uma,PRIVATE', '2,,PRIVATE']],
])('nothing else is kept from %s', (_what, lines) => {
  expect(JSON.stringify(readRosterFile(csv(...lines)))).not.toMatch(/PRIVATE|9999/);
});

test.each([
  ['wrongKind', csv('%PDF-1.7')],
  ['notUtf8', Buffer.from('Zoë', 'latin1')],
  ['tooLarge', new Uint8Array(MAX_IMPORT_BYTES + 1)],
  ['brokenQuotes', csv('Roll,Name', '1,"Uma', '2,Dev')],
  ['missingColumns', csv("Father's name,Ward", 'Hari,Uma')],
  ['missingColumns', csv('والد کا نام,Ward', 'Hari,Uma')],
  ['missingColumns', csv('ولدیت,Ward', 'Hari,Uma')],
  ['empty', csv('Roll,Name')],
  ['repeatedColumn', csv('Roll,Name,Roll,Name', '1,Asha,3,Ravi')],
])('a file is refused as %s', (code, file) => {
  expect(() => readRosterFile(file)).toThrow(code);
});

test('whatever is in a file, each entry can be saved as it is', () => {
  const unit = fc.constantFrom('Class,Roll,Name\n', 'Uma', 'VI', ...'07,,;"\t\n\n\0 ');

  function entriesIn(text) {
    try {
      return readRosterFile(csv(text)).groups.flatMap(({ roster }) => roster.entries);
    } catch (error) {
      if (error instanceof UnreadableFile) return [];
      throw error;
    }
  }

  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (text) => {
      const entries = entriesIn(text);

      expect(rosterEntrySchema.array().parse(entries)).toEqual(entries);
    }),
  );
});
