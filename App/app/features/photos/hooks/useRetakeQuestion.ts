import { useState } from 'react';

import {
  type AgreedLosses,
  i18n,
  isSigned,
  joinSentences,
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
  /** What the person agreed to lose. A drawing or signature that arrives while the camera is open is not included. */
  agreed: AgreedLosses;
}

function titleOf(drawn: boolean, signed: boolean): string {
  if (drawn && signed)
    return i18n.t('Retake and drop the drawing and the signature?');
  return drawn
    ? i18n.t('Retake and drop the drawing?')
    : i18n.t('Retake and drop the signature?');
}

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
      const drawn = !!drawing;
      const signed = [...tags, ...unsaved].some(isSigned);
      if (!drawn && !signed) return begin();
      void confirm({
        title: titleOf(drawn, signed),
        message: joinSentences([
          drawn &&
            i18n.t(
              'The drawing would not fit a new photo, so it goes with the old one.',
            ),
          signed &&
            i18n.t(
              'The signature was given for the old photo, so the new one must be signed again.',
            ),
          i18n.t('All else that was entered stays.'),
        ]),
        confirmLabel: i18n.t('Retake'),
        destructive: true,
      }).then(sure => sure && begin());
    },
  };
}
