import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { IconButton } from '../../ui/IconButton';
import { Minus, Plus, Trophy, Users } from '../../ui/icons';
import { Fill, Row } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { changeClassKit, readClassKit } from './class-kit';
import { Stage } from './Stage';

const MAX_TEAMS = 12;

export function ScoreboardScreen({ route }: ScreenProps<'Scoreboard'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const kit = useRead(readClassKit, classId);
  const changing = useWrite(changeClassKit);
  if (!kit.data) return <LoadingScreen query={kit} />;

  const { scores } = kit.data;

  function change(changed: (stored: number[]) => number[]): void {
    changing.mutate({ classId, change: (stored) => ({ scores: changed(stored.scores) }) });
  }

  function award(team: number, points: number): void {
    change((stored) =>
      stored.map((score, index) => (index === team ? Math.max(0, score + points) : score)),
    );
  }

  function confirmReset(): void {
    confirm({
      title: t('classKit.resetTitle'),
      message: t('classKit.resetMessage'),
      confirmLabel: t('classKit.resetConfirm'),
      onConfirm: () => change(() => [0, 0]),
    });
  }

  return (
    <Screen
      top={
        <BackBar title={t('classKit.tools.Scoreboard')}>
          <Button kind="plain" label={t('classKit.reset')} onPress={confirmReset} />
        </BackBar>
      }
      footer={
        <Button
          kind="tonal"
          icon={Plus}
          label={t('classKit.addTeam')}
          disabled={scores.length >= MAX_TEAMS}
          onPress={() => change((stored) => [...stored, 0])}
        />
      }
    >
      <Stage>
        {scores.map((score, index) => {
          const team = t('classKit.team', { number: index + 1 });
          const leads = score > 0 && score === Math.max(...scores);
          return (
            <Row key={team}>
              <IconBadge icon={leads ? Trophy : Users} lit={leads} />
              <Fill>
                <Text variant="heading">{team}</Text>
              </Fill>
              <IconButton
                icon={Minus}
                label={t('classKit.takePoint', { team })}
                onPress={() => award(index, -1)}
              />
              <Text variant="count" color="accent">
                {score}
              </Text>
              <IconButton
                icon={Plus}
                label={t('classKit.givePoint', { team })}
                onPress={() => award(index, 1)}
              />
            </Row>
          );
        })}
      </Stage>
    </Screen>
  );
}
