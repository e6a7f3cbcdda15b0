import type { DayOfWork } from './days';
import { type Mission, missionsOn } from './missions';
import { type Badge, badgesOf, type Moment, type Streak, streakOf } from './streak';

export const COINS_PER_CORRECT_ANSWER = 1;
export const COINS_PER_MISSION = 10;

/** None of it is stored. Two phones that hold the same sheets therefore show the same. */
export interface Rewards {
  coins: number;
  streak: Streak;
  badges: Badge[];
  missions: Mission[];
}

/** `days` are in the order of their dates. */
export function rewardsOf(days: readonly DayOfWork[], moment: Moment): Rewards {
  const streak = streakOf(days, moment);
  const todaysWork = days.findLast(({ date }) => date === moment.today);
  return {
    coins: days.reduce((coins, day) => coins + coinsOn(day), 0),
    streak,
    badges: badgesOf(streak),
    missions: missionsOn(moment.today, todaysWork),
  };
}

function coinsOn(day: DayOfWork): number {
  const missionsDone = missionsOn(day.date, day).filter(({ done }) => done).length;
  return day.correct * COINS_PER_CORRECT_ANSWER + missionsDone * COINS_PER_MISSION;
}
