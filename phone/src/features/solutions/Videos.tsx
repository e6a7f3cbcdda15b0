import type { ShownQuestion } from '@clicker/core/rows/question';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlayerProps } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { useOnLeavingApp } from '../../device/useOnLeavingApp';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/form/Field';
import { Play } from '../../ui/icons';
import { useClipUrl } from './useClipUrl';

/** The server's clip and the teacher's YouTube link, where the question has them. */
export function Videos({ question }: { question: ShownQuestion }): ReactNode {
  const { t } = useTranslation();
  const { ClipPlayer, YouTubePlayer } = useDevice().views;
  const clipUrl = useClipUrl(question);
  const { youtubeId } = question;
  return (
    <>
      {clipUrl ? <Video label={t('solution.clip')} Player={ClipPlayer} source={clipUrl} /> : null}
      {youtubeId ? (
        <Video label={t('solution.video')} Player={YouTubePlayer} source={youtubeId} />
      ) : null}
    </>
  );
}

interface Props {
  label: string;
  Player: ComponentType<PlayerProps>;
  source: string;
}

/** It loads nothing until it is asked to, since data costs money. */
function Video({ label, Player, source }: Props): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<'waiting' | 'playing' | 'failed'>('waiting');
  // Android would let YouTube play on in the background.
  useOnLeavingApp(() => setState('waiting'));

  if (state === 'playing') return <Player source={source} onError={() => setState('failed')} />;
  return (
    <>
      <Button kind="tonal" icon={Play} label={label} onPress={() => setState('playing')} />
      <FieldError message={state === 'failed' ? t('solution.cannotPlay') : undefined} />
    </>
  );
}
