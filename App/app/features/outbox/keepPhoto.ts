import { v7 as newId } from 'uuid';

import type { Picture } from '@app/device';
import type { AsyncThunk } from '@app/redux';

import {
  atTheBack,
  enqueue,
  notSaved,
  requireOwner,
  toEntry,
  updateOutbox,
} from './enqueue';
import { photoIdOf } from './entry';
import { fromPhotoFileName, toPhotoFileName } from './photoFileName';
import { selectEntries } from './selectors';

/** Held from a file's writing to its entry's, so that recovery never takes a photo in mid-save for a stray. */
const PHOTO_FILES_LOCK = 'photo-files';

interface Shot {
  picture: Picture;
  shipmentId: string;
  stepId: string;
  origin: 'camera' | 'gallery';
}

/** Resolves to the photo's id once file and entry would both outlive a crash. Until then it does not count as saved. */
export function keepPhoto({ picture, ...place }: Shot): AsyncThunk<string> {
  return async (dispatch, getState, { device }) => {
    const facts = {
      ...place,
      photoId: newId(),
      takenBy: requireOwner(getState()).userId,
    };
    const takenAt = new Date();
    const fileName = toPhotoFileName(facts, takenAt);
    await device.windows.withLock(PHOTO_FILES_LOCK, async () => {
      await device.photoFiles
        .keep(picture, fileName)
        .catch(() => Promise.reject(notSaved()));
      await dispatch(
        enqueue({ kind: 'addPhoto', ...facts, fileName }, {}, takenAt),
      ).catch(async (error: unknown) => {
        // The person is told to take it again, so it must not come back as a stray.
        await device.photoFiles.remove(fileName).catch(console.error);
        throw error;
      });
    });
    return facts.photoId;
  };
}

/** Queues the signed-in person's photo files that have no entry, as a crash just after the shutter leaves them. */
export function recoverStrayPhotos(): AsyncThunk {
  return (dispatch, getState, { device }) =>
    device.windows.withLock(PHOTO_FILES_LOCK, async () => {
      const fileNames = (await device.photoFiles.list()).sort();
      const state = getState();
      const strays = fileNames.flatMap(fileName => {
        // A name begins with its entry's id, which spares parsing thousands of them at each start.
        if (fileName.slice(0, fileName.indexOf('_')) in state.outbox.entries)
          return [];
        const found = fromPhotoFileName(fileName);
        if (!found || found.facts.takenBy !== state.session.user?.id) return [];
        const upload = toEntry(
          state,
          { kind: 'addPhoto', ...found.facts, fileName },
          found.takenAt,
        );
        return [
          upload,
          ...selectEntries(state).filter(
            entry => photoIdOf(entry) === upload.id,
          ),
        ];
      });
      if (strays.length === 0) return;
      // A Submit that names a stray would otherwise wait for it in front of it, for ever.
      const submits = selectEntries(state).filter(
        entry =>
          entry.kind === 'submitShipment' &&
          strays.some(({ id }) => entry.photoIds.includes(id)),
      );
      await dispatch(
        updateOutbox({ put: atTheBack(state, [...strays, ...submits]) }),
      );
    });
}
