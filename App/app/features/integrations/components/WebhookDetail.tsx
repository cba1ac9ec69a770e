import { type ReactElement, useState } from 'react';
import { useIsFocused, useNavigation } from '@react-navigation/native';

import { i18n, LIMITS, type Webhook } from '@stowshot/data';

import { FetchState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { notifyOfError } from '@app/components/Notice';
import { MoreRow, Row, SwitchRow } from '@app/components/Row';
import { HeaderAction, Screen } from '@app/components/Screen';
import { useBackend, useOnline, useOutage, useServerList } from '@app/data';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { useRefreshEvery } from '@app/hooks/useRefreshEvery';

import { eventName, hostOf } from '../webhookWording';
import { DeliveryRow } from './DeliveryRow';
import { DeliverySheet } from './DeliverySheet';
import { WebhookActions } from './WebhookActions';

const PAGE = 10;
const PAUSE_MS = 10_000;
const PAUSE_WHILE_SENDING_MS = 1000;

interface WebhookDetailProps {
  webhook: Webhook;
  refreshWebhook: () => Promise<void>;
}

export function WebhookDetail({
  webhook,
  refreshWebhook,
}: WebhookDetailProps): ReactElement {
  const { id, url, events, failedCount } = webhook;
  const navigation = useNavigation();
  const backend = useBackend();
  const online = useOnline();
  const outage = useOutage();
  const [onlyFailed, setOnlyFailed] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const list = useServerList('listDeliveries', {
    id,
    limit: PAGE,
    status: onlyFailed ? 'failed' : undefined,
  });
  const { items, loading, problem, refresh } = list;
  const open = items.find(delivery => delivery.id === openId);

  // Fetching again goes back to the first page, which would take away what is being read.
  const isLive = useIsFocused() && items.length <= PAGE && !list.loadingMore;
  const isSending = items.some(({ lastTriedAt }) => !lastTriedAt);
  const pauseMs = isSending ? PAUSE_WHILE_SENDING_MS : PAUSE_MS;
  useRefreshEvery(isLive ? pauseMs : null, refresh);
  useRefreshEvery(isLive ? PAUSE_MS : null, refreshWebhook);

  async function sendTest(): Promise<void> {
    await backend.call('testWebhook', { id });
    setOnlyFailed(false);
  }

  const deliveries = (
    <Group
      label={i18n.t('Recent deliveries')}
      footer={i18n.t(
        'A delivery is tried for {tryDays, plural, one {# day} other {# days}}, and a test only once. Each stays here for {keptDays, plural, one {# day} other {# days}}.',
        { tryDays: LIMITS.webhookRetryDays, keptDays: LIMITS.webhookKeptDays },
      )}
    >
      {(failedCount > 0 || onlyFailed) && (
        <SwitchRow
          label={i18n.t('Only those that failed')}
          value={onlyFailed}
          onChange={setOnlyFailed}
        />
      )}
      {items.map(delivery => (
        <DeliveryRow
          key={delivery.id}
          delivery={delivery}
          onPress={() => setOpenId(delivery.id)}
        />
      ))}
      {items.length === 0 && (
        <FetchState {...{ outage, loading, problem, refresh }}>
          {onlyFailed ? (
            <Row label={i18n.t('No failed deliveries')} />
          ) : (
            <Row
              label={i18n.t('No deliveries')}
              detail={i18n.t(
                'Send a test to see whether the receiver answers.',
              )}
            />
          )}
        </FetchState>
      )}
      {list.hasMore && (
        <MoreRow label={i18n.t('Earlier deliveries')} list={list} />
      )}
    </Group>
  );

  return (
    <Screen
      title={hostOf(url)}
      onRefresh={async () => {
        await Promise.all([refresh(), refreshWebhook()]);
      }}
      actions={
        <HeaderAction
          icon="pencil-outline"
          label={i18n.t('Edit')}
          disabled={!online}
          onPress={() => navigation.navigate('EditWebhook', { webhookId: id })}
        />
      }
    >
      <OfflineNote />
      <Group>
        <Row label={i18n.t('Receiver’s address')} detail={url} />
        <Row
          label={i18n.t('Events')}
          detail={events.map(eventName).join(' · ')}
        />
        <Row
          kind="action"
          icon="send-outline"
          label={i18n.t('Send a test')}
          disabled={!online}
          onPress={() => void sendTest().catch(notifyOfError)}
        />
      </Group>
      {deliveries}
      <WebhookActions webhook={webhook} />
      {open && (
        <DeliverySheet delivery={open} onClose={() => setOpenId(undefined)} />
      )}
    </Screen>
  );
}
