import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { BackBar } from '../../ui/TopBar';
import { PinGate } from './PinGate';
import { useAccounts } from './useAccounts';

export function EnterPinScreen({ route, navigation }: ScreenProps<'EnterPin'>): ReactNode {
  const { userId } = route.params;
  const { t } = useTranslation();
  const accounts = useAccounts();

  return (
    <PinGate
      userId={userId}
      top={<BackBar title={t('pin.enter')} />}
      onRight={() => accounts.switchTo(userId)}
    >
      <Button kind="plain" label={t('pin.forgot')} onPress={() => navigation.navigate('SignIn')} />
    </PinGate>
  );
}
