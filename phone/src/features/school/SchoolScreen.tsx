import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../store/hooks';
import { NumberBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { TabTop } from '../accounts/TabTop';
import { usePullToSync } from '../sync/useSync';
import { readSchool } from './staff';

export function SchoolScreen(): ReactNode {
  const { t } = useTranslation();
  const school = useRead(readSchool);
  const pullToSync = usePullToSync();
  const names = new Map(school.data?.staff.map(({ id, name }) => [id, name]));

  return (
    <Screen top={<TabTop title={t('school.title')} />} scrolls={false}>
      <List
        items={school.data?.classes ?? []}
        keyOf={(each) => each.id}
        renderItem={({ grade, name, subject, pupilCount, teacherId }) => (
          <ListRow
            start={<NumberBadge number={grade} />}
            title={name}
            detail={t('classes.rowDetail', {
              subject,
              count: pupilCount,
              note: names.get(teacherId) ?? t('school.noTeacher'),
            })}
          />
        )}
        empty={
          school.data ? (
            <EmptyState title={t('school.empty')} detail={t('school.emptyDetail')} />
          ) : (
            <Loading query={school} />
          )
        }
        pullToRefresh={pullToSync}
      />
    </Screen>
  );
}
