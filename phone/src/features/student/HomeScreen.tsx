import { lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useReadInSight } from '../../store/hooks';
import { Plus, Users } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';
import { Spinner } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { TabTop } from '../accounts/TabTop';
import { useAccount } from '../accounts/useAccounts';
import { RunningTests } from '../attempts/RunningTests';
import { DueWork } from '../homework/DueWork';
import { Badges } from '../rewards/Badges';
import { Missions } from '../rewards/Missions';
import { StreakCard } from '../rewards/StreakCard';
import { useRewards } from '../rewards/useRewards';
import { useProfile } from '../settings/useProfile';
import { usePullToSync } from '../sync/useSync';
import { readOwnClasses } from './student-work';

// It imports the bank's topics, and the rest of Home need not wait for those.
const Recommendations = lazy(() => import('../practice/Recommendations'));

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useAccount();
  const name = useProfile().data?.user.name ?? '';
  const rewards = useRewards(id);
  const classes = useReadInSight(readOwnClasses, id).data;
  const pullToSync = usePullToSync();

  return (
    <Screen top={<TabTop title={t('student.hello', { name })} />} pullToRefresh={pullToSync}>
      <RunningTests />
      {rewards ? <StreakCard {...rewards} /> : <Spinner />}
      {classes?.length === 0 && (
        <IconRow
          icon={Plus}
          title={t('student.join')}
          detail={t('student.noClassDetail')}
          onPress={() => navigation.navigate('JoinClass')}
        />
      )}
      <DueWork studentId={id} />
      {rewards && (
        <>
          <Missions missions={rewards.missions} onPress={() => navigation.navigate('Practice')} />
          <Suspense>
            <Recommendations studentId={id} />
          </Suspense>
          <Badges {...rewards} />
        </>
      )}
      <IconRow
        icon={Users}
        title={t('student.classes')}
        detail={classes?.map(({ subject }) => subject).join(', ')}
        onPress={() => navigation.navigate('MyClasses')}
      />
    </Screen>
  );
}
