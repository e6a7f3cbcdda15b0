import { schoolEndpoints } from '@clicker/core/api/school';
import { STAFF_ROLES } from '@clicker/core/rows/user';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import { Text } from '../../ui/Text';
import { useAccount } from '../accounts/useAccounts';
import { RequestScreen } from '../requests/RequestScreen';
import { useRequest } from '../requests/useRequest';
import { CodeCard } from './CodeCard';

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const isPrincipal = useAccount().role === 'principal';
  const [role, setRole] = useState<(typeof STAFF_ROLES)[number]>('teacher');
  const invite = useRequest(schoolEndpoints.invite);

  return (
    <RequestScreen
      title={t('invite.title')}
      message={t('invite.message')}
      submitLabel={invite.data ? t('invite.another') : t('invite.make')}
      request={invite}
      onSubmit={() => invite.mutate({ role })}
    >
      {isPrincipal ? (
        <Field label={t('invite.role')}>
          <Chips
            label={t('invite.role')}
            options={STAFF_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
            value={role}
            onChange={setRole}
          />
        </Field>
      ) : (
        <Text color="quietText">{t('invite.onlyTeachers')}</Text>
      )}
      {invite.data && (
        <CodeCard
          code={invite.data.code}
          detail={t(`invite.detail.${invite.variables.role}`, { at: invite.data.expiresAt })}
          message={t('invite.share', { code: invite.data.code })}
        />
      )}
    </RequestScreen>
  );
}
