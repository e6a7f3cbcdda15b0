import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';
import { zoneAtNoon } from './test/support/time-zone.cjs';

process.env.TZ ??= zoneAtNoon();

const IN_BROWSER = 'test/browser/*.test.ts';

export default defineConfig({
  test: {
    // Projects start in the order of their names, and the browser's tests take the longest.
    projects: [
      { extends: true, test: { name: 'browser', include: [IN_BROWSER] } },
      {
        extends: true,
        // The `.test.tsx` files need React Native, so Jest runs those.
        test: { name: 'node', include: ['**/*.test.ts'], exclude: [...defaultExclude, IN_BROWSER] },
      },
    ],
    setupFiles: ['test/support/seed-properties.ts'],
    // No test here mocks a module, so files can share what they load.
    isolate: false,
    // Tests spend much of their time waiting for a timer, a slow link or the database.
    maxWorkers: Math.min(availableParallelism() + 1, 6),
    execArgv: ['--max-semi-space-size=64'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
