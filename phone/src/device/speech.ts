import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import type { Speech } from './device';

/** A little slower than usual, for children and for second languages. */
const RATE = 0.9;

/** Once Android has recreated the app's activity, the engine is gone and never answers. */
const STARTS_WITHIN_MS = 8000;

/** Tells a text that was stopped while its voice was being looked for. */
let stops = 0;

export const speech: Speech = {
  async say(text, language) {
    const stopsBefore = stops;
    if (!(await hasVoiceFor(language))) return 'failed';
    if (stops !== stopsBefore) return 'stopped';

    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve('failed'), STARTS_WITHIN_MS);
      speak(text, {
        language,
        rate: RATE,
        // The app's own session is silenced by an iPhone's mute switch.
        useApplicationAudioSession: false,
        onStart: () => clearTimeout(timer),
        onDone: () => resolve('done'),
        onStopped: () => resolve('stopped'),
        onError: () => resolve('failed'),
      });
    });
  },

  stop() {
    stops += 1;
    stop().catch(console.warn);
  },
};

/** Without one, both systems read the text in another language's voice and report no error. */
async function hasVoiceFor(language: string): Promise<boolean> {
  const baseOf = (tag: string): string | undefined => tag.split('-')[0];
  const voices = await getAvailableVoicesAsync().catch(() => []);
  return voices.some((voice) => baseOf(voice.language) === baseOf(language));
}
