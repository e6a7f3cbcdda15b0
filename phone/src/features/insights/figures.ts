import { DAY, MINUTE } from '@clicker/core/durations';
import type { TopicResult } from '@clicker/core/insights/next-steps';
import { type Attendance, attendanceSumOf, sumOf, type Tally } from '@clicker/core/results/tally';
import dayjs from 'dayjs';
import { and, between, eq, inArray, min, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../store/store';
import {
  summed,
  summedAttendance,
  summedTally,
  tallies,
  topicNames,
} from '../../store/tally-tables';
import type { TrendPoint } from '../../ui/TrendChart';
import { trendOf } from '../progress/trend-points';
import type { Period } from './period';

export type Counts = Tally & Attendance;

export interface Totals {
  total: Counts;
  /** By roster entry, or on a principal's phone, by class. */
  counts: Map<string, Counts>;
  /** In the order in which they were first asked. */
  topics: TopicResult[];
}

export interface Figures extends Totals {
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
  const localDay = sql`CAST((${tallies.heldAt} + ${dayjs().utcOffset() * MINUTE}) / ${DAY} AS INTEGER)`;
  const at = sql<number>`min(${tallies.heldAt})`;
  const days = await db
    .select({ ...summedTally, at })
    .from(tallies)
    .where(isCounted(ids, period))
    .groupBy(localDay)
    .orderBy(at);
  return { ...(await readTotals(db, ids, period)), trend: trendOf(days) };
}

/** Much quicker, since it adds the tallies up in the order of their index. */
export async function readTotals(db: Database, ids: string[], period: Period): Promise<Totals> {
  const { pupilId, topicId, heldAt } = tallies;
  const counts = await db
    .select({ ...summedTally, ...summedAttendance, pupilId })
    .from(tallies)
    .where(isCounted(ids, period))
    .groupBy(pupilId);

  const cells = db
    .select({
      topicId,
      firstAt: min(heldAt).as('firstAt'),
      asked: summedTally.asked.as('asked'),
      answered: summedTally.answered.as('answered'),
      marked: summedTally.marked.as('marked'),
      correct: summedTally.correct.as('correct'),
    })
    .from(tallies)
    .where(isCounted(ids, period))
    .groupBy(pupilId, topicId)
    .as('cells');
  const topics = await db
    .select({ ...summed(cells), id: topicNames.id, name: topicNames.name })
    .from(cells)
    .innerJoin(topicNames, eq(topicNames.id, cells.topicId))
    .groupBy(cells.topicId)
    .orderBy(min(cells.firstAt), topicNames.name);

  return {
    total: countsSumOf(counts),
    counts: new Map(counts.map(({ pupilId: id, ...own }) => [id, own])),
    topics,
  };
}
