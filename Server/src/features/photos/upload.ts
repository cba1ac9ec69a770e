import { randomUUID } from 'node:crypto';

import {
  type Circumstances,
  circumstancesOf,
  ProblemError,
} from '@stowshot/data';

import type { FileStore } from '../../files/file-store';
import { dropNewFile, noteNewFile } from '../../files/new-files';
import type { Context } from '../../http/handler';
import { transact } from '../../http/transactions';
import { inspectImage } from '../../images/inspect';
import { photoKeyStart } from '../../images/stored-photos';
import { zoneAt } from '../directory/zones';
import { currentOrganisation } from '../organisations/queries';
import { requireDoer } from '../shared-devices/doer';
import { findShipments } from '../shipments/queries';
import { exifTime } from './exif-time';
import {
  earlierReceipt,
  type Receipt,
  recordUpload,
  type StoredImage,
} from './record-upload';
import { addPhotoSize } from './sizes';

type Upload = Context<'uploadPhoto'>;

async function readCircumstances(
  { db, input }: Upload,
  exif: Buffer | undefined,
): Promise<Circumstances> {
  const organisation = await currentOrganisation(db);
  if (!exif || input.origin !== 'gallery')
    return circumstancesOf(input, organisation, null);
  const [shipment] = await findShipments(db, [input.shipmentId]);
  const fileTime = exifTime(exif, await zoneAt(db, shipment?.siteId));
  return circumstancesOf(input, organisation, fileTime);
}

/** The file is durable before its row is committed, so a receipt always stands for a stored photo. */
export async function uploadPhoto(
  upload: Upload,
  files: FileStore,
): Promise<Receipt> {
  const { db, input, image } = upload;
  const { id = randomUUID(), sha256 = image.sha256 } = input;
  // The hash is checked before the format: a file that was spoiled on the way is worth sending again, and a damaged
  // original is not.
  if (sha256 !== image.sha256) throw new ProblemError('hash_mismatch');
  const repeated = await earlierReceipt(db, { id, sha256 });
  if (repeated) return repeated;

  const { exif, extension, ...facts } = await inspectImage(image);
  const author = await requireDoer(upload, input.takenBy);
  const user = { ...author, doneAt: upload.user.doneAt };
  // Each attempt has a file of its own, so one that fails can never remove what a simultaneous attempt at the same
  // photo stored.
  const attempt = randomUUID().slice(0, 8);
  const storagePath = photoKeyStart(user.orgId, id) + attempt + extension;
  const stored: StoredImage = {
    id,
    sha256,
    storagePath,
    ...facts,
    ...(await readCircumstances(upload, exif)),
  };

  const file = { id, shipmentId: input.shipmentId, key: storagePath };
  await image.keep(storagePath, noteNewFile(db, file));
  // Stays true if the commit itself fails, since it may have gone through. `settleNewFiles` later removes the file if
  // no row names it.
  let inUse = false;
  try {
    return await transact(upload, async trx => {
      const receipt = await recordUpload({ db: trx, user }, input, stored);
      const isNew = receipt.storagePath === storagePath;
      if (isNew) await addPhotoSize(trx, id, image.sizeBytes);
      inUse = isNew;
      return receipt;
    });
  } finally {
    if (!inUse) await dropNewFile(db, files, file);
  }
}
