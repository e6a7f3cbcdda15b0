import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** True for as long as a double tap takes, each time `step` changes. */
export function useIsNew(step: string): boolean {
  const [settledStep, setSettledStep] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return step !== settledStep;
}
