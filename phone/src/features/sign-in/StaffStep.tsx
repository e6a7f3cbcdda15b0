import { type Person, signUpSteps } from '@clicker/core/accounts/credentials';
import type { STAFF_ROLES } from '@clicker/core/rows/user';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../ui/Chips';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { BoardField } from '../classes/BoardField';
import { RequestScreen } from '../requests/RequestScreen';
import { useSignUp } from './useSignUp';

interface Props {
  person: Person;
  role: (typeof STAFF_ROLES)[number];
}

export function StaffStep({ person, role }: Props): ReactNode {
  const { t } = useTranslation();
  const [isInvited, setInvited] = useState(false);
  const newSchool = useSchemaForm(signUpSteps.newSchool, {
    role,
    school: { name: '', country: '', board: '' },
  });
  const invited = useSchemaForm(signUpSteps.invited, { role, invitationCode: '' });
  const signUp = useSignUp(person);
  const submit = (isInvited ? invited : newSchool).handleSubmit((step) =>
    signUp.mutate({ ...person, ...step }),
  );

  return (
    <RequestScreen
      title={t('signUp.yourSchool')}
      submitLabel={t('account.signUp')}
      request={signUp}
      onSubmit={submit}
    >
      <Chips
        label={t('signUp.yourSchool')}
        options={[
          { value: false, label: t('signUp.newSchool') },
          { value: true, label: t('signUp.invited') },
        ]}
        value={isInvited}
        onChange={setInvited}
      />
      {isInvited ? (
        <TextField
          control={invited.control}
          name="invitationCode"
          kind="code"
          label={t('signUp.invitationCode')}
          hint={role === 'principal' ? t('invite.onlyTeachers') : t('signUp.invitationHint')}
        />
      ) : (
        <Column>
          <Text variant="caption" color="quietText">
            {t('signUp.newSchoolHint')}
          </Text>
          <TextField
            control={newSchool.control}
            name="school.name"
            kind="name"
            label={t('account.school')}
          />
          <TextField
            control={newSchool.control}
            name="school.country"
            kind="name"
            label={t('account.country')}
          />
          <BoardField control={newSchool.control} name="school.board" />
        </Column>
      )}
    </RequestScreen>
  );
}
