import { NO_DETAILS } from '@clicker/core/rows/question-details';
import { expect, test } from 'vitest';
import { finishedQuestionSchema, questionFormOf, reworded } from './question-form';

const question = {
  ...NO_DETAILS,
  id: 'q',
  stem: 'What is 7 × 8?',
  options: ['54', '56'],
  correctIndex: 1,
  topicId: 'tables',
  solution: ['7 × 4 = 28', '28 × 2 = 56'],
  flashcard: { front: '7 × 8', back: '56' },
  youtubeId: 'abcdefghijk',
};
const fromBank = questionFormOf('q', { ...question, bankId: 'tables.1' });

test('opening and saving changes nothing', () => {
  expect(finishedQuestionSchema.parse(questionFormOf('q', question))).toEqual(question);
});

test("a reworded question loses the bank's solution", () => {
  expect(reworded(fromBank, { stem: 'What is 6 × 9?' }).solution).toBe('');
});

test("a reworded question keeps the teacher's own solution", () => {
  expect(reworded(questionFormOf('q', question), { stem: 'Find 7 × 8.' }).solution).toContain('56');
});

test('a reworded question keeps its flashcard, which stands by itself', () => {
  expect(reworded(fromBank, { stem: 'What is 6 × 9?' }).flashcard).toEqual(question.flashcard);
});

test('half a flashcard is refused', () => {
  const { error } = finishedQuestionSchema.safeParse({
    ...fromBank,
    flashcard: { front: '7 × 8', back: ' ' },
  });

  expect(error.issues).toMatchObject([{ path: ['flashcard', 'back'] }]);
});
