import { useEffect, useRef } from 'react';

/**
 * Wraps what a screen does once slow work has finished. If the user has left in the meantime, it
 * does nothing: a late "go back" would close whichever screen they are on by then.
 */
export function useWhileMounted<Arguments extends unknown[]>(
  callback: ((...args: Arguments) => void) | undefined,
): (...args: Arguments) => void {
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  return (...args) => {
    if (mounted.current) callback?.(...args);
  };
}
