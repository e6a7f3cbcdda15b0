import type { ReactNode } from 'react';
import { LockAfterAbsence } from '../features/accounts/LockAfterAbsence';
import { RequiredPinScreen } from '../features/accounts/SetPinScreen';
import {
  useAccount,
  useIsBehindPin,
  useIsSharedPhone,
  useLacksPin,
} from '../features/accounts/useAccounts';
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
  const isShared = useIsSharedPhone();
  const isBehindPin = useIsBehindPin(account);
  if (isShared && lacksPin) return <RequiredPinScreen />;

  const Navigator = NAVIGATORS[account.role];
  return (
    <LockAfterAbsence enabled={isShared && isBehindPin}>
      <Navigator />
    </LockAfterAbsence>
  );
}
