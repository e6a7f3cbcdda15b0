import { type Attempt, deadlineOf, handInTime, withAnswer } from '@clicker/core/homework/attempt';
import { practiceWorkOf } from '@clicker/core/practice/practice-work';
import { markAnswers, type UnmarkedAnswer } from '@clicker/core/results/marking';
import { eq } from 'drizzle-orm';
import { localDateOf } from '../../device/local-date';
import { attempts } from '../../store/homework-tables';
import type { Database, Edit, Store } from '../../store/store';

export type AttemptHeading = Omit<Attempt, 'questions' | 'answers'>;

export function readAttemptHeadings(db: Database): Promise<AttemptHeading[]> {
  const { id, purpose, title, startedAt, durationMin } = attempts;
  return db.select({ id, purpose, title, startedAt, durationMin }).from(attempts);
}

/** Null once it has been handed in. */
export async function readAttempt(db: Database, attemptId: string): Promise<Attempt | null> {
  const [attempt] = await db.select().from(attempts).where(eq(attempts.id, attemptId));
  return attempt ?? null;
}

export function answerAt(answeredAt: number, questionId: string, choice: number): UnmarkedAnswer {
  return { questionId, choice, attempt: 1, answeredAt, localDate: localDateOf(answeredAt) };
}

export function saveChoice(
  store: Store,
  { attemptId, questionId, choice }: { attemptId: string; questionId: string; choice: number },
): Promise<void> {
  const answer = answerAt(store.now(), questionId, choice);
  return store.editLocally(async (db) => {
    const attempt = await readAttempt(db, attemptId);
    if (!attempt) return;
    const answers = withAnswer(attempt, answer);
    await db.update(attempts).set({ answers }).where(eq(attempts.id, attemptId));
  });
}

export async function countUnanswered(store: Store, attemptId: string): Promise<number> {
  const attempt = await store.read((db) => readAttempt(db, attemptId));
  return attempt ? attempt.questions.length - attempt.answers.length : 0;
}

export function handIn(store: Store, attemptId: string): Promise<void> {
  return store.edit(async (edit) => {
    const [attempt] = await edit.db.delete(attempts).where(eq(attempts.id, attemptId)).returning();
    if (attempt) await saveSheet(edit, store.userId, attempt, handInTime(attempt, store.now()));
  });
}

/** Hands in each test whose time is up, whether or not it is on the screen. */
export async function handInExpired(store: Store): Promise<void> {
  for (const attempt of await store.read(readAttemptHeadings)) {
    if (deadlineOf(attempt) <= store.now()) await handIn(store, attempt.id);
  }
}

async function saveSheet(
  { save }: Edit,
  studentId: string,
  { id, purpose, title, questions, answers }: Attempt,
  submittedAt: number,
): Promise<void> {
  const sheet = { id, submittedAt, deletedAt: null };
  if (purpose.kind === 'mockTest') {
    const work = practiceWorkOf(answers, questions);
    await save('practiceSheets', [{ ...sheet, ...purpose, ...work, studentId, title }]);
    return;
  }

  const { assignmentId: activityId, classId, enrollmentId } = purpose;
  const work = { absent: false, answers: markAnswers(answers, questions) };
  await save('sheets', [{ ...sheet, ...work, activityId, classId, enrollmentId }]);
}
