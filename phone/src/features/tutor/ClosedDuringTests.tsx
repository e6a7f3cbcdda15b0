import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { readAttemptHeadings } from '../attempts/attempts';
import { RunningTests } from '../attempts/RunningTests';

/** Takes the place of one of the tutor's screens while a test's clock runs. */
export function ClosedDuringTests({
  top,
  children,
}: {
  top: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const attempts = useRead(readAttemptHeadings);
  if (attempts.data?.every(({ durationMin }) => durationMin === null)) return children;

  return (
    <Screen top={top}>
      <RunningTests />
      {attempts.data ? (
        <EmptyState title={t('tutor.closed')} detail={t('tutor.closedDetail')} />
      ) : (
        <Loading query={attempts} />
      )}
    </Screen>
  );
}
