import { marksOf } from '../results/exam';
import type { Tally } from '../results/tally';
import type { Assignment } from '../rows/assignment';
import { type Enrollment, isOnRoster } from '../rows/enrollment';

/** `overdue` and `submittedLate` are the two ways of being late. */
export type Status = 'assigned' | 'started' | 'submitted' | 'overdue' | 'submittedLate';

interface Progress {
  startedAt: number | null;
  submittedAt: number | null;
}

/** Lateness goes by when the work was handed in, not by when it was uploaded. */
export function statusOf(dueAt: number, { startedAt, submittedAt }: Progress, now: number): Status {
  if (submittedAt !== null) return submittedAt > dueAt ? 'submittedLate' : 'submitted';
  if (now > dueAt) return 'overdue';
  return startedAt === null ? 'assigned' : 'started';
}

/** A pupil who joins later gets what was still open when they joined. */
export function isSetFor(
  { dueAt, withdrawnAt }: Pick<Assignment, 'dueAt' | 'withdrawnAt'>,
  pupil: Pick<Enrollment, 'joinedAt' | 'deletedAt' | 'mergedIntoId'>,
): boolean {
  return withdrawnAt === null && isOnRoster(pupil) && pupil.joinedAt <= dueAt;
}

export function canBeDueAt(dueAt: number, now: number): boolean {
  return dueAt > now;
}

export interface Score {
  scored: number;
  total: number;
}

/** A question left unanswered scores nothing. */
export function scoreOf(tally: Tally, marks: number | null): Score {
  const total = marks ?? tally.asked;
  return { scored: marksOf(tally, { marks: total }) ?? 0, total };
}
