import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Plus } from '../../ui/icons';
import { Grow, Row } from '../../ui/layout';

export function NewQuizButtons({ folderId }: { folderId?: string }): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const navigation = useAppNavigation();
  const begin = (isExam: boolean): void =>
    navigation.navigate('EditQuiz', { quizId: newId(), folderId, isExam });

  return (
    <Row wraps>
      <Grow>
        <Button kind="tonal" icon={Plus} label={t('exam.new')} onPress={() => begin(true)} />
      </Grow>
      <Grow>
        <Button icon={Plus} label={t('quiz.new')} onPress={() => begin(false)} />
      </Grow>
    </Row>
  );
}
