import type { Quiz } from '@clicker/core/rows/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListChecks, Plus } from '../../ui/icons';
import { List } from '../../ui/List';
import { IconRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { usePullToSync } from '../sync/useSync';
import { readQuizzes } from './quizzes';

export function QuizList({ onPick }: { onPick: (quiz: Quiz) => void }): ReactNode {
  const { t } = useTranslation();
  const quizzes = useRead(readQuizzes);
  const pullToSync = usePullToSync();
  if (!quizzes.data) return <Loading query={quizzes} />;

  return (
    <List
      items={quizzes.data}
      keyOf={(quiz) => quiz.id}
      renderItem={(quiz) => (
        <IconRow
          icon={ListChecks}
          title={quiz.title}
          detail={t('quiz.questionCount', { count: quiz.questionIds.length })}
          onPress={() => onPick(quiz)}
        />
      )}
      empty={<EmptyState title={t('library.empty')} detail={t('library.emptyDetail')} />}
      pullToRefresh={pullToSync}
    />
  );
}

export function NewQuizButton({ kind }: { kind: 'main' | 'tonal' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      kind={kind}
      icon={Plus}
      label={t('quiz.new')}
      onPress={() => navigation.navigate('NewQuiz')}
    />
  );
}
