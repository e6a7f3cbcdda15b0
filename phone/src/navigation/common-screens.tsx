import { SetPinScreen } from '../features/accounts/SetPinScreen';
import { LanguageScreen } from '../features/language/LanguageScreen';
import { AccountScreen } from '../features/my-account/AccountScreen';
import { ChangePasswordScreen } from '../features/my-account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../features/my-account/DeleteAccountScreen';
import { ExportScreen } from '../features/my-account/ExportScreen';
import { ProfileScreen } from '../features/my-account/ProfileScreen';
import { VerifyEmailScreen } from '../features/my-account/VerifyEmailScreen';
import {
  ForgotPasswordScreen,
  ResetPasswordScreen,
} from '../features/sign-in/PasswordResetScreens';
import { SignInAgainScreen } from '../features/sign-in/SignInAgainScreen';
import { SyncScreen } from '../features/sync/SyncScreen';
import { Stack } from './navigators';

/** The screens that every role has. A navigator takes only elements, so this is no component. */
export const commonScreens = (
  <>
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="SetPin" component={SetPinScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);
