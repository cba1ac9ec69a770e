import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@app': fileURLToPath(new URL('App/app', import.meta.url)) },
  },
  test: {
    // Jest runs whatever needs React Native: *.test.tsx and App/native.
    include: ['**/*.test.ts'],
    exclude: ['**/node_modules', 'App/native'],
    setupFiles: ['test/support/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
