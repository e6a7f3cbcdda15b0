import { scoreOf } from '@clicker/core/homework/status';
import { tallyOf } from '@clicker/core/results/tally';
import type { PracticeSheet } from '@clicker/core/rows/practice-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { readLatestMockTests } from './mock-tests';

export function EarlierMockTests(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheets = useRead(readLatestMockTests).data ?? [];
  if (sheets.length === 0) return null;

  return (
    <>
      <ListHeading title={t('mock.earlier')} />
      {sheets.map((sheet) => (
        <MockScoreRow
          key={sheet.id}
          sheet={sheet}
          onPress={() => navigation.navigate('MockResult', { sheetId: sheet.id })}
        />
      ))}
    </>
  );
}

export function MockScoreRow(props: { sheet: PracticeSheet; onPress?: () => void }): ReactNode {
  const { title, bankIds, answers, submittedAt } = props.sheet;
  const { t } = useTranslation();
  const tally = tallyOf(bankIds.length, answers);
  return (
    <ListRow
      title={title}
      detail={`${t('common.date', { at: submittedAt })} · ${t('results.answered', { ...tally })}`}
      status={<Text variant="heading">{t('exam.score', { ...scoreOf(tally, null) })}</Text>}
      onPress={props.onPress}
    />
  );
}
