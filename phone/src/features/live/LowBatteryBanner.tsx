import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { BatteryLow } from '../../ui/icons';
import { pupilName } from '../roster/pupil-name';

export function LowBatteryBanner({ pupils }: { pupils: Enrollment[] }): ReactNode {
  const { t } = useTranslation();
  if (pupils.length === 0) return null;

  const names = pupils.map((pupil) => pupilName(pupil, t)).join('; ');
  return <Banner icon={BatteryLow} message={t('clickers.lowBatteryOf', { names })} />;
}
