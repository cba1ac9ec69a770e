import { type Backend, ProblemError, type TagEdit } from '@stowshot/data';

import type { PhotoFiles } from '@app/device';
import type { Entry } from '@app/features/outbox/entry';
import { problemOf } from '@app/utils/problemOf';

interface Upload {
  entry: Entry<'addPhoto'>;
  tags: TagEdit[] | undefined;
  files: PhotoFiles;
  call: Backend['call'];
  onProgress: (fraction: number) => void;
}

/** A file goes just before its entry does, so one that is missing has most likely been delivered. */
async function confirmDelivered({ entry, call }: Upload): Promise<void> {
  try {
    await call('getPhoto', { id: entry.photoId });
  } catch (error) {
    if (problemOf(error).code !== 'not_found') throw error;
    throw new ProblemError('damaged_image', {
      detail: "This photo's file is no longer on this device",
    });
  }
}

/** Sends one photo, and drops the device's copy only for a reply that names the same id and hash. */
export async function uploadPhoto(upload: Upload): Promise<void> {
  const { entry, tags, files, call, onProgress } = upload;
  const picture = await files.open(entry.fileName);
  if (!picture) return confirmDelivered(upload);

  try {
    const { photoId: id, shipmentId, stepId, origin, madeAt: takenAt } = entry;
    const sha256 = await files.sha256(picture);
    const image = await files.forUpload(picture);
    const takenBy =
      entry.takenBy === entry.owner.userId ? undefined : entry.takenBy;
    const stored = await call(
      'uploadPhoto',
      {
        id,
        shipmentId,
        stepId,
        origin,
        takenAt,
        takenBy,
        sha256,
        tags: tags && JSON.stringify(tags),
        image,
      },
      { onProgress },
    );
    if (stored.id !== id || stored.sha256 !== sha256)
      throw new ProblemError('hash_mismatch');
  } finally {
    files.release(picture);
  }
  await files.remove(entry.fileName);
}
