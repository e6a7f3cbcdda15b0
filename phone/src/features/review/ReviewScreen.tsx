import { nextStepsAfter } from '@clicker/core/insights/next-steps';
import { analyseQuestions } from '@clicker/core/insights/question-analysis';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useReadInSight } from '../../store/hooks';
import { NumberBadge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { KeyRound } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListHeading, ListNote } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { RichText } from '../../ui/RichText';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { BackBar } from '../../ui/TopBar';
import { AccuracyRow, TopicRows } from '../insights/FigureViews';
import { AnalysedQuestions } from './AnalysedQuestions';
import { FollowUp } from './FollowUp';
import { readReview, type Review } from './review';

const VIEWS = ['steps', 'questions'] as const;

/** What a session or an assignment says about the class, and about its own questions. */
export default function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const { activityId, mirrored = false } = route.params;
  const { t } = useTranslation();
  const review = useReadInSight(readReview, activityId);
  const [view, setView] = useState<(typeof VIEWS)[number]>('steps');
  if (!review.data) return <LoadingScreen query={review} />;

  const { title, heldAt } = review.data.activity;
  return (
    <Screen
      top={
        <>
          <BackBar title={title} detail={t('common.date', { at: heldAt })} />
          <Tabs
            options={VIEWS.map((value) => ({ value, label: t(`review.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      scrolls={false}
    >
      {view === 'steps' ? (
        <Steps {...review.data} mirrored={mirrored} onCheckKeys={() => setView('questions')} />
      ) : (
        <AnalysedQuestions {...review.data} mirrored={mirrored} />
      )}
    </Screen>
  );
}

interface StepsProps extends Review {
  /** Whether the class may still be watching, and so must not see who needs help. */
  mirrored: boolean;
  onCheckKeys: () => void;
}

function Steps({ activity, pupils, mirrored, onCheckKeys }: StepsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { reteach, mistake, needHelp } = useMemo(() => nextStepsAfter(activity), [activity]);
  const findings = useMemo(
    () => analyseQuestions(activity).flatMap((each) => each.findings),
    [activity],
  );
  const doubtedKeys = findings.filter(({ kind }) => kind === 'checkKey').length;

  const header = (
    <>
      {activity.kind === 'assignment' && (
        <ListNote>{t('review.handedIn', { count: activity.papers.length })}</ListNote>
      )}
      {doubtedKeys > 0 && (
        <Banner icon={KeyRound} message={t('review.doubtedKeys', { count: doubtedKeys })}>
          <Button kind="plain" label={t('review.seeQuestions')} onPress={onCheckKeys} />
        </Banner>
      )}
      <ListHeading title={t('review.reteach')} />
      <TopicRows topics={reteach} />
      {reteach.length > 0 ? (
        <FollowUp classId={activity.classId} topics={reteach} />
      ) : (
        <ListNote>{t('review.nothingToReteach')}</ListNote>
      )}
      {mistake && (
        <Column padded>
          <Card title={t('review.mistake', { count: mistake.pupilCount })}>
            <RichText>{mistake.text}</RichText>
          </Card>
        </Column>
      )}
      <ListHeading title={t('review.needHelp', { count: needHelp.length })} />
      {mirrored && needHelp.length > 0 && (
        <Button
          kind="plain"
          label={t('review.showNames')}
          onPress={() => navigation.setParams({ mirrored: false })}
        />
      )}
    </>
  );
  return (
    <List
      header={header}
      items={mirrored ? [] : needHelp}
      keyOf={({ pupilId }) => pupilId}
      renderItem={({ pupilId, ...tally }) => (
        <AccuracyRow
          start={<NumberBadge number={pupils.get(pupilId)?.rollNumber ?? null} />}
          title={pupils.get(pupilId)?.rosterName ?? ''}
          tally={tally}
          onPress={() =>
            navigation.navigate('PupilInsights', { enrollmentId: pupilId, period: null })
          }
        />
      )}
    />
  );
}
