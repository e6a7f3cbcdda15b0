import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { BackBar } from './TopBar';

/** Takes the place of the whole app, after a fault that no one screen has contained. Sync goes on. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('errors.restart')} onPress={resetErrorBoundary} />}>
      <EmptyState title={t('errors.crashed')} detail={t('errors.crashedDetail')} />
    </Screen>
  );
}

/** Keeps a fault to the screen that has it, so that the others keep what was typed in them. */
export function Contained({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={ScreenError}>{children}</ErrorBoundary>;
}

function ScreenError({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      top={useNavigation().canGoBack() && <BackBar title="" />}
      footer={<Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />}
    >
      <EmptyState title={t('errors.crashed')} detail={t('errors.crashedDetail')} />
    </Screen>
  );
}
