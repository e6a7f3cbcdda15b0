import { randomUUID } from 'node:crypto';
import type { Person, SignUp } from '@clicker/core/accounts/credentials';
import { markAnswers } from '@clicker/core/results/marking';
import type { Class } from '@clicker/core/rows/class';
import { type CurriculumEntry, curriculumEntryId } from '@clicker/core/rows/curriculum-entry';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { Folder } from '@clicker/core/rows/folder';
import type { Kit } from '@clicker/core/rows/kit';
import type { Placement } from '@clicker/core/rows/placement';
import type { AskedQuestion, Question } from '@clicker/core/rows/question';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import type { QuestionReport } from '@clicker/core/rows/question-report';
import type { Quiz } from '@clicker/core/rows/quiz';
import type { Session } from '@clicker/core/rows/session';
import { classSheetId, type Sheet } from '@clicker/core/rows/sheet';
import type { User } from '@clicker/core/rows/user';

const LESSON_DATE = '2025-07-01';
const LESSON_TIME = Date.parse(`${LESSON_DATE}T09:00:00Z`);

export function newRow() {
  return { id: randomUUID(), updatedAt: LESSON_TIME, deletedAt: null };
}

export function aPerson(name: string): Person {
  return { email: `${randomUUID()}@example.org`, password: 'chalk and duster', name };
}

export function aSignUp(changes: Partial<SignUp> = {}): SignUp {
  return {
    ...aPerson('Meera Nair'),
    role: 'teacher',
    school: { name: 'Government High School', board: 'CBSE', country: 'India' },
    ...changes,
  };
}

/** It hides a subject. */
export function aCurriculumEntry(schoolId: string, path = ['CBSE', '6', 'Hindi']): CurriculumEntry {
  return {
    ...newRow(),
    id: curriculumEntryId(schoolId, path),
    schoolId,
    path,
    added: false,
    name: null,
    hidden: true,
    childKeys: [],
  };
}

export function aReport(reporter: User, changes: Partial<QuestionReport> = {}): QuestionReport {
  return {
    ...newRow(),
    reporterId: reporter.id,
    bankId: 'maths-1-sorting.1',
    reason: 'wrongKey',
    note: 'B is right too',
    ...changes,
  };
}

export function aKit(teacher: User): Kit {
  return { ...newRow(), id: teacher.id, clickers: [{ number: 1, clickerId: 'A1B2C3' }] };
}

export function aClass(teacher: User, changes: Partial<Class> = {}): Class {
  return {
    ...newRow(),
    name: '6 A',
    grade: 6,
    subject: 'Mathematics',
    board: 'CBSE',
    schoolId: teacher.schoolId!,
    teacherId: teacher.id,
    joinCode: null,
    archivedAt: null,
    ...changes,
  };
}

export function anEnrollment(schoolClass: Class, changes: Partial<Enrollment> = {}): Enrollment {
  return {
    ...newRow(),
    rosterName: 'Pooja Kumari',
    rollNumber: 1,
    classId: schoolClass.id,
    studentId: null,
    mergedIntoId: null,
    joinedAt: 0,
    clickerId: null,
    ...changes,
  };
}

/** It has three options, and the second is correct. */
export function anAskedQuestion(): AskedQuestion {
  return {
    id: randomUUID(),
    stem: 'What is 7 × 8?',
    options: ['54', '56', '58'],
    correctIndex: 1,
    ...NO_DETAILS,
  };
}

export function aQuestion(owner: User, changes: Partial<Question> = {}): Question {
  return { ...anAskedQuestion(), ...newRow(), ownerId: owner.id, correctIndex: 1, ...changes };
}

export function aFolder(owner: User, changes: Partial<Folder> = {}): Folder {
  return { ...newRow(), ownerId: owner.id, name: 'Term 1', ...changes };
}

export function aPlan(owner: User, changes = {}) {
  const body = { objectives: ['Add'], steps: ['Show'], activity: ['Pairs'], check: ['Ask'] };
  return {
    ...newRow(),
    ownerId: owner.id,
    topic: 'Adding fractions',
    grade: 6,
    language: 'en',
    body,
    ...changes,
  };
}

export function aTutorTurn(student: User, changes = {}) {
  return {
    ...newRow(),
    studentId: student.id,
    conversationId: randomUUID(),
    createdAt: 1,
    language: 'en',
    question: 'What is 2 + 2?',
    material: null,
    audio: false,
    kind: 'schoolwork',
    steps: ['It is 4.'],
    complaint: null,
    ...changes,
  };
}

export function aPlacement(owner: User): Placement {
  return { ...newRow(), ownerId: owner.id, folderId: null, position: 0 };
}

export function aQuiz(owner: User, changes: Partial<Quiz> = {}): Quiz {
  return {
    ...newRow(),
    ownerId: owner.id,
    title: 'Times tables',
    language: 'en',
    exam: null,
    questionIds: [randomUUID()],
    createdAt: LESSON_TIME,
    ...changes,
  };
}

export function aSession(schoolClass: Class, changes: Partial<Session> = {}): Session {
  return {
    ...newRow(),
    classId: schoolClass.id,
    teacherId: schoolClass.teacherId,
    quizId: null,
    title: 'Times tables',
    questions: [anAskedQuestion(), anAskedQuestion()],
    secondResponse: false,
    showIdk: false,
    exam: null,
    firstSessionId: null,
    startedAt: LESSON_TIME,
    endedAt: LESSON_TIME,
    ...changes,
  };
}

/** A sheet that answers every question of the session with `choice`. */
export function aSheet(session: Session, enrollment: Enrollment, choice = 1): Sheet {
  const answers = session.questions.map((question) => ({
    questionId: question.id,
    choice,
    attempt: 1 as const,
    answeredAt: LESSON_TIME,
    localDate: LESSON_DATE,
  }));
  return {
    ...newRow(),
    id: classSheetId(session.id, enrollment.id),
    activityId: session.id,
    classId: session.classId,
    enrollmentId: enrollment.id,
    absent: false,
    answers: markAnswers(answers, session.questions),
    submittedAt: LESSON_TIME,
  };
}

/** Rows for every table that a teacher adds to: three pupils have answered two questions each. */
export function aLesson(teacher: User) {
  const schoolClass = aClass(teacher);
  const enrollments = [1, 2, 3].map((rollNumber) => anEnrollment(schoolClass, { rollNumber }));
  const question = aQuestion(teacher);
  const session = aSession(schoolClass);
  return {
    kits: [aKit(teacher)],
    classes: [schoolClass],
    enrollments,
    questions: [question],
    quizzes: [aQuiz(teacher, { questionIds: [question.id] })],
    sessions: [session],
    sheets: enrollments.map((enrollment) => aSheet(session, enrollment)),
  };
}

export function several<Row>(count: number, make: () => Row): Row[] {
  return Array.from({ length: count }, make);
}

/** The row as a later edit would leave it. */
export function edited<Row extends { updatedAt: number }>(row: Row, changes: Partial<Row>): Row {
  return { ...row, updatedAt: row.updatedAt + 1, ...changes };
}
