import type { ClickerEvent } from '@clicker/core/clickers/press';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../device/useDevice';
import { Scanner } from './scanner';

/** Listens to clickers while the screen is in front, and keeps it on, since a scan stops with it. */
export function useScanner(onEvent: (event: ClickerEvent) => void): Scanner {
  const { bluetooth, display, now } = useDevice();
  const [scanner] = useState(() => new Scanner({ bluetooth, now }));
  const hear = useEffectEvent(onEvent);
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return undefined;
    void scanner.start((event) => hear(event));
    const letScreenSleep = display.keepAwake();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void scanner.returnedToForeground();
    });
    return () => {
      appState.remove();
      letScreenSleep();
      scanner.stop();
    };
  }, [focused, scanner, display]);

  return scanner;
}
