import {
  type Backend,
  type Photo,
  photoUrl,
  type ProblemCode,
  ProblemError,
} from '@stowshot/data';

import { callBackend, type StoringOptions } from '@app/data/callBackend';
import { type Entry, subjectsOf } from '@app/features/outbox/entry';
import {
  sameOwner,
  selectEntries,
  selectOwner,
} from '@app/features/outbox/selectors';
import type { AsyncThunk, RootState } from '@app/redux';

import { uploadPhoto } from './uploadPhoto';

/** For a refusal that leaves things as the person wanted them. */
function tolerate(code: ProblemCode): (error: unknown) => void {
  return error => {
    if (!(error instanceof ProblemError && error.problem.code === code))
      throw error;
  };
}

/** The tags that were saved straight after the shot. They travel with it, and keep their own entry in case they are refused. */
function tagsToSendWith(
  state: RootState,
  upload: Entry<'addPhoto'>,
): Entry<'tagPhoto'>['tags'] | undefined {
  const next = selectEntries(state).find(
    entry =>
      entry.position > upload.position &&
      subjectsOf(entry).includes(upload.shipmentId),
  );
  return next?.kind === 'tagPhoto' &&
    next.photoId === upload.photoId &&
    !next.refusal
    ? next.tags
    : undefined;
}

function cameWithUpload(
  entry: Entry<'tagPhoto'>,
  photo: Photo | undefined,
): boolean {
  return (
    entry.ocrText === undefined &&
    entry.tags.every(edit =>
      photo?.tags.some(
        tag =>
          tag.tagItemId === edit.tagItemId &&
          tag.value === edit.value &&
          tag.source === edit.source,
      ),
    )
  );
}

/**
 * Makes the requests for one entry. Each is safe to repeat. When it resolves, the local store shows the
 * server's result, so the entry can go without the screen flickering.
 */
export function deliver(
  entry: Entry,
  onProgress: (fraction: number) => void,
): AsyncThunk {
  return async (dispatch, getState, { backend, device }) => {
    const call: Backend['call'] = (name, input, options) =>
      sameOwner(entry.owner, selectOwner(getState()))
        ? dispatch(callBackend(name, input, options))
        : Promise.reject(new ProblemError('not_signed_in'));
    const once = { idempotencyKey: entry.id };
    const refresh = async (
      name: 'getShipment' | 'getPhoto',
      id: string,
    ): Promise<void> => {
      await call(name, { id }).catch(tolerate('not_found'));
    };
    // Once the stored photo has changed, the entry no longer corrects the numbers of its shipments.
    const onceAndRefresh = (...shipmentIds: string[]): StoringOptions => ({
      ...once,
      async beforeStoring() {
        for (const id of new Set(shipmentIds)) await refresh('getShipment', id);
      },
    });
    const { shipmentId } = entry;

    switch (entry.kind) {
      case 'createShipment':
        await call('createShipment', {
          id: shipmentId,
          masterId: entry.masterId,
          ...entry.fields,
        });
        return;
      case 'editShipment':
        await call('updateShipment', { id: shipmentId, ...entry.fields }, once);
        return;
      case 'mailLink': {
        const { id, email, expiresInDays } = entry;
        await call('createLink', {
          id,
          shipmentId,
          email,
          expiresInDays,
        }).catch(tolerate('already_deleted'));
        return;
      }
      case 'addPhoto':
        await uploadPhoto({
          entry,
          tags: tagsToSendWith(getState(), entry),
          files: device.photoFiles,
          call,
          onProgress,
        });
        // Its file is gone, and the signal may be too by the time its tile is drawn.
        device.photoCache.add(
          backend().locateFile(photoUrl(entry.photoId, 'thumb')),
        );
        return;
      case 'submitShipment':
        await call(
          'submitShipment',
          { id: shipmentId, photoIds: entry.photoIds },
          once,
        ).catch(tolerate('shipment_submitted'));
        return refresh('getShipment', shipmentId);
      case 'tagPhoto':
        if (cameWithUpload(entry, getState().records.photos[entry.photoId]))
          return refresh('getShipment', shipmentId);
        await call(
          'updateTags',
          { id: entry.photoId, tags: entry.tags, ocrText: entry.ocrText },
          onceAndRefresh(shipmentId),
        );
        return refresh('getPhoto', entry.photoId);
      case 'setDamage':
        await (entry.damage
          ? call('markDamage', { id: entry.photoId, ...entry.damage }, once)
          : call('clearDamage', { id: entry.photoId }, once));
        return refresh('getShipment', shipmentId);
      case 'movePhoto':
        await call(
          'movePhoto',
          {
            id: entry.photoId,
            shipmentId: entry.toShipmentId,
            stepId: entry.toStepId,
          },
          onceAndRefresh(shipmentId, entry.toShipmentId),
        );
        return;
      case 'deletePhoto':
        await call(
          'deletePhoto',
          { id: entry.photoId },
          onceAndRefresh(shipmentId),
        ).catch(tolerate('not_found'));
    }
  };
}
