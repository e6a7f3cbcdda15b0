import { toReteach } from '@clicker/core/insights/next-steps';
import type { Class } from '@clicker/core/rows/class';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useReadInSight } from '../../store/hooks';
import { NumberBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { TabTop } from '../accounts/TabTop';
import { readClasses } from '../classes/classes';
import { usePullToSync } from '../sync/useSync';
import { readClassTotals } from './class-insights';
import { AccuracyRow } from './FigureViews';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const classes = useReadInSight(readClasses);
  const pullToSync = usePullToSync();

  return (
    <Screen top={<TabTop title={t('insights.title')} />} scrolls={false}>
      <List
        items={classes.data?.filter(({ archivedAt }) => archivedAt === null) ?? []}
        keyOf={({ id }) => id}
        renderItem={(taught) => <ClassRow taught={taught} />}
        empty={
          classes.data ? (
            <EmptyState title={t('insights.empty')} detail={t('insights.noClassesDetail')} />
          ) : (
            <Loading query={classes} />
          )
        }
        pullToRefresh={pullToSync}
      />
    </Screen>
  );
}

function ClassRow({ taught: { id, name, grade, subject } }: { taught: Class }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const figures = useReadInSight(readClassTotals, id, null).data;
  const title = `${name} · ${subject}`;
  const badge = <NumberBadge number={grade} />;
  if (!figures) return <ListRow start={badge} title={title} />;

  const [weakest] = toReteach(figures.topics);
  return (
    <AccuracyRow
      start={badge}
      title={title}
      tally={figures.total}
      note={weakest && t('insights.reteachTopic', { topic: weakest.name })}
      onPress={() => navigation.navigate('ClassInsights', { classId: id })}
    />
  );
}
