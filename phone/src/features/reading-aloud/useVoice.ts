import { plainText } from '@clicker/core/text/formulas';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useOnLeavingApp } from '../../device/useOnLeavingApp';

interface Voice {
  isSpeaking: boolean;
  /** Cuts off whatever is being said. Resolves to whether the text was read to its end. */
  say: (text: string, language?: string | null) => Promise<boolean>;
  stop: () => void;
}

/** Reads aloud, and falls silent when its screen or the app goes out of sight. */
export function useVoice(): Voice {
  const { t, i18n } = useTranslation();
  const { speech, toasts } = useDevice();
  const [isSpeaking, setSpeaking] = useState(false);
  const underWay = useRef<Promise<unknown> | null>(null);

  const stop = useCallback(() => {
    if (underWay.current) speech.stop();
    underWay.current = null;
    setSpeaking(false);
  }, [speech]);

  useOnLeavingApp(stop);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function say(text: string, language?: string | null): Promise<boolean> {
    speech.stop();
    const saying = speech.say(plainText(text), language ?? i18n.language);
    underWay.current = saying;
    setSpeaking(true);

    const outcome = await saying;
    if (underWay.current !== saying) return false;
    underWay.current = null;
    setSpeaking(false);
    if (outcome === 'failed') toasts.error(t('voice.failed'));
    return outcome === 'done';
  }

  return { isSpeaking, say, stop };
}
