import { accountEndpoints } from '@clicker/core/api/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { RequestError } from '../requests/RequestError';
import { RequestScreen } from '../requests/RequestScreen';
import { useRequest } from '../requests/useRequest';

const { verifyEmail, sendVerification } = accountEndpoints;

export function VerifyEmailScreen({ route, navigation }: ScreenProps<'VerifyEmail'>): ReactNode {
  const { t } = useTranslation();
  const { toasts } = useDevice();
  const { control, handleSubmit } = useSchemaForm(verifyEmail.body, { code: '' });
  const verify = useRequest(verifyEmail, () => navigation.goBack());
  const resend = useRequest(sendVerification, () => toasts.done(t('verify.sent')));

  return (
    <RequestScreen
      title={t('verify.title')}
      message={t('verify.message', route.params)}
      submitLabel={t('verify.confirm')}
      request={verify}
      onSubmit={handleSubmit((body) => verify.mutate(body))}
    >
      <TextField control={control} name="code" kind="digitCode" label={t('account.mailedCode')} />
      <Button
        kind="plain"
        label={t('verify.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate({})}
      />
      <RequestError error={resend.error} />
    </RequestScreen>
  );
}
