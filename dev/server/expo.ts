import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const DEV_PROJECT = fileURLToPath(new URL('..', import.meta.url));

/** Runs Expo's command line on the dev app, in a way that needs no internet. */
export function runExpo(args: string[], apiUrl: string, stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: DEV_PROJECT,
    stdio,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
