import { SECOND } from '@clicker/core/durations';
import { secondsLeft } from '@clicker/core/homework/attempt';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTime } from '../../device/useTime';
import { Icon } from '../../ui/Icon';
import { Timer } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { AttemptHeading } from './attempts';

export function TimeLeft({ attempt }: { attempt: AttemptHeading }): ReactNode {
  const { t } = useTranslation();
  const left = secondsLeft(attempt, useTime(SECOND));
  const minutes = Math.floor(left / 60);
  const seconds = String(left % 60).padStart(2, '0');

  return (
    <View
      accessible
      role="timer"
      aria-label={t('attempt.timeLeft', { minutes, seconds })}
      style={styles.clock}
    >
      <Icon shape={Timer} color="accent" size={20} />
      <Text variant="heading" color={minutes === 0 ? 'accent' : 'text'}>
        {t('attempt.clock', { minutes, seconds })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center', gap: space.tiny, paddingEnd: space.medium },
});
