import { SECOND } from '@clicker/core/durations';
import { type Attempt, secondsLeft } from '@clicker/core/homework/attempt';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/useDevice';
import { useTime } from '../../device/useTime';
import { Icon } from '../../ui/Icon';
import { Timer } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

/** A timed test's clock. The screen stays on while it shows, since the working is on paper. */
export function TimeLeft({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation();
  const { display } = useDevice();
  const left = secondsLeft(attempt, useTime(SECOND));
  const minutes = Math.floor(left / 60);
  const seconds = String(left % 60).padStart(2, '0');
  useEffect(() => display.keepAwake(), [display]);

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
