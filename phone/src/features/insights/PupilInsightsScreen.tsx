import { scoreOf } from '@clicker/core/homework/status';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { FileText } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Picker } from '../../ui/Picker';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { pupilReports } from '../reports/class-reports';
import { ReportRow } from '../reports/ReportRow';
import { Trend } from '../progress/Trend';
import { Accuracy } from '../results/Accuracy';
import { AnswerList } from '../results/PupilAnswers';
import { Score } from '../results/Score';
import { readSummary } from '../results/sessions';
import { readReview } from '../review/review';
import { pupilName } from '../roster/pupil-name';
import { AiSummaryRow } from '../summaries/AiSummaryRow';
import { Headline, TopicRows } from './FigureViews';
import { missingText } from './missing-work';
import { periodText } from './period';
import { type ActivityResult, readPupilInsights } from './pupil-insights';

export function PupilInsightsScreen({ route }: ScreenProps<'PupilInsights'>): ReactNode {
  const { enrollmentId, period } = route.params;
  const { t } = useTranslation();
  const [now] = useState(useDevice().now);
  const insights = useRead(readPupilInsights, enrollmentId, period, now);
  const [opened, setOpened] = useState<ActivityResult | null>(null);
  if (!insights.data) return <LoadingScreen query={insights} />;

  const { pupil, total, topics, trend, results, missing } = insights.data;
  return (
    <Screen
      top={<BackBar title={pupilName(pupil, t)} detail={periodText(period, t)} />}
      scrolls={false}
    >
      <List
        header={
          <>
            <Headline total={total} />
            <ReportRow
              icon={FileText}
              title={t('reports.onePupil')}
              detail={t('reports.onePupilDetail')}
              make={(db) =>
                pupilReports(db, { classId: pupil.classId, period, enrollmentId, now }, t)
              }
            />
            {total.asked > 0 && (
              <AiSummaryRow
                classId={pupil.classId}
                enrollmentId={enrollmentId}
                period={period}
                name={pupil.rosterName}
              />
            )}
            {missing.length > 0 && (
              <ListRow
                title={t('reports.notHandedIn')}
                detail={missingText(missing)}
                status={<Text variant="heading">{missing.length}</Text>}
              />
            )}
            <Trend points={trend} />
            {topics.length > 0 && <ListHeading title={t('insights.byTopic')} />}
            <TopicRows topics={topics} />
            {results.length > 0 && <ListHeading title={t('student.results')} />}
          </>
        }
        items={results}
        keyOf={({ activityId }) => activityId}
        renderItem={(result) => (
          <ResultRow
            result={result}
            enrollmentId={enrollmentId}
            onPress={() => setOpened(result)}
          />
        )}
      />
      {opened && (
        <Picker title={opened.title} onClose={() => setOpened(null)}>
          <Answers activityId={opened.activityId} enrollmentId={enrollmentId} />
        </Picker>
      )}
    </Screen>
  );
}

interface RowProps {
  result: ActivityResult;
  enrollmentId: string;
}

function ResultRow({
  result,
  enrollmentId,
  onPress,
}: RowProps & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const when = t('common.date', { at: result.heldAt });
  if (result.absent > 0)
    return <ListRow title={result.title} detail={`${when} · ${t('attendance.absent')}`} />;
  return (
    <ListRow
      title={result.title}
      detail={`${when} · ${t('results.answered', { ...result })}`}
      status={<Outcome result={result} enrollmentId={enrollmentId} />}
      onPress={onPress}
    />
  );
}

/** Marks for an exam, and otherwise accuracy. */
function Outcome({ result, enrollmentId }: RowProps): ReactNode {
  const { t } = useTranslation();
  if (result.totalMarks === null) return <Accuracy tally={result} />;
  if (result.kind === 'session')
    return <SessionMarks result={result} enrollmentId={enrollmentId} />;
  return (
    <Text variant="heading">{t('exam.score', { ...scoreOf(result, result.totalMarks) })}</Text>
  );
}

/** Not from tallies: a pupil who sat one part of an exam is marked on the whole of it. */
function SessionMarks({ result, enrollmentId }: RowProps): ReactNode {
  const summary = useRead(readSummary, result.activityId).data;
  const tally = summary?.pupils.get(enrollmentId)?.tally;
  return summary && tally && <Score session={summary.session} tally={tally} />;
}

function Answers({
  activityId,
  enrollmentId,
}: {
  activityId: string;
  enrollmentId: string;
}): ReactNode {
  const activity = useRead(readReview, activityId).data?.activity;
  const paper = activity?.papers.find(({ pupilId }) => pupilId === enrollmentId);
  if (!activity || !paper) return null;

  const questions = paper.questionIds.flatMap(
    (id) => activity.questions.find((each) => each.id === id) ?? [],
  );
  return <AnswerList questions={questions} answers={paper.answers} />;
}
