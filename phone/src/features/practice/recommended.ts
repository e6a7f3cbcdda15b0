import { builtInTopic } from '@clicker/content/topics/index';
import { recommend, type Recommendation } from '@clicker/core/practice/recommendations';
import { downloadedQuestions } from '../../store/content-tables';
import type { Database } from '../../store/store';
import type { SyllabusTopic } from '../curriculum/syllabus';
import { readLearning } from '../progress/learning';

export interface RecommendedTopic extends SyllabusTopic {
  subjectName: string;
}

/** Only topics for which this phone has questions. */
export async function readRecommendations(
  db: Database,
  studentId: string,
  now: number,
): Promise<Recommendation<RecommendedTopic>[]> {
  const { syllabuses, records } = await readLearning(db, studentId);
  const downloaded = await db
    .selectDistinct({ id: downloadedQuestions.topicId })
    .from(downloadedQuestions);
  const downloadedIds = new Set(downloaded.map(({ id }) => id));

  const courses = syllabuses.map(({ subjectName, topics }) =>
    topics
      .filter(({ id }) => builtInTopic(id) ?? downloadedIds.has(id))
      .map((topic) => ({ ...topic, subjectName })),
  );
  return recommend(courses, records, now);
}
