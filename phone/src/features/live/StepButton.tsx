import { reveal } from '@clicker/core/live/round';
import { moveOn, moveOnTo } from '@clicker/core/live/state';
import { MAX_QUESTIONS } from '@clicker/core/rows/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { Button } from '../../ui/Button';
import { Grow, Row } from '../../ui/layout';
import { useIsNew } from '../../ui/useIsNew';
import { ExamStepButton } from './ExamStepButton';
import { useLive } from './useLive';

/** The live screen's main button: Reveal, then Next, and Finish after the last question. */
export function StepButton(): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const { session, scanner, state, finish } = useLive();
  const { plan, round, question } = state;
  // Each step appears under the thumb that took the last one, and none can be taken back.
  const disabled = useIsNew(`${question.id} ${String(round.revealed)}`);

  function revealAnswer(): void {
    session.applyToRound(reveal);
    scanner.betweenQuestions();
  }

  function pollAgain(): void {
    const another = { ...question, id: newId(), stem: t('poll.title') };
    session.apply((current, now) => moveOnTo(current, another, now));
  }

  if (plan.session.exam) return <ExamStepButton disabled={disabled} />;
  if (!round.revealed)
    return <Button label={t('live.reveal')} disabled={disabled} onPress={revealAnswer} />;
  if (plan.upcoming.length > 0 && !session.isDecided) {
    return (
      <Button label={t('live.next')} disabled={disabled} onPress={() => session.apply(moveOn)} />
    );
  }

  const canPollAgain =
    plan.session.quizId === null && plan.session.questions.length < MAX_QUESTIONS;
  return (
    <Row wraps>
      {canPollAgain && (
        <Grow>
          <Button kind="tonal" label={t('poll.again')} disabled={disabled} onPress={pollAgain} />
        </Grow>
      )}
      <Grow>
        <Button label={t('live.finish')} disabled={disabled} onPress={finish} />
      </Grow>
    </Row>
  );
}
