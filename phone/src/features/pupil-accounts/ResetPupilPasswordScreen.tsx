import { schoolEndpoints } from '@clicker/core/api/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasProblem } from '../../api/api-error';
import type { ScreenProps } from '../../navigation/routes';
import { FieldError } from '../../ui/form/Field';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Text } from '../../ui/Text';
import { RequestScreen } from '../accounts/RequestScreen';
import { useRequest } from '../accounts/useRequest';

const { resetPupilPassword } = schoolEndpoints;

export function ResetPupilPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ResetPupilPassword'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(resetPupilPassword.body, {
    ...route.params,
    password: '',
  });
  const reset = useRequest(resetPupilPassword);
  const notFromSlip = hasProblem(reset.error, 'forbidden');

  if (reset.data) {
    return (
      <RequestScreen
        title={t('pupilAccount.reset')}
        submitLabel={t('common.done')}
        request={reset}
        onSubmit={() => navigation.goBack()}
      >
        <Text role="alert">{t('pupilAccount.resetDone', reset.data)}</Text>
      </RequestScreen>
    );
  }
  return (
    <RequestScreen
      title={t('pupilAccount.reset')}
      message={t('pupilAccount.resetMessage')}
      submitLabel={t('reset.save')}
      request={{ isPending: reset.isPending, error: notFromSlip ? null : reset.error }}
      onSubmit={handleSubmit((body) => reset.mutate(body))}
    >
      {/* Plain text, or the teacher's password manager would offer to replace their own. */}
      <TextField control={control} name="password" kind="exact" label={t('account.newPassword')} />
      {notFromSlip && <FieldError message={t('pupilAccount.notFromSlip')} />}
    </RequestScreen>
  );
}
