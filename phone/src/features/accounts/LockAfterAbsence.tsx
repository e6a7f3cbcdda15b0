import { isLongAbsence } from '@clicker/core/accounts/pin';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, BackHandler, StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/useDevice';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ConfirmProvider } from '../../ui/Confirm';
import { CoveredContext } from '../../ui/Overlay';
import { TopBar } from '../../ui/TopBar';
import { PinGate } from './PinGate';
import { useAccount, useAccounts } from './useAccounts';

/**
 * Asks for the PIN when the app has been out of sight for a while. It covers the screens and does
 * not close them, so a live session or a half-typed quiz goes on underneath.
 */
export function LockAfterAbsence({
  enabled,
  children,
}: {
  enabled: boolean;
  children: ReactNode;
}): ReactNode {
  const { now } = useDevice();
  const [locked, setLocked] = useState(false);

  useEffect(() => {
    if (!enabled) return undefined;
    let leftAt: number | null = null;
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= now();
      if (state !== 'active' || leftAt === null) return;
      if (isLongAbsence(leftAt, now())) setLocked(true);
      leftAt = null;
    });
    return () => appState.remove();
  }, [enabled, now]);

  return (
    <>
      <View aria-hidden={locked} collapsable={false} style={styles.fill}>
        <CoveredContext value={locked}>
          <ConfirmProvider>{children}</ConfirmProvider>
        </CoveredContext>
      </View>
      {locked && <Lock onUnlocked={() => setLocked(false)} />}
    </>
  );
}

function Lock({ onUnlocked }: { onUnlocked: () => void }): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const { id } = useAccount();
  const leave = useWrite(() => accounts.lock());

  useEffect(() => {
    // Otherwise Back would move through the screens underneath.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <PinGate userId={id} top={<TopBar title={t('pin.enter')} />} onRight={onUnlocked}>
        <Button kind="plain" label={t('switching.quick')} onPress={leave.mutate} />
      </PinGate>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
