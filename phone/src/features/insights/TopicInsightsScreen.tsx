import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useReadInSight } from '../../store/hooks';
import { List } from '../../ui/List';
import { ListHeading } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { TopicRow } from '../progress/TopicRow';
import { FollowUp } from '../review/FollowUp';
import { pupilName } from '../roster/pupil-name';
import { readClassInsights } from './class-insights';
import { AccuracyRow } from './FigureViews';
import { periodText } from './period';
import { readActivityResults } from './pupil-insights';

const LISTED_ACTIVITIES = 5;

export default function TopicInsightsScreen({
  route,
  navigation,
}: ScreenProps<'TopicInsights'>): ReactNode {
  const { classId, topicId, period } = route.params;
  const { t } = useTranslation();
  const insights = useReadInSight(readClassInsights, classId, period);
  const entryIds = [...(insights.data?.counts.keys() ?? [])];
  const results = useReadInSight(readActivityResults, entryIds, period, topicId).data ?? [];
  if (!insights.data) return <LoadingScreen query={insights} />;

  const topic = insights.data.topics.find(({ id }) => id === topicId);
  const pupils = insights.data.pupils
    .map(({ pupil, mastery }) => ({ pupil, mastery: mastery.get(topicId) }))
    .sort((a, b) => (a.mastery?.accuracy ?? Infinity) - (b.mastery?.accuracy ?? Infinity) || 0);

  return (
    <Screen
      top={<BackBar title={topic?.name ?? ''} detail={insights.data.taught.name} />}
      scrolls={false}
    >
      <List
        header={
          topic && (
            <>
              <AccuracyRow title={periodText(period, t)} tally={topic} />
              <FollowUp classId={classId} topics={[topic]} />
              <ListHeading title={t('insights.lastAskedIn')} />
              {results
                .slice(0, LISTED_ACTIVITIES)
                .map(({ activityId, title, heldAt, ...tally }) => (
                  <AccuracyRow
                    key={activityId}
                    title={`${t('chart.date', { at: heldAt })} · ${title}`}
                    tally={tally}
                    onPress={() => navigation.navigate('Review', { activityId })}
                  />
                ))}
              <ListHeading title={t('insights.views.mastery')} />
            </>
          )
        }
        items={pupils}
        keyOf={({ pupil }) => pupil.id}
        renderItem={({ pupil, mastery }) => (
          <TopicRow
            name={pupilName(pupil, t)}
            mastery={mastery}
            onPress={() => navigation.navigate('PupilInsights', { enrollmentId: pupil.id, period })}
          />
        )}
      />
    </Screen>
  );
}
