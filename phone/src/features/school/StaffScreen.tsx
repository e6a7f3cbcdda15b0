import { staffEndpoints } from '@clicker/core/api/staff';
import type { User } from '@clicker/core/rows/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { IconButton } from '../../ui/IconButton';
import { UserPlus, UserX } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { ROLE_ICONS } from '../accounts/role-icons';
import { TabTop } from '../accounts/TabTop';
import { useAccount } from '../accounts/useAccounts';
import { RequestError } from '../requests/RequestError';
import { useRequest } from '../requests/useRequest';
import { usePullToSync } from '../sync/useSync';
import { readSchool } from './staff';

export function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const school = useRead(readSchool);
  const pullToSync = usePullToSync();
  const ownId = useAccount().id;
  const confirm = useConfirm();
  const remove = useRequest(staffEndpoints.remove);

  function confirmRemoval({ id: userId, name }: User): void {
    confirm({
      title: t('staff.removeTitle', { name }),
      message: t('staff.removeMessage'),
      confirmLabel: t('staff.removeConfirm'),
      onConfirm: () => remove.mutate({ userId }),
    });
  }

  function detailOf({ id, role }: User): string {
    if (role !== 'teacher') return t(`roles.${role}`);
    return t('staff.teaches', {
      count:
        school.data?.classes.filter(
          ({ teacherId, archivedAt }) => teacherId === id && archivedAt === null,
        ).length ?? 0,
    });
  }

  return (
    <Screen
      top={<TabTop title={t('staff.title')} />}
      scrolls={false}
      footer={
        <>
          <RequestError error={remove.error} />
          <Button
            icon={UserPlus}
            label={t('invite.title')}
            onPress={() => navigation.navigate('Invite')}
          />
        </>
      }
    >
      <List
        items={school.data?.staff ?? []}
        keyOf={(member) => member.id}
        renderItem={(member) => (
          <ListRow
            start={<IconBadge icon={ROLE_ICONS[member.role]} />}
            title={member.name}
            detail={detailOf(member)}
            end={
              member.id !== ownId && (
                <IconButton
                  icon={UserX}
                  label={t('staff.remove', { name: member.name })}
                  onPress={() => confirmRemoval(member)}
                />
              )
            }
          />
        )}
        empty={<Loading query={school} />}
        pullToRefresh={pullToSync}
      />
    </Screen>
  );
}
