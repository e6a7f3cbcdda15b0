import { SECOND } from '@clicker/core/durations';
import type { FastifyBaseLogger } from 'fastify';
import type { Services } from '../services';
import { takeNextJob } from './held-jobs';
import type { Ai } from './provider';
import { runJob } from './run-job';

/** For jobs that another process queued or left behind. */
const LOOK_EVERY = SECOND;

export interface Worker {
  /** Says that there may be a job to take. */
  wake: () => void;
  /** Puts the jobs under way back in the queue. */
  stop: () => Promise<void>;
}

/** No database connection is held while a model thinks, so slow jobs hold up nothing else. */
export function startWorker(services: Services, ai: Ai, log: FastifyBaseLogger): Worker {
  const closing = new AbortController();
  const runner = { services, provider: ai.provider, log, closing: closing.signal };
  const lanes = new Set<Promise<void>>();

  async function workUntilIdle(): Promise<void> {
    while (!closing.signal.aborted) {
      const job = await takeNextJob(services);
      if (!job) return;
      wake();
      await runJob(runner, job);
    }
  }

  function wake(): void {
    if (lanes.size >= ai.concurrency) return;
    const lane = workUntilIdle()
      .catch((error: unknown) => log.error({ err: error }, 'the AI worker failed'))
      .finally(() => lanes.delete(lane));
    lanes.add(lane);
  }

  const looking = setInterval(wake, LOOK_EVERY);

  async function stop(): Promise<void> {
    clearInterval(looking);
    closing.abort();
    await Promise.all(lanes);
  }

  return { wake, stop };
}
