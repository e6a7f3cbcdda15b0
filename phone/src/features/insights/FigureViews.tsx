import { type TopicResult, weakestFirst } from '@clicker/core/insights/next-steps';
import { accuracyOf, attendanceOf, participationOf, type Tally } from '@clicker/core/results/tally';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { MeterRow } from '../../ui/MeterRow';
import { Stats } from '../../ui/Stats';
import { Text } from '../../ui/Text';
import { accuracyText, percentText } from '../results/percent-text';
import type { Counts } from './figures';

export function Headline({ total, children }: { total: Counts; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column padded gap="small">
      {children}
      <Stats
        stats={[
          { label: t('results.accuracy'), value: accuracyText(total, t) },
          { label: t('insights.participation'), value: percentText(participationOf(total), t) },
          { label: t('attendance.title'), value: percentText(attendanceOf(total), t) },
        ]}
      />
      <Text variant="caption" color="quietText">
        {t('results.answered', { ...total })}
      </Text>
    </Column>
  );
}

interface RowProps {
  title: string;
  tally: Tally;
  /** A further line. */
  note?: string;
  start?: ReactNode;
  onPress?: () => void;
}

export function AccuracyRow({ tally, note, ...row }: RowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MeterRow
      {...row}
      figure={accuracyText(tally, t)}
      detail={[t('results.answered', { ...tally }), note].filter(Boolean).join('\n')}
      value={accuracyOf(tally) ?? 0}
      max={100}
    />
  );
}

interface TopicsProps {
  topics: TopicResult[];
  limit?: number;
  onPress?: (topic: TopicResult) => void;
}

/** The weakest comes first. */
export function TopicRows({ topics, limit, onPress }: TopicsProps): ReactNode {
  return weakestFirst(topics)
    .slice(0, limit)
    .map((topic) => (
      <AccuracyRow
        key={topic.id}
        title={topic.name}
        tally={topic}
        onPress={onPress && (() => onPress(topic))}
      />
    ));
}
