import { authEndpoints } from '@clicker/core/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { RequestScreen } from '../requests/RequestScreen';
import { useEnter, useSignedOutRequest } from '../requests/useRequest';
import { NewPasswordField } from './NewPasswordField';

const { forgotPassword, resetPassword } = authEndpoints;

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(forgotPassword.body, { email: '' });
  const enterCode = (body: { email: string }): void => navigation.navigate('ResetPassword', body);
  const sending = useSignedOutRequest(forgotPassword, enterCode);

  return (
    <RequestScreen
      title={t('reset.title')}
      message={t('reset.message')}
      submitLabel={t('reset.send')}
      request={sending}
      onSubmit={handleSubmit((body) => sending.mutate(body))}
    >
      <TextField control={control} name="email" kind="email" label={t('account.email')} />
      <Button
        kind="plain"
        label={t('reset.haveCode')}
        onPress={() => void handleSubmit((body) => enterCode(body))()}
      />
    </RequestScreen>
  );
}

export function ResetPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(resetPassword.body, {
    email,
    code: '',
    password: '',
  });
  const reset = useEnter(resetPassword, () => navigation.popToTop());

  return (
    <RequestScreen
      title={t('reset.choose')}
      message={t('reset.sent', { email })}
      submitLabel={t('reset.save')}
      request={reset}
      onSubmit={handleSubmit((values) => reset.mutate(values))}
    >
      <TextField control={control} name="code" kind="digitCode" label={t('account.mailedCode')} />
      <NewPasswordField control={control} name="password" label={t('account.newPassword')} />
    </RequestScreen>
  );
}
