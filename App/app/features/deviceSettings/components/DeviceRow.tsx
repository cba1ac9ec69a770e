import type { ReactElement } from 'react';

import { i18n, lookUp, type SharedDevice, spellOut } from '@stowshot/data';

import { Badge, type BadgeProps } from '@app/components/Badge';
import { IconTile } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { useFormatTime, useSite } from '@app/data';

const BADGES = {
  waiting: (): BadgeProps => ({
    label: i18n.t('Not scanned yet'),
    tone: 'waiting',
    icon: 'qrcode',
  }),
  enrolled: (): BadgeProps => ({
    label: i18n.t({
      id: 'Held photos [a device had unsent ones]',
      message: 'Held photos',
    }),
    tone: 'waiting',
    icon: 'clock-outline',
  }),
  signed_out: (): BadgeProps => ({
    label: i18n.t({
      id: 'Signed out [a shared device]',
      message: 'Signed out',
    }),
  }),
  revoked: (): BadgeProps => ({
    label: i18n.t({ id: 'Revoked [a shared device]', message: 'Revoked' }),
  }),
};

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
    ? i18n.t(
        'It then held {count, plural, one {# unsent photo} other {# unsent photos}}',
        { count: photosHeld },
      )
    : i18n.t('It then held no unsent photos');
  const lines = [
    useSite(siteId)?.name,
    lastHeardAt &&
      i18n.t('Last heard from {time}', { time: formatTime(lastHeardAt) }),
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
          <Badge
            {...(lookUp(BADGES, status)?.() ?? { label: spellOut(status) })}
          />
        )
      }
      onPress={onPress}
    />
  );
}
