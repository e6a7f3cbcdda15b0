import { participationOf } from '@clicker/core/results/tally';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useAccountStore, useReadInSight } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Share2 } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListHeading } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { TabTop } from '../accounts/TabTop';
import { AccuracyRow, Headline, TopicRows } from '../insights/FigureViews';
import { Trend } from '../progress/Trend';
import { percentText } from '../results/percent-text';
import { NoSchoolBanner } from '../school/NoSchoolBanner';
import { usePullToSync } from '../sync/useSync';
import { compare, COMPARISONS } from './comparisons';
import { type Filter, NO_FILTER, readDashboard, readWeakestClassId } from './dashboard';
import { Filters } from './Filters';

const WEAKEST_TOPICS = 5;
const VIEWS = [...COMPARISONS, 'topics'] as const;

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useAccountStore();
  const [filter, setFilter] = useState(NO_FILTER);
  const [view, setView] = useState<(typeof VIEWS)[number]>('classId');
  const dashboard = useReadInSight(readDashboard, filter);
  const pullToSync = usePullToSync();
  const change = (changes: Partial<Filter>): void => setFilter({ ...filter, ...changes });

  function open(key: string): void {
    if (view === 'classId')
      navigation.navigate('SchoolClass', { classId: key, period: filter.period });
    else change({ [view]: key });
    setView('classId');
  }

  async function openWeakestOn(topicId: string): Promise<void> {
    const classIds = dashboard.data?.classes.map(({ id }) => id) ?? [];
    const classId = await store.read((db) =>
      readWeakestClassId(db, classIds, topicId, filter.period),
    );
    if (classId) navigation.navigate('SchoolClass', { classId, period: filter.period });
  }

  const top = (
    <TabTop title={t('school.title')}>
      <IconButton
        icon={Share2}
        label={t('reports.title')}
        onPress={() => navigation.navigate('SchoolReports', filter)}
      />
    </TabTop>
  );
  if (!dashboard.data) {
    return (
      <Screen top={top}>
        <Loading query={dashboard} />
      </Screen>
    );
  }

  const { allClasses, classes, total, topics, trend } = dashboard.data;
  if (allClasses.length === 0) {
    return (
      <Screen top={top} pullToRefresh={pullToSync}>
        <NoSchoolBanner />
        <EmptyState title={t('school.empty')} detail={t('school.emptyDetail')} />
      </Screen>
    );
  }
  return (
    <Screen top={top} scrolls={false}>
      <List
        header={
          <>
            <Headline total={total}>
              <Filters classes={allClasses} filter={filter} onChange={change} />
            </Headline>
            <Tabs
              options={VIEWS.map((value) => ({ value, label: t(`dashboard.compare.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </>
        }
        items={view === 'topics' ? [] : compare(classes, view, t)}
        keyOf={({ key }) => key}
        renderItem={({ key, name, notes, ...counts }) => (
          <AccuracyRow
            title={name}
            tally={counts}
            note={[
              `${t('insights.participation')} ${percentText(participationOf(counts), t)}`,
              ...notes,
            ].join(' · ')}
            onPress={() => open(key)}
          />
        )}
        footer={
          classes.length === 0 ? (
            <EmptyState title={t('dashboard.noMatch')} detail={t('dashboard.noMatchDetail')} />
          ) : (
            <>
              {view === 'topics' && <ListHeading title={t('dashboard.weakest')} />}
              {view === 'topics' && (
                <TopicRows
                  topics={topics}
                  limit={WEAKEST_TOPICS}
                  onPress={({ id }) => void openWeakestOn(id)}
                />
              )}
              <Trend points={trend} />
            </>
          )
        }
        pullToRefresh={pullToSync}
      />
    </Screen>
  );
}
