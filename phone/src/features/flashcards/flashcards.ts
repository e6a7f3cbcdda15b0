import {
  cardOf,
  type DueCard,
  dueCards,
  type Miss,
  MISS_KEPT_FOR,
  nextSchedule,
  type Recall,
} from '@clicker/core/practice/flashcards';
import { flashcardId } from '@clicker/core/rows/flashcard';
import { flashcards } from '../../store/practice-tables';
import type { Database, Store } from '../../store/store';
import { readRecentAnswers } from '../homework/recent-answers';
import { readRecentPractice } from '../practice/practice-sheets';
import { readPupilIds } from '../progress/history';

export async function readDueCards(
  db: Database,
  studentId: string,
  endOfToday: number,
): Promise<DueCard[]> {
  const reviewed = await db.select().from(flashcards).orderBy(flashcards.dueAt);
  const misses = await readMisses(db, studentId, endOfToday - MISS_KEPT_FOR);
  return dueCards(reviewed, misses, endOfToday);
}

/** In class, in homework and in practice alike. */
async function readMisses(db: Database, studentId: string, since: number): Promise<Miss[]> {
  const inClass = await readRecentAnswers(db, await readPupilIds(db, studentId), since);
  const practice = await readRecentPractice(db, [studentId], since);
  return [
    ...inClass.flatMap(({ question, answer }) => {
      const card = answer.correct === false && cardOf(question);
      return card ? { ...card, missedAt: answer.answeredAt } : [];
    }),
    ...practice.flatMap(({ missed, submittedAt }) =>
      missed.map((card) => ({ ...card, missedAt: submittedAt })),
    ),
  ];
}

export function reviewCard(
  store: Store,
  { card, recall }: { card: DueCard; recall: Recall },
): Promise<void> {
  const { front, back } = card;
  const studentId = store.userId;
  const row = { front, back, id: flashcardId(studentId, card), studentId, deletedAt: null };
  return store.edit(({ save }) =>
    save('flashcards', [{ ...row, ...nextSchedule(card, recall, store.now()) }]),
  );
}
