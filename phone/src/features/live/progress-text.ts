import type { LivePlan } from '@clicker/core/live/plan';
import type { TFunction } from 'i18next';

/** "Question 2 of 5". A poll goes on for as long as the teacher likes, so it has no total. */
export function progressText({ session, upcoming }: LivePlan, t: TFunction): string {
  const number = session.questions.length;
  if (session.quizId === null) return t('quiz.question', { number });
  return t('live.progress', { number, total: number + upcoming.length });
}
