import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useAccount, useAccounts } from '../accounts/useAccounts';
import { BehindPassword } from './BehindPassword';
import { exportAccount } from './export';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { api } = useAccounts();
  const account = useAccount();
  return (
    <BehindPassword
      title={t('export.title')}
      message={t('export.message')}
      submitLabel={t('export.confirm')}
      act={(typed) => exportAccount({ api, sharing, account }, typed)}
    />
  );
}
