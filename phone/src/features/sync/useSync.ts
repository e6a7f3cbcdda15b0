import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDevice } from '../../device/useDevice';
import type { SyncStatus } from '../../sync/status';
import type { Syncer } from '../../sync/syncer';
import type { PullToRefresh } from '../../ui/List';

export const SyncerContext = createContext<Syncer | null>(null);

export function useSyncer(): Syncer {
  const syncer = use(SyncerContext);
  if (!syncer) throw new Error('Only a signed-in screen can sync.');
  return syncer;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSyncer().status);
}

/** A sync that the user asked for, so that it says when it could not finish. */
export function usePullToSync(): PullToRefresh {
  const { t } = useTranslation();
  const { toasts } = useDevice();
  const syncer = useSyncer();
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
