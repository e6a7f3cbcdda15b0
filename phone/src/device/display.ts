import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Display } from './device';

export const display: Display = {
  keepAwake() {
    // The screen stays on until every tag is released, so two screens can overlap.
    const tag = randomUUID();
    // Android refuses both while the app has no activity.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },
};
