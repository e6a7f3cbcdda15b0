import { MINUTE } from '@clicker/core/durations';
import { type Status, statusOf } from '@clicker/core/homework/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTime } from '../../device/useTime';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { NumberBadge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { EllipsisVertical, Info, Lightbulb } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { IconRow, ListNote, ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Stats } from '../../ui/Stats';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { factsOf } from '../homework/facts';
import { StatusMark } from '../homework/StatusMark';
import { MarksRow } from '../reports/MarksRow';
import { SyncLine } from '../sync/SyncLine';
import { usePullToSync } from '../sync/useSync';
import { readAssignmentProgress } from './assignments';
import { ShareMessageButton } from './ShareMessageButton';
import { WorksheetRows } from './WorksheetRows';

export function AssignmentScreen({ route, navigation }: ScreenProps<'Assignment'>): ReactNode {
  const { assignmentId } = route.params;
  const { t } = useTranslation();
  const now = useTime(MINUTE);
  const progress = useRead(readAssignmentProgress, assignmentId);
  const pullToSync = usePullToSync();
  if (!progress.data) return <LoadingScreen query={progress} />;

  const { assignment } = progress.data;
  const { title, dueAt, marks, withdrawnAt } = assignment;
  const pupils = progress.data.pupils
    .filter(({ sheet }) => withdrawnAt === null || sheet)
    .map((work) => ({ ...work, status: statusOf(dueAt, work, now) }));
  const hasResults = pupils.some(({ sheet }) => sheet);
  const countOf = (...statuses: Status[]): number =>
    pupils.filter(({ status }) => statuses.includes(status)).length;

  return (
    <Screen
      top={
        <>
          <BackBar title={title} detail={t('homework.due', { at: dueAt })}>
            <IconButton
              icon={EllipsisVertical}
              label={t('assignment.actions')}
              onPress={() => navigation.navigate('AssignmentActions', { assignmentId })}
            />
          </BackBar>
          <SyncLine />
        </>
      }
      scrolls={false}
      footer={withdrawnAt === null && <ShareMessageButton assignment={assignment} />}
    >
      <List
        header={
          <>
            {withdrawnAt !== null && <Banner icon={Info} message={t('assignment.isWithdrawn')} />}
            <Column padded gap="small">
              <Text variant="strong">{factsOf(assignment, t)}</Text>
              <Stats
                stats={[
                  { label: t('homework.statuses.assigned'), value: countOf('assigned') },
                  { label: t('homework.statuses.started'), value: countOf('started') },
                  {
                    label: t('homework.statuses.submitted'),
                    value: countOf('submitted', 'submittedLate'),
                  },
                  { label: t('assignment.ofThoseLate'), value: countOf('submittedLate') },
                  { label: t('homework.statuses.overdue'), value: countOf('overdue') },
                ].filter(({ value }) => value > 0)}
              />
            </Column>
            {hasResults && (
              <>
                <IconRow
                  icon={Lightbulb}
                  title={t('review.open')}
                  detail={t('review.openDetail')}
                  onPress={() => navigation.navigate('Review', { activityId: assignmentId })}
                />
                <MarksRow
                  activity={assignment}
                  totalMarks={marks}
                  pupils={pupils.map((each) => ({
                    ...each,
                    status: t(`homework.statuses.${each.status}`),
                  }))}
                />
              </>
            )}
            {!hasResults && withdrawnAt === null && <WorksheetRows {...progress.data} />}
            <ListNote>{t('assignment.tapPupil')}</ListNote>
          </>
        }
        items={pupils}
        keyOf={({ pupil }) => pupil.id}
        renderItem={({ pupil, status, tally }) => (
          <ListRow
            start={<NumberBadge number={pupil.rollNumber} />}
            title={pupil.rosterName}
            status={<StatusMark status={status} tally={tally} marks={marks} />}
            onPress={() =>
              navigation.navigate('PupilsWork', { assignmentId, enrollmentId: pupil.id })
            }
          />
        )}
        pullToRefresh={pullToSync}
      />
    </Screen>
  );
}
