import type { ReactNode } from 'react';
import { SignInScreen } from '../features/accounts/SignInScreen';
import { SignUpScreen } from '../features/accounts/SignUpScreen';
import { NO_HEADER, Stack } from './navigators';

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
    </Stack.Navigator>
  );
}
