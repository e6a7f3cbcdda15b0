import { authEndpoints } from '@clicker/core/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { RequestScreen } from '../requests/RequestScreen';
import { useEnter } from '../requests/useRequest';
import { NewPasswordField } from './NewPasswordField';

export function UseSlipScreen(): ReactNode {
  const { t } = useTranslation();
  const endpoint = authEndpoints.signUpWithSlip;
  const { control, formState, handleSubmit } = useSchemaForm(endpoint.body, {
    slipCode: '',
    username: '',
    password: '',
  });
  const signUp = useEnter(endpoint);
  useDiscardGuard(formState.isDirty);

  return (
    <RequestScreen
      title={t('slip.have')}
      message={t('slip.useMessage')}
      submitLabel={t('account.signUp')}
      request={signUp}
      onSubmit={handleSubmit((values) => signUp.mutate(values))}
    >
      <TextField control={control} name="slipCode" kind="code" label={t('slip.code')} />
      <TextField
        control={control}
        name="username"
        kind="exact"
        label={t('account.username')}
        hint={t('account.usernameHint')}
      />
      <NewPasswordField control={control} name="password" label={t('account.password')} />
    </RequestScreen>
  );
}
