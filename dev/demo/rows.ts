import { randomInt, randomUUID } from 'node:crypto';
import { type LiveAnswer, type LivePlan, sessionOf, sheetsOf } from '@clicker/core/live/plan';
import type { Class } from '@clicker/core/rows/class';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { Question } from '@clicker/core/rows/question';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import type { Quiz } from '@clicker/core/rows/quiz';
import type { Rows, Unstamped } from '@clicker/core/rows/tables';
import dayjs from 'dayjs';
import { openAssignments } from './homework';
import { DEMO_KIT } from './kit';
import { demoNames } from './pupils';
import QUIZZES from './quizzes.json';

const CLASSES = [
  { name: '6 A', grade: 6, subject: 'Mathematics', pastQuiz: 'Lines and angles' },
  { name: '6 B', grade: 6, subject: 'Science', pastQuiz: 'Magnets' },
  { name: '7 A', grade: 7, subject: 'Hindi', pastQuiz: null },
];

type DemoTable =
  | 'kits'
  | 'questions'
  | 'quizzes'
  | 'classes'
  | 'enrollments'
  | 'sessions'
  | 'assignments'
  | 'sheets';

export type DemoRows = {
  [Table in DemoTable]: Unstamped<Rows[Table]>[];
};

/** What the demo teacher has made: a kit, quizzes, three classes, and two of yesterday's lessons. */
export function demoRows(teacherId: string, schoolId: string): DemoRows {
  const library = QUIZZES.map((content, index) => demoQuiz(teacherId, content, index));
  const rows: DemoRows = {
    kits: [{ id: teacherId, clickers: DEMO_KIT, deletedAt: null }],
    questions: library.flatMap(({ questions }) => questions),
    quizzes: library.map(({ quiz }) => quiz),
    classes: [],
    enrollments: [],
    sessions: [],
    assignments: [],
    sheets: [],
  };

  for (const [index, { pastQuiz, ...details }] of CLASSES.entries()) {
    const taught = {
      ...newRow(),
      ...details,
      board: 'CBSE',
      schoolId,
      teacherId,
      joinCode: null,
      archivedAt: null,
    };
    const roster = demoRoster(taught.id, index);
    rows.classes.push(taught);
    rows.enrollments.push(...roster);
    rows.assignments.push(...openAssignments(taught));

    const asked = library.find(({ quiz }) => quiz.title === pastQuiz);
    if (!asked) continue;
    const plan = yesterdaysPlan(taught, roster, asked);
    rows.sessions.push(sessionOf(plan, plan.session.startedAt));
    rows.sheets.push(...sheetsOf(plan, likelyAnswers(plan), plan.session.startedAt));
  }
  return rows;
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

function yesterdaysPlan(
  taught: Unstamped<Class>,
  roster: Unstamped<Enrollment>[],
  { quiz, questions }: DemoQuiz,
): LivePlan {
  const enrollmentIds = roster.map((pupil) => pupil.id);
  return {
    session: {
      id: randomUUID(),
      classId: taught.id,
      teacherId: taught.teacherId,
      quizId: quiz.id,
      title: quiz.title,
      questions,
      secondResponse: false,
      showIdk: true,
      exam: null,
      firstSessionId: null,
      startedAt: dayjs().subtract(1, 'day').hour(10).minute(15).valueOf(),
    },
    upcoming: [],
    askedBefore: 0,
    countdownSeconds: null,
    enrollmentIds,
    absentIds: enrollmentIds.filter((_id, index) => index % 18 === 4),
    spares: [],
  };
}

/** Nearly everyone answers. Six in ten know the key, and the others press anything. */
function likelyAnswers({ session, enrollmentIds, absentIds }: LivePlan): LiveAnswer[] {
  const presentIds = enrollmentIds.filter((id) => !absentIds.includes(id));
  return session.questions.flatMap(({ id: questionId, options, correctIndex }) =>
    presentIds
      .filter(() => randomInt(100) < 95)
      .map((enrollmentId) => ({
        enrollmentId,
        questionId,
        choice:
          correctIndex !== null && randomInt(10) < 6 ? correctIndex : randomInt(-1, options.length),
        attempt: 1,
        answeredAt: session.startedAt,
        localDate: dayjs(session.startedAt).format('YYYY-MM-DD'),
      })),
  );
}
