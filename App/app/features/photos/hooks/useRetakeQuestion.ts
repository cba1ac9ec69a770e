import { useState } from 'react';

import {
  type AgreedLosses,
  isSigned,
  signaturesAmong,
  type TagEdit,
} from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import type { LocalPhoto } from '@app/data';

interface RetakeQuestion {
  /** Begins at once if there is no drawing, and no signature on the photo or among its form's `unsaved` tags. */
  askToRetake: (
    photo: Pick<LocalPhoto, 'drawing' | 'tags'>,
    begin: () => void,
    unsaved?: readonly TagEdit[],
  ) => void;
  /** What arrives while the camera is open is not covered. */
  agreed: AgreedLosses;
}

const WHY = {
  drawing:
    'The drawing would not fit a new photo, so it goes with the old one.',
  signature:
    'The signature was given for the old photo, so the new one must be signed again.',
};

export function useRetakeQuestion(): RetakeQuestion {
  const confirm = useConfirm();
  const [agreed, setAgreed] = useState<AgreedLosses>({});
  return {
    agreed,
    askToRetake({ drawing, tags }, begin, unsaved = []) {
      setAgreed({
        dropsDrawing: drawing ?? undefined,
        dropsSignatures: tags.some(isSigned)
          ? signaturesAmong(tags)
          : undefined,
      });
      const lost: (keyof typeof WHY)[] = [];
      if (drawing) lost.push('drawing');
      if ([...tags, ...unsaved].some(isSigned)) lost.push('signature');
      if (lost.length === 0) return begin();
      void confirm({
        title: `Retake and drop the ${lost.join(' and the ')}?`,
        message: [
          ...lost.map(what => WHY[what]),
          'All else that was entered stays.',
        ].join(' '),
        confirmLabel: 'Retake',
        destructive: true,
      }).then(sure => sure && begin());
    },
  };
}
