import { ProblemError } from '@stowshot/data';

import { readWhole } from '../../files/file-store';
import type { Handlers } from '../../http/handler';
import { inspectImage } from '../../images/inspect';
import { lighten } from '../../images/upright';
import type { Services } from '../../services';
import { requirePhotoFile } from '../photos/queries';
import { createReaderProcess } from './reader-process';

export function readingRoutes(
  services: Services,
): Handlers<'readStoredPhoto' | 'readImage'> {
  const reader = createReaderProcess(services.logger);
  services.onClose(reader.stop);

  async function openOriginal(storagePath: string): Promise<Buffer> {
    const bytes = await readWhole(services.files, storagePath);
    if (!bytes) throw new ProblemError('not_found');
    return bytes;
  }

  // Neither writes anything, so neither holds a transaction while it waits.
  return {
    readStoredPhoto: {
      async ownTransaction({ input: { id, kinds }, db, signal }) {
        const { storagePath } = await requirePhotoFile(db, id);
        return reader.readNumbers({
          openFile: () => openOriginal(storagePath).then(lighten),
          kinds,
          signal,
        });
      },
    },
    readImage: {
      async ownTransaction({ input: { kinds }, image, signal }) {
        await inspectImage(image);
        return reader.readNumbers({
          openFile: () => lighten(image.path),
          kinds,
          signal,
        });
      },
    },
  };
}
