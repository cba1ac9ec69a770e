import {
  i18n,
  inheritedFrom,
  ProblemError,
  retakeObstacle,
  undoubted,
  unseenLoss,
} from '@stowshot/data';

import { deviceFault } from '@app/utils/keptProblem';

import { isSuspect, type Stamp } from '../clock/stamp';
import { type Courier, tolerate } from '../operation/courier';
import { authorOf } from '../operation/entry';
import type { LocalPhoto } from '../operation/localRecords';
import type { Operation } from '../operation/operation';
import { labelsOf, type Sequel } from '../operation/plan';
import {
  type AddPhoto,
  tiesOf,
  type Upload,
  uploadAmong,
} from '../operation/upload';
import {
  afterRetake,
  afterUpload,
  isSurelyUnsent,
  retakeOf,
  takeOver,
} from './addPhotoPlans';
import { sendPhoto } from './sendPhoto';
import { isTagging } from './tagPhoto';
import { whenAndWhere } from './whenAndWhere';

function waitingPhoto(upload: Upload, isLate: boolean): LocalPhoto {
  const { photoId: id, placeAt } = upload;
  return {
    id,
    orgId: upload.owner.orgId,
    shipmentId: upload.shipmentId,
    stepId: upload.stepId,
    origin: upload.origin,
    takenBy: upload.takenBy,
    ...undoubted(upload.madeAt),
    clockDoubtful: isSuspect(upload.basis),
    location: upload.location ?? null,
    // The server reads the EXIF time, if there is one.
    imported: upload.origin === 'gallery',
    addedAfterSubmission: isLate,
    uploadState: upload.refusal ? 'failed' : 'queued',
    ocrText: null,
    tags: [],
    damage: null,
    drawing: null,
    replaces: null,
    inPlaceOf: placeAt ? { id, takenAt: placeAt } : null,
    revision: 0,
  };
}

/**
 * For an upload whose file is missing. The file is deleted just before the entry, so most likely the app was killed in
 * between, and the server has the photo.
 */
async function confirmDelivered(
  upload: Upload,
  { call }: Courier,
): Promise<Sequel | void> {
  const stored = await call('getPhoto', { id: upload.photoId }).catch(
    tolerate('not_found'),
  );
  if (!stored) throw new ProblemError('damaged_image', deviceFault('fileGone'));
  if (upload.replaces) return afterRetake(upload, stored);
}

export const addPhoto: Operation<AddPhoto, Omit<AddPhoto, 'kind'> & Stamp> = {
  plan(shot, view) {
    const upload = {
      ...shot,
      kind: 'addPhoto',
      id: shot.photoId,
      untried: true,
      labels: labelsOf(view, [shot.stepId]),
    } as const;
    const old = uploadAmong(view.entries, shot.replaces);
    return old &&
      isSurelyUnsent(old, view) &&
      old.takenBy === shot.takenBy &&
      !unseenLoss(view.photos.get(old.photoId), shot)
      ? takeOver(old, upload, view)
      : { add: [upload] };
  },

  touches: ({ shipmentId, photoId, replaces }) =>
    replaces ? [shipmentId, photoId, replaces] : [shipmentId, photoId],
  brings: ({ photoId }) => photoId,
  givesWayExcept: tiesOf,
  sets: () => ({}),

  showsWhenRefused: true,
  showPhoto(upload, before, { user, status, hold }) {
    if (before?.id === upload.photoId) return before;
    const photo = waitingPhoto(upload, status !== 'draft');
    const taker = { id: upload.takenBy, role: user.role };
    return before &&
      !upload.refusal &&
      !retakeObstacle(taker, before, upload, { status, hold })
      ? { ...photo, ...inheritedFrom(before, photo.id) }
      : photo;
  },

  beforeSending(upload, next) {
    if (!upload.untried) return upload;
    // The tags of a retake go alone, since they may cross a colleague's change to the old photo. So do someone
    // else's, which would be recorded as the taker's.
    const comesAlong =
      !upload.replaces &&
      next?.photoId === upload.photoId &&
      authorOf(next) === upload.takenBy &&
      isTagging(next);
    const carries = comesAlong
      ? { entryId: next.id, tags: next.tags }
      : undefined;
    return { ...upload, untried: false, carries };
  },

  /** Drops the device's copy only for a reply that names the same id and hash. */
  async send(upload, courier) {
    const { files } = courier;
    const { photoId: id, shipmentId, stepId, origin, replaces } = upload;
    const picture = await files.open(upload.fileName);
    if (!picture) return confirmDelivered(upload, courier);

    try {
      const sha256 = await files.sha256(picture);
      const fields = {
        ...{ id, shipmentId, stepId, origin, replaces, sha256 },
        ...(await whenAndWhere(upload, courier)),
        takenBy: upload.takenBy,
        dropsDrawing: upload.dropsDrawing,
        dropsSignatures:
          upload.dropsSignatures && JSON.stringify(upload.dropsSignatures),
        tags: upload.carries && JSON.stringify(upload.carries.tags),
      };
      const receipt = await sendPhoto(picture, fields, courier);
      if (receipt.id !== id || receipt.sha256 !== sha256)
        throw new ProblemError('hash_mismatch');
      await files.remove(upload.fileName);
      // The device's file is gone, so fetch the thumbnail now, while there is a connection.
      courier.cacheThumb(id);
      return (replaces ? afterRetake : afterUpload)(upload, receipt);
    } finally {
      files.release(picture);
    }
  },

  whenRefused(upload, view) {
    const retake = upload.untried ? retakeOf(upload, view) : undefined;
    return retake && takeOver(upload, retake, view);
  },

  icon: 'camera-outline',
  describe({ stepId, replaces }, names) {
    const step =
      names.step(stepId) ??
      i18n.t({ id: 'a step [in place of its name]', message: 'a step' });
    return replaces
      ? i18n.t(
          {
            id: 'Retake: {step} [a photo that replaces another]',
            message: 'Retake: {step}',
          },
          { step },
        )
      : i18n.t('Photo: {step}', { step });
  },
  whenGone: () => i18n.t('The shipment has been deleted'),
};
