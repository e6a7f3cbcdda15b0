import { groupedBy } from '@clicker/core/grouped';
import type { Question } from '@clicker/core/rows/question';
import { and, inArray, isNotNull, isNull } from 'drizzle-orm';
import { questions, quizzes } from '../../store/library-tables';
import type { Database } from '../../store/store';

/**
 * The questions that the teacher wrote and filed under these topics. An exam's stay secret, and a
 * personalised set cannot carry a photo.
 */
export async function readOwnQuestions(db: Database, topicIds: string[]): Promise<Question[]> {
  const { topicId, bankId, pictureId, deletedAt } = questions;
  const filed = await db
    .select()
    .from(questions)
    .where(and(inArray(topicId, topicIds), isNull(bankId), isNull(pictureId), isNull(deletedAt)))
    .orderBy(questions.id);
  const exams = await db
    .select({ questionIds: quizzes.questionIds })
    .from(quizzes)
    .where(and(isNotNull(quizzes.exam), isNull(quizzes.deletedAt)));
  const idsInExams = new Set(exams.flatMap(({ questionIds }) => questionIds));

  // A duplicated quiz holds the same questions under other ids.
  const byWording = groupedBy(filed, ({ stem, options }) => JSON.stringify([stem, options]));
  return [...byWording.values()]
    .filter((copies) => copies.every(({ id }) => !idsInExams.has(id)))
    .flatMap((copies) => copies.slice(0, 1));
}
