import { choicesOf } from '@clicker/core/results/marking';
import type { ShownQuestion } from '@clicker/core/rows/question';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { ChoiceBars } from '../questions/ChoiceBars';
import { Stem } from '../questions/Stem';
import { SolutionButton } from '../solutions/SolutionButton';

export function QuestionPreview({
  question,
  number,
  children,
}: {
  question: ShownQuestion;
  number: number;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <Column padded gap="tiny">
        {question.difficulty && (
          <Text variant="label" color="quietText">
            {t(`difficulties.${question.difficulty}`)}
          </Text>
        )}
        <Stem question={question} number={number} />
        <ChoiceBars
          question={question}
          choices={choicesOf(question, { showIdk: false })}
          counts={null}
          keyShown
          size="summary"
        />
        <SolutionButton question={question} />
        {children}
      </Column>
    </>
  );
}
