import { MINUTE } from '@clicker/core/durations';
import dayjs from 'dayjs';
import { useTime } from './useTime';

/** When the phone's calendar day began. It moves on under a screen that stays open overnight. */
export function useToday(): number {
  return dayjs(useTime(MINUTE)).startOf('day').valueOf();
}
