import { createContext, type ReactNode, use } from 'react';
import { StoreContext } from '../../store/hooks';
import { SyncerContext } from '../sync/useSync';
import { useSyncToasts } from '../sync/useSyncToasts';
import type { Account } from './account';
import type { Accounts } from './accounts';

export const AccountsContext = createContext<Accounts | null>(null);

export function useAccounts(): Accounts {
  const accounts = use(AccountsContext);
  if (!accounts) throw new Error('useAccounts works only inside <App>.');
  return accounts;
}

interface Props {
  account: Account;
  children: ReactNode;
}

/** Gives the screens inside it one account's store and sync. */
export function AccountProvider({ account, children }: Props): ReactNode {
  useSyncToasts(account.syncer);
  return (
    <StoreContext value={account.store}>
      <SyncerContext value={account.syncer}>{children}</SyncerContext>
    </StoreContext>
  );
}
