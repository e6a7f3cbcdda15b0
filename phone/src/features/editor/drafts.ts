import { and, desc, eq, isNull } from 'drizzle-orm';
import { quizDrafts } from '../../store/draft-tables';
import { quizzes } from '../../store/library-tables';
import type { Database, Store } from '../../store/store';
import { upsert } from '../../store/upsert';
import { readQuiz, writeCopy, writeQuiz } from '../library/quizzes';
import { type FinishedQuiz, type QuizForm, quizFormOf, quizFormSchema } from './quiz-form';

export function readDrafts(db: Database): Promise<{ id: string; title: string }[]> {
  return db
    .select({ id: quizDrafts.id, title: quizDrafts.title })
    .from(quizDrafts)
    .orderBy(desc(quizDrafts.editedAt));
}

/** The draft if there is one, or else the saved quiz. Null for a quiz that is yet to be written. */
export async function readQuizForm(db: Database, quizId: string): Promise<QuizForm | null> {
  const [draft] = await db.select().from(quizDrafts).where(eq(quizDrafts.id, quizId));
  return draft ? quizFormSchema.parse(draft.form) : readSavedForm(db, quizId);
}

async function readSavedForm(db: Database, quizId: string): Promise<QuizForm | null> {
  const [saved] = await db
    .select({ id: quizzes.id })
    .from(quizzes)
    .where(and(eq(quizzes.id, quizId), isNull(quizzes.deletedAt)));
  return saved ? quizFormOf(await readQuiz(db, quizId)) : null;
}

export function keepDraft(store: Store, form: QuizForm): Promise<void> {
  const pictureIds = form.questions.flatMap(({ pictureId }) => pictureId ?? []);
  const draft = { id: form.id, title: form.title, editedAt: store.now(), pictureIds, form };
  return store.write((db) => upsert(db, quizDrafts, [draft]));
}

/** If another device has changed the quiz since the draft was begun, both versions are kept. */
export function saveDraft(
  store: Store,
  { quiz, copyTitle }: { quiz: FinishedQuiz; copyTitle: string },
): Promise<{ asCopy: boolean }> {
  return store.edit(async (edit) => {
    const saved = await readSavedForm(edit.db, quiz.id);
    const asCopy = saved !== null && saved.begunFrom !== quiz.begunFrom;
    if (asCopy) await writeCopy(store, edit, { ...quiz, title: copyTitle });
    else await writeQuiz(store, edit, quiz);

    await edit.db.delete(quizDrafts).where(eq(quizDrafts.id, quiz.id));
    return { asCopy };
  });
}

export async function discardDraft(store: Store, quizId: string): Promise<void> {
  await store.edit(({ db }) => db.delete(quizDrafts).where(eq(quizDrafts.id, quizId)));
}
