import { isGettingReady, reveal } from '@clicker/core/live/round';
import { moveOn, moveOnTo } from '@clicker/core/live/state';
import { MAX_QUESTIONS } from '@clicker/core/rows/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { Button } from '../../ui/Button';
import { Grow, Row } from '../../ui/layout';
import { useLive } from './useLive';

/** The live screen's main button: Reveal, then Next, and Finish after the last question. */
export function StepButton(): ReactNode {
  const { t } = useTranslation();
  const { newId, now } = useDevice();
  const { session, scanner, state, finish } = useLive();
  const { plan, round } = state;

  function revealAnswer(): void {
    // The second tap of a double tap on Next lands here, and would give the new key away.
    if (isGettingReady(round, now()) && state.answers.size === 0) return;
    session.applyToRound(reveal);
    scanner.betweenQuestions();
  }

  function pollAgain(): void {
    const question = { ...state.question, id: newId(), stem: t('poll.title') };
    session.apply((current, time) => moveOnTo(current, question, time));
  }

  if (!round.revealed) return <Button label={t('live.reveal')} onPress={revealAnswer} />;
  if (plan.upcoming.length > 0) {
    return <Button label={t('live.next')} onPress={() => session.apply(moveOn)} />;
  }

  const canPollAgain =
    plan.session.quizId === null && plan.session.questions.length < MAX_QUESTIONS;
  return (
    <Row wraps>
      {canPollAgain && (
        <Grow>
          <Button kind="tonal" label={t('poll.again')} onPress={pollAgain} />
        </Grow>
      )}
      <Grow>
        <Button label={t('live.finish')} onPress={finish} />
      </Grow>
    </Row>
  );
}
