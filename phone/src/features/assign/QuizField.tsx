import type { Quiz } from '@clicker/core/rows/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../store/hooks';
import { ListField } from '../../ui/form/ListField';
import { Column } from '../../ui/layout';
import { readQuizzes } from '../library/quizzes';

interface Props {
  quizId: string | undefined;
  onChange: (quiz: Quiz) => void;
}

export function QuizField({ quizId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const quizzes = useRead(readQuizzes).data ?? [];

  function pick(pickedId: string): void {
    const quiz = quizzes.find(({ id }) => id === pickedId);
    if (quiz) onChange(quiz);
  }

  return (
    <Column padded>
      <ListField
        label={t('assign.quiz')}
        options={quizzes.map(({ id, title, questionIds }) => ({
          value: id,
          label: title,
          detail: t('quiz.questionCount', { count: questionIds.length }),
        }))}
        emptyTitle={t('library.empty')}
        value={quizId}
        onChange={pick}
      />
    </Column>
  );
}
