import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Plus } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListHeading } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { UnfinishedQuizzes } from '../live/UnfinishedQuizzes';
import { TabTop } from '../accounts/TabTop';
import { NoSchoolBanner } from '../school/NoSchoolBanner';
import { useProfile } from '../settings/useProfile';
import { usePullToSync } from '../sync/useSync';
import { readClasses } from './classes';
import { ClassRow } from './ClassRow';

export function ClassesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const classes = useRead(readClasses);
  const hasNoSchool = useProfile().data?.user.schoolId === null;
  const pullToSync = usePullToSync();
  const current = classes.data?.filter((each) => each.archivedAt === null) ?? [];
  const archived = classes.data?.filter((each) => each.archivedAt !== null) ?? [];

  return (
    <Screen
      top={<TabTop title={t('classes.title')} />}
      scrolls={false}
      footer={
        <Button
          kind={current.length === 0 ? 'main' : 'tonal'}
          icon={Plus}
          disabled={hasNoSchool}
          label={t('classes.new')}
          onPress={() => navigation.navigate('NewClass')}
        />
      }
    >
      <List
        items={[...current, ...archived]}
        keyOf={(each) => each.id}
        header={
          <>
            <NoSchoolBanner />
            <UnfinishedQuizzes />
          </>
        }
        renderItem={(each) => (
          <>
            {each === archived[0] && <ListHeading title={t('classes.archived')} />}
            <ClassRow
              listed={each}
              onPress={() => navigation.navigate('Class', { classId: each.id })}
            />
          </>
        )}
        empty={
          classes.data ? (
            <EmptyState title={t('classes.empty')} detail={t('classes.emptyDetail')} />
          ) : (
            <Loading query={classes} />
          )
        }
        pullToRefresh={pullToSync}
      />
    </Screen>
  );
}
