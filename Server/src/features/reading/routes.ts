import { buffer } from 'node:stream/consumers';

import { ProblemError } from '@stowshot/data';

import type { Handlers } from '../../http/handler';
import { inspectImage } from '../../images/inspect';
import type { Services } from '../../services';
import { requirePhoto } from '../photos/queries';
import { createReaderProcess } from './reader-process';

export function readingRoutes(
  services: Services,
): Handlers<'readStoredPhoto' | 'readImage'> {
  const reader = createReaderProcess(services.logger);
  services.onClose(() => reader.stop());

  async function openOriginal(storagePath: string): Promise<Buffer> {
    const file = await services.files.open(storagePath);
    if (!file) throw new ProblemError('not_found');
    return buffer(file.stream);
  }

  // Neither writes anything, so neither holds a transaction while it waits.
  return {
    readStoredPhoto: {
      async ownTransaction({ input: { id, kinds }, db, signal }) {
        const { storagePath } = await requirePhoto(db, id);
        return reader.readNumbers({
          openFile: () => openOriginal(storagePath),
          kinds,
          signal,
        });
      },
    },
    readImage: {
      async ownTransaction({ input: { kinds }, image, signal }) {
        await inspectImage(image);
        return reader.readNumbers({
          openFile: () => Promise.resolve(image.path),
          kinds,
          signal,
        });
      },
    },
  };
}
