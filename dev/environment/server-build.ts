import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { inCheckout } from './checkout';

let building: Promise<unknown> | undefined;

/** Brings Server/dist up to date. A server that runs from source starts its child processes from there too. */
export async function ensureServerBuild(): Promise<void> {
  building ??= promisify(execFile)(process.execPath, ['build.js'], {
    cwd: inCheckout('Server'),
  });
  await building;
}
