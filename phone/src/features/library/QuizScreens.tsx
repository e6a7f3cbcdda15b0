import { type ReactNode, useState } from 'react';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { LoadingScreen } from '../../ui/Loading';
import { emptyQuestionForm, questionFormOf } from './quiz-form';
import { QuizEditor } from './QuizEditor';
import { readQuiz } from './quizzes';

export function NewQuizScreen(): ReactNode {
  const { newId } = useDevice();
  const [quizId] = useState(newId);
  const [firstQuestionId] = useState(newId);
  return (
    <QuizEditor
      quizId={quizId}
      saved={[]}
      initial={{ title: '', questions: [emptyQuestionForm(firstQuestionId)] }}
    />
  );
}

export function EditQuizScreen({ route }: ScreenProps<'EditQuiz'>): ReactNode {
  const quiz = useRead(readQuiz, route.params.quizId);
  if (!quiz.data) return <LoadingScreen query={quiz} />;

  const { id, title, questions } = quiz.data;
  return (
    <QuizEditor
      quizId={id}
      saved={questions}
      initial={{ title, questions: questions.map(questionFormOf) }}
    />
  );
}
