// `npm run verify`. Findings go to standard output, one a line; all else goes to standard error.

import { sql } from 'kysely';

import { blameDatabaseUrl, createDatabase, openPool } from './db/database';
import { openFileStore } from './files/open-file-store';
import { createLogger } from './logger';
import { readSettings } from './settings';
import { clearProgress, formatCount, showProgress } from './verify/terminal';
import { type Finding, verifyFiles } from './verify/verify-files';

const EXIT_CODES = { sound: 0, faultsFound: 1, notFinished: 2 };
const counts = { missing: 0, altered: 0, unreadable: 0, stray: 0 };

function found({ fault, key }: Finding): void {
  counts[fault]++;
  clearProgress();
  console.log(`${fault}\t${key}`);
}

async function verify(): Promise<number> {
  const settings = readSettings(process.env);
  const files = await openFileStore(settings);
  const logger = createLogger('warn', process.stderr);
  const db = createDatabase(openPool(settings.DATABASE_URL, 1, logger));
  await sql`select`.execute(db).catch(blameDatabaseUrl);
  return db
    .connection()
    .execute(one =>
      verifyFiles(one, files, { found, progressed: showProgress }),
    )
    .finally(() => db.destroy());
}

try {
  const checked = await verify().finally(clearProgress);
  const tally = Object.entries(counts).map(
    ([fault, count]) => `${formatCount(count)} ${fault}`,
  );
  console.error(
    `Photos and reports checked: ${formatCount(checked)}. Files: ${tally.join(', ')}.`,
  );
  const isSound = Object.values(counts).every(count => count === 0);
  process.exitCode = isSound ? EXIT_CODES.sound : EXIT_CODES.faultsFound;
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`The check did not finish.\n${message || code}`);
  process.exitCode = EXIT_CODES.notFinished;
}
