import { DAY, MINUTE } from '@clicker/core/durations';
import type { TopicResult } from '@clicker/core/insights/next-steps';
import { type Attendance, attendanceSumOf, sumOf, type Tally } from '@clicker/core/results/tally';
import dayjs from 'dayjs';
import { and, between, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../store/store';
import { summedAttendance, summedTally, tallies, topicNames } from '../../store/tally-tables';
import type { TrendPoint } from '../../ui/TrendChart';
import { trendOf } from '../progress/trend-points';
import type { Period } from './period';

export type Counts = Tally & Attendance;

export interface Figures {
  total: Counts;
  /** By roster entry, or on a principal's phone, by class. */
  counts: Map<string, Counts>;
  /** In the order in which they were first asked. */
  topics: TopicResult[];
  trend: TrendPoint[];
}

export function countsSumOf(counts: readonly Counts[]): Counts {
  return { ...sumOf(counts), ...attendanceSumOf(counts) };
}

export function isCounted(ids: string[], period: Period): SQL | undefined {
  return and(
    inArray(tallies.pupilId, ids),
    period ? between(tallies.heldAt, period.from, period.to) : undefined,
  );
}

/** The class work of some roster entries or classes. Teachers' and principals' figures all come from here. */
export async function readFigures(db: Database, ids: string[], period: Period): Promise<Figures> {
  const { pupilId, topicId, heldAt } = tallies;
  const counted = isCounted(ids, period);
  const firstAt = sql<number>`min(${heldAt})`;
  const localDay = sql`CAST((${heldAt} + ${dayjs().utcOffset() * MINUTE}) / ${DAY} AS INTEGER)`;

  const counts = await db
    .select({ ...summedTally, ...summedAttendance, pupilId })
    .from(tallies)
    .where(counted)
    .groupBy(pupilId);
  const topics = await db
    .select({ ...summedTally, id: topicNames.id, name: topicNames.name })
    .from(tallies)
    .innerJoin(topicNames, eq(topicNames.id, topicId))
    .where(counted)
    .groupBy(topicId)
    .orderBy(firstAt, topicNames.name);
  const days = await db
    .select({ ...summedTally, at: firstAt })
    .from(tallies)
    .where(counted)
    .groupBy(localDay)
    .orderBy(firstAt);

  return {
    total: countsSumOf(counts),
    counts: new Map(counts.map(({ pupilId: id, ...own }) => [id, own])),
    topics,
    trend: trendOf(days),
  };
}
