import { MINUTE } from '@clicker/core/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTime } from '../../device/useTime';
import { useReadInSight } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListHeading } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { TabTop } from '../accounts/TabTop';
import { useAccount } from '../accounts/useAccounts';
import { usePullToSync } from '../sync/useSync';
import { readAssignedWork, stillToDo } from './assigned-work';
import { WorkRow } from './WorkRow';

export function HomeworkScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useAccount();
  const work = useReadInSight(readAssignedWork, id);
  const pullToSync = usePullToSync();
  const toDo = stillToDo(work.data ?? [], useTime(MINUTE));
  const earlier = work.data?.filter(({ isToDo }) => !isToDo) ?? [];

  return (
    <Screen top={<TabTop title={t('homework.title')} />} scrolls={false}>
      <List
        items={[...toDo, ...earlier]}
        keyOf={({ assignment }) => assignment.id}
        renderItem={(each) => (
          <>
            {each === toDo[0] && <ListHeading title={t('homework.toDo')} />}
            {each === earlier[0] && <ListHeading title={t('homework.earlier')} />}
            <WorkRow work={each} studentId={id} />
          </>
        )}
        empty={
          work.data ? (
            <EmptyState title={t('homework.empty')} detail={t('homework.emptyDetail')} />
          ) : (
            <Loading query={work} />
          )
        }
        pullToRefresh={pullToSync}
      />
    </Screen>
  );
}
