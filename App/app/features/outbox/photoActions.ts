import { type Damage, ProblemError, type TagEdit } from '@stowshot/data';

import {
  type LocalPhoto,
  selectPhotos,
} from '@app/features/records/localPhotos';
import { selectShipments } from '@app/features/records/localShipments';
import type { AsyncThunk, RootState } from '@app/redux';

import { correctionsBy } from './corrections';
import { atTheBack, enqueue, updateOutbox } from './enqueue';
import { type Change, type Entry, photoIdOf } from './entry';
import { selectEntries, selectStuckIds, selectUpload } from './selectors';
import type { OutboxUpdate } from './slice';

function requirePhoto(state: RootState, photoId: string): LocalPhoto {
  const photo = selectPhotos(state).get(photoId);
  if (!photo) throw new ProblemError('not_found');
  return photo;
}

function entriesAbout(state: RootState, photoId: string): Entry[] {
  return selectEntries(state).filter(entry => photoIdOf(entry) === photoId);
}

/** Waiting Submits that name this photo, rewritten so that it no longer holds them up. */
function submitsWithout(state: RootState, photoId: string): Entry[] {
  return selectEntries(state).flatMap(entry =>
    entry.kind === 'submitShipment' && entry.photoIds.includes(photoId)
      ? { ...entry, photoIds: entry.photoIds.filter(id => id !== photoId) }
      : [],
  );
}

/** Pass only the tags that changed. Saving a tag again is also how a refused one is corrected. */
export function tagPhoto(
  photoId: string,
  tags: TagEdit[],
  ocrText?: string,
): AsyncThunk {
  return async (dispatch, getState) => {
    if (tags.length === 0 && ocrText === undefined) return;
    const { shipmentId } = requirePhoto(getState(), photoId);
    const change: Change = {
      kind: 'tagPhoto',
      shipmentId,
      photoId,
      tags,
      ocrText,
    };
    await dispatch(enqueue(change, correctionsBy(getState(), change)));
  };
}

/** Marks a photo as showing damage or, given null, takes the mark away. It replaces a mark that was refused. */
export function setDamage(photoId: string, damage: Damage | null): AsyncThunk {
  return async (dispatch, getState) => {
    const { shipmentId } = requirePhoto(getState(), photoId);
    const change: Change = { kind: 'setDamage', shipmentId, photoId, damage };
    await dispatch(enqueue(change, correctionsBy(getState(), change)));
  };
}

/** A photo that the server would not take goes, with its tags, straight to the other shipment. */
function readdress(
  state: RootState,
  photoId: string,
  shipmentId: string,
): OutboxUpdate {
  const reference = selectShipments(state).get(shipmentId)?.reference ?? '';
  const readdressed = entriesAbout(state, photoId).map(entry => ({
    ...entry,
    ...(entry.kind === 'movePhoto' && { toShipmentId: shipmentId }),
    shipmentId,
    reference,
    refusal: undefined,
  }));
  return {
    put: [...atTheBack(state, readdressed), ...submitsWithout(state, photoId)],
  };
}

export function movePhoto(
  photoId: string,
  to: { shipmentId: string; stepId: string },
): AsyncThunk {
  return async (dispatch, getState) => {
    if (selectStuckIds(getState()).has(photoId)) {
      await dispatch(
        updateOutbox(readdress(getState(), photoId, to.shipmentId)),
      );
    }
    const { shipmentId, stepId } = requirePhoto(getState(), photoId);
    if (shipmentId === to.shipmentId && stepId === to.stepId) return;

    const refusedMoves = entriesAbout(getState(), photoId).filter(
      entry => entry.kind === 'movePhoto' && entry.refusal,
    );
    await dispatch(
      enqueue(
        {
          kind: 'movePhoto',
          shipmentId,
          photoId,
          toShipmentId: to.shipmentId,
          toStepId: to.stepId,
        },
        { remove: refusedMoves.map(({ id }) => id) },
      ),
    );
  };
}

/** Removes a photo's file, and returns the update that takes it out of the outbox. */
function letGo(photoId: string): AsyncThunk<OutboxUpdate> {
  return async (_dispatch, getState, { device }) => {
    const upload = selectUpload(getState(), photoId);
    // The file goes first: left without its entry, it would be recovered and sent after all.
    if (upload) await device.photoFiles.remove(upload.fileName);
    const stuck = selectStuckIds(getState());
    // A stored photo must still leave its old shipment before a Submit freezes it there.
    const obsolete = entriesAbout(getState(), photoId).filter(
      entry => upload || entry.kind !== 'movePhoto' || stuck.has(entry.id),
    );
    return {
      remove: obsolete.map(({ id }) => id),
      put: submitsWithout(getState(), photoId),
    };
  };
}

/** The server is told even of a photo that still waits: it may have arrived and only the reply been lost. */
export function deletePhoto(photoId: string): AsyncThunk {
  return async (dispatch, getState) => {
    const { shipmentId } = requirePhoto(getState(), photoId);
    await dispatch(
      enqueue(
        { kind: 'deletePhoto', shipmentId, photoId },
        await dispatch(letGo(photoId)),
      ),
    );
  };
}

/** Gives up an entry on purpose. Only discarding a photo itself loses a photo; the rest of its shipment stays. */
export function discardEntry(entry: Entry): AsyncThunk {
  return async dispatch => {
    const update =
      entry.kind === 'addPhoto'
        ? await dispatch(letGo(entry.photoId))
        : { remove: [entry.id] };
    await dispatch(updateOutbox(update));
  };
}
