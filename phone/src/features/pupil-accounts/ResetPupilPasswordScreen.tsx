import { schoolEndpoints } from '@clicker/core/api/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasProblem } from '../../api/api-error';
import type { ScreenProps } from '../../navigation/routes';
import { AlertText } from '../../ui/AlertText';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { ExplainedError } from '../requests/explained-error';
import { RequestScreen } from '../requests/RequestScreen';
import { useRequest } from '../requests/useRequest';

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
  const error = hasProblem(reset.error, 'forbidden')
    ? new ExplainedError(t('pupilAccount.notFromSlip'))
    : reset.error;

  if (reset.data) {
    return (
      <RequestScreen
        title={t('pupilAccount.reset')}
        submitLabel={t('common.done')}
        request={reset}
        onSubmit={() => navigation.goBack()}
      >
        <AlertText>{t('pupilAccount.resetDone', reset.data)}</AlertText>
      </RequestScreen>
    );
  }
  return (
    <RequestScreen
      title={t('pupilAccount.reset')}
      message={t('pupilAccount.resetMessage')}
      submitLabel={t('reset.save')}
      request={{ isPending: reset.isPending, error }}
      onSubmit={handleSubmit((body) => reset.mutate(body))}
    >
      {/* Plain text, or the teacher's password manager would offer to replace their own. */}
      <TextField control={control} name="password" kind="exact" label={t('account.newPassword')} />
    </RequestScreen>
  );
}
