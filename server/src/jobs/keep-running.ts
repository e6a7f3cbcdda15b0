import { setTimeout } from 'node:timers/promises';
import { type Logger, run, type RunnerOptions } from 'graphile-worker';

const RESTART_DELAY_MS = 2000;

/**
 * Without batching, a failure to record the end of a job is an unhandled rejection, which ends the
 * process. With it, only the runner stops.
 */
const BATCHED = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Runs jobs until `closing` fires, and starts again whenever a database fault stops the runner. */
export async function keepRunning(
  options: RunnerOptions & { logger: Logger },
  closing: AbortSignal,
): Promise<void> {
  while (!closing.aborted) {
    try {
      await runUntilStopped(options, closing);
    } catch (error) {
      options.logger.error(`The job runner failed: ${String(error)}`);
    }
    // Closing cuts the wait short by rejecting it.
    await setTimeout(RESTART_DELAY_MS, null, { signal: closing }).catch(() => null);
  }
}

async function runUntilStopped(options: RunnerOptions, closing: AbortSignal): Promise<void> {
  const runner = await run({ ...options, preset: BATCHED, noHandleSignals: true });
  if (closing.aborted) return runner.stop();

  const stop = (): void => void runner.stop();
  closing.addEventListener('abort', stop);
  runner.events.once('stop', () => closing.removeEventListener('abort', stop));
  await runner.promise;
}
