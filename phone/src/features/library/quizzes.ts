import type { OwnQuestion, Question } from '@clicker/core/rows/question';
import type { Quiz } from '@clicker/core/rows/quiz';
import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { quizDrafts } from '../../store/draft-tables';
import { firstRow } from '../../store/first-row';
import { placements, questions, quizzes } from '../../store/library-tables';
import type { Database, Edit, Store } from '../../store/store';

/** What a teacher decides about a quiz. */
export interface QuizContent extends Pick<Quiz, 'id' | 'title' | 'language' | 'exam'> {
  questions: OwnQuestion[];
  /** The folder to put it in. Without one, it stays where it is. */
  folderId?: string | null;
}

export interface WholeQuiz extends Quiz {
  questions: Question[];
}

export function readQuizzes(db: Database): Promise<Quiz[]> {
  return db
    .select()
    .from(quizzes)
    .where(isNull(quizzes.deletedAt))
    .orderBy(desc(quizzes.createdAt), quizzes.title);
}

/** The quizzes, in any folder, whose title or one of whose questions has this text in it. */
export async function searchQuizzes(db: Database, typed: string): Promise<Quiz[]> {
  const text = typed.trim().toLowerCase();
  if (text === '') return readQuizzes(db);

  const matches = await db
    .select({ id: questions.id })
    .from(questions)
    .where(and(isNull(questions.deletedAt), sql`instr(lower(${questions.stem}), ${text})`));
  const matchingIds = new Set(matches.map(({ id }) => id));

  return (await readQuizzes(db)).filter(
    ({ title, questionIds }) =>
      title.toLowerCase().includes(text) || questionIds.some((id) => matchingIds.has(id)),
  );
}

export async function readQuiz(db: Database, quizId: string): Promise<WholeQuiz> {
  const quiz = firstRow(await db.select().from(quizzes).where(eq(quizzes.id, quizId)));
  return { ...quiz, questions: await readQuestions(db, quiz.questionIds) };
}

async function readQuestions(db: Database, ids: string[]): Promise<Question[]> {
  const found = await db.select().from(questions).where(inArray(questions.id, ids));
  return found.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export function saveQuiz(store: Store, content: QuizContent): Promise<void> {
  return saveQuizzes(store, [content]);
}

export function saveQuizzes(store: Store, contents: QuizContent[]): Promise<void> {
  return store.edit(async (edit) => {
    for (const content of contents) await writeQuiz(store, edit, content);
  });
}

/** Saves every question, changed or not, so that of two phones' edits the later one wins whole. */
export async function writeQuiz(
  store: Store,
  { db, save }: Edit,
  content: QuizContent,
): Promise<void> {
  const { questions: kept, folderId, ...quiz } = content;
  const [stored] = await db.select().from(quizzes).where(eq(quizzes.id, quiz.id));
  const questionIds = kept.map(({ id }) => id);
  const removed = await readQuestions(
    db,
    stored?.questionIds.filter((id) => !questionIds.includes(id)) ?? [],
  );
  const owned = { ownerId: store.userId, deletedAt: null };
  const createdAt = stored?.createdAt ?? store.now();

  await save('questions', [
    ...kept.map((question) => ({ ...question, ...owned, language: quiz.language })),
    ...removed.map((question) => ({ ...question, deletedAt: store.now() })),
  ]);
  await save('quizzes', [{ ...quiz, ...owned, questionIds, createdAt }]);
  if (folderId) await save('placements', [{ id: quiz.id, ...owned, folderId, position: null }]);
}

/** Saves the content under new ids, beside the quiz that it came from. */
export async function writeCopy(store: Store, edit: Edit, content: QuizContent): Promise<void> {
  const [placement] = await edit.db.select().from(placements).where(eq(placements.id, content.id));
  await writeQuiz(store, edit, {
    ...content,
    id: store.newId(),
    folderId: placement?.folderId,
    questions: content.questions.map((question) => ({ ...question, id: store.newId() })),
  });
}

export function duplicateQuiz(
  store: Store,
  { quizId, title }: { quizId: string; title: string },
): Promise<void> {
  return store.edit(async (edit) => {
    await writeCopy(store, edit, { ...(await readQuiz(edit.db, quizId)), title });
  });
}

export function moveQuiz(
  store: Store,
  { quizId, folderId }: { quizId: string; folderId: string | null },
): Promise<void> {
  const placement = {
    id: quizId,
    ownerId: store.userId,
    folderId,
    position: null,
    deletedAt: null,
  };
  return store.edit(({ save }) => save('placements', [placement]));
}

export function deleteQuiz(store: Store, quizId: string): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const quiz = await readQuiz(db, quizId);
    const deletedAt = store.now();
    await save(
      'questions',
      quiz.questions.map((question) => ({ ...question, deletedAt })),
    );
    await save('quizzes', [{ ...quiz, deletedAt }]);
    await db.delete(quizDrafts).where(eq(quizDrafts.id, quizId));
  });
}
