import type { ReactNode } from 'react';
import { SignInScreen } from '../features/accounts/SignInScreen';
import { SignUpScreen } from '../features/accounts/SignUpScreen';
import { Stack, STACK_OPTIONS } from './navigators';

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
    </Stack.Navigator>
  );
}
