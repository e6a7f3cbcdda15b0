import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDevice } from '../../device/useDevice';
import type { SyncStatus } from '../../sync/status';
import type { PullToRefresh } from '../../ui/List';
import { useAccount } from '../accounts/useAccounts';

export function useSyncStatus(): SyncStatus {
  return useStore(useAccount().syncer.status);
}

/** A sync that the user asked for, so that it says when it could not finish. */
export function usePullToSync(): PullToRefresh {
  const { t } = useTranslation();
  const { toasts } = useDevice();
  const { syncer } = useAccount();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await syncer.sync();
    setRefreshing(false);
    const { phase } = syncer.status.getState();
    if (phase !== 'idle' && phase !== 'syncing') toasts.error(t(`sync.phases.${phase}`));
  }

  return { refreshing, onRefresh: () => void refresh() };
}
