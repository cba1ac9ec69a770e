import type { ReactElement } from 'react';

import {
  describeLocation,
  describePhotoTime,
  formatInZone,
  i18n,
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

const ORIGINS = {
  camera: () => i18n.t('Camera'),
  gallery: () => i18n.t('Gallery'),
};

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
  const zoneNote = i18n.t('Time zone: {zone}', {
    zone: zoneLabel(clock.timeZone),
  });

  return (
    <Group
      label={i18n.t({
        id: 'Record [the facts about a photo]',
        message: 'Record',
      })}
      footer={zoneNote}
    >
      <Row
        label={
          origin === 'gallery'
            ? i18n.t({
                id: 'Imported by [a name follows]',
                message: 'Imported by',
              })
            : i18n.t({ id: 'Taken by [a name follows]', message: 'Taken by' })
        }
        value={nameOf(photo.takenBy)}
      />
      {photo.imported && (
        <Row
          label={i18n.t({ id: 'Taken [a photo, at a time]', message: 'Taken' })}
          value={i18n.t({
            id: 'Not known [when a photo was taken]',
            message: 'Not known',
          })}
        />
      )}
      {time.doubtful ? (
        <Row
          label={time.label}
          detail={time.when}
          badge={<Badge tone="waiting" label={i18n.t('Clock doubtful')} />}
        />
      ) : (
        <Row label={time.label} value={time.when} />
      )}
      {!!deviceTime && (
        <Row
          label={i18n.t({
            id: 'The device said [the time on its clock]',
            message: 'The device said',
          })}
          value={formatTime(deviceTime)}
        />
      )}
      {receivedAt ? (
        <Row
          label={i18n.t({
            id: 'Received [a photo, at a time]',
            message: 'Received',
          })}
          value={formatTime(receivedAt)}
        />
      ) : (
        <Row
          label={i18n.t({ id: 'Upload [noun]', message: 'Upload' })}
          badge={<UploadBadge photoId={photo.id} />}
        />
      )}
      {location ? (
        <ValueRow
          label={i18n.t('Location')}
          item={{ kind: 'text' }}
          tag={{ value: describeLocation(location) }}
        />
      ) : (
        recordsLocation && (
          <Row
            label={i18n.t('Location')}
            value={i18n.t({
              id: 'Not recorded [a location]',
              message: 'Not recorded',
            })}
          />
        )
      )}
      {origin !== 'unknown' && (
        <Row
          label={i18n.t({
            id: 'Source [camera or gallery]',
            message: 'Source',
          })}
          value={ORIGINS[origin]()}
        />
      )}
      {!!width && (
        <Row
          label={i18n.t({ id: 'Size [in pixels]', message: 'Size' })}
          value={`${width} × ${height}`}
        />
      )}
      {!!sha256 && (
        <ValueRow
          label={i18n.t('SHA-256 of the original')}
          tag={{ value: sha256 }}
        />
      )}
    </Group>
  );
}
