import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { i18n, type Webhook } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { useBackend, useOnline } from '@app/data';

import { hostOf } from '../webhookWording';
import { WebhookSecret } from './WebhookSecret';

/** Replaces a webhook's secret, or deletes the webhook. Each asks first. */
export function WebhookActions({
  webhook: { id, url },
}: {
  webhook: Webhook;
}): ReactElement {
  const navigation = useNavigation();
  const backend = useBackend();
  const confirm = useConfirm();
  const online = useOnline();
  const [secret, setSecret] = useState<string>();

  async function replaceSecret(): Promise<void> {
    const confirmed = await confirm({
      title: i18n.t('Replace the secret?'),
      message: i18n.t(
        'The old one stops working at once. Deliveries that the receiver refuses until it has the new one are tried again.',
      ),
      confirmLabel: i18n.t('Replace'),
      destructive: true,
    });
    if (confirmed)
      setSecret((await backend.call('replaceWebhookSecret', { id })).secret);
  }

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: i18n.t('Delete the webhook to {host}?', { host: hostOf(url) }),
      message: i18n.t(
        'Nothing more is sent to it, not even the deliveries that are waiting.',
      ),
      confirmLabel: i18n.t('Delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await backend.call('deleteWebhook', { id });
    notify(i18n.t('Webhook deleted'));
    navigation.goBack();
  }

  return (
    <>
      <Group>
        <Row
          kind="action"
          icon="key-outline"
          label={i18n.t('Replace the secret')}
          disabled={!online}
          onPress={() => void replaceSecret().catch(notifyOfError)}
        />
        <Row
          kind="destructive"
          icon="trash-can-outline"
          label={i18n.t('Delete webhook')}
          disabled={!online}
          onPress={() => void remove().catch(notifyOfError)}
        />
      </Group>
      {secret && (
        <Sheet
          visible
          // Otherwise a second tap on Replace would close it, and the secret is shown only once.
          insistent
          title={i18n.t('Secret replaced')}
          onClose={() => setSecret(undefined)}
        >
          <WebhookSecret secret={secret} />
        </Sheet>
      )}
    </>
  );
}
