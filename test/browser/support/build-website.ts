import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { inCheckout } from '../../../dev/environment/checkout';

/** Builds the website into a folder that lasts as long as this process. */
export async function buildWebsite() {
  const folder = mkdtempSync(path.join(tmpdir(), 'stowshot-website-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  for (;;) {
    const { status, stderr } = spawnSync(
      'npm',
      ['run', '--silent', 'build', '--', '--outDir', folder],
      {
        cwd: inCheckout('App'),
        encoding: 'utf8',
      },
    );
    if (status === 0) return folder;
    if (!stderr.includes('another Vite build'))
      throw new Error(`The website does not build.\n${stderr}`);
    // Vite allows one build of a project at a time, so a second run waits its turn.
    await setTimeout(4000);
  }
}
