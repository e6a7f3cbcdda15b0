import { presentPupils } from '@clicker/core/live/state';
import { choicesOf } from '@clicker/core/results/marking';
import { countChoices } from '@clicker/core/results/tally';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Eye, Tv } from '../../ui/icons';
import { Beside, Column, Grow, Row } from '../../ui/layout';
import { RichText } from '../../ui/RichText';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { ChoiceBars } from '../questions/ChoiceBars';
import { Illustration } from '../questions/Illustration';
import { SolutionButton } from '../solutions/SolutionButton';
import { AnsweredCount } from './AnsweredCount';
import { AttendanceButton } from './AttendanceButton';
import { Countdown } from './Countdown';
import { LowBatteryBanner } from './LowBatteryBanner';
import { MarkByHand } from './MarkByHand';
import { progressText } from './progress-text';
import { StepButton } from './StepButton';
import { Strays } from './Strays';
import { Troubles } from './Troubles';
import { useLive } from './useLive';

interface Props {
  onShowOnTv: () => void;
  onEnd: () => void;
}

/** The live session as only the teacher sees it. */
export function TeacherView({ onShowOnTv, onEnd }: Props): ReactNode {
  const { t } = useTranslation();
  const { state } = useLive();
  const [view, setView] = useState<'answers' | 'byHand'>('answers');

  return (
    <Screen
      // Each question starts at the top, wherever the last one was scrolled to.
      key={state.question.id}
      top={
        <>
          <TopBar title={progressText(state.plan, t)}>
            <IconButton icon={Tv} label={t('live.showOnTv')} onPress={onShowOnTv} />
            <Button kind="plain" label={t('live.end')} onPress={onEnd} />
          </TopBar>
          <Tabs
            options={[
              { value: 'answers', label: t('live.answers') },
              { value: 'byHand', label: t('byHand.title') },
            ]}
            value={view}
            onChange={setView}
          />
        </>
      }
      scrolls={view === 'answers'}
      footer={
        <>
          <Strays />
          <StepButton />
        </>
      }
    >
      {view === 'answers' ? <Answers /> : <MarkByHand />}
    </Screen>
  );
}

function Answers(): ReactNode {
  const { t } = useTranslation();
  const { state, choicesShown, standings, grid, stopMirroring } = useLive();
  const { question, answers, holders, lowBatteryClickerIds } = state;
  const lowBatteryIds = new Set(
    [...lowBatteryClickerIds].map((clickerId) => holders.get(clickerId)),
  );

  return (
    <>
      <Troubles />
      <Column padded gap="tiny">
        {standings}
        <RichText variant="question">{question.stem}</RichText>
        <Illustration question={question} />
        <Row wraps>
          <Grow>
            <AnsweredCount />
          </Grow>
          <Countdown />
        </Row>
        <ChoiceBars
          question={question}
          choices={choicesOf(question, state.plan.session)}
          counts={choicesShown ? countChoices(answers.values()) : null}
          keyShown={state.round.revealed}
          size="live"
        />
        {state.round.revealed && <SolutionButton question={question} />}
        {!choicesShown && (
          <Button kind="plain" icon={Eye} label={t('live.showBars')} onPress={stopMirroring} />
        )}
        <Beside>
          <Text variant="strong" role="heading">
            {t('live.whoAnswered')}
          </Text>
          <AttendanceButton />
        </Beside>
        {grid}
      </Column>
      <LowBatteryBanner
        pupils={presentPupils(state).filter((pupil) => lowBatteryIds.has(pupil.id))}
      />
    </>
  );
}
