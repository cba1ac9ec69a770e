import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

import { ROOMY_HEAP } from './test/support/roomy-heap.js';

const LANGUAGE_TESTS = [
  'Data/lib/language/*.test.ts',
  'test/outbox/language.test.ts',
];

const inCheckout = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const everyTest: TestProjectConfiguration = {
  extends: true,
  test: { name: 'main', include: ['**/*.test.ts'], exclude: LANGUAGE_TESTS },
};

/** These teach Data made-up catalogues and watch it being imported, so each needs a copy of its own. */
const inIsolation: TestProjectConfiguration = {
  extends: true,
  test: { name: 'language', include: LANGUAGE_TESTS, isolate: true },
};

/** The tests that concern the file store run once more, on the S3-compatible one. */
const onObjectStore: TestProjectConfiguration = {
  extends: true,
  test: {
    name: 's3',
    include: ['test/server/{faults,file-store,pieces,uploads}.test.ts'],
    env: { TEST_STORE: 's3' },
  },
};

export default defineConfig({
  resolve: {
    alias: {
      '@app': inCheckout('App/app'),
      '@noble/hashes/scrypt.js': inCheckout('test/support/quick-scrypt.ts'),
    },
  },
  test: {
    // Jest runs whatever needs React Native: *.test.tsx and App/native.
    exclude: ['**/node_modules', 'App/native'],
    setupFiles: ['test/support/set-up-vitest.ts'],
    // Loading the server takes longer than most files' tests, so a worker loads it once for all its files.
    isolate: false,
    execArgv: [ROOMY_HEAP],
    // Each holds up to 20 connections, as does the one server of Jest or Playwright, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      everyTest,
      inIsolation,
      ...(process.env.S3_URL ? [onObjectStore] : []),
    ],
  },
});
