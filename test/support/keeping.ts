import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect } from 'vitest';

import { readWhole } from '../../Server/src/files/file-store';
import { readPdf } from './read-pdf';
import type { startTestServer } from './server';

type Server = Awaited<ReturnType<typeof startTestServer>>;

/** Those of the texts that a dump of the whole database, or any stored or staged file, holds in any case. */
export async function stillStored(server: Server, texts: string[]) {
  const { DATABASE_URL, MEDIA_DIR } = server.settings;
  const { stdout } = await promisify(execFile)('pg_dump', [DATABASE_URL], {
    maxBuffer: 2 ** 28,
  });
  const contents = [stdout];
  for (const key of await server.storedFiles('')) {
    const bytes = key.startsWith('staging/')
      ? await readFile(join(MEDIA_DIR, key)).catch(() => null)
      : await readWhole(server.files, key);
    contents.push(key, bytes?.toString('latin1'));
    if (bytes && key.endsWith('.pdf'))
      contents.push((await readPdf(bytes)).text);
  }
  const all = contents.join('\n').toLowerCase();
  return texts.filter(text =>
    // A dump writes bytes in hexadecimal.
    [text.toLowerCase(), Buffer.from(text).toString('hex')].some(form =>
      all.includes(form),
    ),
  );
}

/** Spares the jobs of these names their wait, until none is left. */
export async function finishJobs(
  { pool }: Pick<Server, 'pool'>,
  ...names: string[]
) {
  await expect
    .poll(() => hurryJobs({ pool }, ...names), { timeout: 30_000 })
    .toBe(0);
}

/** The same, once. Says how many there are. */
export async function hurryJobs(
  { pool }: Pick<Server, 'pool'>,
  ...names: string[]
) {
  const { rows } = await pool.query(
    'select id from graphile_worker.jobs where task_identifier = any($1)',
    [names],
  );
  await pool.query(
    'select graphile_worker.reschedule_jobs($1, run_at => now())',
    [rows.map(job => job.id)],
  );
  await pool.query(`select pg_notify('jobs:insert', '{"count":4}')`);
  return rows.length;
}

export const COPY_JOBS = ['makeCopies', 'makePreview'];
