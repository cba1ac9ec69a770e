import { ProblemError } from '@stowshot/data';

import { readWhole } from '../../files/file-store';
import type { Context, Handlers } from '../../http/handler';
import { inspectImage } from '../../images/inspect';
import { lighten } from '../../images/upright';
import type { Asker } from '../../jobs/turns';
import type { Services } from '../../services';
import { requirePhotoFile } from '../photos/queries';
import { createReaders } from './readers';

function askerOf({
  user,
  input,
  signal,
}: Omit<Context<'readImage'>, 'image'>): Asker {
  const urgency = input.background ? 'background' : 'awaited';
  return { orgId: user.orgId, urgency, signal };
}

export function readingRoutes(
  services: Services,
): Handlers<'readStoredPhoto' | 'readImage'> {
  const readers = createReaders(services.logger);
  services.onClose(readers.stop);

  async function openOriginal(storagePath: string): Promise<Buffer> {
    const bytes = await readWhole(services.files, storagePath);
    if (!bytes) throw new ProblemError('not_found');
    return bytes;
  }

  // Neither writes anything, so neither holds a transaction while it waits.
  return {
    readStoredPhoto: {
      async ownTransaction(context) {
        const { id, kinds } = context.input;
        const { storagePath } = await requirePhotoFile(context.db, id);
        return readers.readNumbers(askerOf(context), {
          picture: storagePath,
          openFile: async turn =>
            lighten(await openOriginal(storagePath), turn),
          kinds,
        });
      },
    },
    readImage: {
      async ownTransaction(context) {
        const {
          input: { kinds },
          image,
        } = context;
        await inspectImage(image);
        return readers.readNumbers(askerOf(context), {
          picture: image.sha256,
          openFile: turn => lighten(image.path, turn),
          kinds,
        });
      },
    },
  };
}
