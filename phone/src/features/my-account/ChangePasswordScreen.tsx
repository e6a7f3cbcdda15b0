import { accountEndpoints } from '@clicker/core/api/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { useAccount } from '../accounts/useAccounts';
import { RequestScreen } from '../requests/RequestScreen';
import { NewPasswordField } from '../sign-in/NewPasswordField';
import { changePassword } from './requests';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const { secrets, toasts } = useDevice();
  const account = useAccount();
  const { control, handleSubmit } = useSchemaForm(accountEndpoints.changePassword.body, {
    password: '',
    newPassword: '',
  });
  const change = useMutation({
    async mutationFn(body: { password: string; newPassword: string }) {
      await changePassword(account, secrets, body);
      toasts.done(t('account.passwordChanged'));
    },
  });

  return (
    <RequestScreen
      title={t('account.changePassword')}
      message={t('account.changePasswordMessage')}
      submitLabel={t('reset.save')}
      request={change}
      onSubmit={handleSubmit((body) =>
        change.mutate(body, { onSuccess: () => navigation.goBack() }),
      )}
    >
      <TextField
        control={control}
        name="password"
        kind="password"
        label={t('account.currentPassword')}
      />
      <NewPasswordField control={control} name="newPassword" label={t('account.newPassword')} />
    </RequestScreen>
  );
}
