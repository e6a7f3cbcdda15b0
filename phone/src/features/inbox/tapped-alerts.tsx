import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlertTarget } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { useAppNavigation } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { useAccount, useAccounts } from '../accounts/useAccounts';
import { markOpened } from './inbox';

const TappedContext = createContext<StoreApi<{ target: AlertTarget | null }> | null>(null);

/** Holds a tapped alert until its parent's screens are open, which may first need their PIN. */
export function TappedAlerts({ children }: { children: ReactNode }): ReactNode {
  const { alerts } = useDevice();
  const accounts = useAccounts();
  const [tapped] = useState(() =>
    createStore<{ target: AlertTarget | null }>(() => ({ target: null })),
  );

  useEffect(
    () =>
      alerts.onTap((target) => {
        const { all, current } = accounts.state.getState();
        if (!all.some(({ id }) => id === target.userId)) return;
        tapped.setState({ target });
        if (current && current.id !== target.userId) accounts.lock().catch(console.warn);
      }),
    [accounts, alerts, tapped],
  );

  return <TappedContext value={tapped}>{children}</TappedContext>;
}

/** Opens the assignment of an alert that was tapped for this account. */
export function useOpenTappedAlert(): void {
  const tapped = use(TappedContext);
  if (!tapped) throw new Error('useOpenTappedAlert needs TappedAlerts above it.');
  const { target } = useStore(tapped);
  const { id } = useAccount();
  const navigation = useAppNavigation();
  const { mutate: mark } = useWrite(markOpened);

  useEffect(() => {
    if (target?.userId !== id) return;
    tapped.setState({ target: null });
    mark(target.assignmentId);
    navigation.navigate('Work', { assignmentId: target.assignmentId });
  }, [id, mark, navigation, tapped, target]);
}
