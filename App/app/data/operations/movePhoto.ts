import { v7 as newId } from 'uuid';

import {
  holdRefusal,
  i18n,
  isRetryable,
  photoRefusal,
  refuseIf,
  reviewTags,
  roomRefusal,
  shipmentRefusal,
  type Signatures,
  signedMoveRefusal,
  taggableItems,
  tagRefusal,
  withoutSignatures,
} from '@stowshot/data';

import { problemOf } from '@app/utils/problemOf';

import type { Change, Entry } from '../operation/entry';
import type { LocalPhoto, LocalShipment } from '../operation/localRecords';
import type { Operation } from '../operation/operation';
import {
  entriesAbout,
  found,
  labelsOf,
  type Plan,
  requireSayOver,
  type View,
} from '../operation/plan';
import { isUpload, type Upload, uploadAmong } from '../operation/upload';
import { isSurelyUnsent } from './addPhotoPlans';
import { submitsWithout } from './submitShipment';
import { isSigning, isTagging, unsigned } from './tagPhoto';

interface MovePhoto extends Change {
  kind: 'movePhoto';
  photoId: string;
  toShipmentId: string;
  toStepId: string;
  /** For naming that shipment after it has been deleted. */
  toReference?: string;
  /** In place of `was`, for a photo that was still waiting: every shipment and step to which it was addressed. */
  ownPlaces?: string[];
  /**
   * Set on the move that takes an old photo along with its retake. Its refusal is not shown, since the retake's notice
   * tells of it.
   */
  implied?: true;
  /** Those that the person has agreed to lose by a move to another shipment. */
  dropsSignatures?: Signatures;
}

type Place = Pick<LocalPhoto, 'shipmentId' | 'stepId'>;

const isMove = (entry: Entry): entry is Entry<MovePhoto> =>
  entry.kind === 'movePhoto';

const placesOf = (move: MovePhoto): string[] => [
  move.toShipmentId,
  move.toStepId,
  ...(move.ownPlaces ?? []),
];

function refuseAsTheServerWould(
  photo: LocalPhoto,
  target: LocalShipment,
  dropsSignatures: Signatures | undefined,
  view: View,
): void {
  const source = view.shipments.get(photo.shipmentId);
  if (source && photo.uploadState === 'uploaded') {
    refuseIf(photoRefusal(view.user, 'move', photo, source));
    if (target !== source) refuseIf(holdRefusal(source));
  }
  if (target === source) return;
  refuseIf(roomRefusal(target));
  refuseIf(signedMoveRefusal(photo.tags, dropsSignatures));
  const items = taggableItems(photo, view.allSteps);
  const rivals = view.photosOf(target.id).flatMap(({ tags }) => tags);
  const arriving = { id: photo.id, tags: [] };
  refuseIf(
    tagRefusal(reviewTags(arriving, photo.tags, items, rivals).rejected),
  );
}

/** Sends a waiting photo, and all that waits for it, straight to where the move would take it. */
function readdress(
  upload: Upload,
  move: MovePhoto,
  view: View,
): Plan<MovePhoto> {
  const { toShipmentId, toReference = '' } = move;
  const stays = toShipmentId === upload.shipmentId;
  const all = entriesAbout(view, upload.photoId);
  const about = stays ? all : all.flatMap(unsigned);
  // A retake that will be added beside the old photo is an ordinary photo elsewhere.
  const replaces = view.photos.get(upload.photoId)?.replaces ?? undefined;
  // The server takes tags only in their own step, so a tagged photo changes step after it has arrived.
  const stepId = replaces || about.some(isTagging) ? undefined : move.toStepId;
  // It arrived once and was deleted with its shipment, and the server never takes an id again.
  const photoId =
    upload.refusal?.code === 'already_deleted' ? newId() : upload.photoId;
  const moves = [...about.filter(isMove), move];
  const targets = moves.flatMap(placesOf);
  const there = { shipmentId: toShipmentId, reference: toReference };
  // Once tried, the photo may be in any place that it was addressed to. A move then holds up the Submit there.
  const moveAnywhere = {
    photoId,
    toShipmentId,
    toReference,
    was: undefined,
    dropsSignatures: Object.fromEntries(
      moves.flatMap(each => Object.entries(each.dropsSignatures ?? {})),
    ),
    ownPlaces: [...new Set([upload.shipmentId, upload.stepId, ...targets])],
    ...(upload.untried && there),
  };

  const entries = about.map((entry): Entry => {
    const again = { ...entry, photoId, refusal: undefined };
    if (isMove(entry))
      return {
        ...again,
        ...moveAnywhere,
        ...{ toStepId: stepId ?? entry.toStepId },
      };
    const own = isUpload(entry) && {
      id: photoId,
      labels: { ...entry.labels, ...move.labels },
      replaces,
      stepId: stepId ?? entry.stepId,
      // In another shipment its tags go alone, since those that it carried may be signed.
      ...(!stays && all.some(isSigning) && { carries: undefined }),
    };
    return { ...again, ...there, ...own };
  });
  const isThere =
    isSurelyUnsent(upload, view) &&
    (stepId ?? move.was?.stepId) === move.toStepId;
  const rest = isThere ? [] : [{ ...move, ...moveAnywhere }];
  if (stays) return { remove: [upload], put: entries, add: rest };

  // A retake takes the old photo along, to replace it there.
  const old = replaces
    ? planMove(
        replaces,
        upload,
        {
          ...move,
          toStepId: upload.stepId,
          implied: true,
          dropsSignatures: upload.dropsSignatures,
        },
        view,
      )
    : {};
  return {
    remove: [upload, ...all.filter(isSigning), ...(old.remove ?? [])],
    put: submitsWithout(view, upload.photoId),
    add: [...(old.add ?? []), ...entries, ...rest],
  };
}

function planMove(
  photoId: string,
  { shipmentId, stepId }: Place,
  to: Pick<
    MovePhoto,
    'toShipmentId' | 'toStepId' | 'toReference' | 'implied' | 'dropsSignatures'
  >,
  view: View,
): Plan<MovePhoto> {
  const was = { shipmentId, stepId };
  const move: MovePhoto = {
    ...to,
    kind: 'movePhoto',
    shipmentId,
    photoId,
    was,
    labels: labelsOf(view, [to.toStepId]),
  };
  const upload = uploadAmong(view.entries, photoId);
  requireSayOver(upload, view);
  // A retake that was tried goes on as it is, since only the server knows which of the two photos it holds.
  return upload && (upload.untried || !upload.replaces)
    ? readdress(upload, move, view)
    : { add: [move] };
}

/** Moves a photo, with its tags, to another step or, without its signatures, to another draft. */
export const movePhoto: Operation<
  MovePhoto,
  Place & Pick<MovePhoto, 'photoId' | 'dropsSignatures'>
> = {
  plan(
    { photoId, shipmentId: toShipmentId, stepId: toStepId, dropsSignatures },
    view,
  ) {
    const target = found(view.shipments.get(toShipmentId));
    refuseIf(shipmentRefusal(view.user, 'edit', target));
    const to = {
      toShipmentId,
      toStepId,
      toReference: target.reference,
      dropsSignatures,
    };
    const photo = view.photos.get(photoId);
    // A photo that is being rescued must get out, even if one of its tags will then need attention.
    if (view.stuck.has(photoId))
      return planMove(
        photoId,
        photo ?? found(uploadAmong(view.entries, photoId)),
        to,
        view,
      );
    refuseAsTheServerWould(found(photo), target, dropsSignatures, view);
    return planMove(photoId, found(photo), to, view);
  },

  touches: move => [move.shipmentId, move.toShipmentId, move.photoId],
  brings: ({ photoId }) => photoId,
  sets: move => ({ shipmentId: move.toShipmentId, stepId: move.toStepId }),

  showPhoto: ({ toShipmentId, toStepId }, photo) =>
    photo && {
      ...photo,
      shipmentId: toShipmentId,
      stepId: toStepId,
      tags:
        toShipmentId === photo.shipmentId
          ? photo.tags
          : withoutSignatures(photo.tags),
    },

  async send(move, { callOnce, storedPhoto }) {
    const { photoId: id, toShipmentId: shipmentId, toStepId: stepId } = move;
    const stored = move.ownPlaces && storedPhoto(id);
    // Its upload has just brought it there.
    if (stored?.shipmentId === shipmentId && stored.stepId === stepId) return;
    // If the photo is somewhere that its author never sent it, a colleague has moved it, and `was` must make the server
    // refuse.
    const ifOwn = (place?: string): string | undefined =>
      move.ownPlaces?.find(own => own === place);
    const was = move.ownPlaces
      ? {
          shipmentId: ifOwn(stored?.shipmentId) ?? shipmentId,
          stepId: ifOwn(stored?.stepId) ?? stepId,
          ...move.was,
        }
      : move.was;
    try {
      await callOnce('movePhoto', {
        id,
        shipmentId,
        stepId,
        was,
        dropsSignatures: move.dropsSignatures,
      });
    } catch (error) {
      if (!move.implied || isRetryable(problemOf(error))) throw error;
    }
  },

  icon: 'image-move',
  describe(
    { shipmentId, reference, toShipmentId, toStepId, toReference },
    names,
  ) {
    if (toShipmentId === shipmentId) {
      const step = names.step(toStepId);
      return step
        ? i18n.t('Move photo to {step}', { step })
        : i18n.t('Move photo to another step');
    }
    const target = names.shipment(toShipmentId) ?? toReference;
    return target
      ? i18n.t('Move photo from {reference} to {target}', { reference, target })
      : i18n.t('Move photo from {reference} to another shipment', {
          reference,
        });
  },
  whenGone: () =>
    i18n.t('The photo, or the shipment that it was to go to, has been deleted'),
};
