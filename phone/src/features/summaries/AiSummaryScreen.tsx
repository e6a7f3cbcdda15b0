import { withNames } from '@clicker/core/ai/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Info } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { ListNote } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { NumberedLines } from '../../ui/NumberedLines';
import { RichText } from '../../ui/RichText';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { AiButton } from '../ai/AiButton';
import { NoAiBanner } from '../ai/NoAiBanner';
import { useAiJob } from '../ai/useAiJob';
import { periodText } from '../insights/period';
import { readSummaryFigures } from './summary-figures';
import { SummedFigures } from './SummedFigures';

export function AiSummaryScreen({ route }: ScreenProps<'AiSummary'>): ReactNode {
  const { classId, enrollmentId, period, name } = route.params;
  const { t, i18n } = useTranslation();
  const ai = useAiJob('insightSummary', enrollmentId ?? classId);
  const current = useRead(readSummaryFigures, route.params, i18n.language);
  if (!current.data) return <LoadingScreen query={current} />;

  const { job } = ai;
  const { figures, names } = current.data;
  const isCurrent =
    Boolean(job?.result) &&
    JSON.stringify([job?.input, job?.names]) === JSON.stringify([figures, names]);

  return (
    <Screen
      top={<BackBar title={t('summaries.title')} detail={`${name} · ${periodText(period, t)}`} />}
      footer={
        <AiButton
          ai={ai}
          kind={isCurrent ? 'tonal' : 'main'}
          label={job?.result ? t('summaries.writeAgain') : t('summaries.write')}
          onPress={() => ai.start(figures, names)}
        />
      }
    >
      <NoAiBanner />
      {job?.result ? (
        <>
          {!isCurrent && <Banner icon={Info} message={t('summaries.stale')} />}
          <Column padded>
            <Card title={t('summaries.written', { at: job.createdAt })}>
              <RichText>{withNames(job.result.overview, job.names)}</RichText>
              <NumberedLines
                lines={job.result.nextSteps.map((step) => withNames(step, job.names))}
              />
            </Card>
          </Column>
          <SummedFigures figures={job.input} names={job.names} />
        </>
      ) : (
        <>
          <ListNote>{t('summaries.noNames')}</ListNote>
          <SummedFigures figures={figures} names={names} />
        </>
      )}
    </Screen>
  );
}
