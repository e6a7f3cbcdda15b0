import type { Mission } from '@clicker/core/rewards/missions';
import { COINS_PER_MISSION } from '@clicker/core/rewards/rewards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../ui/Badge';
import { Check, Compass, Target, Timer, Zap } from '../../ui/icons';
import { ListHeading } from '../../ui/ListRow';
import { MeterRow } from '../../ui/MeterRow';

const ICONS = { answered: Zap, correct: Target, topics: Compass, mockTests: Timer };

interface Props {
  missions: Mission[];
  onPress?: () => void;
}

export function Missions({ missions, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const coins = COINS_PER_MISSION;
  const allDone = missions.every(({ done }) => done);
  return (
    <>
      <ListHeading title={allDone ? t('rewards.allDone') : t('rewards.missions', { coins })} />
      {missions.map(({ goal, target, progress, done }) => (
        <MeterRow
          key={goal}
          start={<IconBadge icon={done ? Check : ICONS[goal]} lit={done} />}
          title={t(`rewards.goals.${goal}`, { target })}
          figure={
            done
              ? t('rewards.earned', { coins })
              : t('common.outOf', { value: progress, total: target })
          }
          value={progress}
          max={target}
          onPress={onPress}
        />
      ))}
    </>
  );
}
