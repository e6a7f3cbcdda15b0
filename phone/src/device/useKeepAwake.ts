import { useEffect } from 'react';
import { useDevice } from './useDevice';

export function useKeepAwake(): void {
  const { display } = useDevice();
  useEffect(() => display.keepAwake(), [display]);
}
