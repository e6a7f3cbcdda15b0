import { leadOf, scoreOf } from '@clicker/core/class-kit/games';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Column, Grow, Row } from '../../ui/layout';
import { Meter } from '../../ui/Meter';
import { Text } from '../../ui/Text';
import type { GameSession } from './game-session';
import { Rope } from './Rope';

/** It changes only at Reveal, so it gives no answer away. */
export function Standings({ session }: { session: GameSession }): ReactNode {
  const { t } = useTranslation();
  useStore(session.shown);
  const { game, teams, record } = session.plan;

  if (game === 'tugOfWar') return <Rope lead={leadOf(teams, session.turns)} />;
  if (game === 'lastOneStanding') {
    return (
      <Text variant="heading" color="accent">
        {t('games.standing', { count: session.standingIds.length })}
      </Text>
    );
  }

  const score = scoreOf(session.turns);
  return (
    <Column gap="none">
      <Row wraps>
        <Grow>
          <Text variant="heading" color="accent">
            {t('games.score', { count: score })}
          </Text>
        </Grow>
        {record !== null && <Text color="quietText">{t('games.record', { record })}</Text>}
      </Row>
      <Meter value={score} max={100} />
    </Column>
  );
}
