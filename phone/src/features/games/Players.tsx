import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { AnsweredGrid } from '../live/AnsweredGrid';
import type { GameSession } from './game-session';

/** The answered grid, in which pupils also see their team, or whether they are still in. */
export function Players({ session }: { session: GameSession }): ReactNode {
  const { t } = useTranslation();
  const { game, teams } = session.plan;
  useStore(session.shown);

  if (game === 'classRecord') return <AnsweredGrid />;
  if (game === 'lastOneStanding') return <AnsweredGrid only={session.standingIds} />;
  return teams.map((team, index) => (
    <Column key={index} gap="none">
      <Text variant="label">{t('classKit.team', { number: index + 1 })}</Text>
      <AnsweredGrid only={team} />
    </Column>
  ));
}
