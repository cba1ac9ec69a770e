import type { ReactElement } from 'react';

import { i18n, toPlainLine } from '@stowshot/data';

import { ChoiceSheet } from '@app/components/ChoiceSheet';
import { CameraModal } from '@app/features/camera/components/CameraModal';

import type { QrScan } from '../hooks/useScanQr';

/** Goes on with Scan QR when the photo did not hold exactly one code. */
export function UndecidedCode({
  undecided,
  accept,
  cancel,
}: QrScan): ReactElement | null {
  if (!undecided) return null;
  if (undecided.length === 0)
    return (
      <CameraModal
        title={i18n.t('Scan QR')}
        hint={i18n.t('No code in the photo. Aim at one.')}
        onCode={accept}
        onClose={cancel}
      />
    );
  return (
    <ChoiceSheet
      visible
      title={i18n.t('Which code?')}
      choices={undecided.map(({ text }) => ({
        value: text,
        label: toPlainLine(text),
      }))}
      onChoose={chosen =>
        undecided.filter(({ text }) => text === chosen).forEach(accept)
      }
      onClose={cancel}
    />
  );
}
