import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { useConfirm } from '../../ui/Confirm';
import {
  AtSign,
  Download,
  KeyRound,
  Lock,
  MailWarning,
  Pencil,
  Smartphone,
  Trash,
} from '../../ui/icons';
import { IconRow, ListHeading } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useAccount, useAccounts } from '../accounts/useAccounts';
import { readDrafts } from '../editor/drafts';
import { useSyncStatus } from '../sync/useSync';
import { fetchDetails } from './requests';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen top={<BackBar title={t('account.title')} />}>
      <LoginRow />
      <IconRow
        icon={Pencil}
        title={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
      />
      <IconRow
        icon={KeyRound}
        title={t('account.changePassword')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <IconRow
        icon={Lock}
        title={t('pin.set')}
        detail={t('pin.detail')}
        onPress={() => navigation.navigate('SetPin', { thenSwitch: false })}
      />
      <ListHeading title={t('account.yourData')} />
      <IconRow
        icon={Download}
        title={t('export.title')}
        onPress={() => navigation.navigate('Export')}
      />
      <EraseRow />
      <IconRow
        icon={Trash}
        title={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}

/** The email or username never syncs, so this row appears only with a connection. */
function LoginRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const { data: details } = useQuery({
    queryKey: ['account details', account.id],
    queryFn: () => fetchDetails(account),
    enabled: useIsFocused(),
  });
  if (!details) return null;

  const { email, emailVerified, username } = details;
  if (email === null)
    return <IconRow icon={AtSign} title={username ?? ''} detail={t('account.username')} />;
  if (emailVerified) return <IconRow icon={AtSign} title={email} detail={t('verify.done')} />;
  return (
    <IconRow
      icon={MailWarning}
      title={t('verify.title')}
      detail={email}
      onPress={() => navigation.navigate('VerifyEmail', { email })}
    />
  );
}

/** For a borrowed phone, or an account that the server no longer has. */
function EraseRow(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const accounts = useAccounts();
  const account = useAccount();
  const { waitingRows, refusedRows } = useSyncStatus();
  const drafts = useRead(readDrafts).data ?? [];
  const erase = useWrite(() => accounts.erase(account));

  function confirmErasing(): void {
    confirm({
      title: t('erase.confirmTitle'),
      message: t('erase.message', { count: waitingRows + refusedRows + drafts.length }),
      confirmLabel: t('erase.confirm'),
      onConfirm: erase.mutate,
    });
  }

  return (
    <IconRow
      icon={Smartphone}
      title={t('erase.title')}
      detail={t('erase.detail')}
      onPress={confirmErasing}
    />
  );
}
