import { MINUTE } from '@clicker/core/durations';
import { type Rewards, rewardsOf } from '@clicker/core/rewards/rewards';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { localDateOf } from '../../device/local-date';
import { useTime } from '../../device/useTime';
import { useReadInSight } from '../../store/hooks';
import { readDaysOfWork } from '../progress/history';

const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];

export interface ShownRewards extends Rewards {
  /** The last seven days, ending with today. */
  week: { at: number; isActive: boolean }[];
}

/** It follows the calendar, so missions turn over at midnight on a screen that stays open. */
export function useRewards(studentId: string): ShownRewards | undefined {
  const days = useReadInSight(readDaysOfWork, studentId).data;
  const now = useTime(MINUTE);

  return useMemo(() => {
    if (!days) return undefined;
    const activeDates = new Set(days.map(({ date }) => date));
    const week = DAYS_AGO.map((ago) => dayjs(now).subtract(ago, 'day').valueOf()).map((at) => ({
      at,
      isActive: activeDates.has(localDateOf(at)),
    }));
    return { ...rewardsOf(days, { now, today: localDateOf(now) }), week };
  }, [days, now]);
}
