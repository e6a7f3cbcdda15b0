import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { type Routes, type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/form/Field';
import { Play } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { ActivityImage } from '../activity-image/ActivityImage';
import { ChapterPickers, useChapterOrder } from '../assign/ChapterFields';
import { DifficultyChips, LanguageChips } from '../bank/DrawChoices';
import { BluetoothBanner } from '../clickers/BluetoothBanner';
import { useHeardClickers } from '../clickers/useHeardClickers';
import { ProjectorSwitch } from '../live/ProjectorSwitch';
import { nameList } from '../roster/pupil-name';
import { type GameSetup, planGame, readGameSetup, teamsOf } from './plan-game';

export default function GameSetupScreen({ route }: ScreenProps<'GameSetup'>): ReactNode {
  const setup = useRead(readGameSetup, route.params.classId);
  if (!setup.data) return <LoadingScreen query={setup} />;
  return <Setup {...route.params} {...setup.data} />;
}

/** Scans already, so that permissions come up before a countdown is running. */
function Setup(setup: Routes['GameSetup'] & GameSetup): ReactNode {
  const { game, taught, roster, syllabuses, absentIds, record } = setup;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { scanner } = useHeardClickers();
  const form = useChapterOrder(taught, syllabuses, { offersOwn: false });
  const [seed] = useState(useDevice().newId);
  const start = useWrite(planGame, (plan) => plan && navigation.replace('Game', { plan }));
  const teams = teamsOf(roster, absentIds, seed);
  const present = roster.filter(({ id }) => !absentIds.includes(id));
  const { topicId, difficulty, language } = form.chosen;
  const topicIds = form.order?.chapter.topics
    .map(({ id }) => id)
    .filter((id) => topicId === null || id === topicId);

  return (
    <Screen
      top={<BackBar title={t(`games.${game}.title`)} detail={taught.name} />}
      footer={
        <>
          <FieldError message={start.data === null ? t('games.tooFew') : undefined} />
          <Button
            icon={Play}
            label={topicIds ? t('ready.start') : t('assign.choose.chapter')}
            busy={start.isPending}
            disabled={!topicIds || present.length === 0}
            onPress={() =>
              topicIds &&
              start.mutate({ ...setup, teams, wanted: { topicIds, difficulty, language } })
            }
          />
        </>
      }
    >
      <BluetoothBanner scanner={scanner} />
      <Column padded gap="medium">
        <ActivityImage />
        <Text>{t(`games.${game}.rules`)}</Text>
        {game === 'classRecord' && record !== null && (
          <Text variant="strong">{t('games.record', { record })}</Text>
        )}
        <ChapterPickers form={form} />
        <DifficultyChips
          value={difficulty}
          onChange={(chosen) => form.change({ difficulty: chosen })}
        />
        <LanguageChips
          languages={form.languages}
          value={language}
          onChange={(chosen) => form.change({ language: chosen })}
        />
        {game === 'tugOfWar' &&
          teams.map((team, index) => (
            <Card key={index} title={t('classKit.team', { number: index + 1 })}>
              <Text>{nameList(present.filter(({ id }) => team.includes(id)))}</Text>
            </Card>
          ))}
      </Column>
      <ProjectorSwitch />
    </Screen>
  );
}
