import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { CircleStop, Volume2 } from '../../ui/icons';
import { useVoice } from './useVoice';

interface Props {
  text: string;
  language: string | null | undefined;
}

export function ReadAloudButton({ text, language }: Props): ReactNode {
  const { t } = useTranslation();
  const { isSpeaking, say, stop } = useVoice();
  if (isSpeaking) return <IconButton icon={CircleStop} label={t('voice.stop')} onPress={stop} />;
  return (
    <IconButton icon={Volume2} label={t('voice.read')} onPress={() => void say(text, language)} />
  );
}
