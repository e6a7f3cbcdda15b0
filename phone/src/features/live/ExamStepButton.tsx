import { moveOnFrom } from '@clicker/core/live/state';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { useLive } from './useLive';

/** A press takes a moment to be heard. In a quiz, the time from Reveal to Next allows for that. */
const LAST_PRESSES_MS = 1500;

/** An exam shows no key until it is over, so it goes from question to question with no Reveal. */
export function ExamStepButton({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { session, scanner, state, finish } = useLive();
  const [closing, setClosing] = useState(false);
  const isLast = state.plan.upcoming.length === 0;

  const step = useEffectEvent(() => {
    setClosing(false);
    if (isLast) {
      finish();
      return;
    }
    session.apply((current, now) => moveOnFrom(current, state.question, now));
    scanner.betweenQuestions();
  });

  useEffect(() => {
    if (!closing) return undefined;
    const timer = setTimeout(() => step(), LAST_PRESSES_MS);
    return () => clearTimeout(timer);
  }, [closing]);

  return (
    <Button
      label={isLast ? t('live.finish') : t('live.next')}
      busy={closing}
      disabled={disabled}
      onPress={() => setClosing(true)}
    />
  );
}
