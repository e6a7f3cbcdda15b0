import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { useConfirm } from '../../ui/Confirm';
import {
  ArrowLeftRight,
  BookOpen,
  CircleUser,
  Dices,
  FlaskConical,
  HeartHandshake,
  LogOut,
  Presentation,
  Radio,
  Settings,
  UserPlus,
} from '../../ui/icons';
import { Column } from '../../ui/layout';
import { IconRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { useAccount, useAccounts, useLacksPin } from '../accounts/useAccounts';
import { TabTop } from '../accounts/TabTop';
import { LanguageRow } from '../language/LanguageRow';
import { useSyncStatus } from '../sync/useSync';
import { useProfile } from './useProfile';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const accounts = useAccounts();
  const account = useAccount();
  const lacksPin = useLacksPin(account);
  const { phase } = useSyncStatus();
  const lock = useWrite(() => accounts.lock());
  const signOut = useWrite(() => accounts.signOut(account));

  const Top = account.role === 'student' ? BackBar : TabTop;

  function confirmSignOut(): void {
    confirm({
      title: t('account.signOutTitle'),
      message: phase === 'signInNeeded' ? t('account.signOutWarning') : t('account.signOutMessage'),
      confirmLabel: t('account.signOutConfirm'),
      onConfirm: signOut.mutate,
    });
  }

  return (
    <Screen top={<Top title={t('more.title')} />}>
      <WhoAmI />
      {account.role === 'teacher' && (
        <>
          <IconRow
            icon={FlaskConical}
            title={t('labs.title')}
            onPress={() => navigation.navigate('Simulations')}
          />
          <IconRow
            icon={Dices}
            title={t('classKit.title')}
            onPress={() => navigation.navigate('Pro', {})}
          />
          <IconRow
            icon={Settings}
            title={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <IconRow icon={Radio} title={t('kit.title')} onPress={() => navigation.navigate('Kit')} />
          <IconRow
            icon={UserPlus}
            title={t('invite.title')}
            onPress={() => navigation.navigate('Invite')}
          />
        </>
      )}
      {account.role === 'principal' && (
        <IconRow
          icon={BookOpen}
          title={t('bank.andCurriculum')}
          onPress={() => navigation.navigate('Bank', { use: {} })}
        />
      )}
      {account.role === 'student' && (
        <>
          <IconRow
            icon={HeartHandshake}
            title={t('family.parents')}
            onPress={() => navigation.navigate('Parents')}
          />
          <IconRow
            icon={Presentation}
            title={t('whiteboard.openShared')}
            onPress={() => navigation.navigate('SharedNote')}
          />
        </>
      )}
      <LanguageRow />
      <IconRow
        icon={CircleUser}
        title={t('account.title')}
        onPress={() => navigation.navigate('Account')}
      />
      <IconRow
        icon={ArrowLeftRight}
        title={t('switching.title')}
        onPress={() =>
          lacksPin ? navigation.navigate('SetPin', { thenSwitch: true }) : lock.mutate()
        }
      />
      <IconRow icon={LogOut} title={t('account.signOut')} onPress={confirmSignOut} />
    </Screen>
  );
}

function WhoAmI(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile().data;
  if (!profile) return null;

  const { user, school } = profile;
  const about = [t(`roles.${user.role}`), school?.name, user.pro && t('account.pro')];
  return (
    <Column padded gap="none">
      <Text variant="heading">{user.name}</Text>
      <Text variant="caption" color="quietText">
        {about.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
