import {
  addTime,
  EXTRA_SECONDS,
  isGettingReady,
  pause,
  resume,
  secondsLeft,
} from '@clicker/core/live/round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlertText } from '../../ui/AlertText';
import { IconButton } from '../../ui/IconButton';
import { ClockPlus, Pause, Play } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useLive, useTickingTime } from './useLive';

export function Countdown(): ReactNode {
  const { t } = useTranslation();
  const { session, state } = useLive();
  const now = useTickingTime();
  const { round } = state;
  const seconds = secondsLeft(round, now);

  if (round.revealed) return null;
  if (isGettingReady(round, now)) return <Text variant="heading">{t('countdown.getReady')}</Text>;
  if (seconds === null) return <Text variant="heading">{t('countdown.answerNow')}</Text>;

  const more = (
    <IconButton
      icon={ClockPlus}
      label={t('countdown.add', { seconds: EXTRA_SECONDS })}
      onPress={() => session.applyToRound(addTime)}
    />
  );
  if (seconds === 0) {
    return (
      <Row gap="none">
        <AlertText variant="heading">{t('countdown.timeUp')}</AlertText>
        {more}
      </Row>
    );
  }
  return (
    <Row gap="none">
      <View accessible role="timer" aria-label={t('countdown.left', { count: seconds })}>
        <Text variant="count">{t('countdown.seconds', { seconds })}</Text>
      </View>
      {round.pausedMs === null ? (
        <IconButton
          icon={Pause}
          label={t('countdown.pause')}
          onPress={() => session.applyToRound(pause)}
        />
      ) : (
        <IconButton
          icon={Play}
          label={t('countdown.resume')}
          onPress={() => session.applyToRound(resume)}
        />
      )}
      {more}
    </Row>
  );
}
