import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { HeartHandshake } from '../../ui/icons';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { DueWork } from '../homework/DueWork';
import { StreakCard } from '../rewards/StreakCard';
import { useRewards } from '../rewards/useRewards';
import { readProfile } from '../settings/user';
import { WorkList } from '../student/WorkList';
import { RecentPractice } from './RecentPractice';

export function ChildScreen({ route, navigation }: ScreenProps<'Child'>): ReactNode {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const child = useRead(readProfile, studentId);
  const rewards = useRewards(studentId);
  if (!child.data) return <LoadingScreen query={child} />;

  return (
    <Screen
      top={<BackBar title={child.data.user.name} detail={child.data.school?.name} />}
      scrolls={false}
      footer={
        <Button
          icon={HeartHandshake}
          label={t('together.title')}
          onPress={() => navigation.navigate('ChooseTogether', { studentId })}
        />
      }
    >
      <WorkList
        studentId={studentId}
        noClass={
          <EmptyState
            title={t('family.childInNoClass')}
            detail={t('family.childInNoClassDetail')}
          />
        }
      >
        {rewards && <StreakCard {...rewards} />}
        <DueWork studentId={studentId} />
        <RecentPractice studentId={studentId} />
      </WorkList>
    </Screen>
  );
}
