import type { AsyncThunk } from '@app/redux';

import { entriesAbout, type Plan, type View } from '../operation/plan';
import { type AddPhoto, isUpload } from '../operation/upload';
import { isSubmit } from '../operations/submitShipment';
import { carryOut } from './perform';
import { fromPhotoFileName } from './photoFileName';
import { selectAllEntries } from './selectors';

function planRecovery(fileNames: string[], view: View): Plan<AddPhoto> {
  const strays = fileNames.flatMap(fileName => {
    const facts = fromPhotoFileName(fileName);
    if (facts?.takenBy !== view.user.id) return [];
    const id = facts.photoId;
    const upload = { kind: 'addPhoto', ...facts, id, fileName } as const;
    return [upload, ...entriesAbout(view, id)];
  });
  // A Submit that names a stray would otherwise wait for it in front of it, for ever.
  const submits = view.entries
    .filter(isSubmit)
    .filter(({ photoIds }) => strays.some(({ id }) => photoIds.includes(id)));
  return { add: [...strays, ...submits] };
}

/** Queues the signed-in person's photo files that have no entry, as a crash just after the shutter leaves them. */
export function recoverStrayPhotos(): AsyncThunk {
  return (dispatch, getState, { device }) =>
    device.windows.withLock('photo-files', async () => {
      const fileNames = await device.photoFiles.list();
      const uploads = selectAllEntries(getState()).filter(isUpload);
      const queued = new Set(uploads.map(upload => upload.fileName));
      const strays = fileNames.filter(name => !queued.has(name)).sort();
      if (strays.length > 0 && getState().session.user)
        await dispatch(carryOut(view => planRecovery(strays, view)));
    });
}
