import type { ReactElement } from 'react';

import { i18n, type WebhookDelivery } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { useBackend, useFormatTime, useOnline } from '@app/data';

import { DeliveryRow } from './DeliveryRow';

interface DeliverySheetProps {
  delivery: WebhookDelivery;
  onClose: () => void;
}

export function DeliverySheet({
  delivery,
  onClose,
}: DeliverySheetProps): ReactElement {
  const { id, tries, lastTriedAt, nextTryAt } = delivery;
  const backend = useBackend();
  const online = useOnline();
  const formatTime = useFormatTime();

  async function sendAgain(): Promise<void> {
    onClose();
    await backend.call('resendDelivery', { id });
    notify(i18n.t('The delivery is queued again'));
  }

  return (
    <Sheet visible title={i18n.t('Webhook delivery')} onClose={onClose}>
      <Group>
        <DeliveryRow delivery={delivery} />
        <Row label={i18n.t('Number of tries')} value={i18n.number(tries)} />
        {lastTriedAt && (
          <Row label={i18n.t('Last try')} value={formatTime(lastTriedAt)} />
        )}
        {lastTriedAt && nextTryAt && (
          <Row label={i18n.t('Next try due')} value={formatTime(nextTryAt)} />
        )}
      </Group>
      <Group
        footer={i18n.t(
          'It keeps its ID, so a receiver that already has it can ignore the repeat.',
        )}
      >
        <Row label={i18n.t('Delivery ID')} detail={id} />
        <Row
          kind="action"
          icon="send-outline"
          label={i18n.t('Send again')}
          disabled={!online}
          onPress={() => void sendAgain().catch(notifyOfError)}
        />
      </Group>
    </Sheet>
  );
}
