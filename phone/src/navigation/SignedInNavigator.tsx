import { needsPin } from '@clicker/core/accounts/pin';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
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
  const isShared = useStore(useAccounts().state).all.length > 1;
  if (isShared && lacksPin) return <RequiredPinScreen />;

  const Navigator = NAVIGATORS[account.role];
  if (!isShared || !needsPin(account.role)) return <Navigator />;
  return (
    <LockAfterAbsence>
      <Navigator />
    </LockAfterAbsence>
  );
}
