import { SECOND } from '@clicker/core/durations';
import { deadlineOf } from '@clicker/core/homework/attempt';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTime } from '../../device/useTime';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Smartphone, Timer } from '../../ui/icons';
import { Beside, Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { useAccount } from '../accounts/useAccounts';
import { useNameIfShared } from '../accounts/useNameIfShared';
import { AnswerList } from '../results/PupilAnswers';
import { beginWork, readWholeWork, type WholeWork } from './whole-work';
import { factsOf } from './facts';
import { WorkStatus } from './WorkRow';

/** One assignment for its pupil or their parent: what it is, and once handed in, how it went. */
export function WorkScreen({ route }: ScreenProps<'Work'>): ReactNode {
  const { t } = useTranslation();
  const isStudent = useAccount().role === 'student';
  const found = useRead(readWholeWork, route.params.assignmentId);
  const [studentId, setStudentId] = useState(route.params.studentId);
  if (!found.data) return <LoadingScreen query={found} />;

  const work = found.data.find((each) => each.studentId === studentId) ?? found.data[0];
  if (!work) {
    return (
      <Screen top={<BackBar title="" />}>
        <EmptyState title={t('homework.gone')} detail={t('homework.goneDetail')} />
      </Screen>
    );
  }

  const isHandedIn = work.submittedAt !== null;
  const children = found.data.map((each) => ({ value: each.studentId, label: each.studentName }));
  return (
    <Screen
      top={
        <>
          <BackBar
            title={work.assignment.title}
            detail={isStudent ? work.subject : work.studentName}
          />
          {children.length > 1 && (
            <Tabs options={children} value={work.studentId} onChange={setStudentId} />
          )}
        </>
      }
      scrolls={!isHandedIn}
      footer={isStudent && !isHandedIn && <BeginButton work={work} />}
    >
      {isHandedIn ? (
        <AnswerList header={<Heading work={work} />} {...work} />
      ) : (
        <>
          <Heading work={work} />
          <Briefing work={work} isStudent={isStudent} />
        </>
      )}
    </Screen>
  );
}

function Heading({ work }: { work: WholeWork }): ReactNode {
  const { assignment, questions, submittedAt } = work;
  const { t } = useTranslation();
  return (
    <Column padded>
      <Beside>
        <Column gap="none">
          <Text variant="strong">{factsOf({ ...assignment, questions }, t)}</Text>
          <Text variant="caption" color="quietText">
            {t('homework.due', { at: assignment.dueAt })}
          </Text>
          {submittedAt !== null && (
            <Text variant="caption" color="quietText">
              {t('homework.handedIn', { at: submittedAt })}
            </Text>
          )}
        </Column>
        <WorkStatus work={work} />
      </Beside>
    </Column>
  );
}

function Briefing({ work, isStudent }: { work: WholeWork; isStudent: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!isStudent) {
    return <Banner icon={Smartphone} message={t('homework.forParent', { ...work })} />;
  }
  if (work.isBegunElsewhere) return <Banner icon={Smartphone} message={t('homework.elsewhere')} />;
  if (work.assignment.durationMin !== null) {
    const message = work.startedAt === null ? t('homework.testBriefing') : t('homework.clockRuns');
    return <Banner icon={Timer} message={message} />;
  }
  return <Banner icon={Smartphone} message={t('homework.briefing')} />;
}

function BeginButton({ work }: { work: WholeWork }): ReactNode {
  const { assignment, startedAt, isBegunElsewhere } = work;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useTime(SECOND);
  const name = useNameIfShared();
  const startLabel = name ? t('homework.startAs', { name }) : t('homework.start');
  const begin = useWrite(beginWork, (attemptId) =>
    navigation.navigate('Attempt', { attemptId, kind: 'assignment' }),
  );

  // A blank sheet from this phone would take the place of the answers on the other.
  const isOver = startedAt !== null && deadlineOf({ ...assignment, startedAt }) <= now;
  if (isBegunElsewhere && isOver) return null;
  return (
    <Button
      label={startedAt === null ? startLabel : t('common.continue')}
      busy={begin.isPending}
      onPress={() => begin.mutate(assignment.id)}
    />
  );
}
