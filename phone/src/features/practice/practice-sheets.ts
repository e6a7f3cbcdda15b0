import { practiceWorkOf } from '@clicker/core/practice/practice-work';
import type { UnmarkedAnswer } from '@clicker/core/results/marking';
import type { Course } from '@clicker/core/rows/course';
import type { PracticeSheet } from '@clicker/core/rows/practice-sheet';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { and, gte, inArray } from 'drizzle-orm';
import { practiceSheets } from '../../store/practice-tables';
import type { Database, Store } from '../../store/store';

export function readRecentPractice(
  db: Database,
  studentIds: string[],
  since: number,
): Promise<PracticeSheet[]> {
  const { studentId, submittedAt } = practiceSheets;
  return db
    .select()
    .from(practiceSheets)
    .where(and(inArray(studentId, studentIds), gte(submittedAt, since)));
}

interface Round {
  id: string;
  course: Course;
  title: string;
  questions: AskedQuestion[];
  /** To the first so many questions. */
  answers: UnmarkedAnswer[];
}

/** It is saved again at each answer, so a round counts however early it is left. */
export async function saveRound(store: Store, round: Round): Promise<UnmarkedAnswer[]> {
  const { id, course, title, questions, answers } = round;
  const work = practiceWorkOf(answers, questions.slice(0, answers.length));
  const sheet = { id, title, studentId: store.userId, submittedAt: store.now(), deletedAt: null };
  await store.edit(({ save }) =>
    save('practiceSheets', [{ ...sheet, ...course, ...work, kind: 'round' }]),
  );
  return answers;
}
