import { accuracyOf } from '../results/tally';

export const GAMES = ['tugOfWar', 'lastOneStanding', 'classRecord'] as const;

export type Game = (typeof GAMES)[number];

export const QUESTIONS_IN: Record<Game, number> = {
  tugOfWar: 7,
  lastOneStanding: 10,
  classRecord: 5,
};

export const WINNING_LEAD = 3;

/** One question of a game, once its answer has been revealed. */
export interface Turn {
  presentIds: readonly string[];
  rightIds: readonly string[];
}

export type Teams = readonly [readonly string[], readonly string[]];

/** How many steps the first team has pulled. Shares are compared, so a smaller team is no weaker. */
export function leadOf([first, second]: Teams, turns: readonly Turn[]): number {
  return turns.reduce(
    (lead, turn) => lead + Math.sign(shareRight(first, turn) - shareRight(second, turn)),
    0,
  );
}

function shareRight(team: readonly string[], { presentIds, rightIds }: Turn): number {
  const among = (ids: readonly string[]): number => ids.filter((id) => team.includes(id)).length;
  return among(rightIds) / among(presentIds) || 0;
}

/** Whoever is not right is out, unless that would leave nobody. */
export function standingAfter(
  playerIds: readonly string[],
  turns: readonly Turn[],
): readonly string[] {
  return turns.reduce((standing, { rightIds }) => {
    const right = standing.filter((id) => rightIds.includes(id));
    return right.length > 0 ? right : standing;
  }, playerIds);
}

/** The class's right answers as a percentage of all that the whole game offers, so that it only rises. */
export function scoreOf(turns: readonly Turn[]): number {
  const shares = turns.reduce((sum, turn) => sum + shareRight(turn.presentIds, turn), 0);
  return accuracyOf({ correct: shares, marked: QUESTIONS_IN.classRecord }) ?? 0;
}
