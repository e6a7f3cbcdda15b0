import { desc, eq } from 'drizzle-orm';
import { unfinishedQuizzes } from '../../store/live-tables';
import { classes } from '../../store/school-tables';
import type { Database, Store } from '../../store/store';

export interface UnfinishedQuiz {
  id: string;
  classId: string;
  className: string;
  title: string;
  questionCount: number;
}

/** Newest first. */
export async function readUnfinishedQuizzes(db: Database): Promise<UnfinishedQuiz[]> {
  const rows = await db
    .select({ quiz: unfinishedQuizzes, className: classes.name })
    .from(unfinishedQuizzes)
    .innerJoin(classes, eq(classes.id, unfinishedQuizzes.classId))
    .orderBy(desc(unfinishedQuizzes.interruptedAt));
  return rows.map(({ quiz: { id, classId, title, questions }, className }) => ({
    id,
    classId,
    className,
    title,
    questionCount: questions.length,
  }));
}

export async function dismissUnfinishedQuiz(store: Store, id: string): Promise<void> {
  await store.edit(({ db }) => db.delete(unfinishedQuizzes).where(eq(unfinishedQuizzes.id, id)));
}
