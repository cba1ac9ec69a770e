// Pieces wait in PostgreSQL, which all servers share. In a bucket with Object Lock they could never be removed.

import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';

import {
  fieldProblem,
  i18n,
  LIMITS,
  ProblemError,
  refuseIf,
  type Reply,
  shipmentRefusal,
  withoutRanges,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { FileStore } from '../../files/file-store';
import type { Context } from '../../http/handler';
import { photoTooLarge, stageHashed } from '../../http/multipart';
import { requireShipment } from '../shipments/queries';
import {
  eraseUploads,
  insertPieces,
  rangesHeld,
  readPieces,
  renewUpload,
  trimUploads,
} from './piece-queries';
import { earlierReceipt, type Receipt } from './record-upload';
import { uploadPhoto } from './upload';

type Piece = Context<'uploadPiece'>;

/** Stores those of a piece's bytes that are new. `db` must be a transaction. */
async function storePiece(
  db: OrgDatabase,
  input: Piece['input'],
  bytes: Buffer,
): Promise<{ received: number; isFirst: boolean }> {
  const { offset, ...upload } = input;
  const { id: uploadId, sizeBytes } = upload;
  await renewUpload(db, upload);
  const held = await rangesHeld(db, uploadId);
  const piece = { start: offset, end: offset + bytes.length };
  const added = withoutRanges(piece, held).map(({ start, end }) => ({
    uploadId,
    start,
    bytes: bytes.subarray(start - offset, end - offset),
  }));
  if (held.length + added.length > LIMITS.piecesPerPhoto) {
    await eraseUploads(db, [uploadId]);
    return storePiece(db, input, bytes);
  }
  await insertPieces(db, added);
  const [gap] = withoutRanges({ start: 0, end: sizeBytes }, [...held, piece]);
  return { received: gap?.start ?? sizeBytes, isFirst: held.length === 0 };
}

export async function uploadPiece({
  db,
  user,
  input,
  image,
}: Piece): Promise<Reply<'uploadPiece'>> {
  if (image.sizeBytes > LIMITS.pieceBytes)
    throw new ProblemError('too_large', {
      detail: i18n.t('A piece may be at most {most} MB', {
        most: LIMITS.pieceBytes / 2 ** 20,
      }),
    });
  if (input.offset + image.sizeBytes > input.sizeBytes)
    throw fieldProblem(
      'offset',
      i18n.t('This piece ends after the end of the photo'),
    );
  if (await earlierReceipt(db, input)) return { received: input.sizeBytes };
  const shipment = await requireShipment(db, input.shipmentId);
  refuseIf(shipmentRefusal(user, 'addPhoto', shipment));

  const bytes = await readFile(image.path);
  const { received, isFirst } = await db
    .transaction()
    .execute(trx => storePiece(trx, input, bytes));
  if (isFirst) await trimUploads(db);
  return { received };
}

/** For an upload whose `image` is only the photo's end: puts the pieces before it, and goes on as for a whole one. */
export async function finishFromPieces(
  upload: Context<'uploadPhoto'>,
  files: FileStore,
): Promise<Receipt> {
  const { db, input, image: tail } = upload;
  const { id, sha256, offset } = input;
  if (!id || !sha256)
    throw fieldProblem(
      'offset',
      i18n.t('An offset needs the id and the SHA-256'),
    );
  const sizeBytes = offset + tail.sizeBytes;
  if (sizeBytes > LIMITS.photoBytes) throw photoTooLarge();

  async function* joined(uploadId: string): AsyncGenerator<Buffer> {
    yield* readPieces(db, uploadId, offset);
    yield* createReadStream(tail.path);
  }
  const image = await stageHashed(files, joined(id));
  try {
    // The pieces are gone too if this request is a repeat.
    const receipt = await (image.sha256 === sha256
      ? uploadPhoto({ ...upload, image }, files)
      : earlierReceipt(db, { id, sha256 }));
    if (!receipt && image.sizeBytes < sizeBytes)
      throw new ProblemError('upload_interrupted');
    // After a mismatch too, since nothing tells which piece is at fault.
    await eraseUploads(db, [id]);
    if (!receipt) throw new ProblemError('hash_mismatch');
    return receipt;
  } finally {
    await image.discard();
  }
}
