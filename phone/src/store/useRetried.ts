import { SECOND } from '@clicker/core/durations';
import { useEffect } from 'react';

const RETRY_EVERY = 15 * SECOND;

/** Runs a write that no button starts, and again while a full disk keeps it due. */
export function useRetried(write: () => void, isDue: boolean): void {
  useEffect(() => {
    if (!isDue) return undefined;
    write();
    const retry = setInterval(write, RETRY_EVERY);
    return () => clearInterval(retry);
  }, [write, isDue]);
}
