import type { TopicRecord } from '@clicker/core/practice/recommendations';
import type { Class } from '@clicker/core/rows/class';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { eq } from 'drizzle-orm';
import { enrollments } from '../../store/school-tables';
import type { Database } from '../../store/store';
import { readClass } from '../classes/classes';
import { historyIdsOf, readTopicRecords } from '../progress/history';
import { readPupils } from '../roster/roster';
import {
  type Counts,
  countsSumOf,
  type Figures,
  readFigures,
  readTotals,
  type Totals,
} from './figures';
import type { Period } from './period';

export interface PupilFigures {
  pupil: Enrollment;
  counts: Counts;
  /** As it stands today, whatever the period, and with practice included. */
  mastery: Map<string, TopicRecord>;
}

export interface ClassInsights extends Figures {
  taught: Class;
  period: Period;
  /** Those on the roster, in roll order. The class's figures also count any who have left it. */
  pupils: PupilFigures[];
}

export async function readClassInsights(
  db: Database,
  classId: string,
  period: Period,
): Promise<ClassInsights> {
  const figures = await readFigures(db, await readEntryIds(db, classId), period);
  const pupils: PupilFigures[] = [];
  for (const pupil of await readPupils(db, classId)) {
    const counts = figures.counts.get(pupil.id) ?? countsSumOf([]);
    pupils.push({ pupil, counts, mastery: await readTopicRecords(db, historyIdsOf(pupil)) });
  }
  return { ...figures, taught: await readClass(db, classId), period, pupils };
}

export async function readClassTotals(
  db: Database,
  classId: string,
  period: Period,
): Promise<Totals> {
  return readTotals(db, await readEntryIds(db, classId), period);
}

async function readEntryIds(db: Database, classId: string): Promise<string[]> {
  const entries = await db
    .select({ id: enrollments.id })
    .from(enrollments)
    .where(eq(enrollments.classId, classId));
  return entries.map(({ id }) => id);
}
