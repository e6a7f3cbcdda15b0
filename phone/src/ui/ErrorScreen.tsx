import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Takes the place of every screen when one of them throws. Sync goes on behind it. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('errors.restart')} onPress={resetErrorBoundary} />}>
      <EmptyState title={t('errors.crashed')} detail={t('errors.crashedDetail')} />
    </Screen>
  );
}
