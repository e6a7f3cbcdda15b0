import type { Enrollment } from '@clicker/core/rows/enrollment';
import { and, desc, eq, sql } from 'drizzle-orm';
import { assignments } from '../../store/homework-tables';
import { sessions } from '../../store/result-tables';
import type { Database } from '../../store/store';
import { summedAttendance, summedTally, tallies } from '../../store/tally-tables';
import { readPupil } from '../roster/roster';
import { type Counts, type Figures, isCounted, readFigures } from './figures';
import { type MissingWork, readMissingWork } from './missing-work';
import type { Period } from './period';

export interface ActivityResult extends Counts {
  activityId: string;
  title: string;
  kind: (typeof tallies.$inferSelect)['kind'];
  heldAt: number;
  /** Null unless it is an exam. */
  totalMarks: number | null;
}

export interface PupilInsights extends Figures {
  pupil: Enrollment;
  results: ActivityResult[];
  missing: MissingWork[];
}

export async function readPupilInsights(
  db: Database,
  enrollmentId: string,
  period: Period,
  now: number,
): Promise<PupilInsights> {
  const pupil = await readPupil(db, enrollmentId);
  return {
    ...(await readFigures(db, [enrollmentId], period)),
    pupil,
    missing: await readMissingWork(db, pupil, period, now),
    results: await readActivityResults(db, [enrollmentId], period),
  };
}

/** How these pupils did in each activity, on one topic or on all. Newest first. */
export function readActivityResults(
  db: Database,
  enrollmentIds: string[],
  period: Period,
  topicId?: string,
): Promise<ActivityResult[]> {
  const { activityId, kind, heldAt } = tallies;
  const title = sql<string>`coalesce(${sessions.title}, ${assignments.title}, '')`;
  const totalMarks = sql<
    number | null
  >`coalesce(${sessions.exam} ->> 'marks', ${assignments.marks})`;
  return db
    .select({ ...summedTally, ...summedAttendance, activityId, kind, heldAt, title, totalMarks })
    .from(tallies)
    .leftJoin(sessions, eq(sessions.id, activityId))
    .leftJoin(assignments, eq(assignments.id, activityId))
    .where(
      and(isCounted(enrollmentIds, period), topicId ? eq(tallies.topicId, topicId) : undefined),
    )
    .groupBy(activityId)
    .orderBy(desc(heldAt));
}
