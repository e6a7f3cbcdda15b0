import { staffEndpoints } from '@clicker/core/api/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { RequestScreen } from '../requests/RequestScreen';
import { useRequest } from '../requests/useRequest';

export function JoinSchoolScreen({ navigation }: ScreenProps<'JoinSchool'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(staffEndpoints.join.body, { code: '' });
  const join = useRequest(staffEndpoints.join, () => navigation.goBack());

  return (
    <RequestScreen
      title={t('staff.join')}
      submitLabel={t('student.joinConfirm')}
      request={join}
      onSubmit={handleSubmit((body) => join.mutate(body))}
    >
      <TextField control={control} name="code" kind="code" label={t('staff.invitationCode')} />
    </RequestScreen>
  );
}
