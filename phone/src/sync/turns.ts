import type { Mutex } from 'async-mutex';

/** Runs `work` once no other account is syncing. An abort ends the wait, and skips the work. */
export async function inTurn(
  turns: Mutex,
  signal: AbortSignal,
  work: () => Promise<void>,
): Promise<void> {
  while (turns.isLocked() && !signal.aborted) await unlockOrAbort(turns, signal);
  if (!signal.aborted) await turns.runExclusive(work);
}

/** Waits for a turn, and passes it on at once. */
export function giveWay(turns: Mutex, signal: AbortSignal): Promise<void> {
  return inTurn(turns, signal, () => Promise.resolve());
}

function unlockOrAbort(turns: Mutex, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function stopWaiting(): void {
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
    signal.addEventListener('abort', stopWaiting);
    void turns.waitForUnlock().then(stopWaiting);
  });
}
