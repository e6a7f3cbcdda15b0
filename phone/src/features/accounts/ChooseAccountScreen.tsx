import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { StoreContext } from '../../store/hooks';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Lock, UserPlus } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { useProfile } from '../settings/useProfile';
import type { Account } from './account';
import { MAX_ACCOUNTS } from './remembered';
import { ROLE_ICONS } from './role-icons';
import { useAccounts, useIsBehindPin, useLacksPin } from './useAccounts';

export function ChooseAccountScreen({ navigation }: ScreenProps<'ChooseAccount'>): ReactNode {
  const { t } = useTranslation();
  const { all } = useStore(useAccounts().state);

  return (
    <Screen
      top={<TopBar title={t('switching.who')} />}
      footer={
        all.length < MAX_ACCOUNTS ? (
          <Button
            kind="tonal"
            icon={UserPlus}
            label={t('switching.add')}
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <Text color="quietText">{t('switching.full', { limit: MAX_ACCOUNTS })}</Text>
        )
      }
    >
      {all.map((account) => (
        <StoreContext key={account.id} value={account.store}>
          <AccountRow account={account} />
        </StoreContext>
      ))}
    </Screen>
  );
}

function AccountRow({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accounts = useAccounts();
  const lacksPin = useLacksPin(account);
  const isBehindPin = useIsBehindPin(account);
  const profile = useProfile().data;
  const switching = useMutation({ mutationFn: () => accounts.switchTo(account.id) });
  if (!profile) return null;

  function choose(): void {
    if (lacksPin) navigation.navigate('SignIn');
    else if (isBehindPin) navigation.navigate('EnterPin', { userId: account.id });
    else switching.mutate();
  }

  return (
    <ListRow
      start={<IconBadge icon={ROLE_ICONS[account.role]} />}
      title={profile.user.name}
      detail={t(`roles.${account.role}`)}
      end={isBehindPin && <Icon shape={Lock} size={20} />}
      onPress={choose}
    />
  );
}
