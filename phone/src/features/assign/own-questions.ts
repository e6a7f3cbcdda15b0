import { groupedBy } from '@clicker/core/grouped';
import { wordingOf } from '@clicker/core/homework/question-set';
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
  return [...groupedBy(filed, wordingOf).values()]
    .filter(agreeOnKey)
    .filter((copies) => copies.every(({ id }) => !idsInExams.has(id)))
    .flatMap((copies) => copies.slice(0, 1));
}

/** The teacher may have corrected one copy, and nothing tells which. */
function agreeOnKey(copies: Question[]): boolean {
  return new Set(copies.map(({ options, correctIndex }) => options[correctIndex])).size === 1;
}
