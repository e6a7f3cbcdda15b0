import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The `.test.tsx` files need React Native, so Jest runs those.
    include: ['**/*.test.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    // No test here mocks a module, so files can share what they load.
    isolate: false,
    // Tests spend much of their time waiting for a timer, a slow link or the database.
    maxWorkers: Math.min(availableParallelism() + 1, 6),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
