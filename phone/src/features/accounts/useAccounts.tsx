import { needsPin } from '@clicker/core/accounts/pin';
import { createContext, type ReactNode, use } from 'react';
import { useStore } from 'zustand';
import { StoreContext } from '../../store/hooks';
import { useSyncToasts } from '../sync/useSyncToasts';
import type { Account } from './account';
import { type Accounts, isBehindPin, isShared } from './accounts';

export const AccountsContext = createContext<Accounts | null>(null);
const AccountContext = createContext<Account | null>(null);

export function useAccounts(): Accounts {
  const accounts = use(AccountsContext);
  if (!accounts) throw new Error('useAccounts works only inside <App>.');
  return accounts;
}

/** The account whose screens these are. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('Only a signed-in screen has an account.');
  return account;
}

export function useHasPin({ id }: Account): boolean {
  return useStore(useAccounts().state).idsWithPin.includes(id);
}

/** Whether the account has yet to get the PIN that it needs on a shared phone. */
export function useLacksPin(account: Account): boolean {
  return !useHasPin(account) && needsPin(account.role);
}

export function useIsBehindPin(account: Account): boolean {
  return isBehindPin(account, useStore(useAccounts().state));
}

export function useIsSharedPhone(): boolean {
  return isShared(useStore(useAccounts().state));
}

interface Props {
  account: Account;
  children: ReactNode;
}

export function AccountProvider({ account, children }: Props): ReactNode {
  useSyncToasts(account.syncer);
  return (
    <AccountContext value={account}>
      <StoreContext value={account.store}>{children}</StoreContext>
    </AccountContext>
  );
}
