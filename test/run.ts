// Runs every test, and ends with one line that counts them all.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inCheckout, setting } from '../dev/environment/checkout';
import { findChromium } from '../dev/environment/chromium';
import { exitOnError } from '../dev/environment/setup-error';
import { createTestDatabase } from './support/database';
import { ROOMY_HEAP } from './support/roomy-heap';

const scratch = mkdtempSync(path.join(tmpdir(), 'stowshot-tests-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));
const reportOf = command => path.join(scratch, `${command}.json`);

const countJestStyle = report => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
});

// Vitest's config sets this for its workers alone, because its tests measure the memory of processes that they start.
const NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} ${ROOMY_HEAP}`;

const VITEST = {
  command: 'vitest',
  args: [
    'run',
    '--reporter=default',
    '--reporter=json',
    `--outputFile.json=${reportOf('vitest')}`,
  ],
  count: countJestStyle,
};
const JEST = {
  command: 'jest',
  args: [
    '--config=App/jest.together.config.js',
    '--json',
    `--outputFile=${reportOf('jest')}`,
  ],
  env: { NODE_OPTIONS },
  count: countJestStyle,
};
const PLAYWRIGHT = {
  command: 'playwright',
  args: ['test', '--reporter=list,json'],
  env: { NODE_OPTIONS, PLAYWRIGHT_JSON_OUTPUT_FILE: reportOf('playwright') },
  count: ({ stats }) => ({
    passed: stats.expected + stats.flaky,
    failed: stats.unexpected,
  }),
};

/** With `stdio` set to "pipe", the output is returned and not shown. */
async function run({ command, args, env = {}, count }, stdio = 'inherit') {
  const child = spawn(command, args, {
    cwd: inCheckout(),
    env: { ...process.env, ...env },
    stdio,
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', chunk => output.push(chunk));
  const [status] = await once(child, 'close');

  const { passed = 0, failed = 0 } = existsSync(reportOf(command))
    ? count(JSON.parse(readFileSync(reportOf(command), 'utf8')))
    : {};
  return {
    command,
    output: Buffer.concat(output),
    passed,
    // A file that does not load, or a runner that crashes, fails no single test but must not pass.
    failed: status === 0 ? failed : Math.max(failed, 1),
  };
}

try {
  findChromium();
  await (await createTestDatabase()).drop();
} catch (error) {
  exitOnError(error);
}

// Vitest runs throughout, beside Jest and then beside Playwright. Started with both, it would lose the processor to the
// browsers and be left to finish alone. Playwright comes last because its short tests fill every core to the end.
const vitest = run(VITEST, 'pipe');
const results = [await run(JEST), await run(PLAYWRIGHT), await vitest];
for (const { output } of results) process.stdout.write(output);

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
