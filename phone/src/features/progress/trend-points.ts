import { groupedBy } from '@clicker/core/grouped';
import { accuracyOf, sumOf, type Tally } from '@clicker/core/results/tally';
import dayjs from 'dayjs';
import type { TrendPoint } from '../../ui/TrendChart';

const MAX_POINTS = 26;

/** Accuracy by the day, or by the week or month where days would be too many to read. */
export function trendOf(inOrder: readonly (Tally & { at: number })[]): TrendPoint[] {
  let periods = inOrder;
  for (const unit of ['day', 'week', 'month'] as const) {
    const grouped = groupedBy(periods, ({ at }) => dayjs(at).startOf(unit).valueOf());
    periods = [...grouped.values()].map((within) => ({ ...sumOf(within), at: within[0]?.at ?? 0 }));
    if (periods.length <= MAX_POINTS) break;
  }
  return periods.flatMap(({ at, ...tally }) => {
    const percent = accuracyOf(tally);
    return percent === null ? [] : { at, percent };
  });
}
