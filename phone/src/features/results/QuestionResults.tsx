import type { QuestionResult } from '@clicker/core/results/session-results';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Fill, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { ChoiceBars } from '../questions/ChoiceBars';
import { Stem } from '../questions/Stem';
import { SolutionButton } from '../solutions/SolutionButton';
import { Accuracy } from './Accuracy';
import type { Summary } from './sessions';

interface Props {
  summary: Summary;
  header: ReactElement;
}

export function QuestionResults({ summary, header }: Props): ReactNode {
  return (
    <List
      header={header}
      items={summary.questions}
      keyOf={(result) => result.question.id}
      renderItem={(result, index) => <Result result={result} number={index + 1} />}
    />
  );
}

function Result({ result, number }: { result: QuestionResult; number: number }): ReactNode {
  const { t } = useTranslation();
  const { question, choices, counts, tally } = result;
  return (
    <Column padded gap="tiny">
      <Stem question={question} number={number} />
      <Row gap="page">
        <Fill>
          <Text variant="caption" color="quietText">
            {t('results.answered', { ...tally })}
          </Text>
        </Fill>
        {question.correctIndex !== null && <Accuracy tally={tally} />}
      </Row>
      <ChoiceBars question={question} choices={choices} counts={counts} keyShown size="summary" />
      <SolutionButton question={question} />
    </Column>
  );
}
