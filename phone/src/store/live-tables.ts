import type { Pairing } from '@clicker/core/clickers/pairing';
import type { LivePlan } from '@clicker/core/live/plan';
import type { AskedQuestion } from '@clicker/core/rows/question';
import type { Exam } from '@clicker/core/rows/quiz';
import type { Answer } from '@clicker/core/rows/sheet';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// None of these sync. Ending a live session turns it into a session and its sheets, which do.

/** Has one row while a session is live, and none otherwise. */
export const livePlans = sqliteTable('livePlans', {
  plan: text({ mode: 'json' }).$type<LivePlan>().notNull(),
});

/** One small row for each answer, so that storing a press never rewrites a whole sheet. */
export const liveAnswers = sqliteTable('liveAnswers', {
  id: text().primaryKey(),
  enrollmentId: text().notNull(),
  questionId: text().notNull(),
  /** Null once the teacher has taken a mark back. */
  choice: integer(),
  attempt: integer().$type<Answer['attempt']>().notNull(),
  answeredAt: integer().notNull(),
  localDate: text().notNull(),
});

/** The questions that a session had not reached when it was ended, or the app killed. */
export const unfinishedQuizzes = sqliteTable('unfinishedQuizzes', {
  id: text().primaryKey(),
  classId: text().notNull(),
  quizId: text().notNull(),
  title: text().notNull(),
  exam: text({ mode: 'json' }).$type<Exam>(),
  /** Null when the session was killed before any answer, so that nothing was saved. */
  firstSessionId: text(),
  interruptedAt: integer().notNull(),
  secondResponse: integer({ mode: 'boolean' }).notNull(),
  showIdk: integer({ mode: 'boolean' }).notNull(),
  askedBefore: integer().notNull(),
  countdownSeconds: integer(),
  absentIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  spares: text({ mode: 'json' }).$type<Pairing[]>().notNull(),
  questions: text({ mode: 'json' }).$type<AskedQuestion[]>().notNull(),
});

/** The countdown that each class was last given. The id is the class's. */
export const lastCountdowns = sqliteTable('lastCountdowns', {
  id: text().primaryKey(),
  seconds: integer(),
});

/** Always one row: whether the teacher last had this phone mirrored for the class. */
export const projector = sqliteTable('projector', {
  isOn: integer({ mode: 'boolean' }).notNull(),
});
