import type { TopicRecord } from '@clicker/core/practice/recommendations';
import { eq } from 'drizzle-orm';
import { practiceSheets } from '../../store/practice-tables';
import { classes, enrollments } from '../../store/school-tables';
import type { Database } from '../../store/store';
import { readSyllabuses, type Syllabus } from '../curriculum/syllabus';
import { readUser } from '../settings/user';
import { readOwnRecords } from './history';

export interface Learning {
  /** The courses of the student's own grade, and any other in which they have answered. */
  syllabuses: Syllabus[];
  records: Map<string, TopicRecord>;
}

export async function readLearning(db: Database, studentId: string): Promise<Learning> {
  const own = await readUser(db, studentId);
  const records = await readOwnRecords(db, studentId);
  const practised = db
    .select({ board: practiceSheets.board, grade: practiceSheets.grade })
    .from(practiceSheets)
    .where(eq(practiceSheets.studentId, studentId));
  const met = await db
    .select({ board: classes.board, grade: classes.grade })
    .from(classes)
    .innerJoin(enrollments, eq(enrollments.classId, classes.id))
    .where(eq(enrollments.studentId, studentId))
    .union(practised);

  const { board, grade } = own;
  const syllabuses = board && grade ? await readSyllabuses(db, { board, grade }) : [];
  for (const other of met.filter((each) => each.board !== board || each.grade !== grade)) {
    // Many boards use the same chapters, and one course must not be listed under each.
    const listed = new Set(syllabuses.flatMap(({ topics }) => topics.map(({ id }) => id)));
    const hasMore = ({ topics }: Syllabus): boolean =>
      topics.some(({ id }) => records.has(id) && !listed.has(id));
    syllabuses.push(...(await readSyllabuses(db, other)).filter(hasMore));
  }
  return { syllabuses, records };
}
