import { detailsAfterEdit } from '@clicker/core/bank/edited-question';
import type { Question } from '@clicker/core/rows/question';
import type { Quiz } from '@clicker/core/rows/quiz';
import { desc, eq, inArray, isNull } from 'drizzle-orm';
import { firstRow } from '../../store/first-row';
import type { Database, Store } from '../../store/store';
import { questions, quizzes } from '../../store/tables';
import type { QuizContent } from './quiz-form';

export interface WholeQuiz extends Quiz {
  questions: Question[];
}

export function readQuizzes(db: Database): Promise<Quiz[]> {
  return db
    .select()
    .from(quizzes)
    .where(isNull(quizzes.deletedAt))
    .orderBy(desc(quizzes.createdAt));
}

export async function readQuiz(db: Database, quizId: string): Promise<WholeQuiz> {
  const quiz = firstRow(await db.select().from(quizzes).where(eq(quizzes.id, quizId)));
  return { ...quiz, questions: await readQuestions(db, quiz.questionIds) };
}

async function readQuestions(db: Database, ids: string[]): Promise<Question[]> {
  const found = await db.select().from(questions).where(inArray(questions.id, ids));
  return found.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

/** Saves every question, changed or not, so that of two phones' edits the later one wins whole. */
export function saveQuiz(store: Store, content: QuizContent & { id: string }): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const [stored] = await db.select().from(quizzes).where(eq(quizzes.id, content.id));
    const before = await readQuestions(db, stored?.questionIds ?? []);
    const owned = { ownerId: store.userId, deletedAt: null };

    const kept = content.questions.map(({ questionId: id, ...question }) => ({
      ...question,
      ...owned,
      id,
      ...detailsAfterEdit(
        before.find((old) => old.id === id),
        question,
      ),
    }));
    const questionIds = kept.map((question) => question.id);
    const removed = before
      .filter((question) => !questionIds.includes(question.id))
      .map((question) => ({ ...question, deletedAt: store.now() }));

    await save('questions', [...kept, ...removed]);
    const createdAt = stored?.createdAt ?? store.now();
    await save('quizzes', [
      { ...owned, id: content.id, title: content.title, questionIds, createdAt },
    ]);
  });
}

export function deleteQuiz(store: Store, quizId: string): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const { questions: itsQuestions, ...quiz } = await readQuiz(db, quizId);
    const deletedAt = store.now();
    await save(
      'questions',
      itsQuestions.map((question) => ({ ...question, deletedAt })),
    );
    await save('quizzes', [{ ...quiz, deletedAt }]);
  });
}
