// Runs every test, and ends with one line that counts them all.

import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inCheckout, setting } from '../dev/environment/checkout';
import { findChromium } from '../dev/environment/chromium';
import { exitOnError } from '../dev/environment/setup-error';
import { createTestDatabase } from './support/database';

const scratch = mkdtempSync(path.join(tmpdir(), 'stowshot-tests-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));
const REPORT = path.join(scratch, 'report.json');

const countJestStyle = report => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
});

const RUNNERS = [
  {
    command: 'vitest',
    args: [
      'run',
      '--reporter=default',
      '--reporter=json',
      `--outputFile.json=${REPORT}`,
    ],
    count: countJestStyle,
  },
  {
    command: 'jest',
    args: ['--config=App/jest.config.js', '--json', `--outputFile=${REPORT}`],
    count: countJestStyle,
  },
  {
    command: 'playwright',
    args: ['test', '--reporter=list,json'],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT },
    count: ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected,
    }),
  },
];

function run({ command, args, env = {}, count }) {
  rmSync(REPORT, { force: true });
  const { status, error } = spawnSync(command, args, {
    cwd: inCheckout(),
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (error) throw error;
  const { passed = 0, failed = 0 } = existsSync(REPORT)
    ? count(JSON.parse(readFileSync(REPORT, 'utf8')))
    : {};
  // A file that does not load, or a runner that crashes, fails no single test but must not pass.
  return {
    command,
    passed,
    failed: status === 0 ? failed : Math.max(failed, 1),
  };
}

try {
  findChromium();
  await (await createTestDatabase()).drop();
} catch (error) {
  exitOnError(error);
}

const results = RUNNERS.map(run);
const total = key => results.reduce((sum, result) => sum + result[key], 0);
const failing = results
  .filter(({ failed }) => failed > 0)
  .map(({ command }) => command);
if (!setting('S3_URL')) {
  console.log(
    '\nSkipped the tests on an S3-compatible store, because S3_URL is not set. See dev/README.md.',
  );
}
if (failing.length > 0) {
  console.log(`\nSee the failures above, under: ${failing.join(', ')}`);
  process.exitCode = 1;
}
console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
