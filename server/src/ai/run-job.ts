import {
  type AiRequest,
  type AiResults,
  type AiTask,
  resultSchemaOf,
} from '@clicker/core/ai/tasks';
import { MINUTE, SECOND } from '@clicker/core/durations';
import type { FastifyBaseLogger } from 'fastify';
import type { Services } from '../services';
import type { Outcome } from '../tables/ai-jobs';
import { finishJob, type HeldJob, keepHolding, releaseJob } from './held-jobs';
import { AiError, type AiProvider, type Work } from './provider';

const HOLD_EVERY = SECOND;

/** A job that keeps taking its process down is given up. */
const MAX_RUNS = 5;

/** For the whole of a job, however many calls it makes. */
const TIME_LIMIT = 30 * MINUTE;

export interface Runner {
  services: Services;
  provider: AiProvider;
  log: FastifyBaseLogger;
  closing: AbortSignal;
}

export async function runJob(runner: Runner, job: HeldJob): Promise<void> {
  const { services, closing, log } = runner;
  const stopping = new AbortController();
  const signal = AbortSignal.any([closing, stopping.signal]);
  let progress = 0;

  async function hold(): Promise<void> {
    try {
      if (!(await keepHolding(services, job, progress))) stopping.abort();
    } catch (error) {
      log.error({ err: error }, 'could not hold an AI job');
    }
  }

  const holding = setInterval(() => void hold(), HOLD_EVERY);
  const deadline = setTimeout(() => stopping.abort(), TIME_LIMIT);
  const outcome = await outcomeOf(runner, job, { signal, onProgress: (made) => (progress = made) });
  clearInterval(holding);
  clearTimeout(deadline);

  if (closing.aborted && outcome.state === 'failed') await releaseJob(services, job);
  else await finishJob(services, { ...job, progress }, outcome);
}

async function outcomeOf({ provider, log }: Runner, job: HeldJob, work: Work): Promise<Outcome> {
  if (!job.request || job.run > MAX_RUNS) return { state: 'failed', failure: 'busy' };
  try {
    return { state: 'done', result: await resultOf(provider, job.request, work) };
  } catch (error) {
    if (work.signal.aborted) return { state: 'failed', failure: 'tooSlow' };
    log.error({ err: error }, 'an AI job failed');
    return { state: 'failed', failure: error instanceof AiError ? error.failure : 'unusable' };
  }
}

async function resultOf<Task extends AiTask>(
  provider: AiProvider,
  request: AiRequest<Task>,
  work: Work,
): Promise<AiResults[Task]> {
  return resultSchemaOf(request).parse(await provider[request.task](request.input, work));
}
