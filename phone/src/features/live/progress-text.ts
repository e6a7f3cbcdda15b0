import { type LivePlan, progressOf } from '@clicker/core/live/plan';
import type { TFunction } from 'i18next';

/** "Question 2 of 5". A poll goes on for as long as the teacher likes, so it has no total. */
export function progressText(plan: LivePlan, t: TFunction): string {
  const { number, total } = progressOf(plan);
  if (plan.session.quizId === null) return t('quiz.question', { number });
  return t('live.progress', { number, total });
}
