import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterRestore } from '@clicker/server/admin/restore';
import { onTestFinished, vi } from 'vitest';
import type { TestServer } from './server';

const run = promisify(execFile);

/**
 * Dumps the database, and gives a function that restores it as an operator would. The server keeps
 * running, so its job queue is left in place.
 */
export async function backUp({ db, databaseUrl }: TestServer) {
  const folder = await mkdtemp(join(tmpdir(), 'clicker-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'dump');
  const database = `--dbname=${databaseUrl}`;
  await run('pg_dump', [
    database,
    '--format=custom',
    '--exclude-schema=graphile_worker',
    `--file=${file}`,
  ]);

  return async function restore() {
    // A job that is reading the tables can deadlock with their being dropped.
    await vi.waitFor(() => run('pg_restore', [database, '--clean', '--single-transaction', file]), {
      timeout: 40_000,
    });
    await afterRestore(db);
  };
}
