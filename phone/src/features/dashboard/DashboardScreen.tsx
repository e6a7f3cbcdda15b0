import { participationOf } from '@clicker/core/results/tally';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useReadInSight } from '../../store/hooks';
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
import { syncedText, teacherText } from './class-words';
import { type ClassCounts, type Filter, NO_FILTER, pooledBy, readDashboard } from './dashboard';
import { Filters } from './Filters';

const WEAKEST_TOPICS = 5;
const COMPARISONS = ['classId', 'teacherId', 'subjectKey'] as const;

type Comparison = (typeof COMPARISONS)[number];

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const [comparison, setComparison] = useState<Comparison>('classId');
  const dashboard = useReadInSight(readDashboard, filter);
  const pullToSync = usePullToSync();
  const change = (changes: Partial<Filter>): void => setFilter({ ...filter, ...changes });

  function open(row: ClassCounts): void {
    if (comparison === 'classId')
      navigation.navigate('SchoolClass', { classId: row.id, period: filter.period });
    else change({ [comparison]: row[comparison] });
    setComparison('classId');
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
              options={COMPARISONS.map((value) => ({
                value,
                label: t(`dashboard.compare.${value}`),
              }))}
              value={comparison}
              onChange={setComparison}
            />
          </>
        }
        items={comparison === 'classId' ? classes : pooledBy(comparison, classes)}
        keyOf={({ id }) => id}
        renderItem={(row) => (
          <ComparedRow row={row} comparison={comparison} onPress={() => open(row)} />
        )}
        empty={<EmptyState title={t('dashboard.noMatch')} detail={t('dashboard.noMatchDetail')} />}
        footer={
          <>
            {topics.length > 0 && <ListHeading title={t('dashboard.weakest')} />}
            <TopicRows topics={topics} limit={WEAKEST_TOPICS} />
            <Trend points={trend} />
          </>
        }
        pullToRefresh={pullToSync}
      />
    </Screen>
  );
}

function ComparedRow(props: {
  row: ClassCounts;
  comparison: Comparison;
  onPress: () => void;
}): ReactNode {
  const { row, comparison, onPress } = props;
  const { t } = useTranslation();
  const participation = `${t('insights.participation')} ${percentText(participationOf(row.counts), t)}`;
  const words = {
    classId: {
      title: `${row.name} · ${row.subject}`,
      note: `${participation} · ${teacherText(row, t)}\n${syncedText(row, t)}`,
    },
    teacherId: { title: teacherText(row, t), note: `${participation}\n${syncedText(row, t)}` },
    subjectKey: { title: row.subject, note: participation },
  };
  return <AccuracyRow {...words[comparison]} tally={row.counts} onPress={onPress} />;
}
