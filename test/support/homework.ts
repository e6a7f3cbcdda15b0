import { DAY } from '@clicker/core/durations';
import { classSheetId } from '@clicker/core/rows/sheet';
import { handIn, readAttempt, saveChoice } from '@clicker/phone/src/features/attempts/attempts';
import { beginWork } from '@clicker/phone/src/features/homework/whole-work';
import { anAskedQuestion, newRow, several } from './rows';

export const MATHS_6 = { board: 'CBSE', grade: 6, subject: 'Mathematics' };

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

/** Does an assignment through the app's own writes, and gets the first `right` questions right. */
export async function doHomework({ store }, assignment, right = Infinity) {
  const attemptId = await beginWork(store, assignment.id);
  const { questions } = await store.read((db) => readAttempt(db, attemptId));
  for (const [index, { id: questionId }] of questions.entries()) {
    await saveChoice(store, { attemptId, questionId, choice: index < right ? 1 : 0 });
  }
  await handIn(store, attemptId);
}
