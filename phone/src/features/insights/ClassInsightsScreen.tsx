import { type TopicResult, toReteach } from '@clicker/core/insights/next-steps';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useReadInSight } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Share2 } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { ListHeading } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { BackBar } from '../../ui/TopBar';
import { Trend } from '../progress/Trend';
import { FollowUp } from '../review/FollowUp';
import { AiSummaryRow } from '../summaries/AiSummaryRow';
import { type ClassInsights, readClassInsights } from './class-insights';
import { Headline, TopicRows } from './FigureViews';
import { MasteryGrid } from './MasteryGrid';
import type { Period } from './period';
import { PeriodButton } from './PeriodButton';
import { PupilList } from './PupilList';

const VIEWS = ['overview', 'pupils', 'mastery'] as const;

export default function ClassInsightsScreen({
  route,
  navigation,
}: ScreenProps<'ClassInsights'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('overview');
  const [period, setPeriod] = useState<Period>(null);
  const query = useReadInSight(readClassInsights, classId, period);
  if (!query.data) return <LoadingScreen query={query} />;

  const insights = query.data;
  const filter = <PeriodButton value={period} onChange={setPeriod} />;
  const top = (
    <>
      <BackBar
        title={t('insights.title')}
        detail={`${insights.taught.name} · ${insights.taught.subject}`}
      >
        <IconButton
          icon={Share2}
          label={t('reports.title')}
          onPress={() => navigation.navigate('Reports', { classId, period })}
        />
      </BackBar>
      <Tabs
        options={VIEWS.map((value) => ({ value, label: t(`insights.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );

  if (insights.total.asked === 0) {
    return (
      <Screen top={top}>
        <Column padded>
          <Row>{filter}</Row>
        </Column>
        <EmptyState title={t('insights.empty')} detail={t('insights.emptyDetail')} />
      </Screen>
    );
  }
  return (
    <Screen top={top} scrolls={view === 'overview'}>
      {view === 'overview' && <Overview insights={insights} filter={filter} />}
      {view === 'pupils' && <PupilList insights={insights} filter={filter} />}
      {view === 'mastery' && <MasteryGrid {...insights} />}
    </Screen>
  );
}

function Overview({
  insights,
  filter,
}: {
  insights: ClassInsights;
  filter: ReactElement;
}): ReactNode {
  const { taught, period, total, topics, trend } = insights;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reteach = toReteach(topics);
  const open = ({ id: topicId }: TopicResult): void =>
    navigation.navigate('TopicInsights', { classId: taught.id, topicId, period });

  return (
    <>
      <Headline total={total}>
        <Row>{filter}</Row>
      </Headline>
      {reteach.length > 0 && (
        <>
          <ListHeading title={t('review.reteach')} />
          <TopicRows topics={reteach} onPress={open} />
          <FollowUp classId={taught.id} topics={reteach} />
        </>
      )}
      <AiSummaryRow classId={taught.id} period={period} name={taught.name} />
      <Trend points={trend} />
      <ListHeading title={t('insights.byTopic')} />
      <TopicRows topics={topics} onPress={open} />
    </>
  );
}
