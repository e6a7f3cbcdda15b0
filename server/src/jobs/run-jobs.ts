import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { Logger, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import { removeFiles } from '../files/remove-files';
import { describeError } from '../http/logging';
import { mailCode } from '../mail/code-mail';
import { removeUnusedPictures } from '../pictures/remove-pictures';
import { recountEverySchool } from '../results/recount';
import type { Services } from '../services';
import { keepRunning } from './keep-running';
import { prune } from './prune';
import type { TaskName } from './queue';

const CONCURRENT_JOBS = 4;

const CRONTAB = [
  '* * * * * recount ?jobKey=recount',
  '0 * * * * prune',
  '30 * * * * removeUnusedPictures',
].join('\n');

/** Works the queue for as long as the server is up. Every process takes its share. */
export function runJobs(
  server: FastifyInstance,
  { services, pool }: { services: Services; pool: Pool },
): void {
  const taskList: Record<TaskName, Task> = {
    mailCode: withSafeErrors((payload) => mailCode(services, payload)),
    prune: withSafeErrors(() => prune(services)),
    recount: withSafeErrors(() => recountEverySchool(services)),
    removeFiles: withSafeErrors((payload) => removeFiles(services, payload)),
    removeUnusedPictures: withSafeErrors(() => removeUnusedPictures(services)),
  };

  const options = {
    pgPool: pool,
    taskList,
    crontab: CRONTAB,
    concurrency: CONCURRENT_JOBS,
    logger: loggerInto(server.log),
  };

  const closing = new AbortController();
  const running = keepRunning(options, closing.signal);
  server.addHook('onClose', async () => {
    closing.abort();
    await running;
  });
}

/** The worker logs and stores a job's error, and a failed query's error lists its parameters. */
function withSafeErrors(task: (payload: unknown) => Promise<void>): Task {
  return (payload) =>
    task(payload).catch((error: unknown) => {
      throw error instanceof Error ? Object.assign(new Error(), describeError(error)) : error;
    });
}

function loggerInto(log: FastifyBaseLogger): Logger {
  const levels = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;
  return new Logger(() => (level, message) => log[levels[level]](message));
}
