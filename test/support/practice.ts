import { randomUUID } from 'node:crypto';
import { drawQuestions } from '@clicker/content/bank';
import { practiceWorkOf } from '@clicker/core/practice/practice-work';
import { certificateId } from '@clicker/core/rows/certificate';
import { flashcardId } from '@clicker/core/rows/flashcard';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import { answerAt } from '@clicker/phone/src/features/attempts/attempts';
import { MATHS_6, SEQUENCES } from './homework';
import { newRow } from './rows';

export function bankQuestions(topicId, count) {
  const wanted = { topicIds: [topicId], language: 'en', difficulty: null, count };
  const drawn = drawQuestions(wanted, [], Math.random);
  return drawn.map((question) => ({ ...NO_DETAILS, ...question, id: randomUUID() }));
}

/** `marks` has a 1 for each right answer and a 0 for each wrong one. */
export function aPracticeSheet(
  student,
  { marks = '1', topicId = SEQUENCES, at = Date.now() } = {},
) {
  const questions = bankQuestions(topicId, marks.length);
  const answers = questions.map(({ id, correctIndex, options }, index) =>
    answerAt(at, id, marks[index] === '1' ? correctIndex : (correctIndex + 1) % options.length),
  );
  const sheet = { studentId: student.id, kind: 'round', title: 'Practice', submittedAt: at };
  return { ...newRow(), ...MATHS_6, ...sheet, ...practiceWorkOf(answers, questions) };
}

export function aFlashcard({ id: studentId }) {
  const sides = { front: '7 × 8', back: '56' };
  const schedule = { stability: 2.3, difficulty: 2.1, reviewedAt: 1, dueAt: 2 };
  return { ...newRow(), id: flashcardId(studentId, sides), studentId, ...sides, ...schedule };
}

export function aCertificate({ id: studentId }) {
  const id = certificateId(studentId, MATHS_6);
  return { ...newRow(), ...MATHS_6, id, studentId, subjectName: 'Mathematics', issuedAt: 1 };
}
