import { moved } from '@clicker/core/moved';
import { plainText } from '@clicker/core/text/formulas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { Reorderable } from '../../ui/Reorderable';
import { Text } from '../../ui/Text';
import type { QuestionForm } from './question-form';

interface Props {
  questions: QuestionForm[];
  onReorder: (questions: QuestionForm[]) => void;
}

export default function ReorderQuestions({ questions, onReorder }: Props): ReactNode {
  const { t } = useTranslation();
  const nameOf = ({ stem }: QuestionForm): string => plainText(stem) || t('quiz.emptyQuestion');
  return (
    <Reorderable
      items={questions}
      keyOf={({ id }) => id}
      nameOf={nameOf}
      renderItem={(question) => (
        <Column padded>
          <Text lines={2}>{nameOf(question)}</Text>
        </Column>
      )}
      onReorder={onReorder}
      onMove={(question, by) => onReorder(moved(questions, question, by))}
    />
  );
}
