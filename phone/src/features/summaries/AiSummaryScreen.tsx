import { withNames } from '@clicker/core/ai/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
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
import { moveFinishedJob, readJob } from '../ai/jobs';
import { NoAiBanner } from '../ai/NoAiBanner';
import { useAiJob } from '../ai/useAiJob';
import { periodText } from '../insights/period';
import { readSummaryFigures } from './summary-figures';
import { SummedFigures } from './SummedFigures';

export function AiSummaryScreen({ route }: ScreenProps<'AiSummary'>): ReactNode {
  const { classId, enrollmentId, period, name } = route.params;
  const { t, i18n } = useTranslation();
  const slot = enrollmentId ?? classId;
  const earlierSlot = `earlier ${slot}`;
  const ai = useAiJob('insightSummary', slot);
  const earlier = useRead(readJob<'insightSummary'>, earlierSlot).data;
  const setAside = useWrite(moveFinishedJob);
  const current = useRead(readSummaryFigures, route.params, i18n.language);
  if (!current.data) return <LoadingScreen query={current} />;

  const job = ai.job?.result ? ai.job : earlier;
  const { figures, names } = current.data;
  const isCurrent =
    Boolean(job?.result) &&
    JSON.stringify([job?.input, job?.names]) === JSON.stringify([figures, names]);

  /** The last summary stays in sight until a new one has arrived. */
  function write(): void {
    if (setAside.isPending) return;
    const start = (): void => ai.start(figures, names);
    if (ai.job?.result) setAside.mutate({ from: slot, to: earlierSlot }, { onSuccess: start });
    else start();
  }

  return (
    <Screen
      top={<BackBar title={t('summaries.title')} detail={`${name} · ${periodText(period, t)}`} />}
      footer={
        <AiButton
          ai={ai}
          kind={isCurrent ? 'tonal' : 'main'}
          label={job?.result ? t('summaries.writeAgain') : t('summaries.write')}
          onPress={write}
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
