import type { ReactElement } from 'react';

import { i18n, lookUp, spellOut, type WebhookDelivery } from '@stowshot/data';

import { Badge, type BadgeProps } from '@app/components/Badge';
import { Row } from '@app/components/Row';
import { useFormatTime } from '@app/data';

import { describeLastTry, eventName } from '../webhookWording';

const BADGES = {
  waiting: (): BadgeProps => ({
    label: i18n.t({ id: 'Waiting [a delivery]', message: 'Waiting' }),
    tone: 'waiting',
    icon: 'clock-outline',
  }),
  delivered: (): BadgeProps => ({
    label: i18n.t({ id: 'Delivered [to a webhook]', message: 'Delivered' }),
    tone: 'done',
    icon: 'check',
  }),
  failed: (): BadgeProps => ({
    label: i18n.t({ id: 'Failed [a delivery]', message: 'Failed' }),
    tone: 'wrong',
    icon: 'alert-circle',
  }),
};

interface DeliveryRowProps {
  delivery: WebhookDelivery;
  onPress?: () => void;
}

export function DeliveryRow({
  delivery,
  onPress,
}: DeliveryRowProps): ReactElement {
  const { type, status, shipmentReference, createdAt } = delivery;
  const formatTime = useFormatTime();
  const lines = [
    [shipmentReference, formatTime(createdAt)].filter(Boolean).join(' · '),
    // In its sheet, a success is spelt out too.
    (status !== 'delivered' || !onPress) && describeLastTry(delivery),
  ];
  const badge = lookUp(BADGES, status)?.() ?? { label: spellOut(status) };
  return (
    <Row
      label={eventName(type)}
      detail={lines.filter(Boolean).join('\n')}
      badge={<Badge {...badge} />}
      onPress={onPress}
    />
  );
}
