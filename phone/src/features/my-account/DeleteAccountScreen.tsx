import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAccounts } from '../accounts/useAccounts';
import { BehindPassword } from './BehindPassword';
import { deleteAccount } from './requests';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const account = useAccount();

  return (
    <BehindPassword
      title={t('deletion.title')}
      message={t(`deletion.${account.role}`)}
      submitLabel={t('deletion.confirm')}
      act={(typed) => deleteAccount({ accounts, account, t }, typed)}
    />
  );
}
