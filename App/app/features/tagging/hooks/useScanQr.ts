import { useState } from 'react';

import { type CodeUse, type ScannedCode, usesOfCode } from '@stowshot/data';

import { useOrganisation } from '@app/data';
import { useDevice } from '@app/device';
import type { Fills } from '@app/features/reading/hooks/useFills';
import { usePhotoFile } from '@app/features/reading/hooks/usePhotoFile';
import { useReadingTask } from '@app/features/reading/hooks/useReadingTask';

import type { Tool } from '../tool';
import type { TagDraft } from './useTagDraft';

interface LastCode {
  photoId: string;
  uses: CodeUse[];
  chosen: CodeUse;
}

export interface QrScan extends Tool {
  /** The photo's codes when it did not hold exactly one: with none the camera scans, with several the person picks. */
  undecided: ScannedCode[] | null;
  accept: (code: ScannedCode) => void;
  cancel: () => void;
  /** The last code that was scanned for this photo. */
  last: LastCode | null;
  switchTo: (use: CodeUse) => void;
}

export function useScanQr(
  photoId: string,
  { liveFields, values }: TagDraft,
  fills: Fills,
  onDealt: (use: CodeUse, hasOtherUses: boolean) => void,
): QrScan | null {
  const device = useDevice();
  const organisation = useOrganisation();
  const withFile = usePhotoFile();
  const { run, ...state } = useReadingTask(photoId);
  const [undecided, setUndecided] = useState<ScannedCode[] | null>(null);
  const [last, setLast] = useState<LastCode | null>(null);
  if (!organisation) return null;

  function make(chosen: CodeUse, uses: CodeUse[], withdrawn: string[]): void {
    fills.offerCode(chosen.values, withdrawn);
    setLast({ photoId, uses, chosen });
    onDealt(chosen, uses.length > 1);
  }

  function switchTo(use: CodeUse): void {
    if (!last || use === last.chosen) return;
    const { uses, chosen } = last;
    make(use, uses, [...Object.values(chosen.values), ...chosen.leftovers]);
  }

  const accept = (code: ScannedCode): void => {
    const uses = usesOfCode(
      code,
      organisation.qrSplitLength,
      liveFields.map(field => ({ ...field, value: values[field.id] ?? '' })),
    );
    if (uses[0]) make(uses[0], uses, []);
    setUndecided(null);
    device.vibrate('success');
  };

  const start = (): void =>
    run(
      // The label is still there to be scanned when its photo cannot be fetched or read.
      () =>
        withFile(photoId, picture =>
          device.recognition.readCodes(picture),
        ).catch(() => []),
      codes =>
        codes.length === 1 ? codes.forEach(accept) : setUndecided(codes),
    );

  return {
    ...state,
    start,
    undecided,
    accept,
    cancel: () => setUndecided(null),
    last: last?.photoId === photoId ? last : null,
    switchTo,
  };
}
