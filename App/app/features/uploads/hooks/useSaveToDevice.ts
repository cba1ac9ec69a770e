import { ProblemError, toFileName } from '@stowshot/data';

import type { Upload } from '@app/data';
import { useDevice } from '@app/device';

/** Hands the person copies of photos that the server would not take. */
export function useSaveToDevice(): (
  photos: readonly Upload[],
) => Promise<void> {
  const { photoFiles, documents } = useDevice();
  return async photos => {
    for (const { fileName, reference, madeAt } of photos) {
      const picture = await photoFiles.open(fileName);
      if (!picture)
        throw new ProblemError('not_found', {
          detail: "This photo's file is no longer on this device",
        });
      const name = toFileName(`${reference} ${madeAt}`);
      await documents
        .save({ uri: picture.uri, fileName: `${name}.jpg` })
        .finally(() => photoFiles.release(picture));
    }
  };
}
