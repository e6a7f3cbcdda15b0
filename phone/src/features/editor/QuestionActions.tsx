import { MAX_QUESTIONS } from '@clicker/core/rows/quiz';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useConfirm } from '../../ui/Confirm';
import { IconButton } from '../../ui/IconButton';
import { ArrowUpDown, BookOpen, Trash } from '../../ui/icons';
import { Spinner } from '../../ui/Loading';
import { Picker } from '../../ui/Picker';
import { isBlank, type QuestionForm } from './question-form';

/** It imports Reanimated, which is too large to load while the app starts. */
const ReorderQuestions = lazy(() => import('./ReorderQuestions'));

interface Props {
  quizId: string;
  questions: QuestionForm[];
  shown: number;
  onChange: (questions: QuestionForm[], show: number) => void;
}

/** The editor's top bar buttons: add from the bank, reorder, and remove the question in sight. */
export function QuestionActions({ quizId, questions, shown, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [reordering, setReordering] = useState(false);
  const room = MAX_QUESTIONS - questions.filter((question) => !isBlank(question)).length;

  function confirmRemoval(): void {
    confirm({
      title: t('quiz.removeQuestionTitle', { number: shown + 1 }),
      message: t('quiz.removeQuestionMessage'),
      confirmLabel: t('common.remove'),
      onConfirm: () =>
        onChange(
          questions.filter((_question, index) => index !== shown),
          Math.max(0, shown - 1),
        ),
    });
  }

  return (
    <>
      {room > 0 && (
        <IconButton
          icon={BookOpen}
          label={t('quiz.fromBank')}
          onPress={() => navigation.navigate('Bank', { use: { editing: { quizId, room } } })}
        />
      )}
      {questions.length > 1 && (
        <>
          <IconButton
            icon={ArrowUpDown}
            label={t('quiz.reorder')}
            onPress={() => setReordering(true)}
          />
          <IconButton icon={Trash} label={t('quiz.removeQuestion')} onPress={confirmRemoval} />
        </>
      )}
      {reordering && (
        <Picker title={t('quiz.reorder')} onClose={() => setReordering(false)}>
          <Suspense fallback={<Spinner />}>
            <ReorderQuestions
              questions={questions}
              onReorder={(reordered) => onChange(reordered, shown)}
            />
          </Suspense>
        </Picker>
      )}
    </>
  );
}
