import { desc, eq } from 'drizzle-orm';
import { quizDrafts } from '../../store/draft-tables';
import type { Database, Store } from '../../store/store';
import { quizzes } from '../../store/tables';
import { upsert } from '../../store/upsert';
import { readQuiz } from '../library/quizzes';
import { type QuizForm, quizFormOf, quizFormSchema } from './quiz-form';

export function readDrafts(db: Database): Promise<{ id: string; title: string }[]> {
  return db
    .select({ id: quizDrafts.id, title: quizDrafts.title })
    .from(quizDrafts)
    .orderBy(desc(quizDrafts.editedAt));
}

/** The draft if there is one, or else the saved quiz. Null for a quiz that is yet to be written. */
export async function readQuizForm(db: Database, quizId: string): Promise<QuizForm | null> {
  const [draft] = await db.select().from(quizDrafts).where(eq(quizDrafts.id, quizId));
  if (draft) return quizFormSchema.parse(draft.form);

  const [saved] = await db.select({ id: quizzes.id }).from(quizzes).where(eq(quizzes.id, quizId));
  return saved ? quizFormOf(await readQuiz(db, quizId)) : null;
}

export function keepDraft(store: Store, form: QuizForm): Promise<void> {
  const pictureIds = form.questions.flatMap(({ pictureId }) => pictureId ?? []);
  const draft = { id: form.id, title: form.title, editedAt: store.now(), pictureIds, form };
  return store.write((db) => upsert(db, quizDrafts, [draft]));
}

export async function discardDraft(store: Store, quizId: string): Promise<void> {
  await store.edit(({ db }) => db.delete(quizDrafts).where(eq(quizDrafts.id, quizId)));
}
