import { type ReactElement, useTransition } from 'react';

import { i18n, ProblemError, toFileName } from '@stowshot/data';

import { notifyOfError } from '@app/components/Notice';
import { HeaderAction } from '@app/components/Screen';
import { type LocalPhoto, useBackend, useWaitingPicture } from '@app/data';
import { useDevice } from '@app/device';

interface DownloadButtonProps {
  photoId: string;
  record: LocalPhoto | undefined;
  /** Words for the file's name. */
  name: string;
}

/** Hands over the original, byte for byte, whether it is stored or still waits on this device. */
export function DownloadButton({
  photoId,
  record,
  name,
}: DownloadButtonProps): ReactElement {
  const backend = useBackend();
  const { documents } = useDevice();
  const waiting = useWaitingPicture(photoId);
  const [busy, start] = useTransition();

  async function save(): Promise<void> {
    const ending = record?.storagePath?.match(/\.\w+$/)?.[0] ?? '.jpg';
    const fileName = `${toFileName(name)}${ending}`;
    if (waiting) return documents.save({ ...waiting, fileName });
    if (!record?.originalUrl) throw new ProblemError('not_found');

    const original = await documents.download(
      backend.locateFile(record.originalUrl),
      fileName,
    );
    await documents.save(original).finally(() => documents.release(original));
  }

  return (
    <HeaderAction
      icon="download"
      label={i18n.t('Download original')}
      kind="secondary"
      busy={busy}
      disabled={!record}
      onPress={() => start(() => save().catch(notifyOfError))}
    />
  );
}
