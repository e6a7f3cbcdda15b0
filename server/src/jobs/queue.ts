import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';

export type TaskName = 'mailCode' | 'prune' | 'recount' | 'removeFiles' | 'removeUnusedPictures';

/** The waits between attempts grow from three seconds, and come to about three and a half hours. */
const MAX_ATTEMPTS = 10;

interface Job {
  task: TaskName;
  /** A job replaces a waiting one that has the same key. */
  key: string;
  payload: object;
}

/** In SQL rather than through the worker's own connection, so that it is part of a transaction. */
export async function queueJob(db: Database, { task, key, payload }: Job): Promise<void> {
  await db.execute(sql`
    SELECT graphile_worker.add_job(
      ${task}, ${JSON.stringify(payload)}, job_key => ${key}, max_attempts => ${MAX_ATTEMPTS}
    )
  `);
}

export async function cancelJob(db: Database, key: string): Promise<void> {
  await db.execute(sql`SELECT graphile_worker.remove_job(${key})`);
}

export async function cancelJobsOf(db: Database, task: TaskName): Promise<void> {
  await db.execute(sql`
    SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs WHERE task_identifier = ${task}
  `);
}
