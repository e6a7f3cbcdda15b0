import type { Classroom } from '@clicker/core/live/state';
import { activityIdOf } from '@clicker/core/results/activity';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useAccountStore, useRead, useWrite } from '../../store/hooks';
import { LoadingScreen } from '../../ui/Loading';
import { LiveSession } from './live-session';
import { LiveViews } from './LiveViews';
import { readClassroom } from './start-session';

export function LiveScreen(): ReactNode {
  const classroom = useRead(readClassroom);
  if (!classroom.data) return <LoadingScreen query={classroom} />;
  return <Running classroom={classroom.data} />;
}

function Running({ classroom }: { classroom: Classroom }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useAccountStore();
  const [session] = useState(() => new LiveSession(store, classroom));
  const sessionId = activityIdOf(classroom.plan.session);
  const ending = useWrite(async (_store, mirrored: boolean) => {
    await session.end();
    return { sessionId, mirrored };
  });

  useEffect(() => {
    // The teacher may have been away freeing space.
    const appState = AppState.addEventListener('change', () => session.catchUp());
    return () => appState.remove();
  }, [session]);

  useEffect(() => {
    if (ending.data) navigation.replace('Summary', ending.data);
  }, [ending.data, navigation]);

  return (
    <LiveViews
      session={session}
      endQuestion={{
        title: t('live.endTitle'),
        message: t('live.endMessage'),
        confirmLabel: t('live.endConfirm'),
      }}
      hasEnded={ending.isSuccess}
      onEnd={ending.mutate}
    />
  );
}
