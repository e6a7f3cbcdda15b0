import { isSetFor } from '@clicker/core/homework/status';
import type { Assignment } from '@clicker/core/rows/assignment';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { and, between, desc, eq, lt, notInArray } from 'drizzle-orm';
import { assignments } from '../../store/homework-tables';
import type { Database } from '../../store/store';
import { tallies } from '../../store/tally-tables';
import type { Period } from './period';

const NAMED = 3;

export type MissingWork = Pick<Assignment, 'id' | 'title' | 'dueAt'>;

/** What was set in the period and is overdue. It has no answers, so no figure shows it. Latest first. */
export async function readMissingWork(
  db: Database,
  pupil: Enrollment,
  period: Period,
  now: number,
): Promise<MissingWork[]> {
  const { id, classId, title, assignedAt, dueAt, withdrawnAt } = assignments;
  const handedIn = db
    .select({ id: tallies.activityId })
    .from(tallies)
    .where(and(eq(tallies.pupilId, pupil.id), eq(tallies.kind, 'assignment')));
  const overdue = await db
    .select({ id, title, dueAt, withdrawnAt })
    .from(assignments)
    .where(
      and(
        eq(classId, pupil.classId),
        lt(dueAt, now),
        period ? between(assignedAt, period.from, period.to) : undefined,
        notInArray(id, handedIn),
      ),
    )
    .orderBy(desc(dueAt));
  return overdue.filter((assignment) => isSetFor(assignment, pupil));
}

/** Names the latest few, so that a pupil's report still fits its page. */
export function missingText(missing: MissingWork[]): string {
  const titles = missing.slice(0, NAMED).map(({ title }) => title);
  return [...titles, ...(missing.length > NAMED ? ['…'] : [])].join(' · ');
}
