import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { contentEndpoints } from '@clicker/core/api/content';
import type { TestServer } from './server';
import type { Client } from './server-client';

function throughNpm(words: string[], settings: Record<string, string>) {
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(
      'npm',
      ['run', '--silent', 'content', '--', ...words],
      { env: { ...process.env, ...settings } },
      (error, stdout, stderr) => resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** Runs the content team's commands with the server's database and files. */
export function contentTeamOf(
  server: Pick<TestServer, 'databaseUrl' | 'filesFolder'>,
  runner = throughNpm,
) {
  function run(...words: string[]) {
    return runner(words, { DATABASE_URL: server.databaseUrl, FILES_FOLDER: server.filesFolder });
  }

  async function runOn(bytes: Uint8Array, ...words: string[]) {
    const folder = await mkdtemp(join(tmpdir(), 'clicker-content-'));
    await writeFile(join(folder, 'file'), bytes);
    const result = await run(...words, join(folder, 'file'));
    await rm(folder, { recursive: true });
    return result;
  }

  return { run, runOn };
}

export async function downloadPages(client: Client, topicIds: string[]) {
  const pages = [];
  let after = null;
  do {
    const page = await client.call(contentEndpoints.questions, { topicIds, after });
    pages.push(page.questions);
    after = page.next;
  } while (after !== null);
  return pages;
}
