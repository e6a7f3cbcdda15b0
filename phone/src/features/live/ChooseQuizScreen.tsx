import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { NewQuizButton, QuizList } from '../library/QuizList';

export function ChooseQuizScreen({ route, navigation }: ScreenProps<'ChooseQuiz'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  return (
    <Screen
      top={<BackBar title={t('ready.chooseQuiz')} />}
      scrolls={false}
      footer={<NewQuizButton kind="tonal" />}
    >
      <QuizList
        classId={classId}
        onPick={(quiz) => navigation.navigate('Ready', { classId, quizId: quiz.id })}
      />
    </Screen>
  );
}
