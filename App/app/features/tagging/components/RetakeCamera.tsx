import type { ReactElement } from 'react';

import { type AgreedLosses, i18n } from '@stowshot/data';

import type { LocalPhoto } from '@app/data';
import { CameraModal } from '@app/features/camera/components/CameraModal';
import type { Intake } from '@app/features/camera/intake';
import { useKeepPictures } from '@app/features/capture/hooks/useKeepPictures';

interface RetakeCameraProps {
  photo: LocalPhoto;
  agreed: AgreedLosses;
  onRetaken: (newPhotoId: string) => void;
  onClose: () => void;
}

/** The old photo stays until its replacement is safe, so closing the camera loses nothing. */
export function RetakeCamera({
  photo,
  agreed,
  onRetaken,
  onClose,
}: RetakeCameraProps): ReactElement {
  const { keep, failures } = useKeepPictures({
    shipmentId: photo.shipmentId,
    stepId: photo.stepId,
  });

  async function take(intake: Intake): Promise<void> {
    const retake = { replaces: photo.id, ...agreed };
    const [photoId] = (await keep(intake, retake)).photoIds;
    if (!photoId) return;
    onRetaken(photoId);
    onClose();
  }

  return (
    <CameraModal
      title={i18n.t('Retake')}
      hint={i18n.t('Replaces the photo and keeps its tags')}
      locates
      failures={failures}
      onPictures={take}
      onClose={onClose}
    />
  );
}
