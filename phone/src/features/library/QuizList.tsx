import type { Quiz } from '@clicker/core/rows/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { BookOpen, ListChecks, Plus } from '../../ui/icons';
import { List } from '../../ui/List';
import { IconRow, ListHeading } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { usePullToSync } from '../sync/useSync';
import { readQuizzes } from './quizzes';

interface Props {
  onPick: (quiz: Quiz) => void;
  /** The class that a quiz is being chosen for. */
  classId?: string;
}

export function QuizList({ onPick, classId }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const quizzes = useRead(readQuizzes);
  const pullToSync = usePullToSync();
  if (!quizzes.data) return <Loading query={quizzes} />;

  return (
    <List
      header={
        <>
          <IconRow
            icon={BookOpen}
            title={t('bank.title')}
            detail={t('bank.detail')}
            onPress={() => navigation.navigate('Bank', { classId })}
          />
          <ListHeading title={t('library.yours')} />
        </>
      }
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
