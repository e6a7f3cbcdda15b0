import type { Exam } from '../rows/quiz';
import type { Tally } from './tally';

/** Correct over asked, times the total, to two decimals. Null for a pupil who was asked nothing. */
export function marksOf({ asked, correct }: Tally, exam: Pick<Exam, 'marks'>): number | null {
  return asked === 0 ? null : Math.round((100 * correct * exam.marks) / asked) / 100;
}

/** With clickers the class answers together, so the exam's time is shared among its questions. */
export function secondsPerQuestion(exam: Exam, questionCount: number): number {
  return Math.floor((exam.durationMin * 60) / questionCount);
}
