import fc from 'fast-check';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readQuizFile } from '../import/read-quiz';
import { text } from '../rows/fields';
import { DIFFICULTIES, NO_DETAILS } from '../rows/question-details';
import { quizCsv } from './quiz-csv';

const question = {
  ...NO_DETAILS,
  stem: 'Which floats?',
  options: ['Iron', 'Cork'],
  correctIndex: 1,
};

const heading = { title: 'Unit 1: "Floating"', exam: { durationMin: 20, marks: 25 } };

const importedFrom = (csv) => readQuizFile(strToU8(csv)).questions;

test('the file starts with the mark that tells Excel it is UTF-8', () => {
  expect([...strToU8(quizCsv(heading, [question])).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['=1+1', '+91', '-x', '@home', '1/2'])('%s stays text in a spreadsheet', (stem) => {
  const [, [cell]] = Papa.parse(quizCsv(heading, [{ ...question, stem }])).data;

  expect(cell).toBe(`'${stem}`);
});

test("a row that is edited in a spreadsheet is no longer the bank's question", () => {
  const mistakes = [{ option: 0, id: 'ships', text: 'Ships are hollow.' }];
  const csv = quizCsv(heading, [
    { ...question, topicId: 'floating', bankId: 'floating-1', mistakes },
  ]);

  const imported = importedFrom(csv.replace('Iron', 'Gold'));

  expect(imported).toMatchObject([{ topicId: 'floating', bankId: null, mistakes: [] }]);
});

test('an exam comes back with its title, duration and marks', () => {
  expect(readQuizFile(strToU8(quizCsv(heading, [question]))).heading).toEqual(heading);
});

test('export then import changes nothing', () => {
  const awkward = [
    'Option B',
    '(B)',
    '1. ',
    '02-Jan',
    '#N/A',
    '1/2',
    '_x000D_',
    '_x0041',
    'Text of the question',
    'Question',
    ...'ABab12=+-@\'",;|\t\r\n \uFEFF',
  ];
  const anyText = fc
    .oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...awkward), maxLength: 4 }),
    )
    .map((typed) => text(100).safeParse(typed).data)
    .filter((typed) => typed !== undefined);
  const anyQuestion = fc.array(anyText, { minLength: 2, maxLength: 4 }).chain((options) =>
    fc.record({
      stem: anyText,
      options: fc.constant(options),
      correctIndex: fc.nat(options.length - 1),
      chapterName: fc.option(anyText),
      topicName: fc.option(anyText),
      topicId: fc.option(anyText),
      bankId: fc.option(anyText),
      difficulty: fc.constantFrom(null, ...DIFFICULTIES),
      language: fc.constantFrom(null, 'en', 'kok', 'kn-IN', 'zh-Hant-TW'),
      solution: fc.array(anyText, { maxLength: 12 }),
      mistakes: fc.array(fc.record({ option: fc.nat(1), id: anyText, text: anyText }), {
        maxLength: 3,
      }),
      flashcard: fc.option(fc.record({ front: anyText, back: anyText })),
      figure: fc.constantFrom(null, {
        height: 80,
        shapes: [{ kind: 'circle', centre: [40, 40], radius: 9.5 }],
      }),
      youtubeId: fc.option(fc.stringMatching(/^[\w-]{11}$/)),
      pictureId: fc.constant(null),
    }),
  );

  fc.assert(
    fc.property(fc.array(anyQuestion, { maxLength: 5 }), (questions) => {
      const imported = importedFrom(quizCsv(heading, questions));

      expect(imported.map(({ place, ...read }) => ({ ...NO_DETAILS, ...read }))).toEqual(questions);
    }),
    { numRuns: 300 },
  );
});
