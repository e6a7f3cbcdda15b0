import { pause } from '@clicker/core/live/round';
import type { Classroom } from '@clicker/core/live/state';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { USUAL_ORIENTATION } from '../../navigation/orientation';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useAccountStore, useRead, useWrite } from '../../store/hooks';
import { useConfirm } from '../../ui/Confirm';
import { LoadingScreen } from '../../ui/Loading';
import { useScanner } from '../clickers/useScanner';
import { LiveSession } from './live-session';
import { readClassroom } from './start-session';
import { TeacherView } from './TeacherView';
import { TvView } from './TvView';
import { LiveContext } from './useLive';

export function LiveScreen({ route }: ScreenProps<'Live'>): ReactNode {
  const classroom = useRead(readClassroom);
  if (!classroom.data) return <LoadingScreen query={classroom} />;
  return <Running classroom={classroom.data} startsOnTv={route.params.onTv} />;
}

function Running({
  classroom,
  startsOnTv,
}: {
  classroom: Classroom;
  startsOnTv: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const store = useAccountStore();
  const [session] = useState(() => new LiveSession(store, classroom));
  const scanner = useScanner((event) => session.hear(event));
  const ending = useWrite(() => session.end());
  const [onTv, setOnTv] = useState(startsOnTv);
  const [mirrored, setMirrored] = useState(startsOnTv);
  const sessionId = classroom.plan.session.firstSessionId ?? classroom.plan.session.id;

  function showOnTv(): void {
    setOnTv(true);
    setMirrored(true);
  }

  function confirmEnd(): void {
    confirm({
      title: t('live.endTitle'),
      message: t('live.endMessage'),
      confirmLabel: t('live.endConfirm'),
      onConfirm: ending.mutate,
    });
  }

  usePreventRemove(!ending.isSuccess, () => (onTv ? setOnTv(false) : confirmEnd()));

  useEffect(() => {
    if (ending.isSuccess) navigation.replace('Summary', { sessionId, mirrored });
  }, [ending.isSuccess, mirrored, navigation, sessionId]);

  useEffect(() => {
    navigation.setOptions({ orientation: onTv ? 'landscape' : USUAL_ORIENTATION });
  }, [navigation, onTv]);

  useEffect(() => {
    // No clicker is heard in the background, so a phone call must not use up the pupils' time.
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') session.applyToRound(pause);
    });
    return () => appState.remove();
  }, [session]);

  return (
    <LiveContext
      value={{
        session,
        scanner,
        mirrored,
        stopMirroring: () => setMirrored(false),
        finish: ending.mutate,
      }}
    >
      {onTv ? (
        <TvView onClose={() => setOnTv(false)} />
      ) : (
        <TeacherView onShowOnTv={showOnTv} onEnd={confirmEnd} />
      )}
    </LiveContext>
  );
}
