import { randomUUID } from 'node:crypto';
import { drawQuestions } from '@clicker/content/bank';
import { DAY } from '@clicker/core/durations';
import { practiceWorkOf } from '@clicker/core/practice/practice-work';
import { certificateId } from '@clicker/core/rows/certificate';
import { flashcardId } from '@clicker/core/rows/flashcard';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import { classSheetId } from '@clicker/core/rows/sheet';
import {
  answerAt,
  handIn,
  readAttempt,
  saveChoice,
} from '@clicker/phone/src/features/attempts/attempts';
import { beginWork } from '@clicker/phone/src/features/homework/whole-work';
import { anAskedQuestion, newRow, several } from './rows';

const MATHS_6 = { board: 'CBSE', grade: 6, subject: 'Mathematics' };

/** A topic of "Patterns in Mathematics". */
export const SEQUENCES = 'maths-6-number-sequences';

/** Ten questions, due tomorrow. The second option of each is correct. */
export function anAssignment(schoolClass, changes = {}) {
  return {
    ...newRow(),
    classId: schoolClass.id,
    teacherId: schoolClass.teacherId,
    quizId: null,
    title: 'Tables at home',
    durationMin: null,
    marks: null,
    personalised: false,
    questions: several(10, anAskedQuestion),
    assignedAt: Date.now(),
    dueAt: Date.now() + DAY,
    withdrawnAt: null,
    ...changes,
  };
}

function aPart({ id: assignmentId, classId }, { id: enrollmentId }) {
  const id = classSheetId(assignmentId, enrollmentId);
  return { ...newRow(), id, assignmentId, classId, enrollmentId };
}

export function anItem(assignment, enrollment) {
  return { ...aPart(assignment, enrollment), questions: several(2, anAskedQuestion) };
}

export function aStart(assignment, enrollment) {
  return { ...aPart(assignment, enrollment), startedAt: Date.now() };
}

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

/** Does an assignment through the app's own writes, and gets the first `right` questions right. */
export async function doHomework({ store }, assignment, right = Infinity) {
  const attemptId = await beginWork(store, assignment.id);
  const { questions } = await store.read((db) => readAttempt(db, attemptId));
  for (const [index, { id: questionId }] of questions.entries()) {
    await saveChoice(store, { attemptId, questionId, choice: index < right ? 1 : 0 });
  }
  await handIn(store, attemptId);
}
