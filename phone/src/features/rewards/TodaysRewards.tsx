import type { ReactNode } from 'react';
import { useAccount } from '../accounts/useAccounts';
import { Missions } from './Missions';
import { StreakCard } from './StreakCard';
import { useRewards } from './useRewards';

export function TodaysRewards(): ReactNode {
  const rewards = useRewards(useAccount().id);
  if (!rewards) return null;
  return (
    <>
      <StreakCard {...rewards} />
      <Missions missions={rewards.missions} />
    </>
  );
}
