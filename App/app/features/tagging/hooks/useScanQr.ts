import { useState } from 'react';

import { dealParts, splitCode, type TagItem } from '@stowshot/data';

import { useOrganisation } from '@app/data';
import { useDevice } from '@app/device';
import type { Fills } from '@app/features/reading/hooks/useFills';
import { useReadingTask } from '@app/features/reading/hooks/useReadingTask';

import type { Tool } from '../tool';
import { usePhotoFile } from './usePhotoFile';

export interface QrScan extends Tool {
  /** The photo's codes when it did not hold exactly one: with none the camera scans, with several the person picks. */
  undecided: string[] | null;
  accept: (code: string) => void;
  cancel: () => void;
}

export function useScanQr(
  photoId: string,
  fields: readonly TagItem[],
  fills: Fills,
  onDealt: (filled: TagItem[], leftovers: string[]) => void,
): QrScan | null {
  const device = useDevice();
  const organisation = useOrganisation();
  const withFile = usePhotoFile(photoId);
  const { run, ...state } = useReadingTask(photoId);
  const [undecided, setUndecided] = useState<string[] | null>(null);
  if (!organisation) return null;

  const accept = (code: string): void => {
    const { values, leftovers } = dealParts(
      splitCode(code, organisation.qrSplitLength),
      fields,
    );
    for (const field of fields) {
      const part = values[field.id];
      if (part !== undefined) fills.offer(field, part, 'qr');
    }
    onDealt(
      fields.filter(({ id }) => id in values),
      leftovers,
    );
    setUndecided(null);
    device.vibrate('success');
  };

  const start = (): void =>
    run(
      // The label is still there to be scanned when its photo cannot be fetched or read.
      () =>
        withFile(picture => device.recognition.readCodes(picture)).catch(
          () => [],
        ),
      codes =>
        codes.length === 1 ? codes.forEach(accept) : setUndecided(codes),
    );

  return {
    ...state,
    start,
    undecided,
    accept,
    cancel: () => setUndecided(null),
  };
}
