import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';

import { sql } from 'kysely';
import pLimit from 'p-limit';

import type { Database } from '../db/database';
import type { FileStore } from '../files/file-store';
import { type RecordedFile, recordedFiles } from '../files/recorded-files';
import { keysOfPhoto } from '../images/stored-photos';
import { takeInventory } from './inventory';

export interface Finding {
  fault: 'missing' | 'altered' | 'unreadable' | 'stray';
  key: string;
}

export interface Observer {
  found(finding: Finding): void;
  progressed(stage: 'Listing' | 'Checking', done: number, total?: number): void;
}

const RECORDS_PER_PAGE = 200;
const READS_AT_ONCE = 4;

async function* pagesOfRecords(db: Database): AsyncGenerator<RecordedFile[]> {
  const first = db
    .selectFrom(recordedFiles)
    .selectAll()
    .orderBy(sql`org_id, id, key`)
    .limit(RECORDS_PER_PAGE);
  let page = await first.execute();
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page;
    const place = sql.join([last.orgId, last.id, last.key]);
    page = await first
      .where(sql<boolean>`(org_id, id, key) > (${place})`)
      .execute();
  }
}

async function isStillRecorded(
  db: Database,
  { orgId, id, key }: RecordedFile,
): Promise<boolean> {
  const rows = await db
    .selectFrom(recordedFiles)
    .select('id')
    .where(eb => eb.and({ orgId, id, key }))
    .execute();
  return rows.length > 0;
}

async function faultOf(
  files: FileStore,
  { key, sha256 }: RecordedFile,
): Promise<Finding['fault'] | null> {
  if (!sha256) return (await files.has(key)) ? null : 'missing';
  const file = await files.open(key);
  if (!file) return 'missing';
  const hash = createHash('sha256');
  await pipeline(file.stream, hash);
  return hash.digest('hex') === sha256 ? null : 'altered';
}

/**
 * Compares the store with the records, and returns how many records it checked. It changes nothing, and
 * servers may keep working meanwhile. `db` must be bound to one connection.
 */
export async function verifyFiles(
  db: Database,
  files: FileStore,
  observer: Observer,
): Promise<number> {
  const { total } = await db
    .selectFrom(recordedFiles)
    .select(sql<number>`count(*)::integer`.as('total'))
    .executeTakeFirstOrThrow();
  const inventory = await takeInventory(db, files, listed =>
    observer.progressed('Listing', listed),
  );

  const inTurn = pLimit(READS_AT_ONCE);
  let checked = 0;
  async function check(record: RecordedFile): Promise<void> {
    const fault = await faultOf(files, record).catch(async () => {
      // One bad sector must not end the run, but an outage must not condemn every photo.
      await files.has('probe');
      return 'unreadable' as const;
    });
    if (fault && (await isStillRecorded(db, record)))
      observer.found({ fault, key: record.key });
    observer.progressed('Checking', ++checked, total);
  }

  for await (const page of pagesOfRecords(db)) {
    await Promise.all(page.map(record => inTurn(check, record)));
    // A missing smaller copy is no fault, since a photo's copies are made after it arrives.
    await inventory.tickOff(
      page.flatMap(({ kind, key }) =>
        kind === 'photo' ? keysOfPhoto(key) : key,
      ),
    );
  }
  for await (const key of inventory.rest())
    if (await files.has(key)) observer.found({ fault: 'stray', key });
  return checked;
}
