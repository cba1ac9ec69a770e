import type { ReactElement } from 'react';

import {
  describeLocation,
  describePhotoTime,
  formatInZone,
  zoneLabel,
} from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import {
  type LocalPhoto,
  useOrganisation,
  usePersonName,
  useShipmentClock,
} from '@app/data';
import { UploadBadge } from '@app/features/photos/components/UploadBadge';

import { ValueRow } from './ValueRow';

const ORIGINS = { camera: 'Camera', gallery: 'Gallery' };

/** Who, when and from where: what makes the photo evidence. */
export function PhotoFacts({ photo }: { photo: LocalPhoto }): ReactElement {
  const clock = useShipmentClock(photo.shipmentId);
  const formatTime = (instant: string): string =>
    formatInZone(instant, clock.timeZone);
  const nameOf = usePersonName();
  const time = describePhotoTime(photo, clock.timeZone);
  const { origin, deviceTime, receivedAt, location, width, height, sha256 } =
    photo;
  const recordsLocation = useOrganisation()?.recordLocation;
  const zoneNote = `Time zone: ${zoneLabel(clock.timeZone)}`;

  return (
    <Group label="Record" footer={zoneNote}>
      <Row
        label={origin === 'gallery' ? 'Imported by' : 'Taken by'}
        value={nameOf(photo.takenBy)}
      />
      {photo.imported && <Row label="Taken" value="Not known" />}
      {time.doubtful ? (
        <Row
          label={time.label}
          detail={time.when}
          badge={<Badge tone="waiting" label="Clock doubtful" />}
        />
      ) : (
        <Row label={time.label} value={time.when} />
      )}
      {!!deviceTime && (
        <Row label="The device said" value={formatTime(deviceTime)} />
      )}
      {receivedAt ? (
        <Row label="Received" value={formatTime(receivedAt)} />
      ) : (
        <Row label="Upload" badge={<UploadBadge photoId={photo.id} />} />
      )}
      {location ? (
        <ValueRow
          label="Location"
          item={{ kind: 'text' }}
          tag={{ value: describeLocation(location) }}
        />
      ) : (
        recordsLocation && <Row label="Location" value="Not recorded" />
      )}
      {origin !== 'unknown' && <Row label="Source" value={ORIGINS[origin]} />}
      {!!width && <Row label="Size" value={`${width} × ${height}`} />}
      {!!sha256 && (
        <ValueRow label="SHA-256 of the original" tag={{ value: sha256 }} />
      )}
    </Group>
  );
}
