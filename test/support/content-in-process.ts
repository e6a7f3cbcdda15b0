import { runContentCommand } from '@clicker/server/content-team/run-command';
import { vi } from 'vitest';

/** Runs a content command without the second that it takes to start a process. */
export async function inProcess(words: string[], settings: Record<string, string>) {
  const output = { stdout: '', stderr: '' };
  for (const [name, value] of Object.entries(settings)) vi.stubEnv(name, value);
  vi.spyOn(console, 'log').mockImplementation((line) => (output.stdout += `${line}\n`));
  vi.spyOn(console, 'error').mockImplementation((line) => (output.stderr += `${line}\n`));
  try {
    return { code: await runContentCommand(words), ...output };
  } finally {
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
  }
}
