import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rosterEntrySchema } from '../rows/enrollment';
import { MAX_NAME_LENGTH } from '../rows/fields';
import { MAX_ROSTER_TEXT_LENGTH, readRoster } from './pasted-roster';

const pupil = (rollNumber, rosterName) => ({ rollNumber, rosterName });
const only = (...entries) => ({ entries, problems: [], skipped: [] });

describe('a typed list', () => {
  test.each([
    '7. Asha',
    '7.Asha',
    '7) Asha',
    '(7) Asha',
    '7 - Asha',
    '7 – Asha',
    '7: Asha',
    '7 Asha',
    '#7 Asha',
    '007 Asha',
    '7\tAsha',
    '7.\tAsha',
    '7, Asha',
    '7;Asha',
    '| 7 | Asha |',
    '• 7. Asha',
    'Roll No. 7 - Asha',
    '७. Asha',
    '೭) Asha',
    '٧- Asha',
    '７．Asha',
    'Asha - 7',
    'Asha (7)',
    'Asha, 7',
    '7. Asha,',
    '7. *Asha*',
  ])('%j is Asha, roll 7', (text) => {
    expect(readRoster(text)).toEqual(only(pupil(7, 'Asha')));
  });

  test.each(['Asha', '• Asha', '- Asha', '* Asha', '•\tAsha', '  Asha\u00A0', '"Asha"'])(
    '%j is Asha, with no roll',
    (text) => {
      expect(readRoster(text)).toEqual(only(pupil(null, 'Asha')));
    },
  );

  test.each([
    'K. S. Manjunath',
    'Manjunath K.',
    "Anne-Marie D'Souza",
    'Pooja (B)',
    '"Bunty" Sharma',
    'क्षितिज',
    'ಲಕ್ಷ್ಮಿ',
    'علی\u200Cرضا',
    'അര്\u200Dജുന്\u200D',
    '李明',
  ])('the name %s is kept as written', (name) => {
    expect(readRoster(`1. ${name}\n${name}`)).toEqual(only(pupil(1, name), pupil(null, name)));
  });

  test('a number that tells namesakes apart stays in a numbered name', () => {
    expect(readRoster('7. Pooja 2')).toEqual(only(pupil(7, 'Pooja 2')));
  });

  test('invisible marks are dropped', () => {
    expect(readRoster('\uFEFF\u200F١. \u202Bعمران\u202C')).toEqual(only(pupil(1, 'عمران')));
  });

  test.each(['\r\n', '\r', '\n\n \n', '\n\t\t\n', '\n,,\n', '\u2028'])('%j ends a line', (end) => {
    expect(readRoster(`1. Asha${end}2. Ravi${end}`)).toEqual(
      only(pupil(1, 'Asha'), pupil(2, 'Ravi')),
    );
  });

  test('namesakes are two pupils', () => {
    expect(readRoster('Pooja\nPooja')).toEqual(only(pupil(null, 'Pooja'), pupil(null, 'Pooja')));
  });

  test('a single line of names is a list', () => {
    expect(readRoster('Asha, "Rao, Anita",')).toEqual(
      only(pupil(null, 'Asha'), pupil(null, 'Rao, Anita')),
    );
  });

  test('a single line of numbered names is a list', () => {
    expect(readRoster('1.Asha, 2.Ravi')).toEqual(only(pupil(1, 'Asha'), pupil(2, 'Ravi')));
  });

  test.each(['9876543210', '- +91 98765 43210', '(1/4/15)', '<asha7@example.org>'])(
    '%s after a name is not kept',
    (detail) => {
      expect(readRoster(`7. Asha ${detail}`)).toEqual(only(pupil(7, 'Asha')));
    },
  );
});

describe('columns from a spreadsheet', () => {
  test.each([
    ['the roll last', 'Asha Rao\t7'],
    ['extra columns', '7\tAsha Rao\tRamesh Rao\t9876543210\t01/04/2015'],
    ['codes before the name', '7\t6B\tF\tADM2041\tAsha Rao'],
    ['a serial number beside the roll', 'S.No\tRoll No.\tName\n1\t7\tAsha Rao'],
    ['only a serial number', 'Sl. No.\tName of the Student\tAge\n7\tAsha Rao\t11'],
    ['the father first', "Father's Name,Student's Name,Roll #\nRamesh Rao,Asha Rao,7"],
    ['a name in two parts', 'Last Name;First Name;Roll\nRao;Asha;7'],
    ['Hindi headings', 'क्र.सं.\tपिता का नाम\tछात्र का नाम\tरोल नंबर\n1\tRamesh\tAsha Rao\t७'],
    ['quoted cells', '"Roll","Name"\n"7","Asha Rao"'],
    ['a cell of two lines', 'Roll\tName\tAddress\n7\tAsha Rao\t"4, Temple Road\nHosur"'],
    ['a decimal roll', 'Roll\tName\n7.0\tAsha Rao'],
    ['the surname twice', 'Roll,Name,Last Name\n7,Asha Rao,Rao'],
  ])('a table with %s gives Asha Rao, roll 7', (_, text) => {
    expect(readRoster(text)).toMatchObject({ entries: [pupil(7, 'Asha Rao')], problems: [] });
  });

  test('a number under another heading is not a roll', () => {
    expect(readRoster('Name\tAge\nAsha\t11').entries).toEqual([pupil(null, 'Asha')]);
  });

  test('a parent never stands in for a missing name', () => {
    const roster = readRoster('Roll\tName\tFather\n7\t\tRamesh');

    expect(roster).toMatchObject({ entries: [], problems: [{ kind: 'missingName' }] });
  });

  test('a line typed below a table is read', () => {
    const { entries } = readRoster('Roll\tName\n1\tAsha\n2. Ravi');

    expect(entries).toEqual([pupil(1, 'Asha'), pupil(2, 'Ravi')]);
  });

  test('pupils above the header of a second page are kept', () => {
    const { entries } = readRoster('1\tAsha\n2\tRavi\nRoll\tName\n3\tImran');

    expect(entries).toEqual([pupil(1, 'Asha'), pupil(2, 'Ravi'), pupil(3, 'Imran')]);
  });
});

describe('lines that are left out', () => {
  test.each(['Class 6', '6B', '6th A', 'कक्षा ६', 'Name', 'Red house:', 'Total: 55', '-----'])(
    '%j is not a pupil',
    (caption) => {
      const roster = readRoster(`${caption}\nAsha`);

      expect(roster).toEqual({ entries: [pupil(null, 'Asha')], problems: [], skipped: [caption] });
    },
  );

  test.each(['GHPS Hosur 2026-27', 'Número\tNombre'])(
    '%j above a numbered list is a title',
    (title) => {
      expect(readRoster(`${title}\n1\tAsha\n2\tRavi`).skipped).toEqual([title]);
    },
  );

  test('a line above a header row is a title', () => {
    expect(readRoster('Hosur 2026\nRoll\tName\n1\tAsha').skipped).toEqual([
      'Hosur 2026',
      'Roll\tName',
    ]);
  });

  test('names above one numbered line are not a title', () => {
    expect(readRoster('Asha\n7. Ravi')).toEqual(only(pupil(null, 'Asha'), pupil(7, 'Ravi')));
  });

  test('a numbered line counts once', () => {
    const roster = readRoster('1. Asha\n1) ASHA');

    expect(roster).toEqual({ entries: [pupil(1, 'Asha')], problems: [], skipped: ['1) ASHA'] });
  });
});

describe('problems', () => {
  test.each([
    ['repeatedRollNumber', '1. Ravi'],
    ['missingName', '2.'],
    ['nameTooLong', 'a'.repeat(MAX_NAME_LENGTH + 1)],
    ['badRollNumber', '0. Ravi'],
    ['badRollNumber', '1000000. Ravi'],
    ['unclearColumns', '2\t23\tRavi'],
    ['unclearColumns', '2 23 Ravi'],
    ['unclearColumns', '2\t\tRamesh'],
    ['unclearColumns', 'Rao, Anita'],
  ])('%s is reported for %j', (kind, text) => {
    expect(readRoster(`1. Asha\n\n${text}`)).toEqual({
      entries: [pupil(1, 'Asha')],
      problems: [{ kind, line: 3, text }],
      skipped: [],
    });
  });

  test('a roll with letters in it is reported', () => {
    expect(readRoster('Roll\tName\n6A01\tAsha').problems).toMatchObject([
      { kind: 'badRollNumber' },
    ]);
  });

  test('line numbers count the lines inside a quoted cell', () => {
    expect(readRoster('1\tAsha\t"Temple Road\nHosur"\n2').problems).toMatchObject([{ line: 3 }]);
  });

  test('too much text is refused whole', () => {
    const roster = readRoster('Asha\n'.padEnd(MAX_ROSTER_TEXT_LENGTH + 1));

    expect(roster).toMatchObject({ entries: [], problems: [{ kind: 'tooMuchText' }] });
  });
});

test('a list in any mix of styles is read back', () => {
  const styles = fc.constantFrom(
    (roll, name) => `${roll}. ${name}`,
    (roll, name) => `(${roll}) ${name}`,
    (roll, name) => `${roll},"${name}"`,
    (roll, name) => `${name}\t${roll}\t9876543210`,
  );
  const line = fc.record({
    roll: fc.integer({ min: 1, max: 999 }),
    name: fc.constantFrom('Asha', 'K. S. Manjunath', 'पूजा कुमारी', 'ಲಕ್ಷ್ಮಿ', 'عمران'),
    numberingSystem: fc.constantFrom('latn', 'deva', 'knda', 'arab', 'arabext', 'beng'),
    style: styles,
  });
  const write = ({ roll, name, numberingSystem, style }) =>
    style(roll.toLocaleString('en', { numberingSystem }), name);

  fc.assert(
    fc.property(fc.uniqueArray(line, { selector: ({ roll }) => roll }), (lines) => {
      const roster = readRoster(lines.map(write).join('\n'));

      expect(roster).toEqual(only(...lines.map(({ roll, name }) => pupil(roll, name))));
    }),
  );
});

test('whatever is pasted, each entry can be saved as it is', () => {
  const unit = fc.oneof(
    fc.constantFrom(
      '\n',
      '\t',
      ',',
      '"',
      ' ',
      '.',
      '1',
      '०',
      'Asha',
      'Name',
      'Roll',
      '\0',
      '\uD83D',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );

  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (text) => {
      const { entries } = readRoster(text);

      expect(rosterEntrySchema.array().parse(entries)).toEqual(entries);
    }),
    { numRuns: 500 },
  );
});

test('two lists side by side are reported', () => {
  expect(readRoster('Roll,Name,Roll,Name\n1,Asha,3,Ravi')).toMatchObject({
    entries: [],
    problems: [{ kind: 'unclearColumns', line: 2 }],
  });
});
