import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { useBackend } from '@app/data';
import type { ScreenProps } from '@app/navigation/routes';

import { WebhookForm } from '../components/WebhookForm';
import { WithWebhook } from '../components/WithWebhook';

export function EditWebhookScreen({
  navigation,
  route,
}: ScreenProps<'EditWebhook'>): ReactElement {
  const { webhookId: id } = route.params;
  const backend = useBackend();
  return (
    <WithWebhook id={id}>
      {webhook => (
        <WebhookForm
          webhook={webhook}
          send={async (_values, changed) => {
            await backend.call('updateWebhook', { id, ...changed });
            notify(i18n.t('Webhook saved'));
            navigation.goBack();
          }}
        />
      )}
    </WithWebhook>
  );
}
