import type { ShownQuestion } from '@clicker/core/rows/question';
import { plainText } from '@clicker/core/text/formulas';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../../store/hooks';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchBox } from '../../../ui/form/SearchBox';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { readQuiz, searchQuizzes } from '../../library/quizzes';

interface Props {
  quizId: string | null;
  onOpen: (quizId: string) => void;
  onPick: (question: ShownQuestion) => void;
}

export function LibraryQuestions({ quizId, onOpen, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const quizzes = useRead(searchQuizzes, search).data;
  if (quizId) return <Questions quizId={quizId} onPick={onPick} />;

  return (
    <>
      <SearchBox label={t('whiteboard.findQuiz')} value={search} onChange={setSearch} />
      <List
        items={quizzes ?? []}
        keyOf={({ id }) => id}
        renderItem={({ id, title, questionIds }) => (
          <ListRow
            title={title}
            detail={t('quiz.questionCount', { count: questionIds.length })}
            onPress={() => onOpen(id)}
          />
        )}
        empty={quizzes && <EmptyState title={t('whiteboard.noQuiz')} />}
      />
    </>
  );
}

function Questions({ quizId, onPick }: Pick<Props, 'onPick'> & { quizId: string }): ReactNode {
  const questions = useRead(readQuiz, quizId).data?.questions ?? [];
  return (
    <List
      items={questions}
      keyOf={({ id }) => id}
      renderItem={(question) => (
        <ListRow title={plainText(question.stem)} onPress={() => onPick(question)} />
      )}
    />
  );
}
