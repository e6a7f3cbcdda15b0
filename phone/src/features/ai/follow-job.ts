import { resultSchemaOf } from '@clicker/core/ai/tasks';
import { aiEndpoints, type JobState } from '@clicker/core/api/ai';
import { ApiError, type ApiProblem, hasProblem } from '../../api/api-error';
import type { Account } from '../accounts/account';
import { isUnderWay, type Job, readJob, updateJob } from './jobs';

const FIRST_PAUSE_MS = 150;
const LONGEST_PAUSE_MS = 2000;

/** Once the server has a job, these only mean waiting longer for it. */
const PASSING_PROBLEMS: ApiProblem[] = ['offline', 'timeout', 'serverError'];

export type Wait =
  | Extract<JobState, { state: 'waiting' | 'running' }>
  | { state: 'sending' | 'offline' | 'diskFull' };

type Caller = Pick<Account, 'store' | 'server'>;

/** Sends a slot's job, and asks after it until its outcome is stored or `signal` fires. */
export async function followJob(
  caller: Caller,
  slot: string,
  onWait: (wait: Wait) => void,
  signal: AbortSignal,
): Promise<void> {
  onWait({ state: 'sending' });
  for (
    let pause = FIRST_PAUSE_MS;
    !signal.aborted;
    pause = Math.min(pause * 1.5, LONGEST_PAUSE_MS)
  ) {
    const wait = await advance(caller, slot).catch((): Wait => ({ state: 'diskFull' }));
    if (!wait) return;
    onWait(wait);
    await new Promise((resolve) => setTimeout(resolve, pause));
  }
}

/** One that the server never hears of expires there. */
export async function removeFromServer({ server }: Caller, jobId: string): Promise<void> {
  await server.call(aiEndpoints.remove, { jobId }).catch(() => null);
}

/** Null when there is nothing left to wait for. */
async function advance(caller: Caller, slot: string): Promise<Wait | null> {
  const job = await caller.store.read((db) => readJob(db, slot));
  if (!job || !isUnderWay(job)) return null;

  try {
    return await record(caller, job, await stateOf(caller, job));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (job.isOnServer && PASSING_PROBLEMS.includes(error.problem)) return { state: 'offline' };
    await updateJob(caller.store, job.id, { problem: error.problem });
    return null;
  }
}

async function stateOf(caller: Caller, job: Job): Promise<JobState> {
  if (!job.isOnServer) return send(caller, job);
  try {
    return await caller.server.call(aiEndpoints.job, { jobId: job.id });
  } catch (error) {
    // It has expired, or the server was restored from a backup.
    if (hasProblem(error, 'notFound')) return send(caller, job);
    throw error;
  }
}

async function send(caller: Caller, { id, slot, task, input }: Job): Promise<JobState> {
  const { server, store } = caller;
  const state = await server.call(aiEndpoints.start, { jobId: id, request: { task, input } });
  const wasCancelled = (await store.read((db) => readJob(db, slot)))?.id !== id;
  if (wasCancelled) await removeFromServer(caller, id);
  else await updateJob(store, id, { isOnServer: true });
  return state;
}

async function record(caller: Caller, job: Job, state: JobState): Promise<Wait | null> {
  if (state.state === 'waiting' || state.state === 'running') return state;

  if (state.state === 'failed') {
    await updateJob(caller.store, job.id, { problem: state.failure });
  } else {
    const { data: result } = resultSchemaOf(job).safeParse(state.result);
    await updateJob(caller.store, job.id, result ? { result } : { problem: 'unusable' });
  }
  await removeFromServer(caller, job.id);
  return null;
}
