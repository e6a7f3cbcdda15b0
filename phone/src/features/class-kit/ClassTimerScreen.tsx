import { MINUTE, SECOND } from '@clicker/core/durations';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { AlertText } from '../../ui/AlertText';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Pause, Play } from '../../ui/icons';
import { Grow, Row } from '../../ui/layout';
import { Meter } from '../../ui/Meter';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { useKept } from '../accounts/useKept';
import { useTickingTime } from '../live/useLive';
import { useVoice } from '../reading-aloud/useVoice';
import { Stage } from './Stage';

const MINUTES = [1, 2, 3, 5, 10, 15, 20, 30];

interface Timer {
  minutes: number;
  /** What it had left when it last stood still. */
  leftMs: number;
  /** Null while it stands still. */
  endsAt: number | null;
}

function timerOf(minutes: number): Timer {
  return { minutes, leftMs: minutes * MINUTE, endsAt: null };
}

export function ClassTimerScreen(): ReactNode {
  const { t } = useTranslation();
  const { now } = useDevice();
  const time = useTickingTime();
  const { say } = useVoice();
  const [timer = timerOf(5), setTimer] = useKept<Timer>('timer');
  const { minutes, leftMs, endsAt } = timer;
  const leftAt = (moment: number): number =>
    endsAt === null ? leftMs : Math.max(0, Math.min(leftMs, endsAt - moment));
  const seconds = Math.ceil(leftAt(time) / SECOND);
  const isUp = seconds === 0;

  const announce = useEffectEvent(() => void say(t('countdown.timeUp')));
  useEffect(() => {
    if (isUp) announce();
  }, [isUp]);

  return (
    <Screen
      top={<BackBar title={t('classKit.tools.ClassTimer')} />}
      footer={
        <Row wraps>
          <Grow>
            <Button
              kind="tonal"
              label={t('classKit.reset')}
              onPress={() => setTimer(timerOf(minutes))}
            />
          </Grow>
          <Grow>
            {endsAt === null ? (
              <Button
                icon={Play}
                label={t('ready.start')}
                onPress={() => setTimer({ ...timer, endsAt: now() + leftMs })}
              />
            ) : (
              <Button
                icon={Pause}
                label={t('labs.pause')}
                disabled={isUp}
                onPress={() => setTimer({ minutes, leftMs: leftAt(now()), endsAt: null })}
              />
            )}
          </Grow>
        </Row>
      }
    >
      <Stage>
        {isUp ? (
          <AlertText variant="poster" color="accent" centered>
            {t('countdown.timeUp')}
          </AlertText>
        ) : (
          <Text
            variant="clock"
            centered
          >{`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}</Text>
        )}
        <Meter value={seconds} max={minutes * 60} />
        {(endsAt === null || isUp) && (
          <Chips
            label={t('classKit.tools.ClassTimer')}
            options={MINUTES.map((count) => ({
              value: count,
              label: t('common.minutes', { count }),
            }))}
            value={minutes}
            onChange={(chosen) => setTimer(timerOf(chosen))}
          />
        )}
      </Stage>
    </Screen>
  );
}
