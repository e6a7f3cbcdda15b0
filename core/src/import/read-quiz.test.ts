import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { csv, zip } from '../../../test/support/spreadsheets';
import { questionContentSchema } from '../rows/question';
import { UnreadableFile } from '../spreadsheets/unreadable-file';
import { MAX_IMPORT_BYTES, readPastedQuiz, readQuizFile } from './read-quiz';

function outcomeOf(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof UnreadableFile) return { questions: [], problem: error.problem };
    throw error;
  }
}

describe.each([
  ['typed text', '"Light" things float. Which?\na) Iron\nb) Cork\nAns: b'],
  ['GIFT', 'Which?{~Iron =Cork}'],
  ['cells', 'Question\tA\tB\tAnswer\nWhich?\tIron\tCork\tB'],
])('%s is recognised', (_format, text) => {
  const reading = { questions: [{ options: ['Iron', 'Cork'], correctIndex: 1 }], skipped: [] };

  test('when pasted', () => {
    expect(readPastedQuiz(text)).toMatchObject(reading);
  });

  test('in a file saved on Windows', () => {
    expect(readQuizFile(csv(`\uFEFF${text.replaceAll('\n', '\r\n')}`))).toMatchObject(reading);
  });
});

test('a typed question on sets is not taken for GIFT', () => {
  const { questions } = readPastedQuiz('Which has a vowel?\na) {T}\nb) {E}');

  expect(questions).toMatchObject([{ options: ['{T}', '{E}'] }]);
});

test.each([
  ['a Word document', zip({ 'word/document.xml': '<document/>' }), 'wrongKind'],
  ['a PDF', csv('%PDF-1.7'), 'wrongKind'],
  ['a JPEG', Buffer.from('ffd8ffe0', 'hex'), 'wrongKind'],
  ['a WebP picture', csv('RIFF\0\0\0\0WEBP'), 'wrongKind'],
  ['a HEIC photo', csv('\0\0\0\x18ftypheic'), 'wrongKind'],
  ['an xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'oldOrLockedWorkbook'],
  ['Latin-1', Buffer.from('Café?\na) Yes\nb) No', 'latin1'), 'notUtf8'],
  ['a file past the limit', new Uint8Array(MAX_IMPORT_BYTES + 1), 'tooLarge'],
  ['a blank file', csv(' ', ''), 'empty'],
  ['a table with no header', csv('Which?,Iron,Cork,B'), 'missingColumns'],
  ['a table with two keys', csv('Question,A,B,Answer,Key', 'Which?,1,2,A,B'), 'repeatedColumn'],
])('%s is refused with its cause', (_what, file, code) => {
  expect(outcomeOf(() => readQuizFile(file)).problem).toMatchObject({ code });
});

describe('whatever is read can be saved', () => {
  const jumbleOf = (...units) => fc.string({ unit: fc.constantFrom(...units), size: 'medium' });

  test.each([
    ['any text', fc.string({ unit: 'binary', size: 'medium' })],
    [
      'jumbled questions',
      jumbleOf(
        '\n1. ',
        '\n2) ',
        '\na) ',
        '\nb) ',
        ' (c) ',
        '(क)',
        '\nAns: ',
        '\nAnswers\n',
        '1-b',
        'Why?',
        ...'ab*✅\n\t\0\uD83D',
      ),
    ],
    [
      'jumbled GIFT',
      jumbleOf('Why?{', '=a ', '~b ', '}\n\n', '::', '%50%', '[html]', '&#0;', ...'{}#\\<>T\n'),
    ],
    [
      'jumbled cells',
      jumbleOf('\nWhy?,a,b,', ...'aB3,,"{\n\0').map(
        (rows) => `Question,A,B,C,Answer,App data\n${rows}`,
      ),
    ],
  ])('from %s', (_what, texts) => {
    fc.assert(
      fc.property(texts, (text) => {
        const { questions } = outcomeOf(() => readPastedQuiz(text));

        const invalid = questions.filter(
          (question) =>
            !questionContentSchema.safeParse({
              ...question,
              correctIndex: question.correctIndex ?? 0,
            }).success,
        );
        expect(invalid).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });
});

// A reader whose time grew with the square of the length would run past the test's time limit.
describe('a long run of one thing does not hang', () => {
  const runOf = (unit) => unit.repeat(100_000 / unit.length);

  test.each([' ', '*a ', '(a) ', 'a) x b) ', '1-a ', '1', '_', 'word\n'])(
    'typed text: %j',
    (unit) => {
      const { questions } = readPastedQuiz(`1. Wet?\na) Yes\nb) No\n\n2. ${runOf(unit)}.`);

      expect(questions[0].stem).toBe('Wet?');
    },
  );

  test.each([' ', '{', '=', '\\', '<a', '::', '#'])('GIFT: %j', (unit) => {
    const { questions } = readPastedQuiz(`Wet?{T}\n\n[html]${runOf(unit)}{~${runOf(unit)}}`);

    expect(questions[0].stem).toBe('Wet?');
  });
});
