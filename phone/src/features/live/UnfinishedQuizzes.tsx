import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead, useWrite } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RotateCcw } from '../../ui/icons';
import { continueQuiz } from './start-session';
import {
  dismissUnfinishedQuiz,
  readUnfinishedQuizzes,
  type UnfinishedQuiz,
} from './unfinished-quizzes';
import { useGoLive } from './useGoLive';

/** Offers the questions that a class's sessions did not reach. With no class, only the latest offer. */
export function UnfinishedQuizzes({ classId }: { classId?: string }): ReactNode {
  const quizzes = useRead(readUnfinishedQuizzes).data ?? [];
  const offered = classId
    ? quizzes.filter((quiz) => quiz.classId === classId)
    : quizzes.slice(0, 1);
  return offered.map((quiz) => <Offer key={quiz.id} quiz={quiz} />);
}

function Offer({ quiz }: { quiz: UnfinishedQuiz }): ReactNode {
  const { t } = useTranslation();
  const carryOn = useWrite(continueQuiz, useGoLive(quiz.classId));
  const dismiss = useWrite(dismissUnfinishedQuiz);
  const { title, className, questionCount } = quiz;

  return (
    <Banner
      icon={RotateCcw}
      message={t('unfinished.message', { title, className, count: questionCount })}
    >
      <Button
        kind="plain"
        label={t('unfinished.dismiss')}
        onPress={() => dismiss.mutate(quiz.id)}
      />
      <Button
        kind="plain"
        label={t('unfinished.continue')}
        busy={carryOn.isPending}
        onPress={() => carryOn.mutate(quiz.id)}
      />
    </Banner>
  );
}
