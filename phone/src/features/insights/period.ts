import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

/** Whole days, the first and the last included. Null is all time. */
export type Period = { from: number; to: number } | null;

export function periodBetween(one: number, other: number): Period {
  return {
    from: dayjs(Math.min(one, other)).startOf('day').valueOf(),
    to: dayjs(Math.max(one, other)).endOf('day').valueOf(),
  };
}

export function lastDays(days: number, now: number): Period {
  return periodBetween(
    dayjs(now)
      .subtract(days - 1, 'day')
      .valueOf(),
    now,
  );
}

export function periodText(period: Period, t: TFunction): string {
  return period ? t('period.between', period) : t('period.all');
}
