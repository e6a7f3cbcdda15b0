import { leadOf, scoreOf } from '@clicker/core/class-kit/games';
import { presentPupils } from '@clicker/core/live/state';
import type { TFunction } from 'i18next';
import { nameList } from '../roster/pupil-name';
import type { GameSession } from './game-session';

export function outcomeOf(
  session: GameSession,
  t: TFunction,
): { headline: string; detail: string } {
  const { game, teams, record } = session.plan;
  const named = (ids: readonly string[]): string =>
    nameList(presentPupils(session.shown.getState()).filter(({ id }) => ids.includes(id)));

  if (session.turns.length === 0) return { headline: t('games.ended'), detail: '' };
  if (game === 'lastOneStanding') {
    const { standingIds } = session;
    return {
      headline: t('games.leftStanding', { count: standingIds.length }),
      detail: named(standingIds),
    };
  }
  if (game === 'tugOfWar') {
    const lead = leadOf(teams, session.turns);
    if (lead === 0) return { headline: t('games.draw'), detail: '' };
    const winner = lead > 0 ? 0 : 1;
    return { headline: t('games.teamWins', { number: winner + 1 }), detail: named(teams[winner]) };
  }

  const score = scoreOf(session.turns);
  const scored = t('games.score', { count: score });
  if (score > (record ?? 0)) return { headline: t('games.newRecord'), detail: scored };
  return { headline: scored, detail: t('games.record', { record: record ?? 0 }) };
}
