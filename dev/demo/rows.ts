import { randomUUID } from 'node:crypto';
import type { Class } from '@clicker/core/rows/class';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { Question } from '@clicker/core/rows/question';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import type { Quiz } from '@clicker/core/rows/quiz';
import type { Rows, Unstamped } from '@clicker/core/rows/tables';
import dayjs from 'dayjs';
import { DEMO_KIT } from './kit';
import { demoNames } from './pupils';
import QUIZZES from './quizzes.json';
import { type Term, termOf } from './term';

export type DemoClass = Pick<Class, 'name' | 'grade' | 'subject'>;

type DemoTable = 'kits' | 'questions' | 'quizzes' | 'classes' | 'enrollments' | keyof Term;

export type DemoRows = { [Table in DemoTable]: Unstamped<Rows[Table]>[] };

/** What a demo teacher has made: a kit, quizzes, and classes with a term's work. Parents come first. */
export function demoRows(teacherId: string, schoolId: string, taught: DemoClass[]): DemoRows {
  const library = QUIZZES.map((content, index) => demoQuiz(teacherId, content, index));
  const common = { board: 'CBSE', schoolId, teacherId, joinCode: null, archivedAt: null };
  const rooms = taught.map((details, index) => {
    const schoolClass = { ...newRow(), ...common, ...details };
    const roster = demoRoster(schoolClass.id, index);
    return {
      schoolClass,
      roster,
      ...termOf(
        schoolClass,
        roster.map(({ id }) => id),
      ),
    };
  });

  return {
    kits: [{ id: teacherId, clickers: DEMO_KIT, deletedAt: null }],
    questions: library.flatMap(({ questions }) => questions),
    quizzes: library.map(({ quiz }) => quiz),
    classes: rooms.map(({ schoolClass }) => schoolClass),
    enrollments: rooms.flatMap(({ roster }) => roster),
    sessions: rooms.flatMap(({ sessions }) => sessions),
    assignments: rooms.flatMap(({ assignments }) => assignments),
    sheets: rooms.flatMap(({ sheets }) => sheets),
  };
}

function newRow(): { id: string; deletedAt: null } {
  return { id: randomUUID(), deletedAt: null };
}

interface DemoQuiz {
  quiz: Unstamped<Quiz>;
  questions: Unstamped<Question>[];
}

function demoQuiz(ownerId: string, content: (typeof QUIZZES)[number], daysOld: number): DemoQuiz {
  const questions = content.questions.map((question) => ({
    ...newRow(),
    ...question,
    ownerId,
    ...NO_DETAILS,
  }));
  const questionIds = questions.map((question) => question.id);
  const createdAt = dayjs().subtract(daysOld, 'day').valueOf();
  return {
    quiz: {
      ...newRow(),
      ownerId,
      title: content.title,
      language: content.language,
      exam: null,
      questionIds,
      createdAt,
    },
    questions,
  };
}

function demoRoster(classId: string, classIndex: number): Unstamped<Enrollment>[] {
  return demoNames(classIndex).map((rosterName, index) => ({
    ...newRow(),
    classId,
    rosterName,
    rollNumber: index + 1,
    studentId: null,
    mergedIntoId: null,
    joinedAt: 0,
    clickerId: null,
  }));
}
