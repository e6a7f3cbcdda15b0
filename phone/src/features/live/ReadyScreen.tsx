import { isLowBattery } from '@clicker/core/clickers/battery';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../device/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Play } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { ActivityImage } from '../activity-image/ActivityImage';
import { BluetoothBanner } from '../clickers/BluetoothBanner';
import type { PairedPupil } from '../clickers/pairings';
import { type HeardClicker, useHeardClickers } from '../clickers/useHeardClickers';
import { AttendanceGrid } from './AttendanceGrid';
import { LowBatteryBanner } from './LowBatteryBanner';
import { ProjectorSwitch } from './ProjectorSwitch';
import { type QuizSetup, readQuizSetup, startQuiz } from './start-session';
import { useGoLive } from './useGoLive';

const COUNTDOWNS = [null, 15, 30, 60, 120];

export function ReadyScreen({ route }: ScreenProps<'Ready'>): ReactNode {
  const { classId, quizId } = route.params;
  const today = useToday();
  const setup = useRead(readQuizSetup, classId, quizId, today);
  if (!setup.data) return <LoadingScreen query={setup} />;
  return <Ready key={today} classId={classId} setup={setup.data} />;
}

/** Scans already, so that permissions and flat batteries come up before a countdown is running. */
function Ready({ classId, setup }: { classId: string; setup: QuizSetup }): ReactNode {
  const { className, quiz, roster } = setup;
  const { t } = useTranslation();
  const { scanner, heard } = useHeardClickers();
  const [countdownSeconds, setCountdownSeconds] = useState(setup.countdownSeconds);
  const [markedAbsentIds, setAbsentIds] = useState<string[] | null>(null);
  const { allowLeaving } = useDiscardGuard(Boolean(markedAbsentIds?.length));
  const goLive = useGoLive(classId);
  const start = useWrite(startQuiz, () => {
    allowLeaving();
    goLive();
  });

  function clickerOf({ held }: PairedPupil): HeardClicker | undefined {
    return held ? heard.get(held.clickerId) : undefined;
  }

  const pressedIds = roster
    .filter((pupil) => clickerOf(pupil)?.lastPressAt)
    .map((pupil) => pupil.id);
  const notHeard = roster.filter(({ id }) => !pressedIds.includes(id));
  const silentIds = notHeard.filter(({ held }) => held).map(({ id }) => id);
  const withoutClickerIds = roster.filter(({ held }) => !held).map(({ id }) => id);
  // Until the teacher marks anyone, it is those absent earlier today who have not pressed since.
  const absentIds =
    markedAbsentIds ?? notHeard.map(({ id }) => id).filter((id) => setup.absentIds.includes(id));
  const present = roster.filter((pupil) => !absentIds.includes(pupil.id)).length;

  function markSilentAbsent(): void {
    setAbsentIds([...silentIds, ...withoutClickerIds.filter((id) => absentIds.includes(id))]);
  }

  return (
    <Screen
      top={
        <BackBar
          title={quiz.title}
          detail={`${className} · ${t('quiz.questionCount', { count: quiz.questions.length })}`}
        />
      }
      scrolls={false}
      footer={
        <>
          {pressedIds.length > 0 && silentIds.length > 0 && (
            <Button
              kind="plain"
              label={t('ready.markSilentAbsent', { count: silentIds.length })}
              onPress={markSilentAbsent}
            />
          )}
          <Button
            icon={Play}
            label={t('ready.start')}
            busy={start.isPending}
            disabled={present === 0 || quiz.questions.length === 0}
            onPress={() => start.mutate({ classId, quizId: quiz.id, countdownSeconds, absentIds })}
          />
        </>
      }
    >
      <AttendanceGrid
        roster={roster}
        absentIds={absentIds}
        heardIds={pressedIds}
        onPresent={(pupil) => setAbsentIds(absentIds.filter((id) => id !== pupil.id))}
        onAbsent={(pupil) => setAbsentIds([...absentIds, pupil.id])}
      >
        <BluetoothBanner scanner={scanner} />
        <LowBatteryBanner
          pupils={roster.filter((pupil) => isLowBattery(clickerOf(pupil)?.battery ?? null))}
        />
        <Column padded>
          <ActivityImage />
        </Column>
        <ProjectorSwitch />
        <Column padded>
          <Field
            label={t('ready.countdown')}
            hint={quiz.exam ? t('exam.pace', quiz.exam) : undefined}
          >
            <Chips
              label={t('ready.countdown')}
              options={(quiz.exam ? [null, setup.countdownSeconds] : COUNTDOWNS).map((value) => ({
                value,
                label: value === null ? t('ready.noCountdown') : String(value),
              }))}
              value={countdownSeconds}
              onChange={setCountdownSeconds}
            />
          </Field>
          <Column gap="none">
            <Text variant="strong">
              {t('results.attendance', { present, absent: roster.length - present })}
            </Text>
            <Text variant="caption" color="quietText">
              {t('ready.attendanceHint')}
            </Text>
            {withoutClickerIds.length > 0 && (
              <Text variant="caption" color="quietText">
                {t('scan.withoutClicker', { count: withoutClickerIds.length })}
              </Text>
            )}
          </Column>
        </Column>
      </AttendanceGrid>
    </Screen>
  );
}
