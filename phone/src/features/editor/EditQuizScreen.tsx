import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { LoadingScreen } from '../../ui/Loading';
import { readQuizForm } from './drafts';
import { questionFormOf } from './question-form';
import { EMPTY_EXAM, type QuizForm } from './quiz-form';
import { QuizEditor } from './QuizEditor';

export function EditQuizScreen({ route }: ScreenProps<'EditQuiz'>): ReactNode {
  const { quizId, folderId = null, isExam, fromBank } = route.params;
  const { i18n } = useTranslation();
  const [firstQuestionId] = useState(useDevice().newId);
  const stored = useRead(readQuizForm, quizId);
  if (stored.data === undefined) return <LoadingScreen query={stored} />;

  const empty: QuizForm = {
    id: quizId,
    folderId,
    begunFrom: null,
    title: '',
    language: i18n.language,
    exam: isExam ? EMPTY_EXAM : null,
    questions: [questionFormOf(firstQuestionId)],
  };
  return <QuizEditor initial={stored.data ?? empty} fromBank={fromBank} />;
}
