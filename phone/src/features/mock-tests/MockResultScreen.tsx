import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { AnswerList } from '../results/PupilAnswers';
import { MockScoreRow } from './EarlierMockTests';
import { readMockResult } from './mock-tests';

export default function MockResultScreen({ route }: ScreenProps<'MockResult'>): ReactNode {
  const { t } = useTranslation();
  const result = useRead(readMockResult, route.params.sheetId);
  if (!result.data) return <LoadingScreen query={result} />;

  const { sheet, questions } = result.data;
  return (
    <Screen top={<BackBar title={t('mock.result')} />} scrolls={false}>
      <AnswerList
        header={<MockScoreRow sheet={sheet} />}
        questions={questions}
        answers={sheet.answers.map((answer) => ({ ...answer, questionId: answer.bankId }))}
      />
    </Screen>
  );
}
