import { scoreOf } from '@clicker/core/class-kit/games';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { AlertText } from '../../ui/AlertText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { ActivityImage } from '../activity-image/ActivityImage';
import { changeClassKit } from '../class-kit/class-kit';
import { Stage } from '../class-kit/Stage';
import { LiveViews } from '../live/LiveViews';
import { GameSession } from './game-session';
import { outcomeOf } from './outcome';
import { Players } from './Players';
import { Standings } from './Standings';

export function GameScreen({ route, navigation }: ScreenProps<'Game'>): ReactNode {
  const { plan } = route.params;
  const { t } = useTranslation();
  const { now } = useDevice();
  const [session] = useState(() => new GameSession(plan, now));
  const [isOver, setOver] = useState(false);
  const changing = useWrite(changeClassKit);

  function end(): void {
    setOver(true);
    const score = scoreOf(session.turns);
    if (plan.game === 'classRecord' && score > (plan.record ?? 0)) {
      changing.mutate({
        classId: plan.classroom.plan.session.classId,
        change: () => ({ record: score }),
      });
    }
  }

  if (!isOver) {
    return (
      <LiveViews
        session={session}
        standings={<Standings session={session} />}
        grid={<Players session={session} />}
        endQuestion={{
          title: t('games.endTitle'),
          message: t('games.endMessage'),
          confirmLabel: t('games.endConfirm'),
        }}
        hasEnded={false}
        onEnd={end}
      />
    );
  }

  const { headline, detail } = outcomeOf(session, t);
  return (
    <Screen
      top={<BackBar title={t(`games.${plan.game}.title`)} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Stage>
        <ActivityImage />
        <AlertText variant="poster" color="accent" centered>
          {headline}
        </AlertText>
        <Text variant="item" centered>
          {detail}
        </Text>
      </Stage>
    </Screen>
  );
}
