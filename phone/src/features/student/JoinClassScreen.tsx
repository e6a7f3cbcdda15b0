import { schoolEndpoints } from '@clicker/core/api/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { RequestScreen } from '../accounts/RequestScreen';
import { useRequest } from '../accounts/useRequest';
import { useProfile } from '../settings/useProfile';

export function JoinClassScreen({ navigation }: ScreenProps<'JoinClass'>): ReactNode {
  const { t } = useTranslation();
  const school = useProfile().data?.school;
  const { control, handleSubmit } = useSchemaForm(schoolEndpoints.joinClass.body, { code: '' });
  const join = useRequest(schoolEndpoints.joinClass, () => navigation.goBack());

  return (
    <RequestScreen
      title={t('student.join')}
      message={t('student.joinMessage')}
      submitLabel={t('student.joinConfirm')}
      request={join}
      onSubmit={handleSubmit((body) => join.mutate(body))}
    >
      <TextField
        control={control}
        name="code"
        kind="code"
        label={t('student.code')}
        hint={school ? t('student.movesSchool', { name: school.name }) : undefined}
      />
    </RequestScreen>
  );
}
