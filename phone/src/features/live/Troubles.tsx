import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { CircleAlert } from '../../ui/icons';
import { BluetoothBanner } from '../clickers/BluetoothBanner';
import { useLive } from './useLive';

/** Whatever keeps answers from being heard or stored. */
export function Troubles(): ReactNode {
  const { scanner } = useLive();
  return (
    <>
      <UnsavedBanner />
      <BluetoothBanner scanner={scanner} />
    </>
  );
}

export function UnsavedBanner(): ReactNode {
  const { t } = useTranslation();
  const { state } = useLive();
  return state.unsaved && <Banner icon={CircleAlert} message={t('live.unsaved')} />;
}
