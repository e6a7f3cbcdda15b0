import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { RequiredPinScreen } from '../features/accounts/SetPinScreen';
import { useAccount, useAccounts, useLacksPin } from '../features/accounts/useAccounts';
import { ParentNavigator } from './ParentNavigator';
import { PrincipalNavigator } from './PrincipalNavigator';
import { StudentNavigator } from './StudentNavigator';
import { TeacherNavigator } from './TeacherNavigator';

export function SignedInNavigator(): ReactNode {
  const account = useAccount();
  const lacksPin = useLacksPin(account);
  const isShared = useStore(useAccounts().state).all.length > 1;
  if (isShared && lacksPin) return <RequiredPinScreen />;

  switch (account.role) {
    case 'teacher':
      return <TeacherNavigator />;
    case 'student':
      return <StudentNavigator />;
    case 'principal':
      return <PrincipalNavigator />;
    case 'parent':
      return <ParentNavigator />;
  }
}
