import { randomUUID } from 'node:crypto';

import {
  everyItemOf,
  hasRole,
  parseUploadedTags,
  type Photo,
  ProblemError,
  refuseIf,
  type Reply,
  shipmentRefusal,
  tagChanges,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { FileStore } from '../../files/file-store';
import { noteNewFile } from '../../files/new-files';
import type { Context } from '../../http/handler';
import { type ImageFacts, inspectImage } from '../../images/inspect';
import { addJob } from '../../jobs/jobs';
import { numberEvents, photoEvent } from '../history/events';
import { recordHistory } from '../history/record';
import { holdStepsFor } from '../masters/steps';
import { currentOrganisation } from '../organisations/queries';
import { haveAllArrived, lockShipment } from '../shipments/queries';
import { requireMember } from '../users/queries';
import { exifTime } from './exif-time';
import { findReceipt, insertPhoto } from './queries';
import { countIn, hasFailedCheck } from './summary';
import { insertTags, reviewInShipment } from './tag-queries';
import { saveText } from './text-queries';

type Upload = Context<'uploadPhoto'>;
type Receipt = Reply<'uploadPhoto'>;
type Timing = Pick<Photo, 'takenAt' | 'imported'>;
type StoredImage = Timing &
  Pick<ImageFacts, 'mediaType' | 'width' | 'height'> &
  Pick<Photo, 'id' | 'storagePath' | 'sha256' | 'takenBy'>;

async function takerOf({ db, user, input }: Upload): Promise<string> {
  const { takenBy = user.id } = input;
  if (takenBy === user.id) return takenBy;
  if (!hasRole(user, 'admin')) throw new ProblemError('forbidden');
  return (await requireMember(db, takenBy)).id;
}

async function timingOf(
  { db, input }: Upload,
  exif: Buffer | undefined,
): Promise<Timing> {
  const sent = new Date(input.takenAt).toISOString();
  if (input.origin !== 'gallery') return { takenAt: sent, imported: false };
  const own = exif && exifTime(exif, (await currentOrganisation(db)).timeZone);
  return { takenAt: own ?? sent, imported: !own };
}

/** The answer to an upload that has been here before, or undefined for a new one. */
async function earlierReceipt(
  db: OrgDatabase,
  { id, sha256 }: Pick<Photo, 'id' | 'sha256'>,
): Promise<Receipt | undefined> {
  if (!(await haveAllArrived(db, [id]))) return undefined;
  const receipt = await findReceipt(db, id);
  if (!receipt) throw new ProblemError('already_deleted');
  if (receipt.sha256 === sha256) return receipt;
  throw new ProblemError('id_taken', {
    detail: 'This id already belongs to a different photo',
  });
}

async function record(
  trx: OrgDatabase,
  { user, input }: Upload,
  stored: StoredImage,
): Promise<Receipt> {
  const { shipmentId, stepId, origin, ocrText } = input;
  const shipment = await lockShipment(trx, shipmentId);
  // The same upload may have been recorded while this one waited for the lock.
  const twin = await earlierReceipt(trx, stored);
  if (twin) return twin;
  refuseIf(shipmentRefusal(user, 'addPhoto', shipment));

  const untagged = { ...stored, shipmentId, stepId, tags: [] };
  const steps = await holdStepsFor(trx, untagged);
  const items = steps.flatMap(everyItemOf);
  const sent = parseUploadedTags(input.tags);
  const review = await reviewInShipment(trx, untagged, sent.edits, items);
  const rejectedTags = [...sent.rejected, ...review.rejected];

  const row = {
    ...stored,
    shipmentId,
    stepId,
    origin,
    ocrText,
    receivedAt: new Date().toISOString(),
    addedAfterSubmission: shipment.status === 'submitted',
    hasFailedCheck: hasFailedCheck(review.tags, steps),
    rejectedTags: JSON.stringify(rejectedTags),
  };
  const photo = await insertPhoto(trx, row, review.tags);
  if (ocrText) await saveText(trx, stored, 'device', ocrText);
  await insertTags(trx, untagged, review.tags, items);
  const counted = await countIn(trx, shipment, photo, steps, sent.edits);
  const action = photo.addedAfterSubmission
    ? 'photo_added_late'
    : 'photo_added';
  await recordHistory({ db: trx, user }, [
    photoEvent(action, photo, steps, tagChanges([], photo.tags, items)),
    ...numberEvents(shipment, counted),
  ]);
  await addJob(trx, 'makeCopies', { storagePath: photo.storagePath });
  return { ...photo, rejectedTags };
}

/** The file is durable before its row is committed, so a receipt always stands for a stored photo. */
export async function uploadPhoto(
  upload: Upload,
  files: FileStore,
): Promise<Receipt> {
  const { db, user, input, image } = upload;
  const { id = randomUUID(), sha256 = image.sha256 } = input;
  // Before the structure: damage on the way is worth another try, and a damaged original is not.
  if (sha256 !== image.sha256) throw new ProblemError('hash_mismatch');
  const repeated = await earlierReceipt(db, { id, sha256 });
  if (repeated) return repeated;

  const { exif, extension, ...facts } = await inspectImage(image);
  // Each attempt has a file of its own, so one that fails can never remove what its twin stored.
  const attempt = randomUUID().slice(0, 8);
  const storagePath = `${user.orgId}/photos/${id.slice(-2)}/${id}.${attempt}${extension}`;
  const stored: StoredImage = {
    id,
    sha256,
    storagePath,
    takenBy: await takerOf(upload),
    ...facts,
    ...(await timingOf(upload, exif)),
  };

  await image.keep(storagePath, noteNewFile(db, id, storagePath));
  // Stays set if only the commit fails: it may have gone through, so the note must settle it later.
  let inUse = false;
  try {
    return await db.transaction().execute(async trx => {
      const receipt = await record(trx, upload, stored);
      inUse = receipt.storagePath === storagePath;
      return receipt;
    });
  } finally {
    if (!inUse) await files.remove([storagePath]);
  }
}
