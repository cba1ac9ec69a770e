import { inheritedFrom, ProblemError, retakeObstacle } from '@stowshot/data';

import { type Courier, tolerate } from '../operation/courier';
import type { Entry } from '../operation/entry';
import type { LocalPhoto } from '../operation/localRecords';
import type { Operation } from '../operation/operation';
import {
  entriesAbout,
  labelsOf,
  type Plan,
  type View,
} from '../operation/plan';
import { type AddPhoto, type Upload, uploadAmong } from '../operation/upload';
import { noticeOf } from './retakeNotice';
import { submitsWithout } from './submitShipment';
import { isTagging } from './tagPhoto';

/** Takes an upload out of the outbox. What waits for its photo goes too, or passes to the photo that stands in. */
export function withdraw(
  upload: Upload,
  view: View,
  heirId?: string,
): Plan<never> {
  const about = entriesAbout(view, upload.photoId);
  const submits = submitsWithout(view, upload.photoId, heirId);
  if (!heirId) return { remove: about, put: submits };
  const handedOn = about
    .filter(({ id }) => id !== upload.id)
    .map(entry => ({ ...entry, photoId: heirId }));
  return { remove: [upload], put: [...handedOn, ...submits] };
}

function waitingPhoto(upload: Upload, isLate: boolean): LocalPhoto {
  const { photoId: id, placeAt } = upload;
  return {
    id,
    orgId: upload.owner.orgId,
    shipmentId: upload.shipmentId,
    stepId: upload.stepId,
    origin: upload.origin,
    takenBy: upload.takenBy,
    takenAt: upload.madeAt,
    // The server reads the EXIF time, if there is one.
    imported: upload.origin === 'gallery',
    addedAfterSubmission: isLate,
    uploadState: upload.refusal ? 'failed' : 'queued',
    ocrText: null,
    tags: [],
    damage: null,
    replaces: null,
    inPlaceOf: placeAt ? { id, takenAt: placeAt } : null,
    revision: 0,
  };
}

/**
 * The tags that were saved straight after the shot. They travel with it, and keep their own entry in case they
 * are refused. Those of a retake go alone, since they may cross a colleague's change to the old photo.
 */
function tagsToSendWith(
  upload: Upload,
  next: Entry | undefined,
): string | undefined {
  if (upload.replaces || next?.photoId !== upload.photoId) return undefined;
  return isTagging(next) && !next.refusal
    ? JSON.stringify(next.tags)
    : undefined;
}

/** A file goes just before its entry does, so one that is missing has most likely been delivered. */
async function confirmDelivered(
  upload: Upload,
  { call }: Courier,
): Promise<Entry | void> {
  const stored = await call('getPhoto', { id: upload.photoId }).catch(
    tolerate('not_found'),
  );
  if (!stored)
    throw new ProblemError('damaged_image', {
      detail:
        'This photo is no longer on this device. If it had reached the server, it has been deleted or retaken there.',
    });
  if (upload.replaces && !stored.replaces) return noticeOf(upload);
}

export const addPhoto: Operation<
  AddPhoto,
  Omit<AddPhoto, 'kind'> & Pick<Entry, 'madeAt'>
> = {
  plan(shot, view) {
    const upload = {
      ...shot,
      kind: 'addPhoto',
      id: shot.photoId,
      untried: true,
      labels: labelsOf(view, [shot.stepId]),
    } as const;
    const old = uploadAmong(view.entries, shot.replaces);
    if (!old?.untried) return { add: [upload] };

    // The old photo need never be sent: the new one takes its place in the line.
    const { shipmentId, stepId, replaces, placeAt = old.madeAt } = old;
    const standIn = {
      ...old,
      ...upload,
      shipmentId,
      stepId,
      replaces,
      placeAt,
    };
    const { put = [], remove } = withdraw(old, view, shot.photoId);
    return { put: [{ ...standIn, refusal: undefined }, ...put], remove };
  },

  touches: ({ shipmentId, photoId, replaces }) =>
    replaces ? [shipmentId, photoId, replaces] : [shipmentId, photoId],
  brings: ({ photoId }) => photoId,
  sets: () => ({}),

  showsWhenRefused: true,
  showPhoto(upload, before, { user, status }) {
    if (before?.id === upload.photoId) return before;
    const photo = waitingPhoto(upload, status !== 'draft');
    return before &&
      !upload.refusal &&
      !retakeObstacle(user, before, photo, { status })
      ? { ...photo, ...inheritedFrom(before, photo.id) }
      : photo;
  },

  /** Drops the device's copy only for a reply that names the same id and hash. */
  async send(upload, courier) {
    const { call, files, onProgress } = courier;
    const {
      photoId: id,
      shipmentId,
      stepId,
      origin,
      replaces,
      placeAt,
    } = upload;
    const picture = await files.open(upload.fileName);
    if (!picture) return confirmDelivered(upload, courier);

    try {
      const sha256 = await files.sha256(picture);
      const receipt = await call(
        'uploadPhoto',
        {
          ...{ id, shipmentId, stepId, origin, replaces, placeAt, sha256 },
          takenAt: upload.madeAt,
          takenBy: upload.takenBy,
          tags: tagsToSendWith(upload, courier.nextInLine()),
          image: await files.forUpload(picture),
        },
        { onProgress },
      );
      if (receipt.id !== id || receipt.sha256 !== sha256)
        throw new ProblemError('hash_mismatch');
      await files.remove(upload.fileName);
      // The signal may be gone too by the time its tile is drawn.
      courier.cacheThumb(id);
      if (replaces && !receipt.replaces)
        return noticeOf(upload, receipt.notReplaced);
    } finally {
      files.release(picture);
    }
  },

  icon: 'camera-outline',
  describe: ({ stepId, replaces }, names) =>
    `${replaces ? 'Retake' : 'Photo'}: ${names.step(stepId) ?? 'a step'}`,
  whenGone: 'The shipment has been deleted',
};
