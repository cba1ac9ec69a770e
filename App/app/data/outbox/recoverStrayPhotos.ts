import type { User } from '@stowshot/data';

import type { AsyncThunk, RootState } from '@app/redux';

import { actingAs } from '../crew/actingAs';
import { asWorker } from '../crew/selectors';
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
  // A Submit that names a recovered photo moves behind it in the line, or it would wait for that photo for ever.
  const submits = view.entries
    .filter(isSubmit)
    .filter(({ photoIds }) => strays.some(({ id }) => photoIds.includes(id)));
  return { add: [...strays, ...submits] };
}

/** Those in whose name photos can be sent: the signed-in person, or everyone who has worked on a shared device. */
function takersOf({ session: { user }, crew }: RootState): User[] {
  if (!user?.isDevice) return user ? [user] : [];
  return Object.entries(crew.passes).flatMap(([id, { displayName, usedAt }]) =>
    usedAt ? asWorker(user, id, displayName) : [],
  );
}

/** Queues the photo files that have no entry, as a crash just after the shutter leaves them, each as its taker's. */
export function recoverStrayPhotos(): AsyncThunk {
  return (dispatch, getState, { device }) =>
    device.windows.withLock('photo-files', async () => {
      const fileNames = await device.photoFiles.list();
      const uploads = selectAllEntries(getState()).filter(isUpload);
      const queued = new Set(uploads.map(upload => upload.fileName));
      const strays = fileNames.filter(name => !queued.has(name)).sort();
      if (strays.length === 0) return;
      const recovery = carryOut(view => planRecovery(strays, view));
      await Promise.all(
        takersOf(getState()).map(taker => dispatch(actingAs(taker))(recovery)),
      );
    });
}
