import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import type { Display } from './device';
import { sharedHold } from './shared-hold';

export const display: Display = {
  keepAwake: sharedHold({ take: activateKeepAwakeAsync, release: deactivateKeepAwake }),
  holdLandscape: sharedHold({
    take: () => lockAsync(OrientationLock.LANDSCAPE),
    release: unlockAsync,
  }),
};
