import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { IconButton } from '../../ui/IconButton';
import { ArrowLeftRight, Ellipsis } from '../../ui/icons';
import { TopBar } from '../../ui/TopBar';
import { UnlessTyping } from '../../ui/UnlessTyping';
import { SyncLine } from '../sync/SyncLine';
import { useAccount, useAccounts, useIsSharedPhone } from './useAccounts';

/** The top of a tab: its title, the quick switch on a shared phone, and how sync is going. */
export function TabTop({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useAccount();
  const accounts = useAccounts();
  const isShared = useIsSharedPhone();
  const lock = useWrite(() => accounts.lock());

  return (
    <>
      <TopBar title={title}>
        {children}
        {isShared && (
          <IconButton icon={ArrowLeftRight} label={t('switching.quick')} onPress={lock.mutate} />
        )}
        {/* A student's five tabs leave no room for it. */}
        {role === 'student' && (
          <IconButton
            icon={Ellipsis}
            label={t('more.title')}
            onPress={() => navigation.navigate('More')}
          />
        )}
      </TopBar>
      <UnlessTyping>
        <SyncLine />
      </UnlessTyping>
    </>
  );
}
