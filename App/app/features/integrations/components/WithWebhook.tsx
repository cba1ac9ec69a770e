import type { ReactElement } from 'react';

import { i18n, type Webhook } from '@stowshot/data';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useOutage, useServerData } from '@app/data';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';

interface WithWebhookProps {
  id: string;
  children: (webhook: Webhook, refresh: () => Promise<void>) => ReactElement;
}

/** Finds the webhook that a screen's address names, or says why it cannot. */
export function WithWebhook({ id, children }: WithWebhookProps): ReactElement {
  const outage = useOutage();
  const { data, ...fetching } = useServerData('listWebhooks', {});
  const webhook = data?.items.find(each => each.id === id);
  return (
    <SettingsPage screen="OtherSystems">
      {webhook ? (
        children(webhook, fetching.refresh)
      ) : (
        <Screen title={i18n.t('Webhook')}>
          <FetchState {...fetching} outage={outage}>
            <EmptyState
              icon="magnify"
              title={i18n.t('Webhook not found')}
              message={i18n.t(
                'It may have been deleted. Go back to see the others.',
              )}
            />
          </FetchState>
        </Screen>
      )}
    </SettingsPage>
  );
}
