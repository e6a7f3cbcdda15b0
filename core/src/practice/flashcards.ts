import { type Card, createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';
import { DAY } from '../durations';
import { cardKey, type CardSides, type Schedule } from '../rows/flashcard';
import type { ShownQuestion } from '../rows/question';

/** A miss whose card has not been reviewed in this time is let go, so that the pile stays small. */
export const MISS_KEPT_FOR = 30 * DAY;

export const RECALLS = ['forgot', 'hard', 'knew'] as const;
export type Recall = (typeof RECALLS)[number];

const RATINGS = { forgot: Rating.Again, hard: Rating.Hard, knew: Rating.Good } as const;

/** In whole days, since a child may get the phone only once a day. */
const scheduler = fsrs({ enable_short_term: false });

export interface Miss extends CardSides {
  missedAt: number;
}

export interface DueCard extends Miss {
  /** Null before its first review. */
  schedule: Schedule | null;
}

/** Null for a question that has no card and makes no sense without its picture. */
export function cardOf(question: ShownQuestion): CardSides | null {
  const { flashcard, figure, pictureId, stem, options, correctIndex } = question;
  if (flashcard) return flashcard;
  const key = options.find((_option, index) => index === correctIndex);
  return figure || pictureId || key === undefined ? null : { front: stem, back: key };
}

/** A card is due when its schedule says so, or when it has been missed since its last review. */
export function dueCards(
  reviewed: readonly (CardSides & Schedule)[],
  misses: readonly Miss[],
  endOfToday: number,
): DueCard[] {
  const schedules = new Map(reviewed.map((card) => [cardKey(card), card]));
  const isSinceReview = (miss: Miss): boolean =>
    miss.missedAt > (schedules.get(cardKey(miss))?.reviewedAt ?? 0);

  const due = new Map<string, DueCard>();
  for (const card of reviewed.filter(({ dueAt }) => dueAt <= endOfToday)) {
    due.set(cardKey(card), { front: card.front, back: card.back, missedAt: 0, schedule: card });
  }
  for (const miss of misses.filter(isSinceReview).sort((a, b) => a.missedAt - b.missedAt)) {
    due.set(cardKey(miss), { ...miss, schedule: schedules.get(cardKey(miss)) ?? null });
  }
  return [...due.values()];
}

export function nextSchedule(
  { schedule, missedAt }: DueCard,
  recall: Recall,
  now: number,
): Schedule {
  const { card } = scheduler.next(schedulerCardOf(schedule, now), now, RATINGS[recall]);
  const { stability, difficulty, due } = card;
  // A miss in class is dated by the teacher's phone, which may be ahead of this one.
  return { stability, difficulty, reviewedAt: Math.max(now, missedAt), dueAt: due.getTime() };
}

function schedulerCardOf(schedule: Schedule | null, now: number): Card {
  const unseen = createEmptyCard(now);
  if (!schedule) return unseen;

  const { stability, difficulty, reviewedAt } = schedule;
  // The scheduler refuses a review that comes before the last one, as a wrong clock can make it.
  const lastReview = new Date(Math.min(reviewedAt, now));
  return { ...unseen, state: State.Review, stability, difficulty, last_review: lastReview };
}
