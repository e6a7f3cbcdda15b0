import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { AppState, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Device } from './device/device';
import { DeviceContext, useDevice } from './device/useDevice';
import { Accounts } from './features/accounts/accounts';
import { giveUp, takeOver } from './features/accounts/accounts-in-use';
import { AccountProvider, AccountsContext, useAccounts } from './features/accounts/useAccounts';
import { TappedAlerts } from './features/inbox/tapped-alerts';
import { applyLanguage } from './features/language/language';
import { i18n } from './i18n/i18n';
import { ThemedNavigation } from './navigation/navigators';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { ConfirmProvider } from './ui/Confirm';
import { Direction } from './ui/Direction';
import { ErrorScreen } from './ui/ErrorScreen';
import { Loading } from './ui/Loading';
import { MotionProvider } from './ui/Motion';
import { Screen } from './ui/Screen';
import { FontScaleContext } from './ui/text-size';

/** Screens read SQLite, not the network: there is nothing to wait for, retry or keep in a cache. */
const LOCAL = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function App({ device }: { device: Device }): ReactNode {
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: LOCAL, mutations: LOCAL } }),
  );
  const [accounts] = useState(() => new Accounts(device, () => void queries.invalidateQueries()));

  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void accounts.sync();
      applyLanguage(device).catch(console.warn);
    });
    return () => {
      appState.remove();
      void giveUp(device, accounts);
    };
  }, [accounts, device]);

  return (
    <DeviceContext value={device}>
      <AccountsContext value={accounts}>
        <QueryClientProvider client={queries}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider>
              <StatusBar />
              <MotionProvider>
                <Frame />
              </MotionProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </AccountsContext>
    </DeviceContext>
  );
}

function Frame(): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { language } = useTranslation().i18n;
  const accounts = useAccounts();
  return (
    <FontScaleContext value={fontScale}>
      <Direction direction={i18n.dir(language)} style={StyleSheet.absoluteFill}>
        <ErrorBoundary
          FallbackComponent={ErrorScreen}
          onError={() => void accounts.endLiveSession()}
        >
          <ConfirmProvider>
            <Root />
          </ConfirmProvider>
        </ErrorBoundary>
      </Direction>
    </FontScaleContext>
  );
}

function Root(): ReactNode {
  const device = useDevice();
  const accounts = useAccounts();
  const restored = useQuery({
    queryKey: ['restored'],
    queryFn: () => takeOver(device, accounts).then(() => true),
    staleTime: 'static',
  });
  const { current } = useStore(accounts.state);

  if (!restored.data) {
    return (
      <Screen>
        <Loading query={restored} />
      </Screen>
    );
  }
  return (
    <TappedAlerts>
      <ThemedNavigation key={current?.id}>
        {current ? (
          <AccountProvider account={current}>
            <SignedInNavigator />
          </AccountProvider>
        ) : (
          <SignedOutNavigator />
        )}
      </ThemedNavigation>
    </TappedAlerts>
  );
}
