import { speak, stop } from 'expo-speech';
import type { Speech } from './device';

/** A little slower than usual, for children and for second languages. */
const RATE = 0.9;

export const speech: Speech = {
  say: (text, language) =>
    new Promise((resolve) => {
      speak(text, {
        language,
        rate: RATE,
        onDone: () => resolve('done'),
        onStopped: () => resolve('stopped'),
        onError: () => resolve('failed'),
      });
    }),
  stop: () => void stop().catch(console.warn),
};
