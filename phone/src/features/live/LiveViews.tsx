import { pause } from '@clicker/core/live/round';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnLeavingApp } from '../../device/useOnLeavingApp';
import { USUAL_ORIENTATION } from '../../navigation/orientation';
import { useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { useConfirm } from '../../ui/Confirm';
import { LoadingScreen } from '../../ui/Loading';
import { useScanner } from '../clickers/useScanner';
import { AnsweredGrid } from './AnsweredGrid';
import { readProjector, setProjector } from './projector';
import type { RunningSession } from './running-session';
import { TeacherView } from './TeacherView';
import { TvView } from './TvView';
import { LiveContext } from './useLive';

interface Props {
  session: RunningSession;
  /** How a game stands. */
  standings?: ReactNode;
  /** In place of the whole class's answered grid. */
  grid?: ReactNode;
  /** What the teacher is asked before ending early. */
  endQuestion: { title: string; message: string; confirmLabel: string };
  hasEnded: boolean;
  onEnd: (mirrored: boolean) => void;
}

/** Listens to the clickers, and shows a session or a game to the teacher or on the projector. */
export function LiveViews(props: Props): ReactNode {
  const projector = useRead(readProjector);
  if (!projector.data) return <LoadingScreen query={projector} />;
  return <Views {...props} startsOnTv={projector.data.isOn} />;
}

function Views({
  session,
  startsOnTv,
  standings,
  grid = <AnsweredGrid />,
  endQuestion,
  hasEnded,
  onEnd,
}: Props & { startsOnTv: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const scanner = useScanner((event) => session.hear(event));
  const [onTv, setOnTv] = useState(startsOnTv);
  const [mirrored, setMirrored] = useState(startsOnTv);
  const remember = useWrite(setProjector);
  const finish = (): void => onEnd(mirrored);

  function confirmEnd(): void {
    const message = session.shown.getState().unsaved ? t('live.unsaved') : endQuestion.message;
    confirm({ ...endQuestion, message, onConfirm: finish });
  }

  function showOnTv(): void {
    setOnTv(true);
    setMirrored(true);
    remember.mutate(true);
  }

  function stopMirroring(): void {
    setMirrored(false);
    remember.mutate(false);
  }

  usePreventRemove(!hasEnded, () => (onTv ? setOnTv(false) : confirmEnd()));

  // No clicker is heard in the background, so a phone call must not use up the pupils' time.
  useOnLeavingApp(() => session.applyToRound(pause));

  useEffect(() => {
    navigation.setOptions({ orientation: onTv ? 'landscape' : USUAL_ORIENTATION });
  }, [navigation, onTv]);

  return (
    <LiveContext
      value={{
        session,
        scanner,
        mirrored,
        standings,
        grid,
        stopMirroring,
        finish,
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
