import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

/** Whether the phone's settings ask for less movement. */
export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}

export function MotionProvider({ children }: { children: ReactNode }): ReactNode {
  const [isReduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const setting = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => setting.remove();
  }, []);
  return <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>;
}
