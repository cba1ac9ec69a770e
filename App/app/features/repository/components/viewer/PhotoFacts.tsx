import type { ReactElement } from 'react';

import { zoneLabel } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import {
  type LocalPhoto,
  useFormatTime,
  usePersonName,
  useTimeZone,
} from '@app/data';
import { UploadBadge } from '@app/features/photos/components/UploadBadge';

import { usePhotoCaption } from '../../hooks/usePhotoCaption';
import { ValueRow } from './ValueRow';

const ORIGINS = { camera: 'Camera', gallery: 'Gallery' };

/** Who, when and from where: what makes the photo evidence. */
export function PhotoFacts({ photo }: { photo: LocalPhoto }): ReactElement {
  const formatTime = useFormatTime();
  const nameOf = usePersonName();
  const { verb, time } = usePhotoCaption(photo);
  const { origin, receivedAt, width, height, sha256 } = photo;
  const zoneNote = `Time zone: ${zoneLabel(useTimeZone())}`;

  return (
    <Group label="Record" footer={zoneNote}>
      <Row label={`${verb} by`} value={nameOf(photo.takenBy)} />
      {photo.imported && <Row label="Taken" value="Not known" />}
      <Row label={verb} value={time} />
      {receivedAt ? (
        <Row label="Received" value={formatTime(receivedAt)} />
      ) : (
        <Row label="Upload" badge={<UploadBadge photoId={photo.id} />} />
      )}
      {origin !== 'unknown' && <Row label="Source" value={ORIGINS[origin]} />}
      {!!width && <Row label="Size" value={`${width} × ${height}`} />}
      {!!sha256 && <ValueRow label="SHA-256 of the original" value={sha256} />}
    </Group>
  );
}
