import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isShared, locksItself } from '../features/accounts/accounts';
import { LockAfterAbsence } from '../features/accounts/LockAfterAbsence';
import { RequiredPinScreen } from '../features/accounts/SetPinScreen';
import { useAccount, useAccounts, useLacksPin } from '../features/accounts/useAccounts';
import { ParentNavigator } from './ParentNavigator';
import { PrincipalNavigator } from './PrincipalNavigator';
import { StudentNavigator } from './StudentNavigator';
import { TeacherNavigator } from './TeacherNavigator';

const NAVIGATORS = {
  teacher: TeacherNavigator,
  student: StudentNavigator,
  principal: PrincipalNavigator,
  parent: ParentNavigator,
};

export function SignedInNavigator(): ReactNode {
  const account = useAccount();
  const lacksPin = useLacksPin(account);
  const state = useStore(useAccounts().state);
  if ((isShared(state) && lacksPin) || state.idAwaitingPin === account.id)
    return <RequiredPinScreen />;

  const Navigator = NAVIGATORS[account.role];
  return (
    <LockAfterAbsence enabled={locksItself(account, state)}>
      <Navigator />
    </LockAfterAbsence>
  );
}
