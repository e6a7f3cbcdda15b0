import { marksOf } from '@clicker/core/results/exam';
import type { Tally } from '@clicker/core/results/tally';
import type { Session } from '@clicker/core/rows/session';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';
import { Accuracy } from './Accuracy';

/** One pupil's result: marks for an exam, accuracy for a quiz, and nothing for a poll. */
export function Score({
  session: { quizId, exam },
  tally,
}: {
  session: Session;
  tally: Tally;
}): ReactNode {
  const { t } = useTranslation();
  if (quizId === null) return null;
  if (!exam) return <Accuracy tally={tally} />;

  const scored = marksOf(tally, exam) ?? t('common.noFigure');
  return <Text variant="heading">{t('exam.score', { scored, total: exam.marks })}</Text>;
}
