import { type Assignment, kindOf } from '@clicker/core/rows/assignment';
import type { TFunction } from 'i18next';

/** Such as "Timed test · 10 questions · 20 min". */
export function factsOf(work: Pick<Assignment, 'durationMin' | 'questions'>, t: TFunction): string {
  const facts = [
    t(`homework.kinds.${kindOf(work)}`),
    t('quiz.questionCount', { count: work.questions.length }),
    work.durationMin !== null && t('common.minutes', { count: work.durationMin }),
  ];
  return facts.filter(Boolean).join(' · ');
}
