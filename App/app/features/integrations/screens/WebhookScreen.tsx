import type { ReactElement } from 'react';

import type { ScreenProps } from '@app/navigation/routes';

import { WebhookDetail } from '../components/WebhookDetail';
import { WithWebhook } from '../components/WithWebhook';

export function WebhookScreen({ route }: ScreenProps<'Webhook'>): ReactElement {
  return (
    <WithWebhook id={route.params.webhookId}>
      {(webhook, refresh) => (
        <WebhookDetail webhook={webhook} refreshWebhook={refresh} />
      )}
    </WithWebhook>
  );
}
