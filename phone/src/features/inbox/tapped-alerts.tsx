import { createContext, type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlertTarget } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { useAppNavigation } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { useConfirm } from '../../ui/Confirm';
import { useAccount, useAccounts } from '../accounts/useAccounts';
import { markOpened } from './inbox';

const TappedContext = createContext<StoreApi<{ target: AlertTarget | null }> | null>(null);

/** Holds a tapped alert until its parent's screens are open, which may first need their PIN. */
export function TappedAlerts({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { alerts } = useDevice();
  const accounts = useAccounts();
  const [tapped] = useState(() =>
    createStore<{ target: AlertTarget | null }>(() => ({ target: null })),
  );

  const follow = useEffectEvent((target: AlertTarget) => {
    const { all, current } = accounts.state.getState();
    if (!all.some(({ id }) => id === target.userId)) return;

    function goToParent(): void {
      tapped.setState({ target });
      if (current && current.id !== target.userId) accounts.lock().catch(console.warn);
    }
    // A teacher may be in the middle of a lesson, which leaving their account would end.
    if (current?.role !== 'teacher') goToParent();
    else {
      confirm({
        title: t('inbox.switchTitle'),
        message: t('inbox.switchMessage'),
        confirmLabel: t('inbox.switchConfirm'),
        onConfirm: goToParent,
      });
    }
  });
  useEffect(() => alerts.onTap((target) => follow(target)), [alerts]);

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
