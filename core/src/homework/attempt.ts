import { MINUTE, SECOND } from '../durations';
import type { UnmarkedAnswer } from '../results/marking';
import type { PupilsPart } from '../rows/assignment';
import type { Course } from '../rows/course';
import type { AskedQuestion } from '../rows/question';

export type Purpose =
  | ({ kind: 'assignment' } & Pick<PupilsPart, 'assignmentId' | 'classId' | 'enrollmentId'>)
  | ({ kind: 'mockTest' } & Course);

/** Homework, a test or a mock test that a student has begun and not handed in. */
export interface Attempt {
  /** That of the sheet which it will become. */
  id: string;
  purpose: Purpose;
  title: string;
  questions: AskedQuestion[];
  answers: UnmarkedAnswer[];
  startedAt: number;
  durationMin: number | null;
}

type Timing = Pick<Attempt, 'startedAt' | 'durationMin'>;

/** The clock runs whether or not the app does. Infinite for work that is not timed. */
export function deadlineOf({ startedAt, durationMin }: Timing): number {
  return durationMin === null ? Infinity : startedAt + durationMin * MINUTE;
}

export function secondsLeft(timing: Timing, now: number): number {
  return Math.max(0, Math.ceil((deadlineOf(timing) - now) / SECOND));
}

/** A test whose time ran out while the app was closed was handed in when it ran out. */
export function handInTime(timing: Timing, now: number): number {
  return Math.min(now, deadlineOf(timing));
}

/** An answer replaces any earlier one to its question, until the time is up. */
export function withAnswer(attempt: Attempt, answer: UnmarkedAnswer): UnmarkedAnswer[] {
  if (answer.answeredAt >= deadlineOf(attempt)) return attempt.answers;
  return [...attempt.answers.filter(({ questionId }) => questionId !== answer.questionId), answer];
}
