import { schoolEndpoints } from '@clicker/core/api/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useConfirm } from '../../ui/Confirm';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { RequestScreen } from '../requests/RequestScreen';
import { useRequest } from '../requests/useRequest';
import { useProfile } from '../settings/useProfile';

export function JoinClassScreen({ navigation }: ScreenProps<'JoinClass'>): ReactNode {
  const { t } = useTranslation();
  const school = useProfile().data?.school;
  const { control, handleSubmit } = useSchemaForm(schoolEndpoints.joinClass.body, { code: '' });
  const join = useRequest(schoolEndpoints.joinClass, () => navigation.goBack());
  const confirm = useConfirm();
  // Siblings share a phone, so the slip in hand may not be this account's.
  const lookUp = useRequest(schoolEndpoints.lookUpCode, (found, body) =>
    confirm({
      title:
        found.rosterName === null ? t('student.confirmClass') : t('student.confirmSlip', found),
      message: t('student.confirmMessage', found),
      confirmLabel: t('student.confirmJoin'),
      onConfirm: () => join.mutate(body),
    }),
  );

  return (
    <RequestScreen
      title={t('student.join')}
      message={t('student.joinMessage')}
      submitLabel={t('student.joinConfirm')}
      request={lookUp.isSuccess ? join : lookUp}
      onSubmit={handleSubmit((body) => lookUp.mutate(body))}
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
