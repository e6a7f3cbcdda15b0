import { presentPupils } from '@clicker/core/live/state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useLive } from './useLive';

export function AnsweredCount(): ReactNode {
  const { t } = useTranslation();
  const { state } = useLive();
  const answered = state.answers.size;
  const asked = presentPupils(state).length;

  return (
    <View accessible aria-label={t('results.answered', { answered, asked })} style={styles.count}>
      <Text variant="count" color="accent">
        {answered}
      </Text>
      <Text variant="heading" color="quietText">
        {t('live.outOf', { asked })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'baseline', gap: space.small },
});
