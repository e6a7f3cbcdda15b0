import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { IconBadge } from '../../ui/Badge';
import { useConfirm } from '../../ui/Confirm';
import { LogOut, Radio, Settings } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAccounts } from '../accounts/useAccounts';
import { TabTop } from '../sync/SyncLine';
import { useProfile } from './useProfile';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const accounts = useAccounts();
  const profile = useProfile().data;
  const signOut = useWrite((store) => accounts.signOut(store.userId));

  function confirmSignOut(): void {
    confirm({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      onConfirm: signOut.mutate,
    });
  }

  return (
    <Screen top={<TabTop title={t('more.title')} />}>
      {profile && (
        <Column padded gap="none">
          <Text variant="heading">{profile.user.name}</Text>
          {profile.school && <Text color="quietText">{profile.school.name}</Text>}
        </Column>
      )}
      <ListRow
        start={<IconBadge icon={Settings} />}
        title={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <ListRow
        start={<IconBadge icon={Radio} />}
        title={t('kit.title')}
        onPress={() => navigation.navigate('Kit')}
      />
      <ListRow
        start={<IconBadge icon={LogOut} />}
        title={t('account.signOut')}
        onPress={confirmSignOut}
      />
    </Screen>
  );
}
