import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/useDevice';
import type { Database, Store } from './store';
import { useWhileMounted } from './useWhileMounted';

export const StoreContext = createContext<Store | null>(null);

export function useAccountStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('Only a signed-in screen has a store.');
  return store;
}

/** Runs one of a feature's reads, and again whenever an edit or a sync changes the store. */
export function useRead<Arguments extends unknown[], Result>(
  read: (db: Database, ...args: Arguments) => Promise<Result>,
  ...args: Arguments
): UseQueryResult<Result> {
  return useReadWhile(true, read, args);
}

/** For a long read on a screen that stays open under others. It catches up on coming into sight. */
export function useReadInSight<Arguments extends unknown[], Result>(
  read: (db: Database, ...args: Arguments) => Promise<Result>,
  ...args: Arguments
): UseQueryResult<Result> {
  return useReadWhile(useIsFocused(), read, args);
}

function useReadWhile<Arguments extends unknown[], Result>(
  enabled: boolean,
  read: (db: Database, ...args: Arguments) => Promise<Result>,
  args: Arguments,
): UseQueryResult<Result> {
  const store = useAccountStore();
  // The key is the caller's own, so a screen never opens on what another one read earlier.
  const caller = useId();
  return useQuery({
    queryKey: [caller, ...args],
    queryFn: () => store.read((db) => read(db, ...args)),
    enabled,
  });
}

/** Runs one of a feature's writes. If it fails, the user is told and the screen stays as it is. */
export function useWrite<Result, Input = void>(
  write: (store: Store, input: Input) => Promise<Result>,
  onSaved?: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const { toasts } = useDevice();
  const store = useAccountStore();
  return useMutation({
    mutationFn: (input) => write(store, input),
    onSuccess: useWhileMounted(onSaved),
    onError: () => toasts.error(t('errors.cannotSave')),
  });
}
