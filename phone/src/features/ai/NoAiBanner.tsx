import { aiEndpoints } from '@clicker/core/api/ai';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { Info } from '../../ui/icons';
import { useAccount } from '../accounts/useAccounts';

/** Says that the server has no AI, before the user has typed anything for it. */
export function NoAiBanner(): ReactNode {
  const { t } = useTranslation();
  const { server } = useAccount();
  const { data } = useQuery({
    queryKey: ['AI status'],
    queryFn: () => server.call(aiEndpoints.status, {}).catch(() => null),
    staleTime: 'static',
  });
  return data?.isSetUp === false && <Banner icon={Info} message={t('server.aiNotSetUp')} />;
}
