import type { Rewards } from '@clicker/core/rewards/rewards';
import { type Badge, BADGE_STREAKS } from '@clicker/core/rewards/streak';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../ui/Badge';
import { Crown, type IconShape, Medal, Trophy } from '../../ui/icons';
import { ListHeading } from '../../ui/ListRow';
import { MeterRow } from '../../ui/MeterRow';

const ICONS: Record<Badge, IconShape> = { 7: Medal, 30: Trophy, 100: Crown };

export function Badges({ badges, streak }: Rewards): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListHeading title={t('rewards.badges')} />
      {BADGE_STREAKS.map((days) => {
        const isWon = badges.includes(days);
        return (
          <MeterRow
            key={days}
            start={<IconBadge icon={ICONS[days]} lit={isWon} />}
            title={t('rewards.badge', { days })}
            figure={
              isWon ? t('rewards.won') : t('common.outOf', { value: streak.days, total: days })
            }
            value={isWon ? days : streak.days}
            max={days}
          />
        );
      })}
    </>
  );
}
