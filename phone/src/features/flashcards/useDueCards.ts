import { MINUTE } from '@clicker/core/durations';
import type { DueCard } from '@clicker/core/practice/flashcards';
import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useTime } from '../../device/useTime';
import { useReadInSight } from '../../store/hooks';
import { useAccount } from '../accounts/useAccounts';
import { readDueCards } from './flashcards';

export function useDueCards(): UseQueryResult<DueCard[]> {
  const endOfToday = dayjs(useTime(MINUTE)).endOf('day').valueOf();
  return useReadInSight(readDueCards, useAccount().id, endOfToday);
}
