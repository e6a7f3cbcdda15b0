import { scoreOf, type Status } from '@clicker/core/homework/status';
import type { Tally } from '@clicker/core/results/tally';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag, type Tone } from '../../ui/Tag';
import { Text } from '../../ui/Text';

const TONES: Record<Status, Tone> = {
  assigned: 'quiet',
  started: 'warm',
  overdue: 'loud',
  submitted: 'quiet',
  submittedLate: 'warm',
};

interface Props {
  status: Status;
  /** Null until the work is handed in. */
  tally: Tally | null;
  marks: number | null;
}

/** Where one pupil stands on one assignment. Teacher, pupil and parent all see this one. */
export function StatusMark({ status, tally, marks }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      {tally && <Text variant="heading">{t('exam.score', { ...scoreOf(tally, marks) })}</Text>}
      <Tag label={t(`homework.statuses.${status}`)} tone={TONES[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'flex-end' },
});
