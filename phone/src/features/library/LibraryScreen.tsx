import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { TabTop } from '../accounts/TabTop';
import { NewQuizButton, QuizList } from './QuizList';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      top={<TabTop title={t('library.title')} />}
      scrolls={false}
      footer={<NewQuizButton kind="main" />}
    >
      <QuizList onPick={(quiz) => navigation.navigate('EditQuiz', { quizId: quiz.id })} />
    </Screen>
  );
}
