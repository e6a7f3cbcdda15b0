import { DAY } from '../durations';
import type { Tally } from '../results/tally';

/** What a student did on one calendar day, wherever they were on it. */
export interface DayOfWork extends Tally {
  /** Such as 2026-03-31. */
  date: string;
  firstAt: number;
  lastAt: number;
  topics: number;
  mockTests: number;
}

/** Counts calendar days, so that no time zone or summer time has a say. */
export function dayNumberOf(date: string): number {
  return new Date(date).getTime() / DAY;
}
