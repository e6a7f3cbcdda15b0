import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { BluetoothOff, Lock } from '../../ui/icons';
import type { Scanner } from './scanner';

/** Says why clickers cannot be heard, and offers the fix. Shows nothing while all is well. */
export function BluetoothBanner({ scanner }: { scanner: Scanner }): ReactNode {
  const { t } = useTranslation();
  const { state, heardEncrypted } = useStore(scanner.status);

  if (state === 'starting' || state === 'scanning') {
    return heardEncrypted && <Banner icon={Lock} message={t('bluetooth.encrypted')} />;
  }
  if (state === 'unsupported') {
    return <Banner icon={BluetoothOff} message={t('bluetooth.unsupported')} />;
  }
  return (
    <Banner icon={BluetoothOff} message={t(`bluetooth.${state}.message`)}>
      <Button kind="plain" label={t(`bluetooth.${state}.fix`)} onPress={() => void scanner.fix()} />
    </Banner>
  );
}
