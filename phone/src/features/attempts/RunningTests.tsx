import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Info } from '../../ui/icons';
import { type AttemptHeading, readAttemptHeadings } from './attempts';
import { TimeLeft } from './TimeLeft';

/** The way back into each test that was left while its clock runs. */
export function RunningTests(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const attempts = useRead(readAttemptHeadings).data ?? [];

  function resume({ id: attemptId, purpose }: AttemptHeading): void {
    // Handing in goes back to the assignment, which then shows the result.
    if (purpose.kind === 'assignment') navigation.navigate('Work', purpose);
    navigation.navigate('Attempt', { attemptId, kind: purpose.kind });
  }

  return attempts
    .filter(({ durationMin }) => durationMin !== null)
    .map((attempt) => (
      <Banner key={attempt.id} icon={Info} message={t('attempt.running', { title: attempt.title })}>
        <TimeLeft attempt={attempt} />
        <Button kind="plain" label={t('common.continue')} onPress={() => resume(attempt)} />
      </Banner>
    ));
}
