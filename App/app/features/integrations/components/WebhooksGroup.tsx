import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n, LIMITS, type Webhook } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { useFormatTime, useOnline } from '@app/data';

import { eventName, hostOf } from '../webhookWording';

function TroubleBadge({ webhook }: { webhook: Webhook }): ReactElement | null {
  const { failedCount, retryingCount } = webhook;
  if (retryingCount > 0)
    return (
      <Badge
        tone="waiting"
        icon="clock-alert-outline"
        label={i18n.t(
          '{count, plural, one {# delivery waits} other {# deliveries wait}}',
          { count: retryingCount },
        )}
      />
    );
  if (failedCount === 0) return null;
  return (
    <Badge
      tone="wrong"
      icon="alert-circle"
      label={i18n.t(
        '{count, plural, one {# delivery failed} other {# deliveries failed}}',
        { count: failedCount },
      )}
    />
  );
}

export function WebhooksGroup({
  webhooks,
}: {
  webhooks: readonly Webhook[];
}): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const formatTime = useFormatTime();

  function detailOf({ events, lastDeliveredAt }: Webhook): string {
    const names = events.map(eventName).join(' · ');
    if (!lastDeliveredAt) return names;
    const time = formatTime(lastDeliveredAt);
    return [names, i18n.t('Last delivered {time}', { time })].join('\n');
  }

  return (
    <Group
      label={i18n.t('Webhooks')}
      footer={i18n.t(
        'A webhook tells another system at once when a shipment is submitted, has an exception or gets a report. You can have {most, number}.',
        { most: LIMITS.webhooks },
      )}
    >
      {webhooks.map(webhook => (
        <Row
          key={webhook.id}
          leading={<IconTile name="send-outline" color="accent" />}
          label={hostOf(webhook.url)}
          detail={detailOf(webhook)}
          badge={<TroubleBadge webhook={webhook} />}
          onPress={() =>
            navigation.navigate('Webhook', { webhookId: webhook.id })
          }
        />
      ))}
      <Row
        kind="action"
        icon="plus"
        label={i18n.t('New webhook')}
        disabled={!online || webhooks.length >= LIMITS.webhooks}
        onPress={() => navigation.navigate('NewWebhook')}
      />
    </Group>
  );
}
