import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ChooseAccountScreen } from '../features/accounts/ChooseAccountScreen';
import { EnterPinScreen } from '../features/accounts/EnterPinScreen';
import { useAccounts } from '../features/accounts/useAccounts';
import { LanguageScreen } from '../features/language/LanguageScreen';
import {
  ForgotPasswordScreen,
  ResetPasswordScreen,
} from '../features/sign-in/PasswordResetScreens';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { SignUpScreen } from '../features/sign-in/SignUpScreen';
import { UseSlipScreen } from '../features/sign-in/UseSlipScreen';
import { Stack, StackNavigator } from './navigators';

/** For when no account is open, whether or not any is signed in. */
export function SignedOutNavigator(): ReactNode {
  const { all } = useStore(useAccounts().state);
  return (
    <StackNavigator initialRouteName={all.length > 0 ? 'ChooseAccount' : 'SignIn'}>
      <Stack.Screen name="ChooseAccount" component={ChooseAccountScreen} />
      <Stack.Screen name="EnterPin" component={EnterPinScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="UseSlip" component={UseSlipScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
    </StackNavigator>
  );
}
