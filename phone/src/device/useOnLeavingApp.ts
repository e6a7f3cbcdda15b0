import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useOnLeavingApp(listener: () => void): void {
  const onLeaving = useEffectEvent(listener);
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') onLeaving();
    });
    return () => appState.remove();
  }, []);
}
