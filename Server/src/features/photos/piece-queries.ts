import { sql } from 'kysely';

import { type ByteRange, LIMITS } from '@stowshot/data';

import { anyOf, secondsFromNow } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { DAY, MINUTE } from '../../utils/seconds';

/** A photo that is arriving in pieces. */
interface Upload {
  id: string;
  shipmentId: string;
  sha256: string;
  sizeBytes: number;
}

const BYTES_PER_QUERY = 2 ** 21;
const KEPT_FOR = DAY;

/** Locks an upload, and keeps it for another day. One that was begun with another file starts afresh. */
export async function renewUpload(
  db: OrgDatabase,
  upload: Upload,
): Promise<void> {
  const { id, shipmentId, sha256, sizeBytes } = upload;
  await db
    .deleteFrom('uploads')
    .where('id', '=', id)
    .where(eb => eb.not(eb.and({ sha256, sizeBytes })))
    .execute();
  const expiresAt = secondsFromNow(KEPT_FOR);
  await db
    .insertInto('uploads')
    .values({ ...upload, expiresAt })
    .onConflict(conflict =>
      conflict.columns(['orgId', 'id']).doUpdateSet({ shipmentId, expiresAt }),
    )
    .execute();
}

/** Whether a piece of an unfinished photo has come for the shipment within the last minute. */
export async function hasRecentPiece(
  db: OrgDatabase,
  shipmentId: string,
): Promise<boolean> {
  const upload = await db
    .selectFrom('uploads')
    .select('id')
    .where('shipmentId', '=', shipmentId)
    .where('expiresAt', '>', secondsFromNow(KEPT_FOR - MINUTE))
    .executeTakeFirst();
  return !!upload;
}

/** With their pieces. */
export async function eraseUploads(
  db: OrgDatabase,
  ids: string[],
): Promise<void> {
  await db.deleteFrom('uploads').where('id', '=', anyOf(ids)).execute();
}

/** Keeps an organisation within its limits by dropping the uploads that have rested longest, so a new one is never refused. */
export async function trimUploads(db: OrgDatabase): Promise<void> {
  const uploads = await db
    .selectFrom('uploads')
    .select(['id', 'sizeBytes'])
    .orderBy('expiresAt', 'desc')
    .execute();
  let bytes = 0;
  const excess = uploads.flatMap(({ id, sizeBytes }, index) => {
    bytes += sizeBytes;
    const fits =
      index < LIMITS.unfinishedUploads && bytes <= LIMITS.unfinishedBytes;
    return fits ? [] : id;
  });
  if (excess.length > 0) await eraseUploads(db, excess);
}

/** In order. */
export function rangesHeld(
  db: OrgDatabase,
  uploadId: string,
): Promise<ByteRange[]> {
  return db
    .selectFrom('uploadPieces')
    .select(['start', sql<number>`start + length(bytes)`.as('end')])
    .where('uploadId', '=', uploadId)
    .orderBy('start')
    .execute();
}

export async function insertPieces(
  db: OrgDatabase,
  pieces: { uploadId: string; start: number; bytes: Buffer }[],
): Promise<void> {
  if (pieces.length > 0)
    await db.insertInto('uploadPieces').values(pieces).execute();
}

/** An upload's bytes up to `end`, or up to the first that is missing. */
export async function* readPieces(
  db: OrgDatabase,
  uploadId: string,
  end: number,
): AsyncGenerator<Buffer> {
  for (let next = 0; next < end;) {
    const pieces = await db
      .selectFrom('uploadPieces')
      .select(['start', 'bytes'])
      .where('uploadId', '=', uploadId)
      .where('start', '>=', next)
      .where('start', '<', Math.min(next + BYTES_PER_QUERY, end))
      .orderBy('start')
      .execute();
    if (pieces.length === 0) return;
    for (const { start, bytes } of pieces) {
      if (start !== next) return;
      yield bytes.subarray(0, end - start);
      next += bytes.length;
    }
  }
}
