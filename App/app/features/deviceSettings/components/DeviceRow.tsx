import type { ReactElement } from 'react';

import { countOf, lookUp, type SharedDevice, spellOut } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { IconTile } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { useFormatTime, useSite } from '@app/data';

const BADGES = {
  waiting: { label: 'Not scanned yet', tone: 'waiting', icon: 'qrcode' },
  enrolled: { label: 'Held photos', tone: 'waiting', icon: 'clock-outline' },
  signed_out: { label: 'Signed out' },
  revoked: { label: 'Revoked' },
} as const;

interface DeviceRowProps {
  device: SharedDevice;
  onPress?: () => void;
}

export function DeviceRow({
  device: { name, siteId, status, lastHeardAt, photosHeld, endedAt },
  onPress,
}: DeviceRowProps): ReactElement {
  const formatTime = useFormatTime();
  const held = photosHeld
    ? `It then held ${countOf(photosHeld, 'unsent photo')}`
    : 'It then held no unsent photos';
  const lines = [
    useSite(siteId)?.name,
    lastHeardAt && `Last heard from ${formatTime(lastHeardAt)}`,
    photosHeld !== null && held,
  ];
  const isInOrder = status === 'enrolled' && !photosHeld;

  return (
    <Row
      leading={
        <IconTile name="cellphone" color={endedAt ? 'border' : 'accent'} />
      }
      label={name}
      detail={lines.filter(Boolean).join('\n')}
      badge={
        !isInOrder && (
          <Badge {...(lookUp(BADGES, status) ?? { label: spellOut(status) })} />
        )
      }
      onPress={onPress}
    />
  );
}
