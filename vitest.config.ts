import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The `.test.tsx` files render React Native, so Jest runs those.
    include: ['**/*.test.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
