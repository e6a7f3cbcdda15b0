import type { TopicRecord } from '@clicker/core/practice/recommendations';
import { masteryOf } from '@clicker/core/results/mastery';
import type { DayOfWork } from '@clicker/core/rewards/days';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { and, countDistinct, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { enrollments } from '../../store/school-tables';
import type { Database } from '../../store/store';
import { summedTally, tallies } from '../../store/tally-tables';

/** A student's history is under their account, and under each roster entry that is tied to it. */
export async function readPupilIds(db: Database, studentId: string): Promise<string[]> {
  const entries = await db
    .select({ id: enrollments.id })
    .from(enrollments)
    .where(eq(enrollments.studentId, studentId));
  return [studentId, ...entries.map(({ id }) => id)];
}

/** What a teacher has of a pupil's history: their work in this class, and their practice. */
export function historyIdsOf({ id, studentId }: Enrollment): string[] {
  return studentId ? [id, studentId] : [id];
}

/** One pupil's mastery of each topic that they have met, or only of the given ones. */
export async function readTopicRecords(
  db: Database,
  pupilIds: string[],
  topicIds?: string[],
): Promise<Map<string, TopicRecord>> {
  const { pupilId, topicId, marks, lastAt } = tallies;
  const rows = await db
    .select({
      topicId,
      marks: sql<string>`group_concat(${marks}, '' ORDER BY ${lastAt})`,
      lastAt: sql<number>`max(${lastAt})`,
    })
    .from(tallies)
    .where(and(inArray(pupilId, pupilIds), topicIds && inArray(topicId, topicIds)))
    .groupBy(topicId);

  const records = new Map<string, TopicRecord>();
  for (const row of rows) {
    const mastery = masteryOf(row.marks);
    if (row.topicId && mastery) records.set(row.topicId, { ...mastery, lastAt: row.lastAt });
  }
  return records;
}

export async function readOwnRecords(
  db: Database,
  studentId: string,
): Promise<Map<string, TopicRecord>> {
  return readTopicRecords(db, await readPupilIds(db, studentId));
}

/** Oldest first. */
export async function readDaysOfWork(db: Database, studentId: string): Promise<DayOfWork[]> {
  const { pupilId, localDate, topicId, firstAt, lastAt, activityId, kind } = tallies;
  return db
    .select({
      ...summedTally,
      date: sql<string>`${localDate}`,
      firstAt: sql<number>`min(${firstAt})`,
      lastAt: sql<number>`max(${lastAt})`,
      topics: countDistinct(topicId),
      mockTests: countDistinct(sql`iif(${eq(kind, 'mockTest')}, ${activityId}, NULL)`),
    })
    .from(tallies)
    .where(and(inArray(pupilId, await readPupilIds(db, studentId)), isNotNull(localDate)))
    .groupBy(localDate)
    .orderBy(localDate);
}
