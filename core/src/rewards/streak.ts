import { DAY } from '../durations';
import { dayNumberOf, type DayOfWork } from './days';

export const BADGE_STREAKS = [7, 30, 100] as const;
export type Badge = (typeof BADGE_STREAKS)[number];

type ActiveDay = Pick<DayOfWork, 'date' | 'firstAt' | 'lastAt'>;

export interface Moment {
  now: number;
  /** The calendar day where the student is. */
  today: string;
}

export interface Streak {
  /** It stands until a whole day has been missed. */
  days: number;
  longest: number;
}

/** `activeDays` are in the order of their dates. */
export function streakOf(activeDays: readonly ActiveDay[], { now, today }: Moment): Streak {
  // After a journey west, work may be dated tomorrow. Any later date came from a wrong clock.
  const tomorrow = dayNumberOf(today) + 1;
  let run = 0;
  let longest = 0;
  let last: ActiveDay | null = null;

  for (const day of activeDays) {
    if (dayNumberOf(day.date) > tomorrow) break;
    run = last && follows(day, last) ? run + 1 : 1;
    longest = Math.max(longest, run);
    last = day;
  }
  const isAlive = last !== null && follows({ date: today, firstAt: now }, last);
  return { days: isAlive ? run : 0, longest };
}

/** A journey east can skip a date although no day has gone by. */
function follows(day: Pick<ActiveDay, 'date' | 'firstAt'>, before: ActiveDay): boolean {
  return dayNumberOf(day.date) - dayNumberOf(before.date) <= 1 || day.firstAt - before.lastAt < DAY;
}

/** A badge stays when the streak that earned it ends. */
export function badgesOf({ longest }: Streak): Badge[] {
  return BADGE_STREAKS.filter((days) => longest >= days);
}
