import { accuracyOf, sumOf } from '@clicker/core/results/tally';
import { courseProgressOf } from '@clicker/core/rewards/certificates';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useReadInSight } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { ListHeading, ListNote } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { MeterRow } from '../../ui/MeterRow';
import { Screen } from '../../ui/Screen';
import { Stats } from '../../ui/Stats';
import { TabTop } from '../accounts/TabTop';
import { useAccount } from '../accounts/useAccounts';
import { CertificateRow } from '../certificates/CertificateRow';
import { accuracyText } from '../results/percent-text';
import { type Progress, readProgress } from './progress';
import { Trend } from './Trend';
import { trendOf } from './trend-points';

export default function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const progress = useReadInSight(readProgress, useAccount().id);
  return (
    <Screen top={<TabTop title={t('progress.title')} />}>
      {progress.data ? <Figures {...progress.data} /> : <Loading query={progress} />}
    </Screen>
  );
}

function Figures({ days, subjects, syllabuses, records, certificates }: Progress): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (days.length === 0 && certificates.length === 0) {
    return (
      <EmptyState title={t('progress.empty')} detail={t('progress.emptyDetail')}>
        <Button label={t('practice.start')} onPress={() => navigation.navigate('Practice')} />
      </EmptyState>
    );
  }

  const total = sumOf(days);
  const { strong } = courseProgressOf(
    syllabuses.flatMap(({ topics }) => topics),
    records,
  );
  return (
    <>
      <Column padded>
        <Stats
          stats={[
            { label: t('progress.answered'), value: total.answered },
            { label: t('results.accuracy'), value: accuracyText(total, t) },
            { label: t('progress.strongTopics'), value: strong },
          ]}
        />
      </Column>
      <Trend points={trendOf(days.map((day) => ({ ...day, at: dayjs(day.date).valueOf() })))} />

      <ListHeading title={t('progress.bySubject')} />
      {subjects.map((subject) => (
        <MeterRow
          key={subject.subjectName}
          title={subject.subjectName}
          figure={accuracyText(subject, t)}
          detail={t('results.answered', { ...subject })}
          value={accuracyOf(subject) ?? 0}
          max={100}
        />
      ))}

      <ListHeading title={t('progress.mastery')} />
      {syllabuses.map(({ course, subjectName, topics }) => {
        const progress = courseProgressOf(topics, records);
        return (
          <MeterRow
            key={JSON.stringify(course)}
            title={t('bank.course', { ...course, subject: subjectName })}
            figure={t('common.outOf', { value: progress.strong, total: progress.topics })}
            value={progress.strong}
            max={progress.topics}
            onPress={() => navigation.navigate('Mastery', { course, subjectName })}
          />
        );
      })}

      <ListHeading title={t('certificate.plural')} />
      {certificates.map((certificate) => (
        <CertificateRow key={certificate.id} certificate={certificate} />
      ))}
      <ListNote>{t('certificate.how')}</ListNote>
    </>
  );
}
