import { groupedBy } from '@clicker/core/grouped';
import { sumOf, type Tally } from '@clicker/core/results/tally';
import type { DayOfWork } from '@clicker/core/rewards/days';
import type { Certificate } from '@clicker/core/rows/certificate';
import { eq, gt, inArray } from 'drizzle-orm';
import { classes, enrollments } from '../../store/school-tables';
import type { Database } from '../../store/store';
import { summedTally, tallies } from '../../store/tally-tables';
import { readCertificates } from '../certificates/certificates';
import { readDaysOfWork, readPupilIds } from './history';
import { type Learning, readLearning } from './learning';

export interface SubjectTally extends Tally {
  subjectName: string;
}

export interface Progress extends Learning {
  days: DayOfWork[];
  subjects: SubjectTally[];
  certificates: Certificate[];
}

export async function readProgress(db: Database, studentId: string): Promise<Progress> {
  const learning = await readLearning(db, studentId);
  return {
    ...learning,
    days: await readDaysOfWork(db, studentId),
    subjects: await readSubjects(db, studentId, learning),
    certificates: await readCertificates(db, studentId),
  };
}

/** An answer counts under its topic's subject. With no known topic, it counts under its class's. */
async function readSubjects(
  db: Database,
  studentId: string,
  { syllabuses }: Learning,
): Promise<SubjectTally[]> {
  const rows = await db
    .select({ ...summedTally, topicId: tallies.topicId, taughtAs: classes.subject })
    .from(tallies)
    .leftJoin(enrollments, eq(enrollments.id, tallies.pupilId))
    .leftJoin(classes, eq(classes.id, enrollments.classId))
    .where(inArray(tallies.pupilId, await readPupilIds(db, studentId)))
    .groupBy(tallies.pupilId, tallies.topicId)
    .having(gt(summedTally.marked, 0));
  const subjectsByTopic = new Map<string | null, string>(
    syllabuses.flatMap(({ subjectName, topics }) => topics.map(({ id }) => [id, subjectName])),
  );

  const bySubject = groupedBy(rows, (row) => subjectsByTopic.get(row.topicId) ?? row.taughtAs);
  return [...bySubject]
    .flatMap(([subjectName, own]) => (subjectName ? { ...sumOf(own), subjectName } : []))
    .sort((a, b) => b.answered - a.answered);
}
