import type { ReactElement } from 'react';

import { toPlainLine } from '@stowshot/data';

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
        title="Scan QR"
        hint="No code in the photo. Aim at one."
        onCode={accept}
        onClose={cancel}
      />
    );
  return (
    <ChoiceSheet
      visible
      title="Which code?"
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
