import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { Info } from '../../ui/icons';
import { useLacksAi } from './useLacksAi';

/** Says that the server has no AI, before the user has typed anything for it. */
export function NoAiBanner(): ReactNode {
  const { t } = useTranslation();
  return useLacksAi() && <Banner icon={Info} message={t('server.aiNotSetUp')} />;
}
