import type { AsyncThunk } from '@app/redux';

import { atTheBack, toEntry, updateOutbox } from './enqueue';
import { photoIdOf } from './entry';
import { fromPhotoFileName } from './photoFileName';
import { selectEntries } from './selectors';

/** Queues the signed-in person's photo files that have no entry, as a crash just after the shutter leaves them. */
export function recoverStrayPhotos(): AsyncThunk {
  return (dispatch, getState, { device }) =>
    device.windows.withLock('photo-files', async () => {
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
