import { presentPupils } from '@clicker/core/live/state';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { pupilName } from '../roster/pupil-name';
import { useLive } from './useLive';

/** A clicker gets no receipt, so pupils watch their roll number light up. It shows no choices. */
export function AnsweredGrid({ only }: { only?: readonly string[] }): ReactNode {
  const { state } = useLive();
  return (
    <View style={styles.grid}>
      {presentPupils(state)
        .filter(({ id }) => only?.includes(id) ?? true)
        .map((pupil) => (
          <Cell key={pupil.id} pupil={pupil} answered={state.answers.has(pupil.id)} />
        ))}
    </View>
  );
}

interface CellProps {
  pupil: Enrollment;
  answered: boolean;
}

/** Memoised, so that a press redraws one cell and not the whole class. */
const Cell = memo(function Cell({ pupil, answered }: CellProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const value = answered ? t('live.hasAnswered') : t('results.unanswered');

  return (
    <View
      accessible
      aria-label={t('form.labelAndValue', { label: pupilName(pupil, t), value })}
      style={[styles.cell, { backgroundColor: answered ? colors.accent : colors.raised }]}
    >
      <Text
        variant={answered ? 'label' : 'caption'}
        color={answered ? 'onAccent' : 'quietText'}
        lines={1}
        centered
      >
        {pupil.rollNumber ?? pupil.rosterName}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  cell: {
    minWidth: 28,
    maxWidth: 90,
    paddingHorizontal: 2,
    paddingVertical: 1,
    borderRadius: radius.small,
  },
});
