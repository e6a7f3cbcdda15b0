import { SECOND } from '@clicker/core/durations';
import { deadlineOf } from '@clicker/core/homework/attempt';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useTime } from '../../device/useTime';
import { useRead, useWrite } from '../../store/hooks';
import { useRetried } from '../../store/useRetried';
import { handInExpired, readAttemptHeadings } from './attempts';

/** Hands a test in at zero, whichever of the student's screens is open. */
export function Timekeeper(): null {
  const { t } = useTranslation();
  const { toasts } = useDevice();
  const now = useTime(SECOND);
  const attempts = useRead(readAttemptHeadings).data ?? [];
  const { mutate: handIn } = useWrite(handInExpired, () => toasts.done(t('attempt.timeUp')));
  const isTimeUp = attempts.some((attempt) => deadlineOf(attempt) <= now);

  useRetried(handIn, isTimeUp);
  return null;
}
