import type { User } from '@clicker/core/rows/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { UserPlus } from '../../ui/icons';
import { List } from '../../ui/List';
import { IconRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { ROLE_ICONS } from '../accounts/role-icons';
import { TabTop } from '../accounts/TabTop';
import { usePullToSync } from '../sync/useSync';
import { readSchool } from './staff';

export function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const school = useRead(readSchool);
  const pullToSync = usePullToSync();

  function detailOf({ id, role }: User): string {
    if (role !== 'teacher') return t(`roles.${role}`);
    return t('staff.teaches', {
      count: school.data?.classes.filter(({ teacherId }) => teacherId === id).length ?? 0,
    });
  }

  return (
    <Screen
      top={<TabTop title={t('staff.title')} />}
      scrolls={false}
      footer={
        <Button
          icon={UserPlus}
          label={t('invite.title')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      <List
        items={school.data?.staff ?? []}
        keyOf={(member) => member.id}
        renderItem={(member) => (
          <IconRow icon={ROLE_ICONS[member.role]} title={member.name} detail={detailOf(member)} />
        )}
        empty={<Loading query={school} />}
        pullToRefresh={pullToSync}
      />
    </Screen>
  );
}
