import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Recognizer,
  type SetCategoryOptions,
} from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import type { Heard, Listening } from './device';

const QUIET_ENDINGS: ExpoSpeechRecognitionErrorCode[] = [
  'aborted',
  'interrupted',
  'no-speech',
  'speech-timeout',
];

/** The library's own mode, `measurement`, makes whatever is played afterwards faint. */
const IOS_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
  mode: 'default',
};

export const listening: Listening = {
  async requestPermission() {
    if ((await Recognizer.getPermissionsAsync()).granted) return 'granted';
    const { granted, canAskAgain } = await Recognizer.requestPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },

  async listen(language, onWords, signal) {
    if (!Recognizer.isRecognitionAvailable()) return { outcome: 'unavailable' };

    const locale = await localeFor(language);
    return signal.aborted ? { outcome: 'silence' } : recognize(locale, onWords, signal);
  },

  openSettings: () => Linking.openSettings(),
};

function recognize(
  lang: string,
  onWords: (words: string) => void,
  signal: AbortSignal,
): Promise<Heard> {
  return new Promise((resolve) => {
    let text = '';
    let failure: Heard | undefined;

    const subscriptions = [
      Recognizer.addListener('result', ({ results }) => {
        // A final result can be empty, after earlier ones that had the words.
        const words = results[0]?.transcript.trim();
        if (words) text = words;
        onWords(text);
      }),
      Recognizer.addListener('error', ({ error }) => {
        failure = { outcome: QUIET_ENDINGS.includes(error) ? 'silence' : 'unavailable' };
      }),
      // It comes last, after an error too.
      Recognizer.addListener('end', () => {
        if (failure) finish(failure);
        else finish(text === '' ? { outcome: 'silence' } : { outcome: 'heard', text });
      }),
    ];

    function finish(heard: Heard): void {
      for (const subscription of subscriptions) subscription.remove();
      signal.removeEventListener('abort', abort);
      resolve(heard);
    }

    function abort(): void {
      finish({ outcome: 'silence' });
      Recognizer.abort();
    }

    signal.addEventListener('abort', abort);
    if (Platform.OS === 'ios') releaseAudioAtEnd();
    Recognizer.start({ lang, interimResults: true, iosCategory: IOS_CATEGORY });
  });
}

/** The library leaves its audio session active, which keeps other apps silent. */
function releaseAudioAtEnd(): void {
  const ended = Recognizer.addListener('end', () => {
    ended.remove();
    try {
      Recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch (error) {
      // iOS refuses while any sound is still going in or out.
      console.warn(error);
    }
  });
}

/** iOS takes only a whole locale, such as hi-IN. Android before 13 lists none, and takes any tag. */
async function localeFor(language: string): Promise<string> {
  const supported = await Recognizer.getSupportedLocales({}).catch(() => null);
  const locales = supported?.locales.filter((locale) => locale.startsWith(`${language}-`)) ?? [];
  const local = `${language}-${String(getLocales()[0].regionCode)}`;
  return locales.includes(local) ? local : (locales[0] ?? language);
}
