import { describe, expect, test } from 'vitest';
import { csv } from '../../../test/support/spreadsheets';
import { duplicateKey, readBankQuestions } from './bank-questions';
import { topicFinder } from './topic-finder';

const findTopic = topicFinder([
  { id: 'maths-4-fractions', name: 'Fractions', otherNames: [], grade: 4, subject: 'Mathematics' },
  { id: 'maths-6-fractions', name: 'Fractions', otherNames: [], grade: 6, subject: 'Mathematics' },
  { id: 'science-6-magnets', name: 'Magnets', otherNames: ['चुंबक'], grade: 6, subject: 'Science' },
]);

function read(changes) {
  const cells = {
    Topic: 'Magnets',
    Question: 'Which sticks?',
    A: 'Wood',
    B: 'Iron',
    Answer: 'B',
    ...changes,
  };
  const file = csv(
    Object.keys(cells).join(),
    Object.values(cells)
      .map((text) => `"${text}"`)
      .join(),
  );
  const [result] = readBankQuestions(file, findTopic);
  return result.value ?? result.problem;
}

test('a row with only what is required is a medium question in English', () => {
  expect(read({})).toEqual({
    topicId: 'science-6-magnets',
    stem: 'Which sticks?',
    options: ['Wood', 'Iron'],
    correctIndex: 1,
    difficulty: 'medium',
    language: 'en',
    solution: [],
    flashcard: null,
  });
});

test.each([
  [{ Topic: 'maths-4-fractions' }, { topicId: 'maths-4-fractions' }],
  [{ Topic: 'चुंबक' }, { topicId: 'science-6-magnets' }],
  [{ Topic: 'fractions', Class: 'VI', Subject: 'Maths' }, { topicId: 'maths-6-fractions' }],
  [{ Difficulty: 'HARD' }, { difficulty: 'hard' }],
  [{ Language: 'Hindi' }, { language: 'hi' }],
  [{ Language: 'kn-IN' }, { language: 'kn' }],
  [{ Solution: '1. Try each.\n\n2) Iron sticks.' }, { solution: ['Try each.', 'Iron sticks.'] }],
  [{ Solution: '12. That is 3 × 4.' }, { solution: ['12. That is 3 × 4.'] }],
  [
    { 'Flashcard front': 'Iron', 'Flashcard back': 'Magnetic' },
    { flashcard: { front: 'Iron', back: 'Magnetic' } },
  ],
])('%j is read as %j', (cells, fields) => {
  expect(read(cells)).toMatchObject(fields);
});

test.each([
  [
    { Topic: 'Fractions' },
    { code: 'ambiguousTopic', topicIds: ['maths-4-fractions', 'maths-6-fractions'] },
  ],
  [{ Grade: '9' }, { code: 'unknownTopic' }],
  [{ Grade: '11' }, { code: 'unknownGrade' }],
  [{ Question: '' }, { code: 'missing', column: 'Question' }],
  [{ Question: 'a\0b' }, { code: 'unstorableText', column: 'Question' }],
  [{ B: '' }, { code: 'missing', column: 'Option B' }],
  [{ D: 'Glass' }, { code: 'missing', column: 'Option C' }],
  [{ C: 'Glass', D: 'Cloth', E: 'Paper' }, { code: 'tooManyOptions' }],
  [{ C: 'Wood' }, { code: 'sameOptions' }],
  [{ C: '02-Jan' }, { code: 'date', column: 'Option C' }],
  [{ Answer: '' }, { code: 'missing', column: 'Answer' }],
  [{ Difficulty: 'tough' }, { code: 'unknownDifficulty' }],
  [{ Language: 'Mother tongue' }, { code: 'unknownLanguage' }],
  [{ Solution: 'a\n'.repeat(13) }, { code: 'tooMany', column: 'Solution', limit: 12 }],
  [{ 'Flashcard front': 'Iron' }, { code: 'missing', column: 'Flashcard back' }],
  [{ '': 'Glass' }, { code: 'widerThanHeader' }],
])('%j is skipped as %j', (cells, problem) => {
  expect(read(cells)).toMatchObject(problem);
});

test('text that is too long is not cut', () => {
  expect(read({ A: 'x'.repeat(301) })).toEqual({ code: 'tooLong', column: 'Option A', limit: 300 });
});

describe('the answer', () => {
  test.each(['B', 'b', '(b)', 'B.', 'Option B', 'option 2', 'Iron', 'IRON'])(
    '%s names the second option',
    (Answer) => {
      expect(read({ Answer })).toMatchObject({ correctIndex: 1 });
    },
  );

  test.each(['C', 'A, B', 'Steel', '0', '1'])('%s is not guessed at', (Answer) => {
    expect(read({ Answer })).toEqual({ code: 'unknownAnswer', value: Answer });
  });

  test.each([
    { A: 'B', B: 'AB', Answer: 'B' },
    { A: '2', B: '3', Answer: '2' },
    { A: 'An', B: 'The', C: 'A', D: 'No article', Answer: 'a' },
    { A: 'CO', B: 'Co', Answer: 'co' },
  ])('is refused when it could mean either option of %j', (cells) => {
    expect(read(cells)).toMatchObject({ code: 'ambiguousAnswer' });
  });

  test('may be a number when the options are numbered', () => {
    const file = csv(
      'Topic,Question,Option 1,Option 2,Answer',
      'Magnets,Which sticks?,Wood,Iron,2',
    );

    expect([...readBankQuestions(file, findTopic)]).toMatchObject([{ value: { correctIndex: 1 } }]);
  });
});

test('the order of options does not make another question', () => {
  expect(duplicateKey(read({ A: 'Iron', B: 'Wood' }))).toBe(duplicateKey(read({})));
});

test('other options make another question', () => {
  expect(duplicateKey(read({ A: 'Glass' }))).not.toBe(duplicateKey(read({})));
});
