// A database outlives its media folder when the project is cloned again, or .dev-data is deleted.

import type pg from 'pg';

import type { LocalSite } from '../local-site';
import { demoPhotos } from './photos';
import { DEMO_SHIPMENTS } from './shipments';

interface StoredFile {
  id: string;
  path: string;
}

async function lostFiles(
  db: pg.Client,
  { files }: LocalSite,
  select: string,
): Promise<StoredFile[]> {
  const { rows } = await db.query<StoredFile>(
    `${select} where shipment_id = any($1)`,
    [DEMO_SHIPMENTS.map(({ id }) => id)],
  );
  const present = await Promise.all(rows.map(({ path }) => files.has(path)));
  return rows.filter((_, index) => !present[index]);
}

export async function redrawLostPhotos(
  db: pg.Client,
  site: LocalSite,
): Promise<void> {
  const lost = await lostFiles(
    db,
    site,
    'select id, storage_path as path from photos',
  );
  if (lost.length === 0) return;
  console.log(
    `This database's photos are not in ${site.mediaDir}, so the demo's are drawn again.\n` +
      'To see photos that you added earlier, set MEDIA_DIR to the folder that holds them.',
  );
  const drawings = new Map(
    DEMO_SHIPMENTS.flatMap(demoPhotos).map(photo => [photo.id, photo]),
  );
  await Promise.all(
    lost.map(async ({ id, path }) => {
      const jpeg = await drawings.get(id)?.take();
      if (jpeg) await (await site.files.stage(jpeg)).keep(path);
    }),
  );
}

/** Removes those reports on demo shipments that have no PDF, and says how many there were. */
export async function forgetLostReports(
  db: pg.Client,
  site: LocalSite,
): Promise<number> {
  const lost = await lostFiles(
    db,
    site,
    'select id, pdf_path as path from report_runs',
  );
  await db.query('delete from report_runs where id = any($1)', [
    lost.map(({ id }) => id),
  ]);
  return lost.length;
}
